import {randomUUID} from 'node:crypto';

import {LIMITS, type NewFavourite} from '@navmap/core';

import {Refusal} from '../Refusal';
import type {Queries} from '../store/database';

const FIELDS = [
  'id',
  'user_id as userId',
  'place_id as placeId',
  'label',
  'created_at as createdAt',
] as const;

/** Also the answer for another person's favourite, which is not admitted to exist. */
const notFound = () =>
  new Refusal(404, 'favourite_not_found', 'There is no such favourite.');

/** Oldest first, so that a list learnt by ear keeps its order. */
export function listFavourites(db: Queries, userId: string) {
  return db
    .selectFrom('favourites')
    .select(FIELDS)
    .where('user_id', '=', userId)
    .orderBy('created_at')
    .orderBy('id')
    .execute();
}

export async function addFavourite(
  db: Queries,
  userId: string,
  {placeId, label}: NewFavourite,
) {
  const added = await db
    .insertInto('favourites')
    .values({
      id: randomUUID(),
      user_id: userId,
      place_id: placeId,
      label,
      created_at: new Date().toISOString(),
    })
    .onConflict(clash => clash.columns(['user_id', 'place_id']).doNothing())
    .returning(FIELDS)
    .executeTakeFirst();
  if (!added) {
    throw new Refusal(
      409,
      'duplicate_favourite',
      'This place is already a favourite.',
    );
  }
  if ((await listFavourites(db, userId)).length > LIMITS.favouritesPerUser) {
    throw new Refusal(
      422,
      'too_many_favourites',
      `You can keep ${LIMITS.favouritesPerUser} favourites. Delete one first.`,
    );
  }
  return added;
}

export function renameFavourite(
  db: Queries,
  userId: string,
  id: string,
  label: string,
) {
  return db
    .updateTable('favourites')
    .set({label})
    .where('id', '=', id)
    .where('user_id', '=', userId)
    .returning(FIELDS)
    .executeTakeFirstOrThrow(notFound);
}

export async function deleteFavourite(db: Queries, userId: string, id: string) {
  await db
    .deleteFrom('favourites')
    .where('id', '=', id)
    .where('user_id', '=', userId)
    .returning('id')
    .executeTakeFirstOrThrow(notFound);
}
