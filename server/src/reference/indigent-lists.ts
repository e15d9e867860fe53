import { referenceKey, type IndigentEntry, type IndigentList, type Period } from '@cbhi/domain';
import { bumpRevision, inScheme, insertRows, type Database } from '../db';

export type PeriodKey = Pick<Period, 'id' | 'schemeId'>;

export interface IndigentListChanges<Entry> {
  added: number;
  changed: number;
  unchanged: number;
  removed: number;
  /** Left out, since the list has their reference in another kebele. */
  conflicts: Entry[];
}

function entriesOf(db: Database, { schemeId, id }: PeriodKey) {
  return db
    .selectFrom('indigentEntries')
    .select(['reference', 'kebeleId', 'headName', 'village'])
    .where('schemeId', '=', schemeId)
    .where('periodId', '=', id);
}

/** In the order in which they were imported. None when the period has no list. */
export function loadIndigentEntries(db: Database, period: PeriodKey): Promise<IndigentEntry[]> {
  return entriesOf(db, period).orderBy('position').execute();
}

/** What a phone needs: the lists of the open periods, with only these kebeles' entries. */
export async function loadIndigentLists(
  db: Database,
  periods: readonly Period[],
  kebeleIds: readonly string[],
): Promise<IndigentList[]> {
  const lists: IndigentList[] = [];
  for (const period of periods.filter(({ status }) => status === 'open')) {
    const all = entriesOf(db, period);
    if (!(await all.limit(1).executeTakeFirst())) continue;
    const entries = await all.where('kebeleId', 'in', kebeleIds).orderBy('position').execute();
    lists.push({ periodId: period.id, entries });
  }
  return lists;
}

function mergeEntries<Entry extends IndigentEntry>(
  stored: readonly IndigentEntry[],
  incoming: readonly Entry[],
  replace: boolean,
): { entries: IndigentEntry[]; changes: IndigentListChanges<Entry> } {
  const before = new Map(stored.map((entry) => [referenceKey(entry.reference), entry]));
  const after = new Map(replace ? [] : before);
  const counts = { added: 0, changed: 0, unchanged: 0 };
  const conflicts: Entry[] = [];
  for (const entry of incoming) {
    const { reference, kebeleId, headName, village } = entry;
    const old = before.get(referenceKey(reference));
    // Two kebeles' files, each numbered from 1, must not overwrite each other.
    if (old && !replace && old.kebeleId !== kebeleId) {
      conflicts.push(entry);
      continue;
    }
    const next = { reference, kebeleId, headName, village };
    after.set(referenceKey(reference), next);
    const same = JSON.stringify(old) === JSON.stringify(next);
    counts[same ? 'unchanged' : old ? 'changed' : 'added']++;
  }
  const removed = before.size + counts.added - after.size;
  return { entries: [...after.values()], changes: { ...counts, removed, conflicts } };
}

/** Adds or corrects by reference, all or nothing. `replace` also removes every entry that is not given. */
export async function saveIndigentEntries<Entry extends IndigentEntry>(
  db: Database,
  period: PeriodKey,
  incoming: readonly Entry[],
  { replace = false, dryRun = false } = {},
): Promise<IndigentListChanges<Entry>> {
  if (dryRun) return mergeEntries(await loadIndigentEntries(db, period), incoming, replace).changes;
  const { schemeId, id: periodId } = period;
  return inScheme(db, schemeId, async (trx) => {
    const stored = await loadIndigentEntries(trx, period);
    const { entries, changes } = mergeEntries(stored, incoming, replace);
    if (changes.added + changes.changed + changes.removed === 0) return changes;
    await trx
      .deleteFrom('indigentEntries')
      .where('schemeId', '=', schemeId)
      .where('periodId', '=', periodId)
      .execute();
    const rows = entries.map((entry, position) => ({ ...entry, schemeId, periodId, position }));
    await insertRows(trx, 'indigentEntries', rows);
    await bumpRevision(trx, schemeId);
    return changes;
  });
}
