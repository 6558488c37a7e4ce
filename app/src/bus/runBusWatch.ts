import {
  advanceBusWatch,
  agedArrivals,
  type AtBusStop,
  type BusLine,
  type BusStop,
  type BusWatch,
  type BusWatchChange,
  endBusWatch,
  startBusWatch,
  WATCH_PHRASES,
} from '@navmap/core';
import {QueryObserver} from '@tanstack/react-query';
import {atom} from 'jotai';

import {editionAtom} from '@/atoms/settings';
import {repeated} from '@/device/clock';
import type {Services} from '@/trip/services';

import {AGE_EVERY_MS, arrivalsQuery} from './arrivalsQuery';

const COUNTDOWN_FRESH_FOR_MS = 30_000;

export interface RunningBusWatch {
  stop: BusStop;
  /** As it was when it last spoke. */
  watch: BusWatch;
  lastSaid: string;
  end(): void;
  /** Ends it without a word. */
  release(): void;
}

/** Held by the app and not by a screen, so that a watch outlives its page. */
export const busWatchesAtom = atom<Record<string, RunningBusWatch>>({});

/** Watches one line at one stop until its bus has gone. It needs no render, so it goes on with the phone locked. */
export function runBusWatch(
  stop: BusStop,
  line: BusLine,
  {api, device, queryClient, store}: Services,
): void {
  const key = JSON.stringify(['bus', stop.id, line.lineId, line.headsign]);
  const answers = new QueryObserver(queryClient, arrivalsQuery(api, stop.id));
  let watch: BusWatch;

  function atStop(): AtBusStop {
    const {data} = answers.getCurrentResult();
    const now = Date.now();
    return {
      arrivals: data ? agedArrivals(data.arrivals, now - data.askedAt) : [],
      now,
      edition: store.get(editionAtom) ?? 'blind',
    };
  }

  function apply({watch: next, say}: BusWatchChange, topic = key) {
    watch = next;
    if (!say) {
      return;
    }
    const all = store.get(busWatchesAtom);
    const isOnlyStop = Object.values(all).every(one => one.stop.id === stop.id);
    const isCountdown =
      ['near', 'arriving'].includes(watch.state) && watch.lastEtaS !== null;
    device.speaker.say({
      text: isOnlyStop ? say : WATCH_PHRASES.atStop(say, stop),
      topic,
      priority: 'alert',
      // "2 stops" is soon untrue. That a bus is lost, or the watch is over, she must hear however late.
      freshForMs: isCountdown ? COUNTDOWN_FRESH_FOR_MS : undefined,
    });
    if (watch.state === 'ended') {
      release();
    } else {
      const end = () => apply(endBusWatch(watch));
      store.set(busWatchesAtom, {
        ...all,
        [key]: {stop, watch, lastSaid: say, end, release},
      });
    }
  }

  function release() {
    holds.splice(0).forEach(letGo => letGo());
    store.set(busWatchesAtom, ({[key]: _own, ...others}) => others);
  }

  store.get(busWatchesAtom)[key]?.release();
  // It tells the stop's access, so news of a near bus must not replace it.
  apply(startBusWatch(stop, line, atStop()), `${key} start`);
  const advance = () => apply(advanceBusWatch(watch, atStop()));
  const holds = [
    device.power.runInBackground('bus'),
    answers.subscribe(advance),
    repeated(AGE_EVERY_MS, advance),
  ];
}
