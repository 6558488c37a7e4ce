import {Platform, Vibration} from 'react-native';

import {CUE_PATTERNS} from '../cues';
import type {Cue} from '../types';

/** From one buzz's start to the next, on an iPhone. Each lasts about 400 ms. */
const IOS_BEAT_MS = 700;

export function vibrate(cue: Cue): void {
  const pattern = CUE_PATTERNS[cue];
  const laterBuzzes = Math.floor(pattern.length / 2);
  // iOS ignores a pattern while another runs.
  Vibration.cancel();
  // Both start with a wait. After it, iOS reads only the times between buzzes.
  Vibration.vibrate([
    0,
    ...(Platform.OS === 'ios' ? Array(laterBuzzes).fill(IOS_BEAT_MS) : pattern),
  ]);
}
