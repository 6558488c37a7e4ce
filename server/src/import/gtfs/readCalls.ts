import {distanceM} from '@navmap/core';

import {Numbering} from '../Numbering';
import type {Header, Row} from '../table/Row';
import {clockIn, lookUp, optionIn} from './cells';
import type {FeedArchive} from './FeedArchive';
import type {FeedStop, FeedStops} from './readStops';
import type {FeedTrip} from './readTrips';

const MAX_CALLS = 12_000_000;
const MAX_SEQUENCE = 2 ** 32 - 1;
const BLANK = 2 ** 32 - 1;
const NO_PICKUP = 1;
const PICKUP_TYPES_UP_TO = 3;

// prettier-ignore
const COLUMNS = ['trip', 'stop', 'sequence', 'arrivalS', 'departureS', 'headsign', 'pickup', 'row'] as const;
type Columns = Record<(typeof COLUMNS)[number], Uint32Array>;

const eachColumn = (make: (name: keyof Columns) => Uint32Array) =>
  Object.fromEntries(COLUMNS.map(name => [name, make(name)])) as Columns;

/** The bus rows of stop_times.txt, by trip and then in order, with every time filled in. */
export async function readCalls(
  feed: FeedArchive,
  feedTrips: Map<string, FeedTrip | null>,
  feedStops: FeedStops,
) {
  const trips = new Numbering<FeedTrip>();
  const stopRows = new Numbering<Row>();
  const headsigns = new Numbering<string>();
  let read = eachColumn(() => new Uint32Array(1024));
  let count = 0;
  let header: Header | undefined;

  await feed.read('stop_times', row => {
    const trip = lookUp(row, 'trip_id', feedTrips, 'trips.txt');
    // A ride on demand has a window of time in place of a timetable.
    if (!trip || row.cell('start_pickup_drop_off_window')) {
      return;
    }
    if (count === MAX_CALLS) {
      feed.fail(`It has more than ${MAX_CALLS} bus stop times, the limit.`);
    }
    if (count === read.trip.length) {
      read = eachColumn(name => {
        const grown = new Uint32Array(2 * count);
        grown.set(read[name]);
        return grown;
      });
    }
    const [arrivalS, departureS] = timesIn(row);
    header = row.header;
    read.trip[count] = trips.indexOf(trip);
    read.stop[count] = stopRows.indexOf(feedStops.rowOf(row));
    read.sequence[count] = row.integer('stop_sequence', 0, MAX_SEQUENCE);
    read.arrivalS[count] = arrivalS;
    read.departureS[count] = departureS;
    read.headsign[count] = headsigns.indexOf(
      row.text('stop_headsign') || trip.headsign,
    );
    read.pickup[count] = Number(
      optionIn(row, 'pickup_type', PICKUP_TYPES_UP_TO) !== NO_PICKUP,
    );
    read.row[count++] = row.number;
  });
  if (!header) {
    feed.fail('It has no bus trips. Trams, trains and ferries are not read.');
  }

  const order = new Uint32Array(count)
    .map((_, i) => i)
    .sort(
      (a, b) =>
        read.trip[a] - read.trip[b] || read.sequence[a] - read.sequence[b],
    );
  const calls = eachColumn(name => order.map(i => read[name][i]));
  const stops = stopRows.values.map(feedStops.stopIn);
  let endCall = 0;
  const spans = trips.values.map((trip, index) => {
    const firstCall = endCall;
    while (calls.trip[endCall] === index) {
      endCall++;
    }
    completeTimes(calls, firstCall, endCall, stops, header!);
    return {...trip, firstCall, endCall};
  });
  return {calls, stops, trips: spans, headsigns};
}

/** Where one of the two is given, it stands for both. */
function timesIn(row: Row): [arrivalS: number, departureS: number] {
  const [arrivalS, departureS] = ['arrival_time', 'departure_time'].map(
    column => (row.cell(column) ? clockIn(row, column) : undefined),
  );
  return [arrivalS ?? departureS ?? BLANK, departureS ?? arrivalS ?? BLANK];
}

function completeTimes(
  calls: Columns,
  firstCall: number,
  endCall: number,
  stops: FeedStop[],
  header: Header,
): void {
  const {arrivalS, departureS, sequence} = calls;
  let timed = firstCall;
  for (let call = firstCall; call < endCall; call++) {
    const fail = (column: string, cause: string) => {
      throw header.fault(column, cause, calls.row[call]);
    };
    if (call > firstCall && sequence[call] === sequence[call - 1]) {
      fail('stop_sequence', `The trip has number ${sequence[call]} twice.`);
    }
    if (arrivalS[call] === BLANK) {
      if (call === firstCall || call === endCall - 1) {
        fail('arrival_time', "A trip's first and last stops need a time.");
      }
      continue;
    }
    if (departureS[call] < arrivalS[call]) {
      fail('departure_time', 'It is before arrival_time.');
    }
    if (call > firstCall && arrivalS[call] < departureS[timed]) {
      fail(
        'arrival_time',
        'It is before the bus leaves an earlier stop. After midnight, count on from 24:00:00.',
      );
    }
    if (call > timed + 1) {
      interpolate(calls, timed, call, stops);
    }
    timed = call;
  }
}

/** Shares the time between two timed calls among the stops in between, by distance. */
function interpolate(
  {stop, arrivalS, departureS}: Columns,
  from: number,
  to: number,
  stops: FeedStop[],
): void {
  const travelledM = [0];
  for (let call = from; call < to; call++) {
    const legM = distanceM(stops[stop[call]], stops[stop[call + 1]]);
    travelledM.push(travelledM.at(-1)! + legM);
  }
  const secondsPerMetre =
    (arrivalS[to] - departureS[from]) / (travelledM.at(-1) || 1);
  for (let call = from + 1; call < to; call++) {
    arrivalS[call] = departureS[call] =
      departureS[from] + Math.round(travelledM[call - from] * secondsPerMetre);
  }
}
