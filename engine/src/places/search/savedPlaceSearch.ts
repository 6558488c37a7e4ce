import type {CityInfo, LatLng, PlaceDetail, SearchAnswer} from '@navmap/core';

import {atOnce} from '../../collections/steps';
import {buildPlaceSearch} from './buildPlaceSearch';
import type {PlaceQuery} from './placeFilter';

/**
 * The city's own search, over the places that a phone has saved. It says nothing of a missing house
 * number, since only the whole city can tell that.
 */
export function savedPlaceSearch(
  saved: PlaceDetail[],
  city?: Pick<CityInfo, 'name' | 'centre'>,
) {
  const search = atOnce(
    buildPlaceSearch(saved, ({facilities}) => facilities, city?.name),
  );
  return ({near, ...query}: PlaceQuery & {near?: LatLng}): SearchAnswer =>
    saved.length === 0
      ? {places: []}
      : {
          ...search(query, near ?? city?.centre ?? saved[0]),
          missingHouse: undefined,
        };
}
