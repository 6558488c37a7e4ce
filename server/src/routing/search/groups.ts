import type {Graph} from '../network/types';

/** Gives each vertex the number of its group: the vertices that the chosen edges join it to. */
export function groupVertices(
  {vertexPoint, firstArc, arcs, arcTail}: Graph,
  joins: (edge: number) => boolean,
): Int32Array {
  const group = new Int32Array(vertexPoint.length).fill(-1);
  const waiting: number[] = [];
  for (let first = 0; first < group.length; first++) {
    if (group[first] < 0) {
      group[first] = first;
      waiting.push(first);
    }
    for (let v = waiting.pop(); v !== undefined; v = waiting.pop()) {
      for (let slot = firstArc[v]; slot < firstArc[v + 1]; slot++) {
        const next = arcTail[arcs[slot] ^ 1];
        if (group[next] < 0 && joins(arcs[slot] >> 1)) {
          group[next] = first;
          waiting.push(next);
        }
      }
    }
  }
  return group;
}

/** The length of way within each group, and the group with the most. */
export function measureGroups(
  {edgeLengthM, arcTail}: Graph,
  group: Int32Array,
) {
  const metres = new Float32Array(group.length);
  let largest = 0;
  edgeLengthM.forEach((lengthM, edge) => {
    const own = group[arcTail[edge * 2]];
    if (own === group[arcTail[edge * 2 + 1]]) {
      metres[own] += lengthM;
      largest = metres[own] > metres[largest] ? own : largest;
    }
  });
  return {metres, largest};
}
