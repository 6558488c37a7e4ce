import type {LocalPlane, Place} from '@navmap/core';

import {lowest} from '../../geometry/plane';
import {forEachInSteps} from '../steps';
import {BONUS, buildTextSearch, type Findable, WHOLE} from './buildTextSearch';
import {type Address, numberMatcher, splitAddress} from './houseNumbers';
import {metresOn, nearness, Ranking} from './Ranking';
import {wordsOf} from './words';

/** Added to the street's score. A house comes before the shops in it. */
const FOR_NUMBER = {same: 0, among: -0.4, house: 0.05};
/** Below any place that has all the words. */
const SCORE_BESIDE = 0.3;

/** A street name, with all that have an address on it. */
interface Street<T> extends Findable {
  places: T[];
  /** Of each of `places`. */
  numbers: string[];
  /** The street itself. A city may have several of a name, or lack it. */
  mapped: T[];
}

export interface AddressOutcome<T> {
  isFound: boolean;
  /** The street that was surely meant, where it lacks the number. */
  lackingStreet?: T;
}

/** Houses are found through their streets, of which a city has few. `notHouses` are the places to find by their words too. */
export function* buildAddressSearch<T extends Place>(places: readonly T[]) {
  const streets = new Map<string, Street<T>>();
  const streetNamed = (name: string, {lat, lng}: T) => {
    const street = streets.get(name) ?? {
      name,
      lat,
      lng,
      category: '',
      address: '',
      standalone: false,
      places: [],
      numbers: [],
      mapped: [],
    };
    streets.set(name, street);
    return street;
  };
  const notHouses: T[] = [];
  yield* forEachInSteps(places, place => {
    const address = place.standalone ? undefined : splitAddress(place.address);
    if (place.category === 'street') {
      const street = streetNamed(place.name, place);
      street.mapped.push(place);
      street.otherNames ??= place.otherNames;
    } else if (address) {
      const street = streetNamed(address.street, place);
      street.places.push(place);
      street.numbers.push(address.numbers);
    }
    // The team may have given a house a name.
    if (
      !address ||
      place.category !== 'address' ||
      place.name !== place.address
    ) {
      notHouses.push(place);
    }
  });
  const searchStreets = yield* buildTextSearch([...streets.values()]);

  function searchAddresses(
    {street: name, numbers, rest}: Address,
    plane: LocalPlane,
    ranking: Ranking<T>,
  ): AddressOutcome<T> {
    const words = wordsOf(name);
    if (words.length === 0) {
      return {isFound: false};
    }
    const found = new Ranking<Street<T>>();
    const naming = searchStreets(words, plane, found);
    const fitOf = numberMatcher(numbers);
    // With more words after it, the text may rather be a name.
    const highest = wordsOf(rest).some(word => word.length > 2)
      ? WHOLE.mistyped
      : WHOLE.name - 1;
    const meant = found.top.filter(
      ({score}, rank) =>
        rank === 0 || score >= WHOLE.otherName || naming !== 'exact',
    );
    let isFound = false;
    for (const {item: street, score: withNearness} of found.top) {
      const score =
        withNearness - BONUS.atTheSpot * nearness(metresOn(plane, street));
      const isMeant = meant.some(({item}) => item === street);
      street.places.forEach((place, at) => {
        const fit = fitOf(street.numbers[at]);
        if (
          fit === undefined ||
          (fit === 'beside' && street !== found.top[0].item)
        ) {
          return;
        }
        isFound ||= isMeant && fit !== 'beside';
        const base =
          fit === 'beside'
            ? SCORE_BESIDE
            : Math.min(score + 1, highest) + FOR_NUMBER[fit];
        ranking.offer(
          place,
          base +
            (place.category === 'address' ? FOR_NUMBER.house : 0) +
            BONUS.atTheSpot * nearness(metresOn(plane, place)),
        );
      });
    }
    const isSure = naming !== 'none' || found.top.length === 1;
    return {
      isFound,
      lackingStreet:
        !isFound && isSure
          ? lowest(found.top[0].item.mapped, one => metresOn(plane, one))
          : undefined,
    };
  }

  return {searchAddresses, notHouses};
}
