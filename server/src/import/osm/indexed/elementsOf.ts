import type {LocalPlane} from '@navmap/core';

import {hasAny, MISSING_NODE, type OsmExtract, type Tags} from '../extract';
import {isLift} from '../vocabulary';
import {MapElement, type NodeTable} from './MapElement';

/** A closed street or path is a loop, unless it says that it is a surface. */
const isLoop = (tags: Tags) =>
  tags.highway !== undefined &&
  tags.area !== 'yes' &&
  tags.type !== 'multipolygon' &&
  !/^(room|corridor|area)$/.test(tags.indoor ?? '') &&
  !isLift(tags);

function stretchesOf(line: number[]): number[][] {
  if (!line.includes(MISSING_NODE)) {
    return line.length > 1 ? [line] : [];
  }
  const stretches: number[][] = [[]];
  for (const node of line) {
    if (node === MISSING_NODE) {
      stretches.push([]);
    } else {
      stretches[stretches.length - 1].push(node);
    }
  }
  return stretches.filter(stretch => stretch.length > 1);
}

/** Nodes first, then areas, then lines. */
export function elementsOf(
  {nodes, ways, areas}: OsmExtract,
  plane: LocalPlane,
): MapElement[] {
  const table: NodeTable = {
    lat: nodes.lat,
    lng: nodes.lng,
    plane,
    elements: new Map(),
  };
  const all: MapElement[] = [];
  nodes.tags.forEach((tags, node) => {
    const element = new MapElement(table, nodes.id[node], tags, 'node', node);
    table.elements.set(node, element);
    all.push(element);
  });
  const surfaces = new Set<Tags>();
  for (const {id, tags, outer, inner} of areas) {
    if (!isLoop(tags)) {
      const rings = inner.length === 0 ? outer : [...outer, ...inner];
      all.push(new MapElement(table, id, tags, 'area', rings, outer.length));
      surfaces.add(tags);
    }
  }
  for (const {id, tags, nodes: line} of ways) {
    const isLine = !surfaces.has(tags) && hasAny(tags);
    const stretches = isLine ? stretchesOf(line) : [];
    if (stretches.length > 0) {
      all.push(new MapElement(table, id, tags, 'line', stretches));
    }
  }
  return all;
}
