import {
  hasAny,
  MISSING_NODE,
  type OsmArea,
  type OsmRelation,
  type OsmWay,
} from '../extract';

/** Shared, as most areas are buildings with none. */
const NO_HOLES: number[][] = [];

const isRing = (nodes: number[]) =>
  nodes.length > 3 && nodes[0] === nodes[nodes.length - 1];

const isWhole = (way?: OsmWay): way is OsmWay =>
  way !== undefined &&
  way.nodes.length > 1 &&
  !way.nodes.includes(MISSING_NODE);

/** Joins lines end to end, whichever way each runs. What does not close is dropped. */
function joinRings(lines: number[][]): number[][] {
  const rings = lines.filter(isRing);
  const open = new Set(lines.filter(line => !isRing(line)));
  const byEnd = new Map<number, number[][]>();
  for (const line of open) {
    for (const end of [line[0], line[line.length - 1]]) {
      byEnd.set(end, [...(byEnd.get(end) ?? []), line]);
    }
  }
  for (const first of open) {
    open.delete(first);
    const ring = [...first];
    while (!isRing(ring)) {
      const end = ring[ring.length - 1];
      const next = byEnd.get(end)?.find(line => open.has(line));
      if (!next) {
        break;
      }
      open.delete(next);
      ring.push(...(next[0] === end ? next : next.toReversed()).slice(1));
    }
    if (isRing(ring)) {
      rings.push(ring);
    }
  }
  return rings;
}

export function assembleAreas(
  ways: OsmWay[],
  relations: OsmRelation[],
  wayById: (id: number) => OsmWay | undefined,
): OsmArea[] {
  const areas: OsmArea[] = ways
    .filter(way => isRing(way.nodes) && hasAny(way.tags) && isWhole(way))
    .map(({id, nodes, tags}) => ({
      id: `w${id}`,
      outer: [nodes],
      inner: NO_HOLES,
      tags,
    }));

  for (const {id, members, tags} of relations) {
    if (tags.type !== 'multipolygon') {
      continue;
    }
    const rings = (inner: boolean) =>
      joinRings(
        members
          .filter(
            ({type, role}) => type === 'way' && (role === 'inner') === inner,
          )
          .map(member => wayById(member.id))
          .filter(isWhole)
          .map(way => way.nodes),
      );
    const outer = rings(false);
    if (outer.length > 0) {
      areas.push({id: `r${id}`, outer, inner: rings(true), tags});
    }
  }
  return areas;
}
