import {Shape, floorSpan, type Obstacles, type XY} from '@navmap/engine';

import {MISSING_NODE, type OsmExtract, type Tags} from '../osm/extract';
import {
  isRailway,
  isSet,
  kerbOf,
  levelsOf,
  lineBarrierOf,
  oneOf,
  tierOf,
} from '../osm/vocabulary';
import type {Draft} from './Draft';
import type {SteppedArea} from './steppedAreas';

/** Long lines are indexed in pieces, so that a river's box does not cover the city. */
const SIDES_PER_PIECE = 12;

const isOpenSided = oneOf('roof carport canopy bridge');
const isPermeable = oneOf('bollard block');
const isWatercourse = oneOf('river stream canal ditch drain riverbank dock');
const isNoGround = oneOf('water coastline wetland mud');
const isPoorGround = oneOf('sand beach scrub construction flowerbed');

const hasWalls = (tags: Tags) =>
  isSet(tags.building) &&
  !isOpenSided(tags.building) &&
  tags.wall !== 'no' &&
  tierOf(tags) !== 'tunnel' &&
  !(Number(tags['building:min_level'] ?? tags.min_height) > 0);

const isRoom = (tags: Tags) =>
  tags.indoor === 'room' && tags.room !== 'corridor' && !tags.highway;

const isWalledOff = (tags: Tags) =>
  !isPermeable(lineBarrierOf(tags) ?? 'bollard') ||
  (tags.barrier !== undefined && (kerbOf(tags).kerb ?? 'low') !== 'low') ||
  isWatercourse(tags.waterway) ||
  isNoGround(tags.natural) ||
  isRailway(tags.railway) ||
  tags.amenity === 'fountain';

const isImpassableLine = (tags: Tags) =>
  isWalledOff(tags) || isPoorGround(tags.natural ?? tags.landuse);

function shapeOf(tags: Tags): number {
  if (
    !tags.barrier &&
    (tags.natural === 'water' || tags.waterway === 'riverbank')
  ) {
    return Shape.bank;
  }
  return isWalledOff(tags) || isSet(tags.building) ? Shape.line : Shape.edge;
}

function floorsBlockedBy(tags: Tags): number[] {
  // Open water is tagged with a layer below its bridges, and is in the way all the same.
  const isOpenWater =
    (tags.waterway ?? tags.natural) !== undefined && !isSet(tags.tunnel);
  return floorSpan({
    floors: levelsOf(tags),
    tier: isOpenWater ? 'ground' : tierOf(tags),
  });
}

class ShapeList {
  private readonly kind: number[] = [];
  private readonly lowest: number[] = [];
  private readonly highest: number[] = [];
  private readonly firstSide = [0];
  private readonly sides: number[] = [];

  constructor(private readonly draft: Draft) {}

  /** A line is broken where a corner is null. */
  add(lines: (XY | null)[][], [low, high]: number[], kind: number) {
    for (const line of lines) {
      line.forEach((b, at) => {
        const a = line[at - 1];
        if (a && b) {
          this.sides.push(a.x, a.y, b.x, b.y);
        }
      });
    }
    if (this.sides.length / 4 > this.firstSide.at(-1)!) {
      this.firstSide.push(this.sides.length / 4);
      this.kind.push(kind);
      this.lowest.push(low);
      this.highest.push(high);
    }
  }

  cornersOf = (nodes: number[]) =>
    nodes.map(node =>
      node === MISSING_NODE ? null : this.draft.positionOf(node),
    );

  addLine(nodes: number[], tags: Tags) {
    const floors = floorsBlockedBy(tags);
    const kind = shapeOf(tags);
    for (let i = 0; i < nodes.length - 1; i += SIDES_PER_PIECE) {
      const piece = nodes.slice(i, i + SIDES_PER_PIECE + 1);
      this.add([this.cornersOf(piece)], floors, kind);
    }
  }

  pack(): Obstacles {
    return {
      kind: new Uint8Array(this.kind),
      lowestFloor: new Float32Array(this.lowest),
      highestFloor: new Float32Array(this.highest),
      firstSide: new Uint32Array(this.firstSide),
      sides: new Float32Array(this.sides),
    };
  }
}

/** What is left of the multipolygons that the extract's edge has cut open, as it does most rivers. */
function clippedRings({ways, areas, relations}: OsmExtract) {
  const whole = new Set(
    areas.filter(({id}) => id[0] === 'r').map(({id}) => id),
  );
  const tagsOfMember = new Map(
    relations
      .filter(
        ({id, tags}) =>
          tags.type === 'multipolygon' &&
          !whole.has(`r${id}`) &&
          (hasWalls(tags) || isImpassableLine(tags)),
      )
      .flatMap(({members, tags}) =>
        members
          .filter(({type}) => type === 'way')
          .map(({id}) => [id, tags] as const),
      ),
  );
  return ways
    .filter(({id}) => tagsOfMember.has(id))
    .map(({id, nodes}) => ({nodes, tags: tagsOfMember.get(id)!}));
}

export function buildObstacles(
  extract: OsmExtract,
  draft: Draft,
  steps: SteppedArea[],
): Obstacles {
  const {ways, areas} = extract;
  const shapes = new ShapeList(draft);
  clippedRings(extract).forEach(({nodes, tags}) => shapes.addLine(nodes, tags));
  for (const {id, outer, inner, tags} of areas) {
    const rings = () => [...outer, ...inner].map(shapes.cornersOf);
    if (hasWalls(tags)) {
      shapes.add(rings(), [0, Infinity], Shape.building);
    } else if (isRoom(tags)) {
      shapes.add(rings(), floorsBlockedBy(tags), Shape.room);
    } else if (id.startsWith('r') && isImpassableLine(tags)) {
      [...outer, ...inner].forEach(ring => shapes.addLine(ring, tags));
    }
  }
  for (const {nodes, tags} of ways) {
    // A building that was clipped is no longer an outline, but its walls still stand.
    const standsOpen = isSet(tags.building)
      ? nodes.includes(MISSING_NODE) && hasWalls(tags)
      : isImpassableLine(tags);
    if (standsOpen) {
      shapes.addLine(nodes, tags);
    }
  }
  for (const {ring, way} of steps.filter(({isWide}) => isWide)) {
    shapes.add([ring], floorSpan(way), Shape.line);
  }
  return shapes.pack();
}

export function buildTramTracks({ways}: OsmExtract, draft: Draft): Obstacles {
  const shapes = new ShapeList(draft);
  for (const {nodes, tags} of ways) {
    if (tags.railway === 'tram') {
      shapes.addLine(nodes, tags);
    }
  }
  return shapes.pack();
}
