import type {Edition, Facility} from '../contract';
import {layersOf} from './table';

export interface Filtered<F> {
  /** In the order given. */
  readonly shown: F[];
  /** How many are shown. */
  total: number;
  /** How many would be shown with every layer on, and are not. */
  hidden: number;
  /** By layer id, whether the layer is on or off. */
  counts: Record<string, number>;
  /** Of unknown access, in a layer that is on and that counts those instead of showing them. */
  undrawn: number;
  allOff: boolean;
}

export type Layerable = Pick<Facility, 'type' | 'access' | 'editions'>;

/**
 * The one rule for what a traveller sees or hears. Every map, list, count and Radar goes through it.
 * Facilities are sorted into their layers once, so that a switch need not look at any of them again.
 */
export function layerFilter<F extends Layerable>(
  facilities: readonly F[],
  edition: Edition,
): (layersOn: readonly string[]) => Filtered<F> {
  const tallies = layersOf(edition).map((layer, index) => ({
    layer,
    index,
    count: 0,
    undrawn: 0,
  }));
  const tallyOfType = new Map(tallies.map(one => [one.layer.type, one]));
  const showable: F[] = [];
  const layerIndexes: number[] = [];
  for (const facility of facilities) {
    const tally = tallyOfType.get(facility.type);
    if (!tally || !facility.editions.includes(edition)) {
      continue;
    }
    if (tally.layer.shows.includes(facility.access)) {
      tally.count++;
      showable.push(facility);
      layerIndexes.push(tally.index);
    } else if (tally.layer.countsUnknown && facility.access === 'unknown') {
      tally.undrawn++;
    }
  }
  const counts = Object.fromEntries(
    tallies.map(({layer, count}) => [layer.id, count]),
  );

  return layersOn => {
    const on = tallies.map(({layer}) => layersOn.includes(layer.id));
    const sumOfOn = (what: 'count' | 'undrawn') =>
      tallies.reduce((sum, one) => sum + (on[one.index] ? one[what] : 0), 0);
    let shown: F[] | undefined;
    return {
      // Most callers need only the counts.
      get shown() {
        return (shown ??= showable.filter((_, at) => on[layerIndexes[at]]));
      },
      total: sumOfOn('count'),
      hidden: showable.length - sumOfOn('count'),
      counts,
      undrawn: sumOfOn('undrawn'),
      allOff: !on.includes(true),
    };
  };
}
