import {
  bearingBetween,
  between,
  meetingFraction,
  metresBetween,
  nearestFloor,
  rayCrosses,
  sideOf,
  towards,
  type ObstacleMap,
} from '@navmap/engine';

import {isLift} from '../osm/vocabulary';
import {headingFrom, type Draft, type Joint} from './Draft';
import {findLooseEnds} from './looseEnds';
import {degreesApart} from './sectors';
import {connectOnce, type Square} from './squares';
import type {SteppedGround} from './steppedAreas';
import {Walks} from './Walks';

/** The work grows with the cube of this. Past it, lines are drawn between neighbours only. */
const MOST_CORNERS_FOR_ALL_PAIRS = 160;
const NEIGHBOURS_IN_A_LARGE_SQUARE = 24;
/** A line across is worth having where the way round is this much longer. */
const WORTHWHILE_DETOUR = 1.08;

/** A joint within the square, and not on its outline, is its own neighbour. */
interface Corner {
  joint: Joint;
  before: Joint;
  after: Joint;
  /** Another way or a door meets the square here. */
  isPortal: boolean;
}

const juts = ({before, joint, after}: Corner) =>
  sideOf(after, before, joint) < 0;

/** Whether a line from the corner to the joint sets out into the square, and is one that a shortest walk could use. */
function opensTowards(corner: Corner, to: Joint): boolean {
  if (corner.before === corner.joint) {
    return true;
  }
  const leftOfBefore = sideOf(to, corner.before, corner.joint) > 0;
  const leftOfAfter = sideOf(to, corner.joint, corner.after) > 0;
  if (!corner.isPortal) {
    return leftOfBefore !== leftOfAfter;
  }
  return juts(corner)
    ? leftOfBefore || leftOfAfter
    : leftOfBefore && leftOfAfter;
}

/** A line down a street's middle would be on neither side of it. */
const followsStreet = (from: Joint, to: Joint) =>
  from.segments.some(
    arm =>
      arm.street &&
      degreesApart(headingFrom(from, arm), bearingBetween(from, to)) < 1,
  );

function crossSquare(
  draft: Draft,
  square: Square,
  looseEnds: Joint[],
  isClear: (from: Joint, to: Joint) => boolean,
) {
  const outline = square.rings.flatMap(ring =>
    ring.map((joint, i): Corner => ({
      joint,
      before: ring[(i + ring.length - 1) % ring.length],
      after: ring[(i + 1) % ring.length],
      isPortal:
        joint.node.barrier !== null ||
        isLift(joint.tags) ||
        joint.segments.some(({source}) => source !== square.source),
    })),
  );
  const corners = [
    ...outline.filter(corner => corner.isPortal || juts(corner)),
    ...looseEnds.map(joint => ({
      joint,
      before: joint,
      after: joint,
      isPortal: true,
    })),
  ];
  const isWithin = (from: Joint, to: Joint) => {
    const middle = between(from, to, 0.5);
    let isInside = false;
    for (const {joint, after} of outline) {
      const meets = meetingFraction(from, to, joint, after);
      if (meets > 1e-6 && meets < 1 - 1e-6) {
        return false;
      }
      isInside = isInside !== rayCrosses(middle, joint, after);
    }
    return isInside;
  };

  const isLarge = corners.length > MOST_CORNERS_FOR_ALL_PAIRS;
  const lines = corners.flatMap((from, a) => {
    const open = corners
      .map((to, b) => ({a, b, lengthM: metresBetween(from.joint, to.joint)}))
      .filter(
        ({b}) =>
          b > a &&
          opensTowards(from, corners[b].joint) &&
          opensTowards(corners[b], from.joint),
      );
    return isLarge
      ? open
          .sort((p, q) => p.lengthM - q.lengthM)
          .slice(0, NEIGHBOURS_IN_A_LARGE_SQUARE)
      : open;
  });
  const walks = new Walks(corners.length);
  for (const {a, b, lengthM} of lines.sort((p, q) => p.lengthM - q.lengthM)) {
    const from = corners[a].joint;
    const to = corners[b].joint;
    if (
      walks.between(a, b) > lengthM * WORTHWHILE_DETOUR &&
      !followsStreet(from, to) &&
      isWithin(from, to) &&
      isClear(from, to)
    ) {
      walks.add(a, b, lengthM);
      connectOnce(draft, from, to, square);
    }
  }
}

/** Lets each square be walked straight across where nothing stands in the way. */
export function addLinesAcross(
  draft: Draft,
  squares: Square[],
  obstacles: ObstacleMap,
  steps: SteppedGround,
) {
  const looseEnds = findLooseEnds(draft, squares);
  for (const [i, square] of squares.entries()) {
    const {way} = square;
    const floor = nearestFloor(way, 0);
    const isUnderRoof = way.indoor || floor !== 0;
    crossSquare(draft, square, looseEnds[i], (from, to) => {
      const home = isUnderRoof
        ? obstacles.buildingsAround(towards(from, between(from, to, 0.5), 1))
        : [];
      return (
        !steps.spanOn(from, to, way, area => area.way !== way) &&
        !obstacles.blocker(from, to, floor, {from: home, withinM: 0})
      );
    });
  }
}
