import {landmarkTitle, passingName} from '@navmap/core';
import {aFacility, spot} from '@testing/fixtures';
import {createStandInApi} from '@testing/standInApi';
import {QueryClient} from '@tanstack/react-query';
import {createStore} from 'jotai';

import {loadAlong} from '@/api/loadAlong';
import {editionAtom, layersOnAtom} from '@/atoms/settings';

import {aUsablePlace, BAKERY} from './views';

/** Long enough to pass through several areas. */
const PATH = [spot(0, -100), spot(0, 1500), spot(1200, 1500)].map(
  ({lng, lat}) => [lng, lat],
);
const facilities = [
  aFacility('toilet', {id: 'far end', ...spot(1100, 1510)}),
  aFacility('lift', {id: 'lift', access: 'unknown', ...spot(20, 700)}),
  aFacility('toilet', {id: 'aside', ...spot(60, 0)}),
  aFacility('toilet', {id: 'upstairs', wayInNotAccessible: true}),
  aUsablePlace('Cafe'),
];

function load(backend, edition, off = '') {
  const store = createStore();
  store.set(editionAtom, edition);
  store.set(layersOnAtom, on => on.filter(id => id !== off));
  const queryClient = new QueryClient({
    defaultOptions: {queries: {gcTime: Infinity}},
  });
  return loadAlong(PATH, {api: backend.api, queryClient, store});
}

it('gives a wheelchair user what she can use beside the path, online and offline', async () => {
  const backend = createStandInApi({facilities});
  for (const offline of [false, true]) {
    backend.network.offline = offline;
    const found = await load(backend, 'wheelchair');
    expect(found.map(one => passingName(one, 'wheelchair')).sort()).toEqual([
      'Accessible toilet',
      'Lift of unknown access',
    ]);
  }
});

it('gives a blind traveller places too, and nothing that is switched off', async () => {
  const backend = createStandInApi({facilities, places: [BAKERY]});
  const found = await load(backend, 'blind', 'blind.toilets');
  expect(found.map(landmarkTitle)).toEqual(['Bakery', 'Lift, City Library']);
});
