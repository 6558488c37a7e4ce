export const NEEDS_CONNECTION = 'Needs connection';
export const SHOWING_SAVED_DATA = 'Offline, showing saved data';

export const LOCATION_PROBLEMS = {
  denied: {
    title: 'Location is not allowed',
    reason:
      'Allow it in Settings so that the app can tell where you are. Search, places and Simulate still work.',
  },
  unavailable: {
    title: 'Your position is not known',
    reason: 'Check that location is switched on, or move into the open.',
  },
};

export const BLUETOOTH_NOTES = {
  off: 'Bluetooth is off, so beacons are skipped.',
  denied: 'Bluetooth is not allowed for this app, so beacons are skipped.',
  unsupported: 'This phone cannot scan for beacons, so they are skipped.',
};
