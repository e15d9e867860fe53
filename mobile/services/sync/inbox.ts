import {
  DAY_MS,
  unpackHouseholds,
  type Household,
  type KebelePage,
  type SentMembers,
} from '@cbhi/domain';
import { IN_LIST, type Sql } from '../database/connection';
import { updateDeviceState, type DeviceState } from '../database/deviceState';
import { forgetServerCopies, rebuildHouseholds } from '../database/households';
import { noteDifferences } from '../database/notices';
import { UNSYNCED } from '../database/queue';

/** Acknowledged items are kept this long, to be sent again if a restore loses them. */
const RETENTION_MS = 90 * DAY_MS;

export type Page = Omit<KebelePage, 'households'> & { households: Household[] };

export function openPage(page: KebelePage, sent?: SentMembers): Page {
  return { ...page, households: unpackHouseholds(page.households, sent) };
}

export interface Arrival {
  pages: Page[];
  /** Kebeles of which the phone now has everything, its own accepted work included. */
  currentKebeleIds: string[];
  /** Households whose queue entries changed. */
  changedIds: string[];
}

async function settle(
  sql: Sql,
  column: 'kebeleId' | 'householdId',
  ids: string[],
): Promise<string[]> {
  const rows = await sql.all<{ householdId: string }>(
    `UPDATE queue SET settled = 1 WHERE settled = 0 AND state = 'synced' AND ${column} ${IN_LIST}
     RETURNING householdId`,
    JSON.stringify(ids),
  );
  return rows.map((row) => row.householdId);
}

/** Unsent work and photos follow a merged household to the one that was kept. */
async function followMerges(sql: Sql, pulled: Household[]): Promise<string[]> {
  const keptIds: string[] = [];
  for (const { id, mergedInto } of pulled) {
    if (!mergedInto) continue;
    await sql.run(
      `UPDATE queue SET householdId = ? WHERE ${UNSYNCED} AND kind <> 'enroll' AND householdId = ?`,
      mergedInto,
      id,
    );
    await sql.run('UPDATE photos SET householdId = ? WHERE householdId = ?', mergedInto, id);
    keptIds.push(mergedInto);
  }
  return keptIds;
}

/** Stores pulled pages with their cursors, so that a broken pull resumes where it stopped. */
export async function receive(
  sql: Sql,
  userId: string,
  state: DeviceState,
  arrival: Arrival,
): Promise<void> {
  const { pages, currentKebeleIds } = arrival;
  const pulls = { ...state.pulls };
  for (const { kebeleId, cursor, more, remaining } of pages) {
    pulls[kebeleId] = {
      cursor,
      remaining,
      complete: !more || (pulls[kebeleId]?.complete ?? false),
    };
  }
  if (pages.length > 0) await updateDeviceState(sql, { pulls });

  const pulled = pages.flatMap((page) => page.households);
  const changedIds = [
    ...arrival.changedIds,
    ...(await settle(sql, 'kebeleId', currentKebeleIds)),
    ...(await followMerges(sql, pulled)),
  ];
  await noteDifferences(sql, await rebuildHouseholds(sql, userId, changedIds, pulled));

  // What the first whole pull after a restore did not bring, the server no longer has.
  const completed = currentKebeleIds.filter((id) => !state.pulls[id]?.complete);
  if (completed.length === 0) return;
  const lostIds = await forgetServerCopies(
    sql,
    `stale = 1 AND kebeleId ${IN_LIST}`,
    JSON.stringify(completed),
  );
  await rebuildHouseholds(sql, userId, lostIds);
}

/** Households of kebeles that are no longer the user's leave the phone, each once its work is accepted. */
export async function releaseFormerKebeles(
  sql: Sql,
  userId: string,
  state: DeviceState,
): Promise<void> {
  const { kebeleIds } = state.profile;
  const pulls = Object.fromEntries(
    Object.entries(state.pulls).filter(([id]) => kebeleIds.includes(id)),
  );
  const former = await sql.all<{ householdId: string }>(
    `SELECT householdId FROM listings WHERE kebeleId NOT ${IN_LIST}
       AND householdId NOT IN (SELECT householdId FROM queue WHERE ${UNSYNCED})`,
    JSON.stringify(kebeleIds),
  );
  if (Object.keys(pulls).length < Object.keys(state.pulls).length)
    await updateDeviceState(sql, { pulls });
  if (former.length === 0) return;
  const ids = former.map((row) => row.householdId);
  await settle(sql, 'householdId', ids);
  await forgetServerCopies(sql, `id ${IN_LIST}`, JSON.stringify(ids));
  await sql.run(`DELETE FROM notices WHERE householdId ${IN_LIST}`, JSON.stringify(ids));
  await rebuildHouseholds(sql, userId, ids);
}

export async function pruneAcknowledged(sql: Sql, now: number): Promise<void> {
  await sql.run(
    "DELETE FROM queue WHERE state = 'synced' AND settled = 1 AND syncedAt < ?",
    now - RETENTION_MS,
  );
}

/** The server was restored from a backup: everything goes again, and every household is pulled again. */
export async function startEpoch(sql: Sql, epoch: string): Promise<void> {
  await sql.run(
    "UPDATE queue SET state = 'pending', error = NULL, note = NULL, attempts = 0, settled = 0",
  );
  await sql.run("UPDATE photos SET state = 'waiting', attempts = 0 WHERE state = 'sent'");
  await sql.run('UPDATE households SET stale = 1');
  await updateDeviceState(sql, { epoch, revision: 0, pulls: {} });
}
