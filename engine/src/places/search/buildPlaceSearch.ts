import {
  bestFacility,
  distanceM,
  type Facility,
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

type Answer<T> = Omit<SearchAnswer, 'places'> & {
  places: (T & {facility?: Facility})[];
};
type FacilitiesOf<T> = (place: T) => readonly Facility[];

/** Stands for every kind but houses and streets. */
const ANY = '';

/** The places of each category, and the facilities of each type. */
function* spotsByKind<T extends Place>(
  places: readonly T[],
  facilitiesOf: FacilitiesOf<T>,
) {
  const lists = new Map<string, (T | Facility)[]>();
  const holders = new Map<T | Facility, T>();
  yield* forEachInSteps(places, place => {
    addTo(lists, place.category, place);
    if (!isHouseOrStreet(place)) {
      addTo(lists, ANY, place);
      for (const facility of facilitiesOf(place)) {
        addTo(lists, facility.type, facility);
        holders.set(facility, place);
      }
    }
  });
  const byKind = new Map<string, Spots<T | Facility>>();
  for (const [kind, list] of lists) {
    byKind.set(kind, yield* Spots.of(list));
  }
  return {
    byKind,
    placeOf: (spot: T | Facility) => holders.get(spot) ?? (spot as T),
  };
}

/** Gives the one search, for a whole city or for a few saved places. */
export function* buildPlaceSearch<T extends Place>(
  places: readonly T[],
  facilitiesOf: FacilitiesOf<T>,
  cityName?: string,
) {
  const {byKind, placeOf} = yield* spotsByKind(places, facilitiesOf);
  const {searchAddresses, notHouses} = yield* buildAddressSearch(places);
  const searchText = yield* buildTextSearch(
    notHouses,
    place => [
      ...(place.otherNames ?? []),
      ...facilitiesOf(place).flatMap(({name}) => name ?? []),
    ],
    cityName,
  );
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
      ? {...place, facility: meant}
      : place;
  };

  return (query: PlaceQuery, from: LatLng): Answer<T> => {
    const {q = '', category = ANY} = query;
    const {accepts, isOfKind, facilitiesOfKind} = placeFilter(
      query,
      facilitiesOf,
    );
    const filtered: Kind = {
      categories: [category === 'place' ? ANY : category],
    };

    /** The nearest of a place's most usable. */
    function facilityFor(place: T, kind: Kind): Facility | undefined {
      const nearestFirst = facilitiesOfKind(place, kind).sort(
        (a, b) => distanceM(from, a) - distanceM(from, b),
      );
      return (
        nearestFirst[0] && bestFacility(nearestFirst, nearestFirst[0].type)
      );
    }

    const withFacilityOf = (kind: Kind) => (place: T) => {
      const facility = facilityFor(place, kind);
      return facility ? {...place, facility} : place;
    };

    /** A station is as near as the toilet that it is listed for. */
    function nearest(kind: Kind, test = accepts): T[] {
      const ranking = new Ranking<T | Facility>(spot => {
        const place = placeOf(spot);
        return test(place) && spot === (facilityFor(place, kind) ?? place);
      });
      kind.categories.forEach(one =>
        byKind.get(one)?.offerNearest(from, ranking),
      );
      return ranking.items.map(placeOf);
    }

    /** What merely has the word for its name comes after the kind itself. */
    function listKind(kind: Kind, named: T[]): Answer<T> | undefined {
      const found = nearest(
        kind,
        place => accepts(place) && isOfKind(place, kind),
      );
      const namesakes = named
        .filter(
          place =>
            !kind.categories.includes(place.category) && !found.includes(place),
        )
        .slice(0, LIMITS.searchResults / 2);
      const listed = found
        .slice(0, LIMITS.searchResults - namesakes.length)
        .map(withFacilityOf(filtered))
        .map(withFacilityOf(kind));
      return found.length === 0
        ? undefined
        : {places: [...listed, ...namesakes]};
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
        places: ranking.items
          .map(withFacilityOf(filtered))
          .map(withFacilityNamed(nameKeys(words))),
        isSure,
      };
    }

    const typed = q.normalize('NFKC').replace(/\s+/g, ' ').trim();
    if (typed === '') {
      return {places: nearest(filtered).map(withFacilityOf(filtered))};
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
