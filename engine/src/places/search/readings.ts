import {nameKeys} from './abbreviations';
import {wordsOf} from './words';

const POSTCODE = /(?<=\S)(,\s*\d{4,6}|\s+\d{5,6})\s*,?\s*$/;

function withoutTown(text: string, town: string): string {
  const townKeys = nameKeys(wordsOf(town));
  const isTown = (part: string[]) =>
    nameKeys(wordsOf(part.join(''))).some(key => townKeys.includes(key));
  // Each word, with what follows it.
  const parts = text.match(/[^\s,]+[\s,]*/g) ?? [];
  const count = town.split(' ').length;
  if (isTown(parts.slice(-count))) {
    return parts.slice(0, -count).join('');
  }
  return isTown(parts.slice(0, count)) ? parts.slice(count).join('') : text;
}

/** The text as typed; then without the town and postcode; then without whatever follows its last comma. */
export function readingsOf(text: string, town = ''): string[] {
  const readings = [
    text,
    withoutTown(text, town).replace(POSTCODE, ''),
    text.replace(/,[^,]*$/, ''),
  ].map(reading => reading.replace(/[\s,]+$/, ''));
  return [...new Set(readings)];
}
