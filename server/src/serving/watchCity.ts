import type {Log} from '../log';
import {Refusal} from '../Refusal';
import {repeat} from '../repeat';
import {readCity, type StoredCity} from '../store/cityVersions';
import {describeDamage} from '../store/damage';
import type {Database} from '../store/database';
import {DatabaseDownError} from '../store/DatabaseDownError';
import {tryWriting} from '../store/tryWriting';
import type {RunJob} from '../updates/jobs';
import {broughtUpToDate} from '../updates/upToDate';
import {type City, type CityServices, loadCity} from './loadCity';

const POLL_MS = 500;

export interface LiveCity {
  /** Ask once for each request, so that its answer comes from one version. */
  current(): City;
  /** Null where it is not known, as before the first import. */
  country(): string | null;
  databaseIsUp(): boolean;
  stop(): Promise<void>;
}

interface Services extends CityServices {
  database: Database;
  runJob: RunJob;
  log: Log;
}

/** Keeps the newest imported city in memory. Whatever goes wrong later, the last good one goes on being served. */
export async function watchCity(services: Services): Promise<LiveCity> {
  const {database, runJob, log} = services;
  let stored: StoredCity;
  let city: City | undefined;

  async function take(newest: StoredCity) {
    // Noted first, so that a city which cannot be built is not tried again at every look.
    stored = newest;
    stored = await broughtUpToDate(database, newest, runJob, log);
    describeDamage(Object.keys(stored.unread)).forEach(line => log(line));
    // Without the team's records, a route could lead through what they have closed.
    if (!stored.parts.map || stored.unread.team) {
      return false;
    }
    const last = city;
    city = await loadCity(stored.parts.map, stored, services);
    await last?.close();
    return true;
  }

  await take(await readCity(database));
  if (!stored!.ids.map) {
    log('No city is stored yet. It will be served as soon as one is imported.');
  }

  let databaseIsUp = true;
  let lastFault = '';
  const stopLooking = repeat(POLL_MS, async () => {
    try {
      const newest = await readCity(database, stored);
      if (newest !== stored && (await take(newest))) {
        log(`Picked up import ${stored.version}.`);
      }
      databaseIsUp &&= !database.writeFault();
      if (!databaseIsUp) {
        await tryWriting(database);
        log('The database is available again.');
      }
      databaseIsUp = true;
      lastFault = '';
    } catch (error) {
      databaseIsUp = !(error instanceof DatabaseDownError);
      const {message} = error as Error;
      if (message !== lastFault) {
        log(`Still serving the city in memory. ${message}`);
      }
      lastFault = message;
    }
  });

  return {
    current() {
      if (!city) {
        const message = stored.ids.map
          ? 'The stored city is damaged.'
          : 'No city has been imported yet.';
        throw new Refusal(503, 'no_city', message);
      }
      return city;
    },
    country: () => city?.info.country ?? null,
    databaseIsUp: () => databaseIsUp && !database.writeFault(),
    async stop() {
      await stopLooking();
      await city?.close();
    },
  };
}
