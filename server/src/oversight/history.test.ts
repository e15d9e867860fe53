import { randomUUID } from 'node:crypto';
import { DAY_MS, toInstant } from '@cbhi/domain';
import { expect, onTestFinished, test } from 'vitest';
import { createRelease1Database, RELEASE_1_END, serveDatabase, startTestServer } from '../testing';
import { enrollFamily, FAMILY, listFlags, resolveFlag } from '../testing/families';
import { fetchHousehold, itemNow } from '../testing/items';
import { decide, outcomesOf, pushAs, supervise } from '../testing/sync';
import { readHistory } from './history';

async function setUp() {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const family = await enrollFamily(server, 0, FAMILY);
  const record = await fetchHousehold(server, await server.token('officer'), family.number);
  const act = async (kind, recordId, payload) => {
    server.clock.advance(1000);
    const item = itemNow(server, kind, recordId, payload);
    return { ...item, outcome: outcomesOf(await pushAs(server, 'officer', item))[0] };
  };
  const change = async (path, body) => {
    server.clock.advance(1000);
    const reply = await supervise(server, 'POST', path, body);
    expect(reply.status, path).toBe(200);
    return reply.body;
  };
  const history = async (id = family.id) =>
    (await supervise(server, 'GET', `/households/${id}/history`)).body.events.reverse();
  return { server, family, membership: record.memberships[0], act, change, history };
}

const BABY = {
  fullName: 'Abel Kebede',
  sex: 'M',
  dateOfBirth: '2026-12-01',
  relationship: 'child',
};

test("a household's history has everyone's actions in order, with who, when and why", async () => {
  const { server, family, membership, act, change, history } = await setUp();
  const [paymentId, membershipId, babyId] = [randomUUID(), membership.id, randomUUID()];
  await act('addMember', babyId, { householdId: family.id, ...BABY });
  await act('pay', paymentId, { membershipId, receiptNumber: 'R-2', amount: '500' });
  await change(`/payments/${paymentId}/correct`, { amount: '50', reason: 'Slip' });
  await act('updateMember', babyId, { changes: { sex: { to: 'F' } } });
  await act('removeMember', babyId, { reason: 'moved' });
  await act('restoreMember', babyId, {});
  await act('refund', randomUUID(), { membershipId, amount: '50' });
  await change(`/payments/${paymentId}/void`, { reason: 'Never paid' });
  const listing = { type: 'indigent', indigentRef: 'I-1', reason: 'Listed' };
  await change(`/memberships/${membershipId}/reprice`, listing);
  await change(`/households/${family.id}/move`, { kebeleId: server.kebeleIds[1] });
  await change(`/memberships/${membershipId}/cancel`, { reason: 'Left', noRefund: true });

  const events = await history();
  const [officer, supervisor] = [events[0].by, events.at(-1).by];
  expect(new Set([officer, supervisor, null]).size).toBe(3);
  expect(events).toMatchObject([
    { kind: 'enrolled', subject: family.number, by: officer },
    { kind: 'sold', to: 'paying' },
    { kind: 'paid', to: '250.00' },
    { kind: 'joined', subject: 'Abel Kebede', to: 'child', by: officer },
    { kind: 'paid', subject: 'R-2', to: '500.00' },
    { kind: 'edited', field: 'amount', to: '50.00', reason: 'Slip', by: supervisor },
    { kind: 'edited', field: 'sex', from: 'M', to: 'F', by: officer },
    { kind: 'removed', to: 'moved' },
    { kind: 'restored' },
    { kind: 'refunded', to: '50.00' },
    { kind: 'voided', subject: 'R-2', reason: 'Never paid', by: supervisor },
    { kind: 'edited', field: 'indigentRef', reason: 'Listed' },
    { kind: 'edited', field: 'type', to: 'indigent', reason: 'Listed' },
    { kind: 'moved', to: 'Bachima' },
    { kind: 'cancelled_no_refund', reason: 'Left', at: toInstant(server.clock.now()) },
  ]);
});

test('work is dated by when it was done, and decisions on it are listed', async () => {
  const { server, family, act, history } = await setUp();
  const capturedAt = toInstant(server.clock.now() + DAY_MS);
  server.clock.advance(3 * DAY_MS);
  await act('addMember', randomUUID(), { householdId: family.id, ...BABY, capturedAt });
  const changes = { village: { from: 'Elsewhere', to: 'Gote 9' } };
  const held = await act('updateHousehold', family.id, { changes, timeUncertain: true });
  for (const decision of [
    { action: 'reject', reason: 'Wrong gote' },
    { action: 'reopen' },
    { action: 'accept', withoutPhone: true },
  ]) {
    server.clock.advance(1000);
    await decide(server, held, decision);
  }
  expect((await history()).slice(3)).toMatchObject([
    { kind: 'joined', at: capturedAt },
    { kind: 'overruled', field: 'village', to: 'Gote 9' },
    { kind: 'work_rejected', subject: 'updateHousehold', reason: 'Wrong gote' },
    { kind: 'work_reopened' },
    { kind: 'work_accepted' },
  ]);
});

test('a merge keeps both histories, and a split takes a person’s own along', async () => {
  const { server, family, act, change, history } = await setUp();
  server.clock.advance(1000);
  const twice = await enrollFamily(server, 0, FAMILY);
  await act('updateHousehold', twice.id, { changes: { village: { to: 'Gote 9' } } });
  await act('updateMember', twice.memberIds[2], { changes: { phone: { to: '0911234567' } } });
  server.clock.advance(1000);
  const [flag] = await listFlags(server);
  expect((await resolveFlag(server, flag.id, { action: 'merge' })).status).toBe(200);

  const merged = await history();
  expect(await history(twice.id)).toEqual(merged);
  expect(merged.filter(({ kind }) => kind === 'paid')).toHaveLength(2);
  for (const event of [
    { kind: 'enrolled', subject: twice.number },
    { kind: 'edited', subject: twice.number, to: 'Gote 9' },
    { kind: 'merged', subject: twice.number, to: family.number },
    { kind: 'records_merged', subject: 'Dawit Kebede Alemu' },
  ])
    expect(merged).toContainEqual(expect.objectContaining(event));

  const members = [{ memberId: family.memberIds[2], relationship: 'head' }];
  const split = await change(`/households/${family.id}/transfer`, { members });
  expect((await history()).slice(merged.length)).toMatchObject([
    { kind: 'went_to', subject: 'Dawit Kebede Alemu', to: split.householdNumber },
  ]);
  const own = await history(split.householdId);
  expect(own[0]).toMatchObject({ kind: 'edited', field: 'phone' });
  expect(own.slice(-2)).toMatchObject([
    { kind: 'split_off', from: family.number },
    { kind: 'came_from', subject: 'Dawit Kebede Alemu', from: family.number },
  ]);
});

test('what release 1.0 logged is in the history', async () => {
  const server = await serveDatabase(await createRelease1Database(), { startAt: RELEASE_1_END });
  onTestFinished(() => server.close());
  const events = [];
  for (const { schemeId, id } of await server.db.selectFrom('households').selectAll().execute())
    events.push(...(await readHistory(server.db, schemeId, id, 0)).events);
  expect(events.map(({ kind }) => kind)).toEqual(
    expect.arrayContaining(['enrolled', 'paid', 'voided', 'cancelled', 'merged', 'removed']),
  );
  expect(events.filter(({ by, subject }) => !by || !subject)).toEqual([]);
});
