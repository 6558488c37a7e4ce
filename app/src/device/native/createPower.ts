import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

import {catchUp, delayed} from '../clock';
import type {Power} from '../types';
import type {Phone} from './types';
import {createHolds, during, type Watch} from './watch';

/** A job ends as its last sentence is queued, and "You have arrived" must still be heard. */
const LAST_WORDS_MS = 20_000;

const anyHeld = (held: void[]) => held.length > 0;

export function createPower(phone: Phone): Power & {
  watchGuiding: Watch<boolean>;
} {
  const background = createHolds(anyHeld);
  const guiding = createHolds(anyHeld);
  const screen = createHolds(anyHeld);

  during(background.watch, () => phone.runInBackground(catchUp));
  during(screen.watch, () => {
    activateKeepAwake();
    return deactivateKeepAwake;
  });

  return {
    runInBackground(job) {
      const releaseBackground = background.hold();
      const releaseGuiding = job === 'guidance' ? guiding.hold() : undefined;
      return () => {
        releaseGuiding?.();
        delayed(LAST_WORDS_MS, releaseBackground);
      };
    },
    keepScreenOn: () => screen.hold(),
    watchGuiding: guiding.watch,
  };
}
