import { cashEntryOf, idSchema, oneEntryEach, type CashState } from '@cbhi/domain';
import { sql } from 'kysely';
import type { Database } from '../db';
import { selectKept, type StoredItem } from '../items';
import type { OfficerEntry } from './accepted';
import { targetNames, type Target } from './names';

const MONEY_TABLES = ['payments', 'refunds', 'handovers'] as const;
const OFFICER_COLUMNS = {
  payments: 'receivedBy',
  refunds: 'refundedBy',
  handovers: 'handedBy',
} as const;

// No rule has seen such work. Other waiting work was refused, though for a reason that can pass.
const UNJUDGED = new Set<string | null>(['blocked', 'unsupported', 'server_clock']);

function cashStateOf({ state, error }: StoredItem): CashState {
  if (state === 'waiting') return UNJUDGED.has(error) ? 'pending' : 'refused';
  return state === 'accepted' || state === 'corrected' ? 'discarded' : state;
}

/** Which of these entries are in their officer's book already, through an accepted item. */
async function loadAcceptedKeys(
  db: Database,
  schemeId: string,
  entries: OfficerEntry[],
): Promise<Set<string>> {
  const ids = entries.map(({ id }) => id);
  const keys = new Set<string>();
  for (const table of MONEY_TABLES) {
    const rows = await db
      .selectFrom(table)
      .select(['id', sql.ref<string>(OFFICER_COLUMNS[table]).as('officerId')])
      .where('schemeId', '=', schemeId)
      .where('id', 'in', ids)
      .execute();
    rows.forEach(({ id, officerId }) => keys.add(officerId + id));
  }
  return keys;
}

function recordNamedBy(item: unknown): string | undefined {
  const { householdId, membershipId } = Object(Object(item).payload);
  return idSchema.safeParse(householdId ?? membershipId).data;
}

/** The cash on work that is waiting, held, refused, rejected or discarded. */
export async function loadUnacceptedCash(
  db: Database,
  schemeId: string,
  userId?: string,
): Promise<OfficerEntry[]> {
  const rows = await selectKept(db, schemeId, userId);

  const byOfficer = new Map<string, OfficerEntry[]>();
  // By the cash's id, since a discard names no household and the item that it gives up does.
  const targets = new Map<string, Target>();
  for (const row of rows) {
    // A second correction of work that has been put right already brings no new money.
    if (row.state === 'refused' && row.error === 'already_decided') continue;
    const item: unknown = JSON.parse(row.body as string);
    const entry = cashEntryOf(item, cashStateOf(row), Date.parse(row.receivedAt));
    if (!entry) continue;
    if (!byOfficer.has(row.userId)) byOfficer.set(row.userId, []);
    byOfficer.get(row.userId)?.push({ ...entry, officerId: row.userId });
    const recordId = recordNamedBy(item);
    if (recordId) targets.set(row.userId + entry.id, { officerId: row.userId, recordId });
  }
  const entries = [...byOfficer.values()].flatMap(oneEntryEach);
  if (entries.length === 0) return [];
  const accepted = await loadAcceptedKeys(db, schemeId, entries);
  const namesOf = await targetNames(db, schemeId, [...targets.values()]);
  return entries
    .filter(({ officerId, id }) => !accepted.has(officerId + id))
    .map((entry) => {
      const target = targets.get(entry.officerId + entry.id);
      return { ...entry, ...(target && namesOf(target)) };
    });
}
