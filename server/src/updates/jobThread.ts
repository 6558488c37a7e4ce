// The thread that `runInThreads` starts for one job.
import {type MessagePort, parentPort, workerData} from 'node:worker_threads';

import {InputError} from '../InputError';
import {type Job, runHere} from './jobs';

export type Outcome = {output: unknown} | {refusal: string};

/** The large arrays, which are handed over and not copied. */
function buffersIn(value: unknown): ArrayBuffer[] {
  if (ArrayBuffer.isView(value)) {
    return value.byteLength === value.buffer.byteLength
      ? buffersIn(value.buffer)
      : [];
  }
  if (value instanceof ArrayBuffer) {
    return [value];
  }
  return value?.constructor === Object
    ? Object.values(value).flatMap(buffersIn)
    : [];
}

const {job, outbox} = workerData as {job: Job; outbox: MessagePort};
const report = (outcome: Outcome) =>
  outbox.postMessage(outcome, [...new Set(buffersIn(outcome))]);

runHere(job, (...progress) => parentPort!.postMessage(progress)).then(
  output => report({output}),
  error => {
    // An error that crosses to another thread loses its class.
    if (!(error instanceof InputError)) {
      throw error;
    }
    report({refusal: error.message});
  },
);
