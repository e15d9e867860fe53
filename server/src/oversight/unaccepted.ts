import {
  HOLD_REASONS,
  cashOf,
  headOf,
  HouseholdSet,
  readItem,
  targetIdOf,
  type Action,
  type UnacceptedItem,
} from '@cbhi/domain';
import type { Database } from '../db';
import { loadOwners } from '../households';

export interface Unaccepted {
  summary: UnacceptedItem;
  action: Action | undefined;
}

function subjectOf(action: Action | undefined, householdSet: HouseholdSet): string | null {
  if (!action || action.kind === 'discard') return null;
  if (action.kind === 'enroll') {
    const head = action.payload.members.find((member) => member.relationship === 'head');
    return [head?.fullName, action.payload.temporaryNumber].filter(Boolean).join(' · ');
  }
  const household = householdSet.ownerOf(targetIdOf(action));
  return household ? `${headOf(household)?.fullName} · ${household.householdNumber}` : null;
}

/** A scheme's failed items that nothing has replaced, oldest first, and the households that they name. */
export async function loadUnaccepted(
  db: Database,
  schemeId: string,
  { heldOnly = false, limit = 2 ** 31 - 1 } = {},
): Promise<{ items: Unaccepted[]; householdSet: HouseholdSet }> {
  const rows = await db
    .selectFrom('syncItems')
    .innerJoin('users', (join) =>
      join.onRef('users.id', '=', 'syncItems.userId').on('users.schemeId', '=', schemeId),
    )
    .select(['syncItems.id', 'userId', 'displayName', 'error', 'body', 'receivedAt', 'discardedAt'])
    .where('syncItems.schemeId', '=', schemeId)
    .where('state', '=', 'failed')
    .where('replacedBy', 'is', null)
    .$if(heldOnly, (query) => query.where('error', 'in', HOLD_REASONS))
    .orderBy('receivedAt')
    .orderBy('position')
    .limit(limit)
    .execute();
  const read = rows.map((row) => {
    const outcome = readItem(JSON.parse(row.body ?? 'null'));
    return { row, action: outcome.ok ? outcome.value : undefined };
  });
  const recordIds = read.flatMap(({ action }) =>
    action && action.kind !== 'discard'
      ? [targetIdOf(action), cashOf(action)?.id ?? action.recordId]
      : [],
  );
  const householdSet = new HouseholdSet(await loadOwners(db, schemeId, recordIds));
  const items = read.map(({ row, action }) => {
    const cash = action && cashOf(action);
    const summary = {
      id: row.id,
      officerId: row.userId,
      officerName: row.displayName,
      kind: action?.kind ?? null,
      subject: subjectOf(action, householdSet),
      error: row.error ?? '',
      capturedAt: action?.payload.capturedAt ?? null,
      receivedAt: row.receivedAt,
      receiptNumber: cash?.receiptNumber ?? null,
      amount: cash?.amount ?? 0,
      discarded: row.discardedAt !== null,
    };
    return { summary, action };
  });
  return { items, householdSet };
}
