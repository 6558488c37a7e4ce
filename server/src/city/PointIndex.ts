import {type Bounds, boundsAround, distanceM, type LatLng} from '@navmap/core';
import Flatbush from 'flatbush';

export class PointIndex<T extends LatLng> {
  /** Flatbush cannot be empty. */
  private readonly tree?: Flatbush;

  constructor(private readonly points: readonly T[]) {
    if (points.length > 0) {
      this.tree = new Flatbush(points.length);
      for (const {lat, lng} of points) {
        this.tree.add(lng, lat);
      }
      this.tree.finish();
    }
  }

  inBox(box: Bounds): T[] {
    return this.tree?.search(...box).map(index => this.points[index]) ?? [];
  }

  /** Nearest first. */
  within(from: LatLng, radiusM: number): T[] {
    const points = this.inBox(boundsAround(from, radiusM));
    // Each key is whole millimetres and then an index, as plain numbers sort many times faster than objects.
    const keys = new Float64Array(points.length);
    let count = 0;
    points.forEach((point, at) => {
      const awayM = distanceM(from, point);
      if (awayM <= radiusM) {
        keys[count++] = Math.round(awayM * 1000) * points.length + at;
      }
    });
    const sorted: T[] = [];
    for (const key of keys.subarray(0, count).sort()) {
      sorted.push(points[key % points.length]);
    }
    return sorted;
  }
}
