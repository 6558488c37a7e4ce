import {
  arrivalName,
  distanceM,
  editions,
  fromLngLat,
  moved,
  type Route,
} from '@navmap/core';

import {walkOf} from '../core/testing/walk';
import {expectAccessible} from './support/accessibility';
import {test} from './support/cities';
import {expect, SMALL_PHONE, WITH_PANEL} from './support/fixtures';
import {nextRoute, planRoute, walkAlong} from './support/journey';

const TOWN_CENTRE = {lat: 31.22782, lng: 121.46826};
const LIBRARY = 'City Library';

/** Each instruction is in what was heard, after the one before it. */
function expectHeardInOrder(heard: string[], steps: Route['steps']) {
  let rest = heard.join(' ').toLowerCase();
  for (const {instruction} of steps) {
    const words = instruction.toLowerCase();
    expect(rest).toContain(words);
    rest = rest.slice(rest.indexOf(words) + words.length);
  }
}

test('Acceptance check 5: with 50 m set, a turn is spoken about 50 m before it, with its angle', async ({
  page,
  traveller,
}) => {
  await traveller.open({
    stored: {edition: 'blind', announceDistanceM: 50},
    at: TOWN_CENTRE,
  });
  const route = await planRoute(page, traveller, LIBRARY);
  const turn = route.steps.find(
    (step, index) =>
      Math.abs(step.turnAngleDeg) >= 15 &&
      route.steps[index - 1]?.distanceM > 60,
  )!;
  const turnM = walkOf(route.path).vertexM[turn.pathIndex];
  await traveller.press('Start navigation');
  await walkAlong(page, traveller, route, {toM: turnM - 54});
  const before = (await traveller.heard()).length;
  await walkAlong(page, traveller, route, {fromM: turnM - 50, toM: turnM - 50});
  const heard = (await traveller.heard()).slice(before);
  const [words] = heard;
  expect(words).toMatch(/^In 50 metres, \D+ about \d+0 degrees/);
  expectHeardInOrder([words], [turn]);
  await expect(page.getByText(`“${heard.at(-1)}”`)).toBeVisible();
});

