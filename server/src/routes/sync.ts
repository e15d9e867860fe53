import { LONGEST_CALL_MS, membersSentIn, syncReplySchema, syncRequestSchema } from '@cbhi/domain';
import { readInstallation, readSnapshot, type Database } from '../db';
import { readFirstPages } from '../households/pages';
import type { Feature } from '../http/feature';
import { loadReference } from '../users/load-reference';
import { recordDelivery } from '../reference';
import { receiveItems } from '../sync/receive-items';

// Results must not wait behind a long download on a weak link.
const FIRST_PAGES_SIZE = 400;
// The phone may be capturing while a reply is still on its way to it.
const REPLY_TRANSIT_MS = LONGEST_CALL_MS;

/** A phone that still names an older revision never got the reply that carried a newer one. */
async function forgetLostDeliveries(
  db: Database,
  sessionId: string,
  heldRevision: number,
): Promise<void> {
  await db
    .deleteFrom('deliveries')
    .where('sessionId', '=', sessionId)
    .where('revision', '>', heldRevision)
    .execute();
}

export const syncRoutes: Feature = (app, { db, now }) => {
  app.post(
    '/sync',
    {
      config: { access: 'sync' },
      schema: {
        summary: "Send a batch of an officer's actions, and learn what has changed",
        body: syncRequestSchema,
        response: { 200: syncReplySchema },
      },
    },
    async ({ caller, body }) => {
      const { epoch } = await readInstallation(db);
      // After a restore, the phone's older items must go in before its newer ones.
      if (body.epoch !== undefined && body.epoch !== epoch) return { results: [], epoch };
      const { schemeId, sessionId, kebeleIds, revision } = caller;
      const { items, cursors, revision: held = revision } = body;
      if (held < revision) await forgetLostDeliveries(db, sessionId, held);

      const results = await receiveItems(db, caller, items, now());
      if (caller.deactivated) return { results, epoch, deactivated: true };

      const reference = held === revision ? undefined : await loadReference(db, caller);
      if (reference)
        await recordDelivery(
          db,
          sessionId,
          ['periods', 'kebeles'],
          revision,
          now() + REPLY_TRANSIT_MS,
        );
      const pages =
        cursors &&
        (await readSnapshot(db, (trx) =>
          readFirstPages(
            trx,
            { schemeId, epoch, sent: membersSentIn(items) },
            kebeleIds,
            cursors,
            FIRST_PAGES_SIZE,
          ),
        ));
      return { results, epoch, revision, reference, pages };
    },
  );
};
