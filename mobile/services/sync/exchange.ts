import { clockAtContact, membersSentIn, type SyncReply } from '@cbhi/domain';
import type { Sql } from '../database/connection';
import { readDeviceState, updateDeviceState, type DeviceState } from '../database/deviceState';
import { openPage, receive, releaseFormerKebeles, startEpoch, type Page } from './inbox';
import type { Link } from './link';
import { recordAttempt, recordResults, type Batch } from './outbox';

export interface Exchange {
  /** The server was restored, took nothing, and everything is pending again. */
  restored: boolean;
  unanswered: number;
  /** The first page, not stored yet, of each kebele that has more to pull. */
  behind: Page[];
}

function referenceIn(reply: SyncReply, known: DeviceState): Partial<DeviceState> {
  if (reply.deactivated) return { deactivated: true, profile: { ...known.profile, kebeleIds: [] } };
  if (!reply.reference) return {};
  const { user, kebeles, periods } = reply.reference;
  return { profile: user, kebeles, periods, revision: reply.revision ?? 0, deactivated: false };
}

async function takeReply(
  sql: Sql,
  { device }: Link,
  batch: Batch,
  reply: SyncReply,
  receivedAt: number,
): Promise<Exchange> {
  const known = await readDeviceState(sql);
  const serverTime = Date.parse(reply.serverTime);
  const clock = clockAtContact(serverTime, receivedAt);
  if (known.epoch !== null && known.epoch !== reply.epoch) {
    await updateDeviceState(sql, { clock });
    await startEpoch(sql, reply.epoch);
    return { restored: true, unanswered: 0, behind: [] };
  }
  const learnt = { clock, epoch: reply.epoch, ...referenceIn(reply, known) };
  await updateDeviceState(sql, learnt);
  const state = { ...known, ...learnt };

  const unanswered = await recordResults(sql, batch.entries, reply.results, serverTime);
  await recordAttempt(sql, unanswered, 'bad_reply');
  const sent = membersSentIn(batch.items);
  const pages = (reply.pages ?? []).map((page) => openPage(page, sent));
  const behind = pages.filter((page) => page.more);
  await receive(sql, device.userId, state, {
    pages: pages.filter((page) => !page.more),
    currentKebeleIds: reply.pages
      ? state.profile.kebeleIds.filter((id) => !behind.some((page) => page.kebeleId === id))
      : [],
    changedIds: batch.entries.map((entry) => entry.householdId),
  });
  await releaseFormerKebeles(sql, device.userId, await readDeviceState(sql));
  return { restored: false, unanswered: unanswered.length, behind };
}

/** One request: a batch goes up, and with the last batch the server's changes come down. */
export async function exchange(link: Link, batch: Batch): Promise<Exchange> {
  const { device, api, token } = link;
  const { epoch, revision, pulls } = await device.db.read(readDeviceState);
  const cursors = Object.fromEntries(Object.entries(pulls).map(([id, { cursor }]) => [id, cursor]));
  const reply = await api.sync(token, {
    items: batch.items,
    epoch: epoch ?? undefined,
    revision,
    cursors: batch.last ? cursors : undefined,
  });
  const receivedAt = device.phoneTime();
  return device.db.write((sql) => takeReply(sql, link, batch, reply, receivedAt));
}
