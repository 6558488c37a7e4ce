import {savedPlaceSearch} from '../search';
import {directoryOf, east, facility, HERE, ids, place} from './someRecords';

const house = (address: string, metres = 0) =>
  place(address, address, {...east(metres), address, category: 'address'});
const ofKind = (category: string, metres: number, fields = {}) =>
  place(`${category} ${metres}`, 'Somewhere', {
    ...east(metres),
    category,
    ...fields,
  });

const records = {
  places: [
    place('markt', 'Markt', {
      ...east(300),
      category: 'street',
      otherNames: ['Torget'],
    }),
    place('stop', 'Markt', {category: 'bus_stop'}),
    place('paving', 'Tactile path on Markt', {
      category: 'tactile_path',
      standalone: true,
    }),
    ...[
      'Markt 21',
      'Markt 21a',
      'Markt 3-7',
      'Markt 30, 32',
      'Markt 40b-d',
      'Markt 50a',
    ].map(one => house(one, 300)),
    house('Alter Markt 21'),
    house('Alter Markt 99'),
    house('Straße des 17. Juni 5'),
    place('shop', 'Keys', {...east(299), address: 'Markt 21'}),
    place('adler', 'Adler', {address: 'Kölner Straße 5'}),
    place('club', 'Markt 77', {category: 'nightclub'}),
    place('infirmary', 'Northern General Infirmary', {
      otherNames: ['NGI', 'Old Granary'],
    }),
    place('botanic', 'Botanischer Garten', east(2000)),
    ofKind('park', 15),
    place('bakery', 'Station Bakery'),
    place('super', 'Super Supermarket', {
      ...east(850),
      category: 'supermarket',
      access: 'yes',
    }),
    ofKind('supermarket', 44),
    ofKind('convenience', 60),
    ofKind('station', 900),
    ofKind('pharmacy', 10, {address: 'Kiln Row 3'}),
    ofKind('place_of_worship', 20),
    ofKind('parking', 5, {access: 'yes'}),
    ofKind('parking', 70, {standalone: true}),
    ofKind('museum', 80),
    ofKind('cafe', 30),
  ],
  facilities: [
    facility('paving', 'paving', 'tactile_path'),
    facility('bay', 'parking 70', 'parking', {access: 'yes'}),
    facility('level', 'museum 80', 'toilet', {access: 'yes', name: 'McClean'}),
    facility('lift', 'museum 80', 'lift'),
    facility('other', 'cafe 30', 'toilet'),
  ],
};
const city = directoryOf(records, {cityName: 'Aachen'});
const search = (q: string, more = {}) => city.search({q, ...HERE, ...more});

test.each([
  ['Markt', 'markt'],
  ['Markt 21', 'Markt 21'],
  ['21 markt', 'Markt 21'],
  ['Markt 21 A', 'Markt 21a'],
  ['Marktt 21', 'Markt 21'],
  ['Torget 21', 'Markt 21'],
  ['Markt 21, 52062 Aachen', 'Markt 21'],
  ['Aachen Markt 21', 'Markt 21'],
  ['Markt 5', 'Markt 3-7'],
  ['Markt 32', 'Markt 30, 32'],
  ['Markt 40c', 'Markt 40b-d'],
  ['Markt 77', 'club'],
  ['Straße des 17. Juni 5', 'Straße des 17. Juni 5'],
  ['Kölnerstraße 5', 'adler'],
  ['Kiln Row 3, Newbury', 'pharmacy 10'],
  ['keys markt 21', 'shop'],
  ['Garten', 'botanic'],
  ['NGI', 'infirmary'],
  ['old granary', 'infirmary'],
  ['Northern General Infirmary Aachen', 'infirmary'],
])('"%s" leads with %s, and misses no house', (text, id) => {
  const {places, missingHouse} = search(text);
  expect([places[0]?.id, missingHouse]).toEqual([id, undefined]);
});

test.each([
  ['Markt 4', '4', ['markt']],
  ['Markt 99', '99', ['markt', 'Alter Markt 99']],
  ['Markt 99, Aachen', '99', ['markt', 'Alter Markt 99']],
  ['Markt 50', '50', ['markt', 'Markt 50a']],
])(
  '"%s" is said to be missing, and its street comes first',
  (text, number, found) => {
    const {places, missingHouse} = search(text);
    expect(missingHouse).toEqual({street: 'Markt', number});
    expect(ids(places).slice(0, found.length)).toEqual(found);
  },
);

