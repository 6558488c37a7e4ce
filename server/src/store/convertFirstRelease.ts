// Release 0.1.0 stored what it had built, in V8's own encoding, and kept no source files. This turns that into what
// an import builds today. Its walking network is drawn back into map elements, so that today's builder judges it.
import {buffer} from 'node:stream/consumers';
import {deserialize} from 'node:v8';

import {type LatLng, localPlane} from '@navmap/core';
import {type CityRecords, DamagedPackError} from '@navmap/engine';

import {buildNetwork} from '../import/network/buildNetwork';
import type {OsmCity} from '../import/osm/buildOsmCity';
import type {OsmExtract, Tags} from '../import/osm/extract';
import {zoneAndCountry} from '../import/osm/zoneAndCountry';
import {copyOf, type TeamRecords} from '../import/team/teamRecords';
import type {Timetable} from '../transit/timetable';
import type {CityMap} from './parts';

export const FIRST_FORMAT = 1;

export const NEEDS_FRESH_IMPORT = {
  map: 'The map was converted from navmap 0.1.0, which kept no map file. Import the map again for what that release did not store: houses, streets, stops and road crossings; the floors, hours, phone numbers and other names of places; kinds of door; indoor halls, kerb heights, the facts of each side of a street, timed gates and the rarer barriers.',
  timetable:
    'The timetable was converted from navmap 0.1.0, which kept no GTFS file. Import it again for which stops and buses take a wheelchair, which must be booked or hailed, and spoken stop names.',
};

export async function readFirstFormat(chunks: AsyncIterable<Uint8Array>) {
  const encoded = await buffer(chunks);
  try {
    return deserialize(encoded) as unknown;
  } catch {
    throw new DamagedPackError('it is not whole');
  }
}

interface OldPassage {
  permission: 'public' | 'private' | 'closed';
  wheelchair: string;
  widthM: number | null;
  kerb: keyof typeof KERBS | null;
  crossing: keyof typeof CROSSINGS | null;
  tactile: boolean;
  floors: number[];
  record: {id: string} | null;
  traffic: number;
}

interface OldWay extends OldPassage {
  kind: keyof typeof WAY_KINDS;
  name: string;
  borrowedName: boolean;
  sidewalk: 'yes' | 'no' | 'separate' | 'unknown';
  sidewalkSide: number;
  mayBeDivided: boolean;
  surface: keyof typeof SURFACES;
  slopePercent: number;
  rise: number;
  oneWay: number;
  tier: 'ground' | 'bridge' | 'tunnel';
  indoor: boolean;
  stepCount: number | null;
}

interface OldPoint extends OldPassage {
  barrier: keyof typeof BARRIERS | null;
  lift: boolean;
  rails: 'tram' | 'train' | null;
}

type Columns<Name extends string> = Record<Name, Uint32Array | Float64Array>;
type OldShapes = Columns<
  'isBuilding' | 'lowestFloor' | 'highestFloor' | 'firstSide' | 'sides'
>;

/** Edge e is arc 2e forwards and arc 2e + 1 backwards. Positions are metres from `origin`. */
// prettier-ignore
interface OldNetwork extends Columns<'vertexPoint' | 'firstArc' | 'arcs' | 'arcTail' | 'edgeWay' | 'edgeLengthM' | 'firstShape' | 'shapeX' | 'shapeY'> {
  origin: LatLng;
  ways: OldWay[];
  points: OldPoint[];
  obstacles: OldShapes;
  tramTracks: OldShapes;
}

