import {type PackedLines, type XY} from '@navmap/engine';

import type {Ground} from './ground/Ground';

export function packPoints(ground: Ground, points: XY[]): Float64Array {
  const packed = new Float64Array(points.length * 2);
  points.forEach((point, at) => {
    const {lat, lng} = ground.latLng(point);
    packed[2 * at] = lng;
    packed[2 * at + 1] = lat;
  });
  return packed;
}

export function packLines(ground: Ground, lines: XY[][]): PackedLines {
  const starts = new Uint32Array(lines.length + 1);
  const points: XY[] = [];
  lines.forEach((line, at) => {
    line.forEach(point => points.push(point));
    starts[at + 1] = points.length;
  });
  return {starts, points: packPoints(ground, points)};
}
