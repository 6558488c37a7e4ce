import {on} from 'node:events';
import {Readable} from 'node:stream';
import {Worker} from 'node:worker_threads';

import {decodePack} from '@navmap/engine';

import {CUT_SMALLER} from '../import/osm/read/limits';
import {InputError} from '../InputError';
import {errorKind} from '../log';
import type {Job, OnProgress, RunJob, Task} from './jobs';
import type {Report} from './jobThread';

/** What an import takes in all, for each million elements. */
const NEEDED_MB = 300;
/** The heap's part of that. V8 fills whatever it is given before it clears up. */
const HEAP_MB = 210;
const SMALLEST_HEAP_MB = 300;
const YOUNG_HEAP_MB = 48;
/** Side by side, the tasks take half the time and much more memory. From this heap size on, V8 clears up seldom. */
const SIDE_BY_SIDE = {mostElements: 1e6, leastFreeMb: 2048, heapMb: 2048};

interface Run extends Job {
  threadFile: string;
  heapMb: number;
  onProgress: OnProgress;
}

/** The blocks of the task's output. They end once the thread has given its memory back. */
async function* runInThread(task: Task, run: Run) {
  const thread = new Worker(run.threadFile, {
    workerData: {task, input: run.input},
    resourceLimits: {
      maxOldGenerationSizeMb: run.heapMb,
      maxYoungGenerationSizeMb: YOUNG_HEAP_MB,
    },
  });
  const reports = on(thread, 'message', {close: ['exit']});
  for await (const [report] of reports as AsyncIterable<Report[]>) {
    if ('refusal' in report) {
      throw new InputError(report.refusal);
    } else if ('progress' in report) {
      run.onProgress(...report.progress);
    } else {
      yield report.block;
    }
  }
}

/** Only the last task tells its progress, as two would overwrite each other's line. */
const sideBySide = (run: Run) =>
  Promise.all(
    run.tasks.map(task =>
      decodePack(
        runInThread(
          task,
          task === run.tasks.at(-1) ? run : {...run, onProgress() {}},
        ),
      ),
    ),
  );

/** Nothing is unpacked until the last thread has ended. */
async function inTurn(run: Run) {
  const packs: Uint8Array[][] = [];
  for (const task of run.tasks) {
    packs.push(await Readable.from(runInThread(task, run)).toArray());
  }
  return Promise.all(packs.map(blocks => decodePack(blocks)));
}

/** The ways to run a job, in the order in which they are tried. */
function plansFor({elements}: Job, freeMb: number) {
  const mostMb = (freeMb * HEAP_MB) / NEEDED_MB;
  const usualMb = Math.max(SMALLEST_HEAP_MB, (elements / 1e6) * HEAP_MB);
  // For a map with more than the usual detail.
  const withAllThereIs = {runTasks: inTurn, heapMb: mostMb};
  if (
    elements <= SIDE_BY_SIDE.mostElements &&
    freeMb >= SIDE_BY_SIDE.leastFreeMb
  ) {
    return [
      {runTasks: sideBySide, heapMb: SIDE_BY_SIDE.heapMb},
      withAllThereIs,
    ];
  }
  return usualMb < mostMb
    ? [{runTasks: inTurn, heapMb: usualMb}, withAllThereIs]
    : [withAllThereIs];
}

/** Gives each task a thread, with a heap that suits the map. A thread that outgrows it fails without ending the process. */
export function runInThreads(
  threadFile: string,
  freeMb = () => process.availableMemory() / 2 ** 20,
): RunJob {
  return async (job, onProgress) => {
    const free = freeMb();
    for (const {runTasks, heapMb} of plansFor(job, free)) {
      try {
        return Object.assign(
          {},
          ...(await runTasks({...job, threadFile, heapMb, onProgress})),
        );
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
