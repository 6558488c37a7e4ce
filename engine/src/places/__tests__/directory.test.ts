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
  expect(empty.search({q: 'a'})).toEqual([]);
  expect(empty.facilities(BOX)).toEqual([]);
  expect(empty.beacons(HERE)).toEqual([]);
});
