import type {Access, Arrival, Edition} from '../../contract';
import {counted} from '../measures';

const MOST_LINES = 5;

/** "line 2 to Orchard Hill" */
export function lineWords({
  lineName,
  headsign,
}: Pick<Arrival, 'lineName' | 'headsign'>): string {
  return headsign ? `line ${lineName} to ${headsign}` : `line ${lineName}`;
}

/** "line 7", "lines 1, 2, 3, 4, 5 and 9 more" */
export function linesWords(names: string[]): string {
  const more = names.length - MOST_LINES;
  const listed = `${names.length === 1 ? 'line' : 'lines'} ${names.slice(0, MOST_LINES).join(', ')}`;
  return more > 0 ? `${listed} and ${more} more` : listed;
}

/** Rounded down, since a bus that comes before its time is missed. */
export function waitWords(etaS: number): string {
  const minutes = Math.floor(etaS / 60);
  if (minutes < 1) {
    return 'under a minute';
  }
  const hours = Math.floor(minutes / 60);
  return [
    hours > 0 && counted(hours, 'hour'),
    minutes % 60 > 0 && counted(minutes % 60, 'minute'),
  ]
    .filter(Boolean)
    .join(' ');
}

/** How far a time can be trusted: "live, 3 stops away", "stale" or "scheduled". */
export function sourceWords({
  source,
  stale,
  stopsAway,
  atStop,
}: Arrival): string {
  if (source === 'scheduled') {
    return 'scheduled';
  }
  if (stale) {
    return 'stale';
  }
  if (atStop) {
    return 'live, at the stop';
  }
  return stopsAway ? `live, ${counted(stopsAway, 'stop')} away` : 'live';
}

const BUS_ACCESS: Record<Access, string> = {
  yes: 'Wheelchair accessible',
  limited: 'Partly wheelchair accessible',
  no: 'Not wheelchair accessible',
  unknown: 'Wheelchair access unknown',
};

/** That nothing is known of wheelchairs is news only to someone in one. */
export const isAccessTold = (access: Access, edition: Edition) =>
  access !== 'unknown' || edition === 'wheelchair';

export const busAccessWords = ({access}: Arrival) => BUS_ACCESS[access];

const BOARDING = {
  book: 'Must be booked with the operator',
  hail: 'Stops only on request to the driver',
  school: 'School bus',
};

export const boardingWords = ({boarding}: Arrival) =>
  boarding && BOARDING[boarding];

export const BUS_PHRASES = {
  noStops: 'No bus stops nearby',
  noTimetable: 'This city has no bus timetable in the app',
  moreStops: (listed: number, more: number) =>
    `These are the nearest ${listed}. ${counted(more, 'more stop is', 'more stops are')} further away, and will be listed as you come nearer.`,
  noBuses: 'No buses are due',
  noService: (lineNames: string[]) =>
    `The operator reports no service for buses of ${linesWords(lineNames)}. Those are not listed.`,
  timetableEnded: 'The timetable has run out',
  simulatedFeed: 'Simulated feed, not real buses',
  feedDown: 'The live feed is not answering.',
};
