import type {LatLng, NearbyAnswer} from '../contract';
import {distanceM} from '../geometry';
import {nearAddressWords, onRouteWords} from '../phrases/guidance';
import {causing, GUIDANCE_TOPICS, type GuidanceChange, quietly} from './events';
import {type Guidance, isByHand} from './state';
import {believedFloor, currentLeg, standingAtM} from './whereabouts';

/** An address that was asked for from farther away than this is another spot's. */
const SAME_SPOT_M = 20;
const ADDRESS_FRESH_MS = 12_000;

/** The route answers at once, with no connection. The address follows when it comes. */
export function askWhereAmI(before: Guidance): GuidanceChange {
  const {position} = before.signal;
  const state: Guidance = {...before, owed: 'whereAmI'};
  return position && !isByHand(state) && !believedFloor(state)
    ? causing(state, {
        type: 'locate',
        spot: {lat: position.lat, lng: position.lng},
      })
    : quietly(state);
}

export function placeOnRoute(state: Guidance): string {
  const {line, heading = null} = state;
  const leg = currentLeg(state);
  const atM = standingAtM(state);
  return onRouteWords({
    isKnown: state.signal.status === 'good',
    leg,
    isCrossing: Boolean(leg.crossing) && atM < leg.endM,
    floor: believedFloor(state),
    heading,
    remainingM: line.lengthM - atM,
    route: line.route,
  });
}

export function sayAddress(
  state: Guidance,
  spot: LatLng,
  here: NearbyAnswer['here'],
): GuidanceChange {
  const {position} = state.signal;
  const text = nearAddressWords(here);
  return text &&
    position &&
    !isByHand(state) &&
    distanceM(spot, position) <= SAME_SPOT_M
    ? causing(state, {
        type: 'say',
        utterance: {
          text,
          priority: 'info',
          topic: GUIDANCE_TOPICS.address,
          freshForMs: ADDRESS_FRESH_MS,
        },
      })
    : quietly(state);
}
