import {LIMITS} from '@navmap/core';

const HALF_NEARNESS_M = 500;

/** 1 at the spot, and falling towards 0. */
export const nearness = (awayM: number) => 1 / (1 + awayM / HALF_NEARNESS_M);

/** Keeps the best of what it is offered, each once. */
export class Ranking<T> {
  readonly top: {item: T; score: number}[] = [];
  /** What scores no more than this is not kept. */
  toBeat = -Infinity;

  /** `accepts` is asked only about what would be kept. */
  constructor(private readonly accepts: (item: T) => boolean = () => true) {}

  offer(item: T, score: number): void {
    const {top} = this;
    if (score <= this.toBeat || !this.accepts(item)) {
      return;
    }
    let rank = top.length;
    while (rank > 0 && score > top[rank - 1].score) {
      rank--;
    }
    const before = top.findIndex(kept => kept.item === item);
    if (before < 0 || before >= rank) {
      top.splice(before < 0 ? LIMITS.searchResults - 1 : before, 1);
      top.splice(rank, 0, {item, score});
      this.toBeat = top[LIMITS.searchResults - 1]?.score ?? -Infinity;
    }
  }

  get items(): T[] {
    return this.top.map(({item}) => item);
  }
}
