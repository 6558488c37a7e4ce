// The thread that `serveCommand` starts.
import {once} from 'node:events';
import {parentPort, workerData} from 'node:worker_threads';

import {startServer} from '../http/startServer';
import {readSettings} from '../settings';
import {isExplained} from './isExplained';
import type {ServeOptions} from './serveCommand';
import {runJob, tileThread} from './workers';

const {data, host, port, preview}: ServeOptions = workerData;
try {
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
  parentPort!.postMessage({url: server.url});
  await once(parentPort!, 'message');
  await server.stop();
} catch (error) {
  // An error that crosses to another thread loses its class.
  if (!isExplained(error)) {
    throw error;
  }
  parentPort!.postMessage({fault: error.message});
}
