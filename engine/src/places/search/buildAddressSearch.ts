import {distanceM, type LatLng, type Place} from '@navmap/core';

import {lowest} from '../../geometry/plane';
import {forEachInSteps} from '../../collections/steps';
import {BONUS, buildTextSearch, type Findable, WHOLE} from './buildTextSearch';
import {type Address, numberMatcher, splitAddress} from './houseNumbers';
import {nearness, Ranking} from './Ranking';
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

interface AddressOutcome<T> {
  /** The street was named in full, and has the number. */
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

  /** Best first. `meant` are those that the words surely name. */
  function streetsFor(words: string[], from: LatLng) {
    const ranking = new Ranking<Street<T>>();
    const search = searchStreets(words, from, ranking);
    const isNamed = search.byWholeName() || search.byMistypedName();
    const named = ranking.items;
    search.byWords();
    const {top} = ranking;
    return {top, meant: isNamed || top.length > 1 ? named : ranking.items};
  }

  function searchAddresses(
    {street: name, numbers, rest}: Address,
    from: LatLng,
    ranking: Ranking<T>,
  ): AddressOutcome<T> {
    const words = wordsOf(name);
    if (words.length === 0) {
      return {isFound: false};
    }
    const forNearness = (to: LatLng) =>
      BONUS.atTheSpot * nearness(distanceM(from, to));
    const {top, meant} = streetsFor(words, from);
    const fitOf = numberMatcher(numbers);
    // With more words after it, the text may rather be a name.
    const highest = wordsOf(rest).some(word => word.length > 2)
      ? WHOLE.mistyped
      : WHOLE.name - 1;
    let isFound = false;
    for (const {item: street, score} of top) {
      const isMeant = meant.includes(street);
      const forStreet = Math.min(score - forNearness(street) + 1, highest);
      street.numbers.forEach((mapped, at) => {
        const fit = fitOf(mapped);
        if (fit && (isMeant || fit !== 'beside')) {
          const place = street.places[at];
          isFound ||= isMeant && fit !== 'beside';
          ranking.offer(
            place,
            (fit === 'beside' ? SCORE_BESIDE : forStreet + FOR_NUMBER[fit]) +
              (place.category === 'address' ? FOR_NUMBER.house : 0) +
              forNearness(place),
          );
        }
      });
    }
    const mapped = isFound ? [] : meant.flatMap(street => street.mapped);
    return {
      isFound,
      lackingStreet: lowest(mapped, one => distanceM(from, one)),
    };
  }

  return {searchAddresses, notHouses};
}
