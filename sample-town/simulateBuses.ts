import {transit_realtime as realtime} from 'gtfs-realtime-bindings';

import {runsOn, serviceDaysAround} from '../server/src/transit/calendar';
import {SIMULATED_FEED_VERSION} from '../server/src/transit/decodeFeed';
import {dueAt} from '../server/src/transit/forecastRun';
import type {Run} from '../server/src/transit/liveRuns';
import {
  formatClock,
  runStarts,
  type Timetable,
} from '../server/src/transit/timetable';

/** Runs that start this near to now are in the feed. */
const WINDOW_S = 15 * 60;
/** Dealt to the runs in turn. */
const DELAYS_S = [0, 20, 60, 40];
const DELAY_TURN_S = 300;
const DWELL_S = 10;
const PULLING_IN_S = 15;

const {IN_TRANSIT_TO, INCOMING_AT, STOPPED_AT} =
  realtime.VehiclePosition.VehicleStopStatus;

function entitiesOf(timetable: Timetable, run: Run, nowS: number) {
  const {calls, stops} = timetable;
  const {trip, day, startS} = run;
  const delayS = DELAYS_S[Math.floor(startS / DELAY_TURN_S) % DELAYS_S.length];
  const ahead = Array.from({length: trip.endCall - trip.firstCall}, (_, i) => {
    const call = trip.firstCall + i;
    const time = dueAt(timetable, run, call).arrivalS + delayS;
    return {
      stopSequence: calls.sequence[call],
      stopId: stops[calls.stop[call]].id,
      arrival: {time},
      departure: {time: time + DWELL_S},
    };
  }).filter(({departure}) => departure.time > nowS);
  if (ahead.length === 0) {
    return [];
  }
  const descriptor = {
    tripId: trip.id,
    startDate: String(day.number),
    startTime: formatClock(startS),
  };
  const id = Object.values(descriptor).join(' ');
  const inS = ahead[0].arrival.time - nowS;
  const vehicle = {
    trip: descriptor,
    currentStopSequence: ahead[0].stopSequence,
    stopId: ahead[0].stopId,
    currentStatus:
      inS <= 0 ? STOPPED_AT : inS <= PULLING_IN_S ? INCOMING_AT : IN_TRANSIT_TO,
  };
  const hasSetOff = day.startS + startS + delayS <= nowS;
  return [
    {id, tripUpdate: {trip: descriptor, stopTimeUpdate: ahead}},
    ...(hasSetOff ? [{id: `${id} bus`, vehicle}] : []),
  ];
}

/** A GTFS-Realtime message in which the timetable's buses run, some a little late. */
export function simulateBuses(timetable: Timetable, nowMs: number): Uint8Array {
  const nowS = Math.floor(nowMs / 1000);
  const entity = serviceDaysAround(timetable, nowMs).flatMap(day => {
    const clockS = nowS - day.startS;
    return timetable.trips
      .filter(trip => runsOn(timetable.services[trip.service], day))
      .flatMap(trip =>
        runStarts(
          timetable,
          trip,
          clockS - WINDOW_S,
          clockS + WINDOW_S,
        ).flatMap(startS => entitiesOf(timetable, {trip, day, startS}, nowS)),
      );
  });
  const header = {
    gtfsRealtimeVersion: '2.0',
    timestamp: nowS,
    feedVersion: SIMULATED_FEED_VERSION,
  };
  return realtime.FeedMessage.encode({header, entity}).finish();
}
