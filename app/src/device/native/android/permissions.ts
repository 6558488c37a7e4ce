import {type Permission, PermissionsAndroid, Platform} from 'react-native';

const ANDROID_12 = 31;
const ANDROID_13 = 33;
const {PERMISSIONS} = PermissionsAndroid;

// Android refuses a request made while another's dialog is open.
let lastPrompt: Promise<unknown> = Promise.resolve();

/** The dialog sends the app to the background and back, which restarts the sensors. Asking each time would loop. */
function askingOnce(permissions: Permission[]): () => Promise<boolean> {
  let prompt: Promise<unknown> | undefined;
  return async () => {
    prompt ??= lastPrompt = lastPrompt
      .then(() => PermissionsAndroid.requestMultiple(permissions))
      // With no activity there was no dialog, so the next call asks.
      .catch(() => (prompt = undefined));
    await prompt;
    const granted = await Promise.all(
      permissions.map(permission => PermissionsAndroid.check(permission)),
    );
    return granted.every(Boolean);
  };
}

export const allowLocation = askingOnce([
  PERMISSIONS.ACCESS_COARSE_LOCATION,
  PERMISSIONS.ACCESS_FINE_LOCATION,
]);

// The library reads each device's name, which needs CONNECT. One dialog covers both.
export const allowBluetooth = askingOnce(
  Number(Platform.Version) >= ANDROID_12
    ? [PERMISSIONS.BLUETOOTH_SCAN, PERMISSIONS.BLUETOOTH_CONNECT]
    : [],
);

export const allowNotifications = askingOnce(
  Number(Platform.Version) >= ANDROID_13
    ? [PERMISSIONS.POST_NOTIFICATIONS]
    : [],
);
