import type {LatLng, Route, RouteStep} from '../contract';
import {
  bearingDeg,
  distanceM,
  fromLngLat,
  localPlane,
  type LocalPlane,
} from '../geometry';
import {approachSteps} from '../phrases/guidance/prompts';

/** A route asked for from farther off the network than this begins with the way to it. */
const APPROACH_FROM_M = 15;
/** A direction is taken over this length, so that a jog in the path does not skew it. */
const DIRECTION_SPAN_M = 8;
const SHORTEST_DIRECTION_SPAN_M = 2;
const COARSE_STRIDE_M = 40;

export interface CourseStep extends RouteStep {
  alongM: number;
}

/** A route laid out for matching: `xs` and `ys` hold a point for each metre along it. */
export interface Course {
  route: Route;
  steps: readonly CourseStep[];
  lengthM: number;
  plane: LocalPlane;
  xs: Float64Array;
  ys: Float64Array;
}

export function layOutCourse(route: Route): Course {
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

  const steps = route.steps.map(step => ({
    ...step,
    alongM: alongs[step.pathIndex + (approaches ? 1 : 0)],
  }));
  const course = {route, steps, lengthM, plane, xs, ys};
  if (!approaches) {
    return course;
  }
  const [depart, ...rest] = steps;
  const words = approachSteps(bearingDeg(origin, path[0]), depart);
  const isOnApproach = ({kind}: RouteStep) => kind === 'start_caution';
  return {
    ...course,
    steps: [
      ...[{...depart, ...words.approach}, ...rest.filter(isOnApproach)].map(
        step => ({...step, ...origin, alongM: 0}),
      ),
      {...depart, ...words.join, kind: 'unmapped'},
      ...rest.filter(step => !isOnApproach(step)),
    ],
  };
}

export function pointAlong({plane, xs, ys}: Course, alongM: number): LatLng {
  const metre = Math.max(0, Math.min(xs.length - 1, Math.round(alongM)));
  return {lat: plane.lat(ys[metre]), lng: plane.lng(xs[metre])};
}

/** The way the path leads on from a point, as far as its next step. */
export function bearingOnward(course: Course, alongM: number): number {
  const fromM = Math.min(alongM, course.lengthM - SHORTEST_DIRECTION_SPAN_M);
  const next = course.steps.find(
    step => step.alongM >= fromM + SHORTEST_DIRECTION_SPAN_M,
  );
  const toM = Math.min(fromM + DIRECTION_SPAN_M, next?.alongM ?? Infinity);
  return bearingDeg(pointAlong(course, fromM), pointAlong(course, toM));
}

/** The way that someone faces who has walked up to a point. */
export function bearingUpTo(course: Course, alongM: number): number {
  const toM = Math.max(alongM, SHORTEST_DIRECTION_SPAN_M);
  return bearingDeg(
    pointAlong(course, toM - DIRECTION_SPAN_M),
    pointAlong(course, toM),
  );
}

/** The closest point of the whole course. */
export function closestOnCourse({plane, xs, ys}: Course, point: LatLng) {
  const x = plane.x(point.lng);
  const y = plane.y(point.lat);
  let alongM = 0;
  let offsetM = Infinity;
  // A coarse pass finds a close point, so that the fine one can skip most of the course.
  for (const strideM of [COARSE_STRIDE_M, 1]) {
    for (let metre = 0; metre < xs.length;) {
      const awayM = Math.sqrt((xs[metre] - x) ** 2 + (ys[metre] - y) ** 2);
      if (awayM < offsetM) {
        offsetM = awayM;
        alongM = metre;
      }
      // A metre along the course comes at most a metre closer.
      metre += Math.max(strideM, Math.floor(awayM - offsetM));
    }
  }
  return {alongM, offsetM};
}
