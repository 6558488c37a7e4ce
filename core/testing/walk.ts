import {
  bearingDeg,
  distanceM,
  fromLngLat,
  type LatLng,
  type LngLat,
  moved,
} from '../src';

/** The true path, measured apart from guidance's own matching. */
export function walkOf(path: readonly LngLat[]) {
  const points = path.map(fromLngLat);
  const vertexM = [0];
  points
    .slice(1)
    .forEach((point, i) =>
      vertexM.push(vertexM[i] + distanceM(points[i], point)),
    );
  const lengthM = vertexM[vertexM.length - 1];
  const segmentAt = (alongM: number) =>
    Math.max(
      0,
      vertexM.findIndex(m => m > Math.min(alongM, lengthM - 1e-6)) - 1,
    );
  const bearingAt = (alongM: number) =>
    bearingDeg(points[segmentAt(alongM)], points[segmentAt(alongM) + 1]);
  return {
    vertexM,
    lengthM,
    bearingAt,
    pointAt(alongM: number): LatLng {
      const i = segmentAt(alongM);
      return moved(
        points[i],
        bearingDeg(points[i], points[i + 1]),
        Math.min(alongM, lengthM) - vertexM[i],
      );
    },
  };
}
