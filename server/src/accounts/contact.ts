import {z} from 'zod';

import {Refusal} from '../Refusal';

export interface Contact {
  kind: 'email' | 'phone';
  address: string;
}

const emailSchema = z.email({pattern: z.regexes.html5Email});
const PHONE = /^\+?\d{6,15}$/;
/** A number copied from a contact list often carries invisible direction marks. */
const SPACING = /[\s\p{Cf}]/gu;
/** "+49 (0)241" is dialled without the 0. */
const TRUNK_PREFIX = /^(\+\d+)\(0\)/;
const PHONE_PUNCTUATION = /[\p{Pd}()./]/gu;

/** The one spelling of an e-mail address or a phone number, so that case and spacing make no second account. */
export function readContact(text: string): Contact {
  const compact = text.normalize('NFKC').replace(SPACING, '').toLowerCase();
  if (emailSchema.safeParse(compact).success) {
    return {kind: 'email', address: compact};
  }
  const number = compact
    .replace(/^00/, '+')
    .replace(TRUNK_PREFIX, '$1')
    .replace(PHONE_PUNCTUATION, '');
  if (PHONE.test(number)) {
    return {kind: 'phone', address: number};
  }
  throw new Refusal(
    400,
    'invalid_contact',
    'Enter an e-mail address or a phone number',
  );
}
