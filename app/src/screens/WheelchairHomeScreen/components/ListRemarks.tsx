import {hiddenWords, undrawnWords} from '@navmap/core';

import Words from '@/components/Words';
import {useThroughLayers} from '@/hooks/useThroughLayers';

import type {HomeMap} from '../useHomeMap';

/** What the list leaves out. */
export default function ListRemarks({
  around: {facilities, coverage},
}: Pick<HomeMap, 'around'>) {
  const {hidden, undrawn, allOff} = useThroughLayers(facilities);
  const remarks = [
    !allOff && hiddenWords(hidden, coverage),
    undrawnWords(undrawn, coverage),
  ].filter(Boolean);
  return remarks.length > 0 ? (
    <Words variant="small" tone="muted">
      {remarks.join('. ')}
    </Words>
  ) : null;
}
