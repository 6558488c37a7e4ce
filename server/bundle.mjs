// node server/bundle.mjs DIR: bundles the navmap command, with core and the engine, as DIR/navmap.mjs.
import {readdirSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {build} from 'rolldown';

const root = fileURLToPath(new URL('..', import.meta.url));
const outdir = path.resolve(process.argv[2] ?? `${root}/dist`);
const read = file => readFileSync(path.resolve(root, file), 'utf8');
const {dependencies} = JSON.parse(read('package.json'));

// Finding and compiling the hundreds of files of these would be a quarter of the time to start.
const BUNDLED = /^(@fastify\/|fastify-type|kysely|libphonenumber-js|uuid|zod)/;

// Unlike esbuild, Rolldown leaves a `const` a `const`, which Node compiles to faster code.
const bundle = input =>
  build({
    cwd: root,
    input,
    platform: 'node',
    tsconfig: 'tsconfig.base.json',
    transform: {target: 'node20'},
    external: Object.keys(dependencies)
      .filter(name => !BUNDLED.test(name))
      .map(name => new RegExp(`^${name}(/|$)`)),
    output: {
      dir: outdir,
      entryFileNames: '[name].mjs',
      // So that a command loads only its own libraries.
      chunkFileNames: 'commands/[name]-[hash].mjs',
      comments: false,
    },
  });

function licenceOf(folder) {
  const {name, license} = JSON.parse(read(`${folder}/package.json`));
  const file = readdirSync(folder).find(one => /^licen[cs]e/i.test(one));
  return `${name}\n\n${file ? read(`${folder}/${file}`) : license}\n`;
}

rmSync(path.join(outdir, 'commands'), {recursive: true, force: true});
// Each by itself, so that a worker loads only the part of the engine that it uses.
const builds = await Promise.all([
  bundle({
    navmap: 'server/src/cli/main.ts',
    'commands/serverThread': 'server/src/cli/serverThread.ts',
  }),
  bundle({'commands/taskProcess': 'server/src/updates/taskProcess.ts'}),
  bundle({'commands/tileThread': 'server/src/serving/tileThread.ts'}),
]);
const libraries = new Set(
  builds
    .flatMap(({output}) => output.flatMap(chunk => chunk.moduleIds))
    .flatMap(file => file.match(/^.*node_modules\/(?:@[^/]+\/)?[^/]+/) ?? []),
);
writeFileSync(
  path.join(outdir, 'commands/LICENSES.txt'),
  [...libraries].sort().map(licenceOf).join('\n'),
);
