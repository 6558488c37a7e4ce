import type {BeaconSighting} from '@navmap/core';
import {BleManager, State} from 'react-native-ble-plx';

import type {BeaconScanner, BluetoothState} from '../types';
import type {Phone} from './types';
import {
  after,
  all,
  createHolds,
  during,
  following,
  shared,
  type Watch,
  watchInFront,
} from './watch';

/** `Unknown` and `Resetting` are passing states, which say nothing yet. */
const BLUETOOTH_STATES: Partial<Record<State, BluetoothState>> = {
  [State.PoweredOn]: 'on',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'denied',
  [State.Unsupported]: 'unsupported',
};

function watchRadio(listener: (state: BluetoothState) => void) {
  // The library keeps one manager. Making it is what prompts on iOS, so not before it is needed.
  const subscription = new BleManager().onStateChange(state => {
    const known = BLUETOOTH_STATES[state];
    if (known) {
      listener(known);
    }
  }, true);
  return () => subscription.remove();
}

export function createBeaconScanner(
  phone: Phone,
  watchGuiding: Watch<boolean>,
): BeaconScanner {
  const listeners = new Set<(sighting: BeaconSighting) => void>();
  // A string, so that the same UUIDs in another list do not restart the scan.
  const wanted = createHolds((held: string[][]) =>
    [...new Set(held.flat())].sort().join(),
  );

  /** Asks again on each return to the app, which may be from the system's Settings. */
  const watchAllowed = (allow: () => Promise<boolean>): Watch<boolean> =>
    shared(listener =>
      following(watchInFront, () =>
        after(allow(), allowed => {
          listener(allowed);
        }),
      ),
    );
  const watchLocationAllowed = watchAllowed(phone.allowLocation);
  const watchBluetoothAllowed = watchAllowed(phone.allowBluetooth);

  const watchBluetooth = shared<BluetoothState>(listener =>
    following(watchBluetoothAllowed, allowed =>
      allowed ? watchRadio(listener) : listener('denied'),
    ),
  );
  const watchInUse = shared<boolean>(listener =>
    following(watchGuiding, guiding =>
      guiding ? listener(true) : watchInFront(listener),
    ),
  );
  const publish = (sighting: BeaconSighting) =>
    [...listeners].forEach(listener => listener(sighting));

  const watchRadioOn: Watch<boolean> = listener =>
    watchBluetooth(state => listener(state === 'on'));

  following(wanted.watch, uuids => {
    if (uuids) {
      const range = () => phone.rangeBeacons(uuids.split(','), publish);
      return during(watchRadioOn, () =>
        during(watchLocationAllowed, () => during(watchInUse, range)),
      );
    }
  });

  return {
    scan(anyCaseUuids, listener) {
      const uuids = anyCaseUuids.map(uuid => uuid.toLowerCase());
      function tell(sighting: BeaconSighting) {
        if (uuids.some(uuid => sighting.id.startsWith(uuid))) {
          listener(sighting);
        }
      }
      listeners.add(tell);
      return all(wanted.hold(uuids), () => listeners.delete(tell));
    },
    watchBluetooth,
  };
}
