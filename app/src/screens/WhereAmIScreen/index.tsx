import {mdiCompassOutline, mdiMapMarkerOutline, mdiRepeat} from '@mdi/js';
import {View} from 'react-native';

import Button from '@/components/Button';
import Loading from '@/components/Loading';
import LocationOff from '@/components/LocationOff';
import Notice from '@/components/Notice';
import Page from '@/components/Page';

import Finding from './components/Finding';
import {useWhereabouts} from './useWhereabouts';

export default function WhereAmIScreen() {
  const {status, found, repeat} = useWhereabouts();
  return (
    <Page
      title="Where am I"
      footer={
        found && (
          <Button
            title="Repeat"
            icon={mdiRepeat}
            className="min-h-16"
            onPress={repeat}
          />
        )
      }>
      {found ? (
        <View className="px-5">
          <Finding icon={mdiMapMarkerOutline} text={found.place} />
          {found.facing && (
            <Finding icon={mdiCompassOutline} text={found.facing} />
          )}
          {found.note && <Notice text={found.note} className="mt-4" />}
        </View>
      ) : status === 'denied' || status === 'unavailable' ? (
        <LocationOff status={status} />
      ) : (
        <Loading label="Finding where you are" />
      )}
    </Page>
  );
}
