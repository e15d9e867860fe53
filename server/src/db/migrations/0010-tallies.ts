import { sql } from 'kysely';
import type { Database } from '../database';
import { COLUMN_TYPES, type Engine } from '../engine';

// prettier-ignore
const FIGURES = [
  'new_paying', 'new_indigent', 'renewed_paying', 'renewed_indigent', 'male_heads', 'female_heads',
  'part_paid', 'late', 'core_male', 'core_female', 'extra_male', 'extra_female', 'cash', 'bank',
  'voided', 'refunded', 'contributions', 'extra_charges', 'fees', 'subsidy', 'outstanding',
  'owed_back', 'imported', 'sold_new', 'sold_renewed', 'sold_indigent', 'records',
];

export async function addTallies(trx: Database, engine: Engine): Promise<void> {
  const key = `${COLUMN_TYPES[engine].key} not null`;
  const statements = [
    `create table tallies (scheme_id ${key}, period_id ${key}, kebele_id ${key}, officer_id ${key},
      day ${key}, ${FIGURES.map((name) => `${name} bigint not null`).join(', ')},
      primary key (scheme_id, period_id, kebele_id, officer_id, day))
      ${engine === 'sqlite' ? 'without rowid' : ''}`,
    `create table recounts (scheme_id ${key}, kebele_id ${key}, changed_at text,
      primary key (scheme_id, kebele_id))`,
    `insert into recounts (scheme_id, kebele_id) select distinct scheme_id, kebele_id from households`,
    `create table late_changes (scheme_id ${key}, day ${key}, changed_at ${key},
      primary key (scheme_id, day))`,
    `create table eligible_households (scheme_id ${key}, period_id ${key}, kebele_id ${key},
      eligible integer, primary key (scheme_id, period_id, kebele_id))`,
  ];
  for (const statement of statements) await sql.raw(statement).execute(trx);
}
