import type {Access, BusStop} from '@navmap/core';

/** A date as GTFS writes it: 20250608. */
export type DayNumber = number;

export interface Service {
  /** Bit 0 is Monday. */
  weekdays: number;
  firstDay: DayNumber;
  lastDay: DayNumber;
  /** Days on which it runs, or does not, whatever the weekdays say. */
  exceptions: Map<DayNumber, boolean>;
}

export interface Frequency {
  startS: number;
  endS: number;
  headwayS: number;
  /** False where the operator keeps to the gap between buses, and not to the clock. */
  exact: boolean;
}

export interface Line {
  id: string;
  name: string;
  agencyId?: string;
  /** Its `route_type`. */
  type?: number;
}

export interface Trip {
  id: string;
  access?: Access;
  line: number;
  direction: number;
  service: number;
  /** Its calls are those from `firstCall` up to, but not including, `endCall`. */
  firstCall: number;
  endCall: number;
  /** Where it runs again and again; its calls' times are then only relative to the first. */
  frequencies?: Frequency[];
}

/** Every call of a bus at a stop, by trip and then in order. Times are seconds into the service day. */
export interface Calls {
  trip: Uint32Array;
  stop: Uint32Array;
  sequence: Uint32Array;
  arrivalS: Uint32Array;
  departureS: Uint32Array;
  headsign: Uint32Array;
  /** Its `pickup_type`. */
  pickup?: Uint8Array;
}

export const NO_PICKUP = 1;

export interface TimetableStop extends Omit<
  BusStop,
  'distanceM' | 'placeId' | 'access'
> {
  access?: Access;
  stationId?: string;
  /** The calls at which a traveller can get on. */
  boardings: Uint32Array;
}

/** What an import found faulty. */
export interface LeftOut {
  rows: number;
  /** The first faults, each with its table, row and column. */
  first: string[];
}

/** The buses of a GTFS feed. Records refer to each other by index. One that navmap 0.1.0 stored lacks the optional facts. */
export interface Timetable {
  timeZone: string;
  /** The last day with any service, as an ISO date. */
  lastDay: string;
  /** How far into its service day the latest bus runs. */
  latestS: number;
  stops: TimetableStop[];
  lines: Line[];
  headsigns: string[];
  services: Service[];
  trips: Trip[];
  calls: Calls;
  leftOut?: LeftOut;
}

/** Reads `8:05:00` or `25:10:00`. Spreadsheets drop the seconds, so they may be left out. */
export function parseClock(text: string): number | undefined {
  const match = /^(\d{1,3}):([0-5]\d)(?::([0-5]\d))?$/.exec(text);
  return match
    ? Number(match[1]) * 3600 + Number(match[2]) * 60 + Number(match[3] ?? 0)
    : undefined;
}

export function formatClock(seconds: number): string {
  return [seconds / 3600, (seconds / 60) % 60, seconds % 60]
    .map(part => String(Math.floor(part)).padStart(2, '0'))
    .join(':');
}

/** When each run of a trip leaves its first stop, of those that leave from `fromS` to `toS`. */
export function runStarts(
  {calls}: Timetable,
  trip: Trip,
  fromS: number,
  toS: number,
): number[] {
  if (!trip.frequencies) {
    const startS = calls.departureS[trip.firstCall];
    return startS >= fromS && startS <= toS ? [startS] : [];
  }
  const starts: number[] = [];
  for (const {startS, endS, headwayS} of trip.frequencies) {
    const gone = Math.max(0, Math.ceil((fromS - startS) / headwayS));
    for (
      let s = startS + gone * headwayS;
      s < endS && s <= toS;
      s += headwayS
    ) {
      starts.push(s);
    }
  }
  return starts;
}
