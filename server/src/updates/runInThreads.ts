import {once} from 'node:events';
import {
  MessageChannel,
  receiveMessageOnPort,
  Worker,
} from 'node:worker_threads';

import {CUT_SMALLER} from '../import/osm/read/limits';
import {InputError} from '../InputError';
import {errorKind} from '../log';
import type {Job, OnProgress, RunJob} from './jobs';
import type {Outcome} from './jobThread';

/** What an import takes in all, for each million elements. */
const NEEDED_MB = 450;
/** The heap's part of that. V8 fills whatever it is given before it clears up. */
const HEAP_MB = 290;
const SMALLEST_HEAP_MB = 400;
const YOUNG_HEAP_MB = 48;

async function runInThread(
  threadFile: string,
  job: Job,
  heapMb: number,
  onProgress: OnProgress,
) {
  const {port1: inbox, port2: outbox} = new MessageChannel();
  const thread = new Worker(threadFile, {
    workerData: {job, outbox},
    transferList: [outbox],
    resourceLimits: {
      maxOldGenerationSizeMb: heapMb,
      maxYoungGenerationSizeMb: YOUNG_HEAP_MB,
    },
  });
  thread.on('message', ([step, share]) => onProgress(step, share));
  // The outcome is unpacked only once the thread has given its memory back.
  await once(thread, 'exit');
  const outcome: Outcome = receiveMessageOnPort(inbox)!.message;
  if ('refusal' in outcome) {
    throw new InputError(outcome.refusal);
  }
  return outcome.output as never;
}

/** Gives each job a thread, with a heap that suits the map. A thread that outgrows it fails without ending the process. */
export function runInThreads(
  threadFile: string,
  freeMb = () => process.availableMemory() / 2 ** 20,
): RunJob {
  return async (job, onProgress) => {
    const millions = job.elements / 1e6;
    const free = freeMb();
    const mostMb = (free * HEAP_MB) / NEEDED_MB;
    const usualMb = Math.max(SMALLEST_HEAP_MB, millions * HEAP_MB);
    // A map with more than the usual detail gets a second try, with all that there is.
    for (const heapMb of new Set([Math.min(usualMb, mostMb), mostMb])) {
      try {
        return await runInThread(threadFile, job, heapMb, onProgress);
      } catch (error) {
        if (errorKind(error) !== 'ERR_WORKER_OUT_OF_MEMORY') {
          throw error;
        }
      }
    }
    throw new InputError(
      `There is too little memory for this map: ${Math.floor(free)} MB is free, and an import needs about ${NEEDED_MB} MB for each million elements, and 500 MB at least. Free some, or use a smaller map. ${CUT_SMALLER}`,
    );
  };
}
