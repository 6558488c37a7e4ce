import type {Rules} from '../rules/types';
import type {IndexedNetwork, Steps} from './IndexedNetwork';
import {buildLandmarks} from './landmarks';
import {PathFinder} from './PathFinder';
import {Prices} from './prices';
import {findRegions, type Regions} from './regions';

/** The network as one profile meets it. It is priced when the city is opened, so a change of rule reaches every stored city. */
export interface PricedNetwork {
  prices: Prices;
  regions: Regions;
  finder: PathFinder;
}

export function* priceNetwork(
  network: IndexedNetwork,
  rules: Rules,
): Steps<PricedNetwork> {
  const prices = new Prices(network.graph, rules);
  yield;
  const regions = yield* findRegions(network, prices);
  const landmarks = yield* buildLandmarks(network, prices);
  return {
    prices,
    regions,
    finder: new PathFinder(network, prices, regions, landmarks),
  };
}
