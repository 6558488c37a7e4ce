import type {Bounds} from '@navmap/core';

import type {HoursReader} from '../pack/hours';
import type {Network} from '../pack/network';
import type {CityRecords} from '../pack/records';
import {Destinations} from './Destinations';
import {blockedSpot, blocksOf} from './ends/blocks';
import {Router} from './Router';
import {corrected} from './rules/corrections';
import {opennessReader} from './rules/periods';
import {RULES} from './rules/profiles';
import {buildHierarchy} from './search/hierarchy';
import {indexNetwork} from './search/IndexedNetwork';
import {priceNetwork} from './search/PricedNetwork';
import {atOnce, type Steps} from '../collections/steps';

interface RouterOptions {
  /** The records as the map gave them, where the team has changed them since. */
  mapped?: CityRecords;
  /** Without it no hours can be read, and whatever has any is told as maybe shut. */
  readHours?: HoursReader;
  now?: () => number;
}

/** Prices the network and builds its indexes. `records` may add or move doors, and close lifts, ramps and spots. */
export function* openRouter(
  imported: Network,
  records: CityRecords,
  bounds: Bounds,
  {
    mapped = records,
    readHours = () => null,
    now = Date.now,
  }: RouterOptions = {},
): Steps<Router> {
  const destinations = yield* Destinations.of(records);
  yield;
  const graph = yield* corrected(imported, mapped, records);
  yield;
  const network = yield* indexNetwork(graph);
  yield;
  const hierarchy = yield* buildHierarchy(graph);
  yield;
  const wheelchair = yield* priceNetwork(network, hierarchy, RULES.wheelchair);
  yield;
  const blind = yield* priceNetwork(network, hierarchy, RULES.walk_blind);
  return new Router({
    network,
    priced: {wheelchair, walk_blind: blind},
    destinations,
    bounds,
    closures: records.closures.map(closure => {
      const spot = blockedSpot(
        network,
        closure,
        'closed',
        destinations.doorsNear,
      );
      return {spot, blocks: blocksOf(network, spot), until: closure.until};
    }),
    opennessOf: opennessReader(readHours, imported.origin.lat),
    now,
  });
}

export const createRouter = (...city: Parameters<typeof openRouter>) =>
  atOnce(openRouter(...city));
