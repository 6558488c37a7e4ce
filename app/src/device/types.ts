import type {BeaconSighting, Fix, SpeechOutcome, Utterance} from '@navmap/core';

export type Unsubscribe = () => void;

/** `guidance` is a fresh, accurate fix about once a second; `ambient` is one for each 10 m moved. */
export type PositionNeed = 'guidance' | 'ambient';

export type PositionEvent =
  | {type: 'fix'; fix: Fix}
  | {type: 'denied'}
  /** Location is switched off, or there is no signal. */
  | {type: 'unavailable'};

export interface PositionSource {
  watch(
    need: PositionNeed,
    listener: (event: PositionEvent) => void,
  ): Unsubscribe;
}

export interface HeadingSource {
  /** Degrees clockwise from true north, or null with no compass or while the phone is not held ahead of her. */
  watch(listener: (headingDeg: number | null) => void): Unsubscribe;
}

export type BluetoothState = 'on' | 'off' | 'denied' | 'unsupported';

export interface BeaconScanner {
  scan(
    uuids: readonly string[],
    listener: (sighting: BeaconSighting) => void,
  ): Unsubscribe;
  watchBluetooth(listener: (state: BluetoothState) => void): Unsubscribe;
}

export interface Sentence {
  text: string;
  /** A multiple of normal speed. */
  rate: number;
  /** It may not wait long for the screen reader. */
  urgent: boolean;
}

/** `cut` is worth another try at once, as after a touch; `unheard` is not, as during a call. */
export type SpeechEnd = 'finished' | 'cut' | 'unheard';

/** Says one sentence at a time. Only `Speaker` calls it. */
export interface Voice {
  /** A platform may lose the end, and never call back. */
  speak(sentence: Sentence, onEnd: (end: SpeechEnd) => void): void;
  stop(): void;
}

export interface Speaker {
  /** `dropped` for whatever was not heard to its end. */
  say(utterance: Utterance): Promise<SpeechOutcome>;
  /** Silences the topic at once, and drops what waits on it. */
  cancel(topic: string): void;
  setRate(rate: number): void;
  /** Reports each utterance as it starts. */
  listen(listener: (utterance: Utterance) => void): Unsubscribe;
}

export interface Power {
  /** Keeps sensors, timers and speech going with the screen locked, until released. */
  runInBackground(job: 'guidance' | 'bus'): Unsubscribe;
  keepScreenOn(): Unsubscribe;
}

/** One buzz, two and three. */
export type Cue = 'turn' | 'crossing' | 'arrival';

export interface Device {
  position: PositionSource;
  heading: HeadingSource;
  beacons: BeaconScanner;
  speaker: Speaker;
  power: Power;
  vibrate(cue: Cue): void;
  openSystemSettings(): void;
}
