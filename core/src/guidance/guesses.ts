import {ANY_GAIT} from './gaits';

const NEGLIGIBLE = 1e-7;

/** A metre of the route where she may be, with the chance that she is there in each gait. */
export interface Guess {
  alongM: number;
  byGait: readonly number[];
}

const chanceOf = ({byGait}: Guess) => byGait.reduce((a, b) => a + b);

/** Gathers weights over a stretch of the route, and makes chances of them. */
export function tallyFrom(fromM: number) {
  const rows: number[][] = [];
  let total = 0;
  const rowAt = (metre: number) =>
    (rows[metre - fromM] ??= ANY_GAIT.map(() => 0));

  return {
    matters: (weight: number) => weight > NEGLIGIBLE * total,
    /** A spot between two metres is shared by both. */
    add(alongM: number, gait: number, weight: number) {
      const part = alongM - Math.floor(alongM);
      rowAt(Math.floor(alongM))[gait] += weight * (1 - part);
      rowAt(Math.ceil(alongM))[gait] += weight * part;
      total += weight;
    },
    guesses: (): Guess[] =>
      rows
        .map((row, index) => ({
          alongM: fromM + index,
          byGait: row.map(weight => weight / total),
        }))
        .filter(guess => chanceOf(guess) > NEGLIGIBLE),
  };
}

export type Tally = ReturnType<typeof tallyFrom>;

/** Unlike a mean, it never falls between two arms of a hairpin. */
export function medianM(guesses: readonly Guess[]): number {
  let chance = 0;
  return guesses.find(guess => (chance += chanceOf(guess)) >= 0.5)!.alongM;
}
