import { sql } from 'kysely';
import type { Database } from '../database';
import { COLUMN_TYPES, type Engine } from '../engine';

export async function addIndigentLists(trx: Database, engine: Engine): Promise<void> {
  const { key } = COLUMN_TYPES[engine];
  const statement = `create table indigent_entries (scheme_id ${key} not null,
    period_id ${key} not null, position integer not null, reference text not null,
    kebele_id ${key} not null, head_name text not null, village text not null,
    primary key (scheme_id, period_id, position),
    foreign key (scheme_id, kebele_id) references kebeles (scheme_id, id))`;
  await sql.raw(statement).execute(trx);
}
