import type {LatLng, PlaceDetail} from '@navmap/core';

import {atOnce} from '../../collections/steps';
import {buildPlaceSearch} from './buildPlaceSearch';
import type {PlaceQuery} from './placeFilter';

/**
 * The city's own search, over the places that a phone has saved. It says nothing of a missing house
 * number, since only the whole city can tell that.
 */
export function searchSavedPlaces(
  saved: PlaceDetail[],
  {near, cityName, ...query}: PlaceQuery & {near?: LatLng; cityName?: string},
): PlaceDetail[] {
  const search = atOnce(
    buildPlaceSearch(saved, ({facilities}) => facilities, cityName),
  );
  return saved.length === 0 ? [] : search(query, near ?? saved[0]).places;
}
