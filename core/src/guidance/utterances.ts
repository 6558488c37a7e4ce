import {speakingTimeMs} from '../speech';
import type {Guidance} from './state';

/** At normal speed. Nothing interrupts an instruction, so this is also how long the next may have to wait. */
export const LONGEST_UTTERANCE_MS = 10_000;

const BRISK_SPEED_MPS = 1.4;

/** After a sentence, a clause, and at last any word. */
const BREAKS = ['. ', ', ', ' '];

export const fitsOneUtterance = (text: string) =>
  speakingTimeMs(text, 1) <= LONGEST_UTTERANCE_MS;

export const walkedDuringM = ({settings}: Guidance, text: string) =>
  (BRISK_SPEED_MPS * speakingTimeMs(text, settings.speechRate)) / 1000;

/** Breaks words that would last too long, as late and as cleanly as it can. */
export function intoUtterances(text: string): string[] {
  if (fitsOneUtterance(text)) {
    return [text];
  }
  for (const gap of BREAKS) {
    let at = text.lastIndexOf(gap);
    for (; at > 0; at = text.lastIndexOf(gap, at - 1)) {
      const first = text.slice(0, at + gap.length - 1);
      if (fitsOneUtterance(first)) {
        return [first, ...intoUtterances(text.slice(at + gap.length))];
      }
    }
  }
  return [text];
}
