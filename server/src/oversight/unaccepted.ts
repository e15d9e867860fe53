import {
  cashEntryOf,
  cashOf,
  findById,
  headOf,
  HouseholdSet,
  isHouseholdAction,
  knownPartOf,
  targetIdOf,
  type Action,
  type CashEntry,
  type UnacceptedItem,
} from '@cbhi/domain';
import type { Database } from '../db';
import { loadOwners } from '../households';
import { selectUnaccepted, sentAs, type ItemState } from '../sync';
import { listUsers } from '../users';

// Wide enough to show what a wrong clock said. At the ends of the calendar, such as 9999-12-31,
// converting a date to Addis Ababa time fails, and would take the whole list with it.
const SHOWN_CAPTURE_TIMES = { from: Date.UTC(1900, 0), to: Date.UTC(2200, 0) };

export interface Unaccepted {
  summary: UnacceptedItem;
  /** Undefined when too little of the item can be read. */
  action: Action | undefined;
  cash: CashEntry | null;
}

function captureTimeOf(action: Action | undefined): string | null {
  if (!action) return null;
  const time = Date.parse(action.payload.capturedAt);
  const { from, to } = SHOWN_CAPTURE_TIMES;
  return time >= from && time < to ? action.payload.capturedAt : null;
}

function subjectOf(action: Action | undefined, householdSet: HouseholdSet): string | null {
  if (!action || !isHouseholdAction(action)) return null;
  if (action.kind === 'enroll') {
    const head = action.payload.members.find((member) => member.relationship === 'head');
    return [head?.fullName, action.payload.temporaryNumber].filter(Boolean).join(' · ');
  }
  const household = householdSet.ownerOf(targetIdOf(action));
  return household ? `${headOf(household)?.fullName} · ${household.householdNumber}` : null;
}

/** A scheme's items that are neither accepted nor corrected, and the households that they name. */
export async function loadUnaccepted(
  db: Database,
  schemeId: string,
  only: { state?: ItemState; userId?: string; limit?: number } = {},
): Promise<{ items: Unaccepted[]; householdSet: HouseholdSet }> {
  const users = await listUsers(db, schemeId);
  const read = (await selectUnaccepted(db, schemeId, only)).map((row) => {
    const sent = sentAs(row);
    return { row, sent, action: knownPartOf(sent) };
  });
  const recordIds = read.flatMap(({ action }) =>
    action && isHouseholdAction(action)
      ? [targetIdOf(action), cashOf(action)?.id ?? action.recordId]
      : [],
  );
  const householdSet = new HouseholdSet(await loadOwners(db, schemeId, recordIds));
  const items = read.map(({ row, sent, action }) => {
    const cash = cashEntryOf(sent, 'pending', Date.parse(row.receivedAt));
    const summary = {
      id: row.id,
      officerId: row.userId,
      officerName: findById(users, row.userId)?.displayName ?? '',
      kind: action?.kind ?? null,
      subject: subjectOf(action, householdSet),
      error: row.error ?? '',
      capturedAt: captureTimeOf(action),
      receivedAt: row.receivedAt,
      receiptNumber: cash?.reference ?? null,
      amount: cash?.amount ?? 0,
      discarded: row.state === 'discarded',
    };
    return { summary, action, cash };
  });
  return { items, householdSet };
}
