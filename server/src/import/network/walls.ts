import {
  groupBy,
  isFlight,
  kerbs,
  PLAIN_NODE,
  PLAIN_WAY,
  shareAFloor,
  towards,
  type NodeFacts,
  type ObstacleMap,
} from '@navmap/engine';

import {isDoor, isSet} from '../osm/vocabulary';
import {
  amend,
  headingFrom,
  otherEnd,
  type Draft,
  type Joint,
  type Segment,
} from './Draft';
import type {Ray} from './linesMet';
import {
  ALONG_DEG,
  clockwise,
  degreesApart,
  groundHeading,
  sectorOf,
} from './sectors';

const JUST_INSIDE_M = 1;

const drawnArms = ({segments}: Joint) => segments.filter(({isJump}) => !isJump);

/** A wall runs on over the mouth of a tunnel and under the end of a bridge, and stairs climb it. */
function isGapInWall(joint: Joint): boolean {
  const arms = drawnArms(joint);
  return (
    joint.node.barrier !== null ||
    joint.tags.barrier === 'entrance' ||
    joint.tags.barrier === 'no' ||
    arms.some(
      ({way, source: {tags}}) =>
        isFlight(way) ||
        way.tier !== arms[0].way.tier ||
        (isSet(tags.tunnel) && way.tier === 'ground'),
    )
  );
}

/** A wall that ends on a square's edge reaches across all of it that there is to walk on. */
function raysAcross(joint: Joint, rays: Ray[]): Ray[] {
  const edges = drawnArms(joint).filter(({source}) => source.isSurface);
  if (rays.length !== 1 || edges.length < 2) {
    return rays;
  }
  const [ray] = rays;
  const opposite = {...ray, heading: (ray.heading + 180) % 360};
  const isAlong = edges.some(
    edge => degreesApart(headingFrom(joint, edge), ray.heading) < ALONG_DEG,
  );
  return isAlong ? rays : [ray, opposite];
}

/** The edges of a hall that touches the next one only along a wall, which ends at the joint. That end is no gap. */
function hallBehind(joint: Joint, [ray, other]: Ray[]): Segment[] {
  const arms = drawnArms(joint);
  if (
    other ||
    ray?.line.barrier!.permission !== 'closed' ||
    arms.some(({source}) => !source.isSurface) ||
    isGapInWall(joint)
  ) {
    return [];
  }
  const along = (heading: number) =>
    arms.filter(
      arm => degreesApart(headingFrom(joint, arm), heading) < ALONG_DEG,
    );
  const shared = arms.filter(arm =>
    along(headingFrom(joint, arm)).some(({source}) => source !== arm.source),
  );
  return shared.length === 2 && along(ray.heading).length === 2
    ? arms.filter(({source}) => source === shared[0].source)
    : [];
}

function withKerb(node: NodeFacts, line: NodeFacts): Partial<NodeFacts> {
  return node.kerb === null || (node.kerb === kerbs[1] && line.kerb !== null)
    ? {kerb: line.kerb, kerbCm: line.kerbCm}
    : {};
}

/** Parts the ways on the two sides of a wall or a fence, and puts what is passed on any other barrier into its node. */
export function partAtWalls(draft: Draft, linesMet: Map<Joint, Ray[]>) {
  for (const [drawn, allRays] of linesMet) {
    for (const joint of draft.family(drawn)) {
      const arms = drawnArms(joint);
      const met = allRays.filter(
        ({line}) =>
          line.barrier && arms.some(({way}) => shareAFloor(way, line)),
      );
      const hall = hallBehind(joint, met);
      if (hall.length > 0) {
        draft.splitOff(joint, hall);
        continue;
      }
      const rays = raysAcross(joint, met).sort(clockwise);
      // A path that is drawn along a wall is on no known side of it.
      const runsAlong = arms.some(
        arm =>
          !arm.source.isSurface &&
          rays.some(
            ({heading}) =>
              degreesApart(heading, headingFrom(joint, arm)) < ALONG_DEG,
          ),
      );
      const sides = [
        ...groupBy(arms, arm =>
          sectorOf(groundHeading(joint, arm), rays),
        ).values(),
      ];
      if (rays.length < 2 || runsAlong || sides.length < 2) {
        continue;
      }
      const barriers = rays.map(({line}) => line.barrier!);
      // Where a gate and a fence meet, the fence may be what is in the way.
      const barrier =
        barriers.find(({permission}) => permission === 'closed') ?? barriers[0];
      if (barrier.barrier === null) {
        if (arms.some(({way}) => way.kind !== 'road')) {
          amend(joint, withKerb(joint.node, barrier));
        }
      } else if (isGapInWall(joint)) {
        // The square over a tunnel's mouth is behind the wall all the same.
        const isOverTunnel = (side: Segment[]) =>
          side.some(({way}) => way.tier === 'tunnel');
        const above = sides
          .filter(isOverTunnel)
          .flat()
          .filter(({source, way}) => source.isSurface && way.tier !== 'tunnel');
        if (above.length > 0 && joint.node.barrier === null) {
          draft.splitOff(joint, above);
        }
      } else if (barrier.permission === 'closed') {
        sides.slice(1).forEach(side => draft.splitOff(joint, side));
      } else {
        joint.node = barrier;
      }
    }
  }
}

/** 1 where a door may be used only inwards, and -1 only outwards. */
function doorDirection({tags: {entrance}}: Joint): number {
  return Number(entrance === 'entrance') - Number(entrance === 'exit');
}

/** What is known of a door holds for whoever goes through it, and not for whoever passes along its wall. */
export function partAtDoors(draft: Draft, obstacles: ObstacleMap) {
  for (const joint of draft.joints.slice()) {
    const {segments, tags} = joint;
    const hasHall = segments.some(
      ({way, source}) => source.isSurface && way.indoor,
    );
    if (segments.length < 2 || !(hasHall || isDoor(tags))) {
      continue;
    }
    const isInside = (arm: Segment) =>
      arm.way.indoor ||
      arm.isJump ||
      obstacles.buildingsAround(
        towards(joint, otherEnd(arm, joint), JUST_INSIDE_M),
      ).length > 0;
    const outside =
      obstacles.isOnWall(joint) && joint.floor >= 0
        ? segments.filter(arm => !isInside(arm))
        : [];
    const oneWay = doorDirection(joint);
    if (!isDoor(tags)) {
      // A hall and the square outside it are both drawn up to the wall between them.
      if (outside.length > 1 && outside.every(({source}) => source.isSurface)) {
        draft.splitOff(joint, outside);
      }
    } else if (outside.length > 1 || (outside.length > 0 && oneWay !== 0)) {
      const passing = draft.splitOff(joint, outside);
      passing.node = PLAIN_NODE;
      draft.connect(passing, joint, {
        ...PLAIN_WAY,
        floors: outside[0].way.floors.length === 1 ? outside[0].way.floors : [],
        oneWay,
      });
    } else if (oneWay < 0) {
      // The map does not show which way is out.
      amend(joint, {permission: 'closed'});
    }
  }
}
