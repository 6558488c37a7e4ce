import {
  boundsAround,
  closestFraction,
  type LatLng,
  localPlane,
  type NearbyAnswer,
} from '@navmap/core';

import type {Addresses, Streets} from '../pack/addresses';
import {BoxIndex} from '../geometry/BoxIndex';
import {boundsOfLines} from '../pack/lines';
import {PointIndex} from '../geometry/PointIndex';

/** Farther than these, an address or a street is no longer "here". */
const ADDRESS_REACH_M = 50;
const STREET_REACH_M = 60;

function streetFinder(streets: Streets) {
  const {names, starts, points} = streets;
  const index = BoxIndex.ofNumbers(names.length, line =>
    boundsOfLines(streets, line),
  );

  return (from: LatLng) => {
    const plane = localPlane(from);
    let nearestM = STREET_REACH_M;
    let nearest: {name: string; point: LatLng} | undefined;
    for (const line of index.touching(boundsAround(from, nearestM))) {
      for (let at = starts[line] + 1; at < starts[line + 1]; at++) {
        const ax = plane.x(points[2 * at - 2]);
        const ay = plane.y(points[2 * at - 1]);
        const bx = plane.x(points[2 * at]);
        const by = plane.y(points[2 * at + 1]);
        const along = closestFraction(0, 0, ax, ay, bx, by);
        const [x, y] = [ax + (bx - ax) * along, ay + (by - ay) * along];
        if (Math.hypot(x, y) < nearestM) {
          nearestM = Math.hypot(x, y);
          nearest = {
            name: names[line],
            point: {lat: plane.lat(y), lng: plane.lng(x)},
          };
        }
      }
    }
    return nearest;
  };
}

/** Says which address and street a position is at. */
export function createLocator(addresses: Addresses, streets: Streets) {
  const addressIndex = new PointIndex(
    addresses.labels.map((label, at) => ({
      label,
      lng: addresses.points[2 * at],
      lat: addresses.points[2 * at + 1],
    })),
  );
  const streetAt = streetFinder(streets);
  return (position: LatLng): NearbyAnswer['here'] => {
    const street = streetAt(position);
    return {
      address: addressIndex.within(position, ADDRESS_REACH_M)[0]?.label ?? null,
      street: street?.name ?? null,
      streetPoint: street?.point ?? null,
    };
  };
}
