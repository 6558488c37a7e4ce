import {type LatLng, METRES_PER_DEGREE, metresPerDegreeLng} from '@navmap/core';

import {forEachInSteps, type Steps} from '../../collections/steps';
import type {Ranking} from './Ranking';

const SAMPLE_STRIDE = 16;

/** Positions in plain arrays. A short text matches thousands of places, and this touches far less memory than they do. */
export class Spots<T extends LatLng> {
  private readonly lats: Float64Array;
  private readonly lngs: Float64Array;

  private constructor(private readonly items: readonly T[]) {
    this.lats = new Float64Array(items.length);
    this.lngs = new Float64Array(items.length);
  }

  static *of<T extends LatLng>(items: readonly T[]): Steps<Spots<T>> {
    const spots = new Spots(items);
    yield* forEachInSteps(items, ({lat, lng}, at) => {
      spots.lats[at] = lat;
      spots.lngs[at] = lng;
    });
    return spots;
  }

  /** Gives a function from an item's number to its distance. */
  metresFrom({lat, lng}: LatLng): (at: number) => number {
    const {lats, lngs} = this;
    const [eastward, northward] = [metresPerDegreeLng(lat), METRES_PER_DEGREE];
    return at => {
      const east = (lngs[at] - lng) * eastward;
      const north = (lats[at] - lat) * northward;
      return Math.sqrt(east * east + north * north);
    };
  }

  offerNearest(from: LatLng, ranking: Ranking<T>): void {
    const metresTo = this.metresFrom(from);
    // A sample first sets the bar, or a list that runs towards her would pass it item after item.
    for (const stride of [SAMPLE_STRIDE, 1]) {
      for (let at = 0; at < this.items.length; at += stride) {
        const score = -metresTo(at);
        if (score > ranking.toBeat) {
          ranking.offer(this.items[at], score);
        }
      }
    }
  }
}
