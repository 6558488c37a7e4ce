import {randomBytes} from 'node:crypto';

import {Refusal} from '../Refusal';
import type {Database, Queries} from '../store/database';
import {sha256} from './hash';

export async function startSession(db: Queries, userId: string) {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({
      token_hash: sha256(token),
      user_id: userId,
      created_at: new Date().toISOString(),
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
    .where('token_hash', '=', sha256(token));

export const signInNeeded = () =>
  new Refusal(401, 'sign_in_needed', 'Sign in to do this.');

export async function findUser(db: Queries, token: string) {
  return (await ownerOf(db, token).executeTakeFirst())?.user_id;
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

/** The tables' own rules then remove the sessions and favourites, and unlink the feedback. */
export async function deleteAccount(database: Database, token: string) {
  await writeAsUser(database, token, (db, userId) =>
    db.deleteFrom('users').where('id', '=', userId).execute(),
  );
}
