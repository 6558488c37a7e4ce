import type {Point} from './ground/geometry';
import type {Ground} from './ground/Ground';

/** Many lines in two arrays, which a server loads at once and holds in little memory. */
export interface PackedLines {
  /** Line `i` is the points from `starts[i]` up to `starts[i + 1]`. */
  starts: Uint32Array;
  /** Longitude, latitude, longitude... */
  points: Float64Array;
}

export function packPoints(ground: Ground, points: Point[]): Float64Array {
  const packed = new Float64Array(points.length * 2);
  points.forEach((point, at) => {
    const {lat, lng} = ground.latLng(point);
    packed[2 * at] = lng;
    packed[2 * at + 1] = lat;
  });
  return packed;
}

export function packLines(ground: Ground, lines: Point[][]): PackedLines {
  const starts = new Uint32Array(lines.length + 1);
  const points: Point[] = [];
  lines.forEach((line, at) => {
    line.forEach(point => points.push(point));
    starts[at + 1] = points.length;
  });
  return {starts, points: packPoints(ground, points)};
}
