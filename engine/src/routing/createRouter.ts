import {
  boundsContain,
  distanceM,
  LIMITS,
  localPlane,
  REFUSAL_WORDS,
  type Access,
  type Bounds,
  type Entrance,
  type LatLng,
  type Profile,
  type Route,
  type RouteRefusal,
  type RouteRequest,
} from '@navmap/core';
import Flatbush from 'flatbush';
import {v4 as uuid} from 'uuid';

import type {CityRecords} from '../pack/records';
import {describeRoute} from './directions/describeRoute';
import {Trace} from './directions/Trace';
import {Doors, type Door} from './Doors';
import {joinDoor, linkFrom, type Approach} from './ends/joinDoor';
import {joinStart} from './ends/joinStart';
import {Terrain} from './ends/Terrain';
import {ObstacleMap} from '../geometry/ObstacleMap';
import type {Network} from '../pack/network';
import {accessByRecord, corrected} from './rules/corrections';
import {byProfile} from './rules/profiles';
import type {Anchor} from './search/anchors';

const OFFER_ORDER: Access[] = ['yes', 'limited', 'unknown', 'no'];
/** This many nearer doors that cannot be reached mean that the start is what is cut off. */
const MOST_ALTERNATIVES_TRIED = 20;

export interface Router {
  /** Null for an entrance that the city does not have. */
  route(request: RouteRequest): Route | RouteRefusal | null;
}

const refusal = <Code extends RouteRefusal['code']>(code: Code) => ({
  code,
  message: REFUSAL_WORDS[code],
});

/** `records` include the team's corrections, which may add or move doors and close lifts and ramps. */
export function createRouter(
  imported: Network,
  records: CityRecords,
  bounds: Bounds,
): Router {
  const doors = new Doors(records);
  const access = accessByRecord(records);
  const network = corrected(imported, ({id}) => access.get(id));
  const ground = {
    network,
    shapeBoxes: Flatbush.from(network.shapeBoxes),
    obstacles: new ObstacleMap(network.obstacles),
    tramTracks: new ObstacleMap(network.tramTracks),
  };
  const terrains = byProfile(profile => new Terrain(ground, profile));
  const plane = localPlane(network.origin);
  const onPlane = ({lat, lng}: LatLng) => ({x: plane.x(lng), y: plane.y(lat)});

  function approach(
    profile: Profile,
    start: Anchor,
    entrance: Entrance,
  ): Approach {
    return profile === 'wheelchair' && entrance.access === 'no'
      ? 'obstructed'
      : joinDoor(terrains[profile], start, entrance, onPlane(entrance));
  }

  function refuse(
    {origin, profile}: RouteRequest,
    start: Anchor,
    door: Door,
    why: Approach,
  ): RouteRefusal {
    const canReach = (entrance: Entrance) =>
      distanceM(origin, entrance) <= LIMITS.routeLengthM &&
      Array.isArray(approach(profile, start, entrance));
    const otherEntrances = doors
      .othersOf(door)
      .filter(canReach)
      .sort(
        (a, b) =>
          OFFER_ORDER.indexOf(a.access) - OFFER_ORDER.indexOf(b.access) ||
          distanceM(origin, a) - distanceM(origin, b),
      );
    const isBarredToWheels =
      profile === 'wheelchair' &&
      (why === 'obstructed' ||
        Array.isArray(approach('walk_blind', start, door.entrance)));
    if (!isBarredToWheels) {
      return {...refusal('no_mapped_path'), otherEntrances, alternative: null};
    }
    let tries = 0;
    let alternative: Door | null = null;
    for (const other of doors.accessibleNear(door)) {
      alternative = canReach(other.entrance) ? other : null;
      if (alternative || ++tries === MOST_ALTERNATIVES_TRIED) {
        break;
      }
    }
    return {
      ...refusal('no_step_free_route'),
      otherEntrances,
      alternative,
      canGoAnyway: false,
    };
  }

  function route(request: RouteRequest): Route | RouteRefusal | null {
    const {origin, profile} = request;
    const door = doors.find(request.entranceId ?? '', request.placeId);
    if (!door) {
      return null;
    }
    const {entrance, place} = door;
    const terrain = terrains[profile];
    // The bounds run through the outermost paths, so someone just beyond them may still be beside one.
    const start = joinStart(terrain, onPlane(origin), origin.floor ?? null);
    if (!start) {
      // There may be paths all round, and none that a wheelchair can use.
      if (
        profile === 'wheelchair' &&
        joinStart(terrains.walk_blind, onPlane(origin), origin.floor ?? null)
      ) {
        return {
          ...refusal('no_step_free_route'),
          otherEntrances: [],
          alternative: null,
          canGoAnyway: false,
        };
      }
      return refusal(
        boundsContain(bounds, origin) ? 'far_from_path' : 'outside_city',
      );
    }
    if (distanceM(origin, entrance) > LIMITS.routeLengthM) {
      return refusal('route_too_long');
    }
    const anchors = approach(profile, start.anchor, entrance);
    const walk =
      Array.isArray(anchors) && terrain.finder.find(start.anchor, anchors);
    if (!walk) {
      return refuse(request, start.anchor, door, anchors);
    }
    const link = linkFrom(ground, walk.to, onPlane(entrance));
    return {
      id: uuid(),
      originLat: origin.lat,
      originLng: origin.lng,
      entranceId: entrance.id,
      entrance,
      placeName: place.name,
      profile,
      ...describeRoute(new Trace(network, start, walk, link), plane, {
        profile,
        entrance,
        placeName: place.name,
      }),
    };
  }

  return {route};
}
