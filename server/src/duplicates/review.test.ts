import { afterEach, beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../testing';
import { enrollFamily, FAMILY, listFlags, resolveFlag, stranger } from '../testing/families';
import { fetchHousehold } from '../testing/items';

let server, token;
beforeEach(async () => {
  server = await startTestServer();
  token = await server.token('supervisor');
});
afterEach(() => server.close());

const enroll = (kebele, members, more) => enrollFamily(server, kebele, members, more);
const preview = async (flag, body = {}) =>
  (await server.call('POST', `/duplicate-flags/${flag.id}/preview`, { token, body })).body.preview;
const merge = (flag, choices = {}) => resolveFlag(server, flag.id, { action: 'merge', ...choices });
const present = async (number) =>
  (await fetchHousehold(server, token, number)).members.filter((member) => member.active);

test('one decision merges a family that was entered and paid for twice, as previewed', async () => {
  const [first, second] = [await enroll(0, FAMILY), await enroll(0, FAMILY)];
  const [flag] = await listFlags(server);
  const covered = { state: 'covered', until: server.period.coverageEnd };
  expect(await preview(flag)).toMatchObject({
    joinHouseholds: true,
    headId: first.memberIds[0],
    people: first.memberIds.map((id) => ({ id, before: [covered, covered], after: covered })),
    outstanding: '0.00',
    owedBack: '250.00',
  });
  expect(await present(second.number)).toMatchObject(second.memberIds.map((id) => ({ id })));

  await merge(flag);
  expect(await present(second.number)).toMatchObject(first.memberIds.map((id) => ({ id })));
  const { memberships } = await fetchHousehold(server, token, first.number);
  expect(memberships[0]).toMatchObject({ premiumDue: '250.00', owedBack: '250.00' });
  expect(await listFlags(server)).toEqual([]);
  expect((await merge(flag)).body.error).toBe('already_decided');
});

test('a merge can move the family, which keeps its number and is checked in its new kebele', async () => {
  const first = await enroll(0, [...FAMILY, { ...stranger(0)[0], relationship: 'parent' }]);
  await enroll(1, stranger(0));
  await enroll(1, FAMILY);
  const [flag] = await listFlags(server);
  expect((await merge(flag, { kebeleId: server.otherKebeleId })).status).toBe(404);
  await merge(flag, { kebeleId: server.kebeleIds[1] });
  expect(await fetchHousehold(server, token, first.number)).toMatchObject({
    householdNumber: first.number,
    kebeleId: server.kebeleIds[1],
  });
  expect(await listFlags(server)).toMatchObject([{ memberId: first.memberIds[4] }]);
});

test("a household merged into another kebele's leaves its own, whose officer learns nothing", async () => {
  await enroll(0, FAMILY);
  const second = await enroll(1, FAMILY);
  await merge((await listFlags(server))[0]);
  const asOfficer = { token: await server.token('officer2') };
  const page = await server.call('GET', `/households?kebele=${server.kebeleIds[1]}`, asOfficer);
  expect(page.body.movedAwayIds).toEqual([second.id]);
  expect(JSON.stringify(page.body)).not.toContain(second.number);
  expect((await server.call('GET', `/households/${second.number}`, asOfficer)).status).toBe(404);
});

test('people whom the supervisor tells apart both stay, and are not flagged again', async () => {
  const [first, second] = [await enroll(0, FAMILY), await enroll(1, FAMILY)];
  const samePeople = [1, 2].map((at) => ({
    keepId: first.memberIds[at],
    dropId: second.memberIds[at],
  }));
  await merge((await listFlags(server))[0], { samePeople });
  expect(await present(first.number)).toHaveLength(5);
  expect(await listFlags(server)).toEqual([]);
});

test('a head is not merged away from small children until the supervisor names another', async () => {
  await enroll(0, FAMILY.slice(0, 2));
  const second = await enroll(0, [{ ...FAMILY[1], relationship: 'head' }, ...FAMILY.slice(2)]);
  const [flag] = await listFlags(server);
  const apart = { joinHouseholds: false };
  expect(await preview(flag, apart)).toMatchObject({
    problem: 'new_head_required',
    headId: null,
    headChoices: second.memberIds.slice(1).map((id) => ({ id })),
  });
  expect((await merge(flag, apart)).body.error).toBe('new_head_required');
  await merge(flag, { ...apart, headId: second.memberIds[1] });
  expect((await present(second.number))[0]).toMatchObject({ relationship: 'head' });
});

test('merging one person leaves the rest of the flag to decide', async () => {
  await enroll(0, FAMILY);
  const second = await enroll(0, [...stranger(0), ...FAMILY.slice(2)]);
  await merge((await listFlags(server))[0]);
  expect(await listFlags(server)).toMatchObject([{ memberId: second.memberIds[2] }]);
});

test('a record outside the flag cannot be the one that stays', async () => {
  const first = await enroll(0, FAMILY);
  await enroll(0, FAMILY);
  const reply = await merge((await listFlags(server))[0], { keepMemberId: first.memberIds[1] });
  expect(reply.body.error).toBe('invalid_request');
});
