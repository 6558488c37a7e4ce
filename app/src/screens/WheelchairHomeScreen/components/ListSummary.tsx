import {
  capitalised,
  countInView,
  hiddenWords,
  undrawnWords,
} from '@navmap/core';
import {View} from 'react-native';

import Heading from '@/components/Heading';
import Words from '@/components/Words';
import {useThroughLayers} from '@/hooks/useThroughLayers';

import type {HomeMap} from '../useHomeMap';

/** How many the list holds, how it is ordered, and what it leaves out. */
export default function ListSummary({home}: {home: HomeMap}) {
  const {facilities, coverage} = home.view;
  const {total, hidden, undrawn} = useThroughLayers(facilities);
  const hasRows = total > 0;
  const remarks = [
    hasRows &&
      (home.traveller
        ? 'Nearest to you first'
        : 'Distances are from the middle of the map, not from you'),
    hasRows && hiddenWords(hidden, coverage),
    undrawnWords(undrawn, coverage),
  ].filter(remark => typeof remark === 'string');
  return (
    <View>
      {hasRows && (
        <Heading>{capitalised(countInView(total, coverage))}</Heading>
      )}
      {remarks.map((remark, line) => (
        <Words key={line} variant="small" tone="muted">
          {remark}
        </Words>
      ))}
    </View>
  );
}
