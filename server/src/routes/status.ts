import { RefusedError, replyOf, serverStatusReplySchema } from '@cbhi/domain';
import * as z from 'zod';
import { isPostgres, readInstallation } from '../db';
import type { Feature } from '../http/feature';

const healthReplySchema = replyOf({ status: z.enum(['ok', 'clock_disputed']) });

export const statusRoutes: Feature = (app, { db, clock, disk }) => {
  app.get(
    '/health',
    {
      config: { access: 'public' },
      exposeHeadRoute: true,
      schema: {
        summary: 'Whether the server can take work: 503 for a full disk or a doubted clock',
        response: { 200: healthReplySchema },
      },
    },
    async () => {
      if (await disk.isFull()) throw new RefusedError('server_full');
      const { state } = await clock.check();
      if (state === 'doubted') throw new RefusedError('server_clock');
      // Still 200, or one phone could take the server out of a load balancer.
      return { status: state === 'disputed' ? ('clock_disputed' as const) : ('ok' as const) };
    },
  );

  app.get(
    '/server-status',
    {
      config: { access: 'supervisor' },
      schema: {
        summary: "The server's clock, disk and last backup",
        response: { 200: serverStatusReplySchema },
      },
    },
    async () => {
      const { isDemo, backedUpAt } = await readInstallation(db);
      return {
        clock: (await clock.check()).state,
        diskFull: await disk.isFull(),
        backup: isPostgres(db) || isDemo ? null : { at: backedUpAt },
      };
    },
  );
};
