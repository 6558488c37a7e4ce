import type {Page} from '@playwright/test';

import {expectAccessible} from './support/accessibility';
import {expect, SMALL_PHONE, test} from './support/fixtures';
import {expectShown, openPlace, pressByKeyboard} from './support/places';
import type {Server} from './support/server';

test.use({viewport: SMALL_PHONE});

const codesIn = (town: Server) =>
  [...town.output().matchAll(/Sign-in code: (\d{6})/g)].map(([, code]) => code);

async function enter(page: Page, field: string, text: string) {
  await expect(page.getByRole('textbox', {name: field})).toBeFocused();
  await page.keyboard.insertText(text);
  await page.keyboard.press('Enter');
}

/** Gives the code that the server printed. */
async function askForCode(page: Page, town: Server, contact: string) {
  const before = codesIn(town).length;
  await enter(page, 'Phone or e-mail', contact);
  await expect.poll(() => codesIn(town).length).toBe(before + 1);
  return codesIn(town)[before];
}

async function signIn(page: Page, town: Server, contact: string) {
  await enter(page, 'Six-digit code', await askForCode(page, town, contact));
}

for (const textScale of [1, 2]) {
  test(`Acceptance check 10: a star pressed signed out is in Favourites after Sign in, until deleted (text size ${textScale})`, async ({
    page,
    town,
    traveller,
  }) => {
    await traveller.open({stored: {edition: 'blind', textScale}});
    await traveller.press('Search');
    await openPlace(page, 'City Library');
    await pressByKeyboard(page, /^Add Favourite$/);
    await signIn(page, town, `star${textScale}@town.test`);
    await expect.poll(traveller.heard).toContain('Saved to Favourites');

    await page.reload();
    await pressByKeyboard(page, /^Favourites$/);
    await pressByKeyboard(page, /^Rename City Library$/);
    await expectAccessible(page);
    await enter(page, 'Name', 'Books');
    await expectShown(page, 'Renamed to Books');
    await expectAccessible(page);
    const remove = page.getByRole('button', {name: 'Delete Books'});
    const box = await remove.boundingBox();
    await remove.dblclick({delay: 100});
    await expectShown(page, /^Deleted Books/);
    expect(await remove.boundingBox()).toEqual(box);
    await expectAccessible(page);
    await pressByKeyboard(page, /^Undo deleting Books$/);
    await expectShown(page, 'Books is back in Favourites');
    await pressByKeyboard(page, /^Delete Books$/);
    await expectShown(page, 'No favourites yet');

    await page.reload();
    await traveller.press('Favourites');
    await expectShown(page, 'No favourites yet');
    await expectAccessible(page);
  });

  // Both editions share these screens, and large text is the harder case.
  for (const edition of textScale === 2 ? ['blind', 'wheelchair'] : ['blind']) {
    const menu = edition === 'blind' ? /^Settings$/ : /^Menu$/;
    const variant = `${edition}, text size ${textScale}`;

    test(`Acceptance check 12: offline, Feedback says "Needs connection" and keeps its text (${variant})`, async ({
      page,
      town,
      traveller,
    }) => {
      const text = `The lift is broken (${variant})`;
      await traveller.open({stored: {edition, textScale}});
      await pressByKeyboard(page, menu);
      await pressByKeyboard(page, /^Feedback$/);
      await traveller.goOffline();
      await pressByKeyboard(page, /^Your message$/, 'End');
      await page.keyboard.insertText(text);
      await pressByKeyboard(page, /^Bug$/, 'Space');
      await pressByKeyboard(page, /^Send$/);
      await expectShown(page, 'Needs connection');
      await expect(page.getByRole('textbox')).toHaveValue(text);
      await expectAccessible(page);

      // The next try arrives, but its answer is lost.
      await traveller.goOnline();
      await page.route(
        '**/feedback',
        route => route.fetch().then(() => route.abort()),
        {times: 1},
      );
      await page.reload();
      await traveller.press(menu);
      await traveller.press('Feedback');
      await traveller.press('Send');
      await expectShown(page, 'Needs connection');
      await traveller.press('Send');
      await expectShown(page, 'Feedback sent');
      if (textScale === 1) {
        const rows = (await town.command('feedback')).split('\n');
        expect(rows.filter(row => row.includes(text))).toEqual([
          expect.stringContaining('bug'),
        ]);
      }
    });

    test(`Help, Sign in and Delete account are accessible, and work by keyboard (${variant})`, async ({
      page,
      town,
      traveller,
    }) => {
      await traveller.open({stored: {edition, textScale}});
      if (edition === 'wheelchair') {
        await traveller.press('Menu');
      }
      await traveller.press('Settings');
      await pressByKeyboard(page, /^Help$/);
      await expectShown(page, 'Simulated navigation');
      await expectAccessible(page);
      await pressByKeyboard(page, /^Simulated navigation$/);
      await expectAccessible(page);
      await traveller.press('Back');
      await traveller.press('Back');

      await pressByKeyboard(page, /^Sign in$/);
      await expectAccessible(page);
      const code = await askForCode(
        page,
        town,
        `${edition[0]}${textScale}@town.test`,
      );
      await enter(
        page,
        'Six-digit code',
        code === '000000' ? '111111' : '000000',
      );
      await expectShown(page, 'That code is wrong. Try again.');
      await expectAccessible(page);
      await enter(page, 'Six-digit code', code);

      await pressByKeyboard(page, /^Delete account$/);
      await expectAccessible(page);
      await pressByKeyboard(page, /^Delete for good$/);
      await expectShown(page, 'Your account is deleted');
    });
  }
}

test('a session that the server has ended opens Sign in, and then the screen that was asked for', async ({
  page,
  town,
  traveller,
}) => {
  await traveller.open({stored: {edition: 'blind', token: 'revoked'}});
  await traveller.press('Favourites');
  await signIn(page, town, '+49 241 555 0100');
  await expectShown(page, 'No favourites yet');
});
