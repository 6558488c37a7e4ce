// A PBF has no end mark, so a file that is cut between two blocks can be told only by what it leaves unused.
import {InputError} from '../../../InputError';
import type {OsmExtract} from '../extract';

/** Mappers leave a few ways with no tags and no use. */
const MOST_STRAY_WAYS = 9;

/** A node with no tags is there only for a way. */
function hasUnusedNodes({nodes, ways}: OsmExtract): boolean {
  const isUsed = new Uint8Array(nodes.id.length);
  ways.forEach(way => way.nodes.forEach(node => (isUsed[node] = 1)));
  return isUsed.some((used, node) => !used && !nodes.tags.has(node));
}

/** A way with no tags is there only for a relation, such as a building with a courtyard. */
function countUnusedWays({ways, relations}: OsmExtract): number {
  const used = new Set(
    relations.flatMap(({members}) =>
      members.filter(({type}) => type === 'way').map(({id}) => id),
    ),
  );
  return ways.filter(
    ({id, tags}) => Object.keys(tags).length === 0 && !used.has(id),
  ).length;
}

const leavesWaysUnused = (extract: OsmExtract) =>
  countUnusedWays(extract) > MOST_STRAY_WAYS;

/** Nodes come first, then ways, then relations. `blockSizes` counts the elements of each block. */
export function checkWhole(extract: OsmExtract, blockSizes: number[]): void {
  // Writers fill each block to the same count, so a whole file all but never ends on a full one. A filter may leave elements unused too.
  if (!blockSizes.slice(0, -1).includes(blockSizes.at(-1)!)) {
    return;
  }
  const lacking =
    extract.relations.length === 0
      ? hasUnusedNodes(extract) && 'ways that use some of its nodes'
      : leavesWaysUnused(extract) && 'relations that use some of its ways';
  if (lacking) {
    throw new InputError(
      `The file is cut off: it ends before the ${lacking}. Download it again.`,
    );
  }
}

/** A file that was cut just after its ways is the same, byte for byte, as one saved without relations. */
export const lacksRelations = (extract: OsmExtract) =>
  extract.relations.length === 0 && leavesWaysUnused(extract);
