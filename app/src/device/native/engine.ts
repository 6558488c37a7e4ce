import {Platform} from 'react-native';
import Tts from 'react-native-tts';

import type {Unsubscribe} from '../types';
import type {SpeechEnd} from './types';

const ENDINGS: Record<string, SpeechEnd> = {
  'tts-finish': 'finished',
  'tts-cancel': 'cut',
  // iOS has no such event, and refuses a listener for it.
  ...(Platform.OS === 'android' && {'tts-error': 'cut'}),
};

/** Resolves to whether the phone has a speech engine. */
export async function setUpEngine(): Promise<boolean> {
  try {
    await Tts.getInitStatus();
  } catch {
    return false;
  }
  // A setting that is refused, as English is where it is not installed, leaves speech working.
  await Promise.allSettled([
    Tts.setDucking(true),
    Tts.setIgnoreSilentSwitch('ignore'),
    Tts.setDefaultLanguage('en'),
  ]);
  return true;
}

/** `engineRate` is on the platform's own scale. */
export function sayWithEngine(
  text: string,
  engineRate: number,
  onEnd: (end: SpeechEnd) => void,
): Unsubscribe {
  Tts.setDefaultRate(engineRate, true).catch(() => {});
  // The library's types miss that this is a promise.
  const started = Promise.resolve(Tts.speak(text)).catch(() => end('cut'));

  // Its `removeEventListener` calls a method that React Native no longer has.
  const subscriptions = Object.entries(ENDINGS).map(([event, how]) =>
    Tts.addListener(event, async ({utteranceId}) => {
      if (utteranceId === (await started)) {
        end(how);
      }
    }),
  );
  /** False if the sentence had already ended. */
  function forget() {
    const active = subscriptions.splice(0);
    active.forEach(subscription => subscription.remove());
    return active.length > 0;
  }
  function end(how: SpeechEnd) {
    if (forget()) {
      onEnd(how);
    }
  }

  return () => {
    if (forget()) {
      Tts.stop(false).catch(() => {});
    }
  };
}
