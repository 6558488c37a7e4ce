import {
  boundsAround,
  boundsOf,
  closestFraction,
  fromLngLat,
  type LatLng,
  type LngLat,
  localPlane,
  type NearbyAnswer,
} from '@navmap/core';
import Flatbush from 'flatbush';

import type {Addresses, Streets} from '../import/osm/buildOsmCity';
import {PointIndex} from './PointIndex';

/** Farther than these, an address or a street is no longer "here". */
const ADDRESS_REACH_M = 50;
const STREET_REACH_M = 60;

const pointAt = (points: Float64Array, at: number): LngLat => [
  points[2 * at],
  points[2 * at + 1],
];

function streetFinder({names, starts, points}: Streets) {
  const verticesOf = (line: number) =>
    Array.from({length: starts[line + 1] - starts[line]}, (_, offset) =>
      pointAt(points, starts[line] + offset),
    );
  const index = names.length > 0 ? new Flatbush(names.length) : undefined;
  names.forEach((_, line) => index?.add(...boundsOf(verticesOf(line))));
  index?.finish();

  return (from: LatLng) => {
    const plane = localPlane(from);
    let nearestM = STREET_REACH_M;
    let nearest: {name: string; point: LatLng} | undefined;
    for (const line of index?.search(...boundsAround(from, nearestM)) ?? []) {
      const vertices = verticesOf(line).map(([lng, lat]) => [
        plane.x(lng),
        plane.y(lat),
      ]);
      for (let at = 1; at < vertices.length; at++) {
        const [[ax, ay], [bx, by]] = [vertices[at - 1], vertices[at]];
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
    addresses.labels.map((label, at) => {
      const {lat, lng} = fromLngLat(pointAt(addresses.points, at));
      return {label, lat, lng};
    }),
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
