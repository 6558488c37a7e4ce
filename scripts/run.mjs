import {spawnSync} from 'node:child_process';
import path from 'node:path';
import {fileURLToPath} from 'node:url';

export const root = path.resolve(fileURLToPath(import.meta.url), '../..');

/** Runs a command in the project's root. If it fails, so does this process. */
export function run(command, args) {
  const {status, error} = spawnSync(command, args, {
    cwd: root,
    stdio: 'inherit',
    // On Windows, npm and npx are batch files.
    shell: process.platform === 'win32' && !path.isAbsolute(command),
  });
  if (error) {
    throw error;
  }
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}
