import type {Graph} from '../../pack/network';

/** Gives each vertex the number of its group: the lowest of the vertices that the marked edges join it to. */
export function groupVertices(
  {vertexPoint, arcTail}: Graph,
  joins: Uint8Array,
): Int32Array {
  const group = new Int32Array(vertexPoint.length);
  for (let v = 0; v < group.length; v++) {
    group[v] = v;
  }
  for (let edge = 0; edge < joins.length; edge++) {
    if (joins[edge]) {
      const a = rootOf(group, arcTail[edge * 2]);
      const b = rootOf(group, arcTail[edge * 2 + 1]);
      group[Math.max(a, b)] = Math.min(a, b);
    }
  }
  // Each vertex points to a lower one, which is settled by the time that it is read.
  for (let v = 0; v < group.length; v++) {
    group[v] = group[group[v]];
  }
  return group;
}

function rootOf(parent: Int32Array, vertex: number): number {
  while (parent[vertex] !== vertex) {
    parent[vertex] = parent[parent[vertex]];
    vertex = parent[vertex];
  }
  return vertex;
}

/** The length of way within each group, and the group with the most. */
export function measureGroups(
  {edgeLengthM, arcTail}: Graph,
  group: Int32Array,
) {
  const metres = new Float32Array(group.length);
  let largest = 0;
  for (let edge = 0; edge < edgeLengthM.length; edge++) {
    const own = group[arcTail[edge * 2]];
    if (own === group[arcTail[edge * 2 + 1]]) {
      metres[own] += edgeLengthM[edge];
      largest = metres[own] > metres[largest] ? own : largest;
    }
  }
  return {metres, largest};
}
