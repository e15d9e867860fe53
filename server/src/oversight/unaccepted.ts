import {
  addisDayOf,
  cashEntryOf,
  cashOf,
  currentMembership,
  findById,
  headOf,
  HouseholdSet,
  isHouseholdAction,
  knownPartOf,
  targetIdOf,
  type Action,
  type CashEntry,
  type MembershipType,
  type UnacceptedItem,
} from '@cbhi/domain';
import type { Database } from '../db';
import { loadOwners } from '../households';
import { selectUnaccepted, type ItemSelection } from '../items';
import { sentAs } from '../sync';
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

/** The type is the one that is being sold, or else that of the membership which the work bears on. */
function kebeleAndTypeOf(
  action: Action | undefined,
  householdSet: HouseholdSet,
  day: string,
): { kebeleId?: string; type?: MembershipType } {
  if (!action || !isHouseholdAction(action)) return {};
  if (action.kind === 'enroll')
    return { kebeleId: action.payload.kebeleId, type: action.payload.membership.type };
  const household = householdSet.ownerOf(targetIdOf(action));
  const membership =
    household &&
    (findById(household.memberships, targetIdOf(action)) ?? currentMembership(household, day));
  const type = action.kind === 'renew' ? action.payload.type : membership?.type;
  return { kebeleId: household?.kebeleId, type };
}

/** A scheme's items that are neither accepted nor corrected, and the households that they name. */
export async function loadUnaccepted(
  db: Database,
  schemeId: string,
  only: ItemSelection = {},
): Promise<{ items: Unaccepted[]; householdSet: HouseholdSet }> {
  const users = await listUsers(db, schemeId);
  const kebeles = await db
    .selectFrom('kebeles')
    .select(['id', 'name'])
    .where('schemeId', '=', schemeId)
    .execute();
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
    const { kebeleId, type } = kebeleAndTypeOf(action, householdSet, addisDayOf(row.receivedAt));
    const summary = {
      id: row.id,
      officerId: row.userId,
      officerName: findById(users, row.userId)?.displayName ?? '',
      kind: action?.kind ?? null,
      subject: subjectOf(action, householdSet),
      kebeleName: findById(kebeles, kebeleId)?.name ?? null,
      type: type ?? null,
      note: row.note,
      method: cash?.method ?? 'cash',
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
