import type {Unsubscribe, Voice} from '../types';
import type {Say} from './types';

const MOST_TRIES = 3;

export function createVoice(say: Say): Voice {
  let silence: Unsubscribe | undefined;
  return {
    speak(text, rate, onDone, mustBeHeard) {
      // A touch makes a screen reader cut off whatever is being said.
      function attempt(count: number) {
        silence = say(text, rate, end =>
          end === 'cut' && mustBeHeard && count < MOST_TRIES
            ? attempt(count + 1)
            : onDone(),
        );
      }
      attempt(1);
    },
    stop: () => silence?.(),
  };
}
