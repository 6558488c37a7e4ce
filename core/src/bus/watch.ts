import type {Arrival} from '../contract';
import {BUS_PHRASES} from '../phrases';
import {type BusLine, isLive, isSameLine} from './lines';

const NEAR_STOPS = 2;
const ARRIVING_UNDER_S = 45;
/** A forgotten watch must not run the battery flat. */
const LONGEST_WATCH_MS = 2 * 60 * 60_000;

const STAGES = ['watching', 'near', 'arriving'] as const;
type Stage = (typeof STAGES)[number];

export interface BusWatch extends BusLine {
  stopId: string;
  state: Stage | 'ended';
  lastEtaS: number | null;
  startedAt: number;
  /** The bus that `state` is about. */
  tripId: string | null;
  hasLiveData: boolean;
  /** The furthest stage said for each trip, since a count of stops can go back up. */
  told: ReadonlyMap<string, Stage>;
}

export interface BusWatchChange {
  watch: BusWatch;
  say: string | null;
}

function stageOf({stopsAway, etaS}: Arrival): Stage {
  if (stopsAway === null) {
    // The feed gives a time but no place, so "arriving" would be a guess.
    return etaS < ARRIVING_UNDER_S ? 'near' : 'watching';
  }
  if (stopsAway <= 1 && etaS < ARRIVING_UNDER_S) {
    return 'arriving';
  }
  return stopsAway <= NEAR_STOPS ? 'near' : 'watching';
}

/** `arrivals` are aged to `now`, here and below. */
export function startBusWatch(
  stopId: string,
  line: BusLine,
  arrivals: readonly Arrival[],
  now: number,
): BusWatchChange {
  const onLine = arrivals.filter(arrival => isSameLine(arrival, line));
  return {
    watch: {
      ...line,
      stopId,
      state: 'watching',
      lastEtaS: null,
      startedAt: now,
      tripId: null,
      hasLiveData: onLine.some(isLive),
      told: new Map(),
    },
    say: BUS_PHRASES.watching(line, onLine[0], onLine.some(isLive)),
  };
}

export function endBusWatch(watch: BusWatch): BusWatchChange {
  return {watch: {...watch, state: 'ended'}, say: BUS_PHRASES.ended(watch)};
}

/** Follows the line's next live bus, and ends once a bus has come and gone. */
export function advanceBusWatch(
  watch: BusWatch,
  arrivals: readonly Arrival[],
  now: number,
): BusWatchChange {
  if (watch.state === 'ended') {
    return {watch, say: null};
  }
  const onLine = arrivals.filter(arrival => isSameLine(arrival, watch));
  const gone = !onLine.some(({tripId}) => tripId === watch.tripId);
  if (
    (gone && watch.state === 'arriving') ||
    now - watch.startedAt > LONGEST_WATCH_MS
  ) {
    return endBusWatch(watch);
  }

  const bus = onLine.find(isLive);
  if (!bus) {
    return {
      watch: {...watch, hasLiveData: false, lastEtaS: null},
      say: watch.hasLiveData ? BUS_PHRASES.liveDataLost : null,
    };
  }

  const told = watch.told.get(bus.tripId) ?? 'watching';
  const isNews = STAGES.indexOf(stageOf(bus)) > STAGES.indexOf(told);
  const state = isNews ? stageOf(bus) : told;
  let say: string | null = null;
  if (isNews) {
    say =
      state === 'arriving' ? BUS_PHRASES.arriving(bus) : BUS_PHRASES.near(bus);
  } else if (gone && watch.state === 'near') {
    say = BUS_PHRASES.gone(bus);
  } else if (!watch.hasLiveData) {
    say = BUS_PHRASES.liveDataFound(bus);
  }
  return {
    watch: {
      ...watch,
      state,
      lastEtaS: bus.etaS,
      tripId: bus.tripId,
      hasLiveData: true,
      told: isNews ? new Map(watch.told).set(bus.tripId, state) : watch.told,
    },
    say,
  };
}
