// The thread that `runInThreads` starts for one job.
import {parentPort, workerData} from 'node:worker_threads';

import {InputError} from '../InputError';
import {type OnProgress, runHere} from './jobs';

export type Report =
  {progress: Parameters<OnProgress>} | {refusal: string} | {output: unknown};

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

const report = (message: Report) =>
  parentPort!.postMessage(message, [...new Set(buffersIn(message))]);

runHere(workerData, (...progress) => report({progress})).then(
  output => report({output}),
  error => {
    // An error that crosses to another thread loses its class.
    if (!(error instanceof InputError)) {
      throw error;
    }
    report({refusal: error.message});
  },
);