// prettier-ignore
const WAY_KINDS = {
  path: {}, road: {}, square: {highway: 'pedestrian'}, platform: {highway: 'platform'}, lift: {highway: 'elevator'},
  sidewalk: {footway: 'sidewalk'}, crossing: {footway: 'crossing'}, travelator: {conveying: 'yes'},
  stairs: {highway: 'steps'}, escalator: {highway: 'steps', conveying: 'yes'},
};
// prettier-ignore
const BY_TRAFFIC = [
  {highway: 'footway'}, {highway: 'cycleway', foot: 'yes'}, {highway: 'service', service: 'driveway'},
  {highway: 'service'}, {highway: 'residential'}, {highway: 'secondary'},
];
const STREET_TRAFFIC = 4;
// prettier-ignore
const SURFACES = {firm: {}, cobbles: {surface: 'sett'}, rough: {smoothness: 'bad'}, soft: {surface: 'unpaved'}};
const KERBS = {low: 'lowered', unknown: 'yes', raised: 'raised'};
// prettier-ignore
const CROSSINGS = {
  sound: {crossing: 'traffic_signals', 'traffic_signals:sound': 'yes'}, signals: {crossing: 'traffic_signals'},
  zebra: {crossing: 'zebra'}, marked: {crossing: 'marked'}, unmarked: {crossing: 'unmarked'}, unknown: {crossing: 'yes'},
};
// prettier-ignore
const BARRIERS = {
  step: {barrier: 'step'}, stile: {barrier: 'stile'}, turnstile: {barrier: 'turnstile'}, gate: {barrier: 'gate'},
  'kissing gate': {barrier: 'kissing_gate'}, chicane: {barrier: 'cycle_barrier'},
  'revolving door': {entrance: 'yes', door: 'revolving'}, door: {entrance: 'yes'},
};

const passageTags = (old: OldPassage): Tags => ({
  ...(old.permission === 'private' && {foot: 'private', access: 'private'}),
  ...(old.permission === 'closed' && {foot: 'no', access: 'no'}),
  ...(old.wheelchair !== 'unknown' && {wheelchair: old.wheelchair}),
  ...(old.widthM !== null && {width: `${old.widthM}`}),
  ...(old.kerb && {kerb: KERBS[old.kerb]}),
  ...(old.crossing && CROSSINGS[old.crossing]),
  ...(old.tactile && {tactile_paving: 'yes'}),
  ...(old.floors.length > 0 && {level: old.floors.join(';')}),
});

function wayTags(old: OldWay): Tags {
  const {sidewalk, sidewalkSide, slopePercent, rise, oneWay} = old;
  const sides = sidewalk === 'unknown' ? {} : {sidewalk};
  return {
    area: 'no',
    ...BY_TRAFFIC[old.traffic],
    ...WAY_KINDS[old.kind],
    ...SURFACES[old.surface],
    ...passageTags(old),
    ...(old.name && !old.borrowedName && {name: old.name}),
    ...sides,
    ...(sidewalkSide < 0 && {'sidewalk:right': 'no'}),
    ...(sidewalkSide > 0 && {'sidewalk:left': 'no'}),
    ...(old.mayBeDivided && {oneway: 'yes'}),
    ...(rise && {incline: rise > 0 ? 'up' : 'down'}),
    ...(slopePercent && {incline: rise ? `${rise * slopePercent}%` : 'steep'}),
    ...(oneWay && {'oneway:foot': oneWay > 0 ? 'yes' : '-1'}),
    ...(old.tier !== 'ground' && {[old.tier]: 'yes'}),
    ...(old.indoor && {indoor: 'yes'}),
    ...(old.stepCount && {step_count: `${old.stepCount}`}),
  };
}

const pointTags = (old: OldPoint): Tags => ({
  ...(old.crossing && {highway: 'crossing'}),
  ...(old.lift && {highway: 'elevator'}),
  ...(old.rails === 'tram' && {railway: 'tram_crossing'}),
  ...(old.rails === 'train' && {railway: 'crossing'}),
  ...(old.barrier && BARRIERS[old.barrier]),
  ...passageTags(old),
});

/** Map elements, as they are drawn one by one. What the records know by its id keeps that id. */
class Drawing {
  readonly ways: OsmExtract['ways'] = [];
  readonly areas: OsmExtract['areas'] = [];
  private readonly ids: number[] = [];
  private readonly lats: number[] = [];
  private readonly lngs: number[] = [];
  private readonly tags = new Map<number, Tags>();
  private lastId = 0;

  constructor(private readonly plane: ReturnType<typeof localPlane>) {}

  private idOf(type: string, record?: OldPassage['record']) {
    return record?.id[0] === type ? Number(record.id.slice(1)) : --this.lastId;
  }

  node(x: number, y: number, point?: OldPoint): number {
    const tags = point ? pointTags(point) : {};
    if (Object.keys(tags).length > 0) {
      this.tags.set(this.ids.length, tags);
    }
    this.lngs.push(this.plane.lng(x));
    this.lats.push(this.plane.lat(y));
    return this.ids.push(this.idOf('n', point?.record)) - 1;
  }

