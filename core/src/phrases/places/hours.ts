import type {Openness} from '../../contract';
import {capitalised} from '../measures';

const SPELT_OUT = new Map(
  Object.entries({
    Mo: 'Monday',
    Tu: 'Tuesday',
    We: 'Wednesday',
    Th: 'Thursday',
    Fr: 'Friday',
    Sa: 'Saturday',
    Su: 'Sunday',
    Jan: 'January',
    Feb: 'February',
    Mar: 'March',
    Apr: 'April',
    Jun: 'June',
    Jul: 'July',
    Aug: 'August',
    Sep: 'September',
    Oct: 'October',
    Nov: 'November',
    Dec: 'December',
    PH: 'public holidays',
    SH: 'school holidays',
    off: 'closed',
  }),
);

const spelt = (rules: string) =>
  rules
    .replace('24/7', 'open at all hours')
    .replace(/[A-Za-z]+/g, word => SPELT_OUT.get(word) ?? word)
    .replace(/\[(-?\d)\]/g, (_, nth: string) =>
      nth.startsWith('-')
        ? ` (week ${nth.slice(1)} from the month's end)`
        : ` (week ${nth} of the month)`,
    )
    .replace(/(-\s*\d\d:\d\d)\+/g, '$1 or later')
    .replace(/(\d)\+/g, '$1 onwards')
    .replace(/\s*-\s*/g, ' to ')
    .replace(/,\s*/g, ', ')
    .replace(/;|\|\|/g, '\n');

/** One line for each rule, spelt out, since a speech engine makes nothing of "Mo-Fr". A mapper's quoted words stay as they are. */
export function hoursLines(openingHours: string): string[] {
  return openingHours
    .split('"')
    .map((part, index) => (index % 2 === 0 ? spelt(part) : part))
    .join('')
    .split('\n')
    .map(line => capitalised(line.trim()))
    .filter(Boolean);
}

export function opennessWords(openness: Openness | undefined): string {
  return {open: 'Open now', shut: 'Shut now', unknown: 'Opening hours'}[
    openness ?? 'unknown'
  ];
}
