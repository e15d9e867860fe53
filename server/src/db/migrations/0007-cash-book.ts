import { sql } from 'kysely';
import type { Database } from '../database';
import { COLUMN_TYPES, type Engine } from '../engine';

export async function addCashBook(trx: Database, engine: Engine): Promise<void> {
  const { key } = COLUMN_TYPES[engine];
  const statements = [
    ...['payments', 'refunds'].flatMap((table) => [
      `alter table ${table} add column sequence bigint not null default 0`,
      `update ${table} set sequence = (select sequence from households
        where households.scheme_id = ${table}.scheme_id and households.id = ${table}.household_id)`,
    ]),
    `create table handovers (scheme_id ${key} not null, id ${key} not null, amount bigint not null,
      reference text not null, handed_by ${key} not null, handed_at ${key} not null, counted bigint,
      counts text not null, sequence bigint not null, primary key (scheme_id, id))`,
    'create index payments_by_cursor on payments (scheme_id, received_by, sequence)',
    'create index refunds_by_cursor on refunds (scheme_id, refunded_by, sequence)',
    'create index handovers_by_cursor on handovers (scheme_id, handed_by, sequence)',
    `create index payments_by_day on payments
      (scheme_id, received_by, method, void_reason, (substr(received_at, 1, 10)), received_at, amount)`,
    `create index change_log_of_payments on change_log (scheme_id, entity_id)
      where entity = 'payment'`,
    `create index sync_items_kept on sync_items (scheme_id, user_id)
      where body is not null and state <> 'corrected'`,
  ];
  for (const statement of statements) await sql.raw(statement).execute(trx);
}
