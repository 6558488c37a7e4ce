import {bearingDeg, distanceM, turnDeg} from '../geometry';
import {sightWords} from '../phrases/guidance';
import {hasTimeFor} from './onTheWay';
import {
  bearingOnward,
  closestOnLine,
  floorAlong,
  pointAlong,
} from './routeLine';
import type {Guidance, Sight} from './state';

const BESIDE_ROUTE_M = 20;
/** At a crossing, a lift or the door, the step says all that is needed. */
const OWN_STEP_M = 5;
const TOLD_FROM_M = 8;
const TOLD_UNTIL_M = -3;
const SIGHTS_APART_M = 50;
/** Sights are left out once guidance has spoken for this share of the trip. */
const MOST_SPEECH_SHARE = 0.2;
/** The first words of a trip do not count against it. */
const GRACE_MS = 60_000;

/** Those beside the route and on its floor, in the order in which they are passed. */
export function placeSights(state: Guidance, all: readonly Sight[]): Guidance {
  const {line} = state;
  const beside = all.flatMap(sight => {
    const {alongM, offsetM} = closestOnLine(line, sight);
    const onItsFloor = (sight.floor ?? 0) === (floorAlong(line, alongM) ?? 0);
    const isStep = line.steps.some(
      step =>
        step.kind !== 'turn' &&
        step.kind !== 'depart' &&
        alongM > step.alongM - OWN_STEP_M &&
        alongM < step.endM + OWN_STEP_M,
    );
    return offsetM <= BESIDE_ROUTE_M && onItsFloor && !isStep
      ? [{...sight, alongM}]
      : [];
  });
  const counts = new Map<string, number>();
  beside.forEach(({kind}) => counts.set(kind, (counts.get(kind) ?? 0) + 1));
  const sights = beside
    .map(sight => ({...sight, kindCount: counts.get(sight.kind)!}))
    .sort((a, b) => a.alongM - b.alongM);
  return {...state, sights};
}

/** One that is being passed, unless it would crowd out a rarer kind just ahead. */
export function dueSight(state: Guidance) {
  const {line, progress, sights, sightsTold, spokenMs, startedAt, now} = state;
  const here = pointAlong(line, progress.alongM);
  if (
    (sightsTold.lastAt &&
      distanceM(sightsTold.lastAt, here) < SIGHTS_APART_M) ||
    spokenMs > MOST_SPEECH_SHARE * (now - startedAt + GRACE_MS)
  ) {
    return null;
  }
  const [rarest] = sights
    .filter(({id, alongM}) => {
      const aheadM = alongM - progress.alongM;
      return (
        aheadM >= TOLD_UNTIL_M &&
        aheadM < SIGHTS_APART_M &&
        !sightsTold.ids.includes(id)
      );
    })
    .sort((a, b) => a.kindCount - b.kindCount || a.alongM - b.alongM);
  // Left and right hold only on the leg that is being walked.
  const legEndM = line.steps[state.stepIndex].alongM;
  if (
    !rarest ||
    rarest.alongM > Math.min(progress.alongM + TOLD_FROM_M, legEndM)
  ) {
    return null;
  }
  const text = sightWords(
    rarest.name,
    distanceM(here, rarest),
    turnDeg(bearingOnward(line, progress.alongM), bearingDeg(here, rarest)),
  );
  return hasTimeFor(state, text)
    ? {text, told: {ids: [...sightsTold.ids, rarest.id], lastAt: here}}
    : null;
}
