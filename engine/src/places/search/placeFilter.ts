import {
  type Access,
  type Facility,
  facilityTypes,
  type Place,
  type SearchQuery,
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
  const offers = (place: T, type: string, states = access) =>
    facilitiesOf(place).some(facility => {
      const state = facility.wayInNotAccessible ? 'no' : facility.access;
      return (
        facility.type === type &&
        inEdition(facility) &&
        (states
          ? states.includes(state)
          : state !== 'no' || edition === 'blind')
      );
    });

  function accepts(place: T): boolean {
    if (access && !access.includes(place.access)) {
      return false;
    }
    if (isFacilityType(category)) {
      return offers(place, category);
    }
    return place.standalone
      ? category === '' && facilitiesOf(place).some(inEdition)
      : ['', 'place', place.category].includes(category);
  }

  function isOfKind(place: T, {categories, accessibleOnly}: Kind): boolean {
    const states = accessibleOnly ? ENTERABLE : access;
    // A car park's own access says nothing of its spaces.
    const isByCategory =
      !place.standalone &&
      categories.includes(place.category) &&
      !(
        accessibleOnly &&
        (isFacilityType(place.category) || !ENTERABLE.includes(place.access))
      );
    return isByCategory || categories.some(type => offers(place, type, states));
  }

  return {accepts, isOfKind};
}
