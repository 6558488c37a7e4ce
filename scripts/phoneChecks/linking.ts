import {existsSync} from 'node:fs';
import path from 'node:path';

import type {Bundle} from './bundles';
import {
  captures,
  filesUnder,
  inRoot,
  type Platform,
  read,
  run,
  runReactNative,
} from './project';

type Autolinking = Record<
  string,
  {root: string; platforms: Record<Platform, object | null>}
>;

export async function autolink(): Promise<Autolinking> {
  return JSON.parse(await runReactNative('cli.js', ['config'])).dependencies;
}

/** A library that is bundled and not linked crashes the app as it is imported. */
export function linkingProblems(
  {platform, sources}: Bundle,
  libraries: Autolinking,
): string[] {
  const bundled = new Set(
    captures(sources.join('\n'), /.*node_modules\/((?:@[^/]+\/)?[^/]+)\//g),
  );
  return [...bundled]
    .filter(name => name !== 'react-native' && hasNativeCode(name))
    .filter(name => !libraries[name]?.platforms[platform])
    .map(name => `${name} is in the ${platform} bundle but is not linked`);
}

function hasNativeCode(name: string): boolean {
  return ['build.gradle', 'build.gradle.kts'].some(file =>
    existsSync(inRoot('node_modules', name, 'android', file)),
  );
}

export function gradleProblems(libraries: Autolinking): string[] {
  return Object.values(libraries)
    .map(({root}) => path.join(root, 'android/build.gradle'))
    .filter(file => existsSync(file) && read(file).includes('jcenter()'))
    .map(file => `${file} calls jcenter(), which Gradle 9 does not have`);
}

/** Runs codegen for every library, and holds the app's own modules against what it writes. */
export async function codegenProblems(out: string): Promise<string[]> {
  await runReactNative('scripts/generate-codegen-artifacts.js', [
    ...['--path', '.', '--targetPlatform', 'all', '--outputPath', out],
  ]);
  const modules = [
    {
      spec: /ios.*NavmapSpecs\.h$/,
      method: /^(- \(void\)(?!emit|setEventEmitter)[^;\n]+)/gm,
      source: 'app/ios/Navmap/NavmapCoreLocation.mm',
      written: (method: string) => method,
    },
    {
      spec: /NativeSystemAndroidSpec\.java$/,
      method: /public abstract \w+ (\w+)\(/g,
      source:
        'app/android/app/src/main/java/org/navmap/app/NavmapSystemModule.kt',
      written: (method: string) => `override fun ${method}(`,
    },
  ];
  return modules.flatMap(({spec, method, source, written}) => {
    const generated = filesUnder(out, spec).map(read).join('\n');
    const methods = captures(generated, method).map(written);
    return methods.length === 0
      ? [`Codegen wrote no methods for ${source}`]
      : methods
          .filter(signature => !read(source).includes(signature))
          .map(signature => `${source} lacks ${signature}`);
  });
}

/** A patch that can be taken back cleanly is one that has been applied. */
export async function patchProblems(): Promise<string[]> {
  const outcomes = await Promise.all(
    filesUnder('patches', /\.patch$/).map(patch =>
      run('git', ['apply', '--reverse', '--check', patch]).then(
        () => [],
        () => [`${path.basename(patch)} is not applied to node_modules`],
      ),
    ),
  );
  return outcomes.flat();
}
