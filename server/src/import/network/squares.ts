import {
  between,
  indexByBox,
  isFlight,
  meetingFraction,
  metresBetween,
  metresBetweenLines,
  nearestFloor,
  type ObstacleMap,
  rayCrosses,
  searchAround,
  sideOf,
  type Way,
} from '@navmap/engine';

import type {OsmArea} from '../osm/extract';
import {otherEnd, type Draft, type Joint} from './Draft';
import {isDoorOnLanding} from './landings';

/** The work grows with the cube of this. Past it, lines are drawn between neighbours only. */
const MOST_CORNERS_FOR_ALL_PAIRS = 160;
const NEIGHBOURS_IN_A_LARGE_SQUARE = 24;
/** A line across is worth having where the way round is this much longer. */
const WORTHWHILE_DETOUR = 1.08;
const STAIRS_CLEARANCE_M = 0.75;
const END_M = 1;

export interface Square {
  area: OsmArea;
  way: Way;
}

interface Corner {
  joint: Joint;
  before: Joint;
  after: Joint;
  /** Another way or a door meets the square here. */
  isPortal: boolean;
}

/** Without the closing node, and turning so that the square lies to the left. */
function ringOf(draft: Draft, nodes: number[], isHole: boolean): Joint[] {
  const ring = nodes.slice(1).map(node => draft.jointAt(node));
  const twiceArea = ring.reduce(
    (sum, joint, i) =>
      sum + sideOf(ring[0], joint, ring[(i + 1) % ring.length]),
    0,
  );
  return twiceArea > 0 === isHole ? ring.reverse() : ring;
}

const juts = ({before, joint, after}: Corner) =>
  sideOf(after, before, joint) < 0;

/** Whether a line from the corner to the joint sets out into the square, and is one that a shortest walk could use. */
function opensTowards(corner: Corner, to: Joint): boolean {
  const leftOfBefore = sideOf(to, corner.before, corner.joint) > 0;
  const leftOfAfter = sideOf(to, corner.joint, corner.after) > 0;
  if (!corner.isPortal) {
    return leftOfBefore !== leftOfAfter;
  }
  return juts(corner)
    ? leftOfBefore || leftOfAfter
    : leftOfBefore && leftOfAfter;
}

/** The shortest walks between a square's corners, as lines are added. */
class Walks {
  private readonly metres: Float32Array;

  constructor(private readonly size: number) {
    this.metres = new Float32Array(size * size).fill(Infinity);
    for (let i = 0; i < size; i++) {
      this.metres[i * size + i] = 0;
    }
  }

  between(a: number, b: number) {
    return this.metres[a * this.size + b];
  }

  add(a: number, b: number, lengthM: number) {
    const {metres, size} = this;
    for (let i = 0; i < size; i++) {
      const viaA = metres[i * size + a] + lengthM;
      if (viaA < metres[i * size + b]) {
        for (let j = 0; j < size; j++) {
          const total = viaA + metres[b * size + j];
          if (total < metres[i * size + j]) {
            metres[i * size + j] = metres[j * size + i] = total;
          }
        }
      }
    }
  }
}

function crossSquare(
  draft: Draft,
  {area, way}: Square,
  isClear: (from: Joint, to: Joint) => boolean,
) {
  const outline = [
    ...area.outer.map(nodes => ringOf(draft, nodes, false)),
    ...area.inner.map(nodes => ringOf(draft, nodes, true)),
  ].flatMap(ring =>
    ring.map((joint, i): Corner => ({
      joint,
      before: ring[(i + ring.length - 1) % ring.length],
      after: ring[(i + 1) % ring.length],
      isPortal:
        joint.point.barrier !== null ||
        joint.point.record !== null ||
        joint.segments.some(segment => segment.way !== way),
    })),
  );
  const corners = outline.filter(corner => corner.isPortal || juts(corner));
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
      isWithin(from, to) &&
      isClear(from, to)
    ) {
      walks.add(a, b, lengthM);
      connectOnce(draft, from, to, way);
    }
  }
}

/** Where a mapped line already joins the two, it knows better than the square: it may be stairs. */
function connectOnce(draft: Draft, from: Joint, to: Joint, way: Way) {
  const isMapped = from.segments.some(
    segment => otherEnd(segment, from) === to && segment.way.kind !== 'square',
  );
  if (from !== to && !isMapped) {
    draft.connect(from, to, way);
  }
}

/** Makes each square walkable round its edge, and straight across where nothing stands in the way. */
export function addSquares(
  draft: Draft,
  drawn: Square[],
  obstacles: ObstacleMap,
) {
  const raisedDoors = new Set(draft.joints.filter(isDoorOnLanding));
  const atOwnHeight = (ring: number[]) => {
    const nodes = ring
      .slice(1)
      .filter(node => !raisedDoors.has(draft.find(node)!));
    return [nodes[nodes.length - 1], ...nodes];
  };
  const squares = drawn.map(({area, way}) => ({
    way,
    area: {
      ...area,
      outer: area.outer.map(atOwnHeight),
      inner: area.inner.map(atOwnHeight),
    },
  }));
  for (const {area, way} of squares) {
    for (const ring of [...area.outer, ...area.inner]) {
      for (let i = 1; i < ring.length; i++) {
        connectOnce(
          draft,
          draft.jointAt(ring[i - 1]),
          draft.jointAt(ring[i]),
          way,
        );
      }
    }
  }
  const flights = draft.segments.filter(({way}) => isFlight(way));
  const flightBoxes = indexByBox(flights, ({from, to}) => [from, to]);

  for (const square of squares) {
    const floor = nearestFloor(square.way, 0);
    crossSquare(draft, square, (from, to) => {
      const trim = Math.min(0.5, END_M / metresBetween(from, to));
      const start = between(from, to, trim);
      const end = between(to, from, trim);
      const meetsStairs = searchAround(
        flightBoxes,
        from,
        to,
        STAIRS_CLEARANCE_M,
      ).some(index => {
        const flight = flights[index];
        return (
          flight.way !== square.way &&
          metresBetweenLines(start, end, flight.from, flight.to) <
            STAIRS_CLEARANCE_M
        );
      });
      const isUnderRoof = square.way.indoor || floor > 0;
      const buildings = isUnderRoof ? obstacles.buildingsAround(start) : [];
      return (
        !meetsStairs &&
        !obstacles.blocker(from, to, floor, {buildings, withinM: 0})
      );
    });
  }
}
