import { liveMembership, openPeriod, addisDay, RefusedError, type Household } from '@cbhi/domain';
import { recordPayment } from '../../services/capture/recordPayment';
import { refundableOn } from '../../services/capture/recordRefund';
import { withdrawItem } from '../../services/capture/withdrawItem';
import { readHouseholds } from '../../services/database/households';
import { isWithdrawable, readUnsynced } from '../../services/database/queue';
import { viewEntry } from '../../services/queries/queue';
import { HOUSEHOLD_PLANS, planEnrollment } from './plans';
import { CASH_PLANS, planHandover } from './pockets';
import type { Officer, Plan, World } from './world';

const WEIGHTS = {
  enroll: 9,
  renew: 6,
  pay: 5,
  payAtBank: 1,
  refund: 5,
  handOver: 2,
  addMember: 4,
  updateMember: 3,
  removeMember: 3,
  restoreMember: 2,
  changeHead: 2,
  updateHousehold: 2,
  mend: 10,
};

/** Carries out a plan, and notes it as a deed if the phone confirms it. */
async function carryOut(
  { random, serial, note }: World,
  officer: Officer,
  plan: Plan,
  corrects?: string,
): Promise<boolean> {
  // Receipt books overlap now and then.
  const receipt = random.chance(0.12) ? `R-${random.between(1, 6)}` : `B-${serial()}`;
  let household: Household | undefined;
  try {
    household = await plan.perform(receipt, { corrects });
  } catch (error) {
    if (!(error instanceof RefusedError)) throw error;
    note('refused on the phone');
    return false;
  }
  const facts = [...plan.facts];
  if (plan.amount) facts.push(`payment ${plan.amount} ${receipt} ${officer.phone.userId}`);
  if (plan.opensMembership) facts.push(`membership ${household?.memberships.at(-1)?.id}`);
  const photosErased = officer.deeds.get(corrects ?? '')?.photosErased;
  if (corrects) officer.deeds.delete(corrects);
  officer.deeds.set(officer.lastId(), { plan, facts, photosErased });
  return true;
}

export async function discard(officer: Officer, itemId: string): Promise<void> {
  const { phone, battery, deeds } = officer;
  const unsynced = await phone.db.read(readUnsynced);
  const entry = unsynced.find(({ id }) => id === itemId);
  if (!entry) return;
  // The officer is warned that an enrollment takes its household's later work with it.
  const givenUp =
    entry.kind === 'enroll'
      ? unsynced.filter(({ householdId }) => householdId === entry.householdId)
      : [entry];
  const { commits } = battery;
  try {
    await withdrawItem(phone, itemId, 'given_back');
  } finally {
    if (battery.commits > commits) givenUp.forEach(({ id }) => deeds.delete(id));
  }
}

/** Takes one of the ways forward that the Sync screen offers. */
async function mend(world: World, officer: Officer): Promise<string | undefined> {
  const { phone, deeds } = officer;
  const { random } = world;
  const unsynced = await phone.db.read(readUnsynced);
  const open = unsynced.filter((entry) => entry.kind !== 'discard' && isWithdrawable(entry));
  const refused = open.filter(({ state }) => state === 'failed');
  const entry = random.pick(refused) ?? (random.chance(0.3) ? random.pick(open) : undefined);
  const view = entry && (await viewEntry(phone, entry.id));
  const deed = entry && deeds.get(entry.id);
  if (!view || !deed) return undefined;

  const { movablePayment, canCorrect } = view;
  if (movablePayment && random.chance(0.9)) {
    const plan: Plan = {
      facts: [],
      amount: deed.plan.amount,
      atBank: deed.plan.atBank,
      perform: (receiptNumber, options) =>
        recordPayment(phone, { ...movablePayment, receiptNumber }, options),
    };
    return (await carryOut(world, officer, plan, entry.id)) ? 'move payment' : undefined;
  }
  if (canCorrect && random.chance(0.7))
    return (await carryOut(world, officer, deed.plan, entry.id)) ? 'correct' : undefined;
  await discard(officer, entry.id);
  return 'discard';
}

function isOwedMoney(household: Household): boolean {
  return household.memberships.some(({ id }) => refundableOn(household, id) > 0);
}

async function choosePlan(
  world: World,
  { phone }: Officer,
  kind: Exclude<keyof typeof WEIGHTS, 'mend'>,
): Promise<Plan | undefined> {
  const { random, server } = world;
  const { profile, periods } = await phone.state();
  if (kind === 'handOver') return planHandover(world, phone);
  if (kind === 'enroll') {
    const kebeleId = random.pick(server.kebeleIds.filter((id) => profile.kebeleIds.includes(id)));
    return kebeleId ? planEnrollment(world, phone, kebeleId) : undefined;
  }
  // Always the same few, so that phones often work on one family at once.
  const households = await phone.db.read(async (sql) => {
    const rows = await sql.all<{ householdId: string }>(
      'SELECT householdId FROM listings WHERE mergedInto IS NULL ORDER BY householdId LIMIT 8',
    );
    return readHouseholds(
      sql,
      rows.map((row) => row.householdId),
    );
  });
  const periodId = openPeriod(periods, addisDay(server.clock.now()))?.id ?? '';
  const household =
    kind === 'renew'
      ? households.find((one) => !liveMembership(one, periodId))
      : random.pick(kind === 'refund' ? households.filter(isOwedMoney) : households);
  return household && { ...HOUSEHOLD_PLANS, ...CASH_PLANS }[kind](world, phone, household);
}

/** One thing that an officer does on the phone. Returns its name, or nothing if it could not be done. */
export async function doFieldwork(world: World, officer: Officer): Promise<string | undefined> {
  const kind = world.random.weighted(WEIGHTS);
  if (kind === 'mend') return mend(world, officer);
  const plan = await choosePlan(world, officer, kind);
  return plan && (await carryOut(world, officer, plan)) ? kind : undefined;
}
