import {screen} from '@testing-library/react-native';
import {
  aFavourite,
  askForCode,
  enterCode,
  goHome,
  signedIn,
  signedOut,
  signIn,
} from '@testing/account';
import {expectGone, expectShown, openPlace, type} from '@testing/actions';
import {pass, press} from '@testing/openApp';

import {unreachable} from '@/api/ApiError';
import {DOUBLE_TAP_MS} from '@/hooks/useTapGuard';

test('Acceptance check 10: the star opens Sign in, the place is then in Favourites, and Delete removes it', async () => {
  const {backend, phone} = await signedOut();
  await openPlace();
  await press('Add Favourite');
  expect(screen.getByRole('heading', {name: 'Sign in'})).toBeOnTheScreen();
  await signIn();
  await pass(5000);
  expect(phone.heard.slice(-2)).toEqual([
    'You are signed in',
    'Saved to Favourites',
  ]);
  expect(
    screen.getByRole('button', {name: 'Remove Favourite'}),
  ).toBeOnTheScreen();
  await goHome();
  await press('Favourites');
  await press('Delete City Library');
  expectShown('No favourites yet', /^Deleted City Library/);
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
  await enterCode();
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
  await pass(DOUBLE_TAP_MS);
  await press('Add Favourite');
  backend.network.unauthorised = false;
  await signIn();
  expect(backend.data.favourites).toMatchObject([{placeId: 'p1'}]);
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

test('a favourite whose place has gone says so, opens nothing, and is promised no Undo', async () => {
  await signedIn([aFavourite('Old shop', null)]);
  await press('Favourites');
  expectShown('This place is no longer on the map');
  expect(screen.queryByRole('button', {name: /^Old shop/})).toBeNull();
  await press('Delete Old shop');
  expectShown('Deleted Old shop');
  expect(screen.getByRole('button', {name: /^Undo/})).toBeDisabled();
});

test('a double tap on Delete deletes one, no row moves, and Undo brings it back under its own name', async () => {
  const {backend, phone} = await signedIn([
    aFavourite('Books'),
    aFavourite('Old shop', null),
  ]);
  const buttons = () =>
    screen
      .getAllByRole('button', {name: /^(Rename|Undo|Delete)/})
      .map(({props}) => props.accessibilityLabel);
  await press('Favourites');
  const before = buttons();
  await press('Delete Books');
  await press('Delete Books');
  expect(backend.data.favourites).toMatchObject([{label: 'Old shop'}]);
  expect(buttons()).toEqual(['Undo deleting Books', ...before.slice(1)]);
  expect(phone.heard).toEqual(['Deleted Books. Undo is in its row.']);

  backend.network.offline = true;
  await press('Undo deleting Books');
  expectShown('Needs connection');
  backend.network.offline = false;
  await pass(DOUBLE_TAP_MS);
  await press('Undo deleting Books');
  await press('Rename Books');
  expectGone('Save');
  expect(buttons()).toEqual(before);
  expect(backend.data.favourites[1]).toMatchObject({
    label: 'Books',
    placeId: 'p1',
  });
});

test('the list and the star stay right when no refresh gets through, also after a restart', async () => {
  const {backend, restart} = await signedIn([
    aFavourite('Books'),
    aFavourite('Old shop', null),
  ]);
  await press('Favourites');
  backend.answers.favourites = () => Promise.reject(unreachable());
  await press('Delete Old shop');
  await press('Rename Books');
  await type('Name', 'Tuesdays');
  await press('Save');
  await restart();
  await press('Favourites');
  expectGone('Old shop');
  await press('Tuesdays, City Library');
  await press('Remove Favourite');
  expect(screen.getByRole('button', {name: 'Add Favourite'})).toBeOnTheScreen();
  await press('Back');
  expectShown('No favourites yet');
  expectGone('Tuesdays');
});
