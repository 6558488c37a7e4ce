import {spellingsOf} from './words';

/** Each short form, and what it may stand for. */
const ABBREVIATIONS = new Map([
  ['st', ['saint', 'sankt', 'street']],
  ['str', ['strasse']],
  ['rd', ['road']],
  ['ave', ['avenue']],
  ['blvd', ['boulevard']],
  ['ln', ['lane']],
  ['sq', ['square']],
  ['pl', ['platz', 'place']],
  ['dr', ['doctor', 'doktor', 'drive']],
  ['mt', ['mount']],
  ['hbf', ['hauptbahnhof']],
  ['bhf', ['bahnhof']],
  ['ctr', ['centre', 'center']],
]);
const SHORT_FORMS = new Map(
  [...ABBREVIATIONS].flatMap(([short, longs]) =>
    longs.map(long => [long, short] as const),
  ),
);

/** Typed or not, as "&" is no word at all. */
const SKIPPED = new Set(['the', 'and', 'und']);
/** Written apart or joined: "Kölner Straße", "Kölnerstraße". */
const STREET_ENDING = /^(strasse|straße|str|platz|weg|gasse|allee|ring)$/;

export function withoutSkipped(words: string[]): string[] {
  const kept = words.filter(word => !SKIPPED.has(word));
  return kept.length > 0 ? kept : words;
}

/** Its spellings, and the words that it may be short for. */
export function formsOf(word: string): string[] {
  const spellings = spellingsOf(word);
  const longs = ABBREVIATIONS.get(word);
  if (longs) {
    return [...spellings, ...longs];
  }
  return word.endsWith('str')
    ? [...spellings, ...spellings.map(short => `${short}asse`)]
    : spellings;
}

/** The words of a text, and each street name in it as one word too. */
export const withStreetsJoined = (words: string[]) => [
  ...words,
  ...words.flatMap((word, at) =>
    at > 0 && STREET_ENDING.test(word) ? words[at - 1] + word : [],
  ),
];

/** The same for any two ways of writing one name. They have no spaces, so "citylibrary" and "Rat haus" are whole names too. */
export function nameKeys(words: string[]): string[] {
  const shortened = withoutSkipped(words)
    .map(word => SHORT_FORMS.get(word) ?? word)
    .join('')
    .replace(/stra(ss|ß)e/g, 'str')
    .replaceAll('platz', 'pl');
  const whole = words.join('');
  return shortened === whole
    ? spellingsOf(whole)
    : [...spellingsOf(whole), ...spellingsOf(shortened)];
}
