// An export stamps each row with what it held, so that an import can tell an edit from a cell that has gone stale.
import {hash} from 'node:crypto';

/** The column of a CSV, and the property of an indoor feature. */
export const STAMP = 'asExported';

/** One value as it was exported. */
export interface Mark {
  /** Hexadecimal, and the same for equal values. */
  print: string;
  /** When the team gave this value, in milliseconds. Zero where it is the map's. */
  changedAt: number;
}

const PRINT_LENGTH = 8;
const HEX = 16;

export const printOf = (text: string | number) =>
  hash('sha1', String(text)).slice(0, PRINT_LENGTH);

/** The letter keeps a spreadsheet from taking the stamp for a number. */
const sealOf = (subject: string, body: string) =>
  `x${printOf(`${subject} ${body}`)}`;

export function stampFor(subject: string, marks: (Mark | undefined)[]): string {
  const body = marks
    .map(mark =>
      mark?.changedAt
        ? `${mark.print}t${mark.changedAt.toString(HEX)}`
        : mark?.print,
    )
    .join('_');
  return `${sealOf(subject, body)}_${body}`;
}

/** Undefined where the stamp is another subject's, or has been changed. */
export function marksIn(
  subject: string,
  stamp: string,
): (Mark | undefined)[] | undefined {
  const [seal, ...parts] = stamp.toLowerCase().split('_');
  if (seal !== sealOf(subject, parts.join('_'))) {
    return undefined;
  }
  return parts.map(part => {
    const [print, time = '0'] = part.split('t');
    return print ? {print, changedAt: parseInt(time, HEX)} : undefined;
  });
}
