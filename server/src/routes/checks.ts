import {
  checksQuerySchema,
  checksReplySchema,
  emptyReplySchema,
  historyReplySchema,
  idSchema,
  pageQuerySchema,
  seenChecksSchema,
} from '@cbhi/domain';
import * as z from 'zod';
import type { Feature } from '../http/feature';
import { listChecks, markSeen } from '../oversight/checks';
import { readHistory } from '../oversight/history';

const config = { access: 'supervisor' } as const;

export const checkRoutes: Feature = (app, { db, now }) => {
  app.get(
    '/households/:id/history',
    {
      config,
      schema: {
        summary: 'What has happened to a household, with who and when',
        params: z.object({ id: idSchema }),
        querystring: pageQuerySchema,
        response: { 200: historyReplySchema },
      },
    },
    ({ caller, params, query }) => readHistory(db, caller.schemeId, params.id, query.page),
  );

  app.get(
    '/checks',
    {
      config,
      schema: {
        summary: 'Things worth a look',
        querystring: checksQuerySchema,
        response: { 200: checksReplySchema },
      },
    },
    ({ caller, query }) => listChecks(db, caller.schemeId, query, now()),
  );

  app.post(
    '/checks/seen',
    {
      config,
      schema: {
        summary: 'Mark things worth a look as seen',
        body: seenChecksSchema,
        response: { 200: emptyReplySchema },
      },
    },
    async ({ caller, body }) => {
      await markSeen(db, caller, body.ids, now());
      return {};
    },
  );
};
