import {expectAccessible} from './support/accessibility';
import {expect, SMALL_PHONE, test, WITH_PANEL} from './support/fixtures';

test('Acceptance check 1: a fresh install opens on the Edition picker, and Wheelchair leads to the map with layer chips', async ({
  page,
  traveller,
  town,
}) => {
  const elsewhere: string[] = [];
  page.on('request', request => {
    if (
      new URL(request.url()).origin !== town.url &&
      !request.url().startsWith('data:')
    ) {
      elsewhere.push(request.url());
    }
  });
  await traveller.open();
  await expect(page.getByRole('button', {name: 'Blind edition'})).toBeVisible();
  const tile = page.waitForResponse(/\/basemap\//);
  await traveller.press('Wheelchair edition');
  await expect(page.getByRole('checkbox', {checked: true})).toHaveCount(5);
  await expect(page.getByRole('region', {name: 'Map'})).toBeVisible();
  expect((await tile).ok()).toBe(true);
  expect(elsewhere).toEqual([]);
});

for (const textScale of [1, 2]) {
  test(`the Edition picker, the blind Home and Settings work by keyboard at text size ${textScale}`, async ({
    page,
    traveller,
  }) => {
    const tabTo = async (name: string) => {
      await expect(async () => {
        await page.keyboard.press('Tab');
        expect(
          await page.evaluate(() => document.activeElement?.ariaLabel),
        ).toBe(name);
      }).toPass({intervals: [0]});
    };
    await page.setViewportSize(SMALL_PHONE);
    await traveller.open({stored: {textScale}});
    await tabTo('Blind edition');
    await expectAccessible(page);
    await page.keyboard.press('Enter');
    await tabTo('Settings');
    await expectAccessible(page);
    await page.keyboard.press('Enter');
    await tabTo('Increase radar radius');
    await page.keyboard.press('Space');
    await expect.poll(traveller.heard).toContain('Radar radius 250 metres');
    await expectAccessible(page);
    await tabTo('Wheelchair edition');
    await page.keyboard.press('Space');
    await expect(
      page.getByRole('radio', {name: 'Wheelchair edition'}),
    ).toBeChecked();
    await expectAccessible(page);
  });
}

test('the side panel turns the traveller and shows what was said', async ({
  page,
  traveller,
}) => {
  await page.setViewportSize(WITH_PANEL);
  await traveller.open({stored: {edition: 'blind'}});
  for (let turns = 0; turns < 3; turns++) {
    await traveller.press('Turn right');
  }
  await traveller.press('Where am I');
  await expect(page.getByRole('list', {name: 'Transcript'})).toContainText(
    /facing east/i,
  );
  await expectAccessible(page);
});

test('a browser that is outside the city starts at its centre', async ({
  page,
  traveller,
}) => {
  await page.setViewportSize(WITH_PANEL);
  await traveller.open({
    stored: {edition: 'blind'},
    at: {lat: 48.85, lng: 2.35},
  });
  await expect(page.getByRole('complementary')).toContainText(
    '31.22782, 121.46826',
  );
});

test('Text size + stays under the finger, and at each size both editions are on the first screen', async ({
  page,
  traveller,
}) => {
  async function pressInPlace(
    name: string,
    sizes: number[],
    check = async () => {},
  ) {
    const {x, y} = (await page.getByRole('button', {name}).boundingBox())!;
    for (const size of sizes) {
      await page.mouse.click(x + 24, y + 24);
      await expect(page.getByText(`${size}%`, {exact: true})).toBeVisible();
      await check();
    }
  }
  async function expectBothEditions() {
    for (const name of ['Blind edition', 'Wheelchair edition']) {
      await expect(page.getByRole('button', {name})).toBeInViewport({ratio: 1});
    }
  }
  await page.setViewportSize(SMALL_PHONE);
  await traveller.open();
  await expectBothEditions();
  await pressInPlace(
    'Increase text size',
    [125, 150, 175, 200],
    expectBothEditions,
  );
  await traveller.press('Blind edition');
  await traveller.press('Settings');
  await pressInPlace('Decrease text size', [175, 150, 125]);
});
