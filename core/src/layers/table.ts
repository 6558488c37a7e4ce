import {
  type Access,
  type Edition,
  type FacilityType,
  facilityTypes,
} from '../contract';
import type {PlaceGroup} from './placeKinds';

export type LayerType = FacilityType | 'crossing' | PlaceGroup;

interface LayerRow {
  edition: Edition;
  key: string;
  name: string;
  type: LayerType;
  /** The states of access that the layer shows, where it does not show all. */
  shows?: readonly Access[];
  /** Those of unknown access are too many to draw, so they are only counted. */
  countsUnknown?: true;
  ofPlaces?: true;
}

export interface Layer extends LayerRow {
  /** Names the edition, so that each edition keeps its own choice: `wheelchair.toilets`. */
  id: string;
}

const USABLE: readonly Access[] = ['yes', 'limited'];
const MAYBE_USABLE: readonly Access[] = [...USABLE, 'unknown'];

// prettier-ignore
const ROWS: readonly LayerRow[] = [
  {edition: 'wheelchair', key: 'entrances', name: 'Accessible entrances', type: 'entrance', shows: USABLE, countsUnknown: true},
  {edition: 'wheelchair', key: 'toilets', name: 'Toilets', type: 'toilet', shows: MAYBE_USABLE},
  {edition: 'wheelchair', key: 'lifts', name: 'Lifts', type: 'lift', shows: MAYBE_USABLE},
  {edition: 'wheelchair', key: 'ramps', name: 'Ramps', type: 'ramp', shows: MAYBE_USABLE},
  {edition: 'wheelchair', key: 'parking', name: 'Accessible parking', type: 'parking', shows: USABLE},
  {edition: 'blind', key: 'entrances', name: 'Entrances', type: 'entrance'},
  {edition: 'blind', key: 'toilets', name: 'Toilets', type: 'toilet'},
  {edition: 'blind', key: 'lifts', name: 'Lifts', type: 'lift'},
  {edition: 'blind', key: 'ramps', name: 'Ramps', type: 'ramp'},
  {edition: 'blind', key: 'tactile_paths', name: 'Tactile paths', type: 'tactile_path'},
  {edition: 'blind', key: 'service_desks', name: 'Service desks', type: 'service_desk'},
  {edition: 'blind', key: 'crossings', name: 'Crossings', type: 'crossing'},
  {edition: 'blind', key: 'food', name: 'Food and drink', type: 'food', ofPlaces: true},
  {edition: 'blind', key: 'shops', name: 'Shops', type: 'shops', ofPlaces: true},
  {edition: 'blind', key: 'services', name: 'Health and services', type: 'services', ofPlaces: true},
  {edition: 'blind', key: 'stops', name: 'Stops and stations', type: 'stops', ofPlaces: true},
  {edition: 'blind', key: 'other_places', name: 'Other places', type: 'other', ofPlaces: true},
];

const LAYERS: readonly Layer[] = ROWS.map(row => ({
  ...row,
  id: `${row.edition}.${row.key}`,
}));

export const ALL_LAYER_IDS: string[] = LAYERS.map(layer => layer.id);

const LAYERS_BY_EDITION: Record<Edition, readonly Layer[]> = {
  wheelchair: LAYERS.filter(layer => layer.edition === 'wheelchair'),
  blind: LAYERS.filter(layer => layer.edition === 'blind'),
};

export function layersOf(edition: Edition): readonly Layer[] {
  return LAYERS_BY_EDITION[edition];
}

export function facilityLayersOf(edition: Edition) {
  return layersOf(edition).filter(
    (layer): layer is Layer & {type: FacilityType} =>
      facilityTypes.some(type => type === layer.type),
  );
}
