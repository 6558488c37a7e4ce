import {editions, type Route} from '@navmap/core';
import type {Page} from '@playwright/test';

import {test} from './support/cities';
import {expect, type Traveller} from './support/fixtures';
import {nextRoute, planRoute, walkAlong} from './support/journey';
import {expectShown} from './support/places';

// In one worker, so that each city is imported once.
test.describe.configure({mode: 'default'});

/** From Route preview to the arrival. Gives all that was said on the way. */
async function follow(page: Page, traveller: Traveller, route: Route) {
  const before = (await traveller.heard()).length;
  await traveller.press('Start navigation');
  await walkAlong(page, traveller, route);
  await expectShown(page, 'You have arrived');
  return async () => (await traveller.heard()).slice(before).join(' ');
}

for (const edition of editions) {
  test(`the ${edition} edition leads from the list to the toilet in Zurich's station`, async ({
    page,
    traveller,
    cityUrl,
  }) => {
    await traveller.open({
      stored: {edition},
      at: {lat: 47.3779, lng: 8.5398},
      url: await cityUrl('zurich'),
    });
    await traveller.press(edition === 'blind' ? 'Radar' : 'List view');
    await page
      .getByRole('button', {
        name: /^Toilet, Zürich Hauptbahnhof, 25 m.*floor minus 1/,
      })
      .click();
    await traveller.press('Go');
    const answer = nextRoute(page);
    await traveller.press('Show route');
    const route = await answer;
    expect(route.destination.facility?.id).toBe('n4424615154');
    const heard = await follow(page, traveller, route);
    await expect
      .poll(heard)
      .toContain('You have arrived at the toilet, on floor minus 1');
  });

  test(`the ${edition} edition leads to the door of a house in Aachen`, async ({
    page,
    traveller,
    cityUrl,
  }) => {
    await traveller.open({
      stored: {edition},
      at: {lat: 50.77704, lng: 6.08335},
      url: await cityUrl('aachen'),
    });
    const route = await planRoute(page, traveller, 'Pontstraße 36');
    const heard = await follow(page, traveller, route);
    await expect
      .poll(heard)
      .toContain('You have arrived at Pontstraße 36, Entrance on Pontstraße');
  });

  test(`the ${edition} edition leads to a stop in Helsinki, on its side of the street`, async ({
    page,
    traveller,
    cityUrl,
  }) => {
    await traveller.open({
      stored: {edition},
      at: {lat: 60.1674236, lng: 24.942612},
      url: await cityUrl('helsinki'),
    });
    await traveller.press(/^Search/);
    await traveller.press('Bus stop');
    await traveller.press(/^Erottaja,.*north-east side of Mannerheimintie/i);
    await traveller.press('Go');
    const answer = nextRoute(page);
    await traveller.press('Show route');
    const heard = await follow(page, traveller, await answer);
    await expect
      .poll(heard)
      .toMatch(
        /You have arrived at Erottaja.*on the right side of Mannerheimintie/,
      );
  });
}
