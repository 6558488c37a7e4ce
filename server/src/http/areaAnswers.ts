import type {FastifyReply} from 'fastify';
import {LRUCache} from 'lru-cache';

import type {City} from '../serving/loadCity';
import type {LiveCity} from '../serving/watchCity';

const CACHE_BYTES = 8 * 2 ** 20;

/** Every phone asks for the same squares of the map, so each answer is written once for a city. */
export function areaAnswers(city: LiveCity) {
  const caches = new WeakMap<City, LRUCache<string, Buffer>>();
  return (
    reply: FastifyReply,
    find: (directory: City['directory']) => object,
  ) => {
    const current = city.current();
    const cache =
      caches.get(current) ??
      new LRUCache({
        maxSize: CACHE_BYTES,
        maxEntrySize: CACHE_BYTES / 8,
        sizeCalculation: (json: Buffer, url: string) =>
          json.length + url.length,
      });
    caches.set(current, cache);
    const {url} = reply.request;
    const json =
      cache.get(url) ?? Buffer.from(JSON.stringify(find(current.directory)));
    cache.set(url, json);
    reply.type('application/json; charset=utf-8').send(json);
  };
}
