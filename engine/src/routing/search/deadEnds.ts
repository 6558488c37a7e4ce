import {countInSteps, type Steps} from '../../collections/steps';
import type {IndexedNetwork} from './IndexedNetwork';
import type {Prices} from './prices';

export const NO_DEAD_END = -1;

/**
 * For each vertex in a dead end, the next one on the way out. To go in and come back costs a turn, and so never saves one.
 * An edge with no heading costs none, and is never part of a dead end.
 */
export function* findDeadEnds(
  {graph: {arcTail, arcHeading, vertexNode}}: IndexedNetwork,
  {ofArc}: Prices,
): Steps<Int32Array> {
  const arcCount = new Int32Array(vertexNode.length);
  // Once a vertex has one arc left, this is it.
  const arcSum = new Int32Array(vertexNode.length);
  yield* countInSteps(arcTail.length, arc => {
    if (Math.min(ofArc[arc], ofArc[arc ^ 1]) < Infinity) {
      arcCount[arcTail[arc]]++;
      arcSum[arcTail[arc]] ^= arc;
    }
  });
  const wayOut = new Int32Array(vertexNode.length).fill(NO_DEAD_END);
  yield* countInSteps(wayOut.length, tip => {
    for (
      let at = tip;
      arcCount[at] === 1 && arcHeading[arcSum[at]] >= 0;
      at = wayOut[at]
    ) {
      const inward = arcSum[at] ^ 1;
      wayOut[at] = arcTail[inward];
      arcCount[at] = 0;
      arcCount[arcTail[inward]]--;
      arcSum[arcTail[inward]] ^= inward;
    }
  });
  return wayOut;
}
