import type {VehicleReport} from './decodeFeed';
import {type CallForecast, callsNamed, dueAt} from './forecastRun';
import type {Run} from './liveRuns';
import type {Timetable} from './timetable';

/** An older position says little about whether a bus is still to come. */
const SEEN_WITHIN_S = 5 * 60;
/** A bus that waits longer than this to begin its trip is not yet "2 stops away". */
const SETS_OFF_WITHIN_S = 120;

export interface BusPlace extends Pick<VehicleReport, 'status' | 'reportedS'> {
  /** The position in its trip of the stop that it is at or is heading for. */
  position: number;
}

/** Where the vehicle itself last said that it was. */
export function lastSeen(
  timetable: Timetable,
  run: Run,
  nowS: number,
): BusPlace | undefined {
  const {vehicle} = run;
  if (!vehicle || nowS - vehicle.reportedS > SEEN_WITHIN_S) {
    return undefined;
  }
  const positions = callsNamed(timetable, run, vehicle);
  const {status, reportedS} = vehicle;
  return positions.length === 1
    ? {position: positions[0], status, reportedS}
    : undefined;
}

/** Trip updates tell when they time the bus's next stop, and the stop before is behind it. */
export function placeByTimes(
  timetable: Timetable,
  run: Run,
  forecasts: CallForecast[],
): BusPlace | undefined {
  const reportedS = run.report?.reportedS ?? 0;
  const position = forecasts.findIndex(
    ({basis, departureS}) => basis === 'own' && departureS > reportedS,
  );
  if (position < 0) {
    return undefined;
  }
  const next = forecasts[position];
  const due = (at: number) => dueAt(timetable, run, run.trip.firstCall + at);
  const delayS = next.arrivalS - due(position).arrivalS;
  const hasLeft = (at: number) =>
    at < 0 ||
    forecasts[at].basis === 'own' ||
    due(at).departureS + delayS <= reportedS;
  const previous = forecasts.findLastIndex(
    ({skipped}, at) => at < position && !skipped,
  );
  // A feed that times every stop to come drops each as the bus leaves it.
  const rest = forecasts.slice(position);
  const listsTheRest =
    rest.length > 1 && rest.every(one => one.basis === 'own' || one.skipped);
  return hasLeft(previous) || (listsTheRest && hasLeft(0))
    ? {position, status: 'onItsWay', reportedS}
    : undefined;
}

/** Null where the count is not known, or would mislead. */
export function stopsAway(
  {report}: Run,
  bus: BusPlace,
  forecasts: CallForecast[],
  position: number,
  nowS: number,
): number | null {
  if (
    bus.position === 0 &&
    forecasts[0].departureS > nowS + SETS_OFF_WITHIN_S
  ) {
    return null;
  }
  // A replacement may call at stops that the timetable does not have.
  if (report?.replacement) {
    return bus.position === position && bus.status !== 'onItsWay' ? 1 : null;
  }
  const next = bus.position + Number(bus.status === 'stopped');
  return forecasts.slice(next, position).filter(one => !one.skipped).length + 1;
}

/** The expected time, moved to what the timetable's running times allow from where the bus is. */
export function timeByPlace(
  timetable: Timetable,
  run: Run,
  {position, status, reportedS}: BusPlace,
  call: number,
  expectedS: number,
): number {
  const leavingNow = (from: number) =>
    reportedS +
    dueAt(timetable, run, call).arrivalS -
    dueAt(timetable, run, run.trip.firstCall + from).departureS;
  const latestS =
    position === 0
      ? Infinity
      : leavingNow(status === 'onItsWay' ? position - 1 : position);
  return Math.min(latestS, Math.max(leavingNow(position), expectedS));
}
