import {
  findById,
  headOf,
  historyOf,
  recordIdsOf,
  type HistoryEvent,
  type HistoryPage,
  type Household,
  type LoggedChange,
} from '@cbhi/domain';
import { readSnapshot, type Database } from '../db';
import { loadChanges, loadOwners } from '../households';
import { requireOwner } from './changes';
import { loadAuthorNames } from './names';

const EVENTS_PER_PAGE = 100;

const idsOf = (records: readonly { id: string }[]): string[] => records.map(({ id }) => id);

type Merged = { id: string; mergedInto: string | null };

/** Loads the rows that lead to these ids through `mergedInto`. Returns what finds those behind some of them. */
async function loadMergedInto<Row extends Merged>(
  ids: string[],
  select: (targetIds: string[]) => Promise<Row[]>,
): Promise<(targetIds: string[]) => Row[]> {
  const rows = new Map<string, Row>();
  for (let wanted = ids; wanted.length > 0;) {
    const found = (await select(wanted)).filter(({ id }) => !rows.has(id));
    found.forEach((row) => rows.set(row.id, row));
    wanted = idsOf(found);
  }
  return (targetIds) => {
    const leadsThere = ({ mergedInto }: Merged): boolean => {
      const next = rows.get(mergedInto ?? '');
      return targetIds.includes(mergedInto ?? '') || (next !== undefined && leadsThere(next));
    };
    return [...rows.values()].filter((row) => !targetIds.includes(row.id) && leadsThere(row));
  };
}

/** Household numbers, by the id of a household or of one of its members. */
async function loadNumbers(
  db: Database,
  schemeId: string,
  ids: string[],
): Promise<(id: string) => string | undefined> {
  const members = await db
    .selectFrom('members')
    .select(['id', 'householdId'])
    .where('schemeId', '=', schemeId)
    .where('id', 'in', ids)
    .execute();
  const households = await db
    .selectFrom('households')
    .select(['id', 'householdNumber'])
    .where('schemeId', '=', schemeId)
    .where('id', 'in', [...ids, ...members.map((one) => one.householdId)])
    .execute();
  return (id) => findById(households, findById(members, id)?.householdId ?? id)?.householdNumber;
}

/** Returns what gives each of these households' history, oldest first. Call it inside a snapshot. */
export async function loadHistories(
  db: Database,
  schemeId: string,
  households: readonly Household[],
): Promise<(household: Household) => HistoryEvent[]> {
  const absorbedBy = await loadMergedInto(idsOf(households), (ids) =>
    db
      .selectFrom('households')
      .select(['id', 'mergedInto', 'householdNumber', 'createdBy', 'createdAt', 'splitFrom'])
      .where('schemeId', '=', schemeId)
      .where('mergedInto', 'in', ids)
      .execute(),
  );
  const formerOf = await loadMergedInto(idsOf(households.flatMap((one) => one.members)), (ids) =>
    db
      .selectFrom('members')
      .select(['id', 'mergedInto', 'fullName'])
      .where('schemeId', '=', schemeId)
      .where('mergedInto', 'in', ids)
      .execute(),
  );
  const partsOf = (household: Household) => {
    const absorbed = absorbedBy([household.id]);
    const formerRecords = formerOf(idsOf(household.members));
    const ids = [...recordIdsOf(household), ...idsOf(absorbed), ...idsOf(formerRecords)];
    return { absorbed, formerRecords, ids };
  };

  const parts = households.map(partsOf);
  const log = await loadChanges(
    db,
    schemeId,
    parts.flatMap(({ ids }) => ids),
  );
  const logById = new Map<string, LoggedChange[]>();
  for (const change of log)
    logById.set(change.entityId, [...(logById.get(change.entityId) ?? []), change]);
  const origins = [...households, ...parts.flatMap(({ absorbed }) => absorbed)];
  const numberOf = await loadNumbers(db, schemeId, [
    ...origins.flatMap(({ id, splitFrom }) => [id, splitFrom ?? id]),
    ...log.flatMap(({ field, newValue }) => (field === 'mergedInto' && newValue) || []),
  ]);
  const kebeles = await db
    .selectFrom('kebeles')
    .select(['id', 'name'])
    .where('schemeId', '=', schemeId)
    .execute();

  return (household) => {
    const { ids, ...related } = partsOf(household);
    return historyOf({
      household,
      ...related,
      log: ids.flatMap((id) => logById.get(id) ?? []),
      numberOf,
      kebeleNameOf: (id) => findById(kebeles, id)?.name,
    });
  };
}

/** A household that was merged away has the history of the one that it went into. */
export function readHistory(
  db: Database,
  schemeId: string,
  householdId: string,
  page: number,
): Promise<HistoryPage> {
  return readSnapshot(db, async (trx) => {
    const household = requireOwner(await loadOwners(trx, schemeId, [householdId]), householdId);
    const events = (await loadHistories(trx, schemeId, [household]))(household).reverse();
    const nameOf = await loadAuthorNames(trx, schemeId);
    const end = (page + 1) * EVENTS_PER_PAGE;
    return {
      household: {
        id: household.id,
        number: household.householdNumber,
        headName: headOf(household)?.fullName,
      },
      events: events
        .slice(end - EVENTS_PER_PAGE, end)
        .map(({ userId, ...event }) => ({ ...event, by: nameOf(userId) })),
      more: events.length > end,
    };
  });
}
