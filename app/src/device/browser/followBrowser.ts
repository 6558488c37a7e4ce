import {boundsContain, type CityInfo} from '@navmap/core';

import {facingAtom, placeTraveller, spotAtom, traveller} from './traveller';

/** Follows the browser's position while that is inside the city; otherwise the traveller starts at its centre. */
export async function followBrowser(city: CityInfo): Promise<void> {
  const startAtCentre = () => {
    if (traveller.get(spotAtom) === null) {
      placeTraveller(city.centre);
    }
  };
  navigator.geolocation.watchPosition(
    ({coords}) => {
      const spot = {
        lat: coords.latitude,
        lng: coords.longitude,
        accuracyM: coords.accuracy,
      };
      if (boundsContain(city.bounds, spot)) {
        traveller.set(spotAtom, spot);
      }
      startAtCentre();
    },
    startAtCentre,
    {enableHighAccuracy: true, timeout: 5000},
  );
  window.addEventListener('deviceorientationabsolute', ({alpha}) => {
    if (alpha !== null) {
      traveller.set(facingAtom, (360 - alpha) % 360);
    }
  });
  // An unanswered prompt calls neither callback.
  if (
    (await navigator.permissions.query({name: 'geolocation'})).state !==
    'granted'
  ) {
    startAtCentre();
  }
}
