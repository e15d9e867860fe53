import { isDeepStrictEqual } from 'node:util';
import type { Household } from '@cbhi/domain';
import { handOver } from '../../services/capture/handOver';
import { recordPayment } from '../../services/capture/recordPayment';
import { recordRefund, refundableOn } from '../../services/capture/recordRefund';
import { readCashBook, WHOLE_BOOK } from '../../services/queries/cashBook';
import type { Phone } from '../phone';
import type { Duty } from './supervision';
import type { Plan, World } from './world';

// An officer's pocket is worked out from the simulation's own notes, with none of the app's sums.

/** A correction changes an amount by whole steps of this, so the rest still names the cash. */
const SLIP = 1_000_000;

export function firstAmountOf(amount: number): number {
  return amount % SLIP;
}

export const CASH_PLANS = {
  refund({ random }, phone, household) {
    const membership = household.memberships.find(({ id }) => refundableOn(household, id) > 0);
    if (!membership) return undefined;
    const owed = refundableOn(household, membership.id);
    const amount = random.pick([owed, Math.ceil(owed / 2)]);
    const refund = { householdId: household.id, membershipId: membership.id, amount };
    return {
      facts: [],
      refunded: amount,
      perform: (_receipt, options) => recordRefund(phone, refund, options),
    };
  },

  payAtBank({ random, serial }, phone, { id: householdId, memberships }) {
    const membership = random.pick(memberships);
    if (!membership) return undefined;
    const paid = { householdId, membershipId: membership.id, amount: 5000 + serial() };
    return {
      facts: [],
      amount: paid.amount,
      atBank: true,
      perform: (receiptNumber, options) =>
        recordPayment(phone, { ...paid, receiptNumber, method: 'bank' }, options),
    };
  },
} satisfies Record<string, (world: World, phone: Phone, household: Household) => Plan | undefined>;

export function planHandover({ serial }: World, phone: Phone): Plan {
  const amount = 60_000 + serial();
  return {
    facts: [],
    handedOver: amount,
    perform: async (reference) => void (await handOver(phone, { amount, reference })),
  };
}

export const correctPayment: Duty = async ({ random, server, mended }, api) => {
  const rows = await server.db.selectFrom('payments').selectAll().orderBy('id').execute();
  const payment = random.pick(rows);
  if (!payment) return undefined;
  const first = firstAmountOf(payment.amount);
  const amount = first + random.between(0, 2) * SLIP;
  await api.correctPayment(payment.id, { amount, reason: 'Typing slip' });
  mended.set(first, amount);
  return 'correct payment';
};

export const countHandover: Duty = async ({ random, server, mended }, api) => {
  const rows = await server.db.selectFrom('handovers').selectAll().orderBy('id').execute();
  const handover = random.pick(rows);
  if (!handover) return undefined;
  const counted = handover.amount - random.pick([0, 0, 5, 10_000]);
  await api.countHandover(handover.id, { counted, reason: 'Counted twice' });
  mended.set(handover.amount, counted);
  return 'count hand-over';
};

async function pocketOf({ server, officers, mended }: World, userId: string): Promise<number> {
  const rejected = await server.db
    .selectFrom('syncItems')
    .select('id')
    .where('state', '=', 'rejected')
    .execute();
  const plans = officers
    .filter(({ phone }) => phone.userId === userId)
    .flatMap(({ deeds }) => [...deeds])
    // The office never got a hand-over that it rejected.
    .filter(([itemId, { plan }]) => !(plan.handedOver && rejected.some(({ id }) => id === itemId)))
    .map(([, { plan }]) => plan);
  const real = (amount = 0): number => mended.get(amount) ?? amount;
  let pocket = 0;
  for (const { amount, atBank, refunded = 0, handedOver } of plans)
    pocket += (atBank ? 0 : real(amount)) - refunded - real(handedOver);
  return pocket;
}

/** Pocket, phones and server agree to the santim, and a phone has each of the server's entries. */
export async function* pocketsAgree(world: World): AsyncGenerator<string> {
  const listed = await world.supervisor.listOfficersCash();
  for (const { username, phone } of world.officers) {
    const pocket = await pocketOf(world, phone.userId);
    const server = await world.supervisor.readCashBook(phone.userId, 10_000);
    const row = listed.find(({ officerId }) => officerId === phone.userId);
    if (server.inHand !== pocket || row?.inHand !== pocket)
      yield `cash: ${username} has ${pocket}, the server says ${server.inHand} and ${row?.inHand}`;
    // A closed account is told nothing more.
    if (!row?.active) continue;
    const book = await readCashBook(phone, WHOLE_BOOK);
    if (book.inHand !== pocket)
      yield `cash: ${username} has ${pocket}, a phone says ${book.inHand}`;
    const [ours, theirs] = [book, server].map(({ entries }) =>
      entries.map(({ id, amount, state }) => `${id} ${amount} ${state}`).sort(),
    );
    if (!isDeepStrictEqual(ours, theirs))
      yield `cash: the books differ in ${ours?.filter((line) => !theirs?.includes(line))} and ${theirs?.filter((line) => !ours?.includes(line))}`;
  }
}
