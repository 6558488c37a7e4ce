import type {LatLng, Route} from '@navmap/core';
import type {Page, Response} from '@playwright/test';

import {walkOf} from '../../core/testing/walk';
import type {Traveller} from './fixtures';

/** Not the other route that the preview offers beside the first. */
const isMainRoute = (answer: Response) =>
  answer.url().endsWith('/routes') && !answer.request().postDataJSON().lessOf;

export const nextRoute = (page: Page): Promise<Route> =>
  page.waitForResponse(isMainRoute).then(answer => answer.json());

/** From either Home to Route preview, taking the preselected door. */
export async function planRoute(
  page: Page,
  traveller: Traveller,
  placeName: string,
): Promise<Route> {
  await traveller.press(/^Search/);
  await page.getByRole('textbox', {name: 'Search'}).fill(placeName);
  await page
    .getByRole('button', {name: new RegExp(`^${placeName},`)})
    .first()
    .click();
  // The chooser may have asked for it already.
  const answers: Response[] = [];
  page.on('response', answer => isMainRoute(answer) && answers.push(answer));
  await traveller.press('Go');
  await traveller.press('Show route');
  await page.getByRole('button', {name: 'Simulate'}).waitFor();
  return answers[answers.length - 1].json();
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
