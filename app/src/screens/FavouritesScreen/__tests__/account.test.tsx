import {screen} from '@testing-library/react-native';
import {expectGone, expectShown, openPlace, type} from '@testing/actions';
import {openApp, pass, press} from '@testing/openApp';
import {SIGN_IN_CODE} from '@testing/standInApi';

import {ApiError} from '@/api/ApiError';
import {answerStorage} from '@/api/savedAnswers';
import {readToken} from '@/atoms/session';

const aFavourite = (
  label: string,
  placeName: string | null = 'City Library',
) => ({
  id: crypto.randomUUID(),
  userId: crypto.randomUUID(),
  placeId: placeName ? 'p1' : 'gone',
  label,
  placeName,
  createdAt: '2026-01-01T00:00:00.000Z',
});

const signedOut = () => openApp({stored: {edition: 'blind'}});
const signedIn = (favourites = [aFavourite('Books')], edition = 'blind') =>
  openApp({stored: {edition, token: 'first'}, data: {favourites}});

async function askForCode() {
  await type('Phone or e-mail', 'ada@example.org');
  await press('Send code');
}

async function enterCode(code = SIGN_IN_CODE) {
  await type('Six-digit code', code);
  await press('Sign in');
}

async function signIn() {
  await askForCode();
  await enterCode();
}

async function goHome() {
  while (screen.queryByRole('button', {name: 'Back'})) {
    await press('Back');
  }
}

test('Acceptance check 10: the star opens Sign in, the place is then in Favourites, and Delete removes it', async () => {
  const {backend, phone} = await signedOut();
  await openPlace();
  await press('Add Favourite');
  expect(screen.getByRole('heading', {name: 'Sign in'})).toBeOnTheScreen();
  await signIn();
  expect(phone.heard.at(-1)).toBe('Saved to Favourites');
  expect(
    screen.getByRole('button', {name: 'Remove Favourite'}),
  ).toBeOnTheScreen();
  await goHome();
  await press('Favourites');
  await press('Delete City Library');
  expectShown('No favourites yet', 'Deleted City Library');
  expect(backend.data.favourites).toEqual([]);
});

test('a star is not saved if sign-in was abandoned, even after signing in later', async () => {
  const {backend} = await signedOut();
  await openPlace();
  await press('Add Favourite');
  await askForCode();
  await press('Back');
  await press('Go');
  backend.network.unauthorised = true;
  await press('Show route');
  backend.network.unauthorised = false;
  await signIn();
  expectShown('Start navigation');
  await press('Back');
  expect(screen.getByRole('button', {name: 'Add Favourite'})).toBeOnTheScreen();
  expect(backend.data.favourites).toEqual([]);
});

test('a place that the account already has is neither doubled nor removed by the waiting star', async () => {
  const {backend} = await signedOut();
  backend.data.favourites = [aFavourite('Books')];
  await openPlace();
  await press('Add Favourite');
  await signIn();
  expect(backend.data.favourites).toMatchObject([{label: 'Books'}]);
  await press('Remove Favourite');
  expect(backend.data.favourites).toEqual([]);
});

test('a star that fails says so, and one refused with a 401 is saved after signing in', async () => {
  const {backend} = await signedIn([]);
  await openPlace();
  backend.network.offline = true;
  await press('Add Favourite');
  expectShown('Needs connection');
  Object.assign(backend.network, {offline: false, unauthorised: true});
  await press('Add Favourite');
  backend.network.unauthorised = false;
  await signIn();
  expect(backend.data.favourites).toMatchObject([{placeId: 'p1'}]);
});

test.each([
  ['Favourites', 'Books'],
  ['Search', 'City Library'],
])(
  'a 401 in %s opens Sign in, and returns to a screen that works',
  async (name, content) => {
    const {backend} = await signedIn();
    backend.network.unauthorised = true;
    await press(name);
    expect(readToken()).toBeNull();
    backend.network.unauthorised = false;
    await signIn();
    expectShown(content);
  },
);

