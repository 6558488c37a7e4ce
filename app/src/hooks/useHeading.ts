import {turnDeg} from '@navmap/core';
import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';

import {useDevice} from '@/device/useDevice';

import {useAppInFront} from './useAppInFront';

/** A compass trembles, and a smaller change is not worth a render. */
const NOTICEABLE_TURN_DEG = 2;

/** Degrees clockwise from true north while its screen is in front; null with no compass. */
export function useHeading(): number | null {
  const device = useDevice();
  const [heading, setHeading] = useState<number | null>(null);
  const screenInFront = useIsFocused();
  const watching = useAppInFront() && screenInFront;

  useEffect(() => {
    if (watching) {
      return device.heading.watch(next =>
        setHeading(shown =>
          shown !== null &&
          next !== null &&
          Math.abs(turnDeg(shown, next)) < NOTICEABLE_TURN_DEG
            ? shown
            : next,
        ),
      );
    }
  }, [device, watching]);

  return heading;
}
