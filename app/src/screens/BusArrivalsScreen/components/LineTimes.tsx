import {mdiBellOffOutline, mdiBellRingOutline} from '@mdi/js';
import {type Arrival, type BusLine, capitalised, lineWords} from '@navmap/core';
import {View} from 'react-native';

import type {RunningBusWatch} from '@/bus/runBusWatch';
import Button from '@/components/Button';
import Heading from '@/components/Heading';
import Notice from '@/components/Notice';
import {useTapGuard} from '@/hooks/useTapGuard';

import BusTime from './BusTime';

export default function LineTimes({
  line,
  arrivals,
  running,
  onWatch,
}: {
  line: BusLine;
  arrivals: Arrival[];
  running?: RunningBusWatch;
  onWatch: () => void;
}) {
  const guarded = useTapGuard();
  const action = running ? 'Stop watching' : 'Watch';
  return (
    <View className="gap-2 border-b border-hairline py-4">
      <Heading>{capitalised(lineWords(line))}</Heading>
      {arrivals.map((bus, order) => (
        <BusTime key={order} bus={bus} isNext={order === 0} />
      ))}
      <Button
        title={action}
        label={`${action} ${lineWords(line)}`}
        icon={running ? mdiBellOffOutline : mdiBellRingOutline}
        look={running ? 'plain' : 'secondary'}
        className="mt-1"
        onPress={guarded(running?.end ?? onWatch)}
      />
      {running && (
        <Notice
          text={`Last said: ${running.lastSaid}`}
          kind={running.watch.lastEtaS === null ? 'caution' : 'info'}
        />
      )}
    </View>
  );
}
