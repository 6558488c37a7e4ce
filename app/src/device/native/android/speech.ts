import {speakingTimeMs} from '@navmap/core';
import {AccessibilityInfo, Alert, AppState} from 'react-native';
import Tts from 'react-native-tts';

import {delayed} from '../../clock';
import type {Unsubscribe} from '../../types';
import {sayWithEngine, setUpEngine} from '../engine';
import System from '../specs/NativeSystemAndroid';
import type {Say} from '../types';
import {after} from '../watch';

const LISTEN_EVERY_MS = 150;
/** TalkBack starts late after a tap, and pauses between a control's name and its role. */
const QUIET_FOR_MS = 450;
/** It reads a new screen's title only once that has slid in, and would cut off what the screen says. */
const QUIET_ON_ARRIVAL_MS = 900;
/** TalkBack can read on for minutes, and a turn cannot wait that long. */
const LONGEST_WAIT_MS = 4000;

function afterTalkBack(urgent: boolean, start: () => Unsubscribe): Unsubscribe {
  const askedAt = Date.now();
  const quietMs = urgent ? QUIET_FOR_MS : QUIET_ON_ARRIVAL_MS;
  // Nobody has just tapped a locked phone, so there a quiet TalkBack needs no timer.
  let heardAt = AppState.currentState === 'active' ? askedAt : -Infinity;
  let stop: Unsubscribe;
  function listen() {
    const now = Date.now();
    if (System.isScreenReaderSpeaking()) {
      heardAt = now;
    }
    stop =
      now - heardAt >= quietMs || now - askedAt >= LONGEST_WAIT_MS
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

  return ({text, rate, urgent}, onEnd) =>
    after(
      Promise.all([engine, AccessibilityInfo.isScreenReaderEnabled()]),
      ([installed, talkBack]) => {
        if (!installed) {
          // A braille display still shows it, and the text on screen keeps the pace of speech.
          AccessibilityInfo.announceForAccessibility(text);
          return delayed(speakingTimeMs(text, rate), () => onEnd('finished'));
        }
        // Android's own scale is already a multiple of normal speed.
        const speak = () =>
          sayWithEngine(text, rate, end =>
            // Some phones mute the voice during a call, and the engine cannot tell.
            onEnd(System.isInCall() ? 'unheard' : end),
          );
        return talkBack ? afterTalkBack(urgent, speak) : speak();
      },
    );
}
