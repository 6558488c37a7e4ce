import type {PackedLines} from '@navmap/engine';

import type {IndexedMap} from './IndexedMap';

/** Each line is a list of the extract's nodes. */
export function packLines({nodes}: IndexedMap, lines: number[][]): PackedLines {
  const starts = new Uint32Array(lines.length + 1);
  lines.forEach((line, at) => (starts[at + 1] = starts[at] + line.length));
  const points = new Float64Array(2 * starts[lines.length]);
  let next = 0;
  for (const line of lines) {
    for (const node of line) {
      points[next++] = nodes.lng[node];
      points[next++] = nodes.lat[node];
    }
  }
  return {starts, points};
}
