/** Chinese, Japanese and Korean names have no spaces to go by, so each of their characters counts as a word. */
const UNSPACED = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}]/gu;
// Literals, since the app's compiler rewrites those, and only those, for Hermes.
const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;
const ACCENT = /(?=\p{Mn})\p{Diacritic}/gu;
const APOSTROPHE = /['’`´]/g;
/** "C.A.R.L." is typed as "carl". */
const INITIALS = /(?<![\p{L}\p{N}])\p{L}(?:\.\p{L}(?!\p{L}))+/gu;
/** Most names need none of the care that follows. */
const PLAIN_TEXT = /^[\wÄÖÜäöüß ,&-]*$/;
const PLAIN_WORD = /^[a-z0-9]+$/;

/** Letters that Unicode does not take apart into a base and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
};
/** How these are typed on a keyboard that lacks them. */
const SPELT_OUT: Record<string, string> = {
  ä: 'ae',
  ö: 'oe',
  ü: 'ue',
  ø: 'oe',
  å: 'aa',
};

const replaced = (word: string, letters: Record<string, string>) =>
  word.replace(/[^a-z0-9]/g, letter => letters[letter] ?? letter);

const withoutAccents = (word: string) =>
  replaced(
    word.normalize('NFD').replace(ACCENT, ''),
    PLAIN_LETTERS,
  ).normalize();

export function wordsOf(text: string): string[] {
  if (PLAIN_TEXT.test(text)) {
    return text.toLowerCase().match(/[a-z0-9äöüß]+/g) ?? [];
  }
  return (
    text
      .replace(APOSTROPHE, '')
      .replace(INITIALS, initials => initials.replaceAll('.', ''))
      .normalize('NFKC')
      .toLowerCase()
      .replace(UNSPACED, ' $& ')
      .match(WORD) ?? []
  );
}

const isFirst = (word: string, at: number, all: string[]) =>
  all.indexOf(word) === at;

/** "müller" gives "muller" and "mueller". A single s for ß keeps a slip at that letter one typo. */
export function spellingsOf(word: string): string[] {
  if (PLAIN_WORD.test(word)) {
    return [word];
  }
  const spellings = [
    word,
    replaced(word, SPELT_OUT),
    word.replaceAll('ß', 's'),
  ];
  return spellings.filter(isFirst).map(withoutAccents).filter(isFirst);
}

export const isUnspaced = (word: string) => word.search(UNSPACED) === 0;

/** One letter is wrong, missing or extra, or two are swapped. */
export function isOneTypoApart(a: string, b: string): boolean {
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
