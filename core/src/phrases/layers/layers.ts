import type {Edition, FacilityType, NamedFacility} from '../../contract';
import type {Coverage, EmptyReason, Layer} from '../../layers';
import {accessWords, FACILITY_NOUNS} from '../places/access';
import {NEEDS_CONNECTION} from '../connection';
import {knownCount} from '../counts';
import {capitalised, counted, floorWords} from '../measures';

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
    `${knownCount(undrawn, coverage)} ${entrances} of unknown access in view, not shown`,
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
  none_mapped: 'None mapped here',
};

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

/** "Toilet, City Library", or just "Toilet on Markt" where the place's name already says what it is. */
export function facilityTitle({type, placeName}: NamedFacility): string {
  const noun = capitalised(FACILITY_NOUNS[type]);
  return placeName === noun || placeName.startsWith(`${noun} on `)
    ? placeName
    : `${noun}, ${placeName}`;
}

/** ["Limited access", "floor 2"] */
export function facilityFacts(
  {access, floor}: NamedFacility,
  edition: Edition,
): string[] {
  const status = accessWords(access, edition);
  return floor === null ? [status] : [status, floorWords(floor)];
}
