import { unpackHouseholds, type Household, type KebelePage, type SentMembers } from '@cbhi/domain';
import type { Sql } from '../database/connection';
import { updateDeviceState, type DeviceState } from '../database/deviceState';
import {
  forgetServerCopies,
  listStaleHouseholds,
  readHouseholds,
  rebuildHouseholds,
} from '../database/households';
import { noteDifferences } from '../database/notices';
import { movePhotos } from '../database/photos';
import { archiveInKebeles, moveUnsynced } from '../database/queue';

export type Page = Omit<KebelePage, 'households'> & { households: Household[] };

export function openPage(page: KebelePage, sent?: SentMembers): Page {
  return { ...page, households: unpackHouseholds(page.households, sent) };
}

export interface Download {
  pages: Page[];
  /** Kebeles of which the phone now has everything, its own accepted work included. */
  currentKebeleIds: string[];
  /** Households whose queue entries changed. */
  changedIds: string[];
}

/** Unsynced work and photos follow a merged household to the one that was kept. */
async function followMerges(sql: Sql, pulled: Household[]): Promise<string[]> {
  const keptIds: string[] = [];
  for (const { id, mergedInto } of pulled) {
    if (!mergedInto) continue;
    await moveUnsynced(sql, id, mergedInto);
    await movePhotos(sql, id, mergedInto);
    keptIds.push(mergedInto);
  }
  return keptIds;
}

/** Stores pulled pages with their cursors, so that a broken pull resumes where it stopped. */
export async function storePages(
  sql: Sql,
  userId: string,
  state: DeviceState,
  download: Download,
): Promise<void> {
  const { pages, currentKebeleIds } = download;
  const pulls = { ...state.pulls };
  for (const { kebeleId, cursor, more, remaining } of pages) {
    const complete = !more || (pulls[kebeleId]?.complete ?? false);
    pulls[kebeleId] = { cursor, remaining, complete };
  }
  if (pages.length > 0) await updateDeviceState(sql, { pulls });

  const pulled = pages.flatMap((page) => page.households);
  const changedIds = [
    ...download.changedIds,
    ...(await archiveInKebeles(sql, currentKebeleIds)),
    ...(await followMerges(sql, pulled)),
  ];
  await noteDifferences(sql, await rebuildHouseholds(sql, userId, changedIds, pulled));

  for (const { kebeleId, movedAwayIds } of pages) {
    // One that moved to another of this user's kebeles may have arrived there already.
    const moved = movedAwayIds ? await readHouseholds(sql, movedAwayIds) : [];
    await forgetServerCopies(
      sql,
      userId,
      moved.flatMap((one) => (one.kebeleId === kebeleId ? one.id : [])),
    );
  }

  // What the first whole pull after a restore did not bring, the server no longer has.
  const completed = currentKebeleIds.filter((id) => !state.pulls[id]?.complete);
  if (completed.length > 0)
    await forgetServerCopies(sql, userId, await listStaleHouseholds(sql, completed));
}
