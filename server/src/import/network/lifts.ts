import {
  BoxIndex,
  boxOf,
  groupBy,
  isFlight,
  metresBetween,
  PLAIN_NODE,
  ringsContain,
  type Way,
} from '@navmap/engine';

import {levelsOf} from '../osm/vocabulary';
import {otherEnd, type Draft, type Joint} from './Draft';
import {taggedFloorsAt} from './floorHints';
import {readWay} from './readWay';
import {middleOf, type Shafts} from './shafts';
import {isDrawnLine, settle, type Storey} from './storeys';

const LIFT_DOOR_M = 4;

/** A lift's door is often drawn once for all its floors, on a stub of path with no level of its own. */
function takeInStubs(joint: Joint, lift: Way) {
  for (const stub of joint.segments) {
    const door = otherEnd(stub, joint);
    const isOnSeveralFloors =
      new Set(taggedFloorsAt(door)).size +
        Number(levelsOf(door.tags).length > 1) >
      1;
    if (
      isDrawnLine(stub) &&
      stub.way.floors.length !== 1 &&
      !isFlight(stub.way) &&
      metresBetween(joint, door) <= LIFT_DOOR_M &&
      isOnSeveralFloors
    ) {
      stub.way = lift;
    }
  }
}

/** The lift that each joint is, or is on the line of. */
export function findLifts(draft: Draft): Map<Joint, Way> {
  const lifts = new Map(
    draft.lifts.map(joint => [joint, readWay(joint.tags, false)!]),
  );
  lifts.forEach((lift, joint) => takeInStubs(joint, lift));
  for (const {way, from, to} of draft.segments) {
    if (way.kind === 'lift') {
      lifts.set(from, lifts.get(from) ?? way).set(to, lifts.get(to) ?? way);
    }
  }
  return lifts;
}

/** With no floors mapped, each way that meets a lift is taken to do so on a floor of its own. */
function liftStoreys(storeys: Storey[]): Storey[] {
  if (storeys.length !== 1 || storeys[0].segments[0].way.floors.length > 0) {
    return storeys;
  }
  const [{floor, segments}] = storeys;
  const byWay = [...groupBy(segments, ({source}) => source).values()];
  const isOneLine = byWay.length === 1 && isDrawnLine(segments[0]);
  return (isOneLine ? segments.map(segment => [segment]) : byWay).map(own => ({
    floor,
    segments: own,
  }));
}

/** A hall that shares a node with a lift is not served by it unless the lift stops there. */
const stopsAt = (lift: Way, {floor, segments}: Joint) =>
  lift.floors.length < 2 ||
  lift.floors.includes(floor) ||
  segments.some(isDrawnLine);

/** Gives the lift a stop on each floor, and leaves the joint as its car. */
export function addStops(
  draft: Draft,
  joint: Joint,
  lift: Way,
  storeys: Storey[],
) {
  const isLiftNode = draft.lifts.includes(joint);
  if (isLiftNode) {
    // The lift's edges hold its facts, so that whoever only passes its door is not judged by them.
    joint.node = PLAIN_NODE;
  }
  for (const stop of settle(
    draft,
    joint,
    isLiftNode ? liftStoreys(storeys) : storeys,
    false,
  )) {
    if (stopsAt(lift, stop)) {
      draft.connect(stop, joint, lift);
    }
  }
  joint.node = PLAIN_NODE;
}

/** Leads each shaft's doors to its middle, or to the lift that is drawn there. */
export function joinShafts(draft: Draft, shafts: Shafts, hubs: Joint[]) {
  const hubIndex = new BoxIndex(hubs, hub => boxOf([hub]));
  for (const shaft of shafts.all) {
    const {way, ring} = shaft;
    const doors = shaft.doors
      .flatMap(door => draft.family(door))
      .filter(door => !hubs.includes(door) && stopsAt(way, door));
    const isLiftShaft = way.kind === 'lift';
    const drawn = isLiftShaft
      ? hubIndex.touching(boxOf(ring)).find(hub => ringsContain([ring], hub))
      : undefined;
    const floors = new Set(doors.map(({floor}) => floor));
    if (isLiftShaft ? drawn || doors.length > 1 : floors.size > 1) {
      const middle = drawn ?? draft.addJoint(middleOf(shaft));
      // Whichever of the two drawings bars the lift, bars it.
      const own = middle.segments.find(
        segment => segment.way.kind === 'lift',
      )?.way;
      const isBarred =
        own && (own.permission !== 'public' || own.wheelchair === 'no');
      doors.forEach(door => draft.connect(door, middle, isBarred ? own : way));
    }
  }
}
