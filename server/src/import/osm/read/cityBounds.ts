import {
  boundsAround,
  boundsContain,
  boundsOf,
  fromLngLat,
  type Bounds,
  type LngLat,
} from '@navmap/core';

import {MISSING_NODE, type OsmNodes, type OsmWay} from '../extract';

/** With fewer ways than this, none can be told to be a stray. */
const FEWEST_WAYS_TO_JUDGE = 20;
const STRAY_SHARE = 0.05;
const EDGE_MARGIN_M = 250;

function* pointsOf(nodes: OsmNodes, ways: OsmWay[]): Generator<LngLat> {
  for (const way of ways) {
    for (const node of way.nodes) {
      if (node !== MISSING_NODE) {
        yield [nodes.lng[node], nodes.lat[node]];
      }
    }
  }
}

function* within(bounds: Bounds, points: Iterable<LngLat>) {
  for (const point of points) {
    if (boundsContain(bounds, fromLngLat(point))) {
      yield point;
    }
  }
}

/** The range of most values, widened by its own length on each side. */
function fence(values: number[]): [number, number] {
  const sorted = Float64Array.from(values).sort();
  const strays = Math.floor(sorted.length * STRAY_SHARE);
  const low = sorted[strays];
  const high = sorted[sorted.length - 1 - strays];
  return [low - (high - low), high + (high - low)];
}

/**
 * Where the paths and buildings are. A file's own bounds are often missing or those of the region it
 * was cut from, and a way that merely touches the city may run on for many kilometres.
 */
export function cityBounds(nodes: OsmNodes, allWays: OsmWay[]): Bounds {
  const ways = allWays.filter(({tags}) => tags.highway ?? tags.building);
  const samples = ways
    .map(way => way.nodes[way.nodes.length >> 1] ?? MISSING_NODE)
    .filter(node => node !== MISSING_NODE)
    .map((node): LngLat => [nodes.lng[node], nodes.lat[node]]);
  if (samples.length < FEWEST_WAYS_TO_JUDGE) {
    return boundsOf(pointsOf(nodes, ways));
  }
  const [west, east] = fence(samples.map(([lng]) => lng));
  const [south, north] = fence(samples.map(([, lat]) => lat));
  const core = boundsOf(within([west, south, east, north], samples));
  const low = boundsAround({lng: core[0], lat: core[1]}, EDGE_MARGIN_M);
  const high = boundsAround({lng: core[2], lat: core[3]}, EDGE_MARGIN_M);
  return boundsOf(
    within([low[0], low[1], high[2], high[3]], pointsOf(nodes, ways)),
  );
}