  way(nodes: number[], tags: Tags, record?: OldPassage['record']) {
    this.ways.push({id: this.idOf('w', record), nodes, tags});
  }

  building([outer, ...inner]: number[][]) {
    const id = `r${this.idOf('r')}`;
    this.areas.push({id, outer: [outer], inner, tags: {building: 'yes'}});
  }

  get nodes(): OsmExtract['nodes'] {
    const [id, lat, lng] = [this.ids, this.lats, this.lngs].map(values =>
      Float64Array.from(values),
    );
    return {id, lat, lng, tags: this.tags};
  }
}

const LONGEST_LANDING_M = 40;
const APART_M = 1;

function drawPaths(drawing: Drawing, old: OldNetwork) {
  const {arcTail, firstShape, shapeX, shapeY} = old;
  const wayOf = (arc: number) => old.ways[old.edgeWay[arc >> 1]];
  const pointOf = (vertex: number) => old.points[old.vertexPoint[vertex]];
  const arcsOf = (vertex: number) => [
    ...old.arcs.subarray(old.firstArc[vertex], old.firstArc[vertex + 1]),
  ];

  /** Whether the door's own short outdoor path leads to stairs and to nothing else. */
  function isOnLanding(door: number) {
    const edges = new Set<number>();
    const vertices = new Set([door]);
    let [lengthM, meetsStairs] = [0, false];
    for (const vertex of vertices) {
      for (const arc of arcsOf(vertex)) {
        const {kind, indoor} = wayOf(arc);
        const isOther = vertex === door && (indoor || kind === 'square');
        if (kind === 'stairs' || kind === 'escalator') {
          meetsStairs ||= !isOther;
        } else if (!isOther && !edges.has(arc >> 1)) {
          edges.add(arc >> 1);
          vertices.add(arcTail[arc ^ 1]);
          lengthM += old.edgeLengthM[arc >> 1];
        }
      }
      if (lengthM > LONGEST_LANDING_M) {
        return false;
      }
    }
    return meetsStairs;
  }

  /** That release joined a square to every node of its outline, whatever height the node was at. */
  function isApart({kind, floors}: OldWay, vertex: number) {
    const point = pointOf(vertex);
    const isOnOtherFloor =
      floors.length === 1 &&
      point.floors.length > 0 &&
      !point.floors.includes(floors[0]);
    return (
      kind === 'square' &&
      !point.lift &&
      (isOnOtherFloor || (point.barrier === 'door' && isOnLanding(vertex)))
    );
  }

  const nodes = new Map<number, number>();
  function endOf(arc: number) {
    const vertex = arcTail[arc];
    const isJoined = !isApart(wayOf(arc), vertex);
    const key = isJoined ? vertex : ~vertex;
    if (!nodes.has(key)) {
      const at =
        arc & 1 ? firstShape[(arc >> 1) + 1] - 1 : firstShape[arc >> 1];
      const next = arc & 1 ? at - 1 : at + 1;
      const [east, north] = [
        shapeX[next] - shapeX[at],
        shapeY[next] - shapeY[at],
      ];
      // A door is found by its position, so the square's corner is moved off it.
      const share = isJoined
        ? 0
        : Math.min(0.5, APART_M / Math.hypot(east, north));
      const [x, y] = [shapeX[at] + share * east, shapeY[at] + share * north];
      nodes.set(
        key,
        drawing.node(x, y, isJoined ? pointOf(vertex) : undefined),
      );
    }
    return nodes.get(key)!;
  }

  /** Marks where a path crosses a street that it shares no node with. The builder finds these again by itself. */
  const isOverStreet = (vertex: number) =>
    pointOf(vertex).traffic >= STREET_TRAFFIC &&
    arcsOf(vertex).every(arc => wayOf(arc).traffic < STREET_TRAFFIC);

  const tags = old.ways.map(wayTags);
  old.edgeWay.forEach((way, first) => {
    if (isOverStreet(arcTail[2 * first])) {
      return;
    }
    const line = [endOf(2 * first)];
    for (let edge = first; ;) {
      for (let at = firstShape[edge] + 1; at < firstShape[edge + 1] - 1; at++) {
        line.push(drawing.node(shapeX[at], shapeY[at]));
      }
      const head = arcTail[2 * edge + 1];
      if (!isOverStreet(head)) {
        line.push(endOf(2 * edge + 1));
        break;
      }
      edge = arcsOf(head).find(arc => arc % 2 === 0)! / 2;
    }
    drawing.way(line, tags[way], old.ways[way].record);
  });
}

