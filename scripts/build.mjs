// Bundles the navmap command, with core, and the browser preview into dist/.
import esbuild from 'esbuild';
import {readFileSync} from 'node:fs';

import {root, run} from './run.mjs';
import {build} from './upToDate.mjs';

const {dependencies} = JSON.parse(readFileSync(`${root}/package.json`, 'utf8'));

await esbuild.build({
  absWorkingDir: root,
  entryPoints: ['server/src/cli/main.ts'],
  outfile: 'dist/navmap.mjs',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: Object.keys(dependencies),
});
run('npx', [
  'webpack',
  '--config',
  'app/webpack.config.js',
  '--mode',
  'production',
]);
build.markDone();
