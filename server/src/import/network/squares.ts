import {shareAFloor, sideOf, type Way} from '@navmap/engine';

import type {OsmArea} from '../osm/extract';
import {otherEnd, type Draft, type Joint, type Source} from './Draft';
import {isDoorOnLanding} from './landings';

export interface Surface {
  area: OsmArea;
  way: Way;
}

/** A square, a hall, a platform or any other area that can be walked over. */
export interface Square {
  /** Each without its closing joint, and turning so that the square lies to the left. */
  rings: Joint[][];
  way: Way;
  source: Source;
}

function turnedLeft(ring: Joint[], isHole: boolean): Joint[] {
  const twiceArea = ring.reduce(
    (sum, joint, i) =>
      sum + sideOf(ring[0], joint, ring[(i + 1) % ring.length]),
    0,
  );
  return twiceArea > 0 === isHole ? ring.reverse() : ring;
}

/** Where a mapped line on the same floor already joins the two, it knows better than the square: it may be stairs. */
export function connectOnce(
  draft: Draft,
  from: Joint,
  to: Joint,
  {way, source}: Square,
) {
  const isMapped = from.segments.some(
    segment =>
      otherEnd(segment, from) === to &&
      (segment.source.isSurface
        ? segment.source === source
        : shareAFloor(segment.way, way)),
  );
  if (from !== to && !isMapped) {
    draft.connect(from, to, way, source);
  }
}

/** What is left of a clipped square's outline is no second way along the street that it is drawn on. */
export const clippedEdges = (draft: Draft, nodes: number[]) =>
  nodes
    .slice(1)
    .map((node, i) => [nodes[i], node])
    .filter(ends => {
      const [from, to] = ends.map(node => draft.find(node));
      return !from?.segments.some(
        own => own.street && otherEnd(own, from) === to,
      );
    });

/** Makes each surface walkable round its edge. */
export function addOutlines(draft: Draft, surfaces: Surface[]): Square[] {
  const raisedDoors = new Set(draft.joints.filter(isDoorOnLanding));
  return surfaces.map(({area: {id, tags, outer, inner}, way}) => {
    const ringOf = (nodes: number[], isHole: boolean) =>
      turnedLeft(
        nodes
          .slice(1)
          .map(node => draft.jointAt(node))
          .filter(joint => way.indoor || !raisedDoors.has(joint)),
        isHole,
      );
    const square = {
      rings: [
        ...outer.map(nodes => ringOf(nodes, false)),
        ...inner.map(nodes => ringOf(nodes, true)),
      ],
      way,
      source: {
        osmId: Number(id.slice(1)) * (id.startsWith('r') ? -1 : 1),
        tags,
        isSurface: true,
      },
    };
    for (const ring of square.rings) {
      ring.forEach((joint, i) =>
        connectOnce(draft, joint, ring[(i + 1) % ring.length], square),
      );
    }
    return square;
  });
}
