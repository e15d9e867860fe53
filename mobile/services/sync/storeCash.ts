import { isAcceptedCash, type ItemResult, type SyncReply } from '@cbhi/domain';
import { putCashEntries, readCashEntries, storeCashPage } from '../database/cashEntries';
import type { Sql } from '../database/connection';
import { updateDeviceState } from '../database/deviceState';
import { archiveInKebeles, cashOn, NO_KEBELE, type QueueEntry } from '../database/queue';

/**
 * The book on screen is the server's entries plus the queue's unaccepted ones. If the reply accepts a
 * receipt but does not bring its entry, it would be in neither, so it is copied over here. That happens
 * to a closed account, to an outdated app, and when the book comes in several pages.
 */
async function keepAccepted(
  sql: Sql,
  sent: QueueEntry[],
  { results, cash }: SyncReply,
): Promise<void> {
  const byId = new Map(results.map((result): [string, ItemResult] => [result.id, result]));
  const entries = sent.flatMap((entry) => {
    const result = byId.get(entry.id);
    if (result?.state !== 'synced' || (cash && entry.kind === 'discard')) return [];
    const householdNumber = result.householdNumber ?? entry.householdNumber;
    return cashOn({ ...entry, status: 'accepted', householdNumber }) ?? [];
  });
  const stored = await readCashEntries(
    sql,
    entries.map(({ id }) => id),
  );
  const knownIds = new Set(stored.filter(isAcceptedCash).map(({ id }) => id));
  const added = entries.filter(({ id }) => !knownIds.has(id));
  await putCashEntries(sql, added);
  // The server cannot know what was written here, so the next page must be the whole book.
  if (added.length > 0 && !cash) await updateDeviceState(sql, { cashCursor: '' });
}

/** Takes in the reply's part of the cash book. Returns whether more of it is to come. */
export async function storeCash(sql: Sql, sent: QueueEntry[], reply: SyncReply): Promise<boolean> {
  const { cash } = reply;
  if (!cash || cash.more) await keepAccepted(sql, sent, reply);
  if (sent.some(({ kebeleId }) => kebeleId === NO_KEBELE)) await archiveInKebeles(sql, [NO_KEBELE]);
  if (!cash) return false;
  await storeCashPage(sql, cash);
  await updateDeviceState(sql, {
    cashCursor: cash.cursor,
    ...(!cash.more && { cashComplete: true }),
  });
  return cash.more ?? false;
}
