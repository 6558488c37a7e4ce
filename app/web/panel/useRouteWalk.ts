import {
  bearingDeg,
  distanceM,
  fromLngLat,
  moved,
  type Route,
} from '@navmap/core';
import {useAtomValue} from 'jotai';
import {useEffect, useRef, useState} from 'react';

import {
  facingAtom,
  placeTraveller,
  traveller,
} from '@/device/browser/traveller';

import {routeAtom} from './state';

const STRIDE_MS = 1000;
// A jog: quick enough to watch, and slow enough for each prompt to be heard.
const STRIDE_M = 3;

/** Puts the traveller this far along the route. False once they are at its end. */
function walkTo({path}: Route, alongM: number): boolean {
  const points = path.map(fromLngLat);
  let leftM = alongM;
  for (let index = 1; index < points.length; index++) {
    const [from, to] = [points[index - 1], points[index]];
    if (leftM < distanceM(from, to)) {
      const bearing = bearingDeg(from, to);
      traveller.set(facingAtom, bearing);
      placeTraveller(moved(from, bearing, leftM));
      return true;
    }
    leftM -= distanceM(from, to);
  }
  placeTraveller(points[points.length - 1]);
  return false;
}

export function useRouteWalk() {
  const route = useAtomValue(routeAtom);
  const [walking, setWalking] = useState(false);
  const walkedM = useRef(0);
  useEffect(() => {
    walkedM.current = 0;
  }, [route]);
  useEffect(() => {
    if (walking && route) {
      const timer = setInterval(() => {
        walkedM.current += STRIDE_M;
        setWalking(walkTo(route, walkedM.current));
      }, STRIDE_MS);
      return () => clearInterval(timer);
    }
  }, [walking, route]);
  return {hasRoute: route !== null, walking, setWalking};
}
