import {type LatLng, speakingTimeMs} from '@navmap/core';

import {openPhone} from '@/device/native/__tests__/openPhone';

import {CENTRE} from './fixtures';

/**
 * Loads the whole app afresh on one platform's real adapters, with its screen
 * reader on. That is slow, so the tests of a platform share one.
 */
export function loadOnPhone(os: 'android' | 'ios') {
  const phone = openPhone(os);
  phone.reader.on = true;
  // Its hooks cannot be added while tests run.
  process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';
  const {act, cleanupAsync} = require('@testing-library/react-native');
  const {openApp, press} = require('./openApp');
  const {deviceStorage} = require('@/atoms/storedAtom');
  require('@/putQueriesOnClock').putQueriesOnClock();

  const trueNow = performance.now.bind(performance);
  let frozenMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => trueNow() + frozenMs);

  /** Only what was played to its end, and not into a call. */
  const heard: string[] = [];
  let locked = false;
  let playing = {count: 0, forMs: 0};

  function playSpeech() {
    const {tts, reader, system} = phone;
    if (reader.queued.length > 0 && !locked) {
      heard.push(reader.queued[0]);
      reader.finish();
    }
    if (!tts.isSpeaking()) {
      return;
    }
    const count = tts.said.length;
    const text = tts.said[count - 1];
    const isNew = count !== playing.count;
    playing = {count, forMs: isNew ? 1000 : playing.forMs + 1000};
    if (system.inCall && os === 'ios') {
      // A sentence under way is paused. One begun during the call reports nothing.
      return isNew || playing.forMs > 2000 ? undefined : tts.pause();
    }
    if (playing.forMs >= speakingTimeMs(text, 1)) {
      heard.push(...(system.inCall ? [] : [text]));
      tts.finish();
    }
  }

  /** A second passes. While the phone is locked, no timer fires in it. */
  async function second({at, beat}: {at?: LatLng; beat?: boolean}) {
    await act(async () => {
      if (locked) {
        frozenMs += 1000;
        jest.setSystemTime(Date.now() + 1000);
      } else {
        await jest.advanceTimersByTimeAsync(1000);
      }
      playSpeech();
      if (at) {
        phone.gnss.fix(at);
      }
      if (beat) {
        phone.beat();
      }
    });
  }

  async function stand(seconds: number, at = CENTRE) {
    for (let count = 0; count < seconds; count++) {
      await second({at});
    }
  }

  return {
    phone,
    heard,
    second,
    stand,
    act,
    async open(data = {}) {
      deviceStorage.clearAll();
      const stored = {edition: 'blind'};
      return (await openApp({stored, data, device: phone.device})).backend;
    },
    /** Each after a moment to get a fix and hear the screen. */
    async pressEach(...names: RegExp[]) {
      for (const name of names) {
        await stand(2);
        await press(name);
      }
    },
    async lock() {
      locked = true;
      heard.length = 0;
      phone.reader.queued = [];
      await act(() => phone.setAppState('background'));
    },
    async close() {
      locked = phone.system.inCall = false;
      phone.allows.location = true;
      await act(() => phone.setAppState('active'));
      await cleanupAsync();
      await stand(30);
    },
  };
}
