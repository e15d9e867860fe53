import {
  cancelMembership,
  contextAt,
  emptyReplySchema,
  heldDecisionSchema,
  heldItemsReplySchema,
  idSchema,
  reasonBodySchema,
  RefusedError,
  totalsReplySchema,
  valueOrThrow,
  voidPayment,
} from '@cbhi/domain';
import * as z from 'zod';
import { inScheme } from '../db';
import { loadOwners, logChanges, saveHouseholds } from '../households';
import type { Feature } from '../http/feature';
import { decideHeldItem, listHeldItems } from '../oversight/held';
import { readTotals } from '../oversight/totals';

const config = { access: 'supervisor' } as const;
const byId = z.object({ id: idSchema });
const done = { 200: emptyReplySchema };

const REVERSALS = [
  { url: '/memberships/:id/cancel', summary: 'Cancel a membership', reverse: cancelMembership },
  { url: '/payments/:id/void', summary: 'Void a payment', reverse: voidPayment },
];

export const oversightRoutes: Feature = (app, { db, now }) => {
  app.get(
    '/held-items',
    {
      config,
      schema: {
        summary: 'Work that waits for a decision',
        response: { 200: heldItemsReplySchema },
      },
    },
    ({ caller }) => listHeldItems(db, caller.schemeId),
  );

  app.post(
    '/held-items/:officerId/:itemId/resolve',
    {
      config,
      schema: {
        summary: 'Accept or reject held work',
        params: z.object({ officerId: idSchema, itemId: idSchema }),
        body: heldDecisionSchema,
        response: done,
      },
    },
    async ({ caller, params, body }) => {
      await decideHeldItem(db, caller, params, body, now());
      return {};
    },
  );

  for (const { url, summary, reverse } of REVERSALS) {
    app.post(
      url,
      { config, schema: { summary, params: byId, body: reasonBodySchema, response: done } },
      ({ caller, params, body }) =>
        inScheme(db, caller.schemeId, async (trx, scheme) => {
          const [household] = await loadOwners(trx, caller.schemeId, [params.id]);
          if (!household) throw new RefusedError('not_found');
          const update = valueOrThrow(
            reverse(household, params.id, body.reason, contextAt(caller.userId, now())),
          );
          await saveHouseholds(trx, scheme, [household], [update.household]);
          await logChanges(trx, caller, update.changes, now());
          return {};
        }),
    );
  }

  app.get(
    '/periods/:id/totals',
    {
      config,
      schema: {
        summary: "A period's totals by kebele and officer",
        params: byId,
        response: { 200: totalsReplySchema },
      },
    },
    ({ caller, params }) => readTotals(db, caller, params.id),
  );
};
