import type {Access, Edition} from '../contract';
import {layersOf, type LayerType} from './table';

export interface Filtered<F> {
  /** In the order given. */
  readonly shown: F[];
  /** How many are shown. */
  total: number;
  /** How many more would be shown with every layer on. */
  hidden: number;
  /** By layer id, how many it shows by itself, whether it is on or off. */
  counts: Record<string, number>;
  /** Of unknown access, in a layer that is on and that counts those instead of showing them. */
  undrawn: number;
  allOff: boolean;
}

export interface Layerable {
  type: LayerType;
  access?: Access;
  /** Left out where it is in both. */
  editions?: readonly Edition[];
  /** While this other layer is on, something in it stands for this one, as a place does for its door. */
  yieldsTo?: LayerType;
}

/**
 * The one rule for what a traveller sees or hears. Every map, list, count and Radar goes through it.
 * Things are sorted into their layers once, so that a switch can count them without looking at any again.
 */
export function layerFilter<F extends Layerable>(
  things: readonly F[],
  edition: Edition,
): (layersOn: readonly string[]) => Filtered<F> {
  const tallies = layersOf(edition).map(layer => ({
    layer,
    count: 0,
    undrawn: 0,
    yielding: [] as LayerType[],
  }));
  const tallyOfType = new Map(tallies.map(one => [one.layer.type, one]));
  const showable = things.filter(thing => {
    const {type, access = 'unknown', editions, yieldsTo} = thing;
    const tally = tallyOfType.get(type);
    if (!tally || editions?.includes(edition) === false) {
      return false;
    }
    if (tally.layer.shows?.includes(access) === false) {
      tally.undrawn +=
        tally.layer.countsUnknown && access === 'unknown' ? 1 : 0;
      return false;
    }
    tally.count++;
    if (yieldsTo) {
      tally.yielding.push(yieldsTo);
    }
    return true;
  });
  const counts = Object.fromEntries(
    tallies.map(({layer, count}) => [layer.id, count]),
  );
  const typesOf = (some: typeof tallies) =>
    new Set<LayerType | undefined>(some.map(({layer}) => layer.type));
  const totalOf = (some: typeof tallies) => {
    const types = typesOf(some);
    return some.reduce(
      (sum, {count, yielding}) =>
        sum + count - yielding.filter(type => types.has(type)).length,
      0,
    );
  };
  const totalWithAllOn = totalOf(tallies);
  // None and all need no search. Each is always the same array, so a caller can tell that a switch changed nothing.
  const ready = new Map<number, F[]>([
    [0, []],
    [showable.length, showable],
  ]);

  return layersOn => {
    const on = tallies.filter(({layer}) => layersOn.includes(layer.id));
    const types = typesOf(on);
    const total = totalOf(on);
    let shown = ready.get(total);
    return {
      // Most callers need only the counts.
      get shown() {
        return (shown ??= showable.filter(
          ({type, yieldsTo}) => types.has(type) && !types.has(yieldsTo),
        ));
      },
      total,
      hidden: Math.max(0, totalWithAllOn - total),
      counts,
      undrawn: on.reduce((sum, {undrawn}) => sum + undrawn, 0),
      allOff: on.length === 0,
    };
  };
}
