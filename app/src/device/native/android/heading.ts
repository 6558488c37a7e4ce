import {
  orientation,
  type OrientationData,
  setUpdateIntervalForType,
} from 'react-native-sensors';

import type {Up} from '../posture';
import System from '../specs/NativeSystemAndroid';
import type {Phone} from '../types';

/** The library's default of 0 is a rate that Android 12 refuses. */
const READ_EVERY_MS = 200;

/**
 * The phone's twist about the vertical. The library's `yaw` follows the top
 * edge, and swings wildly when that points at the sky.
 */
function magneticHeadingDeg({qz, qw}: OrientationData): number {
  return (-2 * Math.atan2(qz, qw) * 180) / Math.PI;
}

const upOf = ({qx, qy, qz, qw}: OrientationData): Up => ({
  x: 2 * (qx * qz - qw * qy),
  y: 2 * (qy * qz + qw * qx),
  z: 1 - 2 * (qx * qx + qy * qy),
});

export const watchHeading: Phone['watchHeading'] = (listener, lastPosition) => {
  let declinationDeg: number | undefined;
  setUpdateIntervalForType('orientation', READ_EVERY_MS);
  const subscription = orientation.subscribe({
    next(reading) {
      const position = lastPosition();
      if (!position) {
        listener(null);
        return;
      }
      declinationDeg ??= System.declinationDeg(position.lat, position.lng);
      const heading = magneticHeadingDeg(reading) + declinationDeg;
      listener({
        headingDeg: (Math.round(heading) + 720) % 360,
        up: upOf(reading),
      });
    },
    error: () => listener(null),
  });
  return () => subscription.unsubscribe();
};
