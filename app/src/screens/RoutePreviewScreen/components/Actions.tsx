import {mdiCrosshairsGps, mdiNavigationVariant, mdiVolumeHigh} from '@mdi/js';
import {useNavigation} from '@react-navigation/native';

import Button from '@/components/Button';
import ButtonRow from '@/components/guidance/ButtonRow';
import type {ScreenProps} from '@/navigation/screens';

import type {Trip} from '../useRoutePlan';
import {isOwnPosition, type Start, startNoteOf} from '../useRouteStart';

/** A route from elsewhere can be listened to. To follow one, she first sees the route from where she is, with its own warnings. */
export default function Actions({
  trip: {route, request},
  start,
}: {
  trip: Trip;
  start: Start;
}) {
  const navigation = useNavigation<ScreenProps<'RoutePreview'>['navigation']>();
  const canStart = isOwnPosition(start);
  return (
    <ButtonRow>
      {canStart && (
        <Button
          title="Start navigation"
          icon={mdiNavigationVariant}
          className="max-w-full grow"
          onPress={() =>
            navigation.navigate('LiveNavigation', {route, request})
          }
        />
      )}
      <Button
        title="Simulate"
        icon={mdiVolumeHigh}
        look={canStart ? 'secondary' : 'primary'}
        className="grow"
        onPress={() =>
          navigation.navigate('SimulatedNavigation', {
            route,
            startNote: startNoteOf(start),
          })
        }
      />
      {start.kind === 'chosen' && (
        <Button
          title="Use my position"
          icon={mdiCrosshairsGps}
          look="secondary"
          className="max-w-full grow"
          onPress={() => navigation.setParams({from: null})}
        />
      )}
    </ButtonRow>
  );
}
