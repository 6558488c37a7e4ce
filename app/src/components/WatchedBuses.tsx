import {mdiBellRingOutline, mdiClose} from '@mdi/js';
import {spokenStopName, WATCH_PHRASES} from '@navmap/core';
import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import {useBusWatches} from '@/bus/useBusWatches';
import {useTapGuard} from '@/hooks/useTapGuard';

import Button from './Button';
import {classes} from './classes';
import IconButton from './IconButton';

/** For either Home: each stop at which she is watching, with the way back to it and a way to stop. */
export default function WatchedBuses({className}: {className?: string}) {
  const navigation = useNavigation();
  const guarded = useTapGuard();
  const watches = useBusWatches();
  const stops = new Map(watches.map(({stop}) => [stop.id, stop]));
  return [...stops.values()].map(stop => {
    const here = watches.filter(one => one.stop.id === stop.id);
    const lines = WATCH_PHRASES.lines(here.map(({watch}) => watch));
    const what = `${lines} at ${spokenStopName(stop)}`;
    return (
      <View
        key={stop.id}
        className={classes('flex-row items-center gap-1', className)}>
        <Button
          title={`Watching ${lines}`}
          label={`Watching ${what}`}
          icon={mdiBellRingOutline}
          look="plain"
          className="flex-1"
          onPress={() => navigation.navigate('BusArrivals', {stop})}
        />
        <IconButton
          label={`Stop watching ${what}`}
          icon={mdiClose}
          onPress={guarded(() => here.forEach(one => one.end()))}
        />
      </View>
    );
  });
}
