import {moved} from '../../../geometry';
import type {Position} from '../../../positioning';
import {spokenWhereabouts, whereabouts} from '../whereAmI';

const OUTDOORS: Position = {
  lat: 50.776,
  lng: 6.084,
  accuracyM: 5,
  at: 0,
  source: 'gnss',
  floor: null,
  beacon: null,
};
const BEACON = {
  ...OUTDOORS,
  id: 'b',
  placeId: 'p',
  floor: 1,
  announceText: 'Library, reading room.',
};
const roadAt = (bearing: number, metres: number) => ({
  address: '2 Markt',
  street: 'Markt',
  streetPoint: moved(OUTDOORS, bearing, metres),
});
const said = (position: Partial<Position>, here, heading: number | null) =>
  spokenWhereabouts(whereabouts({...OUTDOORS, ...position}, here, heading));

test.each([
  [45, 'north-east, road ahead'],
  [315, 'north-west, road on your right'],
  [225, 'south-west, road behind you'],
  [135, 'south-east, road on your left'],
])(
  'Facing %d degrees with the road to the north-east is "%s"',
  (heading, words) => {
    expect(said({}, roadAt(45, 12), heading)).toBe(
      `Near 2 Markt. Facing ${words}: Markt.`,
    );
  },
);

test('The road is left out where it is far, or nearer than the position is exact', () => {
  for (const here of [roadAt(0, 4), roadAt(0, 40)]) {
    expect(said({}, here, 0)).toBe('Near 2 Markt. Facing north.');
  }
});

test('With no compass it gives the position alone', () => {
  expect(said({}, roadAt(0, 12), null)).toBe('Near 2 Markt.');
});

test('An address on another street is given with the street that the traveller is by', () => {
  expect(said({}, {...roadAt(0, 1), address: 'Hof 3'}, null)).toBe(
    'Near Hof 3, by Markt.',
  );
});

test('It falls back to the street, then says that nothing is mapped', () => {
  expect(said({}, {...roadAt(0, 1), address: null}, null)).toBe('Near Markt.');
  expect(said({}, {address: null, street: null, streetPoint: null}, 90)).toBe(
    'No address or street is mapped here. Facing east.',
  );
});

test('A rough position says how rough it is', () => {
  expect(said({accuracyM: 65}, roadAt(0, 12), 0)).toBe(
    'Near 2 Markt. Facing north. Your position may be off by 65 metres.',
  );
});

test('At a beacon it gives the floor and the zone, and no road', () => {
  const position = {
    source: 'beacon',
    beacon: BEACON,
    floor: 1,
    accuracyM: 2,
  } as const;
  expect(said(position, roadAt(0, 12), 0)).toBe(
    'Floor 1, Library, reading room. Facing north.',
  );
});

test('A beacon heard from farther off gives the floor, but not the zone', () => {
  expect(said({beacon: BEACON, floor: 1}, roadAt(0, 12), 0)).toBe(
    'Floor 1. Near 2 Markt. Facing north. Nearest beacon: Library, reading room.',
  );
});

test('A floor that is only remembered says so, offline too', () => {
  expect(said({floor: -1}, 'offline', null)).toBe(
    'Floor minus 1. Needs connection to find the address. The floor is that of the last beacon heard.',
  );
});
