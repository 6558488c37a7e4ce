const LETTER_KINDS = 31;
const WORDS_PER_BLOCK = 32;

/** A bit for each letter in the word. Letters may share a bit, so this rules words out, and never in. */
export function letterBits(word: string): number {
  let bits = 0;
  for (let at = 0; at < word.length; at++) {
    bits |= 1 << (word.charCodeAt(at) % LETTER_KINDS);
  }
  return bits;
}

/** Adds the position of each set bit to `positions`, counting from `first`. */
function setBits(bits: number, positions: number[] = [], first = 0): number[] {
  for (let left = bits; left !== 0; left &= left - 1) {
    positions.push(first + 31 - Math.clz32(left & -left));
  }
  return positions;
}

/** Finds the words that have certain letters, 32 words at a time. */
export class LetterSieve {
  /** For each block of words and each letter, a bit for every word that has the letter. */
  private readonly holders: Int32Array;

  constructor(private readonly letters: readonly number[]) {
    const blocks = Math.ceil(letters.length / WORDS_PER_BLOCK);
    this.holders = new Int32Array(blocks * LETTER_KINDS);
    letters.forEach((bits, word) => {
      const block = Math.floor(word / WORDS_PER_BLOCK);
      for (const letter of setBits(bits)) {
        this.holders[block * LETTER_KINDS + letter] |=
          1 << (word % WORDS_PER_BLOCK);
      }
    });
  }

  /** The numbers of the words that have all of `bits`, or with `mayLackOne` all but one. */
  sift(bits: number, mayLackOne: boolean): number[] {
    const {holders, letters} = this;
    const wanted = setBits(bits);
    const words: number[] = [];
    for (let block = 0; block * WORDS_PER_BLOCK < letters.length; block++) {
      let [all, allButOne] = [~0, ~0];
      for (const letter of wanted) {
        const have = holders[block * LETTER_KINDS + letter];
        allButOne = (allButOne & have) | all;
        all &= have;
      }
      setBits(mayLackOne ? allButOne : all, words, block * WORDS_PER_BLOCK);
    }
    // The last block has places for words that do not exist.
    while (words.at(-1)! >= letters.length) {
      words.pop();
    }
    return words;
  }
}
