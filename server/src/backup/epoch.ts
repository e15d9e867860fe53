import { randomBytes } from 'node:crypto';
import { HOUR_MS, toInstant } from '@cbhi/domain';
import { inTransaction, type CountersTable, type Database } from '../db';
import { reopenHeldItems } from '../sync';

export type CounterValues = Partial<Record<CountersTable['name'], number>>;

/** Well above what the whole country issues in an hour. */
const MOST_PER_HOUR = { household: 100_000, device: 1_000 };

/**
 * Makes a restored database safe to serve: phones learn that they must resend, everyone signs in
 * again, and no number is issued a second time. `issued` is what the lost database had reached.
 */
export function beginEpoch(db: Database, now: number, issued: CounterValues = {}): Promise<string> {
  return inTransaction(db, async (trx) => {
    const counters = await trx.selectFrom('counters').selectAll().execute();
    for (const { name, value, movedAt } of counters) {
      // Fractions count, so that a second restore of one backup lands beyond the first.
      const hours = Math.max(0, now - Date.parse(movedAt)) / HOUR_MS;
      const estimate = value + Math.ceil(MOST_PER_HOUR[name] * (1 + hours));
      await trx
        .updateTable('counters')
        .set({ value: Math.max(estimate, issued[name] ?? 0), movedAt: toInstant(now) })
        .where('name', '=', name)
        .execute();
    }
    await trx.deleteFrom('authorizationCodes').execute();
    await trx.deleteFrom('sessions').execute();
    await reopenHeldItems(trx);
    const epoch = randomBytes(9).toString('base64url');
    await trx.updateTable('installation').set({ epoch }).execute();
    return epoch;
  });
}