test('a house that a filter hides is not called missing', () => {
  expect(search('Markt 21', {access: ['yes']})).toEqual({places: []});
});

test.each([
  ['supermarket', ['supermarket 44', 'super']],
  ['suprmarket', ['supermarket 44', 'super']],
  ['groceries', ['supermarket 44', 'convenience 60', 'super']],
  ['accessible supermarket', ['super']],
  ['station', ['station 900']],
  ['train station', ['station 900']],
  ['nearest bus stop', ['stop']],
  ['pharmacies', ['pharmacy 10']],
  ['church', ['place_of_worship 20']],
  ['WC', ['cafe 30', 'museum 80']],
  ['restroom aachen', ['cafe 30', 'museum 80']],
  ['accessible toilet', ['museum 80']],
  ['elevator', ['museum 80']],
  ['parking', ['parking 5', 'parking 70']],
  ['disabled parking', ['parking 70']],
])('"%s" lists its kind, nearest first', (text, found) => {
  expect(ids(search(text).places)).toEqual(found);
});

test('access keeps only the places that have it', () => {
  expect(
    ids(search('supermarket', {access: ['yes', 'limited']}).places),
  ).toEqual(['super']);
});

test('saved places are found as the whole city finds them', () => {
  const saved = records.places.map(({id}) => city.place(id));
  for (const q of ['wc', 'markt 5', 'ngi', 'grocer', '']) {
    expect(ids(savedPlaceSearch(saved)({q, near: HERE}).places)).toEqual(
      ids(search(q).places),
    );
  }
  expect(savedPlaceSearch(saved)({q: 'wc'}).places[0].facility.type).toBe(
    'toilet',
  );
  expect(savedPlaceSearch([])({q: 'wc'}).places).toEqual([]);
});

test('the answer tells which facility is meant, by its type, the filter or its name', () => {
  expect(search('wc').places[0].facility.id).toBe('other');
  expect(search('pharmacy').places[0].facility).toBeUndefined();
  expect(search('somewhere', {category: 'lift'}).places[0].facility.id).toBe(
    'lift',
  );
  expect(search('mcclean').places).toMatchObject([
    {id: 'museum 80', facility: {id: 'level'}},
  ]);
});

test.each([{q: 'where is the toilet'}, {category: 'toilet'}])(
  'a large place is listed once, and is as near as its usable toilet: %j',
  query => {
    const town = directoryOf({
      places: [ofKind('station', 150), ofKind('cafe', 70)],
      facilities: [
        facility('far', 'station 150', 'toilet', {...east(200), access: 'yes'}),
        facility('near', 'station 150', 'toilet', {...east(25), access: 'yes'}),
        facility('urinals', 'station 150', 'toilet', east(10)),
        facility('cafe', 'cafe 70', 'toilet', east(70)),
      ],
    });
    const {places} = town.search({...query, ...HERE});
    expect(
      places.map(one => [one.facility.id, Math.round(one.distanceM)]),
    ).toEqual([
      ['near', 25],
      ['cafe', 70],
    ]);
  },
);

test.each([
  ['Dom', 'dom'],
  ['Hauptbahnhof', 'station'],
  ['Forum', 'forum'],
])(
  '"%s" needs no town before it, and a place with just that name still comes first',
  (q, id) => {
    const places = [
      place('shop', 'Dom Shop'),
      place('dom', 'Aachener Dom', east(200)),
      place('car park', 'Hauptbahnhof', {...east(950), category: 'parking'}),
      place('station', 'Aachen Hauptbahnhof', east(1000)),
      place('other forum', 'Forum Aachen'),
      place('forum', 'Forum', east(3000)),
    ];
    expect(
      directoryOf({places}, {cityName: 'Aachen'}).search({q, ...HERE}).places[0]
        .id,
    ).toBe(id);
  },
);

test('with a typo too, a place comes before the stop that is named after it', () => {
  const places = [
    place('stop', 'City Library', {...east(200), category: 'bus_stop'}),
    place('library', 'City Library', east(280)),
  ];
  expect(
    ids(directoryOf({places}).search({q: 'city libary', ...HERE}).places),
  ).toEqual(['library', 'stop']);
});
