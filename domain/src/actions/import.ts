import type { Household, Membership, MembershipType } from '../household/model';
import { rosterProblem } from '../household/validation';
import { DEFAULT_INCLUDED_MEMBERS } from '../period';
import { accept, refuse, type Outcome } from '../problems';
import { shiftDate, type IsoDate } from '../values/dates';
import type { ActionContext } from './context';
import { createHousehold, type NewHousehold } from './households';

/** Imported memberships were sold before this system had periods. */
export const NO_PERIOD_ID = '00000000-0000-0000-0000-000000000000';

export interface ImportedMembership {
  id: string;
  type: MembershipType;
  coveredUntil: IsoDate;
  /** Who was a member that year. Empty for a lapsed household, which still renews with no fee. */
  coveredIds: readonly string[];
}

export function importedHousehold(
  input: NewHousehold,
  { id, type, coveredUntil, coveredIds }: ImportedMembership,
  context: ActionContext,
): Outcome<Household> {
  const household = createHousehold(input, context);
  if (!household.ok) return household;
  const { members } = household.value;
  const problem = rosterProblem(members);
  if (problem) return refuse(problem);
  const yearBefore = shiftDate(shiftDate(coveredUntil, 1, 'day'), -1, 'year');
  const membership: Membership = {
    id,
    periodId: NO_PERIOD_ID,
    periodVersion: 0,
    imported: true,
    band: null,
    kind: 'new',
    type,
    indigentRef: null,
    indigentNote: null,
    coverageStart: yearBefore < context.day ? yearBefore : context.day,
    coverageEnd: coveredUntil,
    premiumPerHousehold: 0,
    premiumPerExtraMember: 0,
    includedMembers: DEFAULT_INCLUDED_MEMBERS,
    extraRule: 'headcount',
    registrationFee: 0,
    places: members
      .filter((member) => coveredIds.includes(member.id))
      .map(({ id: memberId, relationship }) => ({ memberId, relationship })),
    enrolledBy: context.userId,
    enrolledAt: context.at,
    late: false,
    cancelReason: null,
    noRefund: false,
    payments: [],
    refunds: [],
  };
  return accept({ ...household.value, version: 1, memberships: [membership] });
}
