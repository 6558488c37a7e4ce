import {localPlane} from '@navmap/core';
import {
  isStreet,
  ObstacleMap,
  shareAFloor,
  type Network,
  type Way,
} from '@navmap/engine';

import type {OsmExtract, Tags} from '../osm/extract';
import {isLift, levelsOf} from '../osm/vocabulary';
import {addLinesAcross} from './acrossSquares';
import {CrossingPlaces} from './crossings';
import {packDoors} from './doors';
import {Draft, type Joint} from './Draft';
import {separateFloors} from './floors';
import {findLinesMet, type Ray} from './linesMet';
import {buildObstacles, buildTramTracks} from './obstacles';
import {packGraph} from './packGraph';
import {named, readStreet} from './readStreet';
import {mayBeWay, nameOf, readWay} from './readWay';
import {remembered} from './remembered';
import {describeSides} from './sidewalks';
import {markSustainedSlopes} from './slopes';
import {addOutlines, clippedEdges, type Surface} from './squares';
import {
  findSteppedAreas,
  markStairsUnderfoot,
  SteppedGround,
} from './steppedAreas';
import {markStreetTracks} from './streetTracks';
import {partAtDoors, partAtWalls} from './walls';

const NO_RAYS: Ray[] = [];

/** A closed way is a loop, unless its tags make it a surface. */
const isSurface = (id: string, tags: Tags) =>
  id.startsWith('r') ||
  tags.area === 'yes' ||
  isLift(tags) ||
  (tags.area !== 'no' &&
    (!tags.highway || tags.highway === 'platform' || tags.indoor === 'area'));

/** A corridor that is drawn once for several floors does not lead from one to another. */
function onEachFloor(way: Way | null, tags: Tags): Way[] {
  const isRepeated =
    (way?.kind === 'path' || way?.kind === 'square') &&
    !way.slopes &&
    (tags.repeat_on ? levelsOf({level: tags.level}).length < 2 : !tags.highway);
  if (isRepeated && way.floors.length > 1) {
    return way.floors.map(floor => ({...way, floors: [floor]}));
  }
  return way ? [way] : [];
}

function drawWays(draft: Draft, extract: OsmExtract): Surface[] {
  const surfaces: Surface[] = [];
  const areaIds = new Set<string>();
  for (const area of extract.areas) {
    const {id, tags} = area;
    if (mayBeWay(tags) && isSurface(id, tags)) {
      areaIds.add(id);
      for (const way of isLift(tags)
        ? []
        : onEachFloor(readWay(tags, true), tags)) {
        surfaces.push({area, way});
      }
    }
  }
  const linesOf = remembered(tags =>
    onEachFloor(readWay(tags, tags.area === 'yes'), tags).map(way => ({
      way,
      street: isStreet(way) ? readStreet(tags, way) : null,
    })),
  );
  const squaresLast = extract.ways
    .filter(({tags}) => mayBeWay(tags))
    .sort(
      (a, b) => Number(a.tags.area === 'yes') - Number(b.tags.area === 'yes'),
    );
  for (const {id, nodes, tags} of squaresLast) {
    if (!(nodes[0] === nodes.at(-1) && areaIds.has(`w${id}`))) {
      for (const {way, street} of linesOf(tags)) {
        const name = nameOf(tags);
        const own = {...way, name};
        const source = {osmId: id, tags, isSurface: false};
        for (const line of way.kind === 'square'
          ? clippedEdges(draft, nodes)
          : [nodes]) {
          draft.addLine(line, own, source, street && named(street, name));
        }
      }
    }
  }
  for (const [node, tags] of extract.nodes.tags) {
    if (isLift(tags)) {
      draft.lifts.push(draft.jointAt(node));
    }
  }
  return surfaces;
}

/** The roads and rails that are crossed at each joint, on its own floor. */
function crossedLines(draft: Draft, linesMet: Map<Joint, Ray[]>) {
  const crossed = new Map<Joint, Ray[]>();
  for (const [drawn, rays] of linesMet) {
    for (const joint of draft.family(drawn)) {
      crossed.set(
        joint,
        rays.filter(
          ({line}) =>
            line.crossing &&
            joint.segments.some(
              ({way, isJump}) =>
                !isJump && (way.floors.length === 0 || shareAFloor(way, line)),
            ),
        ),
      );
    }
  }
  return (joint: Joint) => crossed.get(joint) ?? NO_RAYS;
}

export function draftNetwork(extract: OsmExtract) {
  const [west, south, east, north] = extract.bounds;
  const origin = {lat: (south + north) / 2, lng: (west + east) / 2};
  const draft = new Draft(extract.nodes, localPlane(origin));
  const surfaces = drawWays(draft, extract);

  const steppedAreas = findSteppedAreas(extract, draft);
  const steps = new SteppedGround(steppedAreas);
  const obstacles = buildObstacles(extract, draft, steppedAreas);
  const obstacleMap = new ObstacleMap(obstacles);
  const tramTracks = buildTramTracks(extract, draft);

  describeSides(draft, obstacleMap);
  markStreetTracks(draft, new ObstacleMap(tramTracks));
  const squares = addOutlines(draft, surfaces);
  markStairsUnderfoot(draft, steps);
  addLinesAcross(draft, squares, obstacleMap, steps);
  markSustainedSlopes(draft);
  const linesMet = findLinesMet(draft, extract);

  separateFloors(draft, extract);
  partAtWalls(draft, linesMet);
  partAtDoors(draft, obstacleMap);
  return {draft, linesMet, origin, obstacles, tramTracks};
}

export function packNetwork(drafted: ReturnType<typeof draftNetwork>): Network {
  const {draft, linesMet, origin, obstacles, tramTracks} = drafted;
  const raysAt = crossedLines(draft, linesMet);
  const graph = packGraph(draft, raysAt, new CrossingPlaces(draft, raysAt));
  return {...graph, origin, doors: packDoors(draft), obstacles, tramTracks};
}

/** Turns an extract into the walking network. It records facts, and judges none of them. */
export const buildNetwork = (extract: OsmExtract) =>
  packNetwork(draftNetwork(extract));
