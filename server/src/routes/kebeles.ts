import { kebelesReplySchema } from '@cbhi/domain';
import type { Feature } from '../http/feature';
import { loadKebeles, recordDelivery } from '../reference';

export const kebeleRoutes: Feature = (app, { db, now }) => {
  app.get(
    '/kebeles',
    {
      config: { access: 'user' },
      schema: { summary: "The caller's kebeles", response: { 200: kebelesReplySchema } },
    },
    async ({ caller }) => {
      const kebeles = await loadKebeles(db, caller);
      await recordDelivery(db, caller.sessionId, ['kebeles'], caller.revision, now());
      return { kebeles };
    },
  );
};
