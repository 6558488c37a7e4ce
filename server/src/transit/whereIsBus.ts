import {BUS_STALE_AFTER_S} from '@navmap/core';

import {type CallForecast, callsNamed, dueAt} from './forecastRun';
import type {Run} from './liveRuns';
import type {Timetable} from './timetable';

export interface BusPlace {
  /** The position in its trip of the stop that it is at or is heading for. */
  position: number;
  stopped: boolean;
  reportedS: number;
}

function fromVehicle(timetable: Timetable, run: Run, nowS: number) {
  const {vehicle} = run;
  if (!vehicle || nowS - vehicle.reportedS > BUS_STALE_AFTER_S) {
    return undefined;
  }
  const positions = callsNamed(timetable, run, vehicle);
  const {stopped, reportedS} = vehicle;
  return positions.length === 1
    ? {position: positions[0], stopped, reportedS}
    : undefined;
}

/** Trip updates tell when they time the bus's next stop, and the stop before is behind it. */
function fromTimes(timetable: Timetable, run: Run, forecasts: CallForecast[]) {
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
    ? {position, stopped: false, reportedS}
    : undefined;
}

/** Undefined where the feed does not tell. */
export function whereIsBus(
  timetable: Timetable,
  run: Run,
  forecasts: CallForecast[],
  nowS: number,
): BusPlace | undefined {
  return (
    fromVehicle(timetable, run, nowS) ?? fromTimes(timetable, run, forecasts)
  );
}
