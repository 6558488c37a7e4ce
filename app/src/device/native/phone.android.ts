import {rangeBeacons} from './android/beacons';
import {runInBackground} from './android/foregroundService';
import {watchHeading} from './android/heading';
import {allowBluetooth, allowLocation} from './android/permissions';
import {createSay} from './android/speech';
import type {Phone} from './types';

export const phone: Phone = {
  allowBluetooth,
  allowLocation,
  createSay,
  rangeBeacons,
  runInBackground,
  watchHeading,
};
