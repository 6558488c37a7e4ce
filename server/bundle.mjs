// node server/bundle.mjs DIR: bundles the navmap command, with core and the engine, as DIR/navmap.mjs.
import esbuild from 'esbuild';
import {readdirSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {fileURLToPath} from 'node:url';

const root = fileURLToPath(new URL('..', import.meta.url));
const outdir = path.resolve(process.argv[2] ?? `${root}/dist`);
const read = file => readFileSync(path.join(root, file), 'utf8');
const {dependencies} = JSON.parse(read('package.json'));

// Finding and compiling the hundreds of files of these would be a quarter of the time to start.
const BUNDLED = /^(@fastify\/|fastify-type|kysely|libphonenumber-js|uuid|zod)/;

const bundle = entryPoints =>
  esbuild.build({
    absWorkingDir: root,
    entryPoints,
    outdir,
    outExtension: {'.js': '.mjs'},
    bundle: true,
    // So that a command loads only its own libraries.
    splitting: true,
    chunkNames: 'commands/[name]-[hash]',
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(dependencies).filter(name => !BUNDLED.test(name)),
    metafile: true,
    // For the CommonJS among them.
    banner: {
      js: "import {createRequire as requireFrom} from 'node:module'; const require = requireFrom(import.meta.url);",
    },
  });

function licenceOf(folder) {
  const {name, license} = JSON.parse(read(`${folder}/package.json`));
  const file = readdirSync(path.join(root, folder)).find(one =>
    /^licen[cs]e/i.test(one),
  );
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
    .flatMap(({metafile}) => Object.keys(metafile.inputs))
    .flatMap(file => file.match(/^.*node_modules\/(?:@[^/]+\/)?[^/]+/) ?? []),
);
writeFileSync(
  path.join(outdir, 'commands/LICENSES.txt'),
  [...libraries].sort().map(licenceOf).join('\n'),
);
