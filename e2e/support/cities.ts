import {existsSync} from 'node:fs';

import {realFile} from '../../scripts/realFile';
import {test as base} from './fixtures';
import {type Server, startServer} from './server';

const FILES = {
  aachen: ['aachen-centre.osm.pbf'],
  helsinki: ['helsinki.osm.pbf', 'helsinki.gtfs.zip'],
  zurich: ['zurich-hb.osm.pbf'],
};
type City = keyof typeof FILES;

/** `cityUrl` imports and serves a real city the first time that a worker asks for it, and skips the test without its files. */
export const test = base.extend<
  object,
  {cityUrl: (city: City) => Promise<string>}
>({
  cityUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, provide) => {
      const servers = new Map<City, Server>();
      await provide(async city => {
        const files = FILES[city].map(realFile);
        base.skip(!files.every(existsSync), 'The real data is not here');
        const server = servers.get(city) ?? (await startServer(files));
        servers.set(city, server);
        return server.url;
      });
      await Promise.all([...servers.values()].map(server => server.stop()));
    },
    {scope: 'worker'},
  ],
});
