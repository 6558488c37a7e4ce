import {mdiFloorPlan} from '@mdi/js';
import {indoorMapSchema, SHOWING_SAVED_DATA} from '@navmap/core';

import {hasStatus} from '@/api/ApiError';
import {useApi} from '@/api/useApi';
import {useSavedQuery} from '@/api/useSavedQuery';
import EmptyState from '@/components/EmptyState';
import Failure from '@/components/Failure';
import Loading from '@/components/Loading';
import Page from '@/components/Page';
import SpokenNotice from '@/components/SpokenNotice';
import {usePlace} from '@/hooks/usePlace';
import type {ScreenProps} from '@/navigation/screens';

import Building from './components/Building';

export default function IndoorPreviewScreen({
  route,
}: ScreenProps<'IndoorPreview'>) {
  const {placeId, buildingId} = route.params;
  const api = useApi();
  const place = usePlace(placeId);
  const indoor = useSavedQuery({
    key: `indoor/${buildingId}`,
    schema: indoorMapSchema,
    fetch: () => api.indoor(buildingId),
  });
  const floors = indoor.data?.floors;
  const {error, refetch} = place.error ? place : indoor;
  return (
    <Page title="Indoor preview">
      {indoor.showingSaved && (
        <SpokenNotice text={SHOWING_SAVED_DATA} className="mx-5 mb-3" />
      )}
      {floors?.length === 0 || hasStatus(indoor.error, 404) ? (
        <EmptyState
          icon={mdiFloorPlan}
          title="No floors are mapped"
          text="Go back for the facilities of this place."
        />
      ) : error ? (
        <Failure error={error} onRetry={refetch} />
      ) : place.data && floors ? (
        <Building place={place.data} floors={floors} />
      ) : (
        <Loading label="Loading the floors" />
      )}
    </Page>
  );
}
