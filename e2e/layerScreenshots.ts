// Draws the pictures of docs/layers.md from the sample town. Run `npm run build` first.
import {ALL_LAYER_IDS} from '@navmap/core';
import {chromium, type Page} from '@playwright/test';
import path from 'node:path';

import {type Traveller, travellerOn} from './support/fixtures';
import {startServer, townFiles} from './support/server';
import {chromiumLaunch} from '../scripts/chromium';

/** Long enough for the tiles to be drawn and the street names to fade in. */
const SETTLE_MS = 3000;

const switchOff = (page: Page, name: string) =>
  page.getByRole('checkbox', {name}).click();

const BLIND = {
  edition: 'blind',
  layersOn: ['toilets', 'lifts', 'crossings', 'food', 'services'].map(
    key => `blind.${key}`,
  ),
  layersSeen: ALL_LAYER_IDS,
};

const PICTURES: {
  name: string;
  stored: Record<string, unknown>;
  steps(traveller: Traveller, page: Page): Promise<void>;
}[] = [
  {
    name: 'map',
    stored: {edition: 'wheelchair'},
    async steps(traveller, page) {
      await switchOff(page, 'Lifts');
      await traveller.press('Zoom in');
    },
  },
  {
    name: 'list',
    stored: {edition: 'wheelchair'},
    async steps(traveller, page) {
      await switchOff(page, 'Lifts');
      await traveller.press('List view');
    },
  },
  {
    name: 'settings',
    stored: BLIND,
    async steps(traveller, page) {
      await traveller.press('Settings');
      await page
        .getByRole('heading', {name: 'Facilities and crossings'})
        .evaluate(heading => heading.scrollIntoView());
    },
  },
  {
    name: 'radar',
    stored: BLIND,
    steps: traveller => traveller.press('Radar'),
  },
];

async function main() {
  const server = await startServer(await townFiles());
  const browser = await chromium.launch(chromiumLaunch);
  try {
    for (const {name, stored, steps} of PICTURES) {
      const page = await browser.newPage({viewport: {width: 390, height: 844}});
      const traveller = travellerOn(page, server.url);
      await traveller.open({stored});
      await steps(traveller, page);
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({
        path: path.resolve(__dirname, `../docs/images/layers-${name}.png`),
      });
      await page.close();
    }
  } finally {
    await browser.close();
    await server.stop();
  }
}

void main();
