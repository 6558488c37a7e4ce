import {floorSpan, indexByBox, type Obstacles, type XY} from '@navmap/engine';

import {MISSING_NODE, type OsmExtract, type Tags} from '../osm/extract';
import {levelsOf} from '../osm/tagValues';
import type {Draft} from './Draft';
import {isSet, kerbOf, oneOf, tierOf} from './readTags';

/** Long lines are indexed in pieces, so that a river's box does not cover the city. */
const SIDES_PER_PIECE = 12;

const isOpenSided = oneOf('roof carport canopy bridge');
const isPermeable = oneOf('no bollard block entrance');
const isWatercourse = oneOf('river stream canal ditch drain riverbank dock');
const isDrop = oneOf('water cliff');
export const isRailway = oneOf('rail light_rail subway narrow_gauge funicular');

const hasWalls = (tags: Tags) =>
  isSet(tags.building) &&
  !isOpenSided(tags.building) &&
  tags.wall !== 'no' &&
  tierOf(tags) !== 'tunnel' &&
  !(Number(tags['building:min_level'] ?? tags.min_height) > 0);

const isImpassableLine = (tags: Tags) =>
  (tags.barrier !== undefined &&
    !isPermeable(tags.barrier) &&
    kerbOf(tags) !== 'low') ||
  (isWatercourse(tags.waterway) && tags.intermittent !== 'yes') ||
  isDrop(tags.natural) ||
  isRailway(tags.railway) ||
  tags.amenity === 'fountain' ||
  tags.indoor === 'room' ||
  tags.indoor === 'wall';

function floorsBlockedBy(tags: Tags): number[] {
  // Open water is tagged with a layer below its bridges, and is in the way all the same.
  const isOpenWater =
    (tags.waterway ?? tags.natural) !== undefined && !isSet(tags.tunnel);
  return floorSpan({
    floors: levelsOf(tags),
    tier: isOpenWater ? 'ground' : tierOf(tags),
  });
}

interface Shape {
  isBuilding: boolean;
  floors: number[];
  lines: number[][];
}

function* pieces(line: number[], tags: Tags): Generator<Shape> {
  const floors = floorsBlockedBy(tags);
  for (let i = 0; i < line.length - 1; i += SIDES_PER_PIECE) {
    const piece = line.slice(i, i + SIDES_PER_PIECE + 1);
    if (piece.some(node => node !== MISSING_NODE)) {
      yield {isBuilding: false, floors, lines: [piece]};
    }
  }
}

function* shapesOf({ways, areas}: OsmExtract): Generator<Shape> {
  for (const {id, outer, inner, tags} of areas) {
    if (hasWalls(tags)) {
      yield {
        isBuilding: true,
        floors: [0, Infinity],
        lines: [...outer, ...inner],
      };
    } else if (id.startsWith('r') && isImpassableLine(tags)) {
      for (const ring of [...outer, ...inner]) {
        yield* pieces(ring, tags);
      }
    }
  }
  for (const {nodes, tags} of ways) {
    // A building that was clipped is no longer an outline, but its walls still stand.
    const isClippedBuilding = nodes.includes(MISSING_NODE) && hasWalls(tags);
    if (
      isClippedBuilding ||
      (!isSet(tags.building) && isImpassableLine(tags))
    ) {
      yield* pieces(nodes, tags);
    }
  }
}

function packShapes(shapes: Shape[], draft: Draft): Obstacles {
  const firstSide = new Uint32Array(shapes.length + 1);
  const sides: number[] = [];
  const boxes = indexByBox(shapes, ({lines}, index) => {
    const corners: XY[] = [];
    for (const line of lines) {
      let last: XY | null = null;
      for (const node of line) {
        const corner = node === MISSING_NODE ? null : draft.positionOf(node);
        if (corner) {
          corners.push(corner);
        }
        if (last && corner) {
          sides.push(last.x, last.y, corner.x, corner.y);
        }
        last = corner;
      }
    }
    firstSide[index + 1] = sides.length / 4;
    return corners;
  });
  return {
    boxes: boxes.data as ArrayBuffer,
    isBuilding: new Uint8Array(shapes.map(shape => Number(shape.isBuilding))),
    lowestFloor: new Float32Array(shapes.map(shape => shape.floors[0])),
    highestFloor: new Float32Array(shapes.map(shape => shape.floors[1])),
    firstSide,
    sides: new Float32Array(sides),
  };
}

export const buildObstacles = (extract: OsmExtract, draft: Draft) =>
  packShapes([...shapesOf(extract)], draft);

export const buildTramTracks = ({ways}: OsmExtract, draft: Draft) =>
  packShapes(
    ways
      .filter(({tags}) => tags.railway === 'tram')
      .flatMap(({nodes, tags}) => [...pieces(nodes, tags)]),
    draft,
  );
