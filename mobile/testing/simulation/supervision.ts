import { addisDay, ApiError, DAY_MS, shiftDate, type Period } from '@cbhi/domain';
import type { SupervisorApi } from '../../services/api/supervisor';
import { moveHousehold, repriceMembership, transferMember } from './householdDuties';
import { correctPayment, countHandover, firstAmountOf } from './pockets';
import { signInSupervisor, type World } from './world';

/** Returns the name of what was done, or nothing if there was nothing to do. */
export type Duty = (world: World, api: SupervisorApi) => Promise<string | undefined>;

async function latestPeriod(api: SupervisorApi): Promise<Period> {
  return (await api.listPeriods()).reduce((a, b) => (a.windowStart > b.windowStart ? a : b));
}

const WAITS_FOR_PHONE = ['held_restored', 'held_reopened'];

/** The supervisor does as the app advises after a restore or a reopening, and lets the phone sync before deciding. */
export async function listDecidable(
  api: SupervisorApi,
): ReturnType<SupervisorApi['listHeldItems']> {
  const held = await api.listHeldItems();
  return { ...held, items: held.items.filter(({ error }) => !WAITS_FOR_PHONE.includes(error)) };
}

export const decideHeldItem: Duty = async ({ random }, api) => {
  const { items } = await listDecidable(api);
  const item = random.pick(items.sort((a, b) => a.id.localeCompare(b.id)));
  if (!item) return undefined;
  const accepts = random.chance(0.75);
  await api.decideHeldItem(
    item,
    accepts ? { action: 'accept' } : { action: 'reject', reason: 'Not in the receipt book' },
  );
  return accepts ? 'accept held' : 'reject held';
};

const DUTIES = {
  correctPayment,
  countHandover,
  decideHeldItem,
  moveHousehold,
  repriceMembership,
  transferMember,

  async reopenRejected({ random }, api) {
    const { items } = await api.listHeldItems({ state: 'rejected', page: 0 });
    const item = random.pick(items.sort((a, b) => a.id.localeCompare(b.id)));
    if (!item) return undefined;
    await api.decideHeldItem(item, { action: 'reopen' });
    return 'reopen';
  },

  async resolveFlag({ random }, api) {
    const { flags } = await api.listFlags();
    const pairOf = (flag: (typeof flags)[number]): string => flag.memberId + flag.matchMemberId;
    const flag = random.pick(flags.sort((a, b) => pairOf(a).localeCompare(pairOf(b))));
    if (!flag) return undefined;
    const action = random.chance(0.85) ? 'merge' : 'keep';
    const keepMemberId = random.pick([flag.memberId, flag.matchMemberId]);
    await api.resolveFlag(flag.id, { action, keepMemberId });
    return action;
  },

  async voidPayment({ random, server, mended }, api) {
    const rows = await server.db.selectFrom('payments').selectAll().orderBy('id').execute();
    const payment = random.pick(rows);
    if (!payment) return undefined;
    await api.voidPayment(payment.id, 'Wrong amount');
    mended.set(firstAmountOf(payment.amount), 0);
    return 'void';
  },

  async cancelMembership({ random, server }, api) {
    const rows = await server.db.selectFrom('memberships').select('id').orderBy('id').execute();
    const membership = random.pick(rows);
    if (!membership) return undefined;
    await api.cancelMembership(membership.id, 'Not a resident');
    return 'cancel';
  },

  async reassign({ random, server }, api) {
    const { userIds, kebeleIds } = server;
    await api.assign(
      random.pick([userIds.officer, userIds.officer2]),
      random.pick([kebeleIds, kebeleIds, [kebeleIds[0]], [kebeleIds[1]]]),
    );
    return 'reassign';
  },

  async switchAccess({ random, server }, api) {
    const closed = (await api.listOfficers()).find(({ active }) => !active);
    if (closed) return api.reactivateOfficer(closed.id).then(() => 'reactivate');
    if (random.chance(0.5)) return undefined;
    await api.deactivateOfficer(random.pick([server.userIds.officer, server.userIds.officer2]));
    return 'deactivate';
  },

  async changeWindow({ random, server }, api) {
    const period = await latestPeriod(api);
    const today = addisDay(server.clock.now());
    const reopened = { status: 'open', windowEnd: shiftDate(today, 30, 'day') } as const;
    const change: Partial<Period> =
      period.status === 'open' && period.windowEnd >= today
        ? random.pick<Partial<Period>>([
            { status: 'closed' },
            { windowEnd: today },
            { premiumPerHousehold: random.between(20, 40) * 1000 },
            { includedMembers: random.between(2, 5) },
          ])
        : reopened;
    await api.savePeriod({ ...period, ...change }, period);
    return 'change window';
  },

  async openNextPeriod({ server }, api) {
    const period = await latestPeriod(api);
    const today = addisDay(server.clock.now());
    await api.savePeriod({ ...period, windowEnd: today }, period);
    await api.savePeriod({
      ...period,
      status: 'open',
      windowStart: shiftDate(today, 1, 'day'),
      windowEnd: shiftDate(today, 30, 'day'),
      coverageStart: shiftDate(period.coverageEnd, 1, 'day'),
      coverageEnd: shiftDate(period.coverageEnd, 1, 'year'),
    });
    server.clock.advance(DAY_MS);
    return 'next period';
  },
} satisfies Record<string, Duty>;

const WEIGHTS: Record<keyof typeof DUTIES, number> = {
  decideHeldItem: 10,
  reopenRejected: 4,
  resolveFlag: 7,
  voidPayment: 3,
  correctPayment: 3,
  countHandover: 3,
  cancelMembership: 3,
  moveHousehold: 2,
  repriceMembership: 2,
  transferMember: 2,
  reassign: 2,
  switchAccess: 3,
  changeWindow: 3,
  openNextPeriod: 2,
};

/** One thing that the supervisor does. The server may refuse it, but only by a rule. */
export async function supervise(world: World, duty?: Duty): Promise<string | undefined> {
  try {
    const chosen: Duty = duty ?? DUTIES[world.random.weighted(WEIGHTS)];
    return await chosen(world, world.supervisor);
  } catch (error) {
    if (!(error instanceof ApiError) || error.problem === 'bad_reply') throw error;
    if (error.problem === 'unauthorized') {
      world.supervisor = await signInSupervisor(world.server);
      return supervise(world, duty);
    }
    world.note(`supervisor refused: ${error.problem}`);
    return undefined;
  }
}
