import {
  emptyReplySchema,
  heldDecisionSchema,
  heldDecisionsReplySchema,
  heldDecisionsSchema,
  heldItemsReplySchema,
  heldQuerySchema,
  idSchema,
  RefusedError,
  totalsReplySchema,
} from '@cbhi/domain';
import * as z from 'zod';
import type { Feature } from '../http/feature';
import { decideHeldItems, listHeldItems } from '../oversight/held';
import { readTotals } from '../oversight/totals';

const config = { access: 'supervisor' } as const;
const byId = z.object({ id: idSchema });
const done = { 200: emptyReplySchema };

export const oversightRoutes: Feature = (app, { db, now }) => {
  app.get(
    '/held-items',
    {
      config,
      schema: {
        summary: 'Work that waits for a decision, or that was rejected',
        querystring: heldQuerySchema,
        response: { 200: heldItemsReplySchema },
      },
    },
    ({ caller, query }) => listHeldItems(db, caller.schemeId, query),
  );

  app.post(
    '/held-items/resolve',
    {
      config,
      schema: {
        summary: 'Accept, reject or reopen many items of held work',
        body: heldDecisionsSchema,
        response: { 200: heldDecisionsReplySchema },
      },
    },
    async ({ caller, body }) => ({
      errors: await decideHeldItems(db, caller, body.items, body.decision, now()),
    }),
  );

  app.post(
    '/held-items/:officerId/:itemId/resolve',
    {
      config,
      schema: {
        summary: 'Accept, reject or reopen one item of held work',
        params: z.object({ officerId: idSchema, itemId: idSchema }),
        body: heldDecisionSchema,
        response: done,
      },
    },
    async ({ caller, params, body }) => {
      const item = { officerId: params.officerId, id: params.itemId };
      const [problem] = await decideHeldItems(db, caller, [item], body, now());
      if (problem) throw new RefusedError(problem);
      return {};
    },
  );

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
