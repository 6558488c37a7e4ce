import type {Voice} from '../types';

const READING_MS_PER_CHARACTER = 60;

export function createBrowserVoice(): Voice {
  let readingTime: ReturnType<typeof setTimeout> | undefined;
  let current: SpeechSynthesisUtterance | undefined;
  return {
    speak({text, rate}, onEnd) {
      const onDone = () => onEnd('finished');
      const utterance = new SpeechSynthesisUtterance(text);
      utterance.lang = 'en-GB';
      utterance.rate = rate;
      utterance.onend = onDone;
      // A browser with no voice fails at once, and the text on screen still needs time to be read.
      utterance.onerror = () => {
        if (utterance === current) {
          readingTime = setTimeout(
            onDone,
            (text.length * READING_MS_PER_CHARACTER) / rate,
          );
        }
      };
      current = utterance;
      speechSynthesis.speak(utterance);
    },
    stop() {
      current = undefined;
      clearTimeout(readingTime);
      speechSynthesis.cancel();
    },
  };
}
