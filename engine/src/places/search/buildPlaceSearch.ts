import {
  type Facility,
  isHouseOrStreet,
  type LatLng,
  LIMITS,
  localPlane,
  type Place,
  type SearchAnswer,
} from '@navmap/core';

import {addTo, forEachInSteps} from '../steps';
import {buildAddressSearch} from './buildAddressSearch';
import {buildTextSearch, WHOLE} from './buildTextSearch';
import {splitAddress} from './houseNumbers';
import {kindReader} from './kinds';
import {placeFilter, type PlaceQuery} from './placeFilter';
import {metresOn, Ranking} from './Ranking';
import {readingsOf} from './readings';
import {wordsOf} from './words';

type Answer<T> = Omit<SearchAnswer, 'places'> & {places: T[]};

/** Gives the one search, for a whole city or for a few saved places. */
export function* buildPlaceSearch<T extends Place>(
  places: readonly T[],
  facilitiesOf: (place: T) => readonly Facility[],
  cityName?: string,
) {
  /** By category, and by the type of each facility that they have. */
  const byKind = new Map<string, T[]>();
  yield* forEachInSteps(places, place => {
    addTo(byKind, place.category, place);
    for (const {type} of facilitiesOf(place)) {
      if (byKind.get(type)?.at(-1) !== place) {
        addTo(byKind, type, place);
      }
    }
  });
  const {searchAddresses, notHouses} = yield* buildAddressSearch(places);
  const searchText = yield* buildTextSearch(notHouses);
  const kindOf = kindReader(
    [...byKind.keys()].filter(category => !isHouseOrStreet({category})),
  );

  return (query: PlaceQuery, from: LatLng): Answer<T> => {
    const {q = '', category = ''} = query;
    const plane = localPlane(from);
    const {accepts, isOfKind} = placeFilter(query, facilitiesOf);

    function nearest(lists: (readonly T[])[], test: (place: T) => boolean) {
      const ranking = new Ranking(test);
      for (const list of lists) {
        list.forEach(place => ranking.offer(place, -metresOn(plane, place)));
      }
      return ranking.items;
    }

    /** `isSure`: the text is a whole name, an address or a word for a kind. */
    function read(text: string): Answer<T> & {isSure: boolean} {
      const words = wordsOf(text);
      if (words.length === 0) {
        return {places: [], isSure: false};
      }
      const ranking = new Ranking(accepts);
      const naming = searchText(words, plane, ranking);

      const kind = kindOf(words);
      const ofKind =
        kind && (!kind.isMistyped || naming === 'none')
          ? nearest(
              kind.categories.map(one => byKind.get(one) ?? []),
              place => accepts(place) && isOfKind(place, kind),
            )
          : [];
      if (ofKind.length > 0) {
        const namesakes = ranking.top
          .filter(
            ({item, score}) =>
              score >= WHOLE.otherName &&
              !kind!.categories.includes(item.category) &&
              !ofKind.includes(item),
          )
          .map(({item}) => item)
          .slice(0, LIMITS.searchResults / 2);
        const room = LIMITS.searchResults - namesakes.length;
        return {places: [...ofKind.slice(0, room), ...namesakes], isSure: true};
      }

      const address = splitAddress(text);
      const {isFound = false, lackingStreet: street} = address
        ? searchAddresses(address, plane, ranking)
        : {};
      if (
        address &&
        street &&
        naming === 'none' &&
        accepts(street) &&
        !address.rest
      ) {
        ranking.offer(street, Infinity);
        const missingHouse = {street: street.name, number: address.numbers};
        return {places: ranking.items, missingHouse, isSure: true};
      }
      return {
        places: ranking.items,
        isSure: naming !== 'none' || (isFound && !address?.rest),
      };
    }

    if (q.trim() === '') {
      const isAny = category === '' || category === 'place';
      const among = isAny ? notHouses : (byKind.get(category) ?? []);
      return {
        places: nearest(
          [among],
          place => accepts(place) && !(isAny && isHouseOrStreet(place)),
        ),
      };
    }
    let best: Answer<T> = {places: []};
    for (const text of readingsOf(
      q.normalize('NFKC').replace(/\s+/g, ' ').trim(),
      cityName,
    )) {
      const {isSure, ...answer} = read(text);
      if (isSure && answer.places.length > 0) {
        return answer;
      }
      best = best.places.length > 0 ? best : answer;
    }
    return best;
  };
}
