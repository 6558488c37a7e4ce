import type {ScreenProps} from '@/navigation/screens';

import LiveTrip from './LiveTrip';
import {useLastSpoken} from './useLastSpoken';
import {useTrip} from './useTrip';

export default function LiveNavigationScreen(
  props: ScreenProps<'LiveNavigation'>,
) {
  const lastSpoken = useLastSpoken();
  const trip = useTrip(props);
  return (
    trip && (
      <LiveTrip
        trip={trip}
        lastSpoken={lastSpoken}
        navigation={props.navigation}
      />
    )
  );
}
