import {
  advanceSpeech,
  type QueuedUtterance,
  SILENCE,
  speakingTimeMs,
  type SpeechEvent,
  type SpeechOutcome,
  type Utterance,
} from '@navmap/core';

import {delayed} from './clock';
import type {Speaker, SpeechEnd, Unsubscribe, Voice} from './types';

/** A voice may be this much slower than the estimate, after waiting this long for the screen reader. */
const SLOW_VOICE_FACTOR = 2;
const SCREEN_READER_WAIT_MS = 6000;
const MOST_TRIES = 3;

/** VoiceOver keeps its own pace, however fast the app's voice is set. */
const patienceMs = (text: string, rate: number) =>
  SCREEN_READER_WAIT_MS +
  SLOW_VOICE_FACTOR * speakingTimeMs(text, Math.min(rate, 1));

/** Runs the speech queue on a voice. */
export function createSpeaker(voice: Voice): Speaker {
  const listeners = new Set<(utterance: Utterance) => void>();
  const resolvers = new Map<number, (outcome: SpeechOutcome) => void>();
  const events: SpeechEvent[] = [];
  let queue = SILENCE;
  let rate = 1;
  let lastId = 0;
  let stopWatchdog: Unsubscribe | undefined;

  function attempt(utterance: QueuedUtterance, count: number) {
    const {id, text, priority} = utterance;
    const urgent = priority !== 'info';
    function onEnd(end: SpeechEnd) {
      if (queue.speaking?.id !== id) {
        return;
      }
      stopWatchdog?.();
      // A touch makes a screen reader cut off whatever is being said.
      if (end === 'cut' && urgent && count < MOST_TRIES) {
        attempt(utterance, count + 1);
      } else {
        const type = end === 'finished' ? 'finished' : 'unheard';
        dispatch({type, id, at: Date.now()});
      }
    }
    // A platform may lose the end, and that must not jam the queue.
    stopWatchdog = delayed(patienceMs(text, rate), () => onEnd('unheard'));
    voice.speak({text, rate, urgent}, onEnd);
  }

  function begin(queued: QueuedUtterance) {
    const {id: _id, queuedAt: _queuedAt, ...utterance} = queued;
    listeners.forEach(listener => listener(utterance));
    attempt(queued, 1);
  }

  function handle(event: SpeechEvent) {
    const change = advanceSpeech(queue, event);
    if (change.queue.speaking !== queue.speaking) {
      stopWatchdog?.();
    }
    queue = change.queue;
    for (const {id, outcome} of change.settled) {
      resolvers.get(id)?.(outcome);
      resolvers.delete(id);
    }
    if (change.silence) {
      voice.stop();
    }
    if (change.start) {
      begin(change.start);
    }
  }

  // A voice or a listener may call back at once, so events take turns.
  function dispatch(event: SpeechEvent) {
    if (events.push(event) > 1) {
      return;
    }
    try {
      for (const next of events) {
        handle(next);
      }
    } finally {
      events.length = 0;
    }
  }

  return {
    say: utterance =>
      new Promise(resolve => {
        const id = ++lastId;
        resolvers.set(id, resolve);
        dispatch({type: 'say', id, utterance, at: Date.now()});
      }),
    cancel: topic => dispatch({type: 'cancel', topic, at: Date.now()}),
    setRate(next) {
      rate = next;
    },
    listen(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
