import {on} from 'node:events';
import {totalmem} from 'node:os';
import {Worker} from 'node:worker_threads';

import {InputError} from '../InputError';

export interface ServeOptions {
  data: string;
  host: string;
  port: number;
  preview: string;
}

/**
 * The server has a thread of its own, as Node gives the first thread a heap of 2 or 4 GB whatever the machine has.
 * A capital outgrows that when a new import is opened beside the last.
 */
export async function serveCommand(options: ServeOptions) {
  const memoryBytes = Math.min(
    totalmem(),
    process.constrainedMemory() || Infinity,
  );
  const thread = new Worker(new URL('serverThread.mjs', import.meta.url), {
    workerData: options,
    resourceLimits: {maxOldGenerationSizeMb: memoryBytes / 2 ** 20},
  });
  const stop = () => thread.postMessage('stop');
  for await (const [{url, fault}] of on(thread, 'message', {close: ['exit']})) {
    if (fault) {
      throw new InputError(fault);
    }
    // Not `once`: Ctrl-C reaches both this process and a launcher, which passes it on.
    process.on('SIGINT', stop).on('SIGTERM', stop);
    console.log(`Ready at ${url}`);
  }
}
