import {
  accountOf,
  activeMembers,
  addisDay,
  DAY_MS,
  householdCoverOf,
  householdRecord,
  householdReplySchema,
  MINUTE_MS,
  peopleToPrice,
  RefusedError,
  REMOVAL_REASONS,
  shiftDate,
} from '@cbhi/domain';
import { expect, test } from 'vitest';
import { saleOf } from '@/forms/sale';
import { enroll, find, startField, verdicts } from '@/testing/field';
import { childInput, memberInput, payingInput } from '@/testing/phone';
import { Random } from '@/testing/simulation/random';
import { addDependent } from '../capture/addDependent';
import { changeHead } from '../capture/changeHead';
import { recordPayment } from '../capture/recordPayment';
import { removeMember } from '../capture/removeMember';
import { renewMembership } from '../capture/renewMembership';
import { restoreMember } from '../capture/restoreMember';
import { updateMember } from '../capture/updateMember';

const FAMILIES = 12;
const TOWN = { name: 'Town', premiumPerHousehold: 34_000, premiumPerExtraMember: 8000 };

function someone(random) {
  return childInput({
    relationship: random.pick(['child', 'child', 'parent', 'other']),
    dateOfBirth: random.pick(['1995-01-01', '2009-06-01', '2020-01-01']),
    disabled: random.chance(0.2),
  });
}

/** As the form makes it, with all or part of the price. */
function saleFor(random, period, kind, people) {
  const leftOutIds = people.filter(() => random.chance(0.3)).map(({ id }) => id);
  const sale = saleOf(period, kind, { band: random.pick([null, 'Town']), leftOutIds }, people);
  return payingInput({
    band: sale.terms.band,
    soldForIds: people.map(({ id }) => id).filter((id) => !sale.leftOutIds.includes(id)),
    amount: sale.price.total - random.pick([0, 0, 0, 5000]),
  });
}

function changeAtRandom(random, phone, household) {
  const householdId = household.id;
  const { id: memberId } = random.pick(household.members.slice(1));
  const { id: membershipId } = random.pick(household.memberships);
  const { dateOfBirth, relationship, disabled } = someone(random);
  const details = random.pick([{ dateOfBirth }, { relationship }, { disabled }]);
  const reason = random.pick(REMOVAL_REASONS);
  const payment = { ...payingInput({ amount: 5000 }), householdId, membershipId, memberId };
  return random
    .pick([
      () => addDependent(phone, { householdId, member: someone(random) }),
      () => addDependent(phone, { householdId, member: someone(random), payment }),
      () => recordPayment(phone, payment),
      () => updateMember(phone, { householdId, memberId, details }),
      () => removeMember(phone, { householdId, memberId, reason }),
      () => restoreMember(phone, { householdId, memberId }),
      () => changeHead(phone, { householdId, newHeadId: memberId, relationships: [] }),
    ])()
    .catch((error) => expect(error).toBeInstanceOf(RefusedError));
}

const figuresOf = ({ members, memberships }) => ({
  covers: Object.fromEntries(
    members.map(({ id, cover }) => [id, { ...cover, membershipId: undefined }]),
  ),
  accounts: Object.fromEntries(
    memberships.map(({ id, status, priceLines, premiumDue, outstanding, owedBack }) => [
      id,
      { status, priceLines, premiumDue, outstanding, owedBack },
    ]),
  ),
});

/** Families enroll, change, renew early and change again, all on a phone that does not sync. */
async function liveOffline(extraRule) {
  const { server, phone, supervisor } = await startField();
  const random = new Random(1);
  const office = await supervisor();
  const start = addisDay(server.clock.now());
  const tariff = { ...server.period, extraRule, bands: [TOWN], registrationFee: 4000 };
  const first = await office.savePeriod({ ...tariff, windowEnd: start }, server.period);
  const next = await office.savePeriod({
    ...tariff,
    windowStart: shiftDate(start, 1, 'day'),
    coverageStart: shiftDate(first.coverageEnd, 1, 'day'),
    coverageEnd: shiftDate(first.coverageEnd, 1, 'year'),
  });
  await phone.sync();
  async function passDay() {
    for (let round = 0; round < 3; round++) {
      server.clock.advance(MINUTE_MS);
      for (const household of await find(phone)) await changeAtRandom(random, phone, household);
    }
    server.clock.advance(DAY_MS);
  }

  for (let family = 0; family < FAMILIES; family++) {
    const others = Array.from({ length: random.between(2, 6) }, () => someone(random));
    const members = [memberInput({ fullName: `Abebe ${'A'.repeat(family + 1)}` }), ...others];
    await enroll(phone, { members, membership: saleFor(random, first, 'new', members) });
  }
  await passDay();
  for (const household of await find(phone)) {
    const people = peopleToPrice(household, next);
    const membership = saleFor(random, next, 'renewal', people);
    await renewMembership(phone, { householdId: household.id, membership });
  }
  await passDay();
  return { server, phone, today: addisDay(server.clock.now()) };
}

test.each(['headcount', 'core_family'])(
  'under %s, with a band and a fee, the server says what the phone told each family offline',
  async (extraRule) => {
    const { server, phone, today } = await liveOffline(extraRule);
    const told = await find(phone);
    await phone.sync();
    expect(new Set(await verdicts(phone))).toEqual(new Set(['synced']));
    const token = await server.token('officer');
    for (const household of told) {
      const { body } = await server.call('GET', `/households/${household.temporaryNumber}`, {
        token,
      });
      expect(figuresOf(householdReplySchema.parse(body).household)).toEqual(
        figuresOf(householdRecord(household, today, () => null)),
      );
    }
  },
);

test.each(['headcount', 'core_family'])(
  'under %s, what a family is said to owe leaves it owing nothing, with everyone covered',
  async (extraRule) => {
    const { phone, today } = await liveOffline(extraRule);
    for (let household of await find(phone)) {
      let left = householdCoverOf(household, today).outstanding;
      for (const membership of [...household.memberships].reverse()) {
        const amount = accountOf(household, membership).outstanding;
        const on = { householdId: household.id, membershipId: membership.id };
        if (amount > 0)
          household = await recordPayment(phone, { ...payingInput({ amount }), ...on });
        left -= amount;
      }
      const { count, best, outstanding } = householdCoverOf(household, today);
      expect([left, outstanding, best.state, count]).toEqual([
        0,
        0,
        'covered',
        activeMembers(household).length,
      ]);
    }
  },
);
