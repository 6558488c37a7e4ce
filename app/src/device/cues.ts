import type {Cue} from './types';

/**
 * Buzz and pause in turn, in milliseconds. An iPhone gives every buzz the same
 * length, so the cues differ in their count too.
 */
export const CUE_PATTERNS: Record<Cue, number[]> = {
  turn: [400],
  crossing: [150, 150, 150],
  arrival: [150, 150, 150, 150, 600],
};
