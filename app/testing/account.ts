import {screen} from '@testing-library/react-native';

import {type} from './actions';
import {openApp, press} from './openApp';
import {SIGN_IN_CODE} from './standInApi';

export const aFavourite = (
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

export const signedOut = () => openApp({stored: {edition: 'blind'}});
export const signedIn = (
  favourites = [aFavourite('Books')],
  edition = 'blind',
) => openApp({stored: {edition, token: 'first'}, data: {favourites}});

export async function askForCode() {
  await type('Phone or e-mail', 'ada@example.org');
  await press('Send code');
}

export async function enterCode(code = SIGN_IN_CODE) {
  await type('Six-digit code', code);
  await press('Sign in');
}

export async function signIn() {
  await askForCode();
  await enterCode();
}

export async function goHome() {
  while (screen.queryByRole('button', {name: 'Back'})) {
    await press('Back');
  }
}
