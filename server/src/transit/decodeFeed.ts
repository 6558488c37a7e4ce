import bindings, {
  type transit_realtime as realtime,
} from 'gtfs-realtime-bindings';

import {type DayNumber, parseClock} from './timetable';

/** A feed whose header gives this as its version is shown to travellers as simulated. */
export const SIMULATED_FEED_VERSION = 'simulated';

// The package is CommonJS, so Node offers only its default export.
const {FeedMessage, TripDescriptor, TripUpdate, VehiclePosition} =
  bindings.transit_realtime;
const TripState = TripDescriptor.ScheduleRelationship;
const StopState = TripUpdate.StopTimeUpdate.ScheduleRelationship;

/** How the feed names one run of a trip. */
export interface RunName {
  tripId?: string;
  lineId?: string;
  direction?: number;
  day?: DayNumber;
  startS?: number;
}

export interface StopName {
  sequence?: number;
  stopId?: string;
}

export interface Forecast {
  /** Unix time. It overrules `delayS`. */
  timeS?: number;
  delayS?: number;
}

export interface StopReport extends StopName {
  skipped: boolean;
  noData: boolean;
  /** Where the bus will call instead. */
  movedTo?: string;
  arrival: Forecast;
  departure: Forecast;
}

export interface TripReport {
  run: RunName;
  reportedS: number;
  cancelled: boolean;
  delayS?: number;
  stops: StopReport[];
}

export interface VehicleReport extends StopName {
  run: RunName;
  reportedS: number;
  /** False while it is on its way to that stop. */
  stopped: boolean;
}

export interface FeedReports {
  simulated: boolean;
  trips: TripReport[];
  vehicles: VehicleReport[];
}

/** The bindings read an unset number as 0, through the prototype, and 0 is a real delay or sequence. */
function setNumber<T extends object>(
  message: T | null | undefined,
  field: keyof T,
): number | undefined {
  return message && Object.hasOwn(message, field)
    ? Number(message[field])
    : undefined;
}

const runName = (trip: realtime.ITripDescriptor): RunName => ({
  tripId: trip.tripId || undefined,
  lineId: trip.routeId || undefined,
  direction: setNumber(trip, 'directionId'),
  day: Number(trip.startDate) || undefined,
  startS: parseClock(trip.startTime ?? ''),
});

const forecast = (event?: realtime.TripUpdate.IStopTimeEvent | null) => ({
  timeS: setNumber(event, 'time') || undefined,
  delayS: setNumber(event, 'delay'),
});

const stopReport = (stop: realtime.TripUpdate.IStopTimeUpdate): StopReport => ({
  sequence: setNumber(stop, 'stopSequence'),
  stopId: stop.stopId || undefined,
  skipped: stop.scheduleRelationship === StopState.SKIPPED,
  noData: stop.scheduleRelationship === StopState.NO_DATA,
  movedTo: stop.stopTimeProperties?.assignedStopId || undefined,
  arrival: forecast(stop.arrival),
  departure: forecast(stop.departure),
});

const CANCELLED = [TripState.CANCELED, TripState.DELETED];
/** An extra bus may borrow a timetabled trip's id, and says nothing about that trip. */
const EXTRA = [TripState.ADDED, TripState.DUPLICATED, TripState.NEW];

/** Throws where the bytes are not a whole GTFS-Realtime feed. */
export function decodeFeed(bytes: Uint8Array, fetchedS: number): FeedReports {
  const {header, entity} = FeedMessage.decode(bytes);
  // A report is never fresher than the feed that holds it, whatever a wrong clock says.
  const feedS = Math.min(fetchedS, Number(header.timestamp) || Infinity);
  const reportedS = ({timestamp}: {timestamp?: unknown}) =>
    Math.min(feedS, Number(timestamp) || Infinity);
  const isTimetabled = (trip: realtime.ITripDescriptor) =>
    !EXTRA.includes(trip.scheduleRelationship!);

  const reports: FeedReports = {
    simulated: header.feedVersion === SIMULATED_FEED_VERSION,
    trips: [],
    vehicles: [],
  };
  for (const {tripUpdate, vehicle} of entity.filter(one => !one.isDeleted)) {
    if (tripUpdate && isTimetabled(tripUpdate.trip)) {
      reports.trips.push({
        run: runName(tripUpdate.trip),
        reportedS: reportedS(tripUpdate),
        cancelled: CANCELLED.includes(tripUpdate.trip.scheduleRelationship!),
        delayS: setNumber(tripUpdate, 'delay'),
        stops: tripUpdate.stopTimeUpdate!.map(stopReport),
      });
    }
    if (vehicle?.trip && isTimetabled(vehicle.trip)) {
      reports.vehicles.push({
        run: runName(vehicle.trip),
        reportedS: reportedS(vehicle),
        sequence: setNumber(vehicle, 'currentStopSequence'),
        stopId: vehicle.stopId || undefined,
        stopped:
          vehicle.currentStatus ===
          VehiclePosition.VehicleStopStatus.STOPPED_AT,
      });
    }
  }
  return reports;
}
