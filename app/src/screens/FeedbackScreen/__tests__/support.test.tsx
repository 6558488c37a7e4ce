import {feedbackRequestSchema} from '@navmap/core';
import {screen} from '@testing-library/react-native';
import {expectGone, expectShown, openPlace, type} from '@testing/actions';
import {aPlace, LIBRARY} from '@testing/fixtures';
import {openApp, pass, press} from '@testing/openApp';

import {resume} from '../../LiveNavigationScreen/__tests__/setOff';

const TEXT = 'The side door is locked on Sundays';

describe.each(['blind', 'wheelchair'])('in the %s edition', edition => {
  async function go(name: string) {
    await press(edition === 'blind' ? 'Settings' : 'Menu');
    await press(name);
  }

  test('Acceptance check 12: in airplane mode Feedback says "Needs connection", and keeps the text for a retry', async () => {
    const {backend, restart} = await openApp({stored: {edition}});
    backend.network.offline = true;
    await go('Feedback');
    await type('Your message', TEXT);
    await press('Bug', 'radio');
    await press('Send');
    expectShown('Needs connection');
    expect(screen.getByDisplayValue(TEXT)).toBeOnTheScreen();

    backend.network.offline = false;
    await restart();
    await go('Feedback');
    await press('Send');
    expectShown('Feedback sent');
    const [failed, retried] = backend.calls
      .filter(({name}) => name === 'sendFeedback')
      .map(({args}) => args[0]);
    expect(retried).toEqual(failed);
    expect(feedbackRequestSchema.parse(retried)).toEqual({
      id: expect.any(String),
      category: 'bug',
      text: TEXT,
      appEdition: edition,
    });
  });

  test('Help has a page for each function of the edition, and none of the other', async () => {
    await openApp({stored: {edition}});
    await go('Help');
    const own =
      edition === 'blind'
        ? ['Where am I', 'Radar', 'Layers', 'Beacons', 'Favourites']
        : ['Map and layers'];
    expectShown(
      ...own,
      'Search',
      'Places and entrances',
      'Indoor preview',
      'Nearest toilet',
      'My needs',
      'Live navigation',
      "Can't get through",
      'Simulated navigation',
      'Bus',
      'Your account',
      'Feedback',
    );
    expectGone(edition === 'blind' ? 'Map and layers' : 'Radar');
    await press('Route preview');
    const [blind, wheelchair] = [
      /prefers crossings with sound/,
      /takes no stairs/,
    ];
    expectShown(edition === 'blind' ? blind : wheelchair);
    expectGone(edition === 'blind' ? wheelchair : blind);
  });
});

async function openFeedback(name?: string) {
  await openPlace(name);
  await press('Feedback on this place');
}

test('feedback names its place, cannot be sent twice at once, and the next starts empty with a new id', async () => {
  const {backend} = await openApp({stored: {edition: 'blind'}});
  await openFeedback();
  await type('Your message', TEXT);
  backend.network.delayMs = 1000;
  await press('Send');
  expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
  await pass(1000);
  backend.network.delayMs = 0;
  await press('Done');
  await press('Feedback on this place');
  expect(screen.queryByDisplayValue(TEXT)).toBeNull();
  await type('Your message', 'Thank you');
  await press('No particular place', 'radio');
  await press('Send');
  const [first, second] = backend.data.feedback;
  expect(first).toMatchObject({placeId: 'p1', category: 'data_error'});
  expect(second.placeId).toBeUndefined();
  expect(second.id).not.toBe(first.id);
});

test.each([
  [' abcd ', 'Write at least 5 characters'],
  ['x'.repeat(1001), 'Use at most 1,000 characters'],
])(
  'a text of the wrong length is kept, and not sent (%#)',
  async (text, message) => {
    const {backend} = await openApp({stored: {edition: 'blind'}});
    await openFeedback();
    await type('Your message', text);
    await press('Send');
    expectShown(message);
    expect(screen.getByLabelText('Your message').props.value).toBe(text);
    expect(backend.data.feedback).toEqual([]);
  },
);

test('a leftover draft stays with its own place, and files no report under it', async () => {
  const places = [LIBRARY, aPlace({id: 'p2', name: 'Post Office'})];
  const {backend, restart} = await openApp({
    stored: {edition: 'blind'},
    data: {places},
  });
  await openFeedback();
  await type('Your message', TEXT);
  await restart();
  await openFeedback('Post Office');
  expect(screen.queryByDisplayValue(TEXT)).toBeNull();
  await type('Your message', 'The ramp is gone');
  await press('Send');
  await restart();
  await openFeedback();
  await press('Send');
  expect(backend.data.feedback).toMatchObject([
    {placeId: 'p2', text: 'The ramp is gone'},
    {placeId: 'p1', text: TEXT},
  ]);
});

test("the first release's draft is found from Settings, and sent as it was", async () => {
  const message = {id: crypto.randomUUID(), category: 'bug', text: TEXT};
  const feedbackDraft = {...message, place: {id: 'p1', name: 'City Library'}};
  const {backend} = await openApp({stored: {edition: 'blind', feedbackDraft}});
  await press('Settings');
  await press('Feedback');
  await press('Your message about City Library, Not sent yet');
  await press('Send');
  await press('Done');
  expectGone('Not sent yet');
  expect(backend.data.feedback).toMatchObject([{...message, placeId: 'p1'}]);
});

test('a spot that she cannot get through is sent with no typing, and with its position unless she leaves that out', async () => {
  const {backend, lastRequest} = await resume();
  await press("Can't get through");
  await press('Avoid the path ahead');
  for (const choice of [/^This spot/, 'No particular place']) {
    await press('Tell the team');
    expect(screen.getByRole('radio', {name: /^This spot/})).toBeChecked();
    await press(choice, 'radio');
    await press('Send');
    await press('Done');
  }
  const [withSpot, without] = backend.data.feedback;
  expect(feedbackRequestSchema.parse(withSpot)).toMatchObject({
    category: 'data_error',
    text: 'I could not use a path.',
    spot: {...lastRequest().avoid[0], name: 'a path'},
  });
  expect(without.spot).toBeUndefined();
});
