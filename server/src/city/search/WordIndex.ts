import {spellingsOf} from './words';

/** How well a typed word fits an indexed one. */
export const FIT = {whole: 1, prefix: 0.8, insideCompound: 0.65, typo: 0.6};
/** Shorter words are too like each other to be forgiven much. */
const SHORTEST_FORGIVEN_WORD = 3;
const SHORTEST_COMPOUND_PART = 4;

/** A bit for each letter in the word. Letters may share a bit, so this rules words out, and never in. */
function letterBits(word: string): number {
  let bits = 0;
  for (let at = 0; at < word.length; at++) {
    bits |= 1 << (word.charCodeAt(at) % 31);
  }
  return bits;
}

const hasOneBitAtMost = (bits: number) => (bits & (bits - 1)) === 0;

/** One letter is wrong, missing or extra, or two are swapped. */
function isOneTypoApart(a: string, b: string): boolean {
  let at = 0;
  while (at < a.length && a[at] === b[at]) {
    at++;
  }
  const sameAfter = (skipA: number, skipB: number) =>
    a.slice(at + skipA) === b.slice(at + skipB);
  const isSwapped = a[at] === b[at + 1] && a[at + 1] === b[at];
  return (
    sameAfter(1, 1) ||
    sameAfter(0, 1) ||
    sameAfter(1, 0) ||
    (isSwapped && sameAfter(2, 2))
  );
}

function fitInside(typed: string, word: string): number {
  const at = word.indexOf(typed);
  if (at === 0) {
    return word.length === typed.length ? FIT.whole : FIT.prefix;
  }
  return at > 0 && typed.length >= SHORTEST_COMPOUND_PART
    ? FIT.insideCompound
    : 0;
}

/**
 * Finds the numbered documents that hold a word, or something like it. A city has only thousands of
 * distinct words, and sifting them all by their letters is quicker than a fuzzy walk of a trie.
 */
export class WordIndex {
  private readonly numbers = new Map<string, number>();
  private readonly words: string[] = [];
  private readonly letters: number[] = [];
  private readonly lengths: number[] = [];
  private readonly documents: number[][] = [];

  add(document: number, words: string[]) {
    for (const word of words) {
      for (const spelling of spellingsOf(word)) {
        if (!this.numbers.has(spelling)) {
          this.numbers.set(spelling, this.words.length);
          this.words.push(spelling);
          this.letters.push(letterBits(spelling));
          this.lengths.push(spelling.length);
          this.documents.push([]);
        }
        this.documents[this.numbers.get(spelling)!].push(document);
      }
    }
  }

  /** Calls `found` for each match, so perhaps several times for a document. */
  match(word: string, found: (documents: number[], fit: number) => void) {
    const {words, letters, lengths, documents} = this;
    for (const typed of spellingsOf(word)) {
      const typedLetters = letterBits(typed);
      // House number 113 is no typo for 118.
      const forgivesTypos =
        typed.length >= SHORTEST_FORGIVEN_WORD && !/^\d+$/.test(typed);
      for (let at = 0; at < words.length; at++) {
        const lacks = typedLetters & ~letters[at];
        const longerBy = lengths[at] - typed.length;
        let fit =
          lacks === 0 && longerBy >= 0 ? fitInside(typed, words[at]) : 0;
        if (
          fit === 0 &&
          forgivesTypos &&
          Math.abs(longerBy) <= 1 &&
          hasOneBitAtMost(lacks) &&
          hasOneBitAtMost(letters[at] & ~typedLetters) &&
          isOneTypoApart(typed, words[at])
        ) {
          fit = FIT.typo;
        }
        if (fit > 0) {
          found(documents[at], fit);
        }
      }
    }
  }
}
