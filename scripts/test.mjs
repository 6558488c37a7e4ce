// npm test: every check, quickest first. It needs nothing installed.
import {run} from './run.mjs';
import {ensureReady} from './upToDate.mjs';

const checks = [
  ['prettier', '--check', '.'],
  ['eslint', '--max-warnings', '0', '.'],
  ...['core', 'engine', 'server', 'app', '.'].map(project => [
    'tsc',
    '--project',
    project,
  ]),
  ['jest', '--maxWorkers', '100%'],
  ['tsx', 'scripts/checkPhoneBuilds.ts'],
  ['tsx', 'scripts/getChromium.ts'],
  ['playwright', 'test'],
];

ensureReady();
for (const check of checks) {
  console.log(`\n> ${check.join(' ')}`);
  run('npx', check);
}
