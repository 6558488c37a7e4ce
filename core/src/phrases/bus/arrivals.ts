import type {Arrival, BusStop} from '../../contract';
import {capitalised, counted, writtenDistance} from '../measures';

type Line = Pick<Arrival, 'lineName' | 'headsign'>;

/** "line 2 to Orchard Hill" */
export function lineWords({lineName, headsign}: Line): string {
  return headsign ? `line ${lineName} to ${headsign}` : `line ${lineName}`;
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
export function sourceWords({source, stale, stopsAway}: Arrival): string {
  if (source === 'scheduled') {
    return 'scheduled';
  }
  if (stale) {
    return 'stale';
  }
  return stopsAway ? `live, ${counted(stopsAway, 'stop')} away` : 'live';
}

export function busStopWords({distanceM, lineNames, headsigns}: BusStop) {
  const lines = `${lineNames.length === 1 ? 'line' : 'lines'} ${lineNames.join(', ')}`;
  return [
    writtenDistance(distanceM),
    lineNames.length > 0 && lines,
    headsigns.length > 0 && `to ${headsigns.join(', ')}`,
  ].filter(part => part !== false);
}

function nextBus(bus: Arrival): string {
  const doubt =
    bus.source === 'scheduled' ? ', scheduled' : bus.stale ? ', stale' : '';
  return `Next bus in ${waitWords(bus.etaS)}${doubt}.`;
}

const whichBus = (bus: Line) => `${capitalised(lineWords(bus))}.`;

export const BUS_PHRASES = {
  watching: (line: Line, next: Arrival | undefined, hasLiveData: boolean) =>
    [
      `Watching ${lineWords(line)}.`,
      next && nextBus(next),
      !hasLiveData && 'With no live data, its arrival cannot be announced.',
    ]
      .filter(Boolean)
      .join(' '),
  near: (bus: Arrival) =>
    bus.stopsAway
      ? `Bus arriving in ${counted(bus.stopsAway, 'stop')}. ${whichBus(bus)}`
      : `Bus due in ${waitWords(bus.etaS)}. ${whichBus(bus)}`,
  arriving: (bus: Arrival) => `Bus arriving now. ${whichBus(bus)}`,
  gone: (next: Arrival) => `That bus is no longer listed. ${nextBus(next)}`,
  liveDataLost:
    'Live bus data is lost. No arrival can be announced until it is back.',
  liveDataFound: (next: Arrival) =>
    `Live bus data has come in. ${nextBus(next)}`,
  ended: (line: Line) => `Stopped watching ${lineWords(line)}.`,
  noStops: 'No bus stops nearby',
  noBuses: 'No buses are due',
  timetableEnded: 'The timetable has run out',
  simulatedFeed: 'Simulated feed, not real buses',
  feedDown: 'The live feed is not answering.',
};