test('Acceptance check 6: 30 m off the route, "Recalculating" is spoken and a new route loads', async ({
  page,
  traveller,
}) => {
  await traveller.open({stored: {edition: 'wheelchair'}, at: TOWN_CENTRE});
  const route = await planRoute(page, traveller, LIBRARY);
  await traveller.press('Start navigation');
  const walk = walkOf(route.path);
  const astray = moved(walk.pointAt(0), walk.bearingAt(5) + 180, 30);
  await walkAlong(page, traveller, route, {toM: 0});
  let answer!: () => void;
  const seen = new Promise<void>(resolve => (answer = resolve));
  await page.route('**/routes', call => seen.then(() => call.continue()));
  const loading = nextRoute(page);
  await traveller.moveTo(astray);
  await expect(
    page.getByRole('main').getByText('Recalculating', {exact: true}),
  ).toBeVisible();
  answer();
  const loaded = await loading;
  expect(loaded).toMatchObject({
    entranceId: route.entranceId,
    originLat: astray.lat,
  });
  await expect(
    page.getByRole('main').getByText('Recalculating', {exact: true}),
  ).toBeHidden();
  await expect
    .poll(async () => (await traveller.heard()).join('|'))
    .toMatch(/\|Recalculating\|Head towards \d+ o'clock/);
});

test('Acceptance check 7: with location off, Simulate speaks every step in order, and Pause stops speech', async ({
  page,
  traveller,
}) => {
  await page.setViewportSize(WITH_PANEL);
  await traveller.open({stored: {edition: 'blind'}, speechMs: 250});
  await page.getByRole('checkbox', {name: /^Location/}).uncheck();
  const route = await planRoute(page, traveller, LIBRARY);
  await traveller.press('Simulate');
  await traveller.press('Pause');
  expect(await traveller.isSpeaking()).toBe(false);
  const untilPause = await traveller.heard();
  await page.waitForTimeout(600);
  expect(await traveller.heard()).toEqual(untilPause);
  await traveller.press('Resume');
  await expect(page.getByRole('button', {name: 'Replay'})).toBeVisible();
  expectHeardInOrder(await traveller.heard(), route.steps);
});

test('Acceptance check 9: a beacon is spoken in the blind edition, and not again within 60 s', async ({
  page,
  traveller,
}) => {
  const text = 'City Library, east entrance';
  const times = async () =>
    (await traveller.heard()).filter(heard => heard === text).length;
  await page.setViewportSize(WITH_PANEL);
  await page.clock.install();
  await traveller.open({stored: {edition: 'blind'}});
  await page.getByLabel('Stand near a beacon').selectOption({label: text});
  await expect.poll(times).toBe(1);
  await expect(page.getByText(`Beacon: ${text}`)).toBeVisible();
  await page.clock.runFor(50_000);
  expect(await times()).toBe(1);
  await page.clock.runFor(11_000);
  await expect.poll(times).toBe(2);
});

for (const edition of editions) {
  test(`the ${edition} edition's navigation screens are accessible at text size 2.0`, async ({
    page,
    traveller,
  }) => {
    await page.setViewportSize(SMALL_PHONE);
    await traveller.open({stored: {edition, textScale: 2}, at: TOWN_CENTRE});
    await planRoute(page, traveller, LIBRARY);
    await traveller.press('Simulate');
    await expect(page.getByRole('button', {name: 'Replay'})).toBeVisible();
    await expectAccessible(page);
    await traveller.press('Done');
    await traveller.press('Start navigation');
    await expectAccessible(page);
    const before = (await traveller.heard()).length;
    await page.getByRole('button', {name: 'Repeat'}).press('Enter');
    await expect
      .poll(async () => (await traveller.heard()).length)
      .toBeGreaterThan(before);
    await traveller.press("Can't get through");
    await expectAccessible(page);
    await traveller.press('Avoid the path ahead');
    await expect(page.getByRole('button', {name: /^Undo/})).toBeVisible();
    await expect(
      page.getByText(/^(Now|In \d+ m|No way round.*)$/).filter({visible: true}),
    ).toBeInViewport();
    await expectAccessible(page);
  });
}

for (const edition of editions) {
  test(`the ${edition} edition talks a traveller from Aachen's Markt to the theatre's accessible door`, async ({
    page,
    traveller,
    cityUrl,
  }) => {
    const at = {lat: 50.776593, lng: 6.0837};
    await traveller.open({stored: {edition}, at, url: await cityUrl('aachen')});
    const route = await planRoute(page, traveller, 'Theater Aachen');
    expect(route.entranceId).toBe('n2296517386');
    await traveller.press('Start navigation');
    await walkAlong(page, traveller, route);
    await expect(
      page.getByText('You have arrived', {exact: true}),
    ).toBeVisible();

    const heard = await traveller.heard();
    const steps = route.steps.slice(1, -1);
    const turns = steps.filter(
      step => step.kind === 'turn' && Math.abs(step.turnAngleDeg) >= 15,
    );
    expect(turns.length).toBeGreaterThan(1);
    for (const {instruction, turnAngleDeg} of turns) {
      expect(instruction).toContain(
        `about ${Math.round(Math.abs(turnAngleDeg) / 10) * 10} degrees`,
      );
    }
    expectHeardInOrder(heard, steps);
    expect(heard.join(' ')).toMatch(/Cobbles for \d{3} metres/);
    expect(heard.join(' ')).toContain(
      `You have arrived at ${arrivalName(route)}. It is`,
    );
  });
}

test('in Zurich, a wheelchair user is talked from the street to Brezelkönig by a lift and its floor', async ({
  page,
  traveller,
  cityUrl,
}) => {
  await traveller.open({
    stored: {edition: 'wheelchair'},
    at: {lat: 47.3773934, lng: 8.5397425},
    url: await cityUrl('zurich'),
  });
  const route = await planRoute(page, traveller, 'Brezelkönig');
  expect(route.placeId).toBe('n4424939142');
  await expect(page.getByText(/no stairs on the map$/)).toBeVisible();
  expect(route.steps.flatMap(({climb}) => climb?.by ?? [])).toEqual(['lift']);
  await traveller.press('Start navigation');
  await walkAlong(page, traveller, route, {
    toM: route.distanceM - 30,
    strideM: 6,
  });
  await expect(
    page.getByText('Floor minus 1', {exact: true}).filter({visible: true}),
  ).toBeVisible();
  await walkAlong(page, traveller, route, {fromM: route.distanceM - 30});
  await expect(page.getByText('You have arrived', {exact: true})).toBeVisible();
  expect((await traveller.heard()).join(' ')).toMatch(
    /Take the lift down to floor minus 1\. When you leave it.*You have arrived near Brezelkönig, on floor minus 1/,
  );
});

test("at a broken lift in Zurich, Can't get through leads to Migros by another", async ({
  page,
  traveller,
  cityUrl,
}) => {
  const liftOf = ({steps}: Route) => steps.find(({kind}) => kind === 'lift')!;
  await page.clock.install();
  await traveller.open({
    stored: {edition: 'wheelchair'},
    at: {lat: 47.3778, lng: 8.536},
    url: await cityUrl('zurich'),
  });
  const route = await planRoute(page, traveller, 'Migros');
  expect(route.placeId).toBe('n6551162306');
  await traveller.press('Start navigation');
  const broken = liftOf(route);
  const toM = walkOf(route.path).vertexM[broken.pathIndex];
  await walkAlong(page, traveller, route, {toM});

  await traveller.press("Can't get through");
  const loading = nextRoute(page);
  await traveller.press('Avoid the lift');
  const round = await loading;
  expect(round.placeId).toBe(route.placeId);
  expect(round.pathFloors[0]).toBe(route.pathFloors[0]);
  expect(distanceM(fromLngLat(round.path[0]), broken)).toBeLessThan(10);
  expect(distanceM(liftOf(round), broken)).toBeGreaterThan(5);

  const before = (await traveller.heard()).length;
  await walkAlong(page, traveller, round);
  // A ride takes time.
  await page.clock.runFor(20_000);
  await expect(page.getByText('You have arrived', {exact: true})).toBeVisible();
  expect((await traveller.heard()).slice(before).join(' ')).toMatch(
    /take the lift down to floor minus 1.*You have arrived near Migros, on floor minus 1/i,
  );
});
