import type {LatLng} from '../contract';
import {bearingDeg, distanceM} from '../geometry';
import {type Landmark, landmarkKey} from '../layers';

export interface RadarEntry {
  key: string;
  landmark: Landmark;
  distanceM: number;
  bearingDeg: number;
  /** Its floor, where that is known and is not the traveller's. */
  otherFloor: number | null;
}

export function withinRadius<T extends LatLng>(
  things: readonly T[],
  centre: LatLng,
  radiusM: number,
): T[] {
  return things.filter(thing => distanceM(centre, thing) <= radiusM);
}

/** Nearest first, and behind one door by floor. With no beacon to give her `floor`, the traveller is taken to be on the ground. */
export function radarEntries(
  from: LatLng,
  floor: number | null,
  shown: readonly Landmark[],
): RadarEntry[] {
  const ownFloor = floor ?? 0;
  const floorsAway = ({otherFloor}: RadarEntry) =>
    Math.abs((otherFloor ?? ownFloor) - ownFloor);
  return shown
    .map(landmark => ({
      key: landmarkKey(landmark),
      landmark,
      distanceM: distanceM(from, landmark),
      bearingDeg: bearingDeg(from, landmark),
      otherFloor: landmark.floor === ownFloor ? null : landmark.floor,
    }))
    .sort((a, b) => a.distanceM - b.distanceM || floorsAway(a) - floorsAway(b));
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
