import {expectAccessible} from './support/accessibility';
import {expect, SMALL_PHONE, test} from './support/fixtures';
import {expectShown, openPlace, pressByKeyboard} from './support/places';

test.use({viewport: SMALL_PHONE});

for (const edition of ['blind', 'wheelchair']) {
  test(`Acceptance check 4: Go preselects the accessible entrance, by keyboard alone (${edition})`, async ({
    page,
    traveller,
  }) => {
    await traveller.open({stored: {edition}});
    await pressByKeyboard(page, /^Search$/);
    await expect(page.getByRole('textbox', {name: 'Search'})).toBeFocused();
    await page.keyboard.type('city libary');
    await pressByKeyboard(page, /^Filter/);
    await pressByKeyboard(page, /^Lifts$/, 'Space');
    await expectShown(page, '1 place');
    await pressByKeyboard(page, /^City Library,/);
    await pressByKeyboard(page, /^Indoor preview$/);
    await pressByKeyboard(page, /^Floor 2$/, 'Space');
    await expectShown(page, 'Toilet, floor 2');
    await pressByKeyboard(page, /^Back$/);

    await pressByKeyboard(page, /^Go$/);
    await expect(
      page.getByRole('radio', {name: /^East entrance/}),
    ).toBeChecked();
    await expect(
      page.getByRole('radio', {name: /^Main entrance.*not.* accessible/i}),
    ).not.toBeChecked();
    await pressByKeyboard(page, /^Show route$/);
    await expectShown(page, /^\d+ instructions, no stairs on the map$/);
    const preview = page.getByRole('main', {name: 'Route preview'});
    await expect(preview).toContainText(/To City Library\s*East entrance/);
    await expect(preview).toBeFocused();
  });

  for (const textScale of edition === 'blind' ? [2] : [1, 2]) {
    test(`the screens from Search to a route are accessible (${edition}, text size ${textScale})`, async ({
      page,
      traveller,
    }) => {
      async function expectAccessibleWith(text: string | RegExp) {
        await expectShown(page, text);
        await expectAccessible(page);
      }
      await traveller.open({stored: {edition, textScale}});
      await traveller.press('Search');
      await expectAccessibleWith('Groceries');
      await page.getByRole('textbox').fill('qqqq');
      await expectAccessibleWith('No matching places');
      await traveller.press(/^Filter/);
      await expectAccessibleWith('Search for');
      await traveller.press('Close');

      await openPlace(page, 'City Library');
      await expectAccessibleWith('Facilities');
      await traveller.press('Indoor preview');
      await expectAccessibleWith('Rooms');
      await traveller.press('Back');

      await traveller.press('Go');
      await page.getByRole('radio', {name: /^Main entrance/}).click();
      await expectAccessibleWith('Choose an entrance');
      let fail!: () => void;
      const failed = new Promise<void>(resolve => (fail = resolve));
      await page.route('**/routes', call => failed.then(() => call.abort()));
      await traveller.press('Show route');
      await expectAccessibleWith('Finding a route');
      fail();
      await expectAccessibleWith('Needs connection');
      await traveller.goOnline();
      await traveller.press('Try again');
      if (edition === 'wheelchair') {
        await expectAccessibleWith('No step-free route');
        await traveller.press(/^East entrance/);
      }
      await expectAccessibleWith('Instructions');

      await traveller.goOffline();
      await page.reload();
      await traveller.press('Search');
      await expectShown(page, 'Needs connection');
      await expectAccessibleWith('Offline, showing saved data');
    });
  }
}

test('a building with no step-free way in offers another that can be reached', async ({
  page,
  traveller,
}) => {
  await traveller.open({stored: {edition: 'wheelchair'}});
  await traveller.press('Search');
  await openPlace(page, 'Clock Tower Museum');
  await traveller.press('Go');
  await traveller.press('Show route');
  await expect(page.getByRole('alert')).toContainText('No step-free route');
  await traveller.press(/, (Place a|A)ccessible/);
  await expectShown(page, 'Start navigation');
  await expectShown(page, /^To (?!Clock Tower)/);
});
