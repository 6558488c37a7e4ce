/** A test for any of these words, also among the values of a list such as `gate;bollard`. */
export function oneOf(words: string) {
  const set = new Set(words.split(' '));
  return (value: string | undefined) =>
    value !== undefined &&
    (set.has(value) ||
      (value.includes(';') &&
        value.split(';').some(part => set.has(part.trim()))));
}

export const isSet = (value: string | undefined) =>
  value !== undefined && value !== 'no';
