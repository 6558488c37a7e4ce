import type {Bounds, Edition} from '@navmap/core';
import {LRUCache} from 'lru-cache';

import type {City} from '../serving/loadCity';
import {bodyWithLists, RecordList} from './recordLists';

const KEPT = {answers: 2000, bytes: 8 * 2 ** 20, bytesEach: 2 ** 20};

/** For each city, so that a new import starts afresh. */
const kept = new WeakMap<City['directory'], LRUCache<string, Buffer>>();

/** Every phone asks for the same fixed squares, so their answers are kept whole. */
export function facilitiesBody(
  directory: City['directory'],
  box: Bounds,
  edition?: Edition,
): Buffer {
  const bodies =
    kept.get(directory) ??
    new LRUCache<string, Buffer>({
      max: KEPT.answers,
      maxSize: KEPT.bytes,
      maxEntrySize: KEPT.bytesEach,
      sizeCalculation: body => body.length,
    });
  kept.set(directory, bodies);
  const key = `${box.join()} ${edition}`;
  const body =
    bodies.get(key) ??
    bodyWithLists({
      facilities: new RecordList(directory.facilities(box, edition)),
    });
  bodies.set(key, body);
  return body;
}
