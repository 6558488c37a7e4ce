// Streets and rails cut the ground around a joint into corners. Each corner is a vertex, and each way from one to the next a crossing.
import {wayAcross, type Crossing, type Way} from '@navmap/engine';

import {isJunction, type CrossingPlaces} from './crossings';
import {headingFrom, type Joint, type Segment} from './Draft';
import type {Ray} from './linesMet';
import {
  clockwise,
  degreesApart,
  follows,
  groundHeading,
  sectorOf,
} from './sectors';

/** Rails that leave a joint this close to a street run in it. */
const IN_STREET_DEG = 20;
const FORK_DEG = 100;

/** A street, or a line that is crossed, as it leaves the joint. */
interface Divider {
  heading: number;
  crossing: Crossing;
  /** 1 where it runs away from the joint, and -1 where it runs towards it. */
  direction: number;
  arm?: Segment;
}

export interface Corners {
  count: number;
  /** The corner at which one side of a street, or any other segment, ends. `side` is in the segment's own direction. */
  of(segment: Segment, side: number): number;
  crossings: {from: number; to: number; way: Way; heading: number}[];
}

const ONE_CORNER: Corners = {count: 1, of: () => 0, crossings: []};

function dividersAt(joint: Joint, rays: Ray[]): Divider[] {
  const arms = joint.segments.filter(({isJump}) => !isJump);
  const streets = arms
    .filter(({street}) => street)
    .map((arm): Divider => ({
      heading: headingFrom(joint, arm),
      crossing: arm.street!.crossing,
      direction: arm.from === joint ? 1 : -1,
      arm,
    }));
  const isFollowed = arms.some(arm => follows(joint, arm, rays));
  const lines: Divider[] = [];
  for (const {heading, direction, line} of isFollowed ? [] : rays) {
    const crossing = line.crossing!;
    const street = streets.find(
      each => degreesApart(each.heading, heading) < IN_STREET_DEG,
    );
    if (street && crossing.rails) {
      street.crossing = {...street.crossing, rails: crossing.rails};
    } else {
      lines.push({heading, crossing, direction});
    }
  }
  // Rails that end here, or were cut off at the map's edge, are crossed all the same.
  const [lone] = rays.length === 1 ? lines : [];
  const beyond = lone
    ? [
        {
          ...lone,
          heading: (lone.heading + 180) % 360,
          direction: -lone.direction,
        },
      ]
    : [];
  return [...streets, ...lines, ...beyond].sort(clockwise);
}

function wayOver(
  joint: Joint,
  divider: Divider,
  places: CrossingPlaces,
  joinsPaths = false,
): Way | null {
  const {arm, crossing, direction} = divider;
  const upTheArm = places.at(joint, arm);
  // Whoever follows a path straight over has no help from a crossing farther up the street.
  const place =
    joinsPaths && upTheArm?.passage.permission !== 'closed'
      ? places.at(joint)
      : upTheArm;
  const isDrawn =
    joint.segments.some(({way}) => way.kind !== 'road') &&
    joint.segments.length > 3;
  if (
    place
      ? place.passage.permission === 'closed'
      : arm?.street!.forbidsCrossing && !isDrawn
  ) {
    return null;
  }
  const way = wayAcross(
    {
      ...crossing,
      ...(arm && place?.onlyRails ? {rails: place.onlyRails} : place?.aids),
      atJunction: arm !== undefined && isJunction(joint),
      trafficFrom: crossing.trafficFrom * direction || 0,
    },
    (arm ?? joint.segments[0]).way.tier,
  );
  // Rails have no kerb that is not mapped.
  const kerb =
    way.kerb === null && place?.passage.kerb === 'unknown'
      ? null
      : (place?.passage.kerb ?? way.kerb);
  return {...way, ...place?.passage, kerb};
}

const isSameRoad = (a: Crossing, b: Crossing) =>
  a.name === b.name && a.traffic === b.traffic && a.rails === b.rails;

export function cornersAt(
  joint: Joint,
  rays: Ray[],
  places: CrossingPlaces,
): Corners {
  if (rays.length === 0 && joint.segments.every(({street}) => !street)) {
    return ONE_CORNER;
  }
  const dividers = dividersAt(joint, rays);
  if (joint.segments.length === 1 && dividers[0]?.arm) {
    // A street that just ends has two sides to the last. The map may only have been cut there.
    const [{arm, direction, heading}] = dividers;
    const way = wayOver(joint, dividers[0], places);
    return {
      count: 2,
      of: (_, side) => Number(side * direction > 0),
      crossings:
        arm && way ? [{from: 0, to: 1, way, heading: heading + 90}] : [],
    };
  }
  const count = dividers.length;
  if (count < 2) {
    return ONE_CORNER;
  }
  const before = (corner: number) => (corner + count - 1) % count;
  const crossed =
    count === 2 && isSameRoad(dividers[0].crossing, dividers[1].crossing)
      ? [dividers[0]]
      : dividers;
  const hasPath = (corner: number) =>
    joint.segments.some(
      segment =>
        !segment.street &&
        !segment.isJump &&
        segment.way.permission !== 'closed' &&
        sectorOf(groundHeading(joint, segment), dividers) === corner,
    );
  /** Beyond the tip of a median, where a street parts into two carriageways. */
  const leadsToPath = (corner: number, beyond: number) => {
    const [one, other] = [dividers[corner], dividers[(corner + 1) % count]];
    const isMedian =
      isSameRoad(one.crossing, other.crossing) &&
      one.crossing.trafficFrom * other.crossing.trafficFrom !== 0 &&
      degreesApart(one.heading, other.heading) < FORK_DEG;
    return hasPath(corner) || (isMedian && hasPath(beyond));
  };
  return {
    count,
    of(segment, side) {
      const own = dividers.findIndex(({arm}) => arm === segment);
      if (own < 0) {
        return sectorOf(
          segment.isJump ? 0 : groundHeading(joint, segment),
          dividers,
        );
      }
      return side * dividers[own].direction > 0 ? own : before(own);
    },
    crossings: crossed.flatMap((divider, to) => {
      const way = wayOver(
        joint,
        divider,
        places,
        count > 2 &&
          leadsToPath(before(to), before(before(to))) &&
          leadsToPath(to, (to + 1) % count),
      );
      return way
        ? {from: before(to), to, way, heading: divider.heading + 90}
        : [];
    }),
  };
}
