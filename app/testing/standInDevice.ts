import type {BeaconSighting, LatLng} from '@navmap/core';
import {act} from '@testing-library/react-native';

import {createSpeaker} from '@/device/createSpeaker';
import type {
  BluetoothState,
  Cue,
  Device,
  PositionEvent,
  PositionNeed,
  SpeechEnd,
} from '@/device/types';

/** A sensor that tells a new listener its latest reading. */
function sensor<Reading>(latest?: Reading) {
  const listeners = new Set<(reading: Reading) => void>();
  return {
    listeners,
    watch(listener: (reading: Reading) => void) {
      listeners.add(listener);
      if (latest !== undefined) {
        listener(latest);
      }
      return () => void listeners.delete(listener);
    },
    forget: () => void (latest = undefined),
    emit(reading: Reading, remember = true) {
      latest = remember ? reading : undefined;
      act(() => [...listeners].forEach(listener => listener(reading)));
    },
  };
}

function holding<Held>(held: Held[], item: Held) {
  held.push(item);
  return () => void held.splice(held.indexOf(item), 1);
}

const fixAt = ({lat, lng}: LatLng, accuracyM = 5): PositionEvent => ({
  type: 'fix',
  fix: {lat, lng, accuracyM, at: Date.now()},
});

export const SPEECH_MS = 500;

/** The real speech queue over a voice that records, and sensors that the test drives. */
export function createStandInDevice(
  at: LatLng | 'denied' | 'unavailable',
  headingDeg: number | null,
) {
  const position = sensor<PositionEvent>(
    typeof at === 'string' ? {type: at} : fixAt(at),
  );
  const heading = sensor<number | null>(headingDeg);
  const sightings = sensor<BeaconSighting>();
  const bluetooth = sensor<BluetoothState>('on');
  const heard: string[] = [];
  const felt: Cue[] = [];
  // A test may set how sentences end.
  const voice = {speaking: false, rate: 1, end: 'finished' as SpeechEnd};
  const held: (PositionNeed | `background ${string}` | 'screen')[] = [];
  let speech: ReturnType<typeof setTimeout>;
  const device: Device = {
    position: {
      watch(need, listener) {
        const stops = [holding(held, need), position.watch(listener)];
        return () => stops.forEach(stop => stop());
      },
    },
    heading,
    beacons: {
      scan: (_uuids, listener) => sightings.watch(listener),
      watchBluetooth: bluetooth.watch,
    },
    speaker: createSpeaker({
      speak({text, rate}, onEnd) {
        heard.push(text);
        Object.assign(voice, {speaking: true, rate});
        speech = setTimeout(() => {
          voice.speaking = false;
          onEnd(voice.end);
        }, SPEECH_MS);
      },
      stop() {
        clearTimeout(speech);
        voice.speaking = false;
      },
    }),
    power: {
      runInBackground: job => holding(held, `background ${job}`),
      keepScreenOn: () => holding(held, 'screen'),
    },
    vibrate: cue => void felt.push(cue),
    openSystemSettings: jest.fn(),
  };
  return {
    device,
    heard,
    felt,
    voice,
    /** The position watchers and wake locks that the app has just now. */
    held,
    moveTo: (to: LatLng, accuracyM?: number) =>
      position.emit(fixAt(to, accuracyM)),
    losePosition: (type: 'denied' | 'unavailable') => position.emit({type}),
    /** A new watcher then waits for its first fix. */
    forgetPosition: position.forget,
    face: heading.emit,
    sightBeacon: (id: string, distanceM = 1) =>
      sightings.emit({id, distanceM, at: Date.now()}, false),
    setBluetooth: bluetooth.emit,
  };
}
