import {fileURLToPath} from 'node:url';

import {runInProcesses} from '../updates/runInProcesses';

/** The bundle puts each worker's code in the folder that holds each command's. */
const bundled = (name: string) =>
  fileURLToPath(new URL(`${name}.mjs`, import.meta.url));

export const tileThread = bundled('tileThread');
export const runJob = runInProcesses(bundled('taskProcess'));
