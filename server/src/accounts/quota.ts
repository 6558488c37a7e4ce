import {Refusal} from '../Refusal';
import type {Queries} from '../store/database';

export const HOUR_MS = 60 * 60 * 1000;

/** So many uses in a period that starts with the first. It is counted in the database, so all servers share it. */
export interface Quota {
  name: string;
  allowed: number;
  periodMs: number;
}

/** Call it in a transaction: a refusal then undoes the count. */
export async function spend(db: Queries, quota: Quota, what: string) {
  const now = Date.now();
  const nowText = new Date(now).toISOString();
  const fresh = {
    used: 1,
    expires_at: new Date(now + quota.periodMs).toISOString(),
  };
  await db
    .deleteFrom('quotas')
    .where('name', '=', quota.name)
    .where('expires_at', '<=', nowText)
    .execute();
  const {used, expires_at} = await db
    .insertInto('quotas')
    .values({name: quota.name, ...fresh})
    .onConflict(conflict =>
      conflict
        .column('name')
        .doUpdateSet(eb => ({used: eb('quotas.used', '+', 1)})),
    )
    .returning(['used', 'expires_at'])
    .executeTakeFirstOrThrow();
  if (used > quota.allowed) {
    const waitS = Math.ceil((Date.parse(expires_at) - now) / 1000);
    const minutes = Math.ceil(waitS / 60);
    throw new Refusal(
      429,
      'too_many_requests',
      `Too many ${what}. Try again in ${minutes === 1 ? 'a minute' : `${minutes} minutes`}.`,
      waitS,
    );
  }
}

export async function refund(db: Queries, quota: Quota) {
  await db
    .updateTable('quotas')
    .set(eb => ({used: eb('used', '-', 1)}))
    .where('name', '=', quota.name)
    .where('used', '>', 0)
    .execute();
}
