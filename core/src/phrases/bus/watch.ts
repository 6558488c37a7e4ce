import type {Arrival, BusStop, Edition} from '../../contract';
import {capitalised, counted} from '../measures';
import {
  boardingWords,
  busAccessWords,
  isAccessTold,
  linesWords,
  lineWords,
  waitWords,
} from './arrivals';
import {spokenStopName, stopAccessWords} from './stops';

type Line = Parameters<typeof lineWords>[0];

const sentences = (...parts: (string | false | undefined)[]) =>
  parts
    .flatMap(part => (part ? capitalised(part).replace(/\.?$/, '.') : []))
    .join(' ');

/** Empty for a fresh live time. */
const doubtOf = ({source, stale}: Arrival) =>
  source === 'scheduled' ? ', scheduled' : stale ? ', stale' : '';

function nextBus(bus: Arrival, edition: Edition) {
  const doubt = doubtOf(bus);
  return [
    `Next bus in ${waitWords(bus.etaS)}${doubt}`,
    isAccessTold(bus.access, edition) && busAccessWords(bus),
    boardingWords(bus),
    doubt && 'With no live data, its arrival cannot be announced',
  ];
}

const announcement = (when: string, bus: Arrival) =>
  sentences(
    `Bus ${when}`,
    lineWords(bus),
    bus.access !== 'unknown' && busAccessWords(bus),
    boardingWords(bus),
  );

const ended = (line: Line) => sentences(`Stopped watching ${lineWords(line)}`);

export const WATCH_PHRASES = {
  started: (
    line: Line,
    stop: Pick<BusStop, 'access'>,
    next: Arrival | undefined,
    edition: Edition,
  ) =>
    sentences(
      `Watching ${lineWords(line)}`,
      edition === 'wheelchair' && `${stopAccessWords(stop)} at this stop`,
      ...(next ? nextBus(next, edition) : []),
    ),
  arriving: (bus: Arrival) =>
    announcement(
      bus.atStop
        ? 'arriving now'
        : `arriving in ${counted(bus.stopsAway!, 'stop')}`,
      bus,
    ),
  expected: (bus: Arrival) =>
    announcement(`expected in ${waitWords(bus.etaS)}`, bus),
  lost: (line: Line) =>
    `Live data is lost for ${lineWords(line)}. The bus may still come, but cannot be announced.`,
  found: (bus: Arrival, edition: Edition) =>
    sentences(
      doubtOf(bus)
        ? lineWords(bus)
        : `Live data has come in for ${lineWords(bus)}`,
      ...nextBus(bus, edition),
    ),
  gone: (bus: Arrival) =>
    sentences(
      `Your bus on ${lineWords(bus)} is no longer listed`,
      doubtOf(bus) && 'It may only be late',
    ),
  next: (bus: Arrival, edition: Edition) => sentences(...nextBus(bus, edition)),
  endsSooner: (lastsS: number) =>
    `The watch will end before that, in ${waitWords(lastsS)}.`,
  noOther: 'No other bus is listed.',
  ended,
  endedUnseen: (line: Line) =>
    `Your bus is no longer listed, and may be at the stop or gone. ${ended(line)}`,
  /** For when she watches at more than one stop. */
  atStop: (text: string, stop: BusStop) =>
    `At ${spokenStopName(stop)}: ${text}`,
  /** "line 7 to Harbour", "lines 7, 12" */
  lines: (lines: Line[]) =>
    lines.length === 1
      ? lineWords(lines[0])
      : linesWords([...new Set(lines.map(({lineName}) => lineName))]),
};
