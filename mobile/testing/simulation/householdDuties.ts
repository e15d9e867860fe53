import {
  activeMembers,
  emptyReplySchema,
  isLive,
  MEMBERSHIP_TYPES,
  type Household,
} from '@cbhi/domain';
import { Network } from './network';
import { readServerState } from './serverState';
import type { World } from './world';

async function post({ server }: World, url: string, data: object): Promise<void> {
  const { http } = new Network(server, server.clock.now);
  await http(emptyReplySchema, {
    method: 'POST',
    url,
    data,
    token: await server.token('supervisor'),
  });
}

/** The first few, which are also the ones that the phones work on. */
async function readBusyHouseholds({ server }: World): Promise<Household[]> {
  const { households } = await readServerState(server);
  const unmerged = households.filter(({ mergedInto }) => !mergedInto);
  return unmerged.sort((a, b) => a.id.localeCompare(b.id)).slice(0, 8);
}

export async function moveHousehold(world: World): Promise<string | undefined> {
  const household = world.random.pick(await readBusyHouseholds(world));
  if (!household) return undefined;
  const kebeleId = world.server.kebeleIds.find((id) => id !== household.kebeleId);
  await post(world, `/households/${household.id}/move`, { kebeleId });
  return 'move household';
}

export async function repriceMembership(world: World): Promise<string | undefined> {
  const { random } = world;
  const households = await readBusyHouseholds(world);
  const membership = random.pick(
    households.flatMap(({ memberships }) => memberships.filter(isLive)),
  );
  if (!membership) return undefined;
  const type = MEMBERSHIP_TYPES.find((one) => one !== membership.type);
  const indigentRef = type === 'indigent' ? `I-${world.serial()}` : undefined;
  await post(world, `/memberships/${membership.id}/reprice`, {
    type,
    indigentRef,
    reason: 'Wrong type',
  });
  return 'reprice';
}

/** One dependent joins another household, or starts a new one. */
export async function transferMember(world: World): Promise<string | undefined> {
  const { random, server } = world;
  const households = await readBusyHouseholds(world);
  const from = random.pick(households);
  const member =
    from && random.pick(activeMembers(from).filter((one) => one.relationship !== 'head'));
  if (!from || !member) return undefined;
  const to = random.chance(0.7) ? random.pick(households.filter((one) => one !== from)) : undefined;
  const before = new Set((await readServerState(server)).facts);
  await post(world, `/households/${from.id}/transfer`, {
    members: [{ memberId: member.id, relationship: to ? 'other' : 'head' }],
    toHouseholdId: to?.id,
  });
  for (const fact of (await readServerState(server)).facts)
    if (!before.has(fact)) world.madeBySupervisor.add(fact);
  return to ? 'transfer' : 'split';
}
