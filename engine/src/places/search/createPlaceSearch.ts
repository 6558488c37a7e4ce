import {
  distanceM,
  type LatLng,
  LIMITS,
  localPlane,
  type Place,
} from '@navmap/core';

import {groupBy} from '../../collections/groupBy';
import {FIT, WordIndex} from './WordIndex';
import {isUnspaced, spellingsOf, wordsOf} from './words';

/** A score is the text's fit, from 0 to 1, plus these. */
const BONUS = {
  wholeName: 10,
  atTheSpot: 0.3,
  /** For a name that the text covers fully: "Theater Aachen" over "Theater Aachen Box Office". */
  coverage: 0.15,
  wordsInARow: 0.1,
};
const HALF_NEARNESS_M = 500;
const FIELD_WEIGHT = {name: 1, category: 0.9, address: 0.55};
const MOST_WORDS = 16;
/** In a name this long, one wrong character is a typo. */
const SHORTEST_FORGIVEN_UNSPACED = 3;

interface Criteria {
  text: string;
  from: LatLng;
  among: Set<Place>;
}

/** Those of `among` with the highest scores, best first. */
function best(
  among: Set<Place>,
  offer: (consider: (place: Place, score: number) => void) => void,
): Place[] {
  const top: {place: Place; score: number}[] = [];
  offer((place, score) => {
    let rank = top.length;
    while (rank > 0 && score > top[rank - 1].score) {
      rank--;
    }
    if (rank < LIMITS.searchResults && among.has(place)) {
      top.splice(rank, 0, {place, score});
      top.length = Math.min(top.length, LIMITS.searchResults);
    }
  });
  return top.map(({place}) => place);
}

const withOneLetterLess = (text: string) =>
  text
    .split('')
    .map((_, at) => text.slice(0, at) + text.slice(at + 1))
    .filter(Boolean);

export function createPlaceSearch(places: Place[]) {
  const fields = (['name', 'category', 'address'] as const).map(field => ({
    index: new WordIndex(places.map(place => place[field])),
    weight: FIELD_WEIGHT[field],
  }));
  // Without spaces, so that "citylibrary" and "Rat haus" are whole names too.
  const joinedNames = places.map(({name}) =>
    spellingsOf(wordsOf(name).join('')),
  );
  const byWholeName = groupBy(
    joinedNames.flatMap((names, at) => names.map(name => ({name, at}))),
    ({name}) => name,
  );

  // A short text matches thousands of places, and scoring them from plain arrays touches far less memory.
  const lats = Float64Array.from(places, ({lat}) => lat);
  const lngs = Float64Array.from(places, ({lng}) => lng);
  const standalones = places.map(({standalone}) => standalone);
  const firstNames = joinedNames.map(([name = '']) => name);

  const placesNamed = (names: string[]) =>
    names.flatMap(name => byWholeName.get(name) ?? []).map(({at}) => at);

  /** For each place, how many of the words it has, and the sum of their fits. */
  function matchWords(words: string[]) {
    const counts = new Uint8Array(places.length);
    const totals = new Float32Array(places.length);
    const fits = new Float32Array(places.length);
    for (const word of words) {
      fits.fill(0);
      for (const {index, weight} of fields) {
        index.match(word, (matches, fit) => {
          for (const at of matches) {
            const gain = fit * weight - fits[at];
            if (gain > 0) {
              counts[at] += fits[at] === 0 ? 1 : 0;
              totals[at] += gain;
              fits[at] += gain;
            }
          }
        });
      }
    }
    return {counts, totals};
  }

  function searchWords(allWords: string[], {from, among}: Criteria) {
    const words = allWords.slice(0, MOST_WORDS);
    const joined = spellingsOf(allWords.join(''));
    const wholeNames = new Set(placesNamed(joined));
    const {counts, totals} = matchWords(words);
    // A letter typed for a space joins two words, which no single word's typo explains.
    for (const at of placesNamed(withOneLetterLess(joined[0]))) {
      if (counts[at] < words.length) {
        counts[at] = words.length;
        totals[at] = words.length * FIT.typo;
      }
    }
    for (const at of wholeNames) {
      counts[at] = totals[at] = words.length;
    }

    function nameBonus(at: number): number {
      const name = firstNames[at];
      // A stand-alone facility's name is ours, so a bare "Toilet" is no better a match than a nearer one.
      const standalone = standalones[at];
      if (wholeNames.has(at) && !standalone) {
        return BONUS.wholeName;
      }
      const coverage = standalone ? 0 : joined[0].length / name.length;
      return name.includes(joined[0])
        ? BONUS.wordsInARow + BONUS.coverage * coverage
        : 0;
    }
    const plane = localPlane(from);
    const score = (at: number) => {
      const east = plane.x(lngs[at]);
      const north = plane.y(lats[at]);
      const awayM = Math.sqrt(east * east + north * north);
      const nearness = 1 / (1 + awayM / HALF_NEARNESS_M);
      return (
        totals[at] / words.length + BONUS.atTheSpot * nearness + nameBonus(at)
      );
    };
    const having = (wordCount: number) =>
      best(among, consider => {
        for (let at = 0; at < places.length; at++) {
          if (counts[at] >= wordCount) {
            consider(places[at], score(at));
          }
        }
      });

    const found = having(words.length);
    return found.length === 0 &&
      words.filter(isUnspaced).length >= SHORTEST_FORGIVEN_UNSPACED
      ? having(words.length - 1)
      : found;
  }

  /** With no text, the nearest places. */
  return (criteria: Criteria): Place[] => {
    const {text, from, among} = criteria;
    if (text.trim() === '') {
      return best(among, consider =>
        among.forEach(place => consider(place, -distanceM(from, place))),
      );
    }
    const words = wordsOf(text).filter(word => spellingsOf(word).length > 0);
    return words.length === 0 ? [] : searchWords(words, criteria);
  };
}
