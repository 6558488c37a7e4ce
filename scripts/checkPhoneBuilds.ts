/** Checks as much of the Android and iOS builds as can be checked without their SDKs. */
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {
  bundle,
  compileWithHermes,
  previewProblems,
  styleProblems,
} from './phoneChecks/bundles';
import {
  bundleInputProblems,
  fontProblems,
  pathProblems,
  permissionProblems,
  readProject,
} from './phoneChecks/declarations';
import {
  autolink,
  codegenProblems,
  gradleProblems,
  linkingProblems,
  patchProblems,
} from './phoneChecks/linking';
import {PLATFORMS} from './phoneChecks/project';
import {syntaxProblems} from './phoneChecks/syntax';

function report(check: string, problems: string[]) {
  console.log(`${problems.length === 0 ? 'ok    ' : 'FAILED'} ${check}`);
  for (const problem of problems) {
    console.log(`       ${problem}`);
    process.exitCode = 1;
  }
}

async function checkPhoneBuilds(out: string) {
  report('native files parse', await syntaxProblems());
  report('permissions are declared', permissionProblems(readProject()));
  report('paths lead to the hoisted packages', pathProblems());
  report('fonts are in both projects', fontProblems());
  report('patches are applied', await patchProblems());
  report('codegen', await codegenProblems(path.join(out, 'codegen')));
  const libraries = await autolink();
  report("the libraries' Gradle files", gradleProblems(libraries));

  // NativeWind empties its output as Metro starts, so the bundles cannot be built side by side.
  const compiling: Promise<void>[] = [];
  for (const platform of PLATFORMS) {
    const built = await bundle(platform, out);
    report(`${platform} release bundle`, [
      ...previewProblems(built),
      ...styleProblems(built),
    ]);
    if (platform === 'android') {
      report(
        "Gradle watches the bundle's sources",
        bundleInputProblems(built.sources),
      );
    }
    report(`${platform} autolinking`, linkingProblems(built, libraries));
    compiling.push(
      compileWithHermes(built).then(
        () => report(`${platform} hermesc`, []),
        (error: Error) => report(`${platform} hermesc`, [error.message]),
      ),
    );
  }
  await Promise.all(compiling);
}

const out = mkdtempSync(path.join(tmpdir(), 'navmap-phones-'));
checkPhoneBuilds(out)
  .catch((error: Error) => report('the build', [error.message]))
  .finally(() => rmSync(out, {recursive: true}));
