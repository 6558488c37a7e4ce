import {mdiClose, mdiNavigationVariant} from '@mdi/js';
import {goalName} from '@navmap/core';
import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useAtom} from 'jotai';
import {View} from 'react-native';

import {unfinishedTripAtom} from '@/atoms/guidance';
import {useAppInFront} from '@/hooks/useAppInFront';

import Button from '../Button';
import {classes} from '../classes';
import IconButton from '../IconButton';

const RESUMABLE_MS = 60 * 60 * 1000;

/** For either Home: a trip that the app was killed in, for an hour. */
export default function ResumeTrip({className}: {className?: string}) {
  const navigation = useNavigation();
  const [unfinished, setUnfinished] = useAtom(unfinishedTripAtom);
  // Each is also a reason to look at the time again.
  const isLookedAt = [useIsFocused(), useAppInFront()].every(Boolean);
  if (!unfinished || !isLookedAt || Date.now() - unfinished.at > RESUMABLE_MS) {
    return null;
  }
  const {plan} = unfinished;
  const goal = goalName(plan.route);
  return (
    <View className={classes('flex-row items-center gap-1', className)}>
      <Button
        title={`Resume to ${goal}`}
        icon={mdiNavigationVariant}
        className="flex-1"
        onPress={() => navigation.navigate('LiveNavigation', plan)}
      />
      <IconButton
        label={`Forget the trip to ${goal}`}
        icon={mdiClose}
        onPress={() => setUnfinished(null)}
      />
    </View>
  );
}
