import type { Household, HouseholdDetails, Member, HouseholdUpdate } from '../household/model';
import { textProblem, villageProblem } from '../household/validation';
import { accept, refuse, type Outcome } from '../problems';
import type { Action } from '../wire/items';
import { changesBetween, editedValues, tidyText } from './changes';
import type { ActionContext } from './context';
import { createMember } from './members';
import { addMembership, unlogged } from './memberships';

const DETAIL_FIELDS = ['village', 'cardNumber', 'lat', 'lng'] as const;

function readDetails(typed: Partial<HouseholdDetails>): Outcome<HouseholdDetails> {
  const village = tidyText(typed.village) ?? '';
  const cardNumber = tidyText(typed.cardNumber);
  const problem = villageProblem(village) ?? textProblem(cardNumber);
  if (problem) return refuse(problem);
  return accept({ village, cardNumber, lat: typed.lat ?? null, lng: typed.lng ?? null });
}

export function enroll(
  { recordId, payload }: Action<'enroll'>,
  context: ActionContext,
): Outcome<HouseholdUpdate> {
  const details = readDetails(payload);
  if (!details.ok) return details;
  const members: Member[] = [];
  for (const input of payload.members) {
    const member = createMember(input, context.day);
    if (!member.ok) return member;
    members.push(member.value);
  }
  const household: Household = {
    id: recordId,
    householdNumber: payload.temporaryNumber,
    temporaryNumber: payload.temporaryNumber,
    kebeleId: payload.kebeleId,
    ...details.value,
    createdBy: context.userId,
    createdAt: context.at,
    updatedAt: context.at,
    version: 0,
    mergedInto: null,
    members,
    memberships: [],
  };
  return unlogged(addMembership(household, payload.membership, context));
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
