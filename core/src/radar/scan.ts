import type {LatLng, NamedFacility, Place} from '../contract';
import {bearingDeg, distanceM} from '../geometry';

export type RadarEntry = {
  /** A place and one of its facilities may share an OSM id. */
  key: string;
  distanceM: number;
  bearingDeg: number;
} & ({place: Place} | {facility: NamedFacility});

export function withinRadius<T extends LatLng>(
  things: readonly T[],
  centre: LatLng,
  radiusM: number,
): T[] {
  return things.filter(thing => distanceM(centre, thing) <= radiusM);
}

/** Nearest first. `facilities` have been through the layers; ordinary places obey none. */
export function radarEntries(
  from: LatLng,
  places: readonly Place[],
  facilities: readonly NamedFacility[],
): RadarEntry[] {
  const locate = (to: LatLng) => ({
    distanceM: distanceM(from, to),
    bearingDeg: bearingDeg(from, to),
  });
  return [
    ...places
      .filter(place => !place.standalone)
      .map(place => ({key: `place ${place.id}`, place, ...locate(place)})),
    ...facilities.map(facility => ({
      key: `${facility.type} ${facility.id}`,
      facility,
      ...locate(facility),
    })),
  ].sort((a, b) => a.distanceM - b.distanceM);
}

/**
 * The list for a traveller who is reading it: what is listed stays where it is, even just past the
 * radius, and what has come into range joins at the end. With no `heldKeys` it is nearest first.
 */
export function inHeldOrder(
  entries: readonly RadarEntry[],
  radiusM: number,
  heldKeys: readonly string[],
): RadarEntry[] {
  const byKey = new Map(entries.map(entry => [entry.key, entry]));
  const held = new Set(heldKeys);
  return [
    ...heldKeys.flatMap(key => byKey.get(key) ?? []),
    ...entries.filter(
      entry => entry.distanceM <= radiusM && !held.has(entry.key),
    ),
  ];
}

const NEAREST_FEW = 3;

/** Those of the nearest few that the traveller has not yet been told about. */
export function untoldNearest(
  nearestFirst: readonly RadarEntry[],
  toldKeys: ReadonlySet<string>,
): RadarEntry[] {
  return nearestFirst
    .slice(0, NEAREST_FEW)
    .filter(entry => !toldKeys.has(entry.key));
}
