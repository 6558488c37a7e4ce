import Flatbush from 'flatbush';

import type {Box, XY} from './plane';

type Items<T> = Pick<readonly T[], 'length' | 'at'>;

/** Finds items by their boxes, which may be in metres or in degrees. */
export class BoxIndex<T> {
  /** Flatbush cannot be empty. */
  protected readonly tree?: Flatbush;

  constructor(
    protected readonly items: Items<T>,
    boxOfItem: (item: T, index: number) => Box,
  ) {
    if (items.length > 0) {
      this.tree = new Flatbush(items.length);
      for (let at = 0; at < items.length; at++) {
        const box = boxOfItem(items.at(at)!, at);
        this.tree.add(box[0], box[1], box[2], box[3]);
      }
      this.tree.finish();
    }
  }

  /** For what is kept in arrays: the items are the numbers below `length`. */
  static ofNumbers(length: number, boxOfItem: (item: number) => Box) {
    return new BoxIndex<number>({length, at: index => index}, boxOfItem);
  }

  private search(west: number, south: number, east: number, north: number) {
    const {items, tree} = this;
    return (
      tree?.search(west, south, east, north).map(at => items.at(at)!) ?? []
    );
  }

  touching(box: Box): T[] {
    return this.search(box[0], box[1], box[2], box[3]);
  }

  around({x, y}: XY, radiusM: number): T[] {
    return this.search(x - radiusM, y - radiusM, x + radiusM, y + radiusM);
  }

  /** Near the box of the line from a to b. */
  along(a: XY, b: XY, marginM = 0): T[] {
    return this.search(
      Math.min(a.x, b.x) - marginM,
      Math.min(a.y, b.y) - marginM,
      Math.max(a.x, b.x) + marginM,
      Math.max(a.y, b.y) + marginM,
    );
  }
}
