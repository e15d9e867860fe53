import {
  LONGEST_CALL_MS,
  membersSentIn,
  SYNC_FORMAT,
  UNNAMED_FORMAT,
  type Delivery,
  type SyncReply,
  type SyncRequest,
} from '@cbhi/domain';
import { readCashPage } from '../cash';
import { readSnapshot, type Database } from '../db';
import { PAGE_SIZE, readFirstPages } from '../households/pages';
import { recordDelivery } from '../reference';
import type { Caller } from '../users';
import { loadReference } from '../users/load-reference';
import { signCashCursor, verifyCashCursor, type CursorKey } from './cash-cursor';
import { withoutNewTerms, withUpdateNotice } from './release-1';

// Results must not wait behind a long download on a weak link.
const HOUSEHOLDS_BESIDE_RESULTS = 400;
const RECEIPTS_PER_PAGE = { besideOtherWork: 250, alone: 2000 };
// The officer may be enrolling under the old terms while the reply is still on its way.
const REPLY_TRANSIT_MS = LONGEST_CALL_MS;

export interface Download extends CursorKey {
  request: SyncRequest;
  /** The sync format that the phone reads. */
  format: number;
  /** Undefined while the server doubts its clock. */
  now: number | undefined;
}

/** A phone that still names an older revision never got the reply that carried a newer one. */
export async function forgetLostDeliveries(
  db: Database,
  { sessionId, revision }: Caller,
  phoneRevision: number | undefined,
): Promise<void> {
  if (phoneRevision === undefined || phoneRevision >= revision) return;
  await db
    .deleteFrom('deliveries')
    .where('sessionId', '=', sessionId)
    .where('revision', '>', phoneRevision)
    .execute();
}

async function deliverReference(
  db: Database,
  caller: Caller,
  { request, format, now }: Download,
): Promise<SyncReply['reference']> {
  const isRelease1 = format === UNNAMED_FORMAT;
  // 1.0 gets no pages. It gets the reference data each time instead, which carries the update notice.
  const needsUpdateNotice = isRelease1 && request.cursors !== undefined;
  const isCurrent = (request.revision ?? caller.revision) === caller.revision;
  if (isCurrent && !needsUpdateNotice) return undefined;

  const whole = await loadReference(db, caller);
  const sent = isRelease1 ? withoutNewTerms(whole) : whole;
  // Later work is judged by what was delivered, so a period that was withheld must not count.
  const subjects: Delivery['subject'][] =
    sent.periods.length === whole.periods.length ? ['periods', 'kebeles'] : ['kebeles'];
  if (now !== undefined && !isCurrent)
    await recordDelivery(db, caller.sessionId, subjects, caller.revision, now + REPLY_TRANSIT_MS);
  return needsUpdateNotice ? withUpdateNotice(sent) : sent;
}

async function deliverCash(
  db: Database,
  caller: Caller,
  download: Download,
): Promise<SyncReply['cash']> {
  const { items, cursors, cashCursor } = download.request;
  if (cashCursor === undefined) return undefined;
  const size = RECEIPTS_PER_PAGE[items.length > 0 || cursors ? 'besideOtherWork' : 'alone'];
  const since = verifyCashCursor(download, caller.schemeId, cashCursor);
  const page = await readCashPage(db, caller, since, size);
  return page && { ...page, cursor: signCashCursor(download, caller.schemeId, page.cursor) };
}

/** The part of a sync's reply that follows the results: only what this phone is sure to read right. */
export async function readDownloads(
  db: Database,
  caller: Caller,
  download: Download,
): Promise<Pick<SyncReply, 'revision' | 'reference' | 'pages' | 'cash'>> {
  const { format, epoch } = download;
  if (format !== SYNC_FORMAT && format !== UNNAMED_FORMAT) return {};
  const { schemeId, kebeleIds, revision } = caller;
  const { items, cursors } = download.request;
  const reference = await deliverReference(db, caller, download);
  if (format !== SYNC_FORMAT) return { revision, reference };
  const cash = await deliverCash(db, caller, download);
  if (!cursors) return { revision, reference, cash };
  const scope = { schemeId, epoch, sent: membersSentIn(items) };
  const pages = await readSnapshot(db, (trx) =>
    readFirstPages(
      trx,
      scope,
      kebeleIds,
      cursors,
      items.length > 0 ? HOUSEHOLDS_BESIDE_RESULTS : PAGE_SIZE,
    ),
  );
  return { revision, reference, pages, cash };
}
