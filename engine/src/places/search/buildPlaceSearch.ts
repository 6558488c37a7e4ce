import {
  type Facility,
  facilityTypes,
  isHouseOrStreet,
  type LatLng,
  LIMITS,
  type Place,
  type SearchAnswer,
} from '@navmap/core';

import {addTo, forEachInSteps} from '../../collections/steps';
import {nameKeys} from './abbreviations';
import {buildAddressSearch} from './buildAddressSearch';
import {buildTextSearch} from './buildTextSearch';
import {splitAddress} from './houseNumbers';
import {type Kind, kindReader} from './kinds';
import {placeFilter, type PlaceQuery} from './placeFilter';
import {Ranking} from './Ranking';
import {readingsOf} from './readings';
import {Spots} from './Spots';
import {wordsOf} from './words';

type Answer<T> = Omit<SearchAnswer, 'places'> & {places: T[]};
type FacilitiesOf<T> = (place: T) => readonly Facility[];

/** Stands for every kind but houses and streets. */
const ANY = '';

/** The places of each category, and those that have each type of facility. */
function* spotsByKind<T extends Place>(
  places: readonly T[],
  facilitiesOf: FacilitiesOf<T>,
) {
  const lists = new Map<string, T[]>();
  yield* forEachInSteps(places, place => {
    const kinds = isHouseOrStreet(place)
      ? [place.category]
      : new Set([
          ANY,
          place.category,
          ...facilitiesOf(place).map(({type}) => type),
        ]);
    kinds.forEach((kind: string) => addTo(lists, kind, place));
  });
  return new Map([...lists].map(([kind, list]) => [kind, new Spots(list)]));
}

/** Gives the one search, for a whole city or for a few saved places. */
export function* buildPlaceSearch<T extends Place>(
  places: readonly T[],
  facilitiesOf: FacilitiesOf<T>,
  cityName?: string,
) {
  const byKind = yield* spotsByKind(places, facilitiesOf);
  const {searchAddresses, notHouses} = yield* buildAddressSearch(places);
  const searchText = yield* buildTextSearch(notHouses, place => [
    ...(place.otherNames ?? []),
    ...facilitiesOf(place).flatMap(({name}) => name ?? []),
  ]);
  const kindOf = kindReader(
    [...byKind.keys()].filter(category => !isHouseOrStreet({category})),
  );

  /** Marks a place that is listed for the name of one of its facilities. */
  const withFacilityNamed = (keys: string[]) => (place: T) => {
    const meant = facilitiesOf(place).find(
      ({name}) =>
        name &&
        nameKeys(wordsOf(name)).some(key =>
          keys.some(typed => key.startsWith(typed)),
        ),
    );
    return meant &&
      !nameKeys(wordsOf(place.name)).some(key => key.includes(keys[0]))
      ? {...place, facilityId: meant.id}
      : place;
  };

  return (query: PlaceQuery, from: LatLng): Answer<T> => {
    const {q = '', category = ANY} = query;
    const {accepts, isOfKind} = placeFilter(query, facilitiesOf);

    function nearest(kinds: string[], test = accepts): T[] {
      const ranking = new Ranking(test);
      kinds.forEach(kind => byKind.get(kind)?.offerNearest(from, ranking));
      return ranking.items;
    }

    /** What merely has the word for its name comes after the kind itself. */
    function listKind(kind: Kind, named: T[]): Answer<T> | undefined {
      const {categories} = kind;
      const found = nearest(
        categories,
        place => accepts(place) && isOfKind(place, kind),
      );
      const namesakes = named
        .filter(
          place =>
            !categories.includes(place.category) && !found.includes(place),
        )
        .slice(0, LIMITS.searchResults / 2);
      const facilityType = facilityTypes.find(type => type === categories[0]);
      return found.length === 0
        ? undefined
        : {
            places: [
              ...found.slice(0, LIMITS.searchResults - namesakes.length),
              ...namesakes,
            ],
            ...(facilityType && {facilityType}),
          };
    }

    /** `isSure`: the text is a whole name, an address or a word for a kind. */
    function read(text: string): Answer<T> & {isSure: boolean} {
      const words = wordsOf(text);
      if (words.length === 0) {
        return {places: [], isSure: false};
      }
      const ranking = new Ranking(accepts);
      const search = searchText(words, from, ranking);
      const isNamed = search.byWholeName();
      const kind = kindOf(words);
      const ofKind = kind && !kind.isMistyped && listKind(kind, ranking.items);
      if (ofKind) {
        return {...ofKind, isSure: true};
      }

      const address = splitAddress(text);
      const outcome = address && searchAddresses(address, from, ranking);
      const isOnlyAnAddress = address?.rest === '';
      if (isOnlyAnAddress && outcome?.isFound) {
        return {places: ranking.items, isSure: true};
      }
      const isSure = isNamed || search.byMistypedName();
      search.byWords();
      const street = outcome?.lackingStreet;
      if (isOnlyAnAddress && street && !isSure && accepts(street)) {
        ranking.offer(street, Infinity);
        const missingHouse = {street: street.name, number: address.numbers};
        return {places: ranking.items, missingHouse, isSure: true};
      }
      // "Garten" is a word of many names, and no typo for "garden".
      const hasTheWord = ranking.top[0]?.score >= 1;
      const ofMistypedKind =
        kind && !address && !hasTheWord && listKind(kind, []);
      if (ofMistypedKind) {
        return {...ofMistypedKind, isSure};
      }
      return {
        places: ranking.items.map(withFacilityNamed(nameKeys(words))),
        isSure,
      };
    }

    const typed = q.normalize('NFKC').replace(/\s+/g, ' ').trim();
    if (typed === '') {
      return {places: nearest([category === 'place' ? ANY : category])};
    }
    let best: Answer<T> = {places: []};
    for (const text of readingsOf(typed, cityName)) {
      const {isSure, ...answer} = read(text);
      if (isSure && answer.places.length > 0) {
        return answer;
      }
      best = best.places.length > 0 ? best : answer;
    }
    return best;
  };
}
