// node server/bundle.mjs DIR: bundles the navmap command, with core and the engine, as DIR/navmap.mjs.
import esbuild from 'esbuild';
import {readFileSync, rmSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {fileURLToPath} from 'node:url';

const root = fileURLToPath(new URL('..', import.meta.url));
const outdir = path.resolve(process.argv[2]);
const {dependencies} = JSON.parse(readFileSync(`${root}/package.json`, 'utf8'));

// Finding and compiling the hundreds of files of these would be an eighth of the time to start.
const BUNDLED = [
  'kysely',
  'zod',
  'fastify-type-provider-zod',
  '@fastify/error',
];

rmSync(path.join(outdir, 'commands'), {recursive: true, force: true});
await esbuild.build({
  absWorkingDir: root,
  entryPoints: {
    navmap: 'server/src/cli/main.ts',
    'commands/jobThread': 'server/src/updates/jobThread.ts',
    'commands/tileThread': 'server/src/serving/tileThread.ts',
  },
  outdir,
  outExtension: {'.js': '.mjs'},
  bundle: true,
  // So that a command loads only its own libraries.
  splitting: true,
  chunkNames: 'commands/[name]-[hash]',
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: Object.keys(dependencies).filter(name => !BUNDLED.includes(name)),
  // For the CommonJS among them.
  banner: {
    js: "import {createRequire as requireFrom} from 'node:module'; const require = requireFrom(import.meta.url);",
  },
});
writeFileSync(
  path.join(outdir, 'commands/LICENSES.txt'),
  BUNDLED.map(
    name =>
      `${name}\n\n${readFileSync(`${root}/node_modules/${name}/LICENSE`, 'utf8')}`,
  ).join('\n'),
);
