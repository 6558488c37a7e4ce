import {
  allowLocation,
  rangeBeacons,
  runInBackground,
  watchHeading,
} from './ios/coreLocation';
import {createSay} from './ios/speech';
import type {Phone} from './types';

export const phone: Phone = {
  // iOS prompts by itself, and reports a refusal as a Bluetooth state.
  allowBluetooth: async () => true,
  allowLocation,
  createSay,
  rangeBeacons,
  runInBackground,
  watchHeading,
};
