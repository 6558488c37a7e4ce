// Bundles the navmap command and the browser preview into dist/.
import {run} from './run.mjs';
import {build} from './upToDate.mjs';

run(process.execPath, ['server/bundle.mjs', 'dist']);
run('npx', [
  'webpack',
  '--config',
  'app/webpack.config.js',
  '--mode',
  'production',
]);
build.markDone();
