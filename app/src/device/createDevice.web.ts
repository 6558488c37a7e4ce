import {distanceM, type LatLng} from '@navmap/core';
import type {Atom} from 'jotai';

import {createBrowserVoice} from './browser/browserVoice';
import {
  bluetoothOnAtom,
  facingAtom,
  hasCompassAtom,
  locationAllowedAtom,
  nearBeaconAtom,
  spotAtom,
  traveller,
} from './browser/traveller';
import {createSpeaker} from './createSpeaker';
import {CUE_PATTERNS} from './cues';
import type {BeaconScanner, Device, PositionSource, Unsubscribe} from './types';

const SENSOR_PERIOD_MS = 1000;
const AMBIENT_MOVE_M = 10;
const BEACON_DISTANCE_M = 1;

/** Reports now, on each change, and at a sensor's pace if asked. */
function sense(
  atoms: Atom<unknown>[],
  report: () => void,
  periodic = false,
): Unsubscribe {
  const stops = atoms.map(sensed => traveller.sub(sensed, report));
  const timer = periodic ? setInterval(report, SENSOR_PERIOD_MS) : undefined;
  report();
  return () => {
    clearInterval(timer);
    stops.forEach(stop => stop());
  };
}

const position: PositionSource = {
  watch(need, listener) {
    let reported: LatLng | null = null;
    const report = () => {
      const spot = traveller.get(spotAtom);
      if (!traveller.get(locationAllowedAtom)) {
        reported = null;
        listener({type: 'denied'});
      } else if (
        spot &&
        (need === 'guidance' ||
          !reported ||
          Math.round(distanceM(reported, spot)) >= AMBIENT_MOVE_M)
      ) {
        reported = spot;
        listener({type: 'fix', fix: {...spot, at: Date.now()}});
      }
    };
    return sense([spotAtom, locationAllowedAtom], report, need === 'guidance');
  },
};

const beacons: BeaconScanner = {
  scan(_uuids, listener) {
    const report = () => {
      const beacon = traveller.get(nearBeaconAtom);
      if (beacon && traveller.get(bluetoothOnAtom)) {
        listener({id: beacon.id, distanceM: BEACON_DISTANCE_M, at: Date.now()});
      }
    };
    return sense([nearBeaconAtom], report, true);
  },
  watchBluetooth: listener =>
    sense([bluetoothOnAtom], () =>
      listener(traveller.get(bluetoothOnAtom) ? 'on' : 'off'),
    ),
};

/** A page cannot run with the screen locked, so the preview holds nothing. */
const holdNothing = () => () => {};

export function createDevice(): Device {
  return {
    position,
    heading: {
      watch: listener =>
        sense([facingAtom, hasCompassAtom], () =>
          listener(
            traveller.get(hasCompassAtom) ? traveller.get(facingAtom) : null,
          ),
        ),
    },
    beacons,
    speaker: createSpeaker(createBrowserVoice()),
    power: {runInBackground: holdNothing, keepScreenOn: holdNothing},
    // Safari and Firefox have no vibration.
    vibrate: cue => navigator.vibrate?.(CUE_PATTERNS[cue]),
    // Stands in for the traveller allowing location in the phone's settings.
    openSystemSettings: () => traveller.set(locationAllowedAtom, true),
  };
}
