import type {Bounds} from '@navmap/core';

/** Many lines in two arrays, which a server loads at once and holds in little memory. */
export interface PackedLines {
  /** Line `i` is the points from `starts[i]` up to `starts[i + 1]`. */
  starts: Uint32Array;
  /** Longitude, latitude, longitude... */
  points: Float64Array;
}

/** Of the lines from `first` up to `end`. */
export function boundsOfLines(
  {starts, points}: PackedLines,
  first: number,
  end = first + 1,
): Bounds {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (let at = starts[first]; at < starts[end]; at++) {
    west = Math.min(west, points[2 * at]);
    east = Math.max(east, points[2 * at]);
    south = Math.min(south, points[2 * at + 1]);
    north = Math.max(north, points[2 * at + 1]);
  }
  return [west, south, east, north];
}
