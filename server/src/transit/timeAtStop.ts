import {type Arrival, BUS_STALE_AFTER_S} from '@navmap/core';

import {type CallForecast, dueAt, forecastRun} from './forecastRun';
import type {Run} from './liveRuns';
import type {Timetable} from './timetable';
import {type BusPlace, whereIsBus} from './whereIsBus';

/** Older live times are worth less than the timetable. */
const FORGET_AFTER_S = 15 * 60;
/** A bus that was last heard of on its way stays listed this long past its time. */
const OVERDUE_S = 60;
/** A bus that waits longer than this to begin its trip is not yet "2 stops away". */
const SETS_OFF_WITHIN_S = 120;

type Timing = Pick<Arrival, 'etaS' | 'stopsAway' | 'source' | 'ageS' | 'stale'>;

const secondsUntil = (timeS: number, nowS: number) =>
  Math.max(0, Math.round(timeS - nowS));

/** When a run will be at one of its calls. Undefined where it has left, or will not come. */
export function timeAtStop(
  timetable: Timetable,
  run: Run,
  call: number,
  nowS: number,
): Timing | undefined {
  const position = call - run.trip.firstCall;
  // At its first stop, a bus may stand with its doors shut until it is time to go.
  const boardingS = (times: {arrivalS: number; departureS: number}) =>
    position === 0 ? times.departureS : times.arrivalS;
  const due = dueAt(timetable, run, call);
  const scheduled: Timing | undefined =
    due.departureS < nowS
      ? undefined
      : {
          etaS: secondsUntil(boardingS(due), nowS),
          stopsAway: null,
          source: 'scheduled',
          ageS: null,
          stale: false,
        };
  const {report, vehicle} = run;
  if (!report && !vehicle) {
    return scheduled;
  }

  const forecasts = forecastRun(timetable, run);
  const here = forecasts[position];
  const bus = whereIsBus(timetable, run, forecasts, nowS);
  if (report?.cancelled || here.skipped || (bus && bus.position > position)) {
    return undefined;
  }
  if (!report || here.basis === 'timetable') {
    // An early bus may be due at a later stop before the timetable has it here.
    const isBeyond = forecasts
      .slice(position + 1)
      .some(({basis, arrivalS}) => basis === 'own' && arrivalS < due.arrivalS);
    return isBeyond ? undefined : scheduled;
  }
  if (nowS - report.reportedS > FORGET_AFTER_S) {
    return scheduled;
  }
  const hasLeft = bus
    ? nowS > Math.max(here.departureS, bus.reportedS) + OVERDUE_S
    : here.departureS <= report.reportedS || nowS > here.departureS + OVERDUE_S;
  if (hasLeft) {
    return undefined;
  }
  const oldestS = Math.min(report.reportedS, bus?.reportedS ?? Infinity);
  const ageS = secondsUntil(nowS, oldestS);
  return {
    etaS: secondsUntil(boardingS(here), nowS),
    stopsAway: bus ? stopsAway(bus, forecasts, position, nowS) : null,
    source: 'live',
    ageS,
    stale: ageS > BUS_STALE_AFTER_S,
  };
}

function stopsAway(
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
  const before = forecasts.slice(bus.position + Number(bus.stopped), position);
  return before.filter(({skipped}) => !skipped).length + 1;
}
