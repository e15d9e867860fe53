import { makeItem, readClock, toInstant } from '@cbhi/domain';
import { IN_LIST } from '../database/connection';
import { readFacts } from '../database/facts';
import { rebuildHouseholds } from '../database/households';
import { ORPHANED, removePhotos } from '../database/photos';
import { putEntries, readQueue, UNSYNCED, UNTRIED, type NewEntry } from '../database/queue';
import type { Device } from '../device';
import { readWithdrawable } from './capture';

/**
 * Deletes an unsent item or discards a refused one; an enrollment takes its household's later items
 * with it. The server is told of each one that it may have seen.
 */
export async function withdrawItem(device: Device, itemId: string): Promise<void> {
  await device.db.write(async (sql) => {
    const entry = await readWithdrawable(sql, itemId);
    const entries =
      entry.kind === 'enroll'
        ? await readQueue(
            sql,
            `${UNSYNCED} AND kind <> 'discard' AND householdId = ?`,
            entry.householdId,
          )
        : [entry];
    const { now } = readClock((await readFacts(sql)).clock, device.deviceTime());
    const discards = entries.flatMap((withdrawn): NewEntry[] => {
      const recordId = withdrawn.sent ? withdrawn.id : withdrawn.item.replaces;
      if (!recordId) return [];
      const item = makeItem('discard', {
        id: device.newId(),
        recordId,
        payload: { capturedAt: toInstant(now) },
      });
      return [
        {
          ...withdrawn,
          ...UNTRIED,
          position: null,
          id: item.id,
          kind: 'discard',
          item,
          period: null,
        },
      ];
    });
    await sql.run(
      `DELETE FROM queue WHERE id ${IN_LIST}`,
      JSON.stringify(entries.map(({ id }) => id)),
    );
    await putEntries(sql, discards);
    await rebuildHouseholds(sql, device.userId, [entry.householdId]);
  });
  await removePhotos(device, ORPHANED);
}
