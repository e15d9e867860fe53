import { sql } from 'kysely';
import type { Database } from '../database';
import { COLUMN_TYPES, type Engine } from '../engine';

export async function nameItemStates(trx: Database, engine: Engine): Promise<void> {
  const { key, bytes } = COLUMN_TYPES[engine];
  const statements = [
    `drop index sync_items_failed`,
    // Release 1.0 refused for good an item that it could not read, or that it had once acknowledged.
    `update sync_items set state = case
      when state = 'synced' then 'accepted'
      when replaced_by is not null then 'corrected'
      when discarded_at is not null then 'discarded'
      when error = 'rejected' then 'rejected'
      when error in ('held_late', 'held_clock', 'held_deactivated') then 'held'
      when error in ('blocked', 'not_found', 'invalid_item') or body like '%"ack":"%' then 'waiting'
      else 'refused' end`,
    `create index sync_items_unaccepted on sync_items (scheme_id, received_at, position)
      where state not in ('accepted', 'corrected')`,

    `create table field_edits (scheme_id ${key} not null, record_id ${key} not null,
      field ${key} not null, edit_order bigint not null, primary key (scheme_id, record_id, field))`,
    `create table waiting_photos (scheme_id ${key} not null, user_id ${key} not null,
      member_id ${key} not null, item_id ${key} not null, jpeg ${bytes} not null,
      uploaded_at ${key} not null, primary key (scheme_id, user_id, member_id))`,
    `create table last_syncs (scheme_id ${key} not null, user_id ${key} not null,
      at ${key} not null, app_version text, format integer not null,
      primary key (scheme_id, user_id))`,
  ];
  for (const statement of statements) await sql.raw(statement).execute(trx);
}
