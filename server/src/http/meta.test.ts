import { ITEM_TYPES, syncReplySchema, syncRequestSchema } from '@cbhi/domain';
import { expect, it, onTestFinished } from 'vitest';
import { startTestServer } from '../testing';
import type { Feature } from './feature';
import { metaRoutes } from './meta';

it('documents every kind of sync item', async () => {
  const schema = { body: syncRequestSchema, response: { 200: syncReplySchema } };
  const sync: Feature = (app) =>
    void app.post('/sync', { config: { access: 'sync' }, schema }, () => ({
      results: [],
      epoch: '',
    }));
  const server = await startTestServer({ features: [metaRoutes, sync] });
  onTestFinished(() => server.close());
  const document = JSON.stringify((await server.call('GET', '/openapi.json')).body);
  for (const { kind } of ITEM_TYPES) expect(document).toContain(`"title":"${kind}"`);
});
