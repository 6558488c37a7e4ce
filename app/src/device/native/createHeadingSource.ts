import type {LatLng} from '@navmap/core';

import type {HeadingSource} from '../types';
import {isHeldAhead} from './posture';
import type {Phone} from './types';
import {following, shared, watchInFront} from './watch';

export function createHeadingSource(
  phone: Phone,
  lastPosition: () => LatLng | null,
): HeadingSource {
  // A phone in a pocket, locked or not, does not point the way that its owner faces.
  return {
    watch: shared(listener =>
      following(watchInFront, inFront => {
        if (!inFront) {
          return listener(null);
        }
        let held = false;
        return phone.watchHeading(reading => {
          held = reading !== null && isHeldAhead(reading.up, held);
          listener(reading && held ? reading.headingDeg : null);
        }, lastPosition);
      }),
    ),
  };
}
