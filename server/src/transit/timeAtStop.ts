import {type Arrival, BUS_STALE_AFTER_S} from '@navmap/core';

import {type CallForecast, dueAt, forecastRun} from './forecastRun';
import type {Run} from './liveRuns';
import {NO_PICKUP, type Timetable} from './timetable';
import {
  type BusPlace,
  lastSeen,
  placeByTimes,
  stopsAway,
  timeByPlace,
} from './whereIsBus';

/** Older live times are worth less than the timetable. */
const FORGET_AFTER_S = 15 * 60;
/** A bus that was last heard of on its way stays listed this long past its time. */
const OVERDUE_S = 60;
/** A bus that stood at the stop longer ago than this may have left. */
const AT_STOP_FOR_S = 30;

type Timing = Pick<
  Arrival,
  'etaS' | 'stopsAway' | 'atStop' | 'source' | 'ageS' | 'stale'
> &
  Pick<CallForecast, 'pickup' | 'headsign'>;

const secondsUntil = (timeS: number, nowS: number) =>
  Math.max(0, Math.round(timeS - nowS));

/** When a run will be at one of its calls. Undefined where it has left, will not come, or will not pick up. */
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
    due.departureS < nowS || run.report?.replacement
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

  const isWithin = (seconds: number, heard?: {reportedS: number}) =>
    heard !== undefined && nowS - heard.reportedS <= seconds;
  const forecasts = forecastRun(timetable, run);
  const here = forecasts[position];
  const seen = lastSeen(timetable, run, nowS);
  const fresh = isWithin(BUS_STALE_AFTER_S, seen) ? seen : undefined;
  const bus = fresh ?? placeByTimes(timetable, run, forecasts);
  if (
    report?.cancelled ||
    here.skipped ||
    here.pickup === NO_PICKUP ||
    (vehicle?.takesNobody && isWithin(FORGET_AFTER_S, vehicle)) ||
    Math.max(bus?.position ?? 0, seen?.position ?? 0) > position
  ) {
    return undefined;
  }

  const away = bus ? stopsAway(run, bus, forecasts, position, nowS) : null;
  function live(timeS: number, reportedS: number): Timing {
    const ageS = secondsUntil(nowS, reportedS);
    const atStop =
      away !== null &&
      fresh?.position === position &&
      fresh.status !== 'onItsWay' &&
      isWithin(AT_STOP_FOR_S, fresh);
    return {
      etaS: secondsUntil(timeS, nowS),
      stopsAway: away,
      ...(atStop && {atStop}),
      source: 'live',
      ageS,
      stale: ageS > BUS_STALE_AFTER_S,
    };
  }
  const byPlace = (place: BusPlace) =>
    live(
      timeByPlace(timetable, run, place, call, boardingS(here)),
      place.reportedS,
    );

  function timing(): Timing | undefined {
    const timed =
      here.basis !== 'timetable' && isWithin(FORGET_AFTER_S, report) && report;
    const holds =
      timed &&
      isWithin(BUS_STALE_AFTER_S, timed) &&
      here.departureS >= (fresh?.reportedS ?? 0);
    if (fresh && !holds && away !== null) {
      return byPlace(fresh);
    }
    if (!timed) {
      return isBeyond(forecasts, position, due.arrivalS)
        ? undefined
        : (scheduled ?? (seen && byPlace(seen)));
    }
    const hasLeft = bus
      ? !fresh && nowS > Math.max(here.departureS, bus.reportedS) + OVERDUE_S
      : here.departureS <= timed.reportedS ||
        nowS > here.departureS + OVERDUE_S;
    if (hasLeft) {
      // Unless it was seen before the stop when it should have been gone.
      return seen &&
        seen.reportedS >= Math.min(here.departureS, timed.reportedS)
        ? byPlace(seen)
        : undefined;
    }
    const oldestS = Math.min(timed.reportedS, bus?.reportedS ?? Infinity);
    return live(boardingS(here), oldestS);
  }
  const found = timing();
  return found && {...found, pickup: here.pickup, headsign: here.headsign};
}

/** An early bus may be due at a later stop before the timetable has it here. */
const isBeyond = (forecasts: CallForecast[], position: number, dueS: number) =>
  forecasts
    .slice(position + 1)
    .some(({basis, arrivalS}) => basis === 'own' && arrivalS < dueS);
