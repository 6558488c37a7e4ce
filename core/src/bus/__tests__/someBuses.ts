import type {Arrival} from '../../contract';

export const LINE = {lineId: 'L7', lineName: '7', headsign: 'Harbour'};
export const live = (
  stopsAway: number | null,
  etaS: number,
  rest = {},
): Arrival => ({
  ...LINE,
  tripId: 'first',
  access: 'unknown',
  stopsAway,
  etaS,
  source: 'live',
  ageS: 5,
  stale: false,
  ...rest,
});
export const scheduled = (etaS: number) =>
  live(null, etaS, {source: 'scheduled', ageS: null});
export const SECOND_BUS = live(6, 600, {tripId: 'second'});
