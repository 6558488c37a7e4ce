import {boundsAround, distanceM, type LatLng} from '@navmap/core';

import type {Steps} from '../collections/steps';
import {BoxIndex, treeOf, type Tree} from './BoxIndex';
import type {Box} from './plane';

const boxOf = ({lat, lng}: LatLng): Box => [lng, lat, lng, lat];

export class PointIndex<T extends LatLng> extends BoxIndex<T> {
  constructor(points: readonly T[], tree?: Tree) {
    super(points, tree ?? boxOf);
  }

  static *of<T extends LatLng>(points: readonly T[]): Steps<PointIndex<T>> {
    return new PointIndex(points, yield* treeOf(points, boxOf));
  }

  /** Nearest first. */
  within(from: LatLng, radiusM: number): T[] {
    // Each key is whole millimetres and then an index, as plain numbers sort many times faster than objects.
    const keys: number[] = [];
    const {length} = this.items;
    // The tree's own coordinates lie side by side in memory, which the records' do not.
    this.tree?.search(...boundsAround(from, radiusM), (index, x, y) => {
      const awayM = distanceM(from, {lat: y, lng: x});
      if (awayM <= radiusM) {
        keys.push(Math.round(awayM * 1000) * length + index);
      }
      return false;
    });
    const sorted = new Float64Array(keys).sort();
    return keys.map((_, rank) => this.items.at(sorted[rank] % length)!);
  }
}
