import {boundsAround, LIMITS, moved} from '@navmap/core';

import {
  directoryOf,
  door,
  east,
  facility,
  HERE,
  ids,
  place,
} from './someRecords';

const BOX = boundsAround(HERE, 1000);

const directory = directoryOf({
  places: [
    place('mall', 'Mall', {buildingId: 'b1'}),
    place('shop', 'Shop', east(10)),
    place('kiosk', 'Kiosk', moved(HERE, 45, 120)),
    place('wc', 'Toilet on Markt', {...east(40), standalone: true}),
  ],
  entrances: [
    door('main', 'mall', {access: 'yes'}),
    door('main', 'shop', {access: 'no'}),
    door('guess', 'kiosk', {approximate: true}),
    door('spot', 'wc', east(40)),
  ],
  facilities: [
    facility('toilet', 'wc', 'toilet', east(40)),
    facility('strip', 'mall', 'tactile_path', {
      ...east(5),
      editions: ['blind'],
    }),
  ],
  beacons: [
    {id: 'far', ...east(1010)},
    {id: 'near', ...east(990)},
  ],
  indoorMaps: [{buildingId: 'b1', floors: []}],
});

test("a shared door is on the map once, as its owner's, and a guessed spot never", () => {
  const facilities = directory.facilities(BOX);
  expect(ids(facilities).sort()).toEqual(['main', 'strip', 'toilet']);
  expect(facilities.find(({id}) => id === 'main')).toMatchObject({
    type: 'entrance',
    placeName: 'Mall',
    access: 'yes',
  });
});

test('a place lists a shared door as it sees it', () => {
  expect(directory.place('shop').facilities).toMatchObject([
    {id: 'main', placeId: 'shop', access: 'no', accessible: false},
  ]);
});

test('a guessed or stand-alone spot can be navigated to, and is no facility', () => {
  expect(directory.place('kiosk')).toMatchObject({
    entrances: [{id: 'guess'}],
    facilities: [],
  });
  expect(directory.place('wc')).toMatchObject({
    entrances: [{id: 'spot'}],
    facilities: [{id: 'toilet'}],
  });
});

test.each([
  ['blind', true],
  ['wheelchair', false],
  [undefined, true],
])('edition %s gets a tactile path in every answer: %s', (edition, shown) => {
  for (const facilities of [
    directory.facilities(BOX, edition),
    directory.place('mall', edition).facilities,
    directory.nearby({...HERE, radius: 100, edition}).facilities,
  ]) {
    expect(ids(facilities).includes('strip')).toBe(shown);
  }
});

test('nearby is a circle, nearest first, with a stand-alone facility once', () => {
  const {places, facilities, truncated} = directory.nearby({
    ...HERE,
    radius: 100,
  });
  expect(ids(places)).toEqual(['mall', 'shop']);
  expect(ids(facilities)).toEqual(['main', 'strip', 'toilet']);
  expect(truncated).toBe(false);
});

test('nearby says when it leaves places out, and keeps every facility', () => {
  const places = Array.from({length: 300}, (_, n) =>
    place(`p${n}`, 'P', east(n)),
  );
  const facilities = places.map(({id}, n) => facility(id, id, 'lift', east(n)));
  const answer = directoryOf({places, facilities}).nearby({
    ...HERE,
    radius: 500,
  });
  expect(ids(answer.places)).toEqual(ids(places.slice(0, LIMITS.nearbyPlaces)));
  expect(answer.truncated).toBe(true);
  expect(answer.facilities).toHaveLength(300);
});

test('beacons within 1 km are given', () => {
  expect(ids(directory.beacons(HERE))).toEqual(['near']);
});

test('a place says whether its building has an indoor map', () => {
  expect(directory.place('mall').hasIndoorMap).toBe(true);
  expect(directory.place('shop').hasIndoorMap).toBe(false);
});

test('a city with no records answers with empty lists', () => {
  const empty = directoryOf({});
  expect(empty.search({q: 'a'}).places).toEqual([]);
  expect(empty.facilities(BOX)).toEqual([]);
  expect(empty.beacons(HERE)).toEqual([]);
});

