import {
  act,
  fireEvent,
  renderHook,
  screen,
  within,
} from '@testing-library/react-native';
import {openPlace} from '@testing/actions';
import {spot} from '@testing/fixtures';
import {openApp, pass, press, settle} from '@testing/openApp';
import {AccessibilityInfo, AppState, ScrollView, View} from 'react-native';
import {TextInput, TouchableRipple} from 'react-native-paper';

import Group from '@/components/Group';
import {DOUBLE_TAP_MS, useTapGuard} from '@/hooks/useTapGuard';

let mockThrows = false;
jest.mock('@/components/guidance/TripFacts', () => {
  const actual = jest.requireActual('@/components/guidance/TripFacts');
  return props => {
    if (mockThrows) {
      throw new Error('Planted');
    }
    return actual.default(props);
  };
});

const openBlind = () => openApp({stored: {edition: 'blind'}});

async function putApp(state: 'active' | 'background') {
  AppState.currentState = state;
  const {calls} = jest.mocked(AppState.addEventListener).mock;
  act(() => calls.forEach(([, listener]) => listener(state)));
  await settle();
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

describe("A screen reader's place", () => {
  /** Ends the slide of the screen in front, and names what the reader was sent to. */
  function readerAfterSlide() {
    const send = jest.mocked(AccessibilityInfo.sendAccessibilityEvent);
    send.mockClear();
    fireEvent(screen.getAllByRole('heading')[0], 'appear');
    return send.mock.calls.map(
      ([{props}]: any) =>
        props['aria-label'] ?? props.accessibilityLabel ?? props.children,
    );
  }

  test("It moves to a new screen's title, and back to the control that she left by", async () => {
    await openBlind();
    await press('Settings');
    expect(readerAfterSlide()).toEqual(['Settings']);
    expect(readerAfterSlide()).toEqual([]);
    await press('Help');
    expect(readerAfterSlide()).toEqual(['Help']);
    await press('Back');
    await press('Back');
    expect(readerAfterSlide()).toEqual(['Settings']);
  });

  test('Where she left by a sheet, it returns to the control that opened the sheet', async () => {
    await openBlind();
    await openPlace();
    await press('Go');
    await press('Show route');
    await press('Back');
    expect(readerAfterSlide()).toEqual([expect.stringMatching(/^Go/)]);
  });
});

test("Fabric keeps the views that take VoiceOver's escape gesture, which closes a sheet and then the page", async () => {
  await openBlind();
  await openPlace();
  await press('Go');
  for (const gone of ['Show route', 'Go']) {
    expect(screen.getByRole('button', {name: gone})).toBeOnTheScreen();
    const innermost = screen
      .UNSAFE_getAllByType(View)
      .findLast(view => view.props.onAccessibilityEscape)!;
    expect(innermost.props.collapsable).toBe(false);
    act(() => innermost.props.onAccessibilityEscape());
    await settle();
    expect(screen.queryByRole('button', {name: gone})).toBeNull();
  }
});

test('After a change of edition, Home has no Back button', async () => {
  await openBlind();
  await press('Settings');
  await press(/^Wheelchair/, 'radio');
  await press(/^Blind/, 'radio');
  await press('Back');
  expect(screen.getByRole('button', {name: 'Radar'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Back'})).toBeNull();
});

test('Radar closes and falls silent when the edition is changed above it', async () => {
  const {phone} = await openApp({stored: {edition: 'blind', layersOn: []}});
  await press('Radar');
  await press(/Change layers/, 'link');
  await press(/^Wheelchair/, 'radio');
  phone.heard.length = 0;
  await press('Back');
  phone.moveTo(spot(30, 0));
  await pass(10_000);
  expect(screen.getByRole('button', {name: 'Menu'})).toBeOnTheScreen();
  expect(phone.heard).toEqual([]);
});

test("Controls and fields are Paper's, and each set of choices is a named group that Fabric keeps", async () => {
  await openBlind();
  for (const name of ['Settings', 'Feedback']) {
    await press(name);
    const grouped = screen
      .UNSAFE_getAllByType(Group)
      .filter(({props}) => props.role === 'radiogroup' && props.label)
      .flatMap(group => within(group).queryAllByRole('radio'));
    expect(grouped).toHaveLength(screen.getAllByRole('radio').length);
  }
  expect(screen.UNSAFE_getByType(TextInput).props['aria-label']).toBe(
    'Your message',
  );
  expect(
    screen.UNSAFE_getAllByType(TouchableRipple).at(-1).props,
  ).toMatchObject({role: 'button', 'aria-label': 'Send'});
});

test('A screen that throws says so aloud and can be tried again, and guidance goes on', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation();
  const {phone} = await openBlind();
  await openPlace();
  for (const name of ['Go', 'Show route', 'Start navigation']) {
    await press(name);
  }
  mockThrows = true;
  for (let northM = 10; northM < 200; northM += 10) {
    phone.moveTo(spot(0, northM));
    await pass(1000);
  }
  expect(phone.heard.join()).toMatch(/screen has stopped working.*Book Lane/);
  mockThrows = false;
  logged.mockRestore();
  await press('Try again');
  expect(screen.getByRole('button', {name: /^Repeat/})).toBeOnTheScreen();
});

test('A screen that comes back after a while does not give the old position as current', async () => {
  const {phone} = await openBlind();
  await press(/^Bus/);
  expect(screen.queryByRole('progressbar')).toBeNull();
  await putApp('background');
  phone.forgetPosition();
  await pass(60_000);
  await putApp('active');
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test("A field's error is scrolled into view at each try", async () => {
  await openBlind();
  await press('Settings');
  await press(/feedback/i);
  jest
    .spyOn(View.prototype, 'measureLayout')
    .mockImplementation((_content, answer) => answer(0, 300, 0, 0));
  const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();
  for (const tries of [1, 2]) {
    await press(/^Send/);
    await pass(1000);
    expect(scrollTo.mock.calls).toEqual(
      Array(tries).fill([{y: 292, animated: false}]),
    );
  }
});

test('A double tap acts once, also where another control has moved under the finger', () => {
  jest.useFakeTimers();
  const [first, second] = [1, 2].map(() => renderHook(useTapGuard).result);
  const done: string[] = [];
  first.current(() => done.push('first'))();
  jest.advanceTimersByTime(DOUBLE_TAP_MS - 1);
  second.current(() => done.push('too soon'))();
  jest.advanceTimersByTime(1);
  second.current(() => done.push('second'))();
  expect(done).toEqual(['first', 'second']);
});
