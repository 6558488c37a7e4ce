import type {Beacon} from '../contract';
import type {Fix, Position} from './readings';

/** A beacon gives the position from this close, and keeps it a little farther so that it does not flicker. */
const BEACON_FIX_RANGE_M = 5;
const BEACON_RELEASE_RANGE_M = 6;
const BEST_BEACON_ACCURACY_M = 2;
const BEACON_SILENCE_MS = 5000;
/** Signal strength is jumpy, so a sighting moves the distance only this far towards its own. */
const SIGHTING_WEIGHT = 0.4;
const FLOOR_SETTLE_MS = 3000;
/** A corridor may have no beacon, so the floor outlives the last one heard. */
const FLOOR_MEMORY_MS = 30_000;

interface HeardBeacon {
  beacon: Beacon;
  distanceM: number;
  at: number;
}

interface FloorBelief {
  floor: number | null;
  heardAt: number;
  /** Another floor, whose beacon has been the nearest since then. */
  rival: {floor: number; since: number} | null;
}

export interface Positioning {
  position: Position | null;
  /** Nearest first. */
  heard: readonly HeardBeacon[];
  /** The latest fix that a close beacon overruled. */
  overruled: Fix | null;
  belief: FloorBelief;
}

export type PositioningEvent =
  | {type: 'fix'; fix: Fix; at: number}
  | ({type: 'beacon'} & HeardBeacon)
  /** Lets beacons that have gone quiet be forgotten. */
  | {type: 'tick'; at: number};

export const UNLOCATED: Positioning = {
  position: null,
  heard: [],
  overruled: null,
  belief: {floor: null, heardAt: 0, rival: null},
};

function hear(before: readonly HeardBeacon[], event: PositioningEvent) {
  const heard = before.filter(({at}) => event.at - at <= BEACON_SILENCE_MS);
  if (event.type !== 'beacon') {
    return heard;
  }
  const {beacon, distanceM, at} = event;
  const known = heard.find(other => other.beacon.id === beacon.id);
  const knownM = known?.distanceM ?? distanceM;
  return [
    ...heard.filter(other => other !== known),
    {beacon, distanceM: knownM + SIGHTING_WEIGHT * (distanceM - knownM), at},
  ].sort((a, b) => a.distanceM - b.distanceM);
}

function believe(
  belief: FloorBelief,
  nearest: HeardBeacon | undefined,
  now: number,
): FloorBelief {
  const floor = nearest?.beacon.floor ?? null;
  if (floor === null) {
    const remembered = now - belief.heardAt <= FLOOR_MEMORY_MS;
    return {...belief, floor: remembered ? belief.floor : null, rival: null};
  }
  const since = belief.rival?.floor === floor ? belief.rival.since : now;
  const settled =
    belief.floor === null ||
    belief.floor === floor ||
    now - since >= FLOOR_SETTLE_MS;
  return settled
    ? {floor, heardAt: now, rival: null}
    : {floor: belief.floor, heardAt: now, rival: {floor, since}};
}

const sameReading = (a: Position, b: Position) =>
  (Object.keys(a) as (keyof Position)[]).every(key => a[key] === b[key]);

/** A close beacon, else the satellites. `position` keeps its identity while nothing in it changes. */
export function advancePositioning(
  before: Positioning,
  event: PositioningEvent,
): Positioning {
  const heard = hear(before.heard, event);
  const belief = believe(before.belief, heard[0], event.at);
  // A beacon heard through the ceiling says nothing about where on this floor the traveller is.
  const nearest = heard.find(
    ({beacon}) => beacon.floor === null || beacon.floor === belief.floor,
  );
  const fix = event.type === 'fix' ? event.fix : before.overruled;
  const onBeacon = before.position?.source === 'beacon';
  const rangeM = onBeacon ? BEACON_RELEASE_RANGE_M : BEACON_FIX_RANGE_M;
  const indoors = {floor: belief.floor, beacon: nearest?.beacon ?? null};
  const noSatellites = !fix && before.position?.source !== 'gnss';

  let position: Position | null;
  let overruled: Fix | null = null;
  if (nearest && (nearest.distanceM <= rangeM || noSatellites)) {
    position = {
      lat: nearest.beacon.lat,
      lng: nearest.beacon.lng,
      accuracyM: Math.max(BEST_BEACON_ACCURACY_M, nearest.distanceM),
      at: nearest.at,
      source: 'beacon',
      ...indoors,
    };
    overruled = fix;
  } else if (fix) {
    position = {...fix, source: 'gnss', ...indoors};
  } else {
    position = before.position && {...before.position, ...indoors};
  }
  if (position && before.position && sameReading(position, before.position)) {
    position = before.position;
  }
  return {position, heard, overruled, belief};
}