describe("a place's own access", () => {
  const opened = (access: string, doors: object[]) =>
    directoryOf({
      places: [place('p', 'Shop', {access})],
      entrances: doors.map((fields, at) =>
        door(`d${at}`, 'p', {...east(5), ...fields}),
      ),
      facilities: [facility('wc', 'p', 'toilet', {access: 'yes'})],
    });
  const [yes, limited, no] = ['yes', 'limited', 'no'].map(access => ({access}));

  test.each([
    ['no', [{}, yes, {shared: true}], ['no', 'yes', 'no']],
    ['no', [{approximate: true}], ['no']],
    ['yes', [{}], ['yes']],
    ['limited', [{approximate: true}], ['limited']],
    ['limited', [yes], ['limited']],
    ['yes', [limited], ['limited']],
    ['yes', [no], ['no']],
    ['yes', [{shared: true}], ['unknown']],
    ['yes', [{}, {}], ['unknown', 'unknown']],
  ])('%s with doors %j makes them %j', (access, doors, expected) => {
    const {entrances} = opened(access, doors).place('p');
    expect(entrances.map(one => one.access)).toEqual(expected);
  });

  test.each([
    [[{}], {id: 'd0', fromPlace: true}],
    [[{approximate: true}], {id: 'd0', fromPlace: true, approximate: true}],
    [[{}, {}], {id: 'p-entrance', fromPlace: true, approximate: true}],
    [[{shared: true}], {id: 'p-entrance', fromPlace: true, approximate: true}],
    [
      [no],
      {
        id: 'p-entrance',
        fromPlace: true,
        approximate: true,
        wayInNotAccessible: true,
      },
    ],
    [[yes, {}], {id: 'd0'}],
  ])('with doors %j it is on the map once, as %j', (doors, expected) => {
    const drawn = opened('yes', doors)
      .facilities(BOX)
      .filter(({type, accessible}) => type === 'entrance' && accessible)
      .map(({id, fromPlace, approximate, wayInNotAccessible}) => ({
        id,
        fromPlace,
        approximate,
        wayInNotAccessible,
      }));
    expect(drawn).toEqual([expected]);
  });

  test.each([
    ['limited', [no], true],
    ['no', [{approximate: true}], true],
    ['no', [yes], undefined],
    ['unknown', [no, {}], undefined],
  ])(
    'a toilet in a place marked %s with doors %j is cut off: %s',
    (access, doors, isCutOff) => {
      const city = opened(access, doors);
      const toilet = city.facilities(BOX).find(({id}) => id === 'wc');
      expect(toilet.wayInNotAccessible).toBe(isCutOff);
      expect(city.search({q: 'accessible toilet'}).places).toHaveLength(
        isCutOff ? 0 : 1,
      );
    },
  );
});

test('surroundings has each place once, at its best door, and no house is in any list', () => {
  const city = directoryOf({
    places: [
      place('shop', 'Shop', {floor: -2}),
      place('house', 'Markt 1', {category: 'address', access: 'yes'}),
    ],
    entrances: [
      door('side', 'shop'),
      door('level', 'shop', {...east(9), access: 'yes'}),
      door('home', 'house', {access: 'yes'}),
    ],
    crossings: [{id: 'x', kind: 'zebra', ...east(30)}],
  });
  expect(city.surroundings(BOX)).toMatchObject({
    places: [{id: 'shop', entranceId: 'level', floor: -2, ...east(9)}],
    crossings: [{id: 'x'}],
  });
  expect(ids(city.facilities(BOX))).toEqual(['side', 'level']);
  expect(ids(city.nearby({...HERE, radius: 50}).places)).toEqual(['shop']);
});

test.each([
  ['its own, 60 m off', {...east(60)}, east(60)],
  ["the building's, 20 m off", {...east(20), shared: true}, east(20)],
  ["the building's, 60 m off", {...east(60), shared: true}, HERE],
])('surroundings places a shop whose door is %s', (_, fields, at) => {
  const city = directoryOf({
    places: [place('shop', 'Shop')],
    entrances: [door('main', 'shop', fields)],
  });
  expect(city.surroundings(BOX).places).toMatchObject([
    {entranceId: 'main', ...at},
  ]);
});

test('a place is open by the clock at the time of asking, and unknown where its hours cannot be read', () => {
  let clock = 0;
  const city = directoryOf(
    {
      places: ['mornings', 'ask', undefined].map(hours =>
        place(`${hours}`, 'P', {openingHours: hours}),
      ),
    },
    {
      now: () => clock,
      readHours: hours =>
        hours === 'ask' ? null : at => (at < 12 ? 'open' : 'shut'),
    },
  );
  const states = () =>
    ['mornings', 'ask', 'undefined'].map(id => city.place(id).openNow);
  expect(states()).toEqual(['open', 'unknown', undefined]);
  clock = 13;
  expect(states()[0]).toBe('shut');
});
