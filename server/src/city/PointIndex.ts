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
    // Each key is whole millimetres and then an index, as plain numbers sort many times faster than objects.
    const keys: number[] = [];
    const {length} = this.points;
    // The tree's own coordinates lie side by side in memory, which the records' do not.
    this.tree?.search(...boundsAround(from, radiusM), (index, x, y) => {
      const awayM = distanceM(from, {lat: y, lng: x});
      if (awayM <= radiusM) {
        keys.push(Math.round(awayM * 1000) * length + index);
      }
      return false;
    });
    const sorted = new Float64Array(keys).sort();
    return keys.map((_, rank) => this.points[sorted[rank] % length]);
  }
}
