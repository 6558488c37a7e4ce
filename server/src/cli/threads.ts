import {fileURLToPath} from 'node:url';

import {runInThreads} from '../updates/runInThreads';

/** The bundle puts each thread's code in the folder that holds each command's. */
const threadFile = (name: string) =>
  fileURLToPath(new URL(`${name}.mjs`, import.meta.url));

export const tileThread = threadFile('tileThread');
export const runJob = runInThreads(threadFile('jobThread'));
