import Flatbush from 'flatbush';

/** Indexes `count` runs of packed points by their boxes. Run `i` is from `startOf(i)` up to `startOf(i + 1)`. */
export function indexRuns(
  points: Float64Array,
  count: number,
  startOf: (run: number) => number,
): Flatbush | undefined {
  // Flatbush cannot be empty.
  if (count === 0) {
    return undefined;
  }
  const index = new Flatbush(count);
  for (let run = 0; run < count; run++) {
    let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
    for (let at = startOf(run), end = startOf(run + 1); at < end; at++) {
      west = Math.min(west, points[2 * at]);
      east = Math.max(east, points[2 * at]);
      south = Math.min(south, points[2 * at + 1]);
      north = Math.max(north, points[2 * at + 1]);
    }
    index.add(west, south, east, north);
  }
  index.finish();
  return index;
}
