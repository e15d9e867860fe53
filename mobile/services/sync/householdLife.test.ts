import { activeMembers, coverOf, headOf } from '@cbhi/domain';
import { takeSnapshot } from '@cbhi/server/testing';
import { expect, test } from 'vitest';
import { enroll, find, startField, verdicts } from '@/testing/field';
import { childInput, memberInput, payingInput } from '@/testing/phone';
import { changeHead } from '../capture/changeHead';
import { removeMember } from '../capture/removeMember';
import { renewMembership } from '../capture/renewMembership';
import { restoreMember } from '../capture/restoreMember';

/** A paid family that two phones know. */
async function startFamily() {
  const field = await startField();
  const members = [
    memberInput(),
    memberInput({ fullName: 'Tigist Worku Desta', sex: 'F', relationship: 'spouse' }),
    childInput({ fullName: 'Dawit Abebe Kebede', sex: 'M' }),
  ];
  const { id: householdId } = await enroll(field.phone, { members });
  await field.phone.sync();
  const [head, wife, son] = members.map(({ id }) => id);
  return { ...field, other: await field.colleague(), householdId, head, wife, son };
}

/** Each phone does its step and syncs. A restore loses both, and the second phone resends first. */
async function afterRestore({ server, phone, other }, first, second) {
  const restore = await takeSnapshot(server);
  await first(phone);
  await phone.sync();
  await other.sync();
  await second(other);
  await other.sync();
  await restore();
  await other.signIn(await server.session('officer2'));
  await phone.signIn(await server.session('officer'));
  for (const one of [other, other, phone, phone, other]) await one.sync();
  expect(new Set([...(await verdicts(phone)), ...(await verdicts(other))])).toEqual(
    new Set(['synced']),
  );
  const [seen] = await find(phone);
  expect((await find(other))[0].members).toEqual(seen.members);
  return seen;
}

test('the later of two changes of head still stands after a restore', async () => {
  const family = await startFamily();
  const { householdId, wife, son } = family;
  const relationships = [{ memberId: son, relationship: 'child' }];
  const appoint = (newHeadId) => (phone) =>
    changeHead(phone, { householdId, newHeadId, relationships });
  expect(headOf(await afterRestore(family, appoint(son), appoint(wife))).id).toBe(wife);
});

test('a removal that was undone stays undone after a restore, and its new head stays', async () => {
  const family = await startFamily();
  const { householdId, head: memberId, wife } = family;
  const household = await afterRestore(
    family,
    (phone) => removeMember(phone, { householdId, memberId, reason: 'moved', newHeadId: wife }),
    (phone) => restoreMember(phone, { householdId, memberId, relationship: 'spouse' }),
  );
  expect(activeMembers(household).map((one) => one.relationship)).toEqual([
    'spouse',
    'head',
    'child',
  ]);
});

test('someone who returned and then died stays removed after a restore', async () => {
  const family = await startFamily();
  const son = { householdId: family.householdId, memberId: family.son };
  await removeMember(family.phone, { ...son, reason: 'moved' });
  await family.phone.sync();
  const household = await afterRestore(
    family,
    (phone) => restoreMember(phone, son),
    (phone) => removeMember(phone, { ...son, reason: 'died' }),
  );
  expect(activeMembers(household)).toHaveLength(2);
});

test("a family that renewed in full is covered, though another phone's new head arrives first", async () => {
  const { server, phone, other, supervisor, householdId, son, head, wife } = await startFamily();
  const office = await supervisor();
  const [{ memberships }] = await find(phone);
  const token = await server.token('supervisor');
  await server.call('POST', `/memberships/${memberships[0].id}/cancel`, {
    token,
    body: { reason: 'Sold again' },
  });
  await office.savePeriod({ ...server.period, extraRule: 'core_family' }, server.period);
  await phone.sync();
  const membership = payingInput({ soldForIds: [head, wife, son] });
  await renewMembership(phone, { householdId, membership });
  const relationships = [{ memberId: wife, relationship: 'parent' }];
  await changeHead(other, { householdId, newHeadId: son, relationships });
  await other.sync();
  await phone.sync();
  const [household] = await find(phone);
  const covers = [...coverOf(household, server.period.coverageEnd).values()];
  expect([headOf(household).id, ...covers.map(({ state }) => state)]).toEqual([
    son,
    ...Array(3).fill('covered'),
  ]);
});
