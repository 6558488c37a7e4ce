import type {GuidanceInput} from '@navmap/core';

import {
  positionAtom,
  positioningAtom,
  positionWatchersAtom,
} from '@/atoms/position';
import {repeated} from '@/device/clock';
import type {Unsubscribe} from '@/device/types';

import type {Services} from './services';

const TICK_MS = 1000;

/** Feeds guidance straight from the device: a render may skip a fix, or wait while the screen is locked. */
export function watchSensors(
  {device, store}: Services,
  send: (input: GuidanceInput) => void,
): Unsubscribe {
  function sendPosition() {
    const position = store.get(positionAtom);
    if (position) {
      send({type: 'position', position});
    }
  }
  store.set(positionWatchersAtom, count => count + 1);
  const stops = [
    () => store.set(positionWatchersAtom, count => count - 1),
    device.power.runInBackground('guidance'),
    device.heading.watch(heading => send({type: 'heading', heading})),
    store.sub(positionAtom, sendPosition),
    device.position.watch('guidance', event => {
      if (event.type === 'fix') {
        store.set(positioningAtom, {...event, at: Date.now()});
      } else if (event.type === 'denied') {
        send({type: 'denied'});
      }
    }),
    repeated(TICK_MS, () => send({type: 'tick'})),
  ];
  sendPosition();
  return () => stops.forEach(stop => stop());
}
