import {turnDeg, type Junction} from '@navmap/core';

import {skewDeg} from '../../geometry/sightlines';
import {isStreet} from '../../pack/facts';
import type {Arm} from '../journey/types';
import {eventOver, type PathEvent} from './events';
import {sideAt, signOf, type Trace} from './Trace';

/** Two arms this near to one line are a street that runs through. */
const THROUGH_DEG = 45;
/** The two halves of a divided side street are passed as one. */
const SAME_SIDE_STREET_M = 30;
const AT_START_M = 15;

/** Of three arms, for someone who walks on this heading. A Y has no shape that would help her. */
function threeArmShape(arms: Arm[], heading: number) {
  let through = arms[0];
  let leastDeg = Infinity;
  for (let i = 0; i < 3; i++) {
    const bendDeg = Math.abs(
      turnDeg(arms[i].heading + 180, arms[(i + 1) % 3].heading),
    );
    if (bendDeg < leastDeg) {
      through = arms[i];
      leastDeg = bendDeg;
    }
  }
  if (leastDeg > THROUGH_DEG) {
    return undefined;
  }
  return skewDeg(through.heading, heading) < THROUGH_DEG ? 'side_street' : 't';
}

/** The junction of streets at a spot, or just along the street that is crossed there. */
export function junctionAt(
  {spots, journey}: Trace,
  index: number,
  heading: number,
): Junction | undefined {
  const {vertex} = spots[index];
  const near = vertex < 0 ? null : journey.junctionNear(vertex);
  if (!near) {
    return undefined;
  }
  const {arms, signals} = near;
  const shape =
    arms.length === 3
      ? threeArmShape(arms, heading)
      : arms.length === 4
        ? 'crossroads'
        : 'complex';
  return shape && {shape, signals: signals || undefined};
}

/** Streets that open across the road. They are not crossed, but can be heard and counted. */
export function findSideStreets(trace: Trace): PathEvent[] {
  const {spots, lastMapped} = trace;
  const passed: PathEvent[] = [];
  for (let i = 1; i < lastMapped; i++) {
    const spot = spots[i];
    if (
      spot.roadArms < 3 ||
      spot.across.length > 0 ||
      spot.atM < AT_START_M ||
      !isStreet(spot.way) ||
      !isStreet(spots[i - 1].way)
    ) {
      continue;
    }
    const arm = trace.otherArms(i).find(({way}) => isStreet(way));
    const side = arm && signOf(arm.angleDeg);
    if (!arm || side === sideAt(spot)) {
      continue;
    }
    const name = arm.way.name || undefined;
    const last = passed.at(-1);
    if (
      !last ||
      last.junction?.name !== name ||
      trace.metres(last.from, i) > SAME_SIDE_STREET_M
    ) {
      const signals = spot.node.signals || undefined;
      const event = eventOver('sideStreet', i);
      event.junction = {shape: 'side_street', signals, side, name};
      passed.push(event);
    }
  }
  return passed;
}
