import {
  accountOf,
  addisDayOf,
  cashOf,
  headOf,
  sumOf,
  type Instant,
  type IsoDate,
  type Santim,
} from '@cbhi/domain';
import type { Sql } from '../database/connection';
import { readHouseholds } from '../database/households';
import { lookUp, lookupKeys } from '../database/indexes';
import { actionOf, readEntriesOfDay, type QueueEntry, type SyncState } from '../database/queue';
import type { Device } from '../device';

export interface CashReceipt {
  paymentId: string;
  householdId: string;
  householdNumber: string;
  headName: string;
  receiptNumber: string;
  amount: Santim;
  receivedAt: Instant;
  state: SyncState | 'voided';
}

export interface CashSummary {
  /** The cash to hand over: every receipt that is not voided, synced or not. */
  total: Santim;
  /** The part of the total that the server has not accepted yet. */
  unsynced: Santim;
  /** Still owed on the memberships that the officer worked on that day. */
  outstanding: Santim;
  receipts: CashReceipt[];
}

/** The server dates a payment itself when the phone's clock was wrong, and it then counts on that day alone. */
async function paymentsOfOtherDays(
  sql: Sql,
  entries: QueueEntry[],
  day: IsoDate,
): Promise<Set<string>> {
  const ids = [...new Set(entries.map((entry) => entry.householdId))];
  const payments = (await readHouseholds(sql, ids))
    .flatMap((household) => household.memberships)
    .flatMap((membership) => membership.payments);
  return new Set(payments.filter((one) => addisDayOf(one.receivedAt) !== day).map(({ id }) => id));
}

export function summariseCash(device: Device, day: IsoDate): Promise<CashSummary> {
  const isOwn = (userId: string, at: Instant): boolean =>
    userId === device.userId && addisDayOf(at) === day;
  return device.db.read(async (sql) => {
    const receipts = new Map<string, CashReceipt>();
    // The queue comes first, since it also holds cash that is on no household here: that of a refused
    // renewal, or of a kebele that has left the phone.
    const entries = await readEntriesOfDay(sql, day);
    const redated = await paymentsOfOtherDays(sql, entries, day);
    for (const entry of entries) {
      const cash = cashOf(actionOf(entry));
      if (!cash || redated.has(cash.id)) continue;
      const { householdId, householdNumber, headName, state } = entry;
      const receipt = {
        receiptNumber: cash.receiptNumber ?? '',
        amount: cash.amount,
        receivedAt: entry.item.payload.capturedAt,
      };
      receipts.set(cash.id, {
        paymentId: cash.id,
        householdId,
        householdNumber,
        headName,
        state,
        ...receipt,
      });
    }

    let outstanding = 0;
    for (const household of await readHouseholds(sql, await lookUp(sql, lookupKeys.workday(day)))) {
      const { id: householdId, householdNumber } = household;
      const headName = headOf(household)?.fullName ?? '';
      for (const membership of household.memberships) {
        const taken = membership.payments.filter((payment) =>
          isOwn(payment.receivedBy, payment.receivedAt),
        );
        if (taken.length > 0 || isOwn(membership.enrolledBy, membership.enrolledAt)) {
          outstanding += accountOf(household, membership).outstanding;
        }
        for (const { id, receiptNumber, amount, receivedAt, voidReason } of taken) {
          const state = voidReason === null ? (receipts.get(id)?.state ?? 'synced') : 'voided';
          receipts.set(id, {
            paymentId: id,
            householdId,
            householdNumber,
            headName,
            receiptNumber,
            amount,
            receivedAt,
            state,
          });
        }
      }
    }

    const list = [...receipts.values()].sort(
      (a, b) => Date.parse(a.receivedAt) - Date.parse(b.receivedAt),
    );
    const totalOf = (states: CashReceipt['state'][]): Santim =>
      sumOf(list, (receipt) => (states.includes(receipt.state) ? receipt.amount : 0));
    return {
      total: totalOf(['synced', 'pending', 'failed']),
      unsynced: totalOf(['pending', 'failed']),
      outstanding,
      receipts: list,
    };
  });
}
