import {speakingTimeMs} from '@navmap/core';
import {AccessibilityInfo, AppState} from 'react-native';

import {delayed} from '../../clock';
import type {SpeechEnd, Unsubscribe} from '../../types';
import {sayWithEngine, setUpEngine} from '../engine';
import type {Say} from '../types';
import {after} from '../watch';

const NORMAL_ENGINE_RATE = 0.5;
/** AVSpeechSynthesizer's scale is steep above normal: about four times the speed at 1. */
const FASTEST_MULTIPLE = 4;
/** VoiceOver can read on for minutes, and a turn cannot wait that long. */
const LONGEST_WAIT_MS = 4000;

function engineRate(multiple: number): number {
  return multiple <= 1
    ? NORMAL_ENGINE_RATE * multiple
    : NORMAL_ENGINE_RATE * (1 + (multiple - 1) / (FASTEST_MULTIPLE - 1));
}

/** No app can tell when VoiceOver is speaking, so the only way to wait for it is to join its queue. */
function sayWithVoiceOver(
  text: string,
  onEnd: (end: SpeechEnd) => void,
): Unsubscribe {
  const subscriptions = [
    AccessibilityInfo.addEventListener('announcementFinished', event => {
      if (event.announcement === text) {
        end(event.success ? 'finished' : 'cut');
      }
    }),
    // VoiceOver drops an app's announcements once the screen locks.
    AppState.addEventListener('change', state => {
      if (state !== 'active') {
        end('cut');
      }
    }),
  ];
  function forget() {
    subscriptions.splice(0).forEach(subscription => subscription.remove());
  }
  function end(how: SpeechEnd) {
    forget();
    onEnd(how);
  }

  AccessibilityInfo.announceForAccessibilityWithOptions(text, {queue: true});
  return () => {
    if (subscriptions.length > 0) {
      forget();
      // An announcement cannot be withdrawn, only cut off by another.
      AccessibilityInfo.announceForAccessibility(' ');
    }
  };
}

const sayWithOwnVoice: Say = ({text, rate}, onEnd) =>
  sayWithEngine(text, engineRate(rate), onEnd);

/** VoiceOver tells only when a sentence ends, so one that is overdue by then is taken from it. */
const sayInTime: Say = (sentence, onEnd) => {
  const {text} = sentence;
  const stopWaiting = delayed(LONGEST_WAIT_MS + speakingTimeMs(text, 1), () => {
    silence();
    silence = sayWithOwnVoice(sentence, onEnd);
  });
  let silence = sayWithVoiceOver(text, end => {
    stopWaiting();
    onEnd(end);
  });
  return () => {
    stopWaiting();
    silence();
  };
};

export function createSay(): Say {
  const engine = setUpEngine();
  return (sentence, onEnd) =>
    after(
      engine.then(() => AccessibilityInfo.isScreenReaderEnabled()),
      voiceOver => {
        if (!voiceOver || AppState.currentState !== 'active') {
          return sayWithOwnVoice(sentence, onEnd);
        }
        return sentence.urgent
          ? sayInTime(sentence, onEnd)
          : sayWithVoiceOver(sentence.text, onEnd);
      },
    );
}
