import {localPlane, type LatLng} from '@navmap/core';
import {
  boxOf,
  halfwayAlong,
  pointInside,
  ringsContain,
  type Box,
  type XY,
} from '@navmap/engine';

import {MISSING_NODE, type OsmExtract, type Tags} from '../extract';
import {isLift} from '../tagValues';

/** A node. Features that share a node share this object. */
export interface Vertex extends XY {
  /** The node as a feature, if it has tags. */
  feature: Feature | null;
}

/** A tagged node, way or multipolygon, whichever way the mapper drew the thing. */
export interface Feature {
  /** `n1`, `w1` or `r1`. */
  id: string;
  tags: Tags;
  shape: 'node' | 'line' | 'area';
  /** An area's rings, outer ones first, or the unclipped stretches of a line. */
  parts: Vertex[][];
  outerRings: number;
  vertices: Vertex[];
  box: Box;
  /** On the node or line, or inside the area. */
  point: XY;
}

export interface Features {
  all: Feature[];
  latLng(point: XY): LatLng;
}

/** OpenStreetMap's own precision, about 1 cm. */
const rounded = (degrees: number) => Math.round(degrees * 1e7) / 1e7;

/** A closed street or path is a loop, unless it says that it is a surface. */
const isLoop = (tags: Tags) =>
  tags.highway !== undefined &&
  tags.area !== 'yes' &&
  tags.type !== 'multipolygon' &&
  !/^(room|corridor|area)$/.test(tags.indoor ?? '') &&
  !isLift(tags);

function featureOf(
  id: string,
  tags: Tags,
  shape: Feature['shape'],
  parts: Vertex[][],
  outerRings = 0,
): Feature {
  const vertices = parts.length === 1 ? parts[0] : parts.flat();
  const box = boxOf(vertices);
  const point =
    shape === 'area' ? pointInside(parts, box) : halfwayAlong(parts[0]);
  return {id, tags, shape, parts, outerRings, vertices, box, point};
}

export function featuresOf({nodes, ways, areas, bounds}: OsmExtract): Features {
  const plane = localPlane({
    lng: (bounds[0] + bounds[2]) / 2,
    lat: (bounds[1] + bounds[3]) / 2,
  });
  const vertices: Vertex[] = [];
  nodes.lng.forEach((lng, node) =>
    vertices.push({
      x: plane.x(lng),
      y: plane.y(nodes.lat[node]),
      feature: null,
    }),
  );
  const stretchesOf = (line: number[]) => {
    const stretches: Vertex[][] = [[]];
    for (const node of line) {
      if (node === MISSING_NODE) {
        stretches.push([]);
      } else {
        stretches[stretches.length - 1].push(vertices[node]);
      }
    }
    return stretches.filter(stretch => stretch.length > 1);
  };

  const all: Feature[] = [];
  for (const [node, tags] of nodes.tags) {
    const vertex = vertices[node];
    vertex.feature = featureOf(`n${nodes.id[node]}`, tags, 'node', [[vertex]]);
    all.push(vertex.feature);
  }
  const surfaces = new Set<Tags>();
  for (const {id, tags, outer, inner} of areas) {
    if (!isLoop(tags)) {
      const rings = [...outer, ...inner].map(ring =>
        ring.map(n => vertices[n]),
      );
      all.push(featureOf(id, tags, 'area', rings, outer.length));
      surfaces.add(tags);
    }
  }
  for (const {id, tags, nodes: line} of ways) {
    const isLine = !surfaces.has(tags) && Object.keys(tags).length > 0;
    const stretches = isLine ? stretchesOf(line) : [];
    if (stretches.length > 0) {
      all.push(featureOf(`w${id}`, tags, 'line', stretches));
    }
  }
  return {
    all,
    latLng: ({x, y}) => ({
      lat: rounded(plane.lat(y)),
      lng: rounded(plane.lng(x)),
    }),
  };
}

/** Whether `inner` lies in the area, or is a node of its outline. */
export function holds(area: Feature, inner: Feature): boolean {
  return (
    area.shape === 'area' &&
    (ringsContain(area.parts, inner.point) ||
      (inner.shape === 'node' && area.vertices.includes(inner.vertices[0])))
  );
}

/** The tagged nodes along a line or outline, each once. */
export function nodesOn({vertices}: Feature): Feature[] {
  return [...new Set(vertices.flatMap(({feature}) => feature ?? []))];
}

/** An area as GeoJSON nests it: each outer ring, followed by its holes. */
export function polygonsOf({parts, outerRings}: Feature): Vertex[][][] {
  const holes = parts.slice(outerRings);
  return parts
    .slice(0, outerRings)
    .map(outer => [
      outer,
      ...holes.filter(hole =>
        ringsContain([outer], pointInside([hole], boxOf(hole))),
      ),
    ]);
}
