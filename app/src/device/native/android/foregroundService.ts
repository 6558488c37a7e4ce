import BackgroundService from 'react-native-background-actions';

import System from '../specs/NativeSystemAndroid';
import type {Phone} from '../types';
import {after, during, watchInFront} from '../watch';
import {allowLocation, allowNotifications} from './permissions';

const NOTIFICATION = {
  taskName: 'navmap',
  taskTitle: 'Navmap is running',
  taskDesc: 'Directions and bus alerts go on with the screen locked.',
  taskIcon: {name: 'ic_mark', type: 'drawable'},
};

/** The library keeps timers going, and a wake lock, for as long as its task is unfinished. */
const untilStopped = () => new Promise<void>(() => {});

/** Asked once the service runs, which needs no answer. A notification posted before the answer stays hidden. */
async function showNotification() {
  if (await allowNotifications()) {
    await BackgroundService.updateNotification({}).catch(() => {});
  }
}

export const runInBackground: Phone['runInBackground'] = onBeat => {
  const beats = System.onBeat(onBeat);
  System.setBeating(true);
  let running: {withLocation: boolean} | undefined;

  // Android lets a service start only from the front, and crashes an app
  // that starts a location service without the permission.
  const stopTrying = during(watchInFront, () =>
    after(allowLocation(), withLocation => {
      if (running?.withLocation === withLocation) {
        return;
      }
      if (running) {
        BackgroundService.stop();
      }
      running = {withLocation};
      BackgroundService.start(untilStopped, {
        ...NOTIFICATION,
        foregroundServiceType: withLocation
          ? ['location', 'mediaPlayback']
          : ['mediaPlayback'],
      }).then(showNotification, () => (running = undefined));
    }),
  );
  return () => {
    stopTrying();
    System.setBeating(false);
    beats.remove();
    BackgroundService.stop();
  };
};
