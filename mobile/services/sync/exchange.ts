import {
  latestResendIn,
  membersSentIn,
  SYNC_FORMAT,
  type SyncReply,
  type SyncRequest,
} from '@cbhi/domain';
import type { Sql } from '../database/connection';
import {
  clocksAfter,
  readDeviceState,
  updateDeviceState,
  type DeviceState,
} from '../database/deviceState';
import { replaceIndigentLists } from '../database/indigentLists';
import { recordNoAnswer, recordResults } from '../database/queue';
import { releaseFormerKebeles } from './formerKebeles';
import type { Link } from './link';
import type { Batch } from './outbox';
import { outdatedSideIn, referenceIn, resultsIn } from './replyState';
import { startEpoch } from './startEpoch';
import { storeCash } from './storeCash';
import { openPage, storePages, type Page } from './storePages';

export interface Exchange {
  /** The server was restored, took nothing, and everything must go again. */
  restored: boolean;
  unanswered: number;
  /** The first page, not stored yet, of each kebele that has more to pull. */
  behind: Page[];
  moreCash: boolean;
}

function requestFor(batch: Batch, state: DeviceState): SyncRequest {
  const { epoch, revision, format, pulls, cashCursor } = state;
  // What an older app pulled lacks what this one needs, so it asks as if it had nothing.
  const current = format === SYNC_FORMAT;
  const cursors = current ? Object.entries(pulls).map(([id, { cursor }]) => [id, cursor]) : [];
  return {
    items: batch.items,
    epoch: epoch ?? undefined,
    revision: current ? revision : 0,
    cursors: batch.last ? Object.fromEntries(cursors) : undefined,
    // With every batch, so that the book changes in one step with the results.
    cashCursor: current ? cashCursor : '',
  };
}

/** Returns how many entries the server gave no result for. */
async function takeResults(
  sql: Sql,
  { entries, items }: Batch,
  reply: SyncReply,
  state: DeviceState,
): Promise<number> {
  // An earlier reply, repeated on the way, could refuse what has just been accepted, and the officer
  // would give its cash back. A server of another format may not name the count.
  const isEarlier = !state.outdated && reply.resend !== latestResendIn(items);
  const byId = new Map((isEarlier ? [] : resultsIn(reply)).map((result) => [result.id, result]));
  const answered = entries.flatMap(({ id }) => byId.get(id) ?? []);
  const unanswered = entries.filter(({ id }) => !byId.has(id));
  await recordResults(sql, answered, state.retentionClock);
  await recordNoAnswer(sql, unanswered, 'bad_reply');
  return unanswered.length;
}

async function takeReply(
  sql: Sql,
  { device }: Link,
  batch: Batch,
  whole: SyncReply,
  receivedAt: number,
): Promise<Exchange> {
  const known = await readDeviceState(sql);
  const clocks = clocksAfter(whole, known, receivedAt);
  if (known.epoch !== null && known.epoch !== whole.epoch) {
    await updateDeviceState(sql, clocks);
    await startEpoch(sql, whole.epoch);
    return { restored: true, unanswered: 0, behind: [], moreCash: false };
  }
  const outdated = outdatedSideIn(whole);
  // Terms and pages in another format could be misread. Results mean the same in every format.
  const reply = outdated
    ? { ...whole, reference: undefined, pages: undefined, cash: undefined }
    : whole;
  const learnt = { ...clocks, epoch: reply.epoch, outdated, ...referenceIn(reply, known) };
  await updateDeviceState(sql, learnt);
  const state = { ...known, ...learnt };
  if (reply.reference || reply.deactivated)
    await replaceIndigentLists(sql, reply.reference?.indigentLists ?? []);

  const unanswered = await takeResults(sql, batch, reply, state);
  const moreCash = await storeCash(sql, batch.entries, reply);
  const sent = membersSentIn(batch.items);
  const pages = (reply.pages ?? []).map((page) => openPage(page, sent));
  const behind = pages.filter((page) => page.more);
  await storePages(sql, device.userId, state, {
    pages: pages.filter((page) => !page.more),
    currentKebeleIds: reply.pages
      ? state.profile.kebeleIds.filter((id) => !behind.some((page) => page.kebeleId === id))
      : [],
    changedIds: batch.entries.map((entry) => entry.householdId),
  });
  await releaseFormerKebeles(sql, device.userId);
  return { restored: false, unanswered, behind, moreCash };
}

/** Makes the request, and returns the step that stores its reply. */
export async function beginExchange(link: Link, batch: Batch): Promise<() => Promise<Exchange>> {
  const { device, api, token } = link;
  const reply = await api.sync(token, requestFor(batch, await device.db.read(readDeviceState)));
  const receivedAt = device.phoneTime();
  return () => device.db.write((sql) => takeReply(sql, link, batch, reply, receivedAt));
}

/** One request: a batch goes up, and with the last batch the server's changes come down. */
export async function exchange(link: Link, batch: Batch): Promise<Exchange> {
  const storeReply = await beginExchange(link, batch);
  return storeReply();
}
