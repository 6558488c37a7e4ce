import {
  fromLngLat,
  type Profile,
  type Route,
  type RouteRequest,
} from '@navmap/core';
import {type CityRecords, createRouter} from '@navmap/engine';

import {
  at,
  spotOf,
  tinyExtract,
  type Spot,
  type TinyMap,
} from '../../import/osm/__tests__/tinyExtract';
import {buildNetwork} from '../../import/network/buildNetwork';
import {hoursReaderFor} from '../../serving/openingHours';
import {door, recordsOf} from './tinyMap';

export interface Trip {
  from?: Spot;
  floor?: number;
  /** A door on its own, or the records as imported, of which `door` is the one wanted. */
  to?: Spot | CityRecords;
  corrected?: CityRecords;
  sideBearingDeg?: number;
  now?: string;
  request?: Partial<RouteRequest>;
}

const readHours = hoursReaderFor({
  timeZone: 'Europe/Berlin',
  country: 'DE',
  centre: at(0, 0),
});

/** By default, from (0, 0) to a door at (100, 0). */
export function ask(map: TinyMap, profile: Profile, trip: Trip = {}): any {
  const {from = [0, 0], to = [100, 0], floor} = trip;
  const extract = tinyExtract(map);
  const records = Array.isArray(to) ? recordsOf([door(to)]) : to;
  const router = createRouter(
    buildNetwork(extract),
    trip.corrected ?? records,
    extract.bounds,
    {
      mapped: records,
      readHours,
      now: () => Date.parse(trip.now ?? '2027-01-12T12:00:00Z'),
    },
  );
  return router.route({
    origin: {...at(...from), floor, sideBearingDeg: trip.sideBearingDeg},
    entranceId: 'door',
    profile,
    ...trip.request,
  });
}

export const wheel = (map: TinyMap, trip?: Trip) =>
  ask(map, 'wheelchair', trip);
export const blind = (map: TinyMap, trip?: Trip) =>
  ask(map, 'walk_blind', trip);

export const spotsOf = (route: Route) =>
  route.path.map(position =>
    spotOf(fromLngLat(position)).map(metres => Math.round(metres) || 0),
  );

export const instructionsOf = (route: Route) =>
  route.steps.map(step => step.instruction);

/** All between setting off and arriving. */
export const middleOf = (route: Route) => instructionsOf(route).slice(1, -1);

export const goesRound = (route: Route) =>
  spotsOf(route).some(([, y]) => y > 0);
