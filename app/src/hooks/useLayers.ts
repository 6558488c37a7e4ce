import {
  type Layer,
  type LayerChoice,
  layersOf,
  switchLayers,
} from '@navmap/core';
import {useAtom} from 'jotai';
import {useMemo} from 'react';

import {layersOnAtom} from '@/atoms/settings';

import {useEdition} from './useEdition';

/** The current edition's layers. `choice` is what `filterByLayers` takes. */
export function useLayers() {
  const edition = useEdition();
  const [layersOn, setLayersOn] = useAtom(layersOnAtom);
  return useMemo(
    () => ({
      layers: layersOf(edition),
      choice: {edition, layersOn} satisfies LayerChoice,
      isOn: (layer: Layer) => layersOn.includes(layer.id),
      turn: (layers: readonly Layer[], on: boolean) =>
        setLayersOn(current => switchLayers(current, layers, on)),
    }),
    [edition, layersOn, setLayersOn],
  );
}
