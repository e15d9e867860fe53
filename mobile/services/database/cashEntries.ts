import {
  ACCEPTED_CASH_STATES,
  type CashAmount,
  type CashEntry,
  type CashPage,
  type Instant,
} from '@cbhi/domain';
import { IN_LIST, putRows, type Sql, type SqlValue } from './connection';

// The server's copy of the officer's cash book. Work that it has not accepted is in the queue.

const COLUMNS = ['id', 'at', 'kind', 'state', 'method', 'amount', 'changedAt', 'stale', 'entry'];

async function select(sql: Sql, clauses: string, ...params: SqlValue[]): Promise<CashEntry[]> {
  const rows = await sql.all<{ entry: string }>(
    `SELECT entry FROM cashEntries ${clauses}`,
    ...params,
  );
  return rows.map((row) => JSON.parse(row.entry));
}

export function putCashEntries(sql: Sql, entries: readonly CashEntry[]): Promise<void> {
  const rows = entries.map((entry) => {
    const { id, at, kind, state, method = 'cash', amount, changes = [] } = entry;
    const changedAt = changes.filter(({ what }) => what !== 'confirmed').pop()?.at;
    return [id, at, kind, state, method, amount, changedAt, 0, entry];
  });
  return putRows(sql, 'cashEntries', COLUMNS, rows);
}

/** A book that is sent from its start replaces the old one only once all of it has come. */
export async function storeCashPage(sql: Sql, page: CashPage): Promise<void> {
  const { fromStart, more, accepted = [], unaccepted } = page;
  if (fromStart) await sql.run('UPDATE cashEntries SET stale = 1');
  if (unaccepted) {
    const states = JSON.stringify(ACCEPTED_CASH_STATES);
    await sql.run(`DELETE FROM cashEntries WHERE state NOT ${IN_LIST}`, states);
  }
  await putCashEntries(sql, [...(unaccepted ?? []), ...accepted]);
  if (!more) await sql.run('DELETE FROM cashEntries WHERE stale = 1');
}

export async function readCashEntries(sql: Sql, ids: string[]): Promise<CashEntry[]> {
  return ids.length === 0 ? [] : select(sql, `WHERE id ${IN_LIST}`, JSON.stringify(ids));
}

export function readNewestCashEntries(sql: Sql, limit: number): Promise<CashEntry[]> {
  return select(sql, 'ORDER BY at DESC, id DESC LIMIT ?', limit);
}

/** Entries whose amount or receipt a supervisor has changed since then, or that one has voided. */
export function readCashChangedSince(sql: Sql, since: Instant): Promise<CashEntry[]> {
  return select(sql, 'WHERE changedAt >= ? ORDER BY changedAt DESC', since);
}

export async function readNewestReceiptNumbers(sql: Sql, limit: number): Promise<string[]> {
  const [row] = await sql.all<{ numbers: string }>(
    `SELECT json_group_array(entry ->> 'reference') AS numbers FROM (
       SELECT entry FROM cashEntries WHERE +kind = 'receipt' ORDER BY at DESC LIMIT ?)`,
    limit,
  );
  return (JSON.parse(row?.numbers ?? '[]') as (string | null)[]).flatMap((one) => one ?? []);
}

/** Entries that are alike, added up: years of rows are slow to hand over from the database. */
export function readCashAmounts(sql: Sql, exceptIds: string[]): Promise<CashAmount[]> {
  return sql.all(
    `SELECT kind, state, method, sum(amount) AS amount FROM cashEntries WHERE id NOT ${IN_LIST}
     GROUP BY kind, state, method`,
    JSON.stringify(exceptIds),
  );
}
