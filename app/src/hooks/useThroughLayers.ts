import {type Filtered, type Layerable, layerFilter} from '@navmap/core';
import {useAtomValue} from 'jotai';
import {useMemo} from 'react';

import {layersOnAtom} from '@/atoms/settings';

import {useEdition} from './useEdition';

/** What the traveller's layers leave of `facilities`. A switch draws the caller again, so call it low in the tree. */
export function useThroughLayers<F extends Layerable>(
  facilities: readonly F[],
): Filtered<F> {
  const edition = useEdition();
  const layersOn = useAtomValue(layersOnAtom);
  const filter = useMemo(
    () => layerFilter(facilities, edition),
    [facilities, edition],
  );
  return useMemo(() => filter(layersOn), [filter, layersOn]);
}
