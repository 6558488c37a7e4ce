import {expect, type Page} from '@playwright/test';

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', {name, exact: true});

/** Screens under the top one stay in the page, hidden. */
export const expectShown = (page: Page, text: string | RegExp) =>
  expect(
    page.getByText(text, {exact: true}).filter({visible: true}),
  ).toBeVisible();

/** From Search. */
export async function openPlace(page: Page, name: string) {
  await page.getByRole('textbox', {name: 'Search'}).fill(name);
  await expectShown(page, /^(First )?\d+ places?$/);
  await button(page, new RegExp(`^${name},`))
    .first()
    .click();
  await expect(button(page, 'Go')).toBeVisible();
}

/** Tabs to the control with this name, and presses the key on it. */
export async function pressByKeyboard(page: Page, name: RegExp, key = 'Enter') {
  await expect(
    page.getByLabel(name).filter({visible: true}).first(),
  ).toBeVisible();
  for (let stop = 0; stop < 60; stop++) {
    const focused = await page.evaluate(() => {
      const {ariaLabel, role} = document.activeElement!;
      return role === 'main' ? null : ariaLabel;
    });
    if (name.test(focused ?? '')) {
      return page.keyboard.press(key);
    }
    await page.keyboard.press('Tab');
  }
  throw new Error(`The Tab key never reached ${name}`);
}
