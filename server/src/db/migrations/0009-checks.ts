import { sql } from 'kysely';
import type { Database } from '../database';
import { COLUMN_TYPES, type Engine } from '../engine';

export async function addChecks(trx: Database, engine: Engine): Promise<void> {
  const { key } = COLUMN_TYPES[engine];
  const statements = [
    `alter table change_log add column made_at ${key}`,
    'create index change_log_by_record on change_log (scheme_id, entity_id)',
    ...['households', 'members'].map(
      (table) => `create index ${table}_merged on ${table} (scheme_id, merged_into)
        where merged_into is not null`,
    ),
    `create index payments_by_time on payments
      (scheme_id, received_at, received_by, receipt_number, receipt_key)`,
    `create index memberships_indigent on memberships (scheme_id, period_id, enrolled_at, id)
      where indigent_ref is not null`,
    `create table checks (scheme_id ${key} not null, id ${key} not null, kind ${key} not null,
      at ${key} not null, user_id ${key} not null, household_ids text not null, facts text not null,
      seen_by ${key}, seen_at ${key}, primary key (scheme_id, id))`,
    'create index checks_open on checks (scheme_id, at, id, kind) where seen_at is null',
    'create index checks_seen on checks (scheme_id, seen_at, id, kind) where seen_at is not null',
  ];
  for (const statement of statements) await sql.raw(statement).execute(trx);
}
