import {Platform} from 'react-native';
import Tts from 'react-native-tts';

import {catchUp} from '../clock';
import type {SpeechEnd, Unsubscribe} from '../types';

const ENDINGS: Record<string, SpeechEnd> = {
  'tts-finish': 'finished',
  'tts-cancel': 'cut',
  // iOS has no error event, and refuses a listener for it.
  // The app never pauses a sentence, so there a call or Siri did.
  ...(Platform.OS === 'android'
    ? {'tts-error': 'cut'}
    : {'tts-pause': 'unheard'}),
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

const stopEngine = () => Tts.stop(false).catch(() => {});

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
      catchUp();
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
      if (how === 'unheard') {
        // Or all later sentences would queue behind the paused one.
        stopEngine();
      }
      onEnd(how);
    }
  }

  return () => {
    if (forget()) {
      stopEngine();
    }
  };
}
