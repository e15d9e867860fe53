import {
  cardReplySchema,
  emptyReplySchema,
  flagResolutionSchema,
  flagsReplySchema,
  idSchema,
  mergeDecisionSchema,
  mergePreviewReplySchema,
  textSchema,
} from '@cbhi/domain';
import * as z from 'zod';
import type { Feature } from '../http/feature';
import { isCardHeldElsewhere } from '../duplicates/cards';
import { listOpenFlags } from '../duplicates/listing';
import { previewFlag, resolveFlag } from '../duplicates/review';

const config = { access: 'supervisor' } as const;

export const duplicateRoutes: Feature = (app, { db, now }) => {
  app.get(
    '/duplicate-flags',
    {
      config,
      schema: {
        summary: 'Open duplicate flags, one for each pair of households',
        response: { 200: flagsReplySchema },
      },
    },
    ({ caller }) => listOpenFlags(db, caller.schemeId, now()),
  );

  app.get(
    '/cards',
    {
      config: { access: 'user' },
      schema: {
        summary: "Whether a household outside the caller's kebeles holds a card number",
        querystring: z.object({ number: textSchema }),
        response: { 200: cardReplySchema },
      },
    },
    async ({ caller: { schemeId, kebeleIds }, query }) => ({
      heldElsewhere: await isCardHeldElsewhere(db, schemeId, query.number, kebeleIds),
    }),
  );

  app.post(
    '/duplicate-flags/:id/preview',
    {
      config,
      schema: {
        summary: "What a merge would do, with each person's cover before and after",
        params: z.object({ id: idSchema }),
        body: mergeDecisionSchema,
        response: { 200: mergePreviewReplySchema },
      },
    },
    async ({ caller, params, body }) => ({
      preview: await previewFlag(db, caller, params.id, body, now()),
    }),
  );

  app.post(
    '/duplicate-flags/:id/resolve',
    {
      config,
      schema: {
        summary: 'Merge two records of one person or family, or keep both',
        params: z.object({ id: idSchema }),
        body: flagResolutionSchema,
        response: { 200: emptyReplySchema },
      },
    },
    async ({ caller, params, body }) => {
      await resolveFlag(db, caller, params.id, body, now());
      return {};
    },
  );
};
