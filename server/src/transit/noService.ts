import type {NoServiceAlert, Selector} from './decodeFeed';
import type {Run} from './liveRuns';
import type {Timetable} from './timetable';

/** All that a selector names must hold. What the timetable does not record is not compared. */
function selects(
  {lines, stops, calls}: Timetable,
  selector: Selector,
  {trip, day, startS}: Run,
  call: number,
): boolean {
  const line = lines[trip.line];
  const {id, stationId} = stops[calls.stop[call]];
  const compared = [
    [selector.agencyId, line.agencyId],
    [selector.routeType, line.type],
    [selector.lineId, line.id],
    [selector.direction, trip.direction],
    [selector.tripId, trip.id],
    [selector.day, day.number],
    [
      selector.startS,
      trip.frequencies || !selector.tripId ? startS : undefined,
    ],
    [selector.stopId, selector.stopId === stationId ? stationId : id],
  ].filter(pair => !pair.includes(undefined));
  return compared.length > 0 && compared.every(([named, own]) => named === own);
}

/** Whether an alert takes away this call of a run, which would be at `timeS`. */
export function hasNoService(
  timetable: Timetable,
  alerts: NoServiceAlert[],
  run: Run,
  call: number,
  timeS: number,
): boolean {
  return alerts.some(
    ({periods, selectors}) =>
      (periods.length === 0 ||
        periods.some(({fromS, toS}) => timeS >= fromS && timeS < toS)) &&
      selectors.some(selector => selects(timetable, selector, run, call)),
  );
}
