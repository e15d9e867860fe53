import { sql } from 'kysely';
import type { Database } from '../database';
import { COLUMN_TYPES, type Engine } from '../engine';

export async function addClinicKeys(trx: Database, engine: Engine): Promise<void> {
  const { key } = COLUMN_TYPES[engine];
  for (const statement of [
    `create table clinic_keys (id ${key} primary key, scheme_id ${key} not null references schemes (id),
      name ${key} not null unique, key_hash ${key} not null unique, created_at ${key} not null,
      revoked_at ${key})`,
    `create table clinic_lookups (scheme_id ${key} not null, key_id ${key} not null,
      household_id ${key}, day ${key} not null, at ${key} not null)`,
    'create index clinic_lookups_by_key on clinic_lookups (key_id, at)',
  ]) {
    await sql.raw(statement).execute(trx);
  }
}
