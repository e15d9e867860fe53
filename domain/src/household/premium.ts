import { ageInYears, type IsoDate } from '../values/dates';
import { sumOf, type Santim } from '../values/money';
import type { MemberDetails, MembershipType, PremiumTerms } from './model';

const ADULT_AGE = 18;

export interface Tariff extends PremiumTerms {
  type: MembershipType;
  coverageStart: IsoDate;
}

export type PricedPerson = { id: string } & Pick<
  MemberDetails,
  'relationship' | 'dateOfBirth' | 'disabled'
>;

export interface PriceLine {
  kind: 'household' | 'extra' | 'registration';
  /** Everyone whom the household's premium covers, or the one extra person. None for the fee. */
  memberIds: string[];
  amount: Santim;
}

export interface Price {
  lines: PriceLine[];
  total: Santim;
}

/** The family that one contribution covers, by Proclamation 1273/2022. Age is on the first day of cover. */
export function isCore(person: Omit<PricedPerson, 'id'>, coverageStart: IsoDate): boolean {
  const { relationship, dateOfBirth, disabled } = person;
  if (relationship !== 'child') return relationship === 'head' || relationship === 'spouse';
  return disabled || ageInYears(dateOfBirth, coverageStart) < ADULT_AGE;
}

/** The tariff applied to these people. Under `headcount`, the last of them are the extra ones. */
export function priceOf(tariff: Tariff, people: readonly PricedPerson[]): Price {
  const charge = (amount: Santim): Santim => (tariff.type === 'indigent' ? 0 : amount);
  const household: PriceLine = {
    kind: 'household',
    memberIds: [],
    amount: charge(tariff.premiumPerHousehold),
  };
  const lines = [household];
  people.forEach((person, index) => {
    const included =
      tariff.extraRule === 'core_family'
        ? isCore(person, tariff.coverageStart)
        : index < tariff.includedMembers;
    const amount = charge(tariff.premiumPerExtraMember);
    if (included) household.memberIds.push(person.id);
    else lines.push({ kind: 'extra', memberIds: [person.id], amount });
  });
  const fee = charge(tariff.registrationFee);
  if (fee > 0) lines.push({ kind: 'registration', memberIds: [], amount: fee });
  return { lines, total: sumOf(lines, (line) => line.amount) };
}

/** Extra is whoever the tariff charges for, or would if the household paid. */
export function extraIdsOf({ lines }: Price): string[] {
  return lines.flatMap((line) => (line.kind === 'extra' ? line.memberIds : []));
}

/** What this person adds to the price. */
export function extraChargeOf({ lines }: Price, memberId: string): Santim {
  const line = lines.find(({ kind, memberIds }) => kind === 'extra' && memberIds[0] === memberId);
  return line?.amount ?? 0;
}
