import {
  emptyReplySchema,
  heldDecisionSchema,
  heldItemsReplySchema,
  idSchema,
  totalsReplySchema,
} from '@cbhi/domain';
import * as z from 'zod';
import type { Feature } from '../http/feature';
import { decideHeldItem, listHeldItems } from '../oversight/held';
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
