import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import path from 'node:path';

import {readGtfs} from '../server/src/import/gtfs/readGtfs';
import {simulateBuses} from './simulateBuses';

/** Serves the town's simulated GTFS-Realtime feed on loopback. Port 0 picks a free one. */
export async function serveBusFeed({port = 0, now = Date.now} = {}) {
  const timetable = await readGtfs(
    path.join(__dirname, 'files', 'buses.gtfs.zip'),
  );
  const server = createServer((_request, response) => {
    response.setHeader('content-type', 'application/x-protobuf');
    response.end(simulateBuses(timetable, now()));
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

if (require.main === module) {
  void serveBusFeed({port: Number(process.argv[2] ?? 0)}).then(({url}) =>
    console.log(url),
  );
}
