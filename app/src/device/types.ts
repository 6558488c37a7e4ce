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
  /** Degrees clockwise from true north, or null on a phone with no compass. */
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

/** Says one text at a time. Only `Speaker` calls it. */
export interface Voice {
  /** `rate` is a multiple of normal speed. `onDone` follows the end or a failure, but a platform may lose it. */
  speak(
    text: string,
    rate: number,
    onDone: () => void,
    /** Said again if the screen reader cuts it off. */
    mustBeHeard?: boolean,
  ): void;
  stop(): void;
}

export interface Speaker {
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
