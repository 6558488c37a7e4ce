// An export stamps each row with what it held, so that an import can tell an edit from a cell that has gone stale.
import {hash} from 'node:crypto';

/** The column of a CSV, and the property of an indoor feature. */
export const STAMP = 'asExported';

/** One value as it was exported. */
export interface Mark {
  /** Hexadecimal, and the same for equal values. */
  fingerprint: string;
  /** When the team gave this value, in milliseconds. Zero where it is the map's. */
  changedAt: number;
}

const FINGERPRINT_LENGTH = 8;
const HEX = 16;

export const fingerprintOf = (text: string | number) =>
  hash('sha1', String(text)).slice(0, FINGERPRINT_LENGTH);

/** The letter keeps a spreadsheet from taking the stamp for a number. */
const sealOf = (subject: string, body: string) =>
  `x${fingerprintOf(`${subject} ${body}`)}`;

export function stampFor(subject: string, marks: (Mark | undefined)[]): string {
  const body = marks
    .map(mark =>
      mark?.changedAt
        ? `${mark.fingerprint}t${mark.changedAt.toString(HEX)}`
        : mark?.fingerprint,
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
    const [fingerprint, time = '0'] = part.split('t');
    return fingerprint
      ? {fingerprint, changedAt: parseInt(time, HEX)}
      : undefined;
  });
}
