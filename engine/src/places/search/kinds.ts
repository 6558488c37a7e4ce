import type {FacilityType} from '@navmap/core';

import {isOneTypoApart, spellingsOf, wordsOf} from './words';

/**
 * Everyday words, and the categories that they mean. A facility's type among those also finds the
 * places that have one. A category needs no row to be found by its own name.
 */
const EVERYDAY_WORDS: [words: string, categories: string][] = [
  [
    'toilet, wc, restroom, bathroom, washroom, lavatory, loo, public toilet',
    'toilet',
  ],
  ['lift, elevator', 'lift'],
  ['parking, car park, parking lot, parking space, parking bay', 'parking'],
  [
    'service desk, information, help desk, reception, tourist information',
    'service_desk information',
  ],
  ['tactile path, tactile paving', 'tactile_path'],
  [
    'station, train, train station, railway station, rail station, metro, metro station, subway station',
    'station train_station',
  ],
  ['stop, public transport', 'bus_stop tram_stop'],
  ['bus stop, bus', 'bus_stop bus_station'],
  ['tram stop, tram, streetcar', 'tram_stop'],
  ['taxi, taxi rank, cab', 'taxi'],
  [
    'grocery, grocer, grocery store, food shop',
    'supermarket convenience greengrocer',
  ],
  ['convenience store, corner shop', 'convenience kiosk'],
  ['mall, shopping centre, shopping center', 'mall department_store'],
  ['bakery, baker, bread', 'bakery'],
  ['clothes, clothing, clothes shop', 'clothes'],
  ['books, bookshop, bookstore', 'books'],
  ['hairdresser, barber, haircut', 'hairdresser'],
  ['pharmacy', 'pharmacy'],
  ['chemist, drugstore, drug store', 'pharmacy chemist'],
  ['doctor, gp, physician, surgery', 'doctors doctor clinic'],
  ['hospital, emergency room', 'hospital'],
  ['vet, veterinary', 'veterinary'],
  ['cafe, coffee, coffee shop', 'cafe coffee'],
  ['food, eat, lunch, dinner', 'restaurant fast_food cafe food_court'],
  ['fast food, takeaway, snack', 'fast_food'],
  ['pub, bar', 'pub bar biergarten'],
  ['atm, cash, cash machine, cashpoint', 'atm'],
  ['post office, post', 'post_office'],
  ['police, police station', 'police'],
  ['town hall, city hall', 'townhall'],
  ['church', 'place_of_worship church chapel cathedral'],
  ['hotel, hostel, guest house', 'hotel hostel guest_house motel'],
  ['cinema, movie, movie theater', 'cinema'],
  ['theatre, theater', 'theatre'],
  ['park, garden', 'park garden'],
  ['gym, fitness', 'fitness_centre sports_centre'],
  ['fuel, petrol station, gas station', 'fuel'],
];

const FOR_WHEELCHAIRS = /^(accessible|disabled|wheelchair|handicap(ped)?)$/;
const FILLER = /^(a|an|the|nearest|closest|nearby|near|me|where|is)$/;
/** Shorter words are too like a name to be taken for a mistyped kind. */
const SHORTEST_FORGIVEN = 6;

export interface Kind {
  categories: (string | FacilityType)[];
  accessibleOnly?: boolean;
  isMistyped?: boolean;
}

const keyOf = (words: string[]) =>
  words.map(word => spellingsOf(word)[0]).join('');

const singularsOf = (key: string) => [
  key,
  key.replace(/s$/, ''),
  key.replace(/es$/, ''),
  key.replace(/ies$/, 'y'),
];

/** All that a category may be called. */
export function wordsFor(category: string): string {
  const rows = EVERYDAY_WORDS.filter(([, categories]) =>
    categories.split(' ').includes(category),
  );
  return [category, ...rows.map(([words]) => words)].join(' ');
}

/** Returns a function that tells which kind of place a whole text asks for, if any. */
export function kindReader(cityCategories: Iterable<string>) {
  const kinds = new Map<string, string[]>();
  for (const category of cityCategories) {
    kinds.set(keyOf(wordsOf(category)), [category]);
  }
  for (const [phrases, categories] of EVERYDAY_WORDS) {
    for (const phrase of phrases.split(',')) {
      kinds.set(keyOf(wordsOf(phrase)), categories.split(' '));
    }
  }
  const keys = [...kinds.keys()];

  return (words: string[]): Kind | undefined => {
    const key = keyOf(
      words.filter(word => !FOR_WHEELCHAIRS.test(word) && !FILLER.test(word)),
    );
    const exact = singularsOf(key).find(one => one && kinds.has(one));
    const meant =
      exact ??
      keys.find(
        one => key.length >= SHORTEST_FORGIVEN && isOneTypoApart(key, one),
      );
    return meant === undefined
      ? undefined
      : {
          categories: kinds.get(meant)!,
          accessibleOnly: words.some(word => FOR_WHEELCHAIRS.test(word)),
          isMistyped: !exact,
        };
  };
}
