import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { insertRows } from '../db';
import { startTestServer, type TestServer } from '../testing';
import { householdRow, membershipRow } from '../testing/households';
import { loadPeriodVersions } from '.';

const nextYear = {
  windowStart: '2028-01-01',
  windowEnd: '2028-02-28',
  coverageStart: '2028-03-01',
  coverageEnd: '2029-02-28',
  premiumPerHousehold: '300',
};

let server: TestServer;
let token: string;
beforeEach(async () => {
  server = await startTestServer();
  token = await server.token('supervisor');
});
afterEach(() => server.close());

const create = (body: object) => server.call('POST', '/periods', { token, body });
const edit = (body: object) =>
  server.call('PUT', '/periods', { token, body: { id: server.period.id, ...body } });
const scheme = () =>
  server.db
    .selectFrom('schemes')
    .selectAll()
    .where('id', '=', server.schemeId)
    .executeTakeFirstOrThrow();

async function enroll(period = server.period) {
  const household = householdRow(server);
  await insertRows(server.db, 'households', [household]);
  await insertRows(server.db, 'memberships', [membershipRow(household, period)]);
  return household.id;
}

describe('a period', () => {
  it('starts as a draft that only supervisors see', async () => {
    const { body } = await create(nextYear);
    expect(body.period).toMatchObject({
      status: 'draft',
      version: 1,
      premiumPerHousehold: '300.00',
      includedMembers: 5,
    });
    const seenBy = async (username: string) =>
      (await server.call('GET', '/periods', { token: await server.token(username) })).body.periods;
    expect(await seenBy('supervisor')).toHaveLength(3);
    expect(await seenBy('officer')).toHaveLength(2);
    expect(await seenBy('otherSupervisor')).toEqual([]);
  });

  it.each([
    [{ windowStart: '2027-02-05' }, 'windows_overlap'],
    [{ windowEnd: '2027-12-31' }, 'window_order'],
    [{ windowEnd: '2028-02-30' }, 'date_invalid'],
    [{ includedMembers: 0 }, 'count_invalid'],
  ])('with %j is refused as %s', async (change, error) => {
    expect((await create({ ...nextYear, ...change })).body.error).toBe(error);
  });

  it('keeps what a partial edit leaves out, and its earlier versions', async () => {
    const { body } = await server.call('PUT', `/periods/${server.period.id}`, {
      token,
      body: { premiumPerHousehold: '275' },
    });
    expect(body.period).toMatchObject({
      version: 2,
      status: 'open',
      premiumPerHousehold: '275.00',
      premiumPerExtraMember: '50.00',
    });
    expect((await loadPeriodVersions(server.db, server.schemeId)).slice(1)).toMatchObject([
      { version: 1, premiumPerHousehold: 25_000 },
      {
        version: 2,
        premiumPerHousehold: 27_500,
        revision: (await scheme()).revision,
        savedAt: server.clock.now(),
      },
    ]);
  });

  it('takes only one of two edits to the same version', async () => {
    const replies = await Promise.all(
      ['260', '270'].map((premiumPerHousehold) => edit({ version: 1, premiumPerHousehold })),
    );
    expect(replies.map((reply) => reply.body.error).sort()).toEqual(['stale_version', undefined]);
  });

  it('gets no new version from a repeated save', async () => {
    await edit({ version: 1, status: 'closed' });
    const { revision } = await scheme();
    expect((await edit({ version: 1, status: 'closed' })).body.period).toMatchObject({
      version: 2,
    });
    expect((await scheme()).revision).toBe(revision);
  });

  it('cannot return to draft once it has memberships', async () => {
    await enroll();
    expect(await edit({ status: 'draft' })).toMatchObject({
      status: 409,
      body: { error: 'period_in_use' },
    });
    expect((await edit({ id: server.lastPeriod.id, status: 'draft' })).status).toBe(200);
  });

  it("moves its own memberships' coverage, and marks their households for the next pull", async () => {
    const [moved, untouched] = [await enroll(), await enroll(server.lastPeriod)];
    await edit({ coverageEnd: '2027-12-31' });
    const stored = (id: string) =>
      server.db
        .selectFrom('households')
        .innerJoin('memberships', 'householdId', 'households.id')
        .select(['coverageEnd', 'version', 'sequence'])
        .where('households.id', '=', id)
        .executeTakeFirst();
    expect(await stored(moved)).toEqual({
      coverageEnd: '2027-12-31',
      version: 2,
      sequence: (await scheme()).sequence,
    });
    expect(await stored(untouched)).toEqual({
      coverageEnd: server.lastPeriod.coverageEnd,
      version: 1,
      sequence: 1,
    });
  });

  it("does not exist for another scheme's supervisor, nor through another officer's kebele", async () => {
    token = await server.token('otherSupervisor');
    expect((await edit({ status: 'closed' })).status).toBe(404);
    token = await server.token('officer');
    expect(
      (await server.call('GET', `/periods?kebele=${server.kebeleIds[1]}`, { token })).status,
    ).toBe(404);
  });
});
