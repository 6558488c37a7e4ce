import type {Arrival, BusStop, Edition} from '../contract';
import {WATCH_PHRASES} from '../phrases';
import {type BusLine, isLive, isSameLine} from './lines';

const NEAR_STOPS = 2;
const EXPECTED_UNDER_S = 45;
/** A bus that was at the stop and is now further off than this is on its next round. */
const NEXT_ROUND_S = 120;
/** A forgotten watch must not run the battery flat. */
const LONGEST_WATCH_S = 2 * 3600;

/** `expected` rests on a forecast, and `arriving` on where the feed puts the bus. */
const STAGE = {far: 0, near: 1, expected: 2, arriving: 3};
const STATE_AT_STAGE = ['watching', 'near', 'near', 'arriving'] as const;

export interface BusWatch extends BusLine {
  stopId: string;
  state: 'watching' | 'near' | 'arriving' | 'ended';
  /** Null while her bus has no live time. */
  lastEtaS: number | null;
  startedAt: number;
  /** The bus that she is waiting for, as it was last listed. */
  bus: Arrival | undefined;
  /** The furthest stage said for each trip, since a count of stops can go back up. */
  told: ReadonlyMap<string, number>;
}

export interface BusWatchChange {
  watch: BusWatch;
  say: string | null;
}

export interface AtBusStop {
  /** Aged to `now`. */
  arrivals: readonly Arrival[];
  now: number;
  edition: Edition;
}

function stageOf(bus: Arrival): number {
  if (!isLive(bus)) {
    return STAGE.far;
  }
  if (bus.atStop) {
    return STAGE.arriving;
  }
  if (bus.etaS < EXPECTED_UNDER_S && (bus.stopsAway ?? 1) <= 1) {
    return STAGE.expected;
  }
  return (bus.stopsAway ?? Infinity) <= NEAR_STOPS ? STAGE.near : STAGE.far;
}

const toldOf = (told: BusWatch['told'], bus: Arrival | undefined) =>
  (bus && told.get(bus.tripId)) ?? STAGE.far;

const liveEtaS = (bus?: Arrival) => (bus && isLive(bus) ? bus.etaS : null);

export function startBusWatch(
  stop: Pick<BusStop, 'id' | 'access'>,
  line: BusLine,
  {arrivals, now, edition}: AtBusStop,
): BusWatchChange {
  const bus = arrivals.find(arrival => isSameLine(arrival, line));
  const started = WATCH_PHRASES.started(line, stop, bus, edition);
  return {
    watch: {
      ...line,
      stopId: stop.id,
      state: 'watching',
      lastEtaS: liveEtaS(bus),
      startedAt: now,
      bus,
      told: new Map(),
    },
    say:
      bus && bus.etaS > LONGEST_WATCH_S
        ? `${started} ${WATCH_PHRASES.endsSooner(LONGEST_WATCH_S)}`
        : started,
  };
}

export function endBusWatch(
  watch: BusWatch,
  say = WATCH_PHRASES.ended(watch),
): BusWatchChange {
  return {watch: {...watch, state: 'ended'}, say};
}

/** The awaited bus as it is listed now, unless it has gone. */
function findAgain(watch: BusWatch, onLine: Arrival[]) {
  const same = onLine.find(({tripId}) => tripId === watch.bus?.tripId);
  const hasMovedOn =
    watch.state === 'arriving' &&
    same &&
    !same.atStop &&
    same.stopsAway !== 1 &&
    same.etaS > NEXT_ROUND_S;
  return hasMovedOn ? undefined : same;
}

/** A listed bus gives way only to a live one that will be here before it. */
function firstToCome(
  told: BusWatch['told'],
  awaited: Arrival,
  onLine: Arrival[],
) {
  const reached = (bus: Arrival) =>
    isLive(bus) ? Math.max(stageOf(bus), toldOf(told, bus)) : STAGE.far;
  const overtakes = (bus: Arrival, other: Arrival) =>
    reached(bus) > reached(other) ||
    (reached(other) === STAGE.far && bus.etaS < other.etaS);
  return onLine
    .filter(isLive)
    .reduce((first, bus) => (overtakes(bus, first) ? bus : first), awaited);
}

/** Follows the line's next bus, says whatever becomes of it, and ends once it has come and gone. */
export function advanceBusWatch(
  watch: BusWatch,
  {arrivals, now, edition}: AtBusStop,
): BusWatchChange {
  if (watch.state === 'ended') {
    return {watch, say: null};
  }
  if (now - watch.startedAt > LONGEST_WATCH_S * 1000) {
    return endBusWatch(watch);
  }
  const onLine = arrivals.filter(arrival => isSameLine(arrival, watch));
  const before = watch.bus;
  const again = findAgain(watch, onLine);
  const gone = again ? undefined : before;
  const couldNotBoard = edition === 'wheelchair' && gone?.access === 'no';
  if (gone && !couldNotBoard && gone.boarding !== 'school') {
    if (watch.state === 'arriving') {
      return endBusWatch(watch);
    }
    if (stageOf(gone) === STAGE.expected) {
      return endBusWatch(watch, WATCH_PHRASES.endedUnseen(watch));
    }
  }

  const told = new Map(watch.told);
  if (gone) {
    // If it comes back, she needs to hear of it afresh.
    told.delete(gone.tripId);
  }
  const awaited = again ?? onLine.at(0);
  const bus = awaited && firstToCome(told, awaited, onLine);
  const stage = Math.max(bus ? stageOf(bus) : STAGE.far, toldOf(told, bus));
  const isNearer = bus && stage > toldOf(told, bus);

  function news(): string | false {
    if (!bus) {
      return gone !== undefined && WATCH_PHRASES.noOther;
    }
    if (isNearer) {
      return stage === STAGE.expected
        ? WATCH_PHRASES.expected(bus)
        : WATCH_PHRASES.arriving(bus);
    }
    if (!before || gone || (isLive(bus) && !isLive(before))) {
      return WATCH_PHRASES[gone ? 'next' : 'found'](bus, edition);
    }
    return isLive(before) && !isLive(bus) && WATCH_PHRASES.lost(bus);
  }
  const sentences = [gone && WATCH_PHRASES.gone(gone), news()];
  return {
    watch: {
      ...watch,
      state: STATE_AT_STAGE[stage],
      lastEtaS: liveEtaS(bus),
      bus,
      told: isNearer ? told.set(bus.tripId, stage) : told,
    },
    say: sentences.filter(Boolean).join(' ') || null,
  };
}
