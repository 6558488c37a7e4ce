import {LIMITS} from '@navmap/core';
import fc from 'fast-check';

import {
  directoryOf,
  door,
  east,
  facility,
  HERE,
  ids,
  place,
} from './someRecords';

describe('searching by text', () => {
  const names = [
    'Theater Aachen',
    'Café Müller',
    'Bäckerei Moss',
    'Große Straße',
    'Stadtbibliothek',
    'Schroeder Optik',
    "McDonald's",
    'Łódź Kaliska',
    'İstanbul Döner',
    'Θέατρο Ηρώδου',
    'Театр оперы',
    '上海市图书馆',
    '人民广场',
    '東京タワー',
    '서울도서관',
    'City Library',
    'H&M',
    'C.A.R.L. Hörsaal',
    'St.Pauli',
    "Saint Anne's Hospital",
    'Hart & Finch',
    'Fish and Chips',
    'The Old Mill',
    'Abbey Road Studios',
    'Aachen Hauptbahnhof',
    'Kölner Straße',
    'Pontstraße',
  ];
  const directory = directoryOf({places: names.map(name => place(name, name))});
  const first = (q: string) => directory.search({q}).places[0]?.name;

  test.each([
    ['THEATER aachen', 'Theater Aachen'],
    ['aachen theater', 'Theater Aachen'],
    ['thea', 'Theater Aachen'],
    ['theat aa', 'Theater Aachen'],
    ['cafe muller', 'Café Müller'],
    ['cafe mueller', 'Café Müller'],
    ['Cafe\u0301 Mu\u0308ller', 'Café Müller'],
    ['baeck', 'Bäckerei Moss'],
    ['grosse strasse', 'Große Straße'],
    ['schröder', 'Schroeder Optik'],
    ['bibliothek', 'Stadtbibliothek'],
    ['mcdonald’s', "McDonald's"],
    ['mc donalds', "McDonald's"],
    ['lodz', 'Łódź Kaliska'],
    ['istanbul', 'İstanbul Döner'],
    ['ΘΕΑΤΡΟ', 'Θέατρο Ηρώδου'],
    ['театр', 'Театр оперы'],
    ['图书馆', '上海市图书馆'],
    ['上海图书馆', '上海市图书馆'],
    ['人名广场', '人民广场'],
    ['ﾀﾜｰ', '東京タワー'],
    ['도서관', '서울도서관'],
    ['citylibrary', 'City Library'],
    ['libary', 'City Library'],
    ['carl', 'C.A.R.L. Hörsaal'],
    ['c.a.r.l', 'C.A.R.L. Hörsaal'],
    ['st pauli', 'St.Pauli'],
    ['h & m', 'H&M'],
    ['St Annes Hospital', "Saint Anne's Hospital"],
    ['st annes', "Saint Anne's Hospital"],
    ['sankt pauli', 'St.Pauli'],
    ['hart and finch', 'Hart & Finch'],
    ['fish & chips', 'Fish and Chips'],
    ['old mill', 'The Old Mill'],
    ['the city library', 'City Library'],
    ['abbey rd', 'Abbey Road Studios'],
    ['hbf', 'Aachen Hauptbahnhof'],
    ['Kölnerstr.', 'Kölner Straße'],
    ['Pont Strasse', 'Pontstraße'],
    ['Pontstrawe', 'Pontstraße'],
  ])('"%s" finds %s', (text, name) => {
    expect(first(text)).toBe(name);
  });

  test('any one typo is forgiven, at any letter of the name', () => {
    const typos = [
      (a, b) => `${a}x${b}`,
      (a, b) => `${a}x${b.slice(1)}`,
      (a, b) => a + b.slice(1),
      (a, b) => a + (b[1] ?? '') + b[0] + b.slice(2),
    ];
    const missed = [];
    for (const name of ['Theater Aachen', 'Bäckerei Moss', 'City Library']) {
      for (let at = 0; at < name.length; at++) {
        for (const typo of typos) {
          const text = typo(name.slice(0, at), name.slice(at));
          if (first(text) !== name) {
            missed.push(text);
          }
        }
      }
    }
    expect(missed).toEqual([]);
  });

  test.each(['zoo', 'theater zoo', 'thxxter', '!!!', '\u0301', 'constructor'])(
    '"%s" finds nothing',
    text => {
      expect(directory.search({q: text}).places).toEqual([]);
    },
  );

  test('a place is found by its own name, whatever that is', () => {
    fc.assert(
      fc.property(fc.string({unit: 'grapheme', maxLength: 12}), text => {
        const name = `a${text}`;
        const found = directoryOf({places: [place('p', name)]}).search({
          q: name,
        });
        expect(ids(found.places)).toEqual(['p']);
      }),
      {seed: 1, numRuns: 300},
    );
  });
});

