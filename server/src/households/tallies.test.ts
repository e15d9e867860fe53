import { randomUUID } from 'node:crypto';
import {
  accountOf,
  activeMembers,
  addisDay,
  applyAction,
  cancelMembership,
  contextAt,
  coverOf,
  DAY_MS,
  FIGURES,
  mergeMembers,
  moveHousehold,
  peopleOf,
  repriceMembership,
  shiftDate,
  sumFigures,
  sumOf,
  toInstant,
  transferMembers,
  validPayments,
  voidPayment,
} from '@cbhi/domain';
import { aMember } from '@cbhi/domain/testing';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { inScheme, insertRows } from '../db';
import { savePeriod } from '../reference';
import { startTestServer, TEST_START } from '../testing';
import { finishRecounts, loadHouseholds, saveHouseholds, sumTallies } from '.';

let server, next;
let serial = 0;

beforeAll(async () => {
  server = await startTestServer();
  const { id: _id, version: _version, ...terms } = server.period;
  const start = shiftDate(terms.coverageEnd, 1, 'day');
  const dates = { windowStart: shiftDate(start, -20, 'day'), windowEnd: start };
  const coverage = { coverageStart: start, coverageEnd: shiftDate(start, 364, 'day') };
  const author = { schemeId: server.schemeId, userId: server.userIds.supervisor };
  next = await savePeriod(server.db, author, { ...terms, ...dates, ...coverage }, TEST_START);
});
afterAll(() => server.close());

const paymentOf = (birr) => ({
  id: randomUUID(),
  receiptNumber: `${++serial}`,
  amount: birr * 100,
});

function personOf(relationship, pick) {
  const dateOfBirth = relationship === 'child' ? '2015-01-01' : '1980-01-01';
  return aMember({ id: randomUUID(), relationship, dateOfBirth, sex: pick % 2 ? 'M' : 'F' });
}

/** Each gives the domain's outcome, which may be a refusal. */
function stepsFor({ household, other, pick, birr, context }) {
  const one = (list) => list[pick % list.length];
  const act = (kind, recordId, payload, on = household) => {
    const action = { kind, recordId, payload: { capturedAt: context.at, ...payload } };
    return applyAction(on, action, context);
  };
  const member = household && one(activeMembers(household));
  const membership = household && one(household.memberships);
  const sale =
    birr === 10
      ? { type: 'indigent', indigentRef: 'L-1' }
      : { type: 'paying', payment: paymentOf(birr * 3) };
  const newcomer = personOf(pick % 3 ? 'child' : 'other', pick);
  const successor = household && activeMembers(household).find(({ id }) => id !== member.id);
  return {
    enroll() {
      const others = Array.from({ length: pick % 7 }, (_, at) => personOf('child', at));
      const members = [personOf('head', pick), ...others];
      const place = { kebeleId: one(server.kebeleIds), village: 'Gote 1' };
      const payload = { ...place, temporaryNumber: `T-1-${++serial}`, members };
      const membership = { id: randomUUID(), ...sale };
      return act('enroll', randomUUID(), { ...payload, membership }, null);
    },
    renew() {
      context.period = { ...context.period, ...next, extraRule: context.period.extraRule };
      return act('renew', randomUUID(), sale);
    },
    pay: () => act('pay', randomUUID(), { ...paymentOf(birr), membershipId: membership.id }),
    refund: () => act('refund', randomUUID(), { membershipId: membership.id, amount: birr * 100 }),
    join: () => act('addMember', newcomer.id, newcomer),
    die: () => act('removeMember', member.id, { reason: 'died', newHeadId: successor?.id }),
    mistake: () => act('removeMember', member.id, { reason: 'entered_in_error' }),
    void: () => voidPayment(household, one(membership.payments)?.id, 'Slip', context),
    cancel: () => cancelMembership(household, membership.id, 'Slip', context, pick % 2 === 0),
    reprice: () =>
      repriceMembership(household, membership.id, { ...sale, reason: 'Listed' }, next, context),
    move: () => ({ ok: true, value: moveHousehold(household, one(server.kebeleIds), context) }),
    transfer() {
      const mover = { memberId: member.id, newId: randomUUID(), relationship: 'other' };
      return transferMembers(household, other, [mover], { newHeadId: successor?.id }, context);
    },
    merge() {
      const twin = { household: other, memberId: activeMembers(other)[pick % 2]?.id };
      if (!twin.memberId || twin.memberId === member.id) return { ok: false };
      return mergeMembers({ household, memberId: member.id }, twin, context);
    },
  };
}

