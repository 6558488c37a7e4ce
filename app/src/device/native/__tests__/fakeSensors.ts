/** The native halves of the sensor libraries, each as its Java or Objective-C behaves. */
import type {LatLng} from '@navmap/core';

export type Emit = (event: string, body: unknown) => void;
export const emitterMethods = {addListener() {}, removeListeners() {}};

/** After RNCGeolocation.mm and PlayServicesLocationManager.java. */
export function fakeGeolocation(emit: Emit) {
  let configuration = {};
  const fake = {
    switchedOn: true,
    starts: 0,
    watcher: null as any,
    fix(at: LatLng, {accuracy = 5, ageMs = 0} = {}) {
      if (fake.watcher) {
        emit('geolocationDidChange', {
          coords: {latitude: at.lat, longitude: at.lng, accuracy, heading: 270},
          timestamp: Date.now() - ageMs,
        });
      }
    },
    fail: (code: number) =>
      emit('geolocationError', {
        code,
        message: '',
        PERMISSION_DENIED: 1,
        POSITION_UNAVAILABLE: 2,
        TIMEOUT: 3,
      }),
    module: {
      ...emitterMethods,
      setConfiguration: next => (configuration = next),
      startObserving(options) {
        fake.starts++;
        if (fake.switchedOn) {
          fake.watcher = {distanceFilter: 100, ...configuration, ...options};
        } else {
          // Android reports this once, and registers nothing.
          Promise.resolve().then(() => fake.fail(2));
        }
      },
      stopObserving: () => (fake.watcher = null),
    },
  };
  return fake;
}

/** After RNSensor.java: Android's rotation vector, from the phone's axes to east, north and up. */
export function fakeOrientation(emit: Emit) {
  let intervalMs = 0;
  const fake = {
    present: true,
    running: false,
    hold(magneticDeg: number, tiltUpDeg = 0) {
      const twist = (-magneticDeg * Math.PI) / 360;
      const tilt = (tiltUpDeg * Math.PI) / 360;
      if (fake.running) {
        emit('RNSensorsOrientation', {
          qw: Math.cos(twist) * Math.cos(tilt),
          qx: Math.cos(twist) * Math.sin(tilt),
          qy: Math.sin(twist) * Math.sin(tilt),
          qz: Math.sin(twist) * Math.cos(tilt),
        });
      }
    },
    module: {
      ...emitterMethods,
      isAvailable: () =>
        fake.present
          ? Promise.resolve(null)
          : Promise.reject(new Error('No RNSensorsOrientation found')),
      setUpdateInterval: ms => (intervalMs = ms),
      startUpdates() {
        if (intervalMs < 5) {
          throw new Error('SecurityException: HIGH_SAMPLING_RATE_SENSORS');
        }
        fake.running = true;
      },
      stopUpdates: () => (fake.running = false),
    },
  };
  return fake;
}

/** After BlePlxModule.java and BlePlx.m. */
export function fakeBle(emit: Emit) {
  let state = 'PoweredOn';
  const fake = {
    created: false,
    scanning: false,
    starts: 0,
    setState(next: string) {
      state = next;
      emit('StateChangeEvent', state);
    },
    /** `hex` is the manufacturer's data, company id included. */
    advertise(hex: string | null, rssi: number) {
      const manufacturerData =
        hex && Buffer.from(hex, 'hex').toString('base64');
      if (fake.scanning) {
        emit('ScanEvent', [null, {id: '0A:0B', rssi, manufacturerData}]);
      }
    },
    failScan() {
      fake.scanning = false;
      emit('ScanEvent', [JSON.stringify({errorCode: 600}), null]);
    },
    module: {
      ...emitterMethods,
      ScanEvent: 'ScanEvent',
      StateChangeEvent: 'StateChangeEvent',
      createClient: () => (fake.created = true),
      state: async () => state,
      async startDeviceScan() {
        fake.starts++;
        fake.scanning = true;
      },
      stopDeviceScan: async () => (fake.scanning = false),
    },
  };
  return fake;
}

/** After ios/Navmap/NavmapCoreLocation.mm. */
export function fakeCoreLocation(events, isAllowed: () => boolean) {
  const fake = {
    hasCompass: true,
    headingOn: false,
    ranged: [] as string[],
    runsInBackground: false,
    heading(trueHeadingDeg: number, accuracyDeg = 10, tiltUpDeg = 30) {
      const tilt = (tiltUpDeg * Math.PI) / 180;
      if (fake.headingOn) {
        events.emit('heading', {
          trueHeadingDeg,
          accuracyDeg,
          upX: 0,
          upY: Math.sin(tilt),
          upZ: Math.cos(tilt),
        });
      }
    },
    beacon(uuid: string, major: number, minor: number, distanceM: number) {
      if (fake.ranged.includes(uuid)) {
        events.emit('beacon', {
          uuid: uuid.toUpperCase(),
          major,
          minor,
          distanceM,
        });
      }
    },
    module: {
      requestLocation: async () => isAllowed(),
      startHeading: async () => (fake.headingOn = fake.hasCompass),
      stopHeading: () => (fake.headingOn = false),
      rangeBeacons: uuids => (fake.ranged = uuids),
      setRunsInBackground: enabled => (fake.runsInBackground = enabled),
      onHeading: listener => events.addListener('heading', listener),
      onBeat: listener => events.addListener('beat', listener),
      onBeacon: listener => events.addListener('beacon', listener),
    },
  };
  return fake;
}
