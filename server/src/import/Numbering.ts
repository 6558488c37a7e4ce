/** Gives each distinct value an index into `values`. */
export class Numbering<T> {
  readonly values: T[] = [];
  private readonly indices = new Map<T, number>();

  indexOf(value: T): number {
    let index = this.indices.get(value);
    if (index === undefined) {
      index = this.values.push(value) - 1;
      this.indices.set(value, index);
    }
    return index;
  }
}
