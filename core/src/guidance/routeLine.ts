import type {Hazard, LatLng, Route, RouteStep} from '../contract';
import {
  bearingDeg,
  distanceM,
  fromLngLat,
  localPlane,
  type LocalPlane,
} from '../geometry';
import {approachSteps} from '../phrases/guidance';

/** A route asked for from farther off the network than this begins with the way to it. */
const APPROACH_FROM_M = 15;
/** A direction is taken over this length, so that a jog in the path does not skew it. */
const DIRECTION_SPAN_M = 8;
const SHORTEST_DIRECTION_SPAN_M = 2;
const COARSE_STRIDE_M = 40;
/** A path down a street's middle meets the crossed street at its middle too. */
const HALF_A_ROAD_M = 5;
const BY_DOOR_M = 20;

/** Where something begins and ends, in metres from the start. */
interface Placed {
  alongM: number;
  endM: number;
}
export type PlacedStep = RouteStep & Placed;
export type PlacedHazard = Hazard & Placed;

/** A route laid out for matching: `xs` and `ys` hold a point for each metre along it. */
export interface RouteLine {
  route: Route;
  steps: readonly PlacedStep[];
  /** Those that no step tells of. */
  hazards: readonly PlacedHazard[];
  /** How far along each vertex of the route's path lies. */
  vertexM: readonly number[];
  lengthM: number;
  /** The metres at a kerb or a lift. */
  waitingPlaces: ReadonlySet<number>;
  lastWaitM: number;
  /** Drift may put her at the door while she still waits at its kerb. */
  crossingByDoor: PlacedStep | undefined;
  plane: LocalPlane;
  xs: Float64Array;
  ys: Float64Array;
}

function placeStep(step: RouteStep, vertexM: readonly number[]): PlacedStep {
  const {pathIndex, crossing, climb} = step;
  const endIndex = crossing?.endIndex ?? climb?.endIndex ?? pathIndex;
  const beyondM = crossing && endIndex === pathIndex ? HALF_A_ROAD_M : 0;
  return {
    ...step,
    alongM: vertexM[pathIndex],
    endM: vertexM[endIndex] + beyondM,
  };
}

/** How far before its step the kerb of a crossing lies. */
export const kerbBeforeM = ({crossing, pathIndex}: RouteStep) =>
  crossing?.endIndex === pathIndex ? HALF_A_ROAD_M : 0;

export const isWaitedAt = ({kind}: RouteStep) =>
  kind === 'crossing' || kind === 'lift';

function placeWaits(steps: readonly PlacedStep[], lengthM: number) {
  const waits = steps.filter(isWaitedAt);
  const waitingPlaces = new Set<number>();
  for (const step of waits) {
    const kerbM = Math.round(step.alongM - kerbBeforeM(step));
    for (let metre = kerbM - 1; metre < step.alongM + 1; metre++) {
      waitingPlaces.add(metre);
    }
  }
  const byDoor = waits.filter(
    ({crossing, endM}) => crossing && lengthM - endM <= BY_DOOR_M,
  );
  return {
    waitingPlaces,
    lastWaitM: waits[waits.length - 1]?.alongM ?? -Infinity,
    crossingByDoor: byDoor[byDoor.length - 1],
  };
}