function drawShapes(drawing: Drawing, shapes: OldShapes, tags: Tags) {
  const {firstSide, sides, lowestFloor, highestFloor} = shapes;
  shapes.isBuilding.forEach((isBuilding, shape) => {
    const lines: number[][] = [];
    let start = -1;
    const isSame = (a: number, b: number) =>
      sides[a] === sides[b] && sides[a + 1] === sides[b + 1];
    for (
      let at = 4 * firstSide[shape];
      at < 4 * firstSide[shape + 1];
      at += 4
    ) {
      if (start < 0 || !isSame(at, at - 2)) {
        start = at;
        lines.push([drawing.node(sides[at], sides[at + 1])]);
      }
      const line = lines.at(-1)!;
      const closes = isSame(at + 2, start);
      line.push(closes ? line[0] : drawing.node(sides[at + 2], sides[at + 3]));
      start = closes ? -1 : start;
    }
    const [low, high] = [lowestFloor[shape], highestFloor[shape]];
    if (isBuilding) {
      return drawing.building(lines);
    }
    const height: Tags = Number.isFinite(low + high)
      ? {...((low || high) && {level: `${low};${high}`})}
      : {[low < 0 ? 'tunnel' : 'bridge']: 'yes'};
    lines.forEach(line => drawing.way(line, {...tags, ...height}));
  });
}

type OldMap = Omit<OsmCity, 'paths'> & {
  ground: OsmCity['paths'];
  network: OldNetwork;
};

/** What notes said in words is now in fields. */
function convertRecords(old: CityRecords): CityRecords {
  const reworded = (note: string, floor: number | null) =>
    note
      .replace(
        floor === null ? '' : /(?<=^|\. )(Ground floor|Floor (minus )?\d+)\./,
        '',
      )
      .replace('The place itself is marked not accessible.', '')
      .replace(/ +/g, ' ')
      .trim();
  const floors = new Map([
    ...old.entrances
      .filter(({approximate}) => approximate)
      .map(({placeId, floor}) => [placeId, floor] as const),
    ...old.facilities
      .filter(({id, placeId}) => id === placeId)
      .map(({id, floor}) => [id, floor] as const),
  ]);
  return {
    ...old,
    places: old.places.map(place => {
      const floor = floors.get(place.id) ?? null;
      return {
        ...place,
        ...(floor !== null && {floor}),
        ...(place.standalone && {
          accessibilityNote: reworded(place.accessibilityNote, floor),
        }),
      };
    }),
    facilities: old.facilities.map(one => ({
      ...one,
      note: reworded(one.note, one.floor),
      ...(one.id === `${one.placeId}-${one.type}` && {
        approximate: true as const,
      }),
    })),
    crossings: [],
    closures: [],
  };
}

/** About as many as its file held. */
export const elementsOf = (map: unknown) =>
  (map as OldMap).basemap.points.length / 2;

export function convertMap(stored: unknown): CityMap {
  const {network, info, records, addresses, ground, ...old} = stored as OldMap;
  const drawing = new Drawing(localPlane(network.origin));
  drawPaths(drawing, network);
  // Walls, water and railways were stored alike, as what a straight line may not cross and a mapped way may. So is this.
  drawShapes(drawing, network.obstacles, {landuse: 'flowerbed'});
  drawShapes(drawing, network.tramTracks, {railway: 'tram'});
  const {nodes, ways, areas} = drawing;
  return {
    ...old,
    info: {...info, ...zoneAndCountry(info.centre)},
    records: convertRecords(records),
    addresses: {
      ...addresses,
      ofBuilding: new Uint8Array(addresses.labels.length),
    },
    paths: ground,
    network: buildNetwork({
      nodes,
      ways,
      areas,
      relations: [],
      bounds: info.bounds,
    }),
  };
}

export function convertTimetable(stored: unknown): Timetable {
  const old = stored as Timetable;
  return {
    ...old,
    stops: old.stops.map(stop => ({
      ...stop,
      boardings: Uint32Array.from(stop.boardings),
    })),
    services: old.services.map(service => ({
      ...service,
      exceptions: new Map(service.exceptions),
    })),
  };
}

export const convertTeam = (stored: unknown) => copyOf(stored as TeamRecords);
