import {addTo, forEachInSteps, type Steps} from '../../collections/steps';
import {formsOf, withStreetsJoined} from './abbreviations';
import {letterBits, LetterSieve} from './LetterSieve';
import {isOneTypoApart, wordsOf} from './words';

/** How well a typed word fits an indexed one. */
const FIT = {whole: 1, prefix: 0.8, insideCompound: 0.65, typo: 0.6};
/** Shorter words are too like each other to be forgiven much. */
const SHORTEST_FORGIVEN_WORD = 3;
const SHORTEST_COMPOUND_PART = 4;

const hasOneBitAtMost = (bits: number) => (bits & (bits - 1)) === 0;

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
  private readonly words: string[];
  private readonly letters: number[];
  private readonly documents: number[][];
  private readonly sieve: LetterSieve;
  private readonly byInitial = new Map<string, number[]>();

  private constructor(holders: Map<string, number[]>) {
    this.words = [...holders.keys()];
    this.documents = [...holders.values()];
    this.letters = this.words.map(letterBits);
    this.sieve = new LetterSieve(this.letters);
    this.words.forEach((word, at) => addTo(this.byInitial, word[0], at));
  }

  /** A document's number is its place in `items`. `expand` may add words to each text. */
  static *of<T>(
    items: readonly T[],
    textOf: (item: T) => string,
    expand = (text: string) => text,
  ): Steps<WordIndex> {
    const holders = new Map<string, number[]>();
    // Many places share a category or a name, which is then taken apart once.
    const texts = new Map<string, number[]>();
    yield* forEachInSteps(items, (item, at) => addTo(texts, textOf(item), at));
    yield* forEachInSteps([...texts], ([text, sharers]) => {
      const words = withStreetsJoined(wordsOf(expand(text)));
      for (const form of new Set(words.flatMap(formsOf))) {
        const documents = holders.get(form) ?? [];
        sharers.forEach(document => documents.push(document));
        holders.set(form, documents);
      }
    });
    yield;
    return new WordIndex(holders);
  }

  /** Calls `found` for each match, so perhaps several times for a document. */
  match(word: string, found: (documents: number[], fit: number) => void) {
    const {words, letters, documents} = this;
    for (const typed of formsOf(word)) {
      const typedLetters = letterBits(typed);
      // House number 113 is no typo for 118.
      const forgivesTypos =
        typed.length >= SHORTEST_FORGIVEN_WORD && !/^\d+$/.test(typed);
      const mustBeginWord =
        !forgivesTypos && typed.length < SHORTEST_COMPOUND_PART;
      const candidates = mustBeginWord
        ? (this.byInitial.get(typed[0]) ?? [])
        : this.sieve.sift(typedLetters, forgivesTypos);
      for (const at of candidates) {
        const hasEveryLetter = (typedLetters & ~letters[at]) === 0;
        let fit = hasEveryLetter ? fitInside(typed, words[at]) : 0;
        if (
          fit === 0 &&
          forgivesTypos &&
          hasOneBitAtMost(letters[at] & ~typedLetters) &&
          Math.abs(words[at].length - typed.length) <= 1 &&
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
