import {turnDeg, TURNING_DEG} from '@navmap/core';

import {bearingBetween} from '../../geometry/sightlines';
import {isStreet, type Point, type Way} from '../../pack/network';
import type {Spot, Trace} from './Trace';

/** A spot at which the traveller's side of a street is set, matters or may change. A side is -1 for left and 1 for right. */
export interface Meeting {
  index: number;
  atM: number;
  point: Point;
  /** The streets by which the route comes and goes. Null for a path, or a link to either end. */
  behind: Way | null;
  ahead: Way | null;
  /** The way drawn as a crossing that the route comes or goes by. */
  crossingWay: Way | null;
  turnDeg: number;
  /** The other streets that meet here, on each side of the route. */
  left: Way[];
  right: Way[];
  /** The side on which one of them runs straight on, where the route turns off. Else 0. */
  throughSide: number;
  /** The only side of the street ahead that has a sidewalk, or 0. */
  sidewalkSide: number;
}

/** Never minus zero, which is no small integer and slows every object that holds it. */
const otherSide = (side: number) => 0 - side;

export const streetsOn = ({left, right}: Meeting, side: number) =>
  side < 0 ? left : right;

const sidewalkSideAt = ({way, arc}: Spot) =>
  arc & 1 ? otherSide(way.sidewalkSide) : way.sidewalkSide;

const crossingWayAt = (spot: Spot | null) =>
  spot?.way.kind === 'crossing' ? spot.way : null;

function meetingAt(trace: Trace, index: number): Meeting {
  const {spots, lastMapped} = trace;
  const spot = spots[index];
  const before = index > 0 ? spots[index - 1] : null;
  const after = index < lastMapped ? spot : null;
  const arms = trace.armsAt(index);
  const back = before && arms.find(({arc}) => arc === (before.arc ^ 1));
  const out = after && arms.find(({arc}) => arc === after.arc);
  const coming = back
    ? back.heading + 180
    : bearingBetween(trace.start.from, spot);
  const turn = turnDeg(coming, out?.heading ?? bearingBetween(spot, trace.end));
  const meeting: Meeting = {
    index,
    atM: spot.atM,
    point: trace.pointAt(index),
    behind: before && isStreet(before.way) ? before.way : null,
    ahead: after && isStreet(after.way) ? after.way : null,
    crossingWay: crossingWayAt(after) ?? crossingWayAt(before),
    turnDeg: turn,
    left: [],
    right: [],
    throughSide: 0,
    sidewalkSide: after ? sidewalkSideAt(after) : 0,
  };
  for (const arm of arms) {
    if (arm !== back && arm !== out && isStreet(arm.way)) {
      const angleDeg = turnDeg(coming, arm.heading);
      const side = angleDeg < turn ? -1 : 1;
      streetsOn(meeting, side).push(arm.way);
      if (Math.abs(angleDeg) < TURNING_DEG && Math.abs(turn) >= TURNING_DEG) {
        meeting.throughSide = side;
      }
    }
  }
  return meeting;
}

/** In order: the start, wherever the route joins, leaves or could cross a street that it follows, and the link to the door. */
export function findMeetings(trace: Trace): Meeting[] {
  const {spots, lastMapped} = trace;
  const meetings: Meeting[] = [];
  for (let i = 0; i < lastMapped; i++) {
    const spot = spots[i];
    const isOnStreet = isStreet(spot.way);
    if (
      i === 0 ||
      isOnStreet !== isStreet(spots[i - 1].way) ||
      (isOnStreet &&
        (spot.point.junction ||
          spot.point.crossing !== null ||
          sidewalkSideAt(spot) !== sidewalkSideAt(spots[i - 1])))
    ) {
      meetings.push(meetingAt(trace, i));
    }
  }
  if (trace.unmappedM > 0) {
    meetings.push(meetingAt(trace, lastMapped));
  }
  return meetings;
}
