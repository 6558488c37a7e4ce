import {ENTER_A_CONTACT} from '@navmap/core';
import {z} from 'zod';

import {Refusal} from '../Refusal';

export interface Contact {
  kind: 'email' | 'phone';
  address: string;
  /** The ways to write it that an account may be stored under. */
  spellings: string[];
}

const emailSchema = z.email({pattern: z.regexes.html5Email});
const PHONE = /^\+?\d{6,17}$/;
/** A number copied from a contact list often carries invisible direction marks. */
const SPACING = /[\s\p{Cf}]/gu;
/** "+49 (0)241" is dialled without the 0. */
const TRUNK_PREFIX = /^(\+\d+)\(0\)/;
const PHONE_PUNCTUATION = /[\p{Pd}()./]/gu;

/** Reads an e-mail address or a phone number, so that no way of writing it makes a second account. */
export async function readContact(
  text: string,
  country: string | null,
): Promise<Contact> {
  const compact = text.normalize('NFKC').replace(SPACING, '').toLowerCase();
  if (emailSchema.safeParse(compact).success) {
    return {kind: 'email', address: compact, spellings: [compact]};
  }
  const number = compact
    .replace(/^00/, '+')
    .replace(TRUNK_PREFIX, '$1')
    .replace(PHONE_PUNCTUATION, '');
  if (PHONE.test(number)) {
    // Loaded at the first use, as it would slow every start.
    const {readPhoneNumber} = await import('./phoneNumber');
    return {kind: 'phone', ...readPhoneNumber(number, country)};
  }
  throw new Refusal(400, 'invalid_contact', ENTER_A_CONTACT);
}
