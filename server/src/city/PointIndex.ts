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
    return this.inBox(boundsAround(from, radiusM))
      .map(point => ({point, awayM: distanceM(from, point)}))
      .filter(({awayM}) => awayM <= radiusM)
      .sort((a, b) => a.awayM - b.awayM)
      .map(({point}) => point);
  }
}
