import {distanceM, moved} from '@navmap/core';

import {createLocator} from '../createLocator';
import {east, HERE} from './someRecords';

const north = (metres: number, from = HERE) => moved(from, 0, metres);
const packed = (...points) =>
  Float64Array.from(points.flatMap(({lat, lng}) => [lng, lat]));

const locate = createLocator(
  {
    labels: ['Long Street 1', 'Long Street 3'],
    points: packed(north(15), north(15, east(30))),
  },
  {
    names: ['Long Street', 'Short Lane'],
    starts: Uint32Array.of(0, 2, 4),
    points: packed(east(-500), east(500), north(40), north(45)),
  },
);

test('here is the nearest address, and the nearest point of a street, not its nearest corner', () => {
  const {address, street, streetPoint} = locate(north(10, east(20)));
  expect([address, street]).toEqual(['Long Street 3', 'Long Street']);
  expect(distanceM(streetPoint, east(20))).toBeLessThan(0.1);
});

test('nothing far away is called here', () => {
  expect(locate(north(70, east(200)))).toEqual({
    address: null,
    street: null,
    streetPoint: null,
  });
});
