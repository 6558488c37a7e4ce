import {localPlane, type LatLng} from '@navmap/core';

import type {OsmExtract, OsmRelation, Tags} from '../extract';
import {Elements} from '../read/Elements';

/** Metres east and north of the origin. */
export type Spot = [x: number, y: number];

const plane = localPlane({lat: 50, lng: 6});

export const at = (x: number, y: number): LatLng => ({
  lat: plane.lat(y),
  lng: plane.lng(x),
});

export const spotOf = ({lat, lng}: LatLng): Spot => [
  plane.x(lng),
  plane.y(lat),
];

/** A closed outline, anticlockwise from its south-west corner. `onSouthWall` adds nodes, such as doors, by x. */
export function box(
  west: number,
  south: number,
  east: number,
  north: number,
  onSouthWall: number[] = [],
): Spot[] {
  return [
    [west, south],
    ...onSouthWall.map((x): Spot => [x, south]),
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

export interface TinyMap {
  /** Tagged nodes. Unless it has an `id`, the first is n1, the second n2... */
  nodes?: {id?: number; at: Spot; tags: Tags}[];
  /** Likewise w1, w2... Lines through the same spot share its node; null is a node clipped out of the file. */
  ways?: {id?: number; line: (Spot | null)[]; tags?: Tags}[];
  /** Likewise r1, r2... `outer` and `inner` hold way ids. */
  multipolygons?: {
    id?: number;
    outer: number[];
    inner?: number[];
    tags: Tags;
  }[];
}

const FIRST_PLAIN_NODE_ID = 1_000_000;

export function tinyExtract(map: TinyMap): OsmExtract {
  const elements = new Elements();
  const nodeIds = new Map<string, number>();
  const addNode = (id: number, spot: Spot, tags?: Tags) => {
    const {lat, lng} = at(...spot);
    elements.addNode(id, lat, lng, tags);
    nodeIds.set(String(spot), id);
    return id;
  };
  const nodeAt = (spot: Spot | null) =>
    spot === null
      ? 0
      : (nodeIds.get(String(spot)) ??
        addNode(FIRST_PLAIN_NODE_ID + nodeIds.size, spot));
  const members = (role: string, ids: number[]): OsmRelation['members'] =>
    ids.map(id => ({type: 'way', id, role}));

  map.nodes?.forEach((node, index) =>
    addNode(node.id ?? index + 1, node.at, node.tags),
  );
  map.ways?.forEach(({id, line, tags = {}}, index) =>
    elements.addWay(id ?? index + 1, line.map(nodeAt), tags),
  );
  map.multipolygons?.forEach(({id, outer, inner = [], tags}, index) =>
    elements.addRelation({
      id: id ?? index + 1,
      members: [...members('outer', outer), ...members('inner', inner)],
      tags: {type: 'multipolygon', ...tags},
    }),
  );
  return elements.toExtract();
}
