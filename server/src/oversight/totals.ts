import {
  cashOf,
  claimedTermsOf,
  findById,
  RefusedError,
  type Action,
  type HouseholdSet,
  type Totals,
  type TotalsRow,
} from '@cbhi/domain';
import { readSnapshot, type Database } from '../db';
import { finishRecounts, sumTallies } from '../households';
import { loadKebeles, loadPeriods } from '../reference';
import { listUsers, type Caller } from '../users';
import { loadUnaccepted } from './unaccepted';

/** Memberships count for the officer who enrolled them, and cash for the officer who took it. */
async function sumPeriod(db: Database, caller: Caller, periodId: string): Promise<TotalsRow[]> {
  const kebeles = await loadKebeles(db, caller);
  const users = await listUsers(db, caller.schemeId);
  const sums = await sumTallies(db, { id: periodId, schemeId: caller.schemeId });
  return sums
    .filter(({ records }) => records > 0)
    .map(({ kebeleId, officerId, late, cash, outstanding, voided, owedBack, ...sum }) => ({
      kebeleId,
      officerId,
      kebeleName: findById(kebeles, kebeleId)?.name ?? '',
      officerName: findById(users, officerId)?.displayName ?? '',
      new: sum.soldNew,
      renewed: sum.soldRenewed,
      indigent: sum.soldIndigent,
      late,
      cash,
      outstanding,
      voided,
      owedBack,
    }))
    .sort(
      (a, b) =>
        a.kebeleName.localeCompare(b.kebeleName) || a.officerName.localeCompare(b.officerName),
    );
}

function periodIdOf(action: Action, householdSet: HouseholdSet): string | undefined {
  if (action.kind !== 'pay' && action.kind !== 'addMember') return claimedTermsOf(action)?.periodId;
  const membershipId =
    action.kind === 'pay' ? action.payload.membershipId : action.payload.payment?.membershipId;
  return findById(householdSet.ownerOf(membershipId ?? '')?.memberships ?? [], membershipId)
    ?.periodId;
}

export async function readTotals(db: Database, caller: Caller, periodId: string): Promise<Totals> {
  await finishRecounts(db, caller.schemeId);
  return readSnapshot(db, async (trx) => {
    const periods = await loadPeriods(trx, caller);
    if (!findById(periods, periodId)) throw new RefusedError('not_found');
    const { items, householdSet } = await loadUnaccepted(trx, caller.schemeId);
    const unacceptedCash = items.filter(({ action, cash }) => {
      if (!cash?.amount || cash.kind !== 'receipt' || action?.kind === 'discard') return false;
      if (action && householdSet.ownerOf(cashOf(action)?.id ?? '')) return false;
      // Cash that names no known period shows in every period, so that it is never out of sight.
      const named = action && findById(periods, periodIdOf(action, householdSet));
      return (named?.id ?? periodId) === periodId;
    });
    return {
      rows: await sumPeriod(trx, caller, periodId),
      unacceptedCash: unacceptedCash.map((item) => item.summary),
    };
  });
}
