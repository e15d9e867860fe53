import { emptyReplySchema } from '@cbhi/domain';
import formbody from '@fastify/formbody';
import type { Feature } from '../http/feature';
import { closeSession } from '../users';
import { authorizeRoutes, FORM_BYTES } from '../auth/authorize';
import { tokenRoute } from '../auth/token';

export const authRoutes: Feature = async (app, services) => {
  await app.register(formbody, { bodyLimit: FORM_BYTES });
  await authorizeRoutes(app, services);
  await tokenRoute(app, services);

  app.post(
    '/auth/revoke',
    {
      config: { access: 'user' },
      schema: { summary: 'Sign out', response: { 200: emptyReplySchema } },
    },
    async ({ caller }) => {
      await closeSession(services.db, caller.sessionId);
      return {};
    },
  );
};
