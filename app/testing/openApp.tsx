import type {LatLng} from '@navmap/core';
import {act, fireEvent, render, screen} from '@testing-library/react-native';

import {deviceStorage} from '@/atoms/storedAtom';
import type {Device} from '@/device/types';

import App from '../App';
import {CENTRE} from './fixtures';
import {createStandInApi, type StandInData} from './standInApi';
import {createStandInDevice} from './standInDevice';

/** Lets this much time pass on the fake clock, with all that it sets off. */
export async function pass(ms: number) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
}

/** Each round lets one answer arrive and the screen ask for the next. */
export async function settle() {
  for (let round = 0; round < 4; round++) {
    await pass(1);
  }
}

export async function press(
  name: string | RegExp,
  role: 'button' | 'checkbox' | 'link' | 'radio' | 'switch' = 'button',
) {
  fireEvent.press(screen.getByRole(role, {name}));
  await settle();
}

/** Starts the whole app on stand-ins and a fake clock. `stored` is what the phone holds, by key. */
export async function openApp({
  stored = {},
  data,
  at = CENTRE,
  heading = 0,
  device,
}: {
  stored?: Record<string, unknown>;
  data?: Partial<StandInData>;
  at?: LatLng | 'denied' | 'unavailable';
  heading?: number | null;
  /** In place of the stand-in. It brings its own fake clock. */
  device?: Device;
} = {}) {
  if (!device) {
    jest.useFakeTimers();
  }
  Object.entries(stored).forEach(([key, value]) =>
    deviceStorage.set(key, JSON.stringify(value)),
  );
  const backend = createStandInApi(data);
  const phone = createStandInDevice(at, heading);
  const start = async () => {
    render(<App api={backend.api} device={device ?? phone.device} />);
    await settle();
  };
  await start();
  return {
    backend,
    phone,
    /** Only what is stored survives. */
    async restart() {
      screen.unmount();
      await start();
    },
  };
}
