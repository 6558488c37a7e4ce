import {speakingTimeMs} from '@navmap/core';
import {AccessibilityInfo, Alert} from 'react-native';
import Tts from 'react-native-tts';

import type {Unsubscribe} from '../../types';
import {sayWithEngine, setUpEngine} from '../engine';
import System from '../specs/NativeSystemAndroid';
import type {Say} from '../types';
import {after, delayed} from '../watch';

const LISTEN_EVERY_MS = 150;
/** TalkBack starts late after a tap, and pauses between a control's name and its role. */
const QUIET_FOR_MS = 450;
/** TalkBack can read on for minutes, and a turn cannot wait that long. */
const LONGEST_WAIT_MS = 4000;

function afterTalkBack(start: () => Unsubscribe): Unsubscribe {
  const askedAt = Date.now();
  let heardAt = askedAt;
  let stop: Unsubscribe;
  function listen() {
    const now = Date.now();
    if (System.isScreenReaderSpeaking()) {
      heardAt = now;
    }
    stop =
      now - heardAt >= QUIET_FOR_MS || now - askedAt >= LONGEST_WAIT_MS
        ? start()
        : delayed(LISTEN_EVERY_MS, listen);
  }
  listen();
  return () => stop();
}

function offerEngine() {
  Alert.alert(
    'This phone cannot speak',
    'Install a text-to-speech engine, then restart Navmap. Until then, directions are shown as text.',
    [
      {text: 'Not now', style: 'cancel'},
      {
        text: 'Install',
        onPress: () => Tts.requestInstallEngine().catch(() => {}),
      },
    ],
  );
}

/**
 * TalkBack's own announcements cannot be queued, stopped or timed, so the app
 * waits until it is quiet and then speaks for itself.
 */
export function createSay(): Say {
  const engine = setUpEngine();
  engine.then(installed => installed || offerEngine());

  return (text, rate, onEnd) =>
    after(
      Promise.all([engine, AccessibilityInfo.isScreenReaderEnabled()]),
      ([installed, talkBack]) => {
        if (!installed) {
          // A braille display still shows it, and the text on screen keeps the pace of speech.
          AccessibilityInfo.announceForAccessibility(text);
          return delayed(speakingTimeMs(text, rate), () => onEnd('finished'));
        }
        // Android's own scale is already a multiple of normal speed.
        const speak = () => sayWithEngine(text, rate, onEnd);
        return talkBack ? afterTalkBack(speak) : speak();
      },
    );
}
