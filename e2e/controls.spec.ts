import {expectAccessible} from './support/accessibility';
import {expect, SMALL_PHONE, test} from './support/fixtures';
import {expectShown} from './support/places';

test("at text size 2.0 a field's error is in view, a button dims when pressed but not when hovered, and Back returns to her place", async ({
  page,
  traveller,
}) => {
  await page.setViewportSize(SMALL_PHONE);
  await traveller.open({stored: {edition: 'blind', textScale: 2}});
  await traveller.press('Settings');
  const opener = page.getByRole('button', {name: /feedback/i});
  await opener.click();
  await page.getByRole('radio').last().scrollIntoViewIfNeeded();

  const send = page.getByRole('button', {name: /^Send/}).last();
  await send.hover();
  await page.mouse.down();
  await expect(send).toHaveCSS('opacity', '0.6');
  await page.mouse.up();
  const field = page.locator('[aria-invalid=true]');
  const error = page.locator(
    `[id="${await field.getAttribute('aria-describedby')}"]`,
  );
  await expect(error).toBeInViewport({ratio: 1});
  await expect(field).toHaveCSS('outline-style', 'solid');
  await expect(send).toHaveCSS('background-color', 'rgb(9, 80, 189)');

  await traveller.press('Back');
  await expect(opener).toBeFocused();
});

test('the second tap of a double tap neither closes a sheet nor chooses in it', async ({
  page,
  traveller,
}) => {
  await traveller.open({stored: {edition: 'blind', token: 'any'}});
  await traveller.press('Settings');
  await page
    .getByRole('button', {name: 'Delete account'})
    .dblclick({delay: 50});
  await traveller.press('Cancel');
  await expectShown(page, 'You are signed in.');
});

test('screens that are loading, or have failed, are accessible at text size 2.0', async ({
  page,
  traveller,
}) => {
  await page.setViewportSize(SMALL_PHONE);
  await traveller.open({stored: {edition: 'blind', textScale: 2}});
  for (const names of [
    [/^Bus/],
    ['Back', 'Search'],
    [/^Town Hall,/],
    ['Go', 'Show route'],
  ]) {
    let fail!: () => void;
    const failing = new Promise<void>(resolve => (fail = resolve));
    await page.route(/\/(bus|places|routes)\b/, route =>
      failing.then(() => route.abort()),
    );
    for (const name of names) {
      await traveller.press(name);
    }
    await expect(page.getByRole('progressbar')).toBeVisible();
    await expectAccessible(page);
    fail();
    await expectShown(page, 'Needs connection');
    await expectAccessible(page);
    await traveller.goOnline();
    await traveller.press('Try again');
    await expect(page.getByRole('progressbar')).toBeHidden();
  }
});
