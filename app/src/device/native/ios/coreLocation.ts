import CoreLocation from '../specs/NativeCoreLocationIOS';
import type {Phone} from '../types';
import {after, all} from '../watch';

export const allowLocation: Phone['allowLocation'] = () =>
  CoreLocation.requestLocation();

export const watchHeading: Phone['watchHeading'] = listener => {
  const readings = CoreLocation.onHeading(
    ({trueHeadingDeg, accuracyDeg, upX, upY, upZ}) =>
      listener(
        trueHeadingDeg < 0 || accuracyDeg < 0
          ? null
          : {headingDeg: trueHeadingDeg, up: {x: upX, y: upY, z: upZ}},
      ),
  );
  return all(
    after(CoreLocation.startHeading(), hasCompass => {
      if (!hasCompass) {
        listener(null);
      }
    }),
    () => readings.remove(),
    () => CoreLocation.stopHeading(),
  );
};

export const rangeBeacons: Phone['rangeBeacons'] = (uuids, listener) => {
  const readings = CoreLocation.onBeacon(({uuid, major, minor, distanceM}) => {
    if (distanceM >= 0) {
      const id = `${uuid.toLowerCase()}:${major}:${minor}`;
      listener({id, distanceM, at: Date.now()});
    }
  });
  CoreLocation.rangeBeacons(uuids);
  return () => {
    readings.remove();
    CoreLocation.rangeBeacons([]);
  };
};

export const runInBackground: Phone['runInBackground'] = onBeat => {
  const beats = CoreLocation.onBeat(onBeat);
  CoreLocation.setRunsInBackground(true);
  return () => {
    beats.remove();
    CoreLocation.setRunsInBackground(false);
  };
};
