import type {BeaconSighting, LatLng} from '@navmap/core';

import type {Sentence, SpeechEnd, Unsubscribe} from '../types';
import type {Up} from './posture';

/** Starts a sentence. Stopping it silences it, and `onEnd` is then never called. */
export type Say = (
  sentence: Sentence,
  onEnd: (end: SpeechEnd) => void,
) => Unsubscribe;

/** The parts of the device that Android and iOS do differently. */
export interface Phone {
  /** Prompts the first time only. True only for precise location. */
  allowLocation(): Promise<boolean>;
  allowBluetooth(): Promise<boolean>;
  watchHeading(
    listener: (reading: {headingDeg: number; up: Up} | null) => void,
    lastPosition: () => LatLng | null,
  ): Unsubscribe;
  /** Reports each beacon with one of these lower-case UUIDs about once a second. */
  rangeBeacons(
    uuids: readonly string[],
    listener: (sighting: BeaconSighting) => void,
  ): Unsubscribe;
  /** `onBeat` is called from outside JavaScript's timers, about once a second. */
  runInBackground(onBeat: () => void): Unsubscribe;
  /** Speaks after the system screen reader has finished. */
  createSay(): Say;
}
