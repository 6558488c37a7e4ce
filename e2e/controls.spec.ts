import {expect, SMALL_PHONE, test} from './support/fixtures';

test("at text size 2.0 a field's error is in view, a hovered button keeps its colour, and Back returns to her place", async ({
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
  await send.click();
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
