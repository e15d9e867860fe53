import { emptyReplySchema, flagResolutionSchema, flagsReplySchema, idSchema } from '@cbhi/domain';
import * as z from 'zod';
import type { Feature } from '../http/feature';
import { listOpenFlags, resolveFlag } from '../duplicates/review';

const config = { access: 'supervisor' } as const;

export const duplicateRoutes: Feature = (app, { db, now }) => {
  app.get(
    '/duplicate-flags',
    {
      config,
      schema: { summary: 'The oldest open duplicate flags', response: { 200: flagsReplySchema } },
    },
    ({ caller }) => listOpenFlags(db, caller.schemeId),
  );

  app.post(
    '/duplicate-flags/:id/resolve',
    {
      config,
      schema: {
        summary: 'Merge two records of one person, or keep both',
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
