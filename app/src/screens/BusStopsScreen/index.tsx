import Loading from '@/components/Loading';
import LocationOff from '@/components/LocationOff';
import Page from '@/components/Page';
import {usePosition} from '@/hooks/usePosition';

import StopList from './components/StopList';

export default function BusStopsScreen() {
  const {status, position} = usePosition('ambient');
  return (
    <Page title="Bus stops">
      {position ? (
        <StopList near={position} />
      ) : status === 'denied' || status === 'unavailable' ? (
        <LocationOff status={status} />
      ) : (
        <Loading label="Finding your position" />
      )}
    </Page>
  );
}
