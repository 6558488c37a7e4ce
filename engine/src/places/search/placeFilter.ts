import {
  type Access,
  type Facility,
  facilityTypes,
  type Place,
  type SearchQuery,
  usableAccess,
} from '@navmap/core';

import type {Kind} from './kinds';

export type PlaceQuery = Omit<SearchQuery, 'lat' | 'lng'>;

const ENTERABLE: Access[] = ['yes', 'limited'];

const isFacilityType = (category: string) =>
  facilityTypes.some(type => type === category);

/** Tells which places a query may list, and which of them are of a kind. */
export function placeFilter<T extends Place>(
  {category = '', edition, access}: PlaceQuery,
  facilitiesOf: (place: T) => readonly Facility[],
) {
  const inEdition = ({editions}: Facility) =>
    !edition || editions.includes(edition);

  /** `no` is about wheelchairs: to a blind traveller, such a toilet is still a toilet. */
  const offered = (place: T, types: string[], states = access) =>
    facilitiesOf(place).filter(
      facility =>
        types.includes(facility.type) &&
        inEdition(facility) &&
        (states
          ? states.includes(usableAccess(facility))
          : usableAccess(facility) !== 'no' || edition === 'blind'),
    );

  function accepts(place: T): boolean {
    if (access && !access.includes(place.access)) {
      return false;
    }
    if (isFacilityType(category)) {
      return offered(place, [category]).length > 0;
    }
    return place.standalone
      ? category === '' && facilitiesOf(place).some(inEdition)
      : ['', 'place', place.category].includes(category);
  }

  const facilitiesOfKind = (place: T, {categories, accessibleOnly}: Kind) =>
    offered(place, categories, accessibleOnly ? ENTERABLE : access);

  function isOfKind(place: T, kind: Kind): boolean {
    const {categories, accessibleOnly} = kind;
    // A car park's own access says nothing of its spaces.
    const isByCategory =
      !place.standalone &&
      categories.includes(place.category) &&
      !(
        accessibleOnly &&
        (isFacilityType(place.category) || !ENTERABLE.includes(place.access))
      );
    return isByCategory || facilitiesOfKind(place, kind).length > 0;
  }

  return {accepts, isOfKind, facilitiesOfKind};
}
