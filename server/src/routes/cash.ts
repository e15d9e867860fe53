import {
  cashBookReplySchema,
  cashReplySchema,
  emptyReplySchema,
  handoverCountSchema,
  idSchema,
  LIMITS,
  officersCashReplySchema,
  paymentCorrectionSchema,
} from '@cbhi/domain';
import * as z from 'zod';
import {
  bookOwnerFor,
  countHandover,
  listOfficersCash,
  readCashBook,
  readCashTotals,
} from '../cash';
import type { Feature } from '../http/feature';
import { correctRecordedPayment } from '../oversight/correct-payment';

const whose = z.object({ officer: idSchema.optional() });
const byId = z.object({ id: idSchema });
const done = { 200: emptyReplySchema };

export const cashRoutes: Feature = (app, { db, now }) => {
  app.get(
    '/cash',
    {
      config: { access: 'user' },
      schema: {
        summary: "The caller's cash in hand. A supervisor may name an officer",
        querystring: whose,
        response: { 200: cashReplySchema },
      },
    },
    async ({ caller, query }) =>
      readCashTotals(db, caller.schemeId, await bookOwnerFor(db, caller, query.officer)),
  );

  app.get(
    '/cash/entries',
    {
      config: { access: 'user' },
      schema: {
        summary: 'The newest entries of a cash book',
        querystring: whose.extend({
          limit: z.coerce.number().int().min(1).max(LIMITS.cashEntriesShown).default(100),
        }),
        response: { 200: cashBookReplySchema },
      },
    },
    async ({ caller, query: { officer, limit } }) =>
      readCashBook(db, caller.schemeId, await bookOwnerFor(db, caller, officer), limit),
  );

  app.get(
    '/cash/officers',
    {
      config: { access: 'supervisor' },
      schema: {
        summary: "Each officer's cash in hand, its age and their last sync",
        response: { 200: officersCashReplySchema },
      },
    },
    async ({ caller }) => ({ officers: await listOfficersCash(db, caller.schemeId) }),
  );

  app.post(
    '/handovers/:id/confirm',
    {
      config: { access: 'supervisor' },
      schema: {
        summary: 'Confirm a hand-over, or record the amount counted',
        params: byId,
        body: handoverCountSchema,
        response: done,
      },
    },
    async ({ caller, params, body }) => {
      await countHandover(db, caller, params.id, body, now());
      return {};
    },
  );

  app.post(
    '/payments/:id/correct',
    {
      config: { access: 'supervisor' },
      schema: {
        summary: "Mend a payment's amount or receipt number",
        params: byId,
        body: paymentCorrectionSchema,
        response: done,
      },
    },
    async ({ caller, params, body }) => {
      await correctRecordedPayment(db, caller, params.id, body, now());
      return {};
    },
  );
};
