import Flatbush from 'flatbush';

import {atOnce, countInSteps, type Steps} from '../collections/steps';
import type {Box, XY} from './plane';

type Items<T> = Pick<readonly T[], 'length' | 'at'>;

type BoxOf<T> = (item: T, index: number) => Box;
/** Flatbush cannot be empty. */
export type Tree = Flatbush | null;

/** For what is kept in arrays. */
export const numbersBelow = (length: number): Items<number> => ({
  length,
  at: index => index,
});

export function* treeOf<T>(items: Items<T>, boxOf: BoxOf<T>): Steps<Tree> {
  if (items.length === 0) {
    return null;
  }
  const tree = new Flatbush(items.length);
  yield* countInSteps(items.length, at => {
    const box = boxOf(items.at(at)!, at);
    tree.add(box[0], box[1], box[2], box[3]);
  });
  yield;
  tree.finish();
  yield;
  return tree;
}

/** Finds items by their boxes, which may be in metres or in degrees. */
export class BoxIndex<T> {
  protected readonly tree: Tree;

  constructor(
    protected readonly items: Items<T>,
    boxes: BoxOf<T> | Tree,
  ) {
    this.tree =
      typeof boxes === 'function' ? atOnce(treeOf(items, boxes)) : boxes;
  }

  static *inSteps<T>(items: Items<T>, boxOf: BoxOf<T>): Steps<BoxIndex<T>> {
    return new BoxIndex(items, yield* treeOf(items, boxOf));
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
