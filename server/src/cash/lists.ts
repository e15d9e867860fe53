import { headOf, newestFirst, overRefunded, type Refund, type Santim } from '@cbhi/domain';
import type { Database } from '../db';
import { loadHouseholds } from '../households';
import { loadReceipts, type OfficerEntry } from './accepted';
import { loadUnacceptedCash } from './unaccepted';

export type { OfficerEntry };

/** Cash that officers have given up, newest first. `fate` is absent where the discard did not say. */
export async function listDiscardedCash(db: Database, schemeId: string): Promise<OfficerEntry[]> {
  const entries = await loadUnacceptedCash(db, schemeId);
  return entries.filter(({ state }) => state === 'discarded').sort(newestFirst);
}

/** Payments that families made at a bank, newest first, to hold against the bank's statement. */
export async function listBankPayments(db: Database, schemeId: string): Promise<OfficerEntry[]> {
  const entries = await loadReceipts(db, { schemeId }, { method: 'bank' });
  return entries.filter(({ state }) => state !== 'voided').sort(newestFirst);
}

export interface OverRefund {
  householdId: string;
  householdNumber: string;
  kebeleId: string;
  headName: string | undefined;
  membershipId: string;
  periodId: string;
  /** Paid out above what was owed back. */
  excess: Santim;
  refunds: Refund[];
}

/** Memberships on which more was refunded than was owed back. Call it inside a snapshot. */
export async function listOverRefunds(db: Database, schemeId: string): Promise<OverRefund[]> {
  const refunded = await db
    .selectFrom('refunds')
    .select('householdId')
    .distinct()
    .where('schemeId', '=', schemeId)
    .execute();
  const ids = refunded.map(({ householdId }) => householdId);
  return (await loadHouseholds(db, schemeId, ids)).flatMap((household) =>
    household.memberships.flatMap((membership) => {
      const excess = overRefunded(household, membership);
      if (excess === 0) return [];
      const { id: householdId, householdNumber, kebeleId } = household;
      const { id: membershipId, periodId, refunds } = membership;
      const headName = headOf(household)?.fullName;
      const named = { householdId, householdNumber, kebeleId, headName };
      return { ...named, membershipId, periodId, excess, refunds };
    }),
  );
}
