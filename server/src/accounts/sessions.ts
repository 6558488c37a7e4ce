import {randomBytes} from 'node:crypto';

import {ACCOUNT_DELETED, LIMITS} from '@navmap/core';

import {Refusal} from '../Refusal';
import type {Database, Queries} from '../store/database';
import {sha256} from './hash';

const DAY_MS = 24 * 60 * 60 * 1000;

const inDays = (days: number) =>
  new Date(Date.now() + days * DAY_MS).toISOString();
const newExpiry = () => inDays(LIMITS.tokenUnusedDays);

export async function startSession(db: Queries, userId: string) {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({
      token_hash: sha256(token),
      user_id: userId,
      created_at: new Date().toISOString(),
      expires_at: newExpiry(),
    })
    .execute();
  return token;
}

export async function endSession(database: Database, token: string) {
  await database.write(db =>
    db.deleteFrom('sessions').where('token_hash', '=', sha256(token)).execute(),
  );
}

const ownerOf = (db: Queries, token: string) =>
  db
    .selectFrom('sessions')
    .select('user_id')
    .where('token_hash', '=', sha256(token))
    .where('expires_at', '>', new Date().toISOString());

const renew = (db: Queries, token: string) =>
  db
    .updateTable('sessions')
    .set({expires_at: newExpiry()})
    .where('token_hash', '=', sha256(token))
    .execute();

export const signInNeeded = () =>
  new Refusal(401, 'sign_in_needed', 'Sign in to do this.');

export async function readAsUser<T>(
  database: Database,
  token: string,
  work: (db: Queries, userId: string) => Promise<T>,
): Promise<T> {
  const session = await database.read(db =>
    ownerOf(db, token)
      .select('expires_at')
      .executeTakeFirstOrThrow(signInNeeded),
  );
  // Once a day, so that reads stay reads. A full disk must not keep her from her favourites.
  if (session.expires_at < inDays(LIMITS.tokenUnusedDays - 1)) {
    await database.write(db => renew(db, token)).catch(() => {});
  }
  return database.read(db => work(db, session.user_id));
}

/**
 * Finds the token's user and holds their row until the transaction ends, so that one person's
 * writes take turns, and none lands on an account that is being deleted.
 */
export async function holdUser(db: Queries, token: string) {
  const user = await db
    .updateTable('users')
    .set(eb => ({created_at: eb.ref('created_at')}))
    .where('id', '=', ownerOf(db, token))
    .returning('id')
    .executeTakeFirst();
  if (user) {
    await renew(db, token);
  }
  return user?.id;
}

export function writeAsUser<T>(
  database: Database,
  token: string,
  work: (db: Queries, userId: string) => Promise<T>,
): Promise<T> {
  return database.write(async db => {
    const userId = await holdUser(db, token);
    if (!userId) {
      throw signInNeeded();
    }
    return work(db, userId);
  });
}

async function whyNoAccount(db: Queries, token: string) {
  const deleted = await db
    .selectFrom('deleted_sessions')
    .select('token_hash')
    .where('token_hash', '=', sha256(token))
    .executeTakeFirst();
  return deleted
    ? new Refusal(401, ACCOUNT_DELETED, 'This account is already deleted.')
    : signInNeeded();
}

/** The tables' own rules then remove the sessions and favourites, and unlink the feedback. */
export function deleteAccount(database: Database, token: string) {
  return database.write(async db => {
    const userId = await holdUser(db, token);
    if (!userId) {
      throw await whyNoAccount(db, token);
    }
    const columns = ['token_hash', 'expires_at'] as const;
    await db
      .insertInto('deleted_sessions')
      .columns(columns)
      .expression(
        db.selectFrom('sessions').select(columns).where('user_id', '=', userId),
      )
      .execute();
    await db.deleteFrom('users').where('id', '=', userId).execute();
  });
}
