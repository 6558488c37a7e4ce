import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, readdir, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';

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
  const options = {
    env: {
      ...process.env,
      DATABASE_URL: undefined,
      NAVMAP_RATE_LIMIT: '0',
      ...env,
    },
  };
  const command = async (...args: string[]) =>
    (
      await promisify(execFile)(
        process.execPath,
        [navmap, ...args, '--data', data],
        options,
      )
    ).stdout;
  await command('import', ...files);
  const child = spawn(
    process.execPath,
    [navmap, 'serve', '--data', data, '--port', '0'],
    options,
  );
  const exited = once(child, 'exit');
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    const read = (chunk: Buffer) => {
      output += chunk;
      const address = /http:\/\/127\.0\.0\.1:\d+/.exec(output);
      if (address) {
        resolve(address[0]);
      }
    };
    child.stdout.on('data', read);
    child.stderr.on('data', read);
    exited.then(() => reject(new Error(`navmap serve ended early: ${output}`)));
  });
  return {
    url,
    /** Runs another `navmap` command on the same data, and gives what it printed. */
    command,
    output: () => output,
    async stop() {
      child.kill();
      await exited;
      await rm(data, {recursive: true});
    },
  };
}

export type Server = Awaited<ReturnType<typeof startServer>>;
