import {
  accountOf,
  cashOf,
  claimedTermsOf,
  findById,
  isLive,
  RefusedError,
  sumCash,
  type Action,
  type Household,
  type HouseholdSet,
  type Totals,
  type TotalsRow,
} from '@cbhi/domain';
import { readSnapshot, type Database } from '../db';
import { householdsInPeriod } from '../households';
import { loadKebeles, loadPeriods } from '../reference';
import { listUsers, type Caller } from '../users';
import { loadUnaccepted } from './unaccepted';

const NOTHING = {
  new: 0,
  renewed: 0,
  indigent: 0,
  late: 0,
  cash: 0,
  outstanding: 0,
  voided: 0,
  owedBack: 0,
};

/** Memberships count for the officer who enrolled them, and cash for the officer who took it. */
async function sumPeriod(db: Database, caller: Caller, periodId: string): Promise<TotalsRow[]> {
  const kebeles = await loadKebeles(db, caller);
  const users = await listUsers(db, caller.schemeId);
  const rows = new Map<string, TotalsRow>();
  const rowOf = (kebeleId: string, officerId: string): TotalsRow => {
    const key = kebeleId + officerId;
    const row = rows.get(key) ?? {
      ...NOTHING,
      kebeleId,
      officerId,
      kebeleName: findById(kebeles, kebeleId)?.name ?? '',
      officerName: findById(users, officerId)?.displayName ?? '',
    };
    rows.set(key, row);
    return row;
  };

  const add = (household: Household): void => {
    const { kebeleId, memberships } = household;
    for (const membership of memberships.filter((one) => one.periodId === periodId)) {
      const row = rowOf(kebeleId, membership.enrolledBy);
      const { outstanding, owedBack } = accountOf(household, membership);
      row.outstanding += outstanding;
      row.owedBack += owedBack;
      for (const { receivedBy, voidReason, method, amount } of membership.payments) {
        const collector = rowOf(kebeleId, receivedBy);
        const state = voidReason === null ? 'recorded' : 'voided';
        collector.cash += sumCash([{ kind: 'receipt', state, method, amount }]).received;
        if (state === 'voided') collector.voided += amount;
      }
      if (!isLive(membership)) continue;
      row[membership.kind === 'new' ? 'new' : 'renewed'] += 1;
      row.indigent += Number(membership.type === 'indigent');
      row.late += Number(membership.late);
    }
  };

  for await (const page of householdsInPeriod(db, { id: periodId, schemeId: caller.schemeId })) {
    page.forEach(add);
  }
  return [...rows.values()].sort(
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

export function readTotals(db: Database, caller: Caller, periodId: string): Promise<Totals> {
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
