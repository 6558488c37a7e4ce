import {Worker} from 'node:worker_threads';

import {CUT_SMALLER} from '../import/osm/read/limits';
import {InputError} from '../InputError';
import {errorKind} from '../log';
import type {Job, OnProgress, RunJob} from './jobs';
import type {Report} from './jobThread';

/** What an import takes in all, for each million elements. */
const NEEDED_MB = 300;
/** The heap's part of that. V8 fills whatever it is given before it clears up. */
const HEAP_MB = 190;
const SMALLEST_HEAP_MB = 400;
const YOUNG_HEAP_MB = 48;

function runInThread(
  threadFile: string,
  job: Job,
  heapMb: number,
  onProgress: OnProgress,
) {
  const thread = new Worker(threadFile, {
    workerData: job,
    resourceLimits: {
      maxOldGenerationSizeMb: heapMb,
      maxYoungGenerationSizeMb: YOUNG_HEAP_MB,
    },
  });
  return new Promise<never>((resolve, reject) =>
    thread.on('error', reject).on('message', (report: Report) => {
      if ('progress' in report) {
        onProgress(...report.progress);
      } else if ('refusal' in report) {
        reject(new InputError(report.refusal));
      } else {
        resolve(report.output as never);
      }
    }),
  );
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
