import fc from 'fast-check';

import {letterBits, LetterSieve} from '../search/LetterSieve';

const word = fc.string({unit: fc.constantFrom(...'abcdeßж館'), minLength: 1});

test('the sieve passes just the words that have every letter, or every letter but one', () => {
  fc.assert(
    fc.property(
      fc.array(word, {maxLength: 100, size: 'max'}),
      word,
      fc.boolean(),
      (words, typed, mayLackOne) => {
        const lacking = one =>
          new Set(
            [...typed].map(letterBits).filter(bit => !(bit & letterBits(one))),
          ).size;
        const sieve = new LetterSieve(words.map(letterBits));
        expect(sieve.sift(letterBits(typed), mayLackOne)).toEqual(
          [...words.keys()].filter(
            at => lacking(words[at]) <= Number(mayLackOne),
          ),
        );
      },
    ),
    {seed: 7},
  );
});
