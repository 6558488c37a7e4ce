import type {LatLng, Spot} from '../contract';
import {moved} from '../geometry';
import {obstacleName, type ObstacleKind} from '../phrases/guidance';
import {originAt, sideBearingBefore} from './origins';
import {
  bearingOnward,
  floorAlong,
  type PlacedStep,
  pointAlong,
} from './routeLine';
import {type Guidance, isByHand, type Obstacle} from './state';
import {standingAtM} from './whereabouts';

/** A lift, a crossing or the door is taken to be meant from this near. */
const REACH_AHEAD_M = 20;
const REACH_BEHIND_M = 6;
/** The router closes about 2 m around a spot. The way round starts clear of that, and no junction is closed with it. */
const CLEARANCE_M = 4;
const PATH_AHEAD_M = 6;

const spotAt = ({lat, lng}: LatLng, floor: number | null): Spot =>
  floor === null ? {lat, lng} : {lat, lng, floor};

function obstacleAt(
  state: Guidance,
  kind: ObstacleKind,
  step: PlacedStep | null,
  spot: Spot,
  beginsM: number,
): Obstacle {
  const {line} = state;
  const clearM = Math.min(standingAtM(state), beginsM - CLEARANCE_M);
  // No route starts in the middle of a road or of a flight of stairs.
  const underfoot = line.steps.find(
    ({alongM, endM}) => alongM < clearM && clearM < endM,
  );
  const fromM = underfoot?.alongM ?? clearM;
  const origin = originAt(
    fromM < 0
      ? moved(pointAlong(line, 0), bearingOnward(line, 0), fromM)
      : pointAlong(line, fromM),
    floorAlong(line, fromM),
    sideBearingBefore(state, fromM),
  );
  return {kind, name: obstacleName(kind, step, line.route), spot, origin};
}

function stepObstacle(state: Guidance, step: PlacedStep): Obstacle | null {
  const {line} = state;
  const {kind, alongM, endM, crossing, pathIndex} = step;
  const {entrance, destination} = line.route;
  const floor = floorAlong(line, alongM);
  const middle = pointAlong(line, (alongM + endM) / 2);
  switch (kind) {
    case 'lift':
      return obstacleAt(state, kind, step, spotAt(step, floor), alongM);
    case 'crossing': {
      const at = crossing?.endIndex === pathIndex ? step : middle;
      return obstacleAt(state, kind, step, spotAt(at, floor), alongM);
    }
    // Their middle lies between two floors.
    case 'stairs':
    case 'escalator':
      return obstacleAt(state, kind, step, spotAt(middle, null), alongM);
    case 'arrive': {
      const end = destination.facility && !destination.remainder;
      const spot = spotAt(step, floor ?? entrance.floor);
      return obstacleAt(state, end ? 'facility' : 'door', step, spot, alongM);
    }
    default:
      return null;
  }
}

function pathObstacle(state: Guidance): Obstacle | null {
  const {line} = state;
  let atM = standingAtM(state) + PATH_AHEAD_M;
  // Someone who stops at a corner means what lies round it.
  const corner = line.steps.find(
    ({alongM}) => alongM > 0 && Math.abs(alongM - atM) < CLEARANCE_M,
  );
  atM = corner ? corner.alongM + CLEARANCE_M : atM;
  if (atM >= line.lengthM) {
    return null;
  }
  const spot = spotAt(pointAlong(line, atM), floorAlong(line, atM));
  return obstacleAt(state, 'path', null, spot, atM);
}

/** What may be in the way, the likeliest first: a lift, a crossing, stairs or the door if one is near, and the path ahead. */
export function obstaclesAhead(state: Guidance): Obstacle[] {
  const {line, lift, stepIndex, phase} = state;
  const atM = phase.state === 'arrived' ? line.lengthM : standingAtM(state);
  // Someone may wait at a broken lift for longer than a ride lasts.
  const waitedAt = lift && lift.ride !== 'over' ? lift.stepIndex : null;
  const near = line.steps.flatMap((step, index) => {
    const aheadM = Math.max(step.alongM - atM, Math.min(0, step.endM - atM));
    const isNear = aheadM <= REACH_AHEAD_M && aheadM >= -REACH_BEHIND_M;
    const isPending = isByHand(state) && index === stepIndex;
    const isWaitedAt = index === waitedAt && aheadM >= -REACH_AHEAD_M;
    const obstacle =
      (isNear || isPending || isWaitedAt) && stepObstacle(state, step);
    const rank =
      isWaitedAt && phase.state !== 'arrived' ? -1 : Math.abs(aheadM);
    return obstacle ? [{obstacle, rank}] : [];
  });
  return [
    ...near.sort((a, b) => a.rank - b.rank).map(({obstacle}) => obstacle),
    phase.state === 'arrived' ? null : pathObstacle(state),
  ]
    .filter(obstacle => obstacle !== null)
    .filter(
      ({name}, index, all) => all.findIndex(one => one.name === name) === index,
    );
}
