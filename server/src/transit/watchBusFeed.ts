import type {ArrivalsAnswer} from '@navmap/core';

import {InputError} from '../InputError';
import {errorKind, type Log} from '../log';
import {repeat} from '../repeat';
import type {FeedReports} from './decodeFeed';
import {downloadFeed, parseHeader} from './downloadFeed';
import {FeedFault} from './FeedFault';

const POLL_MS = 10_000;
const TIME_OUT_MS = 8_000;
/** So that one wrong `Retry-After` cannot silence the feed for good. */
const LONGEST_PAUSE_MS = 3600_000;

export interface FeedState {
  status: ArrivalsAnswer['feed'];
  /** The last good answer of each address. They stay, and age, while the feed is down. */
  reports: FeedReports[];
}

export interface BusFeed {
  /** The same object until a poll brings a change. */
  current(): FeedState;
  stop(): Promise<void>;
}

interface Source {
  url: URL;
  /** Undefined until the first poll ends. */
  answering?: boolean;
  /** The operator asked not to be called before then. */
  pausedUntil?: number;
  bytes?: Buffer;
  reports?: FeedReports;
}

interface FeedOptions {
  /** `Name: value`, sent to each address. */
  header?: string;
  pollMs?: number;
  timeOutMs?: number;
  now?: () => number;
}

function parseAddresses(setting = ''): URL[] {
  // A comma may also be part of an address, as in `?routes=1,2`.
  const addresses = setting.split(/\s*,\s*(?=\w+:\/\/|$)/).filter(Boolean);
  return addresses.map(address => {
    const url = URL.canParse(address) ? new URL(address) : undefined;
    if (!url || !/^https?:$/.test(url.protocol) || url.username) {
      throw new InputError(
        'NAVMAP_GTFS_RT_URL must list addresses like https://example.org/trip-updates?key=KEY, with commas between them and no user name.',
      );
    }
    return url;
  });
}

function stateOf(sources: Source[]): FeedState {
  const reports = sources.flatMap(source => source.reports ?? []);
  // It is of use while trip updates arrive, whatever the other addresses do.
  const isUp =
    sources.every(source => source.answering) ||
    sources.some(source => source.answering && source.reports?.trips.length);
  const kind = reports.some(({simulated}) => simulated) ? 'simulated' : 'live';
  return {status: !sources.length ? 'none' : isUp ? kind : 'down', reports};
}

/** Polls the operator's GTFS-Realtime addresses, once for all travellers. */
export function watchBusFeed(
  setting: string | undefined,
  log: Log,
  options: FeedOptions = {},
): BusFeed {
  const {now = Date.now, pollMs = POLL_MS, timeOutMs = TIME_OUT_MS} = options;
  const headers = parseHeader(options.header);
  const sources: Source[] = parseAddresses(setting).map(url => ({url}));
  const downloads = new Set<AbortController>();
  let state = stateOf(sources);
  let stopped = false;

  async function refresh(source: Source): Promise<void> {
    const request = new AbortController();
    const timer = setTimeout(
      () => request.abort(new FeedFault('no answer in time')),
      timeOutMs,
    );
    downloads.add(request);
    const bytes = await downloadFeed(
      source.url,
      headers,
      request.signal,
      now,
    ).finally(() => {
      clearTimeout(timer);
      downloads.delete(request);
    });
    // A frozen feed must age, even if it has no time of its own.
    if (!source.bytes?.equals(bytes)) {
      // Its library is slow to load, and a server may have no feed.
      const {decodeFeed} = await import('./decodeFeed');
      try {
        source.reports = decodeFeed(bytes, now() / 1000);
      } catch (error) {
        throw error instanceof FeedFault
          ? error
          : new FeedFault('the answer is not GTFS-Realtime');
      }
      source.bytes = bytes;
    }
  }

  async function poll(source: Source, index: number): Promise<void> {
    // The rest of the address may hold a key.
    const name = `Bus feed ${index + 1} (${source.url.host})`;
    try {
      await refresh(source);
      if (source.answering === false) {
        log(`${name} is answering again.`);
      }
      source.answering = true;
    } catch (error) {
      if (source.answering !== false && !stopped) {
        const cause =
          error instanceof FeedFault ? error.message : errorKind(error);
        log(`${name} is down: ${cause}. Travellers get the timetable.`);
      }
      source.answering = false;
      if (error instanceof FeedFault && error.pauseMs > 0) {
        source.pausedUntil = now() + Math.min(error.pauseMs, LONGEST_PAUSE_MS);
      }
    }
    state = stateOf(sources);
  }

  const stoppers = sources.map((source, index) => {
    const first = poll(source, index);
    const stop = repeat(pollMs, async () => {
      await first;
      if (!stopped && now() >= (source.pausedUntil ?? 0)) {
        await poll(source, index);
      }
    });
    return () => Promise.all([first, stop()]);
  });

  return {
    current: () => state,
    async stop() {
      stopped = true;
      downloads.forEach(request => request.abort());
      await Promise.all(stoppers.map(stop => stop()));
    },
  };
}
