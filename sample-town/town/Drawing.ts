import {boundsOf} from '@navmap/core';

import {closestOn, gap, toLatLng, type Point} from './plane';

export type Tags = Record<string, string>;

export interface MapNode {
  id: number;
  at: Point;
  tags: Tags;
}

export interface MapWay {
  id: number;
  nodes: MapNode[];
  tags: Tags;
}

type Vertex = MapNode | Point;

/** Lower ids are given by hand to landmarks, and stay put when the town is redrawn. */
const FIRST_COUNTED_ID = 1000;
const SAME_SPOT_M = 0.3;
const CREDIT = 'Sample Town: fictional map data';

/** An OpenStreetMap document in the making. */
export class Drawing {
  readonly nodes: MapNode[] = [];
  readonly ways: MapWay[] = [];

  node(at: Point, tags: Tags = {}, id?: number): MapNode {
    const node = {id: id ?? FIRST_COUNTED_ID + this.nodes.length, at, tags};
    this.nodes.push(node);
    return node;
  }

  line(vertices: Vertex[], tags: Tags, id?: number): MapWay {
    const way = {
      id: id ?? FIRST_COUNTED_ID + this.ways.length,
      nodes: vertices.map(one => ('id' in one ? one : this.node(one))),
      tags,
    };
    this.ways.push(way);
    return way;
  }

  area(vertices: Vertex[], tags: Tags, id?: number): MapWay {
    const way = this.line(vertices, tags, id);
    way.nodes.push(way.nodes[0]);
    return way;
  }

  footway(vertices: Vertex[], tags: Tags = {}, id?: number): MapWay {
    const paved = {highway: 'footway', surface: 'paving_stones'};
    return this.line(vertices, {...paved, ...tags}, id);
  }

  /** Stairs, drawn from the bottom up. */
  steps(vertices: Vertex[], count: number, tags: Tags = {}): MapWay {
    return this.line(vertices, {
      highway: 'steps',
      incline: 'up',
      step_count: String(count),
      handrail: 'yes',
      ...tags,
    });
  }

  /** The node of these ways that is closest to a point, made where there is none. */
  nodeOn(ways: MapWay[], near: Point): MapNode {
    const {way, index, at} = closestSpot(ways, near);
    const existing = way.nodes.find(node => gap(node.at, at) < SAME_SPOT_M);
    return existing ?? insert(way, index, this.node(at));
  }

  /** Adds a door to the closest wall. */
  door(building: MapWay, near: Point, tags: Tags, id?: number): MapNode {
    const {index, at} = closestSpot([building], near);
    return insert(building, index, this.node(at, tags, id));
  }

  onSidewalk(near: Point): MapNode {
    const sidewalks = this.ways.filter(way => way.tags.footway === 'sidewalk');
    return this.nodeOn(sidewalks, near);
  }

  toXml(): string {
    const [west, south, east, north] = boundsOf(
      this.nodes.map(({at}) => [toLatLng(at).lng, toLatLng(at).lat]),
    );
    const byId = (a: {id: number}, b: {id: number}) => a.id - b.id;
    return [
      '<?xml version="1.0" encoding="UTF-8"?>',
      `<osm version="0.6" generator="navmap sample town" copyright="${CREDIT}">`,
      `<bounds minlat="${south}" minlon="${west}" maxlat="${north}" maxlon="${east}"/>`,
      ...this.nodes.toSorted(byId).map(({id, at, tags}) => {
        const {lat, lng} = toLatLng(at);
        return `<node id="${id}" lat="${lat}" lon="${lng}">${tagsXml(tags)}</node>`;
      }),
      ...this.ways.toSorted(byId).map(({id, nodes, tags}) => {
        const refs = nodes.map(node => `<nd ref="${node.id}"/>`).join('');
        return `<way id="${id}">${refs}${tagsXml(tags)}</way>`;
      }),
      '</osm>\n',
    ].join('\n');
  }
}

function closestSpot(ways: MapWay[], near: Point) {
  return ways
    .flatMap(way =>
      way.nodes.slice(1).map((to, i) => {
        const at = closestOn(way.nodes[i].at, to.at, near);
        return {way, index: i + 1, at, awayM: gap(at, near)};
      }),
    )
    .reduce((best, spot) => (spot.awayM < best.awayM ? spot : best));
}

function insert(way: MapWay, index: number, node: MapNode): MapNode {
  way.nodes.splice(index, 0, node);
  return node;
}

function tagsXml(tags: Tags): string {
  return Object.entries(tags)
    .map(([key, value]) => {
      const text = value.replace(/[&<"]/g, sign => `&#${sign.charCodeAt(0)};`);
      return `<tag k="${key}" v="${text}"/>`;
    })
    .join('');
}
