import {execFile} from 'node:child_process';
import {mkdtemp, readdir, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';

import {launchServer, testEnv} from '../../scripts/launchServer';

const root = path.resolve(__dirname, '../..');

export async function townFiles() {
  const folder = path.join(root, 'sample-town/files');
  return (await readdir(folder)).map(name => path.join(folder, name));
}

/** Imports the files with the built `navmap`, and serves them on a free port. */
export async function startServer(
  files: string[],
  env: Record<string, string> = {},
  navmap = path.join(root, 'dist/navmap.mjs'),
) {
  const data = await mkdtemp(path.join(tmpdir(), 'navmap-e2e-'));
  const command = async (...args: string[]) =>
    (
      await promisify(execFile)(
        process.execPath,
        [navmap, ...args, '--data', data],
        {env: testEnv(env)},
      )
    ).stdout;
  await command('import', ...files);
  const server = await launchServer(
    [navmap, 'serve', '--data', data, '--port', '0'],
    env,
  );
  return {
    ...server,
    /** Runs another `navmap` command on the same data, and gives what it printed. */
    command,
    async stop() {
      await server.stop();
      await rm(data, {recursive: true});
    },
  };
}

export type Server = Awaited<ReturnType<typeof startServer>>;
