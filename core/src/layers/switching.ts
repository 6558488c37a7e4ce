import {ALL_LAYER_IDS, type Layer} from './table';

/** The `layersOn` after switching some layers. Other layers keep their state, and unknown ids fall away. */
export function switchLayers(
  layersOn: readonly string[],
  layers: readonly Layer[],
  on: boolean,
): string[] {
  return ALL_LAYER_IDS.filter(id =>
    layers.some(layer => layer.id === id) ? on : layersOn.includes(id),
  );
}
