import {availableParallelism} from 'node:os';
import path from 'node:path';

import {inRoot, type Platform, read, run, runReactNative} from './project';

const HERMESC: Record<string, string> = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const NOT_FOR_PHONES =
  /\/app\/(web|testing|src\/device\/browser)\/|\/app\/src\/.*\.web\.tsx?$|\/node_modules\/(maplibre-gl|react-dom|react-native-web)\//;

export interface Bundle {
  platform: Platform;
  file: string;
  sources: string[];
}

/** With the flags that Gradle and Xcode use for a release. */
export async function bundle(platform: Platform, out: string): Promise<Bundle> {
  const file = path.join(out, `${platform}.js`);
  await runReactNative('cli.js', [
    'bundle',
    ...['--platform', platform, '--entry-file', 'index.js'],
    ...['--dev', 'false', '--minify', 'false'],
    ...['--max-workers', String(availableParallelism())],
    ...['--bundle-output', file, '--sourcemap-output', `${file}.map`],
  ]);
  const {sources} = JSON.parse(read(`${file}.map`)) as {sources: string[]};
  return {
    platform,
    file,
    sources: sources.map(source => source.replaceAll(path.sep, '/')),
  };
}

/** Hermes refuses the same code unoptimised, in a sixth of the time. */
export async function compileWithHermes({file}: Bundle) {
  const hermesc = inRoot(
    'node_modules/hermes-compiler/hermesc',
    HERMESC[process.platform],
  );
  await run(hermesc, [
    '-w',
    '-O0',
    '-emit-binary',
    '-out',
    `${file}.hbc`,
    file,
  ]);
}

export function previewProblems({platform, sources}: Bundle): string[] {
  return sources
    .filter(source => NOT_FOR_PHONES.test(source))
    .map(source => `The ${platform} bundle holds ${source}`);
}

/** NativeWind that finds no classes still builds, into an app with no styles. */
export function styleProblems({platform, file}: Bundle): string[] {
  return /"bg-white": ?\{/.test(read(file))
    ? []
    : [`The ${platform} bundle has no compiled styles`];
}
