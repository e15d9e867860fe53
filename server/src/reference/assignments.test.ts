import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { startTestServer, type TestServer } from '../testing';
import { closeSession, findCaller } from '../users';
import { loadAssignments, loadDeliveries, recordDelivery } from '.';
import { loadReference } from '../users/load-reference';

let server: TestServer;
let token: string;
beforeEach(async () => {
  server = await startTestServer();
  token = await server.token('supervisor');
});
afterEach(() => server.close());

const assign = (kebeleIds: string[], userId = server.userIds.officer) =>
  server.call('PUT', '/assignments', { token, body: { userId, kebeleIds } });
const callerWith = async (as: string) => (await findCaller(server.db, as, server.clock.now()))!;

describe('assignments', () => {
  it('keep when and at which revision they ended', async () => {
    const [first, second] = server.kebeleIds;
    const officer = await server.token('officer');
    const before = await callerWith(officer);
    await assign([second, second]);
    await assign([second]);
    const after = await callerWith(officer);
    expect(after).toMatchObject({ kebeleIds: [second], revision: before.revision + 1 });
    expect(new Set(await loadAssignments(server.db, after))).toEqual(
      new Set([
        { kebeleId: first, ended: { at: server.clock.now(), revision: after.revision } },
        { kebeleId: second, ended: null },
      ]),
    );
    expect((await loadReference(server.db, after)).kebeles).toMatchObject([
      { name: 'Bachima', woreda: 'Mecha' },
    ]);
  });

  it('stay inside the scheme, and are for officers', async () => {
    expect((await assign([server.otherKebeleId])).status).toBe(404);
    expect((await assign([], server.userIds.supervisor)).status).toBe(404);
    token = await server.token('otherSupervisor');
    expect((await assign([])).status).toBe(404);
  });
});

describe('officers', () => {
  const deactivate = async (id: string) =>
    (await server.call('POST', `/officers/${id}/deactivate`, { token })).status;

  it('are listed with their kebeles and whether they are active', async () => {
    await deactivate(server.userIds.officer2);
    expect((await server.call('GET', '/officers', { token })).body.officers).toEqual([
      {
        id: server.userIds.officer,
        username: 'officer',
        lastSyncAt: null,
        appVersion: null,
        displayName: 'Hirut Bekele',
        active: true,
        kebeleIds: [server.kebeleIds[0]],
      },
      expect.objectContaining({ username: 'officer2', active: false }),
    ]);
  });

  it('alone can be deactivated, and only by their own supervisor', async () => {
    expect(await deactivate(server.userIds.supervisor)).toBe(404);
    token = await server.token('otherSupervisor');
    expect(await deactivate(server.userIds.officer)).toBe(404);
  });
});

describe('deliveries', () => {
  it('record when a sign-in first learned of each revision', async () => {
    const start = server.clock.now();
    const officer = await server.token('officer');
    const { sessionId, revision } = await callerWith(officer);
    for (const path of ['/periods', '/periods', '/kebeles']) {
      server.clock.advance(1000);
      await server.call('GET', path, { token: officer });
    }
    await assign([]);
    await server.call('GET', '/kebeles', { token: officer });
    expect(await loadDeliveries(server.db, sessionId)).toEqual([
      { subject: 'kebeles', revision, at: start },
      { subject: 'periods', revision, at: start + 1000 },
      { subject: 'kebeles', revision: revision + 1, at: start + 3000 },
    ]);
  });

  it('are dropped for a sign-in that has just ended', async () => {
    const { sessionId } = await callerWith(token);
    await closeSession(server.db, sessionId);
    await recordDelivery(server.db, sessionId, ['periods'], 1, 0);
    expect(await loadDeliveries(server.db, sessionId)).toEqual([]);
  });
});
