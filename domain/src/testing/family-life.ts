import { applyAction, contextAt } from '../actions/apply';
import { accountOf, membershipStatus, type Account } from '../household/account';
import { coverOf, type Cover } from '../household/cover';
import { findById } from '../household/members';
import type {
  Household,
  Member,
  Membership,
  MembershipStatus,
  RemovalReason,
} from '../household/model';
import type { Period } from '../period';
import { valueOrThrow } from '../problems';
import { addisDay, DAY_MS, toInstant, type IsoDate } from '../values/dates';
import type { HouseholdAction } from '../wire/items';
import { aMember, aPayment, aPeriod, NOW } from './factories';

/** A member's id, or their id and how they differ from a child of ten. */
export type Person = string | [string, Partial<Member>];

export const NEXT_YEAR = aPeriod({
  id: 'next',
  coverageStart: '2026-06-01',
  coverageEnd: '2027-05-31',
});

function memberOf(person: Person): Member {
  const [id, details] = typeof person === 'string' ? [person, {}] : person;
  const usual = id === 'head' ? {} : { relationship: 'child' as const, dateOfBirth: '2015-01-01' };
  return aMember({ id, ...usual, ...details });
}

const paymentOf = (birr: number | undefined) =>
  birr === undefined ? undefined : aPayment({ amount: birr * 100 });

/** One household's story, told in birr through the real actions. A membership's id is its period's. */
export class FamilyLife {
  household!: Household;
  time = NOW;

  constructor(
    people: Person[],
    birr: number | undefined,
    period: Period = aPeriod(),
    sale: object = {},
  ) {
    const membership = { id: period.id, type: 'paying', payment: paymentOf(birr), ...sale };
    const payload = {
      kebeleId: 'kebele',
      temporaryNumber: 'T-1-1',
      village: 'Gote 1',
      members: people.map(memberOf),
      membership,
    };
    this.act('enroll', 'household', payload, period);
  }

  get today(): IsoDate {
    return addisDay(this.time);
  }

  act(kind: HouseholdAction['kind'], recordId: string, payload: object, period?: Period): this {
    const action = { kind, recordId, payload: { capturedAt: toInstant(this.time), ...payload } };
    const context = { ...contextAt('officer', this.time), period };
    this.household = valueOrThrow(
      applyAction(this.household, action as HouseholdAction, context),
    ).household;
    return this;
  }

  wait(days: number): this {
    this.time += days * DAY_MS;
    return this;
  }

  add(person: Person, birr?: number, membershipId = 'period'): this {
    const member = memberOf(person);
    const payment = birr && { ...paymentOf(birr), membershipId };
    return this.act('addMember', member.id, { ...member, payment });
  }

  remove(id: string, reason: RemovalReason = 'died', newHeadId?: string): this {
    return this.act('removeMember', id, { reason, newHeadId });
  }

  correct(id: string, details: Partial<Member>): this {
    const changes = Object.fromEntries(
      Object.entries(details).map(([field, to]) => [field, { to }]),
    );
    return this.act('updateMember', id, { changes });
  }

  pay(birr: number, memberId?: string, membershipId = 'period'): this {
    const payment = aPayment({ amount: birr * 100 });
    return this.act('pay', payment.id, { ...payment, membershipId, memberId });
  }

  refund(birr: number): this {
    return this.act('refund', aPayment().id, { membershipId: 'period', amount: birr * 100 });
  }

  renew(birr: number | undefined, period: Period = NEXT_YEAR, sale: object = {}): this {
    return this.act(
      'renew',
      period.id,
      { type: 'paying', payment: paymentOf(birr), ...sale },
      period,
    );
  }

  cover(id: string, day = this.today): Cover | undefined {
    return coverOf(this.household, day, this.today).get(id);
  }

  /** In order of id. */
  covered(day = this.today): string[] {
    const covers = [...coverOf(this.household, day, this.today)];
    return covers.flatMap(([id, { state }]) => (state === 'covered' ? id : [])).sort();
  }

  account(membershipId = 'period'): Account {
    return accountOf(
      this.household,
      findById(this.household.memberships, membershipId) as Membership,
    );
  }

  figures(membershipId = 'period'): {
    status: MembershipStatus;
    due: number;
    outstanding: number;
    owedBack: number;
  } {
    const membership = findById(this.household.memberships, membershipId) as Membership;
    const { premiumDue, outstanding, owedBack } = this.account(membershipId);
    const status = membershipStatus(this.household, membership, this.today);
    return {
      status,
      due: premiumDue / 100,
      outstanding: outstanding / 100,
      owedBack: owedBack / 100,
    };
  }
}
