import {mdiBellOffOutline, mdiBellRingOutline} from '@mdi/js';
import {
  type Arrival,
  type BusLine,
  type BusWatch,
  capitalised,
  isLive,
  lineWords,
  sourceWords,
  waitWords,
} from '@navmap/core';
import {View} from 'react-native';

import Button from '@/components/Button';
import Heading from '@/components/Heading';
import Notice from '@/components/Notice';
import Words from '@/components/Words';

const TIMES_SHOWN = 3;

export default function LineTimes({
  line,
  arrivals,
  latest,
  onWatch,
  onStop,
}: {
  line: BusLine;
  arrivals: Arrival[];
  /** What was last said about this line. */
  latest?: {watch: BusWatch; text: string};
  onWatch: () => void;
  onStop: () => void;
}) {
  const watching = latest !== undefined && latest.watch.state !== 'ended';
  const action = watching ? 'Stop watching' : 'Watch';
  return (
    <View className="gap-2 border-b border-hairline py-4">
      <Heading>{capitalised(lineWords(line))}</Heading>
      {arrivals.slice(0, TIMES_SHOWN).map((arrival, order) => (
        <View
          key={order}
          accessible
          className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Words variant={order === 0 ? 'title' : 'body'}>
            {capitalised(waitWords(arrival.etaS))}
          </Words>
          <Words
            variant="tag"
            tone={
              isLive(arrival) ? 'good' : arrival.stale ? 'caution' : 'muted'
            }>
            {sourceWords(arrival)}
          </Words>
        </View>
      ))}
      <Button
        title={action}
        label={`${action} ${lineWords(line)}`}
        icon={watching ? mdiBellOffOutline : mdiBellRingOutline}
        look={watching ? 'plain' : 'secondary'}
        className="mt-1"
        onPress={watching ? onStop : onWatch}
      />
      {latest && (
        <Notice
          text={`Last said: ${latest.text}`}
          kind={watching && !latest.watch.hasLiveData ? 'caution' : 'info'}
        />
      )}
    </View>
  );
}
