import { headOf, type CashEntry, type Household } from '@cbhi/domain';
import { putCashEntries } from './cashEntries';
import type { Sql } from './connection';
import { cashOn, readEveryEntry } from './queue';

function receiptsOn(household: Household, userId: string): CashEntry[] {
  const { id: householdId, householdNumber, memberships } = household;
  const named = { householdId, householdNumber, headName: headOf(household)?.fullName };
  return memberships
    .flatMap(({ payments }) => payments)
    .filter(({ receivedBy }) => receivedBy === userId)
    .map(({ id, amount, receivedAt: at, receiptNumber: reference, voidReason }) => {
      const state = voidReason === null ? 'recorded' : 'voided';
      return { id, kind: 'receipt', state, amount, at, reference, ...named };
    });
}

/** Starts the book from what release 1.0 left on the phone, so that it has a figure before its next sync. */
export async function startCashBook(sql: Sql): Promise<void> {
  await sql.script(`
    CREATE TABLE cashEntries (
      id TEXT PRIMARY KEY, at TEXT NOT NULL, kind TEXT NOT NULL, state TEXT NOT NULL,
      method TEXT NOT NULL, amount INTEGER NOT NULL, changedAt TEXT, stale INTEGER NOT NULL,
      entry TEXT NOT NULL
    );
    CREATE INDEX cashEntries_at ON cashEntries (at, id);
    CREATE INDEX cashEntries_sums ON cashEntries (kind, state, method, amount, id);
    CREATE INDEX cashEntries_changed ON cashEntries (changedAt) WHERE changedAt IS NOT NULL;
    CREATE INDEX cashEntries_stale ON cashEntries (stale) WHERE stale = 1;
  `);
  const accepted = (await readEveryEntry(sql)).filter(({ state }) => state === 'synced');
  await putCashEntries(
    sql,
    accepted.flatMap((entry) => cashOn(entry) ?? []),
  );
  const rows = await sql.all<{ base: string; userId: string }>(
    `SELECT base, value ->> 'id' AS userId FROM households, facts
     WHERE name = 'profile' AND instr(base, '"receivedBy":"' || (value ->> 'id'))`,
  );
  await putCashEntries(
    sql,
    rows.flatMap(({ base, userId }) => receiptsOn(JSON.parse(base), userId)),
  );
}
