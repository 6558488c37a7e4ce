import type {LatLng, Route} from '@navmap/core';
import type {Page} from '@playwright/test';

import {walkOf} from '../../core/testing/walk';
import type {Traveller} from './fixtures';

export const nextRoute = (page: Page): Promise<Route> =>
  page.waitForResponse(/\/routes$/).then(answer => answer.json());

/** From either Home to Route preview, taking the preselected door. */
export async function planRoute(
  page: Page,
  traveller: Traveller,
  placeName: string,
) {
  await traveller.press(/^Search/);
  await page.getByRole('textbox', {name: 'Search'}).fill(placeName);
  await page
    .getByRole('button', {name: new RegExp(`^${placeName},`)})
    .first()
    .click();
  await traveller.press('Go');
  const route = nextRoute(page);
  await traveller.press('Show route');
  return route;
}

/** Runs in the page. Resolves once the position has arrived, and all that it set off has been said. */
function caughtUp({lat, lng}: LatLng) {
  const page = window as unknown as {
    coords?: GeolocationCoordinates;
    voice: {speaking: boolean};
  };
  return new Promise<void>(resolve => {
    const timer = setInterval(() => {
      const {coords, voice} = page;
      if (
        coords?.latitude === lat &&
        coords.longitude === lng &&
        !voice.speaking
      ) {
        clearInterval(timer);
        resolve();
      }
    }, 2);
  });
}

/** Walks as fast as the page can follow, so that no test depends on the machine's speed. */
export async function walkAlong(
  page: Page,
  traveller: Traveller,
  {path}: Route,
  {fromM = 0, toM = Infinity, strideM = 10} = {},
) {
  await page.evaluate(
    'window.watchId ??= navigator.geolocation.watchPosition(fix => (window.coords = fix.coords))',
  );
  const walk = walkOf(path);
  const endM = Math.min(toM, walk.lengthM);
  for (let alongM = fromM; alongM < endM + strideM; alongM += strideM) {
    const point = walk.pointAt(Math.min(alongM, endM));
    await traveller.moveTo(point);
    await page.evaluate(caughtUp, point);
  }
}
