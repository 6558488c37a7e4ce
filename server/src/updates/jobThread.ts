// The thread that `runInThreads` starts for one task.
import {parentPort, workerData} from 'node:worker_threads';

import {encodePack} from '@navmap/engine';

import {InputError} from '../InputError';
import {type OnProgress, type Task, TASKS} from './jobs';

export type Report =
  {progress: Parameters<OnProgress>} | {block: Uint8Array} | {refusal: string};

const {task, input} = workerData as {task: Task; input: string};
const tell = (report: Report, handedOver?: ArrayBuffer[]) =>
  parentPort!.postMessage(report, handedOver);

try {
  const output = await TASKS[task](input, (...progress) => tell({progress}));
  // A pack is half the size of a message with the same records, and a server can read it between requests.
  for await (const block of encodePack(output)) {
    tell({block}, [block.buffer as ArrayBuffer]);
  }
} catch (error) {
  // An error that crosses to another thread loses its class.
  if (!(error instanceof InputError)) {
    throw error;
  }
  tell({refusal: error.message});
}
