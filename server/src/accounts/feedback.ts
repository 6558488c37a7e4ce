import {randomUUID} from 'node:crypto';

import type {FeedbackRequest} from '@navmap/core';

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
    const content = {
      category: feedback.category,
      text: feedback.text,
      place_id: feedback.placeId ?? null,
      app_edition: feedback.appEdition,
    };
    await db
      .insertInto('feedback')
      .values({
        id: feedback.id?.toLowerCase() ?? randomUUID(),
        user_id: userId ?? null,
        created_at: new Date().toISOString(),
        ...content,
      })
      // A retry is stored once, with whatever the sender changed in between.
      .onConflict(clash => clash.column('id').doUpdateSet(content))
      .execute();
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
