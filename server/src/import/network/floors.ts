import {
  BoxIndex,
  boxOf,
  groupBy,
  isFlight,
  metresBetween,
  PLAIN_NODE,
  PLAIN_WAY,
  ringsContain,
  type Way,
} from '@navmap/engine';

import type {OsmExtract} from '../osm/extract';
import {hasSteps, isLift, levelsOf} from '../osm/vocabulary';
import {otherEnd, type Draft, type Joint, type Segment} from './Draft';
import {
  farEndOf,
  floorAtEnd,
  inferFloors,
  joinsFloors,
  taggedFloorOf,
  taggedFloorsAt,
} from './floorHints';
import {readWay} from './readWay';
import {middleOf, Shafts, type Shaft} from './shafts';

const LIFT_DOOR_M = 4;

/** The segments that meet at a node on one floor. */
interface Storey {
  floor: number;
  segments: Segment[];
}

const isDrawnLine = ({source}: Segment) => !source.isSurface;
const hasLines = ({segments}: Storey) => segments.some(isDrawnLine);

/** Puts a flight or a slope on the floor that it ends on. */
function storeyFor(segment: Segment, joint: Joint, storeys: Storey[]): Storey {
  const wanted = floorAtEnd(segment, joint);
  const {floors} = segment.way;
  const serves = ({floor}: Storey) =>
    floors.length < 2 || floors.includes(floor) || Number.isNaN(floor);
  const tagged = taggedFloorOf(joint);
  const taken = () => taggedFloorsAt(farEndOf(segment, joint));
  const halls = storeys.filter(
    storey => serves(storey) && (Number.isNaN(tagged) || storeys.length === 0),
  );
  const lines = storeys.filter(hasLines);
  const found =
    storeys.find(({floor}) => floor === wanted) ??
    lines.find(serves) ??
    lines.at(0) ??
    (halls.length > 1
      ? halls.find(({floor}) => !taken().includes(floor))
      : undefined) ??
    halls.at(0);
  if (found) {
    return found;
  }
  // Between two flights, a floor that only their direction gives may be a half landing.
  const storey = {
    floor: joint.segments.length > 1 ? tagged : wanted,
    segments: [],
  };
  storeys.push(storey);
  return storey;
}

/** Gives each storey a joint of its own. With `keepsJoint`, the first stays where it is. */
function settle(
  draft: Draft,
  joint: Joint,
  storeys: Storey[],
  keepsJoint: boolean,
) {
  return storeys.map(({floor, segments}, i) => {
    const own = i === 0 && keepsJoint ? joint : draft.splitOff(joint, segments);
    own.floor = floor;
    own.floorIsTagged =
      !Number.isNaN(floor) &&
      (taggedFloorOf(joint) === floor ||
        segments.some(({way}) => way.floors.includes(floor)));
    return own;
  });
}

