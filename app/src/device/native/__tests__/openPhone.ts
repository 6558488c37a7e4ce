import type {Device} from '../../types';
import {
  emitterMethods,
  fakeBle,
  fakeCoreLocation,
  fakeGeolocation,
  fakeOrientation,
} from './fakeSensors';
import {fakeScreenReader, fakeTts} from './fakeSpeech';

export const PLATFORMS = ['android', 'ios'] as const;
export const DECLINATION_DEG = 9;
export const wait = (ms = 5) => jest.advanceTimersByTimeAsync(ms);

/** The real adapters on the libraries' real JavaScript. Only the native modules are fakes. */
export function openPhone(
  os: 'android' | 'ios',
  {hasEngine = true, androidApi = 35} = {},
) {
  jest.resetModules();
  jest.useFakeTimers();
  jest.doMock('react-native/Libraries/EventEmitter/NativeEventEmitter', () =>
    jest.requireActual(
      'react-native/Libraries/EventEmitter/NativeEventEmitter',
    ),
  );
  jest.doMock('../phone', () => jest.requireActual(`../phone.${os}`));
  const native = require('react-native');
  native.Platform.OS = os;
  Object.defineProperty(native.Platform, 'Version', {value: androidApi});
  const events = native.DeviceEventEmitter;
  const emit = (event: string, body: unknown) => events.emit(event, body);

  function setAppState(state: 'active' | 'inactive' | 'background') {
    native.AppState.currentState = state;
    emit('appState', state);
    return wait();
  }
  native.AppState.currentState = 'active';
  native.AppState.addEventListener = (_, listener) =>
    events.addListener('appState', listener);

  const allows = {location: true, bluetooth: true, notifications: true};
  const dialogs: string[][] = [];
  const asked = new Set<string>();
  const isGranted = (name: string) =>
    asked.has(name) &&
    allows[/BLUETOOTH|NOTIFICATIONS|LOCATION/.exec(name)![0].toLowerCase()];
  let dialogOpen = false;
  const permissions = {
    checkPermission: async (name: string) => isGranted(name),
    // The dialog pauses the activity, and a request made meanwhile is refused unseen.
    async requestMultiplePermissions(names: string[]) {
      if (dialogOpen || names.every(isGranted)) {
        return {};
      }
      dialogs.push(names);
      dialogOpen = true;
      await null;
      for (const state of ['background', 'active']) {
        emit('appState', (native.AppState.currentState = state));
        await null;
      }
      dialogOpen = false;
      names.forEach(name => asked.add(name));
      return {};
    },
  };

  const service = {types: null as string[] | null, starts: 0};
  const notification = {shown: false};
  // One that is posted without the permission is dropped.
  const post = () =>
    (notification.shown =
      androidApi < 33 || isGranted('android.permission.POST_NOTIFICATIONS'));
  const backgroundActions = {
    ...emitterMethods,
    async start({foregroundServiceType: types}) {
      if (native.AppState.currentState !== 'active') {
        throw new Error('ForegroundServiceStartNotAllowedException');
      }
      service.starts++;
      service.types = types;
      post();
    },
    updateNotification: async () => post(),
    stop: async () => (service.types = null),
  };

  const system = {inCall: false, beating: false};
  const screen = {keptOn: false};
  const gnss = fakeGeolocation(emit);
  const compass = fakeOrientation(emit);
  const ble = fakeBle(emit);
  const coreLocation = fakeCoreLocation(events, () => allows.location);
  const tts = fakeTts(os, emit, hasEngine);
  const reader = fakeScreenReader(native.AccessibilityInfo, events);
  Object.assign(
    native.NativeModules,
    {
      BlePlx: ble.module,
      RNCGeolocation: gnss.module,
      TextToSpeech: tts.module,
      ReactNativeKCKeepAwake: {
        activate: () => (screen.keptOn = true),
        deactivate: () => (screen.keptOn = false),
      },
    },
    os === 'ios'
      ? {NavmapCoreLocation: coreLocation.module}
      : {
          PermissionsAndroid: permissions,
          RNBackgroundActions: backgroundActions,
          RNSensorsOrientation: compass.module,
          NavmapSystem: {
            declinationDeg: () => DECLINATION_DEG,
            isScreenReaderSpeaking: () => reader.speaking,
            isInCall: () => system.inCall,
            setBeating: on => (system.beating = on),
            onBeat: listener => events.addListener('beat', listener),
          },
        },
  );
  const alert = jest.spyOn(native.Alert, 'alert').mockImplementation();

  const device: Device = require('../../createDevice').createDevice();
  return {
    device,
    alert,
    allows,
    ble,
    compass,
    coreLocation,
    dialogs,
    gnss,
    notification,
    reader,
    screen,
    service,
    setAppState,
    system,
    tts,
    /** What the native half does each second while the app runs in the background. */
    beat: () =>
      (system.beating || coreLocation.runsInBackground) &&
      emit('beat', undefined),
    vibration: native.Vibration,
    linking: native.Linking,
  };
}
