/** Union-find over the numbers below `size`. A set is known by its lowest member. */
export class DisjointSets {
  private readonly parent: Int32Array;

  constructor(size: number) {
    this.parent = new Int32Array(size);
    for (let member = 0; member < size; member++) {
      this.parent[member] = member;
    }
  }

  setOf(member: number): number {
    const {parent} = this;
    while (parent[member] !== member) {
      member = parent[member] = parent[parent[member]];
    }
    return member;
  }

  join(one: number, other: number) {
    const a = this.setOf(one);
    const b = this.setOf(other);
    this.parent[Math.max(a, b)] = Math.min(a, b);
  }
}