describe('the order of results', () => {
  const directory = directoryOf({
    places: [
      place('far', 'Star Bakery', east(3000)),
      place('near', 'Moon Bakery', east(50)),
      place('exact', 'Moon', east(9000)),
      place('kind', 'Crumbs', {...east(20), category: 'fast_food'}),
      place('street', 'Keys', {address: 'Moon Street 113'}),
    ],
  });

  test('the nearer of two like matches comes first', () => {
    const from = position =>
      ids(directory.search({q: 'bakery', ...position}).places);
    expect(from(HERE)).toEqual(['near', 'far']);
    expect(from(east(2900))).toEqual(['far', 'near']);
  });

  test('an exact name wins however far away, and a name beats an address', () => {
    expect(ids(directory.search({q: 'moon', ...HERE}).places)).toEqual([
      'exact',
      'near',
      'street',
    ]);
  });

  test('a kind of place and an address are found, but not another house number', () => {
    expect(ids(directory.search({q: 'fast food'}).places)).toEqual(['kind']);
    expect(ids(directory.search({q: 'moon street 113'}).places)).toEqual([
      'street',
    ]);
    expect(directory.search({q: 'moon street 118'}).places).toEqual([]);
  });

  test('stand-alone toilets come nearest first, whatever their names', () => {
    const toilets = [
      ['Toilet', 900],
      ['Toilet on Dom', 200],
      ['Toilet on Ritter-Chorus-Straße', 140],
    ] as const;
    const found = directoryOf({
      places: toilets.map(([name, metres]) =>
        place(`${metres}`, name, {...east(metres), standalone: true}),
      ),
      facilities: toilets.map(([name, metres]) =>
        facility(name, `${metres}`, 'toilet'),
      ),
    }).search({q: 'toilet'});
    expect(ids(found.places)).toEqual(['140', '200', '900']);
  });

  test('of many matches, the nearest are kept', () => {
    const places = Array.from({length: 100}, (_, n) =>
      place(`p${n}`, 'Kiosk', east(n * 10)),
    );
    const found = directoryOf({places: places.toReversed()}).search({q: 'kio'});
    expect(ids(found.places)).toEqual(
      ids(places.slice(0, LIMITS.searchResults)),
    );
  });
});

describe('searching by category', () => {
  const directory = directoryOf({
    places: [
      place('wc', 'Toilet on Markt', {...east(30), standalone: true}),
      place('cafe', 'Markt Cafe', {...east(20), category: 'cafe'}),
      place('pub', 'Markt Pub', east(10)),
      place('bay', 'Parking on Markt', {...east(40), standalone: true}),
    ],
    entrances: [door('guess', 'pub', {approximate: true}), door('d', 'cafe')],
    facilities: [
      facility('1', 'wc', 'toilet', {access: 'yes'}),
      facility('2', 'cafe', 'toilet'),
      facility('3', 'pub', 'toilet', {access: 'no'}),
      facility('4', 'bay', 'parking', {editions: ['wheelchair']}),
    ],
  });

  test.each([
    [{category: 'toilet', edition: 'wheelchair'}, ['cafe', 'wc']],
    [{category: 'toilet', edition: 'blind'}, ['pub', 'cafe', 'wc']],
    [{category: 'toilet', q: 'cafe'}, ['cafe']],
    [{category: 'entrance'}, ['cafe']],
    [{category: 'parking', edition: 'wheelchair'}, ['bay']],
    [{category: 'parking', edition: 'blind'}, []],
    [{q: 'parking', edition: 'blind'}, []],
    [{category: 'place'}, ['pub', 'cafe']],
    [{category: 'cafe', q: 'markt'}, ['cafe']],
    [{category: 'zoo'}, []],
    [{category: '', q: ' '}, ['pub', 'cafe', 'wc', 'bay']],
  ])('%j lists %j', (query, expected) => {
    expect(ids(directory.search({...query, ...HERE}).places)).toEqual(expected);
  });
});