/** What joins two floors that meet at a node with no lift or flight. Null where the node is only drawn on both. */
function stepBetween(
  joint: Joint,
  lower: Storey,
  upper: Storey,
  shaft: Shaft | undefined,
): Way | null {
  const floors = [lower.floor, upper.floor];
  const arms = [...lower.segments, ...upper.segments];
  const lines = arms.filter(isDrawnLine);
  const tagged = levelsOf(joint.tags);
  const isOnlyAnOutline = (storey: Storey, other: Storey) =>
    !hasLines(storey) &&
    (other.segments.length > 1 ||
      upper.floor - lower.floor > 1 ||
      (tagged.length > 0 && !tagged.includes(storey.floor)));
  if (
    arms.some(({way}) => isFlight(way)) ||
    isOnlyAnOutline(lower, upper) ||
    isOnlyAnOutline(upper, lower)
  ) {
    return null;
  }
  const rising = {
    ...PLAIN_WAY,
    floors,
    rise: 1,
    indoor: arms.some(({way}) => way.indoor),
  };
  if (shaft || hasSteps(joint.tags)) {
    return {...rising, kind: 'stairs'};
  }
  const isRepeated = lower.segments.some(a =>
    upper.segments.some(b => a.source.osmId === b.source.osmId),
  );
  if (tagged.length > 1 || isRepeated) {
    return null;
  }
  const isDriven = [lower, upper].every(({segments}) =>
    segments.some(({way}) => way.kind === 'road'),
  );
  return isDriven || lines.some(({way}) => way.slopes)
    ? {...rising, slopes: true}
    : {...rising, rise: 0, hidesFloorChange: true};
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

/** Leads each shaft's doors to its middle, or to the lift that is drawn there. */
function joinShafts(draft: Draft, shafts: Shafts, hubs: Joint[]) {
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

/** A lift's door is often drawn once for all its floors, on a stub of path with no level of its own. */
function extendLifts(draft: Draft) {
  for (const lift of draft.joints.filter(({tags}) => isLift(tags))) {
    for (const stub of lift.segments) {
      const door = otherEnd(stub, lift);
      if (
        isDrawnLine(stub) &&
        stub.way.floors.length !== 1 &&
        !isFlight(stub.way) &&
        metresBetween(lift, door) <= LIFT_DOOR_M &&
        new Set(taggedFloorsAt(door)).size +
          Number(levelsOf(door.tags).length > 1) >
          1
      ) {
        stub.way = readWay(lift.tags, false)!;
      }
    }
  }
}

/** Gives every joint one floor. From here on, a floor changes only along a segment. */
export function separateFloors(draft: Draft, extract: OsmExtract) {
  const shafts = new Shafts(extract, draft);
  extendLifts(draft);
  const liftFloors = new Map<Joint, number[]>();
  for (const {way, doors} of shafts.all.filter(
    shaft => shaft.way.kind === 'lift',
  )) {
    doors.forEach(door => liftFloors.set(door, way.floors));
  }
  for (const segment of draft.segments) {
    const {way, from, to} = segment;
    if (way.kind === 'lift') {
      liftFloors.set(from, way.floors).set(to, way.floors);
    } else if (way.floors.length > 1 && !isFlight(way) && !way.slopes) {
      const isInStairwell =
        shafts.at(from)?.way.kind === 'stairs' ||
        shafts.at(to)?.way.kind === 'stairs';
      if (isInStairwell && way.kind !== 'road') {
        segment.way = {...way, kind: 'stairs'};
      } else {
        for (const side of [way, ...(segment.street?.sides ?? [])]) {
          side[way.kind === 'road' ? 'slopes' : 'hidesFloorChange'] = true;
        }
      }
    }
  }
  const floorOf = inferFloors(draft, liftFloors);
  const hubs: Joint[] = [];

  for (const joint of draft.joints.slice()) {
    const storeys: Storey[] = [];
    for (const segment of joint.segments) {
      if (!joinsFloors(segment.way)) {
        const floor = floorOf(segment);
        const own = storeys.find(storey => Object.is(storey.floor, floor));
        if (!own?.segments.push(segment)) {
          storeys.push({floor, segments: [segment]});
        }
      }
    }
    const drawnLift = joint.segments.find(({way}) => way.kind === 'lift')?.way;
    const liftNode = isLift(joint.tags) ? readWay(joint.tags, false) : null;
    for (const segment of joint.segments) {
      if (joinsFloors(segment.way) && segment.way.kind !== 'lift') {
        storeyFor(segment, joint, storeys).segments.push(segment);
      }
    }
    const shaft = storeys.length > 1 ? shafts.at(joint) : undefined;
    const lift =
      liftNode ?? drawnLift ?? (shaft?.way.kind === 'lift' ? shaft.way : null);
    if (lift) {
      if (liftNode) {
        // The lift's edges hold its facts, so that whoever only passes its door is not judged by them.
        joint.node = PLAIN_NODE;
      }
      for (const stop of settle(
        draft,
        joint,
        liftNode ? liftStoreys(storeys) : storeys,
        false,
      )) {
        if (stopsAt(lift, stop)) {
          draft.connect(stop, joint, lift);
        }
      }
      joint.node = PLAIN_NODE;
      hubs.push(joint);
    } else {
      storeys.sort((a, b) => a.floor - b.floor);
      const joints = settle(draft, joint, storeys, true);
      for (let i = 1; i < storeys.length; i++) {
        const way = stepBetween(joint, storeys[i - 1], storeys[i], shaft);
        if (way) {
          draft.connect(joints[i - 1], joints[i], way);
        }
      }
    }
  }
  joinShafts(draft, shafts, hubs);
}
