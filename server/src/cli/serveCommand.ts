import {startServer} from '../http/startServer';
import {readSettings} from '../settings';
import {runJob, tileThread} from './workers';

interface ServeOptions {
  data: string;
  host: string;
  port: number;
  preview: string;
}

export async function serveCommand({data, host, port, preview}: ServeOptions) {
  const server = await startServer({
    settings: readSettings(process.env),
    dataDir: data,
    host,
    port,
    previewDir: preview,
    runJob,
    tileThread,
    log: line => console.error(`${new Date().toISOString()} ${line}`),
    print: console.log,
  });
  // Not `once`: Ctrl-C reaches both this process and a launcher, which passes it on.
  const askedToStop = new Promise(resolve =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve),
  );
  console.log(`Ready at ${server.url}`);
  await askedToStop;
  await server.stop();
}
