import {
  advanceSpeech,
  type QueuedUtterance,
  SILENCE,
  speakingTimeMs,
  type SpeechEvent,
  type SpeechOutcome,
  type Utterance,
} from '@navmap/core';

import type {Speaker, Voice} from './types';

/** A voice may be this much slower than the estimate, after waiting this long for the screen reader. */
const SLOW_VOICE_FACTOR = 2;
const SCREEN_READER_WAIT_MS = 6000;

/** Runs the speech queue on a voice. */
export function createSpeaker(voice: Voice): Speaker {
  const listeners = new Set<(utterance: Utterance) => void>();
  const resolvers = new Map<number, (outcome: SpeechOutcome) => void>();
  const events: SpeechEvent[] = [];
  let queue = SILENCE;
  let rate = 1;
  let lastId = 0;
  let watchdog: ReturnType<typeof setTimeout> | undefined;

  function begin({id, queuedAt: _, ...utterance}: QueuedUtterance) {
    const finish = () => dispatch({type: 'finished', id, at: Date.now()});
    // A platform may lose its "finished" event, and that must not jam the queue.
    watchdog = setTimeout(
      () => {
        voice.stop();
        finish();
      },
      SCREEN_READER_WAIT_MS +
        SLOW_VOICE_FACTOR * speakingTimeMs(utterance.text, rate),
    );
    listeners.forEach(listener => listener(utterance));
    voice.speak(utterance.text, rate, finish, utterance.priority === 'turn');
  }

  function handle(event: SpeechEvent) {
    const change = advanceSpeech(queue, event);
    if (change.queue.speaking !== queue.speaking) {
      clearTimeout(watchdog);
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
