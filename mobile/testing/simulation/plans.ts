import { activeMembers, isLive, REMOVAL_REASONS, type Household } from '@cbhi/domain';
import type { SamplePerson } from '@cbhi/domain/testing';
import { addDependent } from '../../services/capture/addDependent';
import { changeHead } from '../../services/capture/changeHead';
import { enrollHousehold } from '../../services/capture/enrollHousehold';
import type { MembershipInput, NewMemberInput } from '../../services/capture/inputs';
import { recordPayment } from '../../services/capture/recordPayment';
import { removeMember } from '../../services/capture/removeMember';
import { renewMembership } from '../../services/capture/renewMembership';
import { restoreMember } from '../../services/capture/restoreMember';
import { updateHousehold } from '../../services/capture/updateHousehold';
import { updateMember } from '../../services/capture/updateMember';
import { enrollmentInput, indigentInput, payingInput, type Phone } from '../phone';
import type { Plan, World } from './world';

function newAmount({ random, serial }: World): number {
  return random.pick([0, 10_000, 25_000, 40_000]) + serial();
}

function newMember({ random }: World, phone: Phone, person: SamplePerson): NewMemberInput {
  const id = random.uuid();
  const photoUri = random.chance(0.08) ? phone.takePhoto(photoOf(id)) : null;
  return { ...person, id, dobEstimated: false, disabled: false, photoUri };
}

/** Each member's photo is unlike any other's. */
export function photoOf(memberId: string): Buffer {
  return Buffer.concat([Buffer.of(0xff, 0xd8, 0xff), Buffer.from(memberId)]);
}

function photographed(members: NewMemberInput[]): string[] {
  return members.filter(({ photoUri }) => photoUri).map(({ id }) => id);
}

function newMembership(world: World): { amount?: number; input(receipt: string): MembershipInput } {
  if (world.random.chance(0.2)) return { input: () => indigentInput() };
  const amount = newAmount(world);
  return { amount, input: (receiptNumber) => payingInput({ receiptNumber, amount }) };
}

/** Some heads have been enrolled before, which gives the supervisor duplicates to merge. */
export function planEnrollment(world: World, phone: Phone, kebeleId: string): Plan {
  const { random, people, heads } = world;
  const [stranger, ...dependents] = people.household(random.pick([1, 2, 3, 6]));
  const head = (random.chance(0.3) && random.pick(heads)) || (stranger as SamplePerson);
  heads.push(head);
  const members = [head, ...dependents].map((person) => newMember(world, phone, person));
  const householdId = random.uuid();
  const { amount, input } = newMembership(world);
  return {
    facts: [`household ${householdId}`, ...members.map(({ id }) => `member ${id}`)],
    photographedIds: photographed(members),
    amount,
    opensMembership: true,
    perform: (receipt, options) =>
      enrollHousehold(
        phone,
        enrollmentInput(kebeleId, { householdId, members, membership: input(receipt) }),
        options,
      ),
  };
}

type Planner = (world: World, phone: Phone, household: Household) => Plan | undefined;

/** What an officer can do to a household that is on the phone. */
export const HOUSEHOLD_PLANS = {
  renew(world, phone, household) {
    const { amount, input } = newMembership(world);
    const soldForIds = activeMembers(household).map(({ id }) => id);
    return {
      facts: [],
      amount,
      opensMembership: true,
      perform: (receipt, options) =>
        renewMembership(
          phone,
          { householdId: household.id, membership: { ...input(receipt), soldForIds } },
          options,
        ),
    };
  },

  pay(world, phone, { id: householdId, members, memberships }) {
    const membership = world.random.pick(memberships.filter(({ type }) => type === 'paying'));
    if (!membership) return undefined;
    const memberId = world.random.chance(0.3) ? world.random.pick(members)?.id : undefined;
    const cash = { householdId, membershipId: membership.id, memberId, amount: newAmount(world) };
    return {
      facts: [],
      amount: cash.amount,
      perform: (receiptNumber, options) =>
        recordPayment(phone, { ...cash, receiptNumber }, options),
    };
  },

  addMember(world, phone, { id: householdId, memberships }) {
    const member = newMember(world, phone, world.people.household(3)[2] as SamplePerson);
    const billed = memberships.find((one) => isLive(one) && one.type === 'paying');
    const cash =
      billed && world.random.chance(0.5)
        ? { membershipId: billed.id, amount: newAmount(world) }
        : undefined;
    return {
      facts: [`member ${member.id}`],
      photographedIds: photographed([member]),
      amount: cash?.amount,
      perform: (receiptNumber, options) =>
        addDependent(
          phone,
          { householdId, member, payment: cash && { ...cash, receiptNumber } },
          options,
        ),
    };
  },

  updateMember({ random, serial }, phone, household) {
    const member = random.pick(activeMembers(household));
    if (!member) return undefined;
    const details = { phone: `0900${String(serial()).padStart(6, '0')}` };
    return {
      facts: [`phone ${details.phone}`],
      perform: (_receipt, options) =>
        updateMember(phone, { householdId: household.id, memberId: member.id, details }, options),
    };
  },

  removeMember({ random }, phone, household) {
    const members = activeMembers(household);
    const member = random.pick(members);
    if (!member) return undefined;
    const removal = {
      householdId: household.id,
      memberId: member.id,
      reason: random.pick(REMOVAL_REASONS),
      newHeadId: random.pick(members.filter((other) => other !== member))?.id,
    };
    return {
      facts: [],
      removedMemberId: member.id,
      perform: (_receipt, options) => removeMember(phone, removal, options),
    };
  },

  restoreMember({ random }, phone, { id: householdId, members }) {
    const member = random.pick(members.filter((one) => one.removedReason && !one.mergedInto));
    if (!member) return undefined;
    return {
      facts: [],
      restoredMemberId: member.id,
      perform: (_receipt, options) =>
        restoreMember(phone, { householdId, memberId: member.id }, options),
    };
  },

  changeHead({ random }, phone, household) {
    const member = random.pick(
      activeMembers(household).filter((one) => one.relationship !== 'head'),
    );
    if (!member) return undefined;
    return {
      facts: [],
      perform: (_receipt, options) =>
        changeHead(
          phone,
          { householdId: household.id, newHeadId: member.id, relationships: [] },
          options,
        ),
    };
  },

  updateHousehold({ serial }, phone, { id: householdId }) {
    const details = { village: `Village ${serial()}` };
    return {
      facts: [`village ${details.village}`],
      perform: (_receipt, options) => updateHousehold(phone, { householdId, details }, options),
    };
  },
} satisfies Record<string, Planner>;
