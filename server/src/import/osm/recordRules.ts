// The rules that hold for a record wherever it comes from: the map, or the team's corrections.
import {
  editions,
  type Access,
  type Edition,
  type Entrance,
  type FacilityType,
  type IndoorKind,
} from '@navmap/core';

import {accessFields, noteOf} from './notes';

/** A floor plan is drawn in this order, so that nothing small is covered. */
export const BOTTOM_TO_TOP: IndoorKind[] = [
  'outline',
  'corridor',
  'area',
  'room',
  'stairs',
  'toilet',
  'lift',
  'door',
];

const ONE_EDITION: Partial<Record<FacilityType, Edition[]>> = {
  parking: ['wheelchair'],
  tactile_path: ['blind'],
};

export const editionsOf = (type: FacilityType): Edition[] => [
  ...(ONE_EDITION[type] ?? editions),
];

/** A building's door as a place inside sees it. Getting in is no use where the place is marked as worse. */
export function asSharedDoor(
  {access, stepFree, note}: Pick<Entrance, 'access' | 'stepFree' | 'note'>,
  place: Access,
) {
  const isBetter =
    (place === 'no' && (access === 'yes' || access === 'limited')) ||
    (place === 'limited' && access === 'yes');
  if (!isBetter) {
    return {
      ...accessFields(access),
      stepFree: stepFree && place !== 'no',
      note,
    };
  }
  return {
    ...accessFields(place),
    stepFree: false,
    note: noteOf(
      `The building's door is ${access === 'yes' ? '' : 'partly '}accessible, but this place is marked ${place === 'no' ? 'not' : 'only partly'} accessible`,
      note,
    ),
  };
}
