import type {Unsubscribe, Voice} from '../types';
import type {Say} from './types';

export function createVoice(say: Say): Voice {
  let silence: Unsubscribe | undefined;
  return {
    speak: (sentence, onEnd) => void (silence = say(sentence, onEnd)),
    stop: () => silence?.(),
  };
}
