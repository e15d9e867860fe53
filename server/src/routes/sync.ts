import {
  APP_VERSION_HEADER,
  latestResendIn,
  SYNC_FORMAT,
  SYNC_FORMAT_HEADER,
  syncReplySchema,
  syncRequestSchema,
  UNNAMED_FORMAT,
} from '@cbhi/domain';
import * as z from 'zod';
import { isOlderCopy, leaveEpoch } from '../backup';
import { readInstallation } from '../db';
import type { Feature } from '../http/feature';
import { plainPart } from '../http/wire-form';
import {
  forgetLostDeliveries,
  readDownloads,
  receiveItems,
  recordSync,
  resultsForRelease1,
} from '../sync';

/** A header that makes no sense must not stop a phone from handing over its work. */
const headers = z.looseObject({
  [APP_VERSION_HEADER]: z
    .string()
    .regex(/^[\w.+-]{1,40}$/)
    .optional()
    .catch(undefined),
  [SYNC_FORMAT_HEADER]: z
    .string()
    .regex(/^\d{1,6}$/)
    .optional()
    .catch('0'),
});

const replySchema = syncReplySchema.extend({
  pages: plainPart(syncReplySchema.shape.pages.unwrap()).optional(),
});

const OLDER_COPY =
  'This database is an older copy: a phone has seen later work. It is now treated as restored. ' +
  'Repeat every deactivation, password reset and decision made since the copy.';

export const syncRoutes: Feature = (app, { db, now, clock }) => {
  app.post(
    '/sync',
    {
      config: { access: 'sync' },
      // No browser can open this reply as a page, and an idle sync is to stay under 1 KB.
      helmet: { contentSecurityPolicy: false },
      schema: {
        summary: "Send a batch of an officer's actions, and learn what has changed",
        headers,
        body: syncRequestSchema,
        response: { 200: replySchema },
      },
    },
    async ({ caller, body, headers, clockDoubted, log }) => {
      const appVersion = headers[APP_VERSION_HEADER] ?? null;
      const format = Number(headers[SYNC_FORMAT_HEADER] ?? UNNAMED_FORMAT);
      const installation = await readInstallation(db);
      const { epoch, secret } = installation;
      const status = {
        epoch,
        format: SYNC_FORMAT,
        clockDoubted: clockDoubted || undefined,
        resend: latestResendIn(body.items),
      };
      if (await isOlderCopy(db, installation, caller.schemeId, body.cashCursor)) {
        log.warn(OLDER_COPY);
        return { ...status, epoch: await leaveEpoch(db, epoch, now()), results: [] };
      }
      // After a restore, the phone's older items must go in before its newer ones.
      if (body.epoch !== undefined && body.epoch !== epoch) return { ...status, results: [] };
      if (!clockDoubted) await recordSync(db, caller, { appVersion, format }, now());
      await forgetLostDeliveries(db, caller, body.revision);
      await clock.noteItems(body.items);

      const received = await receiveItems(db, caller, body.items, now(), {
        clockDoubted,
        onItemError: (err) => log.error({ err }, 'A sync item could not be handled'),
      });
      // An outside client names no format either, but only a phone names a revision.
      const isRelease1 = format === UNNAMED_FORMAT && body.revision !== undefined;
      const results = isRelease1 ? resultsForRelease1(received, clockDoubted) : received;
      if (caller.deactivated) return { ...status, results, deactivated: true };

      const download = {
        request: body,
        format,
        epoch,
        secret,
        now: clockDoubted ? undefined : now(),
      };
      return { ...status, results, ...(await readDownloads(db, caller, download)) };
    },
  );
};
