import {ALL_LAYER_IDS, type FacilitiesAnswer, moved} from '@navmap/core';
import type {Locator, Page} from '@playwright/test';

import {expectAccessible} from './support/accessibility';
import {expect, SMALL_PHONE, test, type Traveller} from './support/fixtures';
import {startScreenReader} from './support/screenReader';

const WHEELCHAIR = {edition: 'wheelchair'};
const BLIND = {edition: 'blind', layersSeen: ALL_LAYER_IDS};

const chip = (page: Page, name: string) => page.getByRole('checkbox', {name});
const layerSwitch = (page: Page, name: string) =>
  page.getByRole('switch', {name});
const toiletMarkers = (page: Page) =>
  page.locator('button.marker[aria-label*="toilet" i]');

async function tabTo(page: Page, control: Locator) {
  for (let stops = 0; stops < 30; stops++) {
    if (await control.evaluate(element => element === document.activeElement)) {
      return;
    }
    await page.keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
}

test('Acceptance check 2: toilets switched off lose their markers, after a restart and offline too', async ({
  page,
  traveller,
}) => {
  await traveller.open({stored: WHEELCHAIR});
  await expect(toiletMarkers(page).first()).toBeVisible();
  await chip(page, 'Toilets').click();
  await expect(toiletMarkers(page)).toHaveCount(0);

  // Tiles fail as well, and the markers still show.
  await traveller.goOffline();
  await page.reload();
  await expect(page.getByText('Offline, showing saved data')).toBeVisible();
  await expect(page.locator('button.marker').first()).toBeVisible();
  await expect(chip(page, 'Toilets')).not.toBeChecked();
  await expect(toiletMarkers(page)).toHaveCount(0);
  await chip(page, 'Toilets').click();
  await expect(toiletMarkers(page).first()).toBeVisible();
});

test('a marker is painted under its target, and wiped in the frame after its layer goes off', async ({
  page,
  traveller,
}) => {
  await traveller.open({
    stored: {...WHEELCHAIR, layersOn: ['wheelchair.lifts']},
  });
  const marker = page.locator('button.marker').first();
  await expect(marker).toBeVisible();
  const opacities = await marker.evaluate(async target => {
    const canvas = target.parentElement!.querySelector('canvas')!;
    const box = target.getBoundingClientRect();
    const pane = canvas.getBoundingClientRect();
    const opacity = () =>
      canvas
        .getContext('2d')!
        .getImageData(
          box.x + box.width / 2 - pane.x,
          box.y + box.height / 2 - pane.y,
          1,
          1,
        ).data[3];
    const before = opacity();
    document.querySelector<HTMLElement>('[aria-checked=true]')!.click();
    await new Promise(requestAnimationFrame);
    return [before, opacity()];
  });
  expect(opacities).toEqual([255, 0]);
});

test('the list scrolls to its last row, and again after a switch has returned it to its top', async ({
  page,
  traveller,
}) => {
  await traveller.open({stored: WHEELCHAIR});
  await expect(toiletMarkers(page).first()).toBeVisible();
  await traveller.press('List view');
  const heading = page.getByRole('heading', {name: /within .* of you$/});
  const rows = page.getByRole('button', {name: /, \d+ m, /});
  async function expectEveryRow() {
    await expect(heading).toBeInViewport();
    const total = parseInt((await heading.textContent())!, 10);
    expect(await rows.count()).toBeLessThan(total);
    await page.mouse.move(200, 500);
    await expect
      .poll(async () => {
        await page.mouse.wheel(0, 2000);
        return rows.count();
      })
      .toBe(total);
    await expect(heading).not.toBeInViewport();
  }
  await expectEveryRow();
  await chip(page, 'Toilets').click();
  await expectEveryRow();
});

test('a browser without WebGL gets the list, and is told why', async ({
  page,
  traveller,
}) => {
  await page.addInitScript(
    'HTMLCanvasElement.prototype.getContext = () => null',
  );
  await traveller.open({stored: WHEELCHAIR});
  await expect(page.getByText(/WebGL/)).toBeVisible();
  const toilets = page.getByRole('button', {name: /^Toilet/});
  await expect(toilets.first()).toBeVisible();
  await chip(page, 'Toilets').click();
  await expect(toilets).toHaveCount(0);
  await expect(page.getByRole('button', {name: 'Map view'})).toHaveCount(0);
});

test('Acceptance check 3: the blind edition has its toggles in Settings and no chips on Home', async ({
  page,
  traveller,
}) => {
  await traveller.open({stored: BLIND});
  await expect(page.getByRole('button', {name: 'Radar'})).toBeVisible();
  await expect(
    page.getByRole('checkbox').or(page.getByRole('switch')),
  ).toHaveCount(0);
  await traveller.press('Settings');
  await expect(
    page.getByRole('switch', {checked: true, name: 'in Radar'}),
  ).toHaveCount(12);
});

test('Acceptance check 11: a toilet 40 m due east, at heading 0, reads "40 m, 3 o\'clock"', async ({
  page,
  traveller,
  town,
}) => {
  const answer = await fetch(
    `${town.url}/facilities?bbox=121.46,31.22,121.48,31.24`,
  );
  const {facilities} = (await answer.json()) as FacilitiesAnswer;
  const toilet = facilities.find(
    one => one.placeName === 'Toilet on Market Square',
  )!;
  await traveller.open({
    stored: {...BLIND, layersOn: ['blind.toilets']},
    at: moved(toilet, 270, 40),
  });
  await traveller.press('Radar');
  await traveller.face(0);
  const row = page.getByRole('button', {name: toilet.placeName});
  await expect(row).toContainText("40 m, 3 o'clock");
  await traveller.face(90);
  await expect(row).toContainText("40 m, 12 o'clock");

  // The row that has the focus keeps its place, although others are now nearer.
  await row.focus();
  const top = (await row.boundingBox())!.y;
  await traveller.moveTo(moved(toilet, 270, 120));
  await expect(row).toContainText('120 m');
  await expect(row).toBeFocused();
  expect((await row.boundingBox())!.y).toBe(top);
});

test('the chips work by keyboard alone, and a screen reader hears them', async ({
  page,
  traveller,
}) => {
  await traveller.open({stored: WHEELCHAIR});
  await expect(toiletMarkers(page).first()).toBeVisible();
  await tabTo(page, page.getByRole('button', {name: 'All off'}));
  await page.keyboard.press('Enter');
  for (let stops = 0; stops < 5; stops++) {
    await page.keyboard.press('Shift+Tab');
  }
  await page.keyboard.press('Space');
  await expect(chip(page, 'Toilets')).toBeFocused();
  await expect(toiletMarkers(page).first()).toBeVisible();

  const reader = await startScreenReader(page);
  expect(await reader.read(/^checkbox, Accessible entrances/, 8)).toEqual([
    'checkbox, Accessible entrances, N in view, not checked',
    'checkbox, Toilets, N in view, checked',
    'checkbox, Lifts, N in view, not checked',
    'checkbox, Ramps, N in view, not checked',
    'checkbox, Accessible parking, N in view, not checked',
    'button, All on',
    'button, All off',
    'end of group, Layers',
  ]);
});

test('the switches work by keyboard alone, and a screen reader hears one stop for each', async ({
  page,
  traveller,
}) => {
  await traveller.open({stored: {...BLIND, layersOn: []}});
  await tabTo(page, page.getByRole('button', {name: 'Settings'}));
  await page.keyboard.press('Enter');
  await expect(layerSwitch(page, 'Toilets')).toContainText('within');
  await tabTo(page, layerSwitch(page, 'Toilets'));
  await page.keyboard.press('Space');
  await expect
    .poll(traveller.heard)
    .toEqual([expect.stringMatching(/^Toilets on, \d+ within 200 metres$/)]);
  await expect(layerSwitch(page, 'Toilets')).toBeFocused();

  const reader = await startScreenReader(page);
  expect(await reader.read(/^heading, Layers/, 18)).toEqual([
    'heading, Layers, level 2',
    'Choose what Radar lists, and what is told on the way. A place and its entrance count as one.',
    'button, All on',
    'button, All off',
    'heading, Facilities and crossings, level 3',
    'switch, Entrances in Radar, N within 200 metres, not checked',
    'switch, Toilets in Radar, N within 200 metres, checked',
    'switch, Lifts in Radar, N within 200 metres, not checked',
    'switch, Ramps in Radar, N within 200 metres, not checked',
    'switch, Tactile paths in Radar, N within 200 metres, not checked',
    'switch, Service desks in Radar, N within 200 metres, not checked',
    'switch, Crossings in Radar, N within 200 metres, not checked',
    'heading, Places, level 3',
    'switch, Food and drink in Radar, N within 200 metres, not checked',
    'switch, Shops in Radar, N within 200 metres, not checked',
    'switch, Health and services in Radar, N within 200 metres, not checked',
    'switch, Stops and stations in Radar, N within 200 metres, not checked',
    'switch, Other places in Radar, N within 200 metres, not checked',
  ]);
});

test.describe('on a 360 x 640 screen', () => {
  test.use({viewport: SMALL_PHONE});
  const mapBox = async (page: Page) =>
    (await page.getByRole('region', {name: 'Map'}).boundingBox())!;

  /** From the map, through the legend and the list, to the map with all off. */
  async function expectHomeAccessible(page: Page, traveller: Traveller) {
    await expectAccessible(page);
    await traveller.press('Legend');
    await expectAccessible(page);
    await traveller.press('Close');
    await traveller.press('List view');
    await expect(
      page.getByRole('button', {name: /, \d+ m, /}).first(),
    ).toBeInViewport({ratio: 1});
    await expectAccessible(page);
    await traveller.press('Map view');
    await traveller.press('All off');
    await expect(page.getByText('Layers are off')).toBeVisible();
    await expectAccessible(page);
  }

  test('all five chips show, no button lies on the map, axe finds nothing, a toggle leaves the map alone, and a drag moves the markers', async ({
    page,
    traveller,
  }) => {
    await traveller.open({stored: WHEELCHAIR});
    await expect(toiletMarkers(page).first()).toBeVisible();
    const chips = await page.getByRole('checkbox').all();
    expect(chips).toHaveLength(5);
    for (const one of chips) {
      await expect(one).toBeInViewport({ratio: 1});
    }
    const before = await mapBox(page);
    expect(before.height).toBeGreaterThan(SMALL_PHONE.height * 0.6);
    const buttons = await page.locator('[role=button]:not(.marker)').all();
    expect(buttons.length).toBeGreaterThan(8);
    for (const button of buttons) {
      const {y, height} = (await button.boundingBox())!;
      expect(y + height <= before.y || y >= before.y + before.height).toBe(
        true,
      );
    }
    await expectHomeAccessible(page, traveller);
    expect(await mapBox(page)).toEqual(before);

    const entrances = await chips[0].getAttribute('aria-label');
    await page.mouse.move(40, 330);
    await page.mouse.down();
    await page.mouse.move(280, 520, {steps: 5});
    await page.mouse.up();
    await expect(chips[0]).not.toHaveAttribute('aria-label', entrances!);
  });

  test('at text size 2.0 a sheet shows all five layers whole, axe finds nothing, and the list has a row on its first screen', async ({
    page,
    traveller,
  }) => {
    await traveller.open({stored: {...WHEELCHAIR, textScale: 2}});
    await expect(toiletMarkers(page).first()).toBeVisible();
    expect((await mapBox(page)).height).toBeGreaterThan(SMALL_PHONE.height / 2);
    await traveller.press('Layers, 5 of 5 on');
    await expect(page.getByRole('checkbox')).toHaveCount(5);
    for (const one of await page.getByRole('checkbox').all()) {
      await expect(one).toBeInViewport({ratio: 1});
    }
    await expectAccessible(page);
    await chip(page, 'Accessible parking').click();
    await traveller.press('Close');
    await expect(page.getByRole('button', {name: /4 of 5 on$/})).toBeVisible();
    await expectHomeAccessible(page, traveller);
  });

  for (const textScale of [1, 2]) {
    test(`axe finds nothing on Radar or the switches at text size ${textScale}`, async ({
      page,
      traveller,
    }) => {
      await traveller.open({
        stored: {...BLIND, textScale, layersOn: ['blind.toilets']},
      });
      await traveller.press('Radar');
      const link = page.getByRole('link', {name: 'hidden by your layers'});
      await expect(link).toBeVisible();
      await expectAccessible(page);
      await link.click();
      await expect(layerSwitch(page, 'Entrances')).toBeFocused();
      await expectAccessible(page);
    });
  }
});
