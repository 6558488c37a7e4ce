import {stringify} from 'csv-stringify/sync';

import {LIBRARY_WAY_ID, inLibrary} from './library';
import {toLatLng, type Point} from './plane';

const UUID = '5a3b1e70-0c1d-4e5f-8a9b-7c6d5e4f3a2b';
const LIBRARY = `w${LIBRARY_WAY_ID}`;

// prettier-ignore
const BEACONS: [majorMinor: string, placeId: string, floor: number, at: Point, text: string][] = [
  ['1:1', LIBRARY, 0, inLibrary(20, 0), 'City Library, east entrance'],
  ['1:2', LIBRARY, 0, inLibrary(0, -9), 'City Library foyer, by the service desk'],
  ['1:3', LIBRARY, 0, inLibrary(6, 1), 'City Library, ground floor lift lobby'],
  ['1:4', LIBRARY, 1, inLibrary(6, 1), 'City Library, first floor lift lobby'],
  ['1:5', LIBRARY, 1, inLibrary(-13, 9), 'City Library, reading room'],
  ['1:6', LIBRARY, 2, inLibrary(6, 1), 'City Library, second floor lift lobby'],
  ['2:1', 'w200', 0, [20, -41], 'Town Hall, side entrance at the top of the ramp'],
  ['3:1', 'w300', 0, [51, 12], 'Market Hall, main entrance'],
];

export function beaconsCsv(): string {
  return stringify(
    BEACONS.map(([majorMinor, placeId, floor, at, announceText]) => ({
      id: `${UUID}:${majorMinor}`,
      placeId,
      floor,
      announceText,
      ...toLatLng(at),
    })),
    {header: true},
  );
}
