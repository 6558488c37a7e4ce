import SearchableMap from 'minisearch/SearchableMap';

import {spellingsOf} from './words';

/** How well a typed word fits an indexed one. */
export const FIT = {whole: 1, prefix: 0.8, insideCompound: 0.65, typo: 0.6};
/** Shorter words are too like each other to be forgiven much. */
const SHORTEST_FORGIVEN_WORD = 3;
const SHORTEST_COMPOUND_PART = 4;

/** Levenshtein counts two swapped letters as two typos, and a person as one. */
function* withSwappedLetters(word: string) {
  for (let at = 1; at < word.length; at++) {
    yield word.slice(0, at - 1) + word[at] + word[at - 1] + word.slice(at + 1);
  }
}

/** Finds the numbered documents that hold a word, or something like it. */
export class WordIndex {
  private readonly tree = new SearchableMap<number[]>();
  private readonly documentsByWord = new Map<string, number[]>();
  /** Each ends in a space. One long text is scanned far faster than many short ones. */
  private longWords = '';

  add(document: number, words: string[]) {
    for (const word of words) {
      for (const spelling of spellingsOf(word)) {
        this.documentsWith(spelling).push(document);
      }
    }
  }

  /** Calls `found` for each match, so perhaps several times for a document. */
  match(word: string, found: (documents: number[], fit: number) => void) {
    const report = (match: string, fit: number) => {
      const documents = this.documentsByWord.get(match);
      if (documents) {
        found(documents, fit);
      }
    };
    for (const spelling of spellingsOf(word)) {
      report(spelling, FIT.whole);
      for (const documents of this.tree.atPrefix(spelling).values()) {
        found(documents, FIT.prefix);
      }
      // House number 113 is no typo for 118.
      if (spelling.length < SHORTEST_FORGIVEN_WORD || /^\d+$/.test(spelling)) {
        continue;
      }
      for (const match of [
        ...this.tree.fuzzyGet(spelling, 1).keys(),
        ...withSwappedLetters(spelling),
      ]) {
        report(match, FIT.typo);
      }
      if (spelling.length >= SHORTEST_COMPOUND_PART) {
        for (const compound of this.wordsHolding(spelling)) {
          report(compound, FIT.insideCompound);
        }
      }
    }
  }

  private *wordsHolding(part: string) {
    const text = this.longWords;
    for (let at = text.indexOf(part); at >= 0; at = text.indexOf(part, at)) {
      const start = text.lastIndexOf(' ', at) + 1;
      at = text.indexOf(' ', at);
      yield text.slice(start, at);
    }
  }

  private documentsWith(spelling: string): number[] {
    let documents = this.documentsByWord.get(spelling);
    if (!documents) {
      documents = [];
      this.documentsByWord.set(spelling, documents);
      this.tree.set(spelling, documents);
      if (spelling.length > SHORTEST_COMPOUND_PART) {
        this.longWords += `${spelling} `;
      }
    }
    return documents;
  }
}
