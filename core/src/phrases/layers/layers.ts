import type {FacilityType} from '../../contract';
import type {Coverage, EmptyReason, Layer} from '../../layers';
import {NEEDS_CONNECTION} from '../connection';
import {knownCount} from '../counts';
import {capitalised, counted, writtenDistance} from '../measures';
import {FACILITY_NOUNS} from '../places/access';

export {hiddenWords} from '../counts';

const COUNT_NOT_KNOWN = 'count not known';

/** "3", "3+" or "?", for a chip. */
export function countFigure(count: number, coverage: Coverage): string {
  if (coverage === 'complete') {
    return String(count);
  }
  return count > 0 ? `${count}+` : '?';
}

/** "3 in view" */
export function countInView(count: number, coverage: Coverage): string {
  const known = knownCount(count, coverage);
  return known ? `${known} in view` : COUNT_NOT_KNOWN;
}

/** "3 within 200 metres" */
export function countWithin(
  count: number,
  coverage: Coverage,
  radiusM: number,
): string {
  const known = knownCount(count, coverage);
  return known
    ? `${known} within ${counted(radiusM, 'metre')}`
    : COUNT_NOT_KNOWN;
}

/** "Toilets on, 3 within 200 metres", "All layers off" */
export function layersSwitchedWords(
  layers: readonly Layer[],
  on: boolean,
  countWords: string,
): string {
  const subject = layers.length === 1 ? layers[0].name : 'All layers';
  return on ? `${subject} on, ${countWords}` : `${subject} off`;
}

export function undrawnWords(
  undrawn: number,
  coverage: Coverage,
): string | null {
  if (undrawn === 0) {
    return null;
  }
  const entrances = undrawn === 1 ? 'entrance' : 'entrances';
  return capitalised(
    `${knownCount(undrawn, coverage)} ${entrances} of unknown access, not shown`,
  );
}

/** Why counts are missing or may be too low. */
export const COVERAGE_WORDS: Record<Exclude<Coverage, 'complete'>, string> = {
  loading: 'Loading facilities',
  offline: `${NEEDS_CONNECTION}: part of this area is not saved`,
  too_wide: 'Zoom in to see facilities',
  outside_city: 'Outside the mapped city',
  no_position: 'Your position is not known',
};

export const EMPTY_VIEW_WORDS: Record<EmptyReason, string> = {
  ...COVERAGE_WORDS,
  offline: `${NEEDS_CONNECTION}: you are offline, and this area is not saved`,
  layers_off: 'Layers are off',
  none_in_view: 'None in view',
};

/** "No toilets in view. The nearest is 160 m away" */
export function noneInViewWords(
  layersOn: readonly Layer[],
  nearestM: number | null,
): string {
  const none =
    layersOn.length === 1
      ? `No ${layersOn[0].name.toLowerCase()} in view`
      : EMPTY_VIEW_WORDS.none_in_view;
  return nearestM === null
    ? none
    : `${none}. The nearest is ${writtenDistance(nearestM)} away`;
}

/** "12 within 350 m of you" */
export function listHeading(
  count: number,
  coverage: Coverage,
  radiusM: number,
  aroundTraveller: boolean,
): string {
  const of = aroundTraveller ? 'you' : 'the middle of the map';
  return capitalised(
    `${knownCount(count, coverage)} within ${writtenDistance(radiusM)} of ${of}`,
  );
}

/** "8 toilets, 1 lift" */
export function holdingsWords(
  holdings: readonly {type: FacilityType; count: number}[],
): string {
  return holdings
    .map(({type, count}) =>
      counted(
        count,
        type === 'parking' ? 'parking place' : FACILITY_NOUNS[type],
      ),
    )
    .join(', ');
}
