import {listHeading} from '@navmap/core';

import Heading from '@/components/Heading';
import {useThroughLayers} from '@/hooks/useThroughLayers';

import type {HomeMap} from '../useHomeMap';
import {useLargeText} from '../useLargeText';

export default function ListHeading({
  around: {facilities, coverage, radiusM, aroundTraveller},
}: Pick<HomeMap, 'around'>) {
  const {total} = useThroughLayers(facilities);
  const variant = useLargeText() ? 'tag' : 'heading';
  return total > 0 ? (
    <Heading variant={variant}>
      {listHeading(total, coverage, radiusM, aroundTraveller)}
    </Heading>
  ) : null;
}
