import {boundsAround, type Bounds} from '@navmap/core';

import {MISSING_NODE, type OsmNodes, type OsmWay} from '../extract';

/** With fewer ways than this, none can be told to be a stray. */
const FEWEST_WAYS_TO_JUDGE = 20;
const STRAY_SHARE = 0.05;
const EDGE_MARGIN_M = 250;
const WORLD: Bounds = [-180, -90, 180, 90];

/** The bounds of those nodes that lie within `limit`. It sees every node, so it allocates nothing. */
function boundsWithin(
  limit: Bounds,
  nodes: OsmNodes,
  lines: number[][],
): Bounds {
  const found = Float64Array.of(Infinity, Infinity, -Infinity, -Infinity);
  const widen = (node: number) => {
    const lng = nodes.lng[node];
    const lat = nodes.lat[node];
    if (
      lng >= limit[0] &&
      lng <= limit[2] &&
      lat >= limit[1] &&
      lat <= limit[3]
    ) {
      found[0] = Math.min(found[0], lng);
      found[1] = Math.min(found[1], lat);
      found[2] = Math.max(found[2], lng);
      found[3] = Math.max(found[3], lat);
    }
  };
  for (const line of lines) {
    for (let at = 0; at < line.length; at++) {
      if (line[at] !== MISSING_NODE) {
        widen(line[at]);
      }
    }
  }
  return [...found] as Bounds;
}

/** The range of most values, widened by its own length on each side. */
function fence(values: number[]): [number, number] {
  const sorted = new Float64Array(values).sort();
  const strays = Math.floor(sorted.length * STRAY_SHARE);
  const low = sorted[strays];
  const high = sorted[sorted.length - 1 - strays];
  return [low - (high - low), high + (high - low)];
}

/**
 * Where the paths and buildings are. A file's own bounds are often missing or those of the region it
 * was cut from, and a way that merely touches the city may run on for many kilometres.
 */
export function cityBounds(nodes: OsmNodes, ways: OsmWay[]): Bounds {
  const lines = ways
    .filter(({tags}) => tags.highway ?? tags.building)
    .map(way => way.nodes);
  const samples = lines
    .map(line => line[line.length >> 1] ?? MISSING_NODE)
    .filter(node => node !== MISSING_NODE);
  if (samples.length < FEWEST_WAYS_TO_JUDGE) {
    return boundsWithin(WORLD, nodes, lines);
  }
  const [west, east] = fence(samples.map(node => nodes.lng[node]));
  const [south, north] = fence(samples.map(node => nodes.lat[node]));
  const core = boundsWithin([west, south, east, north], nodes, [samples]);
  const low = boundsAround({lng: core[0], lat: core[1]}, EDGE_MARGIN_M);
  const high = boundsAround({lng: core[2], lat: core[3]}, EDGE_MARGIN_M);
  return boundsWithin([low[0], low[1], high[2], high[3]], nodes, lines);
}
