// Release 0.1.0 stored what it had built, in V8's own encoding, and kept no source files. This turns that into what
// an import builds today. Its walking network is drawn back into map elements, so that today's builder judges it.
import {buffer} from 'node:stream/consumers';
import {deserialize} from 'node:v8';

import {type LatLng, localPlane, type LocalPlane} from '@navmap/core';
import {
  between,
  type CityRecords,
  DamagedPackError,
  towards,
  type XY,
} from '@navmap/engine';

import {buildNetwork} from '../import/network/buildNetwork';
import type {OsmCity} from '../import/osm/buildOsmCity';
import type {OsmExtract, Tags} from '../import/osm/extract';
import {zoneAndCountry} from '../import/osm/zoneAndCountry';
import {copyOf, type TeamRecords} from '../import/team/teamRecords';
import type {Timetable} from '../transit/timetable';
import type {CityMap} from './parts';

export const FIRST_FORMAT = 1;

export const NEEDS_FRESH_IMPORT = {
  map: 'The map was converted from navmap 0.1.0, which kept no map file. Import the map again for what that release did not store: houses, streets, stops and road crossings; the floors, hours, phone numbers and other names of places; kinds of door; indoor halls, kerb heights, the facts of each side of a street, timed gates and the rarer barriers. If you chose its name, give --name once more.',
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
interface OldNetwork extends Columns<
  | 'vertexPoint'
  | 'firstArc'
  | 'arcs'
  | 'arcTail'
  | 'edgeWay'
  | 'edgeLengthM'
  | 'firstShape'
  | 'shapeX'
  | 'shapeY'
> {
  origin: LatLng;
  ways: OldWay[];
  points: OldPoint[];
  obstacles: OldShapes;
  tramTracks: OldShapes;
}

const WAY_KINDS = {
  path: {},
  road: {},
  square: {highway: 'pedestrian'},
  platform: {highway: 'platform'},
  lift: {highway: 'elevator'},
  sidewalk: {footway: 'sidewalk'},
  crossing: {footway: 'crossing'},
  travelator: {conveying: 'yes'},
  stairs: {highway: 'steps'},
  escalator: {highway: 'steps', conveying: 'yes'},
};
const BY_TRAFFIC = [
  {highway: 'footway'},
  {highway: 'cycleway', foot: 'yes'},
  {highway: 'service', service: 'driveway'},
  {highway: 'service'},
  {highway: 'residential'},
  {highway: 'secondary'},
];
const STREET_TRAFFIC = 4;
const SURFACES = {
  firm: {},
  cobbles: {surface: 'sett'},
  rough: {smoothness: 'bad'},
  soft: {surface: 'unpaved'},
};
const KERBS = {low: 'lowered', unknown: 'yes', raised: 'raised'};
const CROSSINGS = {
  sound: {crossing: 'traffic_signals', 'traffic_signals:sound': 'yes'},
  signals: {crossing: 'traffic_signals'},
  zebra: {crossing: 'zebra'},
  marked: {crossing: 'marked'},
  unmarked: {crossing: 'unmarked'},
  unknown: {crossing: 'yes'},
};
const BARRIERS = {
  step: {barrier: 'step'},
  stile: {barrier: 'stile'},
  turnstile: {barrier: 'turnstile'},
  gate: {barrier: 'gate'},
  'kissing gate': {barrier: 'kissing_gate'},
  chicane: {barrier: 'cycle_barrier'},
  'revolving door': {entrance: 'yes', door: 'revolving'},
  door: {entrance: 'yes'},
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

  constructor(private readonly plane: LocalPlane) {}

  private idOf(type: string, record?: OldPassage['record']) {
    return record?.id[0] === type ? Number(record.id.slice(1)) : --this.lastId;
  }

  node({x, y}: XY, point?: OldPoint): number {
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

/** One direction of an old edge. */
class Arc {
  readonly edge: number;
  readonly isForwards: boolean;
  readonly from: number;
  readonly to: number;
  readonly way: OldWay;

  constructor(
    private readonly old: OldNetwork,
    number: number,
  ) {
    this.edge = Math.floor(number / 2);
    this.isForwards = number % 2 === 0;
    this.from = old.arcTail[number];
    this.to = old.arcTail[this.isForwards ? number + 1 : number - 1];
    this.way = old.ways[old.edgeWay[this.edge]];
  }

  get shape(): XY[] {
    const {firstShape, shapeX, shapeY} = this.old;
    const points: XY[] = [];
    for (let at = firstShape[this.edge]; at < firstShape[this.edge + 1]; at++) {
      points.push({x: shapeX[at], y: shapeY[at]});
    }
    return this.isForwards ? points : points.reverse();
  }
}

const pointAt = (old: OldNetwork, vertex: number) =>
  old.points[old.vertexPoint[vertex]];

const arcsFrom = (old: OldNetwork, vertex: number) =>
  Array.from(
    old.arcs.subarray(old.firstArc[vertex], old.firstArc[vertex + 1]),
    number => new Arc(old, number),
  );

/** Whether the door's own short outdoor path leads to stairs and to nothing else. */
function isOnLanding(old: OldNetwork, door: number) {
  const edges = new Set<number>();
  const vertices = new Set([door]);
  let lengthM = 0;
  let meetsStairs = false;
  for (const vertex of vertices) {
    const arcs = arcsFrom(old, vertex).filter(
      ({way}) => vertex !== door || !(way.indoor || way.kind === 'square'),
    );
    for (const {way, edge, to} of arcs) {
      if (way.kind === 'stairs' || way.kind === 'escalator') {
        meetsStairs = true;
      } else if (!edges.has(edge)) {
        edges.add(edge);
        vertices.add(to);
        lengthM += old.edgeLengthM[edge];
      }
    }
    if (lengthM > LONGEST_LANDING_M) {
      return false;
    }
  }
  return meetsStairs;
}

/** That release joined a square to every node of its outline, whatever height the node was at. */
function startsAtOtherHeight(old: OldNetwork, {way, from}: Arc) {
  const {floors, lift, barrier} = pointAt(old, from);
  if (way.kind !== 'square' || lift) {
    return false;
  }
  const isOnOtherFloor =
    way.floors.length === 1 &&
    floors.length > 0 &&
    !floors.includes(way.floors[0]);
  return isOnOtherFloor || (barrier === 'door' && isOnLanding(old, from));
}

/** Marks where a path crosses a street that it shares no node with. The builder finds these again by itself. */
const isOverStreet = (old: OldNetwork, vertex: number) =>
  pointAt(old, vertex).traffic >= STREET_TRAFFIC &&
  arcsFrom(old, vertex).every(({way}) => way.traffic < STREET_TRAFFIC);

function drawPaths(drawing: Drawing, old: OldNetwork) {
  const nodes = new Map<number, number>();
  const squareCorners = new Map<number, number>();

  function nodeAtStartOf(arc: Arc) {
    const isApart = startsAtOtherHeight(old, arc);
    const drawn = isApart ? squareCorners : nodes;
    if (!drawn.has(arc.from)) {
      const [start, next] = arc.shape;
      // A door is found by its position, so the square's corner is moved off it.
      const node = isApart
        ? drawing.node(towards(start, between(start, next, 0.5), APART_M))
        : drawing.node(start, pointAt(old, arc.from));
      drawn.set(arc.from, node);
    }
    return drawn.get(arc.from)!;
  }

  /** Up to the next real vertex. */
  function nodesAfterStartOf(arc: Arc): number[] {
    const bends = arc.shape.slice(1, -1).map(bend => drawing.node(bend));
    const onward =
      isOverStreet(old, arc.to) &&
      arcsFrom(old, arc.to).find(({isForwards}) => isForwards);
    return bends.concat(
      onward
        ? nodesAfterStartOf(onward)
        : nodeAtStartOf(new Arc(old, 2 * arc.edge + 1)),
    );
  }

  const tags = new Map(old.ways.map(way => [way, wayTags(way)]));
  for (const edge of old.edgeWay.keys()) {
    const arc = new Arc(old, 2 * edge);
    if (!isOverStreet(old, arc.from)) {
      const line = [nodeAtStartOf(arc), ...nodesAfterStartOf(arc)];
      drawing.way(line, tags.get(arc.way)!, arc.way.record);
    }
  }
}

const isSame = (a: XY, b: XY) => a.x === b.x && a.y === b.y;
const isRing = (line: XY[]) => isSame(line[0], line.at(-1)!);

/** A shape was stored as loose sides, each the x and y of both its ends. */
function linesOf({firstSide, sides}: OldShapes, shape: number) {
  const lines: XY[][] = [];
  for (let side = firstSide[shape]; side < firstSide[shape + 1]; side++) {
    const start = {x: sides[4 * side], y: sides[4 * side + 1]};
    const end = {x: sides[4 * side + 2], y: sides[4 * side + 3]};
    const line = lines.at(-1);
    if (line && !isRing(line) && isSame(line.at(-1)!, start)) {
      line.push(end);
    } else {
      lines.push([start, end]);
    }
  }
  return lines;
}

/** A tunnel's floors ran down without end, and a bridge's up. */
function heightTags(lowest: number, highest: number): Tags {
  if (!Number.isFinite(lowest + highest)) {
    return lowest < 0 ? {tunnel: 'yes'} : {bridge: 'yes'};
  }
  return lowest || highest ? {level: `${lowest};${highest}`} : {};
}

function drawShapes(drawing: Drawing, shapes: OldShapes, tags: Tags) {
  shapes.isBuilding.forEach((isBuilding, shape) => {
    const lines = linesOf(shapes, shape).map(line => {
      const nodes = line.slice(0, -1).map(corner => drawing.node(corner));
      return [...nodes, isRing(line) ? nodes[0] : drawing.node(line.at(-1)!)];
    });
    if (isBuilding) {
      drawing.building(lines);
    } else {
      const height = heightTags(
        shapes.lowestFloor[shape],
        shapes.highestFloor[shape],
      );
      lines.forEach(line => drawing.way(line, {...tags, ...height}));
    }
  });
}

type OldMap = Omit<OsmCity, 'paths'> & {
  ground: OsmCity['paths'];
  network: OldNetwork;
};

const FLOOR_SENTENCE = /(?<=^|\. )(Ground floor|Floor (minus )?\d+)\./;

/** What a note said in words is now in fields. */
const reworded = (note: string, floor: number | null) =>
  (floor === null ? note : note.replace(FLOOR_SENTENCE, ''))
    .replace('The place itself is marked not accessible.', '')
    .replace(/ +/g, ' ')
    .trim();

function convertRecords(old: CityRecords): CityRecords {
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
