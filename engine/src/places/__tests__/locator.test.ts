import {distanceM, moved} from '@navmap/core';

import {createLocator} from '../createLocator';
import {east, HERE} from './someRecords';

const north = (metres: number, from = HERE) => moved(from, 0, metres);
const packed = (...points) =>
  Float64Array.from(points.flatMap(({lat, lng}) => [lng, lat]));

const corners = (west: number, width: number) =>
  [
    [0, 100],
    [width, 100],
    [width, 120],
    [0, 120],
    [0, 100],
  ].map(([x, y]) => north(y, east(west + x)));

// A long hall, with a shop of another address in its corner, and a small house next to it.
const locate = createLocator(
  {
    labels: ['Long Street 1', 'Long Street 3', 'Hall 1', 'Corner 2', 'House 3'],
    points: packed(
      north(15),
      north(15, east(30)),
      north(110, east(60)),
      north(104, east(116)),
      north(110, east(126)),
    ),
    ofBuilding: Uint8Array.of(0, 0, 1, 0, 1),
  },
  {
    names: ['Long Street', 'Short Lane'],
    starts: Uint32Array.of(0, 2, 4),
    points: packed(east(-500), east(500), north(40), north(45)),
  },
  {
    kinds: Uint8Array.of(2, 2),
    firstLines: Uint32Array.of(0, 1, 2),
    starts: Uint32Array.of(0, 5, 10),
    points: packed(...corners(0, 120), ...corners(122, 8)),
  },
);

test('here is the nearest address, and the nearest point of a street, not its nearest corner', () => {
  const {address, street, streetPoint} = locate(north(10, east(20)));
  expect([address, street]).toEqual(['Long Street 3', 'Long Street']);
  expect(distanceM(streetPoint, east(20))).toBeLessThan(0.1);
});

test('nothing far away is called here', () => {
  expect(locate(north(70, east(300)))).toEqual({
    address: null,
    street: null,
    streetPoint: null,
  });
});

test.each([
  ['at the far end of a long wall', 118, 100, 'Hall 1'],
  ['at the spot of another address in it', 116, 103, 'Corner 2'],
  ['before the next house', 124, 98, 'House 3'],
])('an address is as near as its walls: %s', (_, x, y, address) => {
  expect(locate(north(y, east(x))).address).toBe(address);
});
