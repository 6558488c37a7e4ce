import {act, screen} from '@testing-library/react-native';
import {expectGone, expectShown} from '@testing/actions';
import {
  aFacility,
  anEntrance,
  aPlace,
  aRoute,
  CENTRE,
  LEVEL_DOOR,
  LIBRARY,
  spot,
} from '@testing/fixtures';
import {pass, press} from '@testing/openApp';
import {SPEECH_MS} from '@testing/standInDevice';

import {deviceStorage} from '@/atoms/storedAtom';
import * as icons from '@/components/guidance/stepIcon';

import {resume} from './setOff';

const HOUR_MS = 60 * 60 * 1000;
const keptSpots = () => JSON.parse(deviceStorage.getString('avoidedSpots')!);

afterEach(() => jest.restoreAllMocks());

test('Back asks first, and guidance goes on until it is confirmed', async () => {
  const {phone} = await resume();
  await press('Back');
  await press('Keep going');
  expect(phone.held).toContain('guidance');
  await press('Back');
  await press('End guidance');
  expect(phone.heard.at(-1)).toBe('Guidance ended');
  expect(phone.held).toEqual([]);
  expectGone(/^Resume/);
});

test('after the app is killed, Resume goes on from where she was, with no connection, for an hour', async () => {
  const {phone, backend, north, stand, restart} = await resume();
  await north(0, 120);
  await stand(10, 0, 120);
  await restart();
  expect(phone.held).toEqual([]);
  backend.network.offline = true;
  await press('Resume to City Library');
  await stand(1, 0, 120);
  expectShown('280 m to go');
  jest.setSystemTime(Date.now() + HOUR_MS + 1000);
  await restart();
  expectGone(/^Resume/);
});

test('when the screen throws, guidance goes on, and ends when the screen is left', async () => {
  const {phone, north} = await resume();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const broken = jest.spyOn(icons, 'stepIcon').mockImplementation(() => {
    throw new Error('Cannot draw');
  });
  await north(0, 170);
  expectShown('This screen has stopped working');
  expect(phone.heard.at(-1)).toMatch(/^In 30 metres, turn right/);
  broken.mockRestore();
  await press('Try again');
  expectShown('230 m to go');
  await press('End');
  expect(phone.held).toEqual([]);
});

test('the two-finger double tap repeats the instruction, and Where am I does not leave guidance', async () => {
  const {phone, north} = await resume();
  await north(0, 50);
  act(() => screen.getByLabelText('City Library').props.onMagicTap());
  expect(phone.heard.at(-1)).toMatch(/^In 150 metres, turn right/);
  await pass(SPEECH_MS);
  await press('Where am I');
  await pass(SPEECH_MS);
  expect(phone.heard.slice(-2)).toEqual([
    expect.stringMatching(/^You are on .* 350 metres to City Library/),
    'Near 2 Market Street.',
  ]);
  expectShown('350 m to go');
});

test('one control takes the route to the other side of the street', async () => {
  const route = aRoute(CENTRE, LEVEL_DOOR, 'walk_blind');
  route.steps[0].side = 1;
  const {lastRequest} = await resume({route});
  await press("I'm on the other side of the street");
  expect(lastRequest().origin.sideBearingDeg).toBe(270);
});

test.each([
  [true, ['Accessible toilet on your right, 10 metres.'], ['turn']],
  [false, [], []],
])(
  'with its settings %s, layers on the way and vibration follow',
  async (on, told, felt) => {
    const {phone, north} = await resume({
      stored: {edition: 'wheelchair', tellsLayers: on, vibrates: on},
      data: {facilities: [aFacility('toilet', {id: 'f1', ...spot(9, 65)})]},
    });
    await north(0, 195, 15);
    await north(198, 198);
    expect(phone.heard.filter(text => /toilet/.test(text))).toEqual(told);
    expect(phone.felt).toEqual(felt);
  },
);

describe("Can't get through", () => {
  async function blockPath() {
    await press("Can't get through");
    await press('Avoid the path ahead');
  }

  test('takes two presses, keeps the spot, can be undone, and can be sent to the team', async () => {
    const {backend, lastRequest, phone} = await resume();
    await press("Can't get through");
    await press('Close');
    expect(backend.calls.map(({name}) => name)).not.toContain('route');
    await blockPath();
    expect(lastRequest().avoid).toEqual([keptSpots()[0].spot]);
    expectShown('Avoiding a path for 24 hours');
    await press(/^Undo/);
    expect(keptSpots()).toEqual([]);
    await blockPath();
    await press('Tell the team');
    expect(screen.getByRole('heading', {name: 'Feedback'})).toBeOnTheScreen();
    expect(phone.held).toContain('guidance');
  });

  test('with no way round, it offers another door and the way back', async () => {
    const cafe = aPlace({id: 'cafe', name: 'Corner Cafe'});
    const {backend, lastRequest} = await resume({
      data: {places: [cafe, LIBRARY]},
    });
    backend.answers.route = async () => ({
      code: 'no_mapped_path',
      message: '',
      otherEntrances: [anEntrance({id: 'e3', name: 'Yard entrance'})],
      alternative: null,
    });
    await blockPath();
    expectShown('No way round the path ahead on the map');
    expectGone(/to go$/, /^Turn right/);
    await press('Go to Yard entrance');
    expect(lastRequest()).toMatchObject({entranceId: 'e3', avoid: [{}]});
    await press('Way back, to Corner Cafe');
    expect(lastRequest()).toMatchObject({placeId: 'cafe', avoid: [{}]});
    expect(lastRequest().entranceId).toBeUndefined();
  });
});
