import { packHouseholds, type KebelePage, type SentMembers } from '@cbhi/domain';
import type { Database } from '../db';
import { loadDepartures } from './departures';
import { HOUSEHOLD_COLUMNS, withChildren } from './load';

export const PAGE_SIZE = 1000;
/** Enough to tell one epoch from another, since every sync carries its cursors. */
const EPOCH_LETTERS = 8;

export interface PageScope {
  schemeId: string;
  epoch: string;
  sent?: SentMembers;
}

/** `epoch.sequence`, and `.id` too when the page ends inside one commit. Any other starts over. */
function readCursor(cursor: string, epoch: string): { sequence: number; id?: string } {
  const [, ofEpoch, sequence, id] = /^(.+?)\.(\d{1,10})(?:\.([\w-]+))?$/.exec(cursor) ?? [];
  return ofEpoch === epoch.slice(0, EPOCH_LETTERS) && Number(sequence) < 2 ** 31
    ? { sequence: Number(sequence), id }
    : { sequence: 0 };
}

/** A kebele's households that changed after the cursor, in commit order. Call it inside a snapshot. */
export async function readPage(
  db: Database,
  { schemeId, epoch, sent }: PageScope,
  kebeleId: string,
  since: string,
  size: number,
): Promise<KebelePage> {
  const start = readCursor(since, epoch);
  const changed = db
    .selectFrom('households')
    .where('schemeId', '=', schemeId)
    .where('kebeleId', '=', kebeleId)
    .where((eb) =>
      start.id
        ? eb(eb.refTuple('sequence', 'id'), '>', eb.tuple(start.sequence, start.id))
        : eb('sequence', '>', start.sequence),
    );
  const rows = await changed
    .select([...HOUSEHOLD_COLUMNS, 'sequence'])
    .orderBy('sequence')
    .orderBy('id')
    .limit(size)
    .execute();
  const { total } =
    rows.length < size
      ? { total: rows.length }
      : await changed
          .select((eb) => eb.fn.countAll<number>().as('total'))
          .executeTakeFirstOrThrow();
  const more = total > rows.length;
  const last = rows.at(-1) ?? start;
  const departures = await loadDepartures(db, schemeId, kebeleId, start.sequence);
  const end = more
    ? last
    : {
        sequence: Math.max(last.sequence, ...departures.map((one) => one.sequence)),
        id: undefined,
      };
  return {
    kebeleId,
    households: packHouseholds(await withChildren(db, schemeId, rows), sent),
    movedAwayIds:
      departures.length > 0 ? departures.map(({ householdId }) => householdId) : undefined,
    cursor: [epoch.slice(0, EPOCH_LETTERS), end.sequence, ...(more && end.id ? [end.id] : [])].join(
      '.',
    ),
    more,
    remaining: total - rows.length,
  };
}

/** The first page of each kebele that has news for a phone, up to `budget` households in all. */
export async function readFirstPages(
  db: Database,
  scope: PageScope,
  kebeleIds: readonly string[],
  cursors: Record<string, string>,
  budget: number,
): Promise<KebelePage[]> {
  const pages: KebelePage[] = [];
  let left = budget;
  for (const kebeleId of kebeleIds) {
    const page = await readPage(db, scope, kebeleId, cursors[kebeleId] ?? '', left);
    left -= page.households.households.id.length;
    if (page.more || page.cursor !== cursors[kebeleId]) pages.push(page);
  }
  return pages;
}
