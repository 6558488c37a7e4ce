import type {
  Arrival,
  ArrivalsAnswer,
  BusStopsAnswer,
  LatLng,
} from '@navmap/core';
import {groupBy} from '@navmap/engine';

import {
  hasRunOut,
  runsOn,
  type ServiceDay,
  serviceDaysAround,
} from './calendar';
import type {NoServiceAlert} from './decodeFeed';
import {createRunMatcher, type Run} from './liveRuns';
import {hasNoService} from './noService';
import {createStopFinder, type StopPlaces} from './stopsNear';
import {timeAtStop} from './timeAtStop';
import {formatClock, runStarts, type Timetable, type Trip} from './timetable';
import type {BusFeed, FeedState} from './watchBusFeed';

/** Far enough for the first bus of the morning, and short of the same trip a day later. */
const LOOK_AHEAD_S = 18 * 3600;
/** For each line and destination. */
const NEXT_BUSES = 3;
const MINUTE_MS = 60_000;

type Boardings = Record<number, Arrival['boarding']>;
const BY_ROUTE_TYPE: Boardings = {712: 'school', 715: 'book'};
const BY_PICKUP_TYPE: Boardings = {2: 'book', 3: 'hail'};

interface BusService {
  stopsNear(from: LatLng): BusStopsAnswer;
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
  alerts: NoServiceAlert[];
}

export function createBusService(
  timetable: Timetable | undefined,
  feed: Pick<BusFeed, 'current'>,
  now: () => number = Date.now,
  places?: StopPlaces,
): BusService {
  if (!timetable) {
    return {
      stopsNear: () => ({stops: [], noTimetable: true}),
      arrivals: () => undefined,
    };
  }
  const stopsById = new Map(timetable.stops.map(stop => [stop.id, stop]));
  const matchRuns = createRunMatcher(timetable);
  let moment: Moment | undefined;

  const momentAt = (nowMs: number): Moment => {
    const minute = Math.floor(nowMs / MINUTE_MS);
    const state = feed.current();
    if (moment?.minute !== minute || moment.state !== state) {
      const days = serviceDaysAround(timetable, nowMs);
      const runOut = hasRunOut(timetable, nowMs);
      const liveRuns = matchRuns(state.reports, days);
      const alerts = state.reports.flatMap(({noService}) => noService);
      moment = {minute, state, days, runOut, liveRuns, alerts};
    }
    return moment;
  };

  return {
    stopsNear: createStopFinder(timetable, places),

    arrivals(stopId) {
      const stop = stopsById.get(stopId);
      if (!stop) {
        return undefined;
      }
      const nowMs = now();
      const current = momentAt(nowMs);
      const due = [...stop.boardings].flatMap(call =>
        arrivalsOfCall(timetable, call, current, nowMs / 1000),
      );
      const arrivals = nextBuses(
        due.filter(({runs}) => runs).map(({arrival}) => arrival),
      );
      // Only where one of the buses that she would have been shown is missing.
      const withdrawn = new Set(
        due.filter(({runs}) => !runs).map(({arrival}) => arrival),
      );
      const noService = nextBuses(due.map(({arrival}) => arrival))
        .filter(arrival => withdrawn.has(arrival))
        .map(({lineName}) => lineName);
      return {
        arrivals,
        ...(noService.length > 0 && {noService: [...new Set(noService)]}),
        timetableEnded: current.runOut && arrivals.length === 0,
        feed: current.state.status,
      };
    },
  };
}

function arrivalsOfCall(
  timetable: Timetable,
  call: number,
  {days, liveRuns, alerts, state}: Moment,
  nowS: number,
): {arrival: Arrival; runs: boolean}[] {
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
        .slice(0, alerts.length > 0 ? Infinity : NEXT_BUSES);
    });
  return [...live, ...timetabled].flatMap(run => {
    const timing = timeAtStop(timetable, run, call, nowS);
    if (!timing || timing.etaS > LOOK_AHEAD_S) {
      return [];
    }
    const {
      pickup = calls.pickup?.[call],
      headsign = headsigns[calls.headsign[call]],
      atStop,
      ...time
    } = timing;
    const line = lines[trip.line];
    const boarding =
      BY_ROUTE_TYPE[line.type ?? 0] ?? BY_PICKUP_TYPE[pickup ?? 0];
    const arrival: Arrival = {
      lineId: line.id,
      lineName: line.name,
      headsign,
      tripId: trip.frequencies
        ? `${trip.id}@${formatClock(run.startS)}`
        : trip.id,
      access:
        run.vehicle?.access ?? run.report?.access ?? trip.access ?? 'unknown',
      ...(boarding && {boarding}),
      ...(atStop && state.status !== 'down' && {atStop}),
      ...time,
    };
    const timeS = nowS + time.etaS;
    return {arrival, runs: !hasNoService(timetable, alerts, run, call, timeS)};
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
