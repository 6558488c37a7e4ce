import type {LatLng, Route} from '../contract';
import {bearingDeg, turnDeg} from '../geometry';
import type {Position} from '../positioning';
import {bearingOnward, bearingUpTo, layOutRoute, pointAlong} from './routeLine';
import type {Guidance, Origin} from './state';
import {AT_STEP_M, believedFloor, currentLeg, standingAtM} from './whereabouts';

/** Someone who strays within this of their street's line has stayed on it. */
const SAME_STREET_DEG = 25;

export function originAt(
  {lat, lng}: LatLng,
  floor: number | null | undefined,
  sideBearingDeg?: number,
): Origin {
  return {
    lat,
    lng,
    ...(floor != null && {floor}),
    ...(sideBearingDeg !== undefined && {sideBearingDeg}),
  };
}

const bearingToSide = (streetBearing: number, side: number) =>
  Math.round(streetBearing + 90 * side + 360) % 360;

/** The side of the street that leads up to a point of the route, as a bearing from its middle. */
export function sideBearingBefore({line}: Guidance, alongM: number) {
  const passed = line.steps.filter(
    step => step.kind !== 'start_caution' && step.alongM < alongM,
  );
  const {side} = passed[passed.length - 1] ?? line.steps[0];
  return side && bearingToSide(bearingUpTo(line, alongM), side);
}

/** Someone who missed a turn is still on their side of the street. After any other wrong turn, the side is not known. */
export function strayOrigin(state: Guidance, fix: Position): Origin {
  const {line, progress} = state;
  const beforeM = progress.alongM - AT_STEP_M;
  const strayedDeg = bearingDeg(pointAlong(line, progress.alongM), fix);
  const offDeg = Math.abs(turnDeg(bearingUpTo(line, beforeM), strayedDeg));
  const staysOnStreet = Math.min(offDeg, 180 - offDeg) <= SAME_STREET_DEG;
  return originAt(
    fix,
    believedFloor(state),
    staysOnStreet ? sideBearingBefore(state, beforeM) : undefined,
  );
}

/** The map has no way on the side that was asked for, so the route sets off on the opposite one. */
export function startsOpposite(route: Route, {sideBearingDeg}: Origin) {
  const {side} = route.start;
  if (!side || sideBearingDeg === undefined) {
    return false;
  }
  const ownDeg = bearingToSide(bearingOnward(layOutRoute(route), 0), side);
  return Math.abs(turnDeg(ownDeg, sideBearingDeg)) > 180 - 2 * SAME_STREET_DEG;
}

/** Across the street from where the route has the traveller. Null where it follows no side. */
export function otherSideOrigin(state: Guidance): Origin | null {
  const {line} = state;
  const {side, endM} = currentLeg(state);
  // Clear of both ends of the leg, where another street could be meant.
  const nextM = line.steps[state.stepIndex].alongM - AT_STEP_M;
  const atM = Math.max(endM, Math.min(standingAtM(state), nextM));
  return side
    ? originAt(
        pointAlong(line, atM),
        believedFloor(state),
        bearingToSide(bearingOnward(line, atM), -side),
      )
    : null;
}
