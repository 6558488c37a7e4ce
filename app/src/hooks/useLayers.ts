import {type Layer, layersOf, switchLayers} from '@navmap/core';
import {useAtom} from 'jotai';
import {useCallback} from 'react';

import {layersOnAtom} from '@/atoms/settings';

import {useEdition} from './useEdition';

/** The current edition's layers, and their switches. */
export function useLayers() {
  const [layersOn, setLayersOn] = useAtom(layersOnAtom);
  return {
    layers: layersOf(useEdition()),
    isOn: (layer: Layer) => layersOn.includes(layer.id),
    turn: useCallback(
      (layers: readonly Layer[], on: boolean) =>
        setLayersOn(current => switchLayers(current, layers, on)),
      [setLayersOn],
    ),
  };
}
