import {turnDeg} from '../../geometry';
import {clockHour, compassPoint, spokenDistance} from '../measures';

export const AHEAD_DEG = 25;
const ABEAM_DEG = 60;
const BEHIND_DEG = 135;
/** No position supports a finer distance to something beside the route. */
const GRAIN_M = 5;

/** A bearing, and what is known of the way that the traveller faces: by the compass, or by their course over the ground. */
export interface Direction {
  bearing: number;
  heading: number | null;
  course: number | null;
}

export const roughDistance = (metres: number) =>
  spokenDistance(Math.max(GRAIN_M, Math.round(metres / GRAIN_M) * GRAIN_M));

/** `angle` is from the way that the traveller is going, right positive. */
export function handWords(angle: number): string {
  const side = angle < 0 ? 'left' : 'right';
  const size = Math.abs(angle);
  if (size < AHEAD_DEG) {
    return 'straight ahead';
  }
  if (size < ABEAM_DEG) {
    return `ahead on your ${side}`;
  }
  return size < BEHIND_DEG ? `on your ${side}` : 'behind you';
}

/** "towards 2 o'clock", "north-east, on your left", "north-east" */
export function towardsWords({bearing, heading, course}: Direction): string {
  if (heading !== null) {
    return `towards ${clockHour(bearing, heading)} o'clock`;
  }
  const hand =
    course === null ? '' : `, ${handWords(turnDeg(course, bearing))}`;
  return `${compassPoint(bearing)}${hand}`;
}

/** "at 2 o'clock", "behind you", "to the north-east" */
export function lyingWords({bearing, heading, course}: Direction): string {
  if (heading !== null) {
    return `at ${clockHour(bearing, heading)} o'clock`;
  }
  return course === null
    ? `to the ${compassPoint(bearing)}`
    : handWords(turnDeg(course, bearing));
}
