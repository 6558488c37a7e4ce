import type {Access} from '@navmap/core';
import bindings, {
  type transit_realtime as realtime,
} from 'gtfs-realtime-bindings';

import {FeedFault} from './FeedFault';
import {type DayNumber, NO_PICKUP, parseClock} from './timetable';

/** A feed whose header gives this as its version is shown to travellers as simulated. */
export const SIMULATED_FEED_VERSION = 'simulated';

// The package is CommonJS, so Node offers only its default export.
const {
  Alert,
  FeedHeader,
  FeedMessage,
  TripDescriptor,
  TripUpdate,
  VehicleDescriptor,
  VehiclePosition,
} = bindings.transit_realtime;
const TripState = TripDescriptor.ScheduleRelationship;
const StopState = TripUpdate.StopTimeUpdate.ScheduleRelationship;
const {OccupancyStatus, VehicleStopStatus} = VehiclePosition;
const {WheelchairAccessible} = VehicleDescriptor;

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
  /** It overrules the timetable's `pickup_type`. */
  pickup?: number;
  headsign?: string;
  arrival: Forecast;
  departure: Forecast;
}

export interface TripReport {
  run: RunName;
  reportedS: number;
  cancelled: boolean;
  /** It runs instead of the timetabled trip, and `stops` is its whole journey. */
  replacement: boolean;
  headsign?: string;
  access?: Access;
  delayS?: number;
  stops: StopReport[];
}

export interface VehicleReport extends StopName {
  run: RunName;
  reportedS: number;
  status: 'onItsWay' | 'pullingIn' | 'stopped';
  takesNobody: boolean;
  access?: Access;
}

export interface Selector extends RunName {
  agencyId?: string;
  routeType?: number;
  stopId?: string;
}

export interface NoServiceAlert {
  /** With none, it holds for as long as it is in the feed. */
  periods: {fromS: number; toS: number}[];
  selectors: Selector[];
}

export interface FeedReports {
  simulated: boolean;
  trips: TripReport[];
  vehicles: VehicleReport[];
  noService: NoServiceAlert[];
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

const TAKING_NOBODY = [
  OccupancyStatus.NOT_ACCEPTING_PASSENGERS,
  OccupancyStatus.NOT_BOARDABLE,
];

/** "Unknown" overrules the timetable too. */
const ACCESS: Record<number, Access | undefined> = {
  [WheelchairAccessible.UNKNOWN]: 'unknown',
  [WheelchairAccessible.WHEELCHAIR_ACCESSIBLE]: 'yes',
  [WheelchairAccessible.WHEELCHAIR_INACCESSIBLE]: 'no',
};
const accessOf = (vehicle?: realtime.IVehicleDescriptor | null) =>
  ACCESS[vehicle?.wheelchairAccessible ?? WheelchairAccessible.NO_VALUE];

const STATUS: Record<number, VehicleReport['status'] | undefined> = {
  [VehicleStopStatus.INCOMING_AT]: 'pullingIn',
  [VehicleStopStatus.STOPPED_AT]: 'stopped',
};

function selector(entity: realtime.IEntitySelector): Selector {
  const run = runName(entity.trip ?? {});
  return {
    ...run,
    agencyId: entity.agencyId || undefined,
    routeType: setNumber(entity, 'routeType'),
    lineId: entity.routeId || run.lineId,
    direction: setNumber(entity, 'directionId') ?? run.direction,
    stopId: entity.stopId || undefined,
  };
}

const noServiceAlert = (alert: realtime.IAlert): NoServiceAlert => ({
  // An alert may be on show for longer than the buses are off.
  periods: (alert.impactPeriod?.length
    ? alert.impactPeriod
    : alert.activePeriod!
  ).map(({start, end}) => ({
    fromS: Number(start),
    toS: Number(end) || Infinity,
  })),
  selectors: alert.informedEntity!.map(selector),
});

const stopReport = (stop: realtime.TripUpdate.IStopTimeUpdate): StopReport => ({
  sequence: setNumber(stop, 'stopSequence'),
  stopId: stop.stopId || undefined,
  skipped: stop.scheduleRelationship === StopState.SKIPPED,
  noData: stop.scheduleRelationship === StopState.NO_DATA,
  movedTo: stop.stopTimeProperties?.assignedStopId || undefined,
  pickup: TAKING_NOBODY.includes(stop.departureOccupancyStatus!)
    ? NO_PICKUP
    : setNumber(stop.stopTimeProperties, 'pickupType'),
  headsign: stop.stopTimeProperties?.stopHeadsign || undefined,
  arrival: forecast(stop.arrival),
  departure: forecast(stop.departure),
});

const CANCELLED = [TripState.CANCELED, TripState.DELETED];
/** An extra bus may borrow a timetabled trip's id, and says nothing about that trip. */
const EXTRA = [TripState.ADDED, TripState.DUPLICATED, TripState.NEW];

/** Throws where the bytes are not a whole GTFS-Realtime feed. */
export function decodeFeed(bytes: Uint8Array, fetchedS: number): FeedReports {
  const {header, entity} = FeedMessage.decode(bytes);
  // The reference leaves their meaning open, and what one omits may still hold.
  if (header.incrementality === FeedHeader.Incrementality.DIFFERENTIAL) {
    throw new FeedFault(
      'it is a differential feed, and only full ones are read',
    );
  }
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
    noService: [],
  };
  const current = entity.filter(one => !one.isDeleted);
  for (const {tripUpdate, vehicle, alert} of current) {
    if (alert?.effect === Alert.Effect.NO_SERVICE) {
      reports.noService.push(noServiceAlert(alert));
    }
    if (tripUpdate && isTimetabled(tripUpdate.trip)) {
      reports.trips.push({
        run: runName(tripUpdate.trip),
        reportedS: reportedS(tripUpdate),
        cancelled: CANCELLED.includes(tripUpdate.trip.scheduleRelationship!),
        replacement:
          tripUpdate.trip.scheduleRelationship === TripState.REPLACEMENT,
        headsign: tripUpdate.tripProperties?.tripHeadsign || undefined,
        access: accessOf(tripUpdate.vehicle),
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
        status: STATUS[vehicle.currentStatus!] ?? 'onItsWay',
        takesNobody: TAKING_NOBODY.includes(vehicle.occupancyStatus!),
        access: accessOf(vehicle.vehicle),
      });
    }
  }
  return reports;
}
