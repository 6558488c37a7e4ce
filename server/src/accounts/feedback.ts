import {randomUUID} from 'node:crypto';
import {isDeepStrictEqual} from 'node:util';

import type {FeedbackRequest} from '@navmap/core';
import {v5} from 'uuid';

import type {Database} from '../store/database';
import {type Quota, spend} from './quota';
import {holdUser} from './sessions';

interface Sender {
  token?: string;
  clientQuotas: Quota[];
}

/** A token that no longer works costs nobody their text: the feedback is stored with no user. */
export function saveFeedback(
  database: Database,
  feedback: FeedbackRequest,
  {token, clientQuotas}: Sender,
) {
  return database.write(async db => {
    for (const quota of clientQuotas) {
      await spend(db, quota, 'messages were sent');
    }
    const userId = token && (await holdUser(db, token));
    const {spot} = feedback;
    const content = {
      category: feedback.category,
      text: feedback.text,
      place_id: feedback.placeId ?? null,
      app_edition: feedback.appEdition,
      lat: spot?.lat ?? null,
      lng: spot?.lng ?? null,
      floor: spot?.floor ?? null,
      spot_name: spot?.name ?? null,
    };
    /** Gives what is then stored under the id. An earlier message is left as it is. */
    const insert = (id: string) =>
      db
        .insertInto('feedback')
        .values({
          id,
          user_id: userId ?? null,
          created_at: new Date().toISOString(),
          ...content,
        })
        .onConflict(clash => clash.column('id').doUpdateSet({id}))
        .returningAll()
        .executeTakeFirstOrThrow();
    const stored = await insert(feedback.id?.toLowerCase() ?? randomUUID());
    // Other words are another message. Its id follows from them, so that its own retry is stored once too.
    if (!isDeepStrictEqual({...stored}, {...stored, ...content})) {
      await insert(v5(JSON.stringify(content), stored.id));
    }
  });
}

export const FEEDBACK_COLUMNS = [
  'id',
  'createdAt',
  'category',
  'text',
  'placeId',
  'appEdition',
  'userId',
  'lat',
  'lng',
  'floor',
  'spotName',
] as const;

export function listFeedback(database: Database) {
  return database.read(db =>
    db
      .selectFrom('feedback')
      .select([
        'id',
        'created_at as createdAt',
        'category',
        'text',
        'place_id as placeId',
        'app_edition as appEdition',
        'user_id as userId',
        'lat',
        'lng',
        'floor',
        'spot_name as spotName',
      ])
      .orderBy('created_at')
      .orderBy('id')
      .execute(),
  );
}
