import type {Point, Way} from '../../pack/network';

export const NEVER = Infinity;
/** A gentler change of direction costs nothing. */
export const TURN_FROM_DEG = 40;

/** Each metre of such a way counts as this many more. */
export type WayRule = [
  what: string,
  extra: number,
  when: (way: Way) => boolean,
];

/**
 * Passing such a spot counts as this many metres. Half is charged on the way in and half on the
 * way out, each judged with that way and the spot at its far end.
 */
export type PointRule = [
  what: string,
  metres: number,
  when: (point: Point, way: Way, farPoint: Point) => boolean,
];

export interface Rules {
  speedMps: number;
  /** What a turn counts as, in metres. */
  turnM: number;
  ways: WayRule[];
  points: PointRule[];
}
