import {screen} from '@testing-library/react-native';
import {
  askForCode,
  enterCode,
  goHome,
  signedIn,
  signedOut,
  signIn,
} from '@testing/account';
import {expectGone, expectShown, type} from '@testing/actions';
import {pass, press} from '@testing/openApp';

import {ApiError} from '@/api/ApiError';
import {RETRY_OFFLINE_MS} from '@/api/createQueryClient';
import {answerStorage} from '@/api/savedAnswers';
import {readToken} from '@/atoms/session';
import {deviceStorage} from '@/atoms/storedAtom';
import {DOUBLE_TAP_MS} from '@/hooks/useTapGuard';

const allStored = () =>
  [deviceStorage, answerStorage]
    .flatMap(storage => storage.getAllKeys().map(key => storage.getString(key)))
    .join();

const refusal = (status, code, message) => () =>
  Promise.reject(new ApiError(status, {code, message}));

async function openSignIn() {
  await press('Favourites');
  await press('Sign in');
}

test.each([
  ['Favourites', 'Books'],
  ['Search', 'City Library'],
])(
  'a 401 in %s opens Sign in, and returns to a screen that works',
  async (name, content) => {
    const {backend, phone} = await signedIn();
    backend.network.unauthorised = true;
    await press(name);
    expect(readToken()).toBeNull();
    expect(phone.heard).toContain('Your session has ended. Sign in again.');
    backend.network.unauthorised = false;
    await signIn();
    expectShown(content);
  },
);

test('Sign in shows and says each error beside its field, and keeps what was typed', async () => {
  const {backend, phone} = await signedOut();
  await openSignIn();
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

test("no validator's own words are shown, the phone's or the server's", async () => {
  const {backend} = await signedOut();
  await openSignIn();
  await type('Phone or e-mail', 'a'.repeat(255));
  await press('Send code');
  expectShown(/^That is too long for an e-mail/);
  backend.answers.sendCode = refusal(
    400,
    'invalid_request',
    'contact: Too big',
  );
  await askForCode();
  expectShown(/Check what you entered/);
});

test('a code in two halves signs her in, and Settings then says who she is', async () => {
  const {restart} = await signedOut();
  await openSignIn();
  expectGone(/session has ended/);
  await askForCode();
  await enterCode('123 456');
  await restart();
  await press('Settings');
  expectShown('Signed in as ada@example.org');
  await press('Sign out');
  expect(allStored()).not.toContain('ada@');
});

test('leaving the code screen costs no code, for as long as it works', async () => {
  const {backend, restart} = await signedOut();
  const sendCode = jest.spyOn(backend.answers, 'sendCode');
  await openSignIn();
  await askForCode();
  await pass(3 * 60_000);
  await restart();
  await openSignIn();
  await press('Use another phone or e-mail');
  await press('Send code');
  expectShown('A code was sent to ada@example.org. It works for 7 minutes.');
  expect(sendCode).toHaveBeenCalledTimes(1);
  await press('Back');
  await pass(7 * 60_000);
  await press('Sign in');
  await askForCode();
  expect(sendCode).toHaveBeenCalledTimes(2);
});

test("Sign out acts at once, a second tap does nothing, and the next account sees nothing of the last one's", async () => {
  const {backend} = await signedIn();
  await press('Favourites');
  await goHome();
  await press('Settings');
  backend.network.delayMs = 9000;
  await press('Sign out');
  await press('Sign in');
  expectShown('Signed out');
  expect(readToken()).toBeNull();
  expect(allStored()).not.toContain('Books');

  backend.network.delayMs = 0;
  await pass(DOUBLE_TAP_MS);
  await press('Sign in');
  await signIn();
  await goHome();
  backend.network.delayMs = 5000;
  await press('Favourites');
  expectShown('Loading your favourites');
  expectGone('Books');
});

test('a token signed out offline is revoked when the connection is back, even after a restart', async () => {
  const {backend, restart} = await signedIn();
  const revoke = jest.spyOn(backend.answers, 'signOut');
  await press('Settings');
  backend.network.offline = true;
  await press('Sign out');
  await restart();
  backend.network.offline = false;
  await pass(RETRY_OFFLINE_MS);
  expect(revoke.mock.calls).toEqual([['first']]);
  expect(allStored()).not.toContain('first');
});

test.each([[['Sign out']], [['Delete account', 'Delete for good']]])(
  '%j leaves no draft for the next person',
  async buttons => {
    await signedIn();
    await press('Settings');
    await press('Feedback');
    await type('Your message', 'My clinic has a step');
    await press('Back');
    expect(allStored()).toContain('My clinic');
    for (const name of buttons) {
      await press(name);
    }
    expect(allStored()).not.toContain('My clinic');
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

test('a repeated Delete account says that the account is gone', async () => {
  const {backend, phone} = await signedIn();
  backend.answers.deleteAccount = refusal(401, 'account_deleted', 'Deleted');
  await press('Settings');
  await press('Delete account');
  await press('Delete for good');
  expect([phone.heard, readToken()]).toEqual([
    ['Your account is deleted'],
    null,
  ]);
});