test('Sign in shows and says each error beside its field, and keeps what was typed', async () => {
  const {backend, phone} = await signedOut();
  await press('Favourites');
  await press('Sign in');
  await press('Send code');
  expectShown('Enter an e-mail address or a phone number');

  const message = 'Sign-in is unavailable on this server.';
  backend.answers.sendCode = jest
    .fn()
    .mockRejectedValueOnce(new ApiError(503, {code: 'unavailable', message}));
  await askForCode();
  expectShown(message);
  await press('Send code');
  expectShown(/A code was sent to ada@example.org/);

  await enterCode('123');
  expectShown('The code has six digits');
  await enterCode('000000');
  await pass(2000);
  await press('Sign in');
  await pass(2000);
  expect(phone.heard.slice(-2)).toEqual(
    Array(2).fill('That code is wrong or has expired'),
  );

  await press('Send a new code');
  expectShown(/A new code was sent/);
  await press('Use another phone or e-mail');
  expect(screen.getByDisplayValue('ada@example.org')).toBeOnTheScreen();
});

test('Favourites shows that it is loading, that it failed, and its saved list offline', async () => {
  const {backend, restart} = await signedIn();
  Object.assign(backend.network, {delayMs: 1000, offline: true});
  await press('Favourites');
  expectShown('Loading your favourites');
  await pass(1000);
  expectShown('Needs connection');
  Object.assign(backend.network, {delayMs: 0, offline: false});
  await press('Try again');
  backend.network.offline = true;
  await restart();
  await press('Favourites');
  await press('Delete Books');
  expectShown('Offline, showing saved data', 'Needs connection', 'Books');
});

test('a favourite is renamed within 1 to 40 characters, and opens its place', async () => {
  const {backend} = await signedIn();
  await press('Favourites');
  await press('Rename Books');
  await type('Name', 'x'.repeat(41));
  await press('Save');
  expectShown('Use at most 40 characters');
  await type('Name', 'Tuesdays');
  backend.network.offline = true;
  await press('Save');
  expectShown('Needs connection');
  backend.network.offline = false;
  await press('Save');
  await press('Tuesdays, City Library');
  expectShown('Go');
});

test('a favourite whose place has gone says so, and opens nothing', async () => {
  await signedIn([aFavourite('Old shop', null)]);
  await press('Favourites');
  expectShown('This place is no longer on the map');
  expect(screen.queryByRole('button', {name: /^Old shop/})).toBeNull();
});

test.each([false, true])(
  "after signing out (offline: %s), the next account sees nothing of the last one's",
  async offline => {
    const {backend} = await signedIn();
    await press('Favourites');
    await goHome();
    await press('Settings');
    backend.network.offline = offline;
    await press('Sign out');
    expectShown(offline ? /^Signed out on this phone/ : 'Signed out');
    expect(backend.calls.map(({name}) => name)).toContain('signOut');
    expect(
      answerStorage
        .getAllKeys()
        .map(key => answerStorage.getString(key))
        .join(),
    ).not.toContain('Books');

    backend.network.offline = false;
    await press('Sign in');
    await signIn();
    await goHome();
    backend.network.delayMs = 5000;
    await press('Favourites');
    expectShown('Loading your favourites');
    expectGone('Books');
  },
);

test.each(['blind', 'wheelchair'])(
  'in the %s edition, deleting the account asks first, and says if it failed',
  async edition => {
    const {backend} = await signedIn(undefined, edition);
    if (edition === 'wheelchair') {
      await press('Menu');
    }
    await press('Settings');
    await press('Delete account');
    await press('Cancel');
    await press('Delete account');
    backend.network.offline = true;
    await press('Delete for good');
    expectShown('Needs connection');
    expect([readToken(), backend.data.favourites.length]).toEqual(['first', 1]);
    backend.network.offline = false;
    await press('Delete for good');
    expectShown('Your account is deleted');
    expect([readToken(), backend.data.favourites.length]).toEqual([null, 0]);
  },
);

test('a deletion refused with a 401 is not carried over to whoever signs in', async () => {
  const {backend} = await signedIn();
  await press('Settings');
  await press('Delete account');
  backend.network.unauthorised = true;
  await press('Delete for good');
  backend.network.unauthorised = false;
  await signIn();
  expectGone('Delete for good');
  expect(backend.data.favourites).toHaveLength(1);
});
