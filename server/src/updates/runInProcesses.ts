import {fork} from 'node:child_process';
import {on} from 'node:events';
import {Readable} from 'node:stream';
import {text} from 'node:stream/consumers';

import {decodePack} from '@navmap/engine';

import {CUT_SMALLER} from '../import/osm/read/limits';
import {InputError} from '../InputError';
import {readyPacks} from '../store/readyPacks';
import type {Job, OnProgress, RunJob, Task} from './jobs';
import type {Report} from './taskProcess';

/** What a large import takes in all, for each million elements. */
const NEEDED_MB = 300;
/** The heap's part of that. V8 fills whatever it is given before it clears up. */
const HEAP_MB = 200;
const SMALLEST_HEAP_MB = 300;
/** Side by side, the tasks take half the time and much more memory. From this heap size on, V8 clears up seldom. */
const SIDE_BY_SIDE = {mostElements: 1e6, leastFreeMb: 2048, heapMb: 2048};

interface Run extends Job {
  taskFile: string;
  heapMb: number;
  onProgress: OnProgress;
}

class OutOfMemory extends Error {}

/** The blocks of the task's output. They end once the process has given its memory back. */
async function* runInProcess(task: Task, run: Run) {
  const child = fork(run.taskFile, {
    execArgv: [`--max-old-space-size=${Math.ceil(run.heapMb)}`],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
  });
  const complaint = text(child.stderr!);
  const kill = () => child.kill();
  process.on('exit', kill);
  child.on('exit', () => process.off('exit', kill));
  // A child that is gone by now is found out below.
  child.send({task, input: run.input}, () => {});
  const reports = on(child, 'message', {close: ['close']});
  for await (const [report] of reports as AsyncIterable<Report[]>) {
    if ('refusal' in report) {
      throw new InputError(report.refusal);
    } else if ('progress' in report) {
      run.onProgress(...report.progress);
    } else {
      yield report.block;
    }
  }
  if (child.exitCode !== 0) {
    const said = await complaint;
    // V8 says why it gives up, and the system kills without a word.
    throw child.signalCode === 'SIGKILL' ||
      /out of memory|allocation failed|\bOOM\b/i.test(said)
      ? new OutOfMemory()
      : new Error(`The ${task} task failed: ${said || child.signalCode}`);
  }
}

async function unpack(source: AsyncIterable<Uint8Array> | Uint8Array[]) {
  const blocks: Uint8Array[] = [];
  async function* noted() {
    for await (const block of source) {
      blocks.push(block);
      yield block;
    }
  }
  return {fields: await decodePack(noted()), blocks};
}

/** Only the last task tells its progress, as two would overwrite each other's line. */
const sideBySide = (run: Run) =>
  Promise.all(
    run.tasks.map(task =>
      unpack(
        runInProcess(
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
    packs.push(await Readable.from(runInProcess(task, run)).toArray());
  }
  return Promise.all(packs.map(unpack));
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

/**
 * Gives each task a process, with a heap that suits the map. A thread would not do: one that asks for a large array
 * when its heap is full aborts the whole program.
 */
export function runInProcesses(
  taskFile: string,
  freeMb = () => process.availableMemory() / 2 ** 20,
): RunJob {
  return async (job, onProgress) => {
    const free = freeMb();
    for (const {runTasks, heapMb} of plansFor(job, free)) {
      try {
        const outputs = await runTasks({...job, taskFile, heapMb, onProgress});
        const map = Object.assign({}, ...outputs.map(({fields}) => fields));
        readyPacks.set(
          map,
          outputs.map(({blocks}) => blocks),
        );
        return map;
      } catch (error) {
        if (!(error instanceof OutOfMemory)) {
          throw error;
        }
      }
    }
    throw new InputError(
      `There is too little memory for this map: ${Math.floor(free)} MB is free, and an import needs about ${NEEDED_MB} MB for each million elements, and 200 MB besides. Free some, or use a smaller map. ${CUT_SMALLER}`,
    );
  };
}
