import {AccessibilityInfo, AppState} from 'react-native';

import type {Unsubscribe} from '../../types';
import {sayWithEngine, setUpEngine} from '../engine';
import type {Say, SpeechEnd} from '../types';
import {after} from '../watch';

const NORMAL_ENGINE_RATE = 0.5;
/** AVSpeechSynthesizer's scale is steep above normal: about four times the speed at 1. */
const FASTEST_MULTIPLE = 4;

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

export function createSay(): Say {
  const engine = setUpEngine();
  return (text, rate, onEnd) =>
    after(
      engine.then(() => AccessibilityInfo.isScreenReaderEnabled()),
      voiceOver =>
        voiceOver && AppState.currentState === 'active'
          ? sayWithVoiceOver(text, onEnd)
          : sayWithEngine(text, engineRate(rate), onEnd),
    );
}
