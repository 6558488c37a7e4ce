// npm start [-- FILE... [--port N] [--host ADDRESS]]. It needs nothing installed.
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {existsSync, mkdirSync, readdirSync} from 'node:fs';
import path from 'node:path';
import {createInterface} from 'node:readline';
import {parseArgs} from 'node:util';

import {root, run} from './run.mjs';
import {digest, ensureReady, step} from './upToDate.mjs';

function fail(message) {
  console.error(message);
  process.exit(1);
}

function readArguments() {
  try {
    return parseArgs({
      allowPositionals: true,
      options: {
        port: {type: 'string', default: '8080'},
        host: {type: 'string', default: '127.0.0.1'},
      },
    });
  } catch (error) {
    return fail(
      `${error.message}\nUsage: npm start -- [FILE...] [--port N] [--host ADDRESS]`,
    );
  }
}

async function startSampleBuses() {
  const feed = spawn(
    process.execPath,
    ['--import', 'tsx', 'sample-town/serveBusFeed.ts'],
    {cwd: root, stdio: ['ignore', 'pipe', 'inherit']},
  );
  process.on('exit', () => feed.kill());
  for await (const line of createInterface({input: feed.stdout})) {
    return line.match(/http\S+/)[0];
  }
  return fail('The sample bus feed did not start.');
}

const {positionals, values} = readArguments();
const isSample = positionals.length === 0;
const sampleFolder = path.join(root, 'sample-town/files');
const files = isSample
  ? readdirSync(sampleFolder).map(name => path.join(sampleFolder, name))
  : positionals.map(file => path.resolve(process.env.INIT_CWD ?? '.', file));
files
  .filter(file => !existsSync(file))
  .forEach(file => fail(`There is no file ${file}`));

ensureReady();

// The launcher's city is its own: a DATABASE_URL left in the shell must not get a trial city imported over a real one.
delete process.env.DATABASE_URL;
const navmap = path.join(root, 'dist/navmap.mjs');
const data = path.join(
  root,
  '.navmap',
  isSample ? 'sample-town' : digest([...files].sort().join('\n')),
);
mkdirSync(data, {recursive: true});
const imported = step(path.join(data, '.stamp'), [
  ...files,
  'core/src',
  'engine/src',
  'server/src',
]);
if (!imported.isDone()) {
  run(process.execPath, [
    navmap,
    'import',
    ...files,
    '--replace',
    '--data',
    data,
  ]);
  imported.markDone();
}

if (isSample) {
  process.env.NAVMAP_GTFS_RT_URL ??= await startSampleBuses();
}
console.log(`Data folder: ${data}`);
const server = spawn(
  process.execPath,
  [
    navmap,
    'serve',
    '--data',
    data,
    '--port',
    values.port,
    '--host',
    values.host,
  ],
  {stdio: 'inherit'},
);
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => server.kill(signal));
}
const [status] = await once(server, 'exit');
process.exit(status ?? 1);
