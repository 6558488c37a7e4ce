import {execFileSync, spawn} from 'node:child_process';
import {once} from 'node:events';

/** For a `navmap` under test: never the caller's own database, and no rate limit. */
export const testEnv = (settings: Record<string, string> = {}) => ({
  ...process.env,
  DATABASE_URL: undefined,
  NAVMAP_RATE_LIMIT: '0',
  ...settings,
});

/** Starts a Node program that prints "Ready at URL" once it listens. */
export async function launchServer(
  args: string[],
  settings?: Record<string, string>,
) {
  const start = performance.now();
  const child = spawn(process.execPath, args, {env: testEnv(settings)});
  const exited = once(child, 'exit');
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    const read = (chunk: Buffer) => {
      output += chunk;
      const ready = /Ready at (\S+)\n/.exec(output);
      if (ready) {
        resolve(ready[1]);
      }
    };
    child.stdout.on('data', read);
    child.stderr.on('data', read);
    exited.then(() =>
      reject(new Error(`${args.join(' ')} ended early: ${output}`)),
    );
  });
  return {
    url,
    readyS: (performance.now() - start) / 1000,
    output: () => output,
    residentMb: () =>
      Number(execFileSync('ps', ['-o', 'rss=', '-p', `${child.pid}`])) / 1024,
    async stop() {
      child.kill();
      await exited;
    },
  };
}
