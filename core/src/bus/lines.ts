import {type Arrival, BUS_STALE_AFTER_S} from '../contract';

/** A time that nothing has confirmed for this long past its moment is dropped. */
const GONE_AFTER_S = 60;
/** With no newer answer for this long, a bus may no longer be at the stop. */
const AT_STOP_HOLDS_S = 15;

/** One line towards one destination. */
export type BusLine = Pick<Arrival, 'lineId' | 'lineName' | 'headsign'>;

export const isSameLine = (a: BusLine, b: BusLine) =>
  a.lineId === b.lineId && a.headsign === b.headsign;

export const isLive = ({source, stale}: Arrival) => source === 'live' && !stale;

/** The server's answer as it stands this much later, soonest first. It needs no agreement between the two clocks. */
export function agedArrivals(
  arrivals: readonly Arrival[],
  elapsedMs: number,
): Arrival[] {
  const elapsedS = Math.max(0, Math.floor(elapsedMs / 1000));
  return arrivals
    .map(({atStop, ...arrival}) => {
      const ageS = arrival.ageS === null ? null : arrival.ageS + elapsedS;
      const stale = arrival.stale || (ageS ?? 0) > BUS_STALE_AFTER_S;
      return {
        ...arrival,
        etaS: arrival.etaS - elapsedS,
        ageS,
        stale,
        ...(atStop && !stale && elapsedS <= AT_STOP_HOLDS_S && {atStop}),
      };
    })
    .filter(arrival => isLive(arrival) || arrival.etaS > -GONE_AFTER_S)
    .sort((a, b) => a.etaS - b.etaS);
}

/** In order of name and not of time, so that rows stay put under a finger. */
export function distinctLines(lines: readonly BusLine[]): BusLine[] {
  return lines
    .filter(
      (line, at) => lines.findIndex(other => isSameLine(line, other)) === at,
    )
    .map(({lineId, lineName, headsign}) => ({lineId, lineName, headsign}))
    .sort(
      (a, b) =>
        a.lineName.length - b.lineName.length ||
        a.lineName.localeCompare(b.lineName) ||
        a.headsign.localeCompare(b.headsign),
    );
}
