import type {Rules} from '../rules/types';
import type {Hierarchy} from './hierarchy';
import type {IndexedNetwork} from './IndexedNetwork';
import {LowerBounds} from './LowerBounds';
import {PathFinder} from './PathFinder';
import {Prices} from './prices';
import {findRegions, type Regions} from './regions';
import {layOut} from './searchTables';
import {findShortcuts} from './shortcuts';
import type {Steps} from '../../collections/steps';

/** The network as one profile meets it. It is priced when the city is opened, so a change of rule reaches every stored city. */
export interface PricedNetwork {
  prices: Prices;
  regions: Regions;
  finder: PathFinder;
}

export function* priceNetwork(
  network: IndexedNetwork,
  hierarchy: Hierarchy,
  rules: Rules,
): Steps<PricedNetwork> {
  const prices = yield* Prices.of(network.graph, rules);
  const regions = yield* findRegions(network, prices);
  const bounds = new LowerBounds(yield* findShortcuts(hierarchy, prices));
  return {
    prices,
    regions,
    finder: new PathFinder(
      network,
      yield* layOut(network, prices),
      rules,
      regions,
      bounds,
    ),
  };
}