const step = fc.record({
  kind: fc.constantFrom(
    ...'enroll renew renew pay pay refund join join die die mistake void cancel reprice move'.split(
      ' ',
    ),
    ...'transfer transfer transfer merge merge merge'.split(' '),
  ),
  first: fc.nat(9),
  second: fc.nat(9),
  pick: fc.nat(41),
  birr: fc.constantFrom(10, 50, 100, 150),
  days: fc.constantFrom(0, 0, 1, 12),
});

async function live(trx, scheme, extraRule, steps) {
  const ids = [];
  let time = TEST_START;
  const load = async () =>
    (await loadHouseholds(trx, scheme.id, ids)).sort(
      (a, b) => ids.indexOf(a.id) - ids.indexOf(b.id),
    );
  for (const [index, { kind, first, second, pick, birr, days }] of steps.entries()) {
    time += days * DAY_MS;
    const loaded = await load();
    const open = loaded.filter((one) => activeMembers(one).length > 0);
    const [household, other] = [first, second].map((at) => open[at % open.length]);
    const userId = pick % 4 ? server.userIds.officer : server.userIds.officer2;
    const period = { ...server.period, extraRule, registrationFee: 20_00 };
    const context = { ...contextAt(userId, time), period };
    const choices = stepsFor({ household, other, pick, birr, context });
    const outcome = choices[index < 3 || !household ? 'enroll' : kind]();
    if (!outcome.ok) continue;
    const changed = outcome.value.households ?? [outcome.value.household];
    ids.push(...changed.map(({ id }) => id).filter((id) => !ids.includes(id)));
    await saveHouseholds(trx, scheme, loaded, changed, time);
  }
  return { households: await load(), today: addisDay(time) };
}

async function storedTallies(trx) {
  const rows = await trx.selectFrom('tallies').selectAll().execute();
  const keyed = rows
    .filter((row) => FIGURES.some((name) => row[name] !== 0))
    .map((row) => [[row.periodId, row.kebeleId, row.officerId, row.day].join(), row]);
  return Object.fromEntries(keyed);
}

const UNDO = new Error('Only to roll back');

/** Runs `check` after each random history, on a database that holds nothing else. */
function afterAnyHistory(check) {
  const histories = fc.array(step, { minLength: 10, maxLength: 20 });
  return fc.assert(
    fc.asyncProperty(fc.constantFrom('headcount', 'core_family'), histories, (rule, steps) =>
      inScheme(server.db, server.schemeId, async (trx, scheme) => {
        await check(trx, await live(trx, scheme, rule, steps));
        throw UNDO;
      }).catch((error) => {
        if (error !== UNDO) throw error;
      }),
    ),
    { seed: 1, numRuns: 30, endOnFailure: true },
  );
}

test('after any history, the tallies are what a recount of the households gives', () =>
  afterAnyHistory(async (trx) => {
    const kept = await storedTallies(trx);
    await trx.deleteFrom('tallies').execute();
    const { schemeId, kebeleIds } = server;
    const changedAt = toInstant(TEST_START);
    await insertRows(
      trx,
      'recounts',
      kebeleIds.map((kebeleId) => ({ schemeId, kebeleId, changedAt })),
    );
    await finishRecounts(trx, schemeId);
    expect(Object.keys(kept)).not.toEqual([]);
    expect(await storedTallies(trx)).toEqual(kept);
  }));

test('after any history, the tallies count each covered person and each birr once', () =>
  afterAnyHistory(async (trx, { households, today }) => {
    for (const period of [server.period, next]) {
      const total = sumFigures(await sumTallies(trx, period));
      const day = period.coverageEnd;
      const covers = households.flatMap((one) => [...coverOf(one, day, today).values()]);
      expect(peopleOf(total)).toBe(covers.filter(({ state }) => state === 'covered').length);

      const sold = households.flatMap((household) =>
        household.memberships
          .filter(({ periodId }) => periodId === period.id)
          .map((membership) => ({ membership, ...accountOf(household, membership) })),
      );
      const payments = sold.flatMap(({ membership }) => validPayments(membership));
      expect(total).toMatchObject({
        cash: sumOf(payments, ({ amount }) => amount),
        refunded: sumOf(sold, ({ refunded }) => refunded),
        outstanding: sumOf(sold, ({ outstanding }) => outstanding),
        owedBack: sumOf(sold, ({ owedBack }) => owedBack),
      });
      expect(total.contributions + total.extraCharges + total.fees + total.owedBack).toBe(
        total.cash - total.refunded,
      );
    }
  }));
