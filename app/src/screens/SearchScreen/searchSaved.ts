import {
  distanceM,
  type Edition,
  type LatLng,
  offersFacility,
  type PlaceDetail,
} from '@navmap/core';

import type {Category} from './categories';

const folded = (text: string) =>
  text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

/** The search that is left with no connection: every word somewhere in the place, nearest first. */
export function searchSaved(
  places: PlaceDetail[],
  query: {q: string; category: Category['id']; near?: LatLng; edition: Edition},
): PlaceDetail[] {
  const {q, category, near, edition} = query;
  const words = folded(q).split(/\s+/);
  const hasWords = (place: PlaceDetail) => {
    const text = folded(`${place.name} ${place.category} ${place.address}`);
    return words.every(word => text.includes(word));
  };
  const isInCategory = (place: PlaceDetail) =>
    !category ||
    (category === 'place'
      ? !place.standalone
      : offersFacility(place.facilities, category, edition));
  return places
    .filter(place => hasWords(place) && isInCategory(place))
    .sort((a, b) =>
      near
        ? distanceM(near, a) - distanceM(near, b)
        : a.name.localeCompare(b.name),
    );
}
