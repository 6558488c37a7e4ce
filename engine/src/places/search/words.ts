/** Chinese, Japanese and Korean names have no spaces to go by, so each of their characters counts as a word. */
const UNSPACED = String.raw`\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}`;
const WORD = new RegExp(
  String.raw`[${UNSPACED}]|(?:(?![${UNSPACED}])[\p{L}\p{N}\p{M}])+`,
  'gu',
);
const UNSPACED_WORD = new RegExp(`^[${UNSPACED}]`, 'u');
const ACCENT = /(?=\p{Mn})\p{Diacritic}/gu;
const APOSTROPHE = /['’`´]/g;
/** "C.A.R.L." is typed as "carl". */
const INITIALS = /(?<![\p{L}\p{N}])\p{L}(?:\.\p{L}(?!\p{L}))+/gu;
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
  word.replace(/[^a-z]/g, letter => letters[letter] ?? letter);

const withoutAccents = (word: string) =>
  replaced(
    word.normalize('NFD').replace(ACCENT, ''),
    PLAIN_LETTERS,
  ).normalize();

export function wordsOf(text: string): string[] {
  return (
    text
      .replace(APOSTROPHE, '')
      .replace(INITIALS, initials => initials.replaceAll('.', ''))
      .normalize('NFKC')
      .toLowerCase()
      .match(WORD) ?? []
  );
}

/** "müller" gives "muller" and "mueller". */
export function spellingsOf(word: string): string[] {
  if (PLAIN_WORD.test(word)) {
    return [word];
  }
  const spellings = [word, replaced(word, SPELT_OUT)].map(withoutAccents);
  return [...new Set(spellings)].filter(spelling => spelling !== '');
}

export const isUnspaced = (word: string) => UNSPACED_WORD.test(word);
