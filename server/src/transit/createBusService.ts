import {
  type Arrival,
  type ArrivalsAnswer,
  type BusStop,
  distanceM,
  type LatLng,
} from '@navmap/core';
import {groupBy, PointIndex} from '@navmap/engine';

import {
  hasRunOut,
  runsOn,
  type ServiceDay,
  serviceDaysAround,
} from './calendar';
import {createRunMatcher, type Run} from './liveRuns';
import {timeAtStop} from './timeAtStop';
import {formatClock, runStarts, type Timetable, type Trip} from './timetable';
import type {BusFeed, FeedState} from './watchBusFeed';

const STOPS_RADIUS_M = 1000;
const MAX_STOPS = 20;
/** Far enough for the first bus of the morning, and short of the same trip a day later. */
const LOOK_AHEAD_S = 18 * 3600;
/** For each line and destination. */
const NEXT_BUSES = 3;
const MINUTE_MS = 60_000;

export interface BusService {
  /** Nearest first, and only those where a traveller can get on. */
  stopsNear(from: LatLng): BusStop[];
  /** Soonest first. Undefined for an unknown stop. */
  arrivals(stopId: string): ArrivalsAnswer | undefined;
}

/** What every request within one minute and one poll of the feed has in common. */
interface Moment {
  minute: number;
  state: FeedState;
  days: ServiceDay[];
  runOut: boolean;
  liveRuns: Map<Trip, Run[]>;
}

export function createBusService(
  timetable: Timetable | undefined,
  feed: Pick<BusFeed, 'current'>,
  now: () => number = Date.now,
): BusService {
  if (!timetable) {
    return {stopsNear: () => [], arrivals: () => undefined};
  }
  const stopsById = new Map(timetable.stops.map(stop => [stop.id, stop]));
  const stopIndex = new PointIndex(
    timetable.stops.filter(stop => stop.boardings.length > 0),
  );
  const matchRuns = createRunMatcher(timetable);
  let moment: Moment | undefined;

  const momentAt = (nowMs: number): Moment => {
    const minute = Math.floor(nowMs / MINUTE_MS);
    const state = feed.current();
    if (moment?.minute !== minute || moment.state !== state) {
      const days = serviceDaysAround(timetable, nowMs);
      const runOut = hasRunOut(timetable, nowMs);
      const liveRuns = matchRuns(state.reports, days);
      moment = {minute, state, days, runOut, liveRuns};
    }
    return moment;
  };

  return {
    stopsNear: from =>
      stopIndex
        .within(from, STOPS_RADIUS_M)
        .slice(0, MAX_STOPS)
        .map(({boardings: _boardings, ...stop}) => ({
          ...stop,
          distanceM: Math.round(distanceM(from, stop)),
        })),

    arrivals(stopId) {
      const stop = stopsById.get(stopId);
      if (!stop) {
        return undefined;
      }
      const nowMs = now();
      const current = momentAt(nowMs);
      const arrivals = nextBuses(
        [...stop.boardings].flatMap(call =>
          arrivalsOfCall(timetable, call, current, nowMs / 1000),
        ),
      );
      return {
        arrivals,
        timetableEnded: current.runOut && arrivals.length === 0,
        feed: current.state.status,
      };
    },
  };
}

function arrivalsOfCall(
  timetable: Timetable,
  call: number,
  {days, liveRuns}: Moment,
  nowS: number,
): Arrival[] {
  const {calls, trips, lines, services, headsigns} = timetable;
  const trip = trips[calls.trip[call]];
  const live = liveRuns.get(trip) ?? [];
  const rideS = calls.departureS[call] - calls.departureS[trip.firstCall];
  const timetabled = days
    .filter(day => runsOn(services[trip.service], day))
    .flatMap(day => {
      const fromS = nowS - day.startS - rideS;
      return runStarts(timetable, trip, fromS, fromS + LOOK_AHEAD_S)
        .map((startS): Run => ({trip, day, startS}))
        .filter(run => !live.some(other => takesPlaceOf(other, run)))
        .slice(0, NEXT_BUSES);
    });
  return [...live, ...timetabled].flatMap(run => {
    const timing = timeAtStop(timetable, run, call, nowS);
    return timing && timing.etaS <= LOOK_AHEAD_S
      ? {
          lineId: lines[trip.line].id,
          lineName: lines[trip.line].name,
          headsign: headsigns[calls.headsign[call]],
          tripId: trip.frequencies
            ? `${trip.id}@${formatClock(run.startS)}`
            : trip.id,
          ...timing,
        }
      : [];
  });
}

/** Buses that keep to a gap leave when they can, so a live one stands for the timetabled one nearest to it. */
function takesPlaceOf(live: Run, timetabled: Run): boolean {
  const period = timetabled.trip.frequencies?.find(
    ({startS, endS}) => timetabled.startS >= startS && timetabled.startS < endS,
  );
  const slackS = period && !period.exact ? period.headwayS / 2 : 0;
  return (
    live.day === timetabled.day &&
    Math.abs(live.startS - timetabled.startS) <= slackS
  );
}

function nextBuses(arrivals: Arrival[]): Arrival[] {
  const bySoonest = (a: Arrival, b: Arrival) => a.etaS - b.etaS;
  // A bus that passes twice on a loop is listed for its next visit.
  const once = [
    ...groupBy(arrivals.sort(bySoonest), ({tripId}) => tripId).values(),
  ].map(([next]) => next);
  return [...groupBy(once, one => `${one.lineId}\n${one.headsign}`).values()]
    .flatMap(buses => buses.slice(0, NEXT_BUSES))
    .sort(bySoonest);
}
