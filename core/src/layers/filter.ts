import type {Edition, Facility} from '../contract';
import {layersOf} from './table';

export interface LayerChoice {
  edition: Edition;
  layersOn: readonly string[];
}

export interface Filtered<F> {
  /** In the order given. */
  shown: F[];
  /** How many would be shown with every layer on, and are not. */
  hidden: number;
  /** By layer id, whether the layer is on or off. */
  counts: Record<string, number>;
  /** Of unknown access, in a layer that is on and that counts those instead of showing them. */
  undrawn: number;
}

/** The one rule for what a traveller sees or hears. Every map, list, count and Radar goes through it. */
export function filterByLayers<
  F extends Pick<Facility, 'type' | 'access' | 'editions'>,
>(facilities: readonly F[], {edition, layersOn}: LayerChoice): Filtered<F> {
  const tallies = new Map(
    layersOf(edition).map(layer => [
      layer.type,
      {layer, on: layersOn.includes(layer.id), count: 0},
    ]),
  );
  const result: Filtered<F> = {shown: [], hidden: 0, counts: {}, undrawn: 0};
  for (const facility of facilities) {
    const tally = tallies.get(facility.type);
    if (!tally || !facility.editions.includes(edition)) {
      continue;
    }
    if (tally.layer.shows.includes(facility.access)) {
      tally.count++;
      if (tally.on) {
        result.shown.push(facility);
      } else {
        result.hidden++;
      }
    } else if (
      tally.on &&
      tally.layer.countsUnknown &&
      facility.access === 'unknown'
    ) {
      result.undrawn++;
    }
  }
  for (const {layer, count} of tallies.values()) {
    result.counts[layer.id] = count;
  }
  return result;
}
