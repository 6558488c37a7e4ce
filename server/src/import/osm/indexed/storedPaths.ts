// The team adds places long after the extract has gone, and their doors are guessed by the same rules as the map's.
import {type Bounds, boundsAround, type LatLng} from '@navmap/core';
import {
  type Basemap,
  BASEMAP_KINDS,
  boundsOfLines,
  BoxIndex,
  type PackedLines,
} from '@navmap/engine';

import {Numbering} from '../../Numbering';
import type {OsmExtract, Tags} from '../extract';
import {packLines} from './packLines';
import {IndexedMap} from './IndexedMap';

/** Further than any path that a door is linked to. */
const SURROUNDINGS_M = 250;

/** The open paths, and the barriers and stairs that may be in the way of them. The base map has the buildings. */
export interface StoredPaths extends PackedLines {
  /** For each line, an index into `tags`. */
  tagIndices: Uint32Array;
  tags: Tags[];
}

export function storePaths(map: IndexedMap): StoredPaths {
  const elements = [...new Set([...map.openPaths, ...map.barriers])];
  const tagSets = new Numbering<string>();
  const tags: Tags[] = [];
  const tagIndices: number[] = [];
  for (const element of elements) {
    const {highway, barrier, name} = element.tags;
    const index = tagSets.indexOf(`${highway}\0${barrier}\0${name}`);
    tags[index] ??= {
      ...(highway && {highway}),
      ...(barrier && {barrier}),
      ...(name && {name}),
    };
    element.nodeLists.forEach(() => tagIndices.push(index));
  }
  return {
    ...packLines(
      map,
      elements.flatMap(({nodeLists}) => nodeLists),
    ),
    tagIndices: Uint32Array.from(tagIndices),
    tags,
  };
}

/** The map near some positions, which are its first elements, in order. */
export function mapAround(
  positions: LatLng[],
  stored: StoredPaths,
  basemap: Basemap,
  bounds: Bounds,
): IndexedMap {
  const surroundings = new BoxIndex(positions, position =>
    boundsAround(position, SURROUNDINGS_M),
  );
  const isNear = (lines: PackedLines, line: number) =>
    surroundings.touching(boundsOfLines(lines, line)).length > 0;
  const lngs = positions.map(({lng}) => lng);
  const lats = positions.map(({lat}) => lat);
  const nodesOf = ({starts, points}: PackedLines, line: number) => {
    const nodes: number[] = [];
    for (let at = starts[line]; at < starts[line + 1]; at++) {
      nodes.push(lngs.length);
      lngs.push(points[2 * at]);
      lats.push(points[2 * at + 1]);
    }
    return nodes;
  };

  const ways: OsmExtract['ways'] = [];
  stored.tagIndices.forEach((tags, id) => {
    if (isNear(stored, id)) {
      ways.push({id, nodes: nodesOf(stored, id), tags: stored.tags[tags]});
    }
  });
  const areas: OsmExtract['areas'] = [];
  basemap.kinds.forEach((kind, shape) => {
    const [first, end] = basemap.firstLines.subarray(shape, shape + 2);
    if (BASEMAP_KINDS[kind] === 'buildings' && isNear(basemap, first)) {
      const [outer, ...inner] = Array.from({length: end - first}, (_, i) =>
        nodesOf(basemap, first + i),
      );
      areas.push({
        id: `r${shape}`,
        outer: [outer],
        inner,
        tags: {building: 'yes'},
      });
    }
  });
  return new IndexedMap({
    nodes: {
      id: Float64Array.from(lngs.keys()),
      lng: Float64Array.from(lngs),
      lat: Float64Array.from(lats),
      tags: new Map(positions.map((_, node) => [node, {}])),
    },
    ways,
    areas,
    relations: [],
    bounds,
  });
}
