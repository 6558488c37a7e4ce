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

/** What a choice had seen before choices recorded that. */
export const FIRST_LAYER_IDS: readonly string[] = [
  'wheelchair.entrances',
  'wheelchair.toilets',
  'wheelchair.lifts',
  'wheelchair.ramps',
  'wheelchair.parking',
  'blind.entrances',
  'blind.toilets',
  'blind.lifts',
  'blind.ramps',
  'blind.tactile_paths',
  'blind.service_desks',
];

/** A layer that a saved choice has never seen starts on, so that an update takes nothing away. */
export function withUnseenOn(
  layersOn: readonly string[],
  layersSeen: readonly string[],
): string[] {
  return ALL_LAYER_IDS.filter(
    id => layersOn.includes(id) || !layersSeen.includes(id),
  );
}