export function layOutRoute(route: Route): RouteLine {
  const origin = {lat: route.originLat, lng: route.originLng};
  const path = route.path.map(fromLngLat);
  const approaches = distanceM(origin, path[0]) > APPROACH_FROM_M;
  const points = approaches ? [origin, ...path] : path;
  const alongs = [0];
  for (let i = 1; i < points.length; i++) {
    alongs.push(alongs[i - 1] + distanceM(points[i - 1], points[i]));
  }
  const lengthM = alongs[alongs.length - 1];

  const plane = localPlane(path[0]);
  const xs = new Float64Array(Math.ceil(lengthM) + 1);
  const ys = new Float64Array(xs.length);
  for (let metre = 0, from = 0; metre < xs.length; metre++) {
    while (from < points.length - 2 && alongs[from + 1] <= metre) {
      from++;
    }
    const to = Math.min(from + 1, points.length - 1);
    const spanM = alongs[to] - alongs[from];
    const part = spanM > 0 ? Math.min(1, (metre - alongs[from]) / spanM) : 0;
    const [a, b] = [points[from], points[to]];
    xs[metre] = plane.x(a.lng + part * (b.lng - a.lng));
    ys[metre] = plane.y(a.lat + part * (b.lat - a.lat));
  }

  const vertexM = approaches ? alongs.slice(1) : alongs;
  const steps = route.steps.map(step => placeStep(step, vertexM));
  const hazards = route.hazards
    .filter(({inStep}) => !inStep)
    .map(hazard => ({
      ...hazard,
      alongM: vertexM[hazard.fromIndex],
      endM: vertexM[hazard.toIndex],
    }));
  const line = {
    route,
    steps,
    hazards,
    vertexM,
    lengthM,
    ...placeWaits(steps, lengthM),
    plane,
    xs,
    ys,
  };
  if (!approaches) {
    return line;
  }
  const [depart, ...rest] = steps;
  const words = approachSteps(bearingDeg(origin, path[0]), depart, route.start);
  const approach = {
    ...depart,
    ...words.approach,
    onward: undefined,
    side: undefined,
  };
  const isOnApproach = ({kind}: RouteStep) => kind === 'start_caution';
  return {
    ...line,
    steps: [
      ...[approach, ...rest.filter(isOnApproach)].map(step => ({
        ...step,
        ...origin,
        alongM: 0,
        endM: 0,
      })),
      {...depart, ...words.join, kind: 'unmapped'},
      ...rest.filter(step => !isOnApproach(step)),
    ],
  };
}

/** At a lift, that is the floor on which it is entered. */
export function floorAlong({route, vertexM}: RouteLine, alongM: number) {
  const next = vertexM.findIndex(metres => metres >= alongM);
  const vertex = next < 0 ? vertexM.length - 1 : next;
  const from = Math.max(0, vertex - 1);
  const isNearer = alongM - vertexM[from] < vertexM[vertex] - alongM;
  return route.pathFloors[isNearer ? from : vertex] ?? null;
}

export function pointAlong({plane, xs, ys}: RouteLine, alongM: number): LatLng {
  const metre = Math.max(0, Math.min(xs.length - 1, Math.round(alongM)));
  return {lat: plane.lat(ys[metre]), lng: plane.lng(xs[metre])};
}

/** The way the path leads on from a point, as far as its next step. */
export function bearingOnward(line: RouteLine, alongM: number): number {
  const fromM = Math.min(alongM, line.lengthM - SHORTEST_DIRECTION_SPAN_M);
  const next = line.steps.find(
    step => step.alongM >= fromM + SHORTEST_DIRECTION_SPAN_M,
  );
  const toM = Math.min(fromM + DIRECTION_SPAN_M, next?.alongM ?? Infinity);
  return bearingDeg(pointAlong(line, fromM), pointAlong(line, toM));
}

/** The way that someone faces who has walked up to a point. */
export function bearingUpTo(line: RouteLine, alongM: number): number {
  const toM = Math.max(alongM, SHORTEST_DIRECTION_SPAN_M);
  return bearingDeg(
    pointAlong(line, toM - DIRECTION_SPAN_M),
    pointAlong(line, toM),
  );
}

/** The closest point of the whole route. */
export function closestOnLine({plane, xs, ys}: RouteLine, point: LatLng) {
  const x = plane.x(point.lng);
  const y = plane.y(point.lat);
  let alongM = 0;
  let offsetM = Infinity;
  // A coarse pass finds a close point, so that the fine one can skip most of the route.
  for (const strideM of [COARSE_STRIDE_M, 1]) {
    for (let metre = 0; metre < xs.length;) {
      const awayM = Math.sqrt((xs[metre] - x) ** 2 + (ys[metre] - y) ** 2);
      if (awayM < offsetM) {
        offsetM = awayM;
        alongM = metre;
      }
      // A metre along the route comes at most a metre closer.
      metre += Math.max(strideM, Math.floor(awayM - offsetM));
    }
  }
  return {alongM, offsetM};
}
