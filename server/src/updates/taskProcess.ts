// The process that `runInProcesses` starts for one task.
import {once} from 'node:events';
import {promisify} from 'node:util';

import {encodePack} from '@navmap/engine';

import {InputError} from '../InputError';
import {type OnProgress, type Task, TASKS} from './jobs';

export type Report =
  {progress: Parameters<OnProgress>} | {block: Uint8Array} | {refusal: string};

const tell = promisify<Report, void>((report, done) =>
  process.send!(report, done),
);
const [{task, input}] = await once(process, 'message');

try {
  const output = await TASKS[task as Task](
    input,
    (...progress) => void tell({progress}),
  );
  // A pack is half the size of a message with the same records, and a server can read it between requests.
  for await (const block of encodePack(output)) {
    await tell({block});
  }
} catch (error) {
  if (!(error instanceof InputError)) {
    throw error;
  }
  await tell({refusal: error.message});
}
