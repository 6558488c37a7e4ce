import {randomBytes, randomInt, scrypt, type ScryptOptions} from 'node:crypto';
import {promisify} from 'node:util';

import {LIMITS} from '@navmap/core';

import {errorKind, type Log} from '../log';
import {Refusal} from '../Refusal';
import type {Database} from '../store/database';
import type {Contact} from './contact';
import type {Delivery} from './delivery';
import {sha256} from './hash';
import {HOUR_MS, type Quota, refund, spend} from './quota';
import {startSession} from './sessions';
import {userOf} from './users';

/** The work of Node's default in a quarter of its memory, which each thread of the pool would go on holding. */
const HASH_COST = {N: 2 ** 12, p: 4};

/** There are only a million codes, so a quick hash would hide nothing. */
async function hashCode(code: string, salt: string): Promise<string> {
  const hash = await promisify<string, string, number, ScryptOptions, Buffer>(
    scrypt,
  )(code, salt, 32, HASH_COST);
  return hash.toString('base64url');
}

const contactQuotas = (contactHash: string): Quota[] => [
  {
    name: `codes a day to ${contactHash}`,
    allowed: LIMITS.codesPerContactPerDay,
    periodMs: 24 * HOUR_MS,
  },
  {
    name: `codes an hour to ${contactHash}`,
    allowed: LIMITS.codesPerContactPerHour,
    periodMs: HOUR_MS,
  },
];

function unavailable({kind}: Contact, delivery: Delivery): Refusal {
  const other =
    kind === 'email'
      ? delivery.phone && 'by e-mail is unavailable. Use your phone number.'
      : delivery.email && 'by phone is unavailable. Use your e-mail address.';
  return new Refusal(
    503,
    'sign_in_unavailable',
    `Sign-in ${other ?? 'is unavailable on this server.'}`,
  );
}

interface CodeOrder {
  contact: Contact;
  delivery: Delivery;
  /** Stops one client from having codes sent to many people. */
  clientQuotas: Quota[];
}

/** Answers alike whether or not the contact has an account. A new code replaces the last. */
export async function sendCode(
  database: Database,
  {contact, delivery, clientQuotas}: CodeOrder,
  log: Log,
) {
  const send = delivery[contact.kind];
  if (!send) {
    throw unavailable(contact, delivery);
  }
  const contact_hash = sha256(contact.address);
  await database.write(async db => {
    for (const quota of [...clientQuotas, ...contactQuotas(contact_hash)]) {
      await spend(db, quota, 'codes were asked for');
    }
  });

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const salt = randomBytes(16).toString('base64url');
  const code_hash = await hashCode(code, salt);
  try {
    await send(contact.address, code);
  } catch (error) {
    log(`A code could not be sent by ${contact.kind} (${errorKind(error)}).`);
    // An outage of ours must not lock the traveller out once it is over.
    await database.write(async db => {
      for (const quota of contactQuotas(contact_hash)) {
        await refund(db, quota);
      }
    });
    throw new Refusal(
      503,
      'code_not_sent',
      'The code could not be sent. Check what you entered, or try again later.',
    );
  }

  const lifetimeMs = LIMITS.codeLifetimeMinutes * 60_000;
  const expires_at = new Date(Date.now() + lifetimeMs).toISOString();
  const stored = {salt, code_hash, tries: 0, expires_at};
  await database.write(db =>
    db
      .insertInto('sign_in_codes')
      .values({contact_hash, ...stored})
      .onConflict(clash => clash.column('contact_hash').doUpdateSet(stored))
      .execute(),
  );
}

const deadCode = () =>
  new Refusal(
    401,
    'code_expired',
    'That code no longer works. Ask for a new one.',
  );

/** Gives a session token, and makes the account if this is the contact's first. */
export async function verifyCode(
  database: Database,
  contact: Contact,
  code: string,
): Promise<string> {
  const contact_hash = sha256(contact.address);
  // The try is counted before the code is compared, so guessing in parallel gains nothing.
  const stored = await database.write(db =>
    db
      .updateTable('sign_in_codes')
      .set(eb => ({tries: eb('tries', '+', 1)}))
      .where('contact_hash', '=', contact_hash)
      .where('tries', '<', LIMITS.triesPerCode)
      .where('expires_at', '>', new Date().toISOString())
      .returning(['salt', 'code_hash'])
      .executeTakeFirst(),
  );
  if (!stored) {
    throw deadCode();
  }
  if ((await hashCode(code, stored.salt)) !== stored.code_hash) {
    throw new Refusal(401, 'wrong_code', 'That code is wrong. Try again.');
  }

  return database.write(async db => {
    const {numDeletedRows} = await db
      .deleteFrom('sign_in_codes')
      .where('contact_hash', '=', contact_hash)
      .where('code_hash', '=', stored.code_hash)
      .executeTakeFirst();
    if (!numDeletedRows) {
      throw deadCode();
    }
    return startSession(db, await userOf(db, contact));
  });
}

const EXPIRING = [
  'sign_in_codes',
  'quotas',
  'sessions',
  'deleted_sessions',
] as const;

export async function forgetExpired(database: Database) {
  const now = new Date().toISOString();
  for (const table of EXPIRING) {
    await database.write(db =>
      db.deleteFrom(table).where('expires_at', '<=', now).execute(),
    );
  }
}
