import {isStop, type LatLng, type Place} from '@navmap/core';

import {forEachInSteps} from '../../collections/steps';
import {nameKeys, withoutSkipped} from './abbreviations';
import {wordsFor} from './kinds';
import {NameIndex} from './NameIndex';
import {nearness, type Ranking} from './Ranking';
import {Spots} from './Spots';
import {WordIndex} from './WordIndex';
import {isUnspaced, wordsOf} from './words';

/** What a text scores as a whole name. Word by word, it scores its fit, from 0 to 1. */
export const WHOLE = {
  name: 10,
  /** After a place with just that name, however far, but before a stop or a car park beside it. */
  withoutTown: 9.7,
  otherName: 8,
  mistyped: 1.25,
  shortMistyped: 0.85,
};
export const BONUS = {
  atTheSpot: 0.3,
  /** For a name that the text covers fully: "Theater Aachen" over "Theater Aachen Box Office". */
  coverage: 0.15,
  wordsInARow: 0.1,
  /** What is named after a street comes after it, and a stop or a car park after what it is named for. */
  namesake: 0.35,
};
const FIELD_WEIGHT = {name: 1, otherNames: 0.85, category: 0.8, address: 0.55};
const MOST_WORDS = 16;
/** Of a town's name, as in "Aachener". */
const LONGEST_ENDING = 2;
/** In a name this long, one wrong character is a typo. */
const SHORTEST_FORGIVEN = {unspaced: 3, name: 3, surely: 5};

export type Findable = Pick<
  Place,
  'name' | 'otherNames' | 'category' | 'address' | 'standalone' | 'lat' | 'lng'
>;

function* indexNames<T extends Findable>(
  items: readonly T[],
  otherNamesOf: (item: T) => string[],
  town: string,
) {
  const [names, localNames, otherNames] = [
    new NameIndex(),
    new NameIndex(),
    new NameIndex(),
  ];
  const isOfTown = (word: string) =>
    town !== '' &&
    word.startsWith(town) &&
    word.length <= town.length + LONGEST_ENDING;
  const firstKeys: string[] = [];
  yield* forEachInSteps(items, (item, at) => {
    const words = wordsOf(item.name);
    const keys = nameKeys(words);
    firstKeys.push(keys[0] ?? '');
    // A stand-alone facility's name is ours, so a bare "Toilet" is no better a match than a nearer one.
    if (!item.standalone) {
      keys.forEach(key => names.add(key, at));
    }
    // In Aachen, "Dom" is the Aachener Dom.
    const local = words.filter(word => !isOfTown(word));
    if (local.length > 0 && local.length < words.length && !item.standalone) {
      nameKeys(local).forEach(key => localNames.add(key, at));
    }
    for (const other of otherNamesOf(item)) {
      // "Rewe" names the nearer "Rewe City" as much as a shop that is called just that.
      const index = item.name
        .toLowerCase()
        .startsWith(`${other.toLowerCase()} `)
        ? names
        : otherNames;
      nameKeys(wordsOf(other)).forEach(key => index.add(key, at));
    }
  });
  return {names, localNames, otherNames, firstKeys};
}

/** Finds items by their names, categories and addresses. */
export function* buildTextSearch<T extends Findable>(
  items: readonly T[],
  otherNamesOf = (item: T) => item.otherNames ?? [],
  town = '',
) {
  const spots = yield* Spots.of(items);
  const {names, localNames, otherNames, firstKeys} = yield* indexNames(
    items,
    otherNamesOf,
    town.toLowerCase(),
  );
  const fields = [
    [yield* WordIndex.of(items, item => item.name), FIELD_WEIGHT.name],
    [
      yield* WordIndex.of(items, item => otherNamesOf(item).join(' ')),
      FIELD_WEIGHT.otherNames,
    ],
    [
      yield* WordIndex.of(items, item => item.category, wordsFor),
      FIELD_WEIGHT.category,
    ],
    [yield* WordIndex.of(items, item => item.address), FIELD_WEIGHT.address],
  ] as const;

  /** For each item, how many of the words it has, and the sum of their fits. */
  function matchWords(words: string[]) {
    const counts = new Uint8Array(items.length);
    const totals = new Float32Array(items.length);
    const fits = new Float32Array(items.length);
    for (const word of words) {
      fits.fill(0);
      for (const [index, weight] of fields) {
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

  /** Each of the search's methods offers `ranking` what it finds for the words. */
  return (allWords: string[], from: LatLng, ranking: Ranking<T>) => {
    const keys = nameKeys(allWords);
    const [typed] = keys;
    const metresTo = spots.metresFrom(from);
    const forNearness = (at: number) =>
      BONUS.atTheSpot * nearness(metresTo(at));

    function offerNamed(found: number[], score: number): boolean {
      // A mistyped stop must still come before what merely has its words.
      const setback = score > WHOLE.mistyped ? 1 : 1 / 4;
      for (const at of found) {
        const {category} = items[at];
        const isNamesake = isStop({category}) || category === 'parking';
        const rank = category === 'street' ? 1 : isNamesake ? -setback : 0;
        ranking.offer(
          items[at],
          score + BONUS.namesake * rank + forNearness(at),
        );
      }
      return found.length > 0;
    }

    function nameBonus(at: number): number {
      const name = firstKeys[at];
      if (!name.includes(typed)) {
        return 0;
      }
      const coverage = items[at].standalone ? 0 : typed.length / name.length;
      return BONUS.wordsInARow + BONUS.coverage * coverage;
    }

    return {
      /** Whether the text is the whole name of something, even of what the ranking does not accept. */
      byWholeName: () =>
        [
          offerNamed(names.named(keys), WHOLE.name),
          offerNamed(localNames.named(keys), WHOLE.withoutTown),
          offerNamed(otherNames.named(keys), WHOLE.otherName),
        ].includes(true),

      /** Likewise, but for one typo. */
      byMistypedName() {
        const score =
          typed.length < SHORTEST_FORGIVEN.surely
            ? WHOLE.shortMistyped
            : WHOLE.mistyped;
        return (
          typed.length >= SHORTEST_FORGIVEN.name &&
          [
            offerNamed(names.nearlyNamed(keys), score),
            offerNamed(otherNames.nearlyNamed(keys), score - BONUS.wordsInARow),
          ].includes(true)
        );
      },

      byWords() {
        const words = withoutSkipped(allWords).slice(0, MOST_WORDS);
        const {counts, totals} = matchWords(words);
        const offerHaving = (wordCount: number) => {
          for (let at = 0; at < counts.length; at++) {
            if (counts[at] >= wordCount) {
              const score = totals[at] / words.length + forNearness(at);
              if (score + BONUS.wordsInARow + BONUS.coverage > ranking.toBeat) {
                ranking.offer(items[at], score + nameBonus(at));
              }
            }
          }
        };
        offerHaving(words.length);
        const isUnspacedName =
          words.filter(isUnspaced).length >= SHORTEST_FORGIVEN.unspaced;
        if (ranking.top.length === 0 && isUnspacedName) {
          offerHaving(words.length - 1);
        }
      },
    };
  };
}
