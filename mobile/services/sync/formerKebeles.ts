import { IN_LIST, type Sql } from '../database/connection';
import { readDeviceState, updateDeviceState } from '../database/deviceState';
import { forgetServerCopies } from '../database/households';
import { forgetNotices } from '../database/notices';
import { archiveInHouseholds, summariseUnsynced } from '../database/queue';

/** Households of kebeles that are no longer the user's leave the phone, each once its work is accepted. */
export async function releaseFormerKebeles(sql: Sql, userId: string): Promise<void> {
  const { profile, pulls } = await readDeviceState(sql);
  const kept = Object.entries(pulls).filter(([id]) => profile.kebeleIds.includes(id));
  if (kept.length < Object.keys(pulls).length)
    await updateDeviceState(sql, { pulls: Object.fromEntries(kept) });

  const former = await sql.all<{ householdId: string }>(
    `SELECT householdId FROM listings WHERE kebeleId NOT ${IN_LIST}`,
    JSON.stringify(profile.kebeleIds),
  );
  if (former.length === 0) return;
  const waiting = new Set((await summariseUnsynced(sql)).map((entry) => entry.householdId));
  const ids = former.map((row) => row.householdId).filter((id) => !waiting.has(id));
  await archiveInHouseholds(sql, ids);
  await forgetNotices(sql, ids);
  await forgetServerCopies(sql, userId, ids);
}
