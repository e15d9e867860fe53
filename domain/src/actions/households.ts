import type { Household, HouseholdDetails, Member, HouseholdUpdate } from '../household/model';
import { textProblem, villageProblem } from '../household/validation';
import { accept, refuse, type Outcome } from '../problems';
import type { Action } from '../wire/items';
import { changesBetween, editedValues, tidyText, unlogged } from './changes';
import type { ActionContext } from './context';
import { createMember, type NewMember } from './members';
import { addMembership, mayLeaveOut } from './memberships';

const DETAIL_FIELDS = ['village', 'cardNumber', 'lat', 'lng'] as const;

function readDetails(typed: Partial<HouseholdDetails>): Outcome<HouseholdDetails> {
  const village = tidyText(typed.village) ?? '';
  const cardNumber = tidyText(typed.cardNumber);
  const problem = villageProblem(village) ?? textProblem(cardNumber);
  if (problem) return refuse(problem);
  return accept({ village, cardNumber, lat: typed.lat ?? null, lng: typed.lng ?? null });
}

export interface NewHousehold extends Partial<HouseholdDetails> {
  id: string;
  kebeleId: string;
  temporaryNumber: string;
  members: readonly NewMember[];
}

/** With no membership yet, and under its temporary number. */
export function createHousehold(input: NewHousehold, context: ActionContext): Outcome<Household> {
  const details = readDetails(input);
  if (!details.ok) return details;
  const members: Member[] = [];
  for (const typed of input.members) {
    const member = createMember(typed, context.day);
    if (!member.ok) return member;
    members.push(member.value);
  }
  return accept({
    id: input.id,
    householdNumber: input.temporaryNumber,
    temporaryNumber: input.temporaryNumber,
    kebeleId: input.kebeleId,
    ...details.value,
    createdBy: context.userId,
    createdAt: context.at,
    updatedAt: context.at,
    version: 0,
    mergedInto: null,
    splitFrom: null,
    formerKebeles: [],
    members,
    memberships: [],
  });
}

export function enroll(
  { recordId, payload }: Action<'enroll'>,
  context: ActionContext,
): Outcome<HouseholdUpdate> {
  const household = createHousehold({ ...payload, id: recordId }, context);
  if (!household.ok) return household;
  const { period } = context;
  const { soldForIds } = payload.membership;
  const leftOut = household.value.members.filter(
    ({ id }) => soldForIds && !soldForIds.includes(id),
  );
  if (period && !leftOut.every((member) => mayLeaveOut(member, period))) return refuse('left_out');
  return unlogged(addMembership(household.value, payload.membership, context));
}

export function updateHousehold(
  household: Household,
  { payload }: Action<'updateHousehold'>,
): Outcome<HouseholdUpdate> {
  const details = readDetails({ ...household, ...editedValues<HouseholdDetails>(payload.changes) });
  if (!details.ok) return details;
  const after = { ...household, ...details.value };
  return accept({
    household: after,
    changes: changesBetween('household', household, after, DETAIL_FIELDS),
  });
}
