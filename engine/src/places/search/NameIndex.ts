import {addTo} from '../../collections/steps';
import {isOneTypoApart} from './words';

/** Finds numbered documents by the keys of a whole name. */
export class NameIndex {
  private readonly documents = new Map<string, number[]>();
  private readonly byLength = new Map<number, string[]>();

  add(key: string, document: number): void {
    if (!this.documents.has(key)) {
      addTo(this.byLength, key.length, key);
    }
    addTo(this.documents, key, document);
  }

  named(keys: string[]): number[] {
    return keys.flatMap(key => this.documents.get(key) ?? []);
  }

  /** Number 113 is no typo for 118, so digits must agree. */
  nearlyNamed(keys: string[]): number[] {
    const digitsOf = (key: string) => key.replace(/\D/g, '');
    const found: string[] = [];
    for (const typed of keys) {
      const [first, last] = [typed[0], typed[typed.length - 1]];
      for (
        let length = typed.length - 1;
        length <= typed.length + 1;
        length++
      ) {
        for (const key of this.byLength.get(length) ?? []) {
          if (
            (key[0] === first || key[length - 1] === last) &&
            isOneTypoApart(typed, key) &&
            digitsOf(typed) === digitsOf(key)
          ) {
            found.push(key);
          }
        }
      }
    }
    return this.named(found);
  }
}
