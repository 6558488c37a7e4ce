import {randomUUID} from 'node:crypto';

import type {Queries} from '../store/database';
import type {Contact} from './contact';
import {sha256} from './hash';

/** Where both have saved a place, the label that `userId` gave it stays. */
async function absorb(db: Queries, userId: string, otherId: string) {
  const savedPlaces = db
    .selectFrom('favourites')
    .select('place_id')
    .where('user_id', '=', userId);
  await db
    .deleteFrom('favourites')
    .where('user_id', '=', otherId)
    .where('place_id', 'in', savedPlaces)
    .execute();
  for (const table of ['favourites', 'sessions', 'feedback'] as const) {
    await db
      .updateTable(table)
      .set({user_id: userId})
      .where('user_id', '=', otherId)
      .execute();
  }
  await db.deleteFrom('users').where('id', '=', otherId).execute();
}

/**
 * Finds or makes the contact's account. The first release made one for each spelling of a number, and kept only its
 * hash. They can therefore be joined only now, when the number is known. The oldest takes in the others.
 */
export async function userOf(db: Queries, {address, spellings}: Contact) {
  // An update, to hold the rows as `holdUser` does.
  const found = await db
    .updateTable('users')
    .set(eb => ({created_at: eb.ref('created_at')}))
    .where('contact_hash', 'in', [address, ...spellings].map(sha256))
    .returning(['id', 'created_at'])
    .execute();
  const [
    user = {id: randomUUID(), created_at: new Date().toISOString()},
    ...others
  ] = found.sort((a, b) => a.created_at.localeCompare(b.created_at));
  for (const other of others) {
    await absorb(db, user.id, other.id);
  }
  const contact_hash = sha256(address);
  await db
    .insertInto('users')
    .values({...user, contact_hash})
    .onConflict(clash => clash.column('id').doUpdateSet({contact_hash}))
    .execute();
  return user.id;
}
