import {
  areasTouching,
  boundsContain,
  corridorOf,
  type Edition,
  type Landmark,
  landmarksOf,
  layerFilter,
  type LngLat,
  usableAccess,
} from '@navmap/core';
import type {QueryClient} from '@tanstack/react-query';
import type {createStore} from 'jotai';

import {editionAtom, layersOnAtom} from '@/atoms/settings';

import type {Api} from './Api';
import {
  type AreaRead,
  facilitiesRead,
  joinFacilities,
  joinSurroundings,
  surroundingsRead,
} from './areaReads';
import {readSavedAnswer} from './savedAnswers';
import {savedQuery} from './useSavedQuery';

const REACH_M = 25;

/**
 * What her layers show within 25 m of a path, and a little more beside a diagonal stretch. It never fails: an area that
 * cannot be loaded gives what is saved of it. A wheelchair user gets no entrances, and nothing that she cannot get into.
 */
export async function loadAlong(
  path: readonly LngLat[],
  {
    api,
    queryClient,
    store,
  }: {
    api: Api;
    queryClient: QueryClient;
    store: ReturnType<typeof createStore>;
  },
): Promise<Landmark[]> {
  const corridor = corridorOf(path, REACH_M);
  async function load<Answer>(read: AreaRead<Answer>): Promise<Answer[]> {
    const answers = await Promise.all(
      areasTouching(corridor)
        .map(area => read(api, area))
        .map(one =>
          queryClient
            .fetchQuery(savedQuery(one))
            .catch(() => readSavedAnswer(one.key, one.schema)),
        ),
    );
    return answers.flatMap(saved => (saved ? [saved.value] : []));
  }

  const edition: Edition = store.get(editionAtom) ?? 'wheelchair';
  const [facilities, surroundings] = await Promise.all([
    load(facilitiesRead).then(joinFacilities),
    edition === 'blind' && load(surroundingsRead).then(joinSurroundings),
  ]);
  const landmarks: Landmark[] = surroundings
    ? landmarksOf(facilities, surroundings)
    : facilities.filter(
        one => one.type !== 'entrance' && usableAccess(one) !== 'no',
      );
  return layerFilter(
    landmarks,
    edition,
  )(store.get(layersOnAtom)).shown.filter(one =>
    corridor.some(box => boundsContain(box, one)),
  );
}
