import {localPlane} from '@navmap/core';
import {
  buildLandmarks,
  byProfile,
  type CityRecords,
  groupVertices,
  type Network,
  ObstacleMap,
  priceGraph,
  RULES,
} from '@navmap/engine';

import type {OsmExtract, Tags} from '../osm/extract';
import {isLift} from '../osm/tagValues';
import {markCrossings} from './crossings';
import {Draft} from './Draft';
import {separateFloors} from './floors';
import {addLiftOutlines, type LiftOutline} from './lifts';
import {buildObstacles, buildTramTracks} from './obstacles';
import {packGraph} from './packGraph';
import {mayBeWay, readWay} from './readWay';
import {recordFinder} from './recordFinder';
import {pairSidewalks} from './sidewalks';
import {markLongSlopes} from './slopes';
import {addSquares, type Square} from './squares';
import {markStreetTracks} from './streetTracks';

/** A closed way is a loop, unless its tags make it a surface. */
const isSurface = (id: string, tags: Tags) =>
  id.startsWith('r') ||
  tags.area === 'yes' ||
  isLift(tags) ||
  (tags.area !== 'no' &&
    (!tags.highway || tags.highway === 'platform' || tags.indoor === 'area'));

/** Turns an extract into the walking network. All that is slow happens here, at import. */
export function buildNetwork(
  extract: OsmExtract,
  records: CityRecords,
): Network {
  const [west, south, east, north] = extract.bounds;
  const origin = {lat: (south + north) / 2, lng: (west + east) / 2};
  const recordAt = recordFinder(extract.nodes, records);
  const draft = new Draft(extract, localPlane(origin), recordAt);

  const squares: Square[] = [];
  const lifts: LiftOutline[] = [];
  const surfaces = new Set<string>();
  for (const area of extract.areas) {
    const {id, tags, outer} = area;
    const way =
      mayBeWay(tags) &&
      isSurface(id, tags) &&
      readWay(tags, true, recordAt(id, tags, outer[0]));
    if (way) {
      surfaces.add(id);
      if (way.kind === 'lift') {
        lifts.push({nodes: outer[0], way});
      } else {
        squares.push({area, way});
      }
    }
  }
  for (const {id, nodes, tags} of extract.ways) {
    const way =
      mayBeWay(tags) &&
      !surfaces.has(`w${id}`) &&
      readWay(tags, false, recordAt(`w${id}`, tags, nodes));
    if (way) {
      draft.addLine(nodes, way);
    }
  }

  const obstacles = buildObstacles(extract, draft);
  const obstacleMap = new ObstacleMap(obstacles);
  markLongSlopes(draft);
  pairSidewalks(draft, obstacleMap);
  addSquares(draft, squares, obstacleMap);
  addLiftOutlines(draft, lifts);
  separateFloors(draft, new Set(squares.map(({way}) => way)));
  markCrossings(draft, extract);
  const tramTracks = buildTramTracks(extract, draft);
  markStreetTracks(draft, new ObstacleMap(tramTracks));

  const graph = packGraph(draft);
  const prices = byProfile(profile => priceGraph(graph, RULES[profile]));
  return {
    ...graph,
    origin,
    obstacles,
    tramTracks,
    pieceOf: groupVertices(graph, new Uint8Array(graph.edgeWay.length).fill(1)),
    prices,
    landmarks: byProfile(profile =>
      buildLandmarks(graph, RULES[profile], prices[profile]),
    ),
  };
}
