/** About 160 words a minute, the usual pace of a phone's voice. */
const CHARACTERS_PER_SECOND = 15;

/** An estimate. `rate` is a multiple of normal speed. */
export function speakingTimeMs(text: string, rate: number): number {
  // A digit is read as a whole word.
  const characters = text.length + 3 * (text.match(/\d/g)?.length ?? 0);
  return (1000 * characters) / (CHARACTERS_PER_SECOND * rate);
}
