import type {Doors, NodeFacts} from '@navmap/engine';

import {floorOf, isDoor} from '../osm/vocabulary';
import {Catalogue} from './Catalogue';
import type {Draft} from './Draft';

/** Every mapped door, on a path or not. */
export function packDoors(draft: Draft): Doors {
  const doors = [...draft.nodes.tags].filter(([, tags]) => isDoor(tags));
  const spots = doors.map(([node]) => draft.positionOf(node));
  const facts = new Catalogue<NodeFacts>();
  return {
    doorFacts: new Uint32Array(
      doors.map(([, tags]) => facts.numberOf(draft.factsOf(tags))),
    ),
    facts: facts.items,
    osmId: new Float64Array(doors.map(([node]) => draft.nodes.id[node])),
    x: new Float64Array(spots.map(({x}) => x)),
    y: new Float64Array(spots.map(({y}) => y)),
    floor: new Float32Array(doors.map(([, tags]) => floorOf(tags) ?? NaN)),
  };
}
