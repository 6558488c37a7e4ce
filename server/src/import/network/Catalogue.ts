/** Numbers descriptions, giving equal ones the same number. */
export class Catalogue<T extends object> {
  readonly items: T[] = [];
  private readonly byContent = new Map<string, number>();
  private readonly byIdentity = new Map<T, number>();

  numberOf(item: T): number {
    let number = this.byIdentity.get(item);
    if (number === undefined) {
      const content = JSON.stringify(Object.values(item));
      number = this.byContent.get(content) ?? this.items.push(item) - 1;
      this.byContent.set(content, number);
      this.byIdentity.set(item, number);
    }
    return number;
  }
}
