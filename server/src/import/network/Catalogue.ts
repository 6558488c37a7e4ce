/** Numbers descriptions, giving equal ones the same number. */
export class Catalogue<T extends object> {
  readonly items: T[] = [];
  private readonly byContent = new Map<string, number>();
  private readonly byIdentity = new Map<T, number>();

  /** What `standsAlone` gets a number of its own, whatever it equals. */
  constructor(private readonly standsAlone?: (item: T) => boolean) {}

  numberOf(item: T): number {
    let number = this.byIdentity.get(item);
    if (number === undefined) {
      number = this.standsAlone?.(item)
        ? this.items.push(item) - 1
        : this.numberOfNew(item);
      this.byIdentity.set(item, number);
    }
    return number;
  }

  /** For one that will not be asked about again, and so need not be held. */
  numberOfNew(item: T): number {
    const content = JSON.stringify(Object.values(item));
    let number = this.byContent.get(content);
    if (number === undefined) {
      number = this.items.push(item) - 1;
      this.byContent.set(content, number);
    }
    return number;
  }
}
