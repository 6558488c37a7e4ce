import {Numbering} from '../Numbering';
import type {Header, Row} from '../table/Row';
import {type ById, clockIn, lookUp, optionIn} from './cells';
import {BLANK, completeTimes} from './completeTimes';
import {KNOCK_ON} from './Faults';
import type {FeedArchive} from './FeedArchive';
import type {FeedStop, FeedStops} from './readStops';
import type {FeedTrip} from './readTrips';

const TABLE = 'stop_times';
const MAX_CALLS = 12_000_000;
const MAX_SEQUENCE = 2 ** 32 - 1;
const PICKUP_TYPES_UP_TO = 3;

// prettier-ignore
const COLUMNS = ['trip', 'stop', 'sequence', 'arrivalS', 'departureS', 'headsign', 'pickup', 'row'] as const;
type Columns = Record<(typeof COLUMNS)[number], Uint32Array>;

const eachColumn = (make: (name: keyof Columns) => Uint32Array) =>
  Object.fromEntries(COLUMNS.map(name => [name, make(name)])) as Columns;

/** Where one of the two is given, it stands for both. */
function timesIn(row: Row): [arrivalS: number, departureS: number] {
  const [arrivalS, departureS] = ['arrival_time', 'departure_time'].map(
    column => (row.cell(column) ? clockIn(row, column) : undefined),
  );
  return [arrivalS ?? departureS ?? BLANK, departureS ?? arrivalS ?? BLANK];
}

/** The bus rows that can be read, as they stand in the file. */
async function readRows(
  feed: FeedArchive,
  feedTrips: ById<FeedTrip | null>,
  feedStops: FeedStops,
) {
  const trips = new Numbering<FeedTrip>();
  const stops = new Numbering<FeedStop>();
  const headsigns = new Numbering<string>();
  /** For each trip with rows left out, the lowest `stop_sequence` among them. */
  const firstLost = new Map<FeedTrip, number>();
  let read = eachColumn(() => new Uint32Array(1024));
  let count = 0;
  let otherRows = 0;
  let header: Header | undefined;

  function add(row: Row, trip: FeedTrip) {
    if (count === read.trip.length) {
      read = eachColumn(name => {
        const grown = new Uint32Array(2 * count);
        grown.set(read[name]);
        return grown;
      });
    }
    header = row.header;
    [read.arrivalS[count], read.departureS[count]] = timesIn(row);
    read.sequence[count] = row.integer('stop_sequence', 0, MAX_SEQUENCE);
    read.pickup[count] = optionIn(row, 'pickup_type', PICKUP_TYPES_UP_TO);
    read.stop[count] = stops.indexOf(feedStops.stopOf(row));
    read.trip[count] = trips.indexOf(trip);
    read.headsign[count] = headsigns.indexOf(
      feed.faults.text(TABLE, row, 'stop_headsign') || trip.headsign,
    );
    return (read.row[count++] = row.number);
  }

  const rows = await feed.read(TABLE, row => {
    const trip = lookUp(row, 'trip_id', feedTrips, 'trips.txt');
    // A ride on demand has a window of time in place of a timetable.
    if (!trip || row.cell('start_pickup_drop_off_window')) {
      otherRows++;
    } else if (count === MAX_CALLS) {
      feed.fail(`It has more than ${MAX_CALLS} bus stop times, the limit.`);
    } else if (!feed.faults.attempt(TABLE, () => add(row, trip))) {
      const sequence = Number(row.cell('stop_sequence')) || 0;
      firstLost.set(trip, Math.min(sequence, firstLost.get(trip) ?? Infinity));
    }
  });
  const busRows = rows - otherRows;
  return {read, count, busRows, header, trips, stops, headsigns, firstLost};
}

/** The usable bus rows of stop_times.txt, by trip and then in order, with every time filled in. */
export async function readCalls(
  feed: FeedArchive,
  feedTrips: ById<FeedTrip | null>,
  feedStops: FeedStops,
) {
  const {faults} = feed;
  const {read, count, header, firstLost, ...found} = await readRows(
    feed,
    feedTrips,
    feedStops,
  );
  const fault = (call: number, column: string, cause: string) =>
    header!.fault(column, cause, read.row[call]);
  const isRepeat = (call: number, at: number, own: number[]) =>
    at > 0 &&
    COLUMNS.every(
      name => name === 'row' || read[name][call] === read[name][own[at - 1]],
    );
  const isTimed = (call: number) => read.arrivalS[call] !== BLANK;

  /** None where its times cannot be trusted. */
  function usableCalls(trip: FeedTrip, all: number[]): number[] {
    const [first, last] = [all.findIndex(isTimed), all.findLastIndex(isTimed)];
    const own = all.slice(first, last + 1);
    if (own.length < all.length) {
      const untimed = all[first === 0 ? last + 1 : 0];
      const cause = "A trip's first and last stops need a time.";
      faults.add(
        TABLE,
        fault(untimed, 'arrival_time', cause),
        all.length - own.length,
      );
      firstLost.set(
        trip,
        Math.min(read.sequence[untimed], firstLost.get(trip) ?? Infinity),
      );
    }
    function checked() {
      // Its runs are timed from its first stop.
      if (
        trip.frequencies &&
        (firstLost.get(trip) ?? Infinity) <= read.sequence[own[0]]
      ) {
        throw KNOCK_ON;
      }
      completeTimes(read, own, found.stops.values, fault);
      return own;
    }
    return own.length > 1
      ? (faults.attempt(TABLE, checked, own.length) ?? [])
      : [];
  }

  const order = new Uint32Array(count)
    .map((_, i) => i)
    .sort(
      (a, b) =>
        read.trip[a] - read.trip[b] || read.sequence[a] - read.sequence[b],
    );
  let next = 0;
  let endCall = 0;
  const trips = found.trips.values.flatMap((trip, index) => {
    const all = [];
    while (next < count && read.trip[order[next]] === index) {
      all.push(order[next++]);
    }
    const own = usableCalls(
      trip,
      all.filter((...each) => !isRepeat(...each)),
    );
    const firstCall = endCall;
    // What is kept closes up over what is not.
    order.set(own, firstCall);
    endCall += own.length;
    return own.length > 0
      ? {...trip, firstCall, endCall, hasGaps: firstLost.has(trip)}
      : [];
  });
  feed.refuseExcess('stops', feedStops.countCalledAt());
  feed.refuseExcess(TABLE, found.busRows);
  if (trips.length === 0) {
    feed.refuse(
      faults.leftOut
        ? 'None of its bus trips can be used.'
        : 'It has no bus trips. Trams, trains and ferries are not read.',
    );
  }

  const calls = eachColumn(name =>
    order.subarray(0, endCall).map(i => read[name][i]),
  );
  trips.forEach((trip, index) =>
    calls.trip.fill(index, trip.firstCall, trip.endCall),
  );
  return {calls, trips, stops: found.stops.values, headsigns: found.headsigns};
}
