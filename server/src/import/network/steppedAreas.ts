import {
  between,
  BoxIndex,
  boxOf,
  isFlight,
  leftOf,
  meetingFraction,
  metresBetween,
  PLAIN_WAY,
  ringsContain,
  shareAFloor,
  towards,
  type Way,
  type XY,
} from '@navmap/engine';

import type {OsmExtract} from '../osm/extract';
import {isSteppedArea, levelsOf, tierOf} from '../osm/vocabulary';
import type {Draft, Segment} from './Draft';

/** Stairs that give no width are taken to be this wide. */
const USUAL_WIDTH_M = 1.5;
/** What passes the very foot or head of a flight is not on it. */
const END_M = 0.3;
/** An outline is judged by the ground just inside it. */
const INSIDE_M = 0.1;
const SHORTEST_FLIGHT_M = 0.25;

/** The ground that a flight of steps covers. */
export interface SteppedArea {
  ring: XY[];
  way: Way;
  /** It reaches well beyond a drawn line, or has none. */
  isWide: boolean;
  /** Null where it is drawn as an outline. */
  middle: [XY, XY] | null;
}

function areaUnder({from, to, way}: Segment): SteppedArea {
  const widthM = Math.max(way.widthM ?? 0, USUAL_WIDTH_M);
  const endM = Math.min(END_M, metresBetween(from, to) / 4);
  const [a, b] = [towards(from, to, endM), towards(to, from, endM)];
  const corner = (end: XY, hand: number) =>
    leftOf(end, from, to, (hand * widthM) / 2);
  const first = corner(a, 1);
  return {
    ring: [first, corner(b, 1), corner(b, -1), corner(a, -1), first],
    way,
    isWide: widthM > USUAL_WIDTH_M,
    middle: [a, b],
  };
}

export function findSteppedAreas(
  {areas}: OsmExtract,
  draft: Draft,
): SteppedArea[] {
  const outlined = areas
    .filter(({tags}) => isSteppedArea(tags))
    .flatMap(({outer, tags}) =>
      outer.map(nodes => ({
        ring: nodes.map(node => draft.positionOf(node)),
        way: {
          ...PLAIN_WAY,
          kind: 'stairs' as const,
          tier: tierOf(tags),
          floors: levelsOf(tags),
        },
        isWide: true,
        middle: null,
      })),
    );
  const drawn = draft.segments
    .filter(
      ({way, source, isJump}) => isFlight(way) && !source.isSurface && !isJump,
    )
    .map(areaUnder);
  return [...outlined, ...drawn];
}

/** A flight between floors may pass under a hall's edge, or over it. */
const isLevelWith = ({middle, way}: SteppedArea) =>
  !middle || way.floors.length < 2;

export class SteppedGround {
  private readonly index: BoxIndex<SteppedArea>;

  constructor(areas: SteppedArea[]) {
    this.index = new BoxIndex(areas, ({ring}) => boxOf(ring));
  }

  /** The first and the last fraction of the line from a to b that lie on steps. */
  spanOn(
    a: XY,
    b: XY,
    way: Way,
    counts: (area: SteppedArea) => boolean = () => true,
  ): [number, number] | null {
    let [first, last] = [1, 0];
    for (const area of this.index.along(a, b)) {
      if (counts(area) && shareAFloor(area.way, way)) {
        const {ring} = area;
        const fractions = [
          ...ring.slice(1).map((end, i) => meetingFraction(a, b, ring[i], end)),
          ringsContain([ring], a) ? 0 : -1,
          ringsContain([ring], b) ? 1 : -1,
        ].filter(fraction => fraction >= 0);
        first = Math.min(first, ...fractions);
        last = Math.max(last, ...fractions);
      }
    }
    return last > first ? [first, last] : null;
  }
}

function spanOnEdge(ground: SteppedGround, {from, to, way}: Segment) {
  const [a, b] = [from, to].map(end => leftOf(end, from, to, INSIDE_M));
  const span = ground.spanOn(a, b, way, isLevelWith);
  const isSurelyMet = ({isWide, middle}: SteppedArea) =>
    isWide || meetingFraction(a, b, ...middle!) >= 0;
  // A flight that ends on the edge at a slant reaches over it only by a corner of its guessed width.
  return span &&
    (span[1] - span[0]) * metresBetween(a, b) < USUAL_WIDTH_M - INSIDE_M
    ? ground.spanOn(a, b, way, area => isSurelyMet(area) && isLevelWith(area))
    : span;
}

/** Whatever part of a square's edge, or of a path, runs over steps is stairs itself. */
export function markStairsUnderfoot(draft: Draft, ground: SteppedGround) {
  for (const segment of draft.segments.slice()) {
    const {from, to, way, source} = segment;
    if (isFlight(way) || way.kind === 'road' || way.kind === 'lift') {
      continue;
    }
    // A ramp is often drawn through the outline of the steps that it climbs beside.
    const isRamp = way.slopes || way.wheelchair === 'yes';
    const span = source.isSurface
      ? spanOnEdge(ground, segment)
      : ground.spanOn(from, to, way, area => !area.middle && !isRamp);
    const lengthM = metresBetween(from, to);
    if (span && (span[1] - span[0]) * lengthM >= SHORTEST_FLIGHT_M) {
      const flight =
        span[0] * lengthM > END_M
          ? draft.cut(segment, between(from, to, span[0]))
          : segment;
      if ((1 - span[1]) * lengthM > END_M) {
        draft.cut(flight, between(from, to, span[1]));
      }
      flight.way = {...way, kind: 'stairs'};
    }
  }
}
