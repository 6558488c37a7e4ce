import {type Layer, layersOf, switchLayers} from '@navmap/core';
import {useAtomValue, useSetAtom} from 'jotai';
import {useCallback} from 'react';

import {layersOnAtom} from '@/atoms/settings';

import {useEdition} from './useEdition';

/** Switches layers without drawing the caller again. */
export function useTurnLayers() {
  const setLayersOn = useSetAtom(layersOnAtom);
  return useCallback(
    (layers: readonly Layer[], on: boolean) =>
      setLayersOn(current => switchLayers(current, layers, on)),
    [setLayersOn],
  );
}

/** The current edition's layers, and their switches. */
export function useLayers() {
  const layersOn = useAtomValue(layersOnAtom);
  return {
    layers: layersOf(useEdition()),
    isOn: (layer: Layer) => layersOn.includes(layer.id),
    turn: useTurnLayers(),
  };
}
