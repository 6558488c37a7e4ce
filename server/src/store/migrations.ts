import {LIMITS} from '@navmap/core';
import {
  type ColumnDefinitionBuilder,
  type Kysely,
  type Migration,
  Migrator,
  sql,
} from 'kysely';

import {InputError} from '../InputError';
import type {Tables} from './tables';

type BytesType = 'blob' | 'bytea';

const key = (column: ColumnDefinitionBuilder) => column.primaryKey().notNull();
const required = (column: ColumnDefinitionBuilder) => column.notNull();
const ownedBy = (owner: string) => (column: ColumnDefinitionBuilder) =>
  column.notNull().references(owner).onDelete('cascade');

async function createCityTables(db: Kysely<Tables>, bytesType: BytesType) {
  await db.schema
    .createTable('city_parts')
    .addColumn('id', 'text', key)
    .addColumn('format', 'integer', required)
    .addColumn('bytes', 'integer', required)
    .addColumn('created_at', 'text', required)
    .execute();
  await db.schema
    .createTable('city_chunks')
    .addColumn('part_id', 'text', ownedBy('city_parts.id'))
    .addColumn('position', 'integer', required)
    .addColumn('content', bytesType, required)
    .addPrimaryKeyConstraint('city_chunks_key', ['part_id', 'position'])
    .execute();
  await db.schema
    .createTable('current_city')
    .addColumn('version', 'integer', key)
    .addColumn('map', 'text', column => column.references('city_parts.id'))
    .addColumn('timetable', 'text', column =>
      column.references('city_parts.id'),
    )
    .addColumn('team', 'text', column => column.references('city_parts.id'))
    .execute();
  await db.insertInto('current_city').values({version: 0}).execute();
}

async function createAccountTables({schema}: Kysely<Tables>) {
  const statements = [
    schema
      .createTable('users')
      .addColumn('id', 'text', key)
      .addColumn('contact_hash', 'text', column => column.notNull().unique())
      .addColumn('created_at', 'text', required),
    schema
      .createTable('sessions')
      .addColumn('token_hash', 'text', key)
      .addColumn('user_id', 'text', ownedBy('users.id'))
      .addColumn('created_at', 'text', required),
    schema.createIndex('sessions_by_user').on('sessions').column('user_id'),
    schema
      .createTable('sign_in_codes')
      .addColumn('contact_hash', 'text', key)
      .addColumn('salt', 'text', required)
      .addColumn('code_hash', 'text', required)
      .addColumn('tries', 'integer', required)
      .addColumn('expires_at', 'text', required),
    schema
      .createTable('quotas')
      .addColumn('name', 'text', key)
      .addColumn('used', 'integer', required)
      .addColumn('expires_at', 'text', required),
    schema
      .createTable('favourites')
      .addColumn('id', 'text', key)
      .addColumn('user_id', 'text', ownedBy('users.id'))
      .addColumn('place_id', 'text', required)
      .addColumn('label', 'text', required)
      .addColumn('created_at', 'text', required)
      .addUniqueConstraint('one_favourite_a_place', ['user_id', 'place_id']),
    schema
      .createTable('feedback')
      .addColumn('id', 'text', key)
      .addColumn('user_id', 'text', column =>
        column.references('users.id').onDelete('set null'),
      )
      .addColumn('category', 'text', required)
      .addColumn('text', 'text', required)
      .addColumn('place_id', 'text')
      .addColumn('app_edition', 'text', required)
      .addColumn('created_at', 'text', required),
    schema.createIndex('feedback_by_user').on('feedback').column('user_id'),
  ];
  for (const statement of statements) {
    await statement.execute();
  }
}

async function keepSources(db: Kysely<Tables>) {
  for (const part of ['choices', 'map_source', 'timetable_source']) {
    await db.schema
      .alterTable('current_city')
      .addColumn(part, 'text', column => column.references('city_parts.id'))
      .execute();
  }
  // The first release kept no files, so what it built stands in for them. See `convertFirstRelease`.
  await db
    .updateTable('current_city')
    .set(({ref}) => ({
      map_source: ref('map'),
      timetable_source: ref('timetable'),
    }))
    .execute();
}

async function addSpotToFeedback({schema}: Kysely<Tables>) {
  for (const [name, type] of [
    ['lat', 'double precision'],
    ['lng', 'double precision'],
    ['floor', 'double precision'],
    ['spot_name', 'text'],
  ] as const) {
    await schema.alterTable('feedback').addColumn(name, type).execute();
  }
}

async function letSessionsLapse({schema}: Kysely<Tables>) {
  // When a stored token was last used is not known, so its time starts now.
  const expiry = new Date();
  expiry.setUTCDate(expiry.getUTCDate() + LIMITS.tokenUnusedDays);
  await schema
    .alterTable('sessions')
    .addColumn('expires_at', 'text', column =>
      column.notNull().defaultTo(expiry.toISOString()),
    )
    .execute();
  await schema
    .createTable('deleted_sessions')
    .addColumn('token_hash', 'text', key)
    .addColumn('expires_at', 'text', required)
    .execute();
}

/** A released migration is never edited: a change is a new entry. */
const migrations = (bytesType: BytesType): Record<string, Migration> => ({
  '001-city': {up: db => createCityTables(db, bytesType)},
  '002-accounts': {up: createAccountTables},
  '003-sources': {up: keepSources},
  '004-feedback-spot': {up: addSpotToFeedback},
  '005-lapsing-sessions': {up: letSessionsLapse},
});

export async function migrate(db: Kysely<Tables>, bytesType: BytesType) {
  const {error, results} = await new Migrator({
    db,
    provider: {getMigrations: async () => migrations(bytesType)},
  }).migrateToLatest();
  if (/previously executed migration .* is missing/.test(String(error))) {
    throw new InputError(
      'This database was written by a newer navmap. Update navmap to open it.',
    );
  }
  if (error) {
    throw error;
  }
  // The first release left deleted rows readable in the SQLite file. A busy or full one is still fit to serve.
  if (bytesType === 'blob' && results?.[0]?.migrationName === '003-sources') {
    for (const statement of [
      sql`vacuum`,
      sql`pragma wal_checkpoint(truncate)`,
    ]) {
      await statement.execute(db).catch(() => {});
    }
  }
}
