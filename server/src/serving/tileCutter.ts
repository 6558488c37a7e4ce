import type {Basemap} from '@navmap/engine';
import {LRUCache} from 'lru-cache';
import type {Piscina} from 'piscina';

import {Refusal} from '../Refusal';

const CACHE_BYTES = 8 * 2 ** 20;
/** What an empty tile counts for. */
const ENTRY_BYTES = 256;
/** Several screens of the map. Past that, the wait would be longer than anyone's patience. */
const MOST_WAITING = 256;
/** Phones ask for no tiles, so a server that has no visitor to its preview gets the thread's memory back. */
const IDLE_MS = 30_000;

/** Room for one tile of the whole map. With no limit, V8 lets several times as much garbage gather. */
const heapMbFor = ({points}: Basemap) =>
  64 + (32 * points.byteLength) / 2 ** 20;

/** Cuts tiles one at a time on another thread, as a tile of a large city takes as long as a thousand routes. */
export function tileCutter(basemap: Basemap, threadFile: string) {
  let pool: Promise<Piscina> | undefined;
  let waiting = 0;

  const startPool = async () =>
    new (await import('piscina')).default({
      filename: threadFile,
      workerData: basemap,
      minThreads: 0,
      maxThreads: 1,
      idleTimeout: IDLE_MS,
      recordTiming: false,
      resourceLimits: {
        maxYoungGenerationSizeMb: 6,
        maxOldGenerationSizeMb: heapMbFor(basemap),
      },
    });

  const cache = new LRUCache<string, {tile: Uint8Array | null}>({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({tile}) => ENTRY_BYTES + (tile?.length ?? 0),
    ignoreFetchAbort: true,
    async fetchMethod(key) {
      if (waiting >= MOST_WAITING) {
        throw new Refusal(503, 'busy', 'Too many tiles are being drawn.', 1);
      }
      waiting++;
      try {
        const thread = await (pool ??= startPool());
        return {tile: await thread.run(key.split('/').map(Number))};
      } finally {
        waiting--;
      }
    },
  });

  return {
    /** A Mapbox vector tile, or null where there is nothing to draw. */
    tile: async (z: number, x: number, y: number) =>
      (await cache.forceFetch(`${z}/${x}/${y}`)).tile,
    /** Finishes the tiles in hand first. */
    close: async () => (await pool)?.close(),
  };
}
