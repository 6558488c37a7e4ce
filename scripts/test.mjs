// npm test: every check. It needs nothing installed.
import {availableParallelism} from 'node:os';

import {root, run} from './run.mjs';
import {ensureReady} from './upToDate.mjs';

/** Each keeps about one core busy. The longest come first. */
const sideBySide = [
  'tsx scripts/checkPhoneBuilds.ts',
  'eslint --max-warnings 0 .',
  'prettier --check .',
  ...['app', 'server', '.', 'engine', 'core'].map(
    project => `tsc --project ${project}`,
  ),
];
const inTurn = [
  ['jest', '--maxWorkers', '100%'],
  ['tsx', 'scripts/getChromium.ts'],
  ['playwright', 'test'],
];

ensureReady();
const {concurrently} = await import('concurrently');
await concurrently(
  sideBySide.map(name => ({name, command: `npx ${name}`})),
  {cwd: root, maxProcesses: availableParallelism()},
).result.catch(() => process.exit(1));
for (const check of inTurn) {
  console.log(`\n> ${check.join(' ')}`);
  run('npx', check);
}
