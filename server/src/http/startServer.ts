import type {AddressInfo} from 'node:net';

import {forgetExpired} from '../accounts/signIn';
import {watchCity} from '../serving/watchCity';
import {InputError} from '../InputError';
import {errorKind, type Log} from '../log';
import {repeat} from '../repeat';
import type {Settings} from '../settings';
import {openDatabase} from '../store/database';
import {watchBusFeed} from '../transit/watchBusFeed';
import type {RunJob} from '../updates/jobs';
import {buildApi} from './buildApi';

const TIDY_EVERY_MS = 10 * 60 * 1000;
/** The app gives up on a call after 10 s, so nobody is waiting for a later answer. */
const SHUT_DOWN_GRACE_MS = 10_000;

interface ServerOptions {
  settings: Settings;
  dataDir: string;
  host: string;
  port: number;
  previewDir: string;
  /** The file that the thread for tiles runs. */
  tileThread: string;
  /** Builds the city again, should an older release have built it. */
  runJob: RunJob;
  /** How long a request may take to arrive. */
  slowRequestMs?: number;
  log: Log;
  print(line: string): void;
}

function addressOf({address, family, port}: AddressInfo): string {
  return `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`;
}

function cannotListen(error: unknown, {host, port}: ServerOptions) {
  const kind = errorKind(error);
  return new InputError(
    kind === 'EADDRINUSE'
      ? `Port ${port} is in use. Choose another with --port.`
      : `Cannot listen on ${host}, port ${port} (${kind}).`,
  );
}

/** Resolves once the server answers. `stop` finishes the requests in hand first. */
export async function startServer(options: ServerOptions) {
  const {settings, dataDir, host, port, log, print} = options;
  const started: (() => unknown)[] = [];
  async function stop() {
    while (started.length > 0) {
      await started.pop()!();
    }
  }

  try {
    const database = await openDatabase({...settings, dataDir});
    started.push(database.close);
    const busFeed = watchBusFeed(settings.busFeedUrl, log, {
      header: settings.busFeedHeader,
      pollMs: settings.busFeedPollMs,
    });
    started.push(busFeed.stop);
    const city = await watchCity({...options, database, busFeed});
    started.push(city.stop);
    started.push(
      // The city's watcher reports a database that is down.
      repeat(TIDY_EVERY_MS, () => forgetExpired(database).catch(() => {})),
    );

    const api = await buildApi({settings, database, city, log, print}, options);
    await api.ready();
    await api.listen({host, port}).catch(error => {
      throw cannotListen(error, options);
    });
    started.push(async () => {
      const cutOff = setTimeout(
        () => api.server.closeAllConnections(),
        SHUT_DOWN_GRACE_MS,
      );
      await api.close();
      clearTimeout(cutOff);
    });
    return {url: addressOf(api.server.address() as AddressInfo), stop};
  } catch (error) {
    await stop();
    throw error;
  }
}
