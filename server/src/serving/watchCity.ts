import type {Log} from '../log';
import {Refusal} from '../Refusal';
import {repeat} from '../repeat';
import {readCity} from '../store/cityVersions';
import {type Database, DatabaseDownError} from '../store/database';
import type {BusFeed} from '../transit/watchBusFeed';
import {type City, loadCity} from './loadCity';

const POLL_MS = 500;

export interface LiveCity {
  /** Ask once for each request, so that its answer comes from one version. */
  current(): City;
  databaseIsUp(): boolean;
  stop(): Promise<void>;
}

/** Keeps the newest imported city in memory. Whatever goes wrong later, the last good one goes on being served. */
export async function watchCity(
  database: Database,
  busFeed: BusFeed,
  log: Log,
): Promise<LiveCity> {
  let stored = await readCity(database);
  let city = await loadCity(stored, busFeed);
  let databaseIsUp = true;
  let lastFault = '';

  const stop = repeat(POLL_MS, async () => {
    try {
      const newest = await readCity(database, stored);
      if (!databaseIsUp) {
        log('The database is available again.');
      }
      databaseIsUp = true;
      lastFault = '';
      if (newest !== stored) {
        stored = newest;
        city = (await loadCity(newest, busFeed)) ?? city;
        log(`Picked up import ${newest.version}.`);
      }
    } catch (error) {
      databaseIsUp = !(error instanceof DatabaseDownError);
      const {message} = error as Error;
      if (message !== lastFault) {
        log(`Still serving the city in memory. ${message}`);
      }
      lastFault = message;
    }
  });

  if (!city) {
    log('No city is stored yet. It will be served as soon as one is imported.');
  }
  return {
    current() {
      if (!city) {
        throw new Refusal(503, 'no_city', 'No city has been imported yet.');
      }
      return city;
    },
    databaseIsUp: () => databaseIsUp,
    stop,
  };
}
