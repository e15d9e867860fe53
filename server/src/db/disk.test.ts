import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../testing';
import { enrollment, push } from '../testing/items';
import { isPostgres } from '.';

/** Makes the engine raise its own error for a full disk. Returns what frees the space. */
async function fillDisk(db) {
  const run = (statement) => sql.raw(statement).execute(db);
  if (!isPostgres(db)) {
    await run('pragma max_page_count = 1');
    return () => run('pragma max_page_count = 1000000');
  }
  await run(`create function refuse() returns trigger language plpgsql
    as 'begin raise disk_full; end'`);
  for (const table of ['households', 'installation']) {
    await run(
      `create trigger full_disk before insert or update on ${table} execute function refuse()`,
    );
  }
  return () => run('drop function refuse cascade');
}

test('a full disk fails the sync and /health by name, and the same work goes in afterwards', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const [token, supervisor] = [await server.token('officer'), await server.token('supervisor')];
  const items = Array.from({ length: 50 }, () => enrollment(server));
  const free = await fillDisk(server.db);

  const full = { status: 503, body: { error: 'server_full' } };
  const refused = await server.call('POST', '/sync', { token, body: { items } });
  expect(refused).toMatchObject(full);
  expect(refused.headers.get('retry-after')).toBe('60');
  expect(await server.call('GET', '/health')).toMatchObject(full);
  const status = await server.call('GET', '/server-status', { token: supervisor });
  expect(status.body.diskFull).toBe(true);

  await free();
  expect((await server.call('GET', '/health')).body.status).toBe('ok');
  const results = await push(server, token, items);
  expect(results.map(({ state }) => state)).toEqual(Array(50).fill('synced'));
  expect(results[0].householdNumber).toBe('H-000001');
});
