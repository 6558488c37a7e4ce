const NUMBER = String.raw`\d+(?: ?[a-z](?![^\s,;/+–-]))?`;
/** "9", "9a", "9-11", "9, 11", "9/11", "48e-l". With a full stop it is an ordinal, and part of a name. */
const NUMBERS = String.raw`${NUMBER}(?:\s*[,;/+–-]\s*(?:${NUMBER}|[a-z]))*(?![^\s,])`;
const STREET_FIRST = new RegExp(
  String.raw`^(.+?)(?:[\s,]+|\.)(${NUMBERS})(.*)$`,
  'i',
);
const NUMBER_FIRST = new RegExp(
  String.raw`^(${NUMBERS})[\s,]+([^,]+)(.*)$`,
  'i',
);

export interface Address {
  street: string;
  numbers: string;
  /** Whatever follows, such as a floor or a town. */
  rest: string;
}

/** Takes apart "Markt 21" or "21 Market Street", as mapped or as typed. */
export function splitAddress(text: string): Address | undefined {
  const leading = NUMBER_FIRST.exec(text);
  if (leading) {
    return {street: leading[2], numbers: leading[1], rest: leading[3]};
  }
  const trailing = STREET_FIRST.exec(text);
  return trailing
    ? {street: trailing[1], numbers: trailing[2], rest: trailing[3]}
    : undefined;
}

const compact = (numbers: string) =>
  numbers.toLowerCase().replace(/\s/g, '').replaceAll('–', '-');

function rangeHolds(range: string, number: number, letter: string): boolean {
  const [, first, firstLetter, last, lastLetter] =
    /^(\d+)([a-z]?)(?:-(\d*)([a-z]?))?/.exec(range) ?? [];
  const [from, to] = [Number(first), Number(last || first)];
  if (from === to) {
    return (
      number === from &&
      letter >= firstLetter &&
      letter <= (lastLetter || firstLetter)
    );
  }
  // Ends that are both odd or both even are on one side of the street.
  const isOnItsSide = (to - from) % 2 !== 0 || (number - from) % 2 === 0;
  return (
    isOnItsSide &&
    number >= Math.min(from, to) &&
    number <= Math.max(from, to) &&
    (letter === '' ||
      `${number}${letter}` === last + lastLetter ||
      `${number}${letter}` === first + firstLetter)
  );
}

/** `beside` is the same number with another letter, which is another house. */
type NumberFit = 'same' | 'among' | 'beside';

/** Returns a function that tells how a house's numbers fit those that were typed. */
export function numberMatcher(typed: string) {
  const whole = compact(typed);
  const [, digits, letter] = /^(\d+)([a-z]?)/.exec(whole)!;
  return (numbers: string): NumberFit | undefined => {
    if (!numbers.includes(digits) && !/[-–]/.test(numbers)) {
      return undefined;
    }
    const mapped = compact(numbers);
    if (mapped === whole) {
      return 'same';
    }
    const ranges = mapped.split(/[,;/+]/);
    // "13 A" is a staircase of number 13.
    const isStaircase = !letter && numbers.startsWith(`${digits} `);
    if (
      isStaircase ||
      ranges.some(one => rangeHolds(one, Number(digits), letter))
    ) {
      return 'among';
    }
    return ranges.some(one => parseInt(one, 10) === Number(digits))
      ? 'beside'
      : undefined;
  };
}
