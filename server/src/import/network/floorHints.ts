// Most ways have no `level`. Their floor follows from the street, or from what they join.
import {
  DisjointSets,
  groupBy,
  isFlight,
  metresBetween,
  type Way,
} from '@navmap/engine';

import {levelsOf} from '../osm/vocabulary';
import {otherEnd, type Draft, type Joint, type Segment} from './Draft';

/** With less than this in the open air, a run of ways is a stub of whatever it hangs from. */
const STUB_M = 10;
const LANDING_M = 25;

/** Its two ends may be on different floors. */
export const joinsFloors = (way: Way) =>
  way.kind === 'lift' || isFlight(way) || way.floors.length > 1;

const only = (floors: number[]) => (floors.length === 1 ? floors[0] : NaN);

export const taggedFloorOf = ({tags}: Joint) => only(levelsOf(tags));

/** The floor on which a flight or a slope of several floors ends at the joint, by its tags. NaN where they do not say. */
export function floorAtEnd(segment: Segment, joint: Joint): number {
  const {way, source} = segment;
  const tagged = taggedFloorOf(joint);
  const goesOn = joint.segments.some(
    other => other !== segment && other.source === source,
  );
  if (!Number.isNaN(tagged) || goesOn || way.floors.length < 2 || !way.rise) {
    return tagged;
  }
  return way.floors.at((segment.to === joint) === way.rise > 0 ? -1 : 0)!;
}

/** The joint at the other end of the way that the segment begins. */
export function farEndOf(first: Segment, start: Joint): Joint {
  let [segment, joint] = [first, otherEnd(first, start)];
  for (const passed = new Set([first]); ; passed.add(segment)) {
    const next = joint.segments.find(
      other => other.source === first.source && !passed.has(other),
    );
    if (!next) {
      return joint;
    }
    [segment, joint] = [next, otherEnd(next, joint)];
  }
}

export const taggedFloorsAt = ({segments}: Joint) =>
  segments.flatMap(({way}) => (joinsFloors(way) ? [] : way.floors));

/** What the lifts and flights at a joint say of the floor of an untagged way that meets them there. */
function hintsAt(joint: Joint, lift: number[] | undefined): number[] {
  const otherThan = (floors: number[], taken: number[]) =>
    only(floors.filter(floor => !taken.includes(floor)));
  if (lift) {
    return [otherThan(lift, taggedFloorsAt(joint))];
  }
  return joint.segments
    .filter(({way, source}) => way.floors.length > 1 && !source.isSurface)
    .map(segment => {
      const far = taggedFloorsAt(farEndOf(segment, joint));
      const byElimination = otherThan(segment.way.floors, far);
      return Number.isNaN(byElimination)
        ? floorAtEnd(segment, joint)
        : byElimination;
    });
}

function floorOfRun(
  run: Segment[],
  liftAt: (joint: Joint) => number[] | undefined,
) {
  let outdoorM = 0;
  for (const {way, street, from, to} of run) {
    if (way.tier === 'ground' && !way.indoor) {
      if (street) {
        return 0;
      }
      outdoorM += metresBetween(from, to);
    }
  }
  const joints = [...new Set(run.flatMap(({from, to}) => [from, to]))];
  const isKnown = (floor: number) => !Number.isNaN(floor);
  const joined = joints
    .filter(joint => !liftAt(joint))
    .flatMap(joint => [taggedFloorOf(joint), ...taggedFloorsAt(joint)])
    .filter(isKnown);
  if (outdoorM < STUB_M && joined.length > 0) {
    // Of several, a tunnel is on the lowest that is commonest.
    const count = (floor: number) =>
      joined.filter(other => other === floor).length;
    return joined.sort((a, b) => count(b) - count(a) || a - b)[0];
  }
  const hints = new Set(
    joints.flatMap(joint => hintsAt(joint, liftAt(joint))).filter(isKnown),
  );
  if (hints.size === 1 && !joined.includes(0)) {
    return [...hints][0];
  }
  const own = new Set(run);
  const opensOut = joints.some(
    joint =>
      !liftAt(joint) &&
      joint.segments.some(
        segment =>
          !own.has(segment) &&
          segment.way.floors.length === 0 &&
          !joinsFloors(segment.way),
      ),
  );
  return opensOut || outdoorM > (hints.size > 1 ? LANDING_M : 0) ? 0 : NaN;
}

/**
 * The floor of each segment that is on one floor and has no `level`; NaN where nothing tells.
 * Off the street's level, it is written into the segment's way.
 */
export function inferFloors(draft: Draft, lifts: Map<Joint, Way>) {
  const liftAt = (joint: Joint) => lifts.get(joint)?.floors;
  const untagged = draft.segments.filter(
    ({way}) => way.floors.length === 0 && !joinsFloors(way),
  );
  // What runs in a tunnel is a run of its own, which need not be on the street's floor.
  const {length} = draft.joints;
  const memberOf = ({way, street}: Segment, joint: Joint) =>
    joint.index + (way.tier === 'tunnel' && !street ? length : 0);
  const runs = new DisjointSets(length * 2);
  for (const segment of untagged) {
    const {from, to} = segment;
    if (!liftAt(from) && !liftAt(to)) {
      runs.join(memberOf(segment, from), memberOf(segment, to));
    }
  }
  const byRun = groupBy(untagged, segment =>
    runs.setOf(
      memberOf(segment, liftAt(segment.from) ? segment.to : segment.from),
    ),
  );
  const floors = [...byRun.values()].map(
    run => [run, floorOfRun(run, liftAt)] as const,
  );
  const unknown = new Set<Segment>();
  for (const [run, floor] of floors) {
    if (Number.isNaN(floor)) {
      run.forEach(segment => unknown.add(segment));
    } else if (floor !== 0) {
      for (const [way, segments] of groupBy(run, segment => segment.way)) {
        const placed = {...way, floors: [floor]};
        segments.forEach(segment => (segment.way = placed));
      }
    }
  }
  return (segment: Segment) =>
    segment.way.floors[0] ?? (unknown.has(segment) ? NaN : 0);
}
