import {distanceM, type LatLng} from '@navmap/core';

import type {InputError} from '../../InputError';

export const BLANK = 2 ** 32 - 1;

type Times = Record<
  'stop' | 'sequence' | 'arrivalS' | 'departureS',
  Uint32Array
>;

/** Checks one trip's calls, of which the first and last are timed, and fills in the blank times. */
export function completeTimes(
  calls: Times,
  trip: number[],
  stops: LatLng[],
  fault: (call: number, column: string, cause: string) => InputError,
): void {
  const {arrivalS, departureS, sequence} = calls;
  let timed = 0;
  trip.forEach((call, at) => {
    if (at > 0 && sequence[call] === sequence[trip[at - 1]]) {
      throw fault(
        call,
        'stop_sequence',
        `The trip has number ${sequence[call]} twice.`,
      );
    }
    if (arrivalS[call] === BLANK) {
      return;
    }
    if (departureS[call] < arrivalS[call]) {
      throw fault(call, 'departure_time', 'It is before arrival_time.');
    }
    if (at > 0 && arrivalS[call] < departureS[trip[timed]]) {
      throw fault(
        call,
        'arrival_time',
        'It is before the bus leaves an earlier stop. After midnight, count on from 24:00:00.',
      );
    }
    if (at > timed + 1) {
      interpolate(calls, trip.slice(timed, at + 1), stops);
    }
    timed = at;
  });
}

/** Shares the time between two timed calls among the stops in between, by distance. */
function interpolate(
  {stop, arrivalS, departureS}: Times,
  stretch: number[],
  stops: LatLng[],
): void {
  const travelledM = [0];
  for (let at = 1; at < stretch.length; at++) {
    const legM = distanceM(
      stops[stop[stretch[at - 1]]],
      stops[stop[stretch[at]]],
    );
    travelledM.push(travelledM[at - 1] + legM);
  }
  const fromS = departureS[stretch[0]];
  const secondsPerMetre =
    (arrivalS[stretch.at(-1)!] - fromS) / (travelledM.at(-1) || 1);
  for (let at = 1; at < stretch.length - 1; at++) {
    arrivalS[stretch[at]] = departureS[stretch[at]] =
      fromS + Math.round(travelledM[at] * secondsPerMetre);
  }
}
