import type {LatLng} from '@navmap/core';

import type {HeadingSource} from '../types';
import type {Phone} from './types';
import {following, shared, watchInFront} from './watch';

export function createHeadingSource(
  phone: Phone,
  lastPosition: () => LatLng | null,
): HeadingSource {
  return {
    watch: shared(listener =>
      following(watchInFront, inFront => {
        if (inFront) {
          return phone.watchHeading(listener, lastPosition);
        }
        // A phone in a pocket does not point the way that its owner faces.
        listener(null);
      }),
    ),
  };
}
