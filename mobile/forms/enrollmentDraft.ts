import {
  tidyDetails,
  fieldProblems,
  firstProblem,
  membershipProblems,
  ageDoubtKey,
  ageDoubts,
  surnameProposals,
  type AgeDoubt,
  rosterProblem,
  textProblem,
  villageProblem,
  type Action,
  type FieldProblems,
  type IsoDate,
  type Period,
  type Problem,
} from '@cbhi/domain';
import {
  emptyMemberForm,
  isBlankMember,
  memberDetailsOf,
  memberFormOf,
  memberFormProblems,
  pricedPersonOf,
  shownMemberProblems,
  type DraftMember,
} from './memberForm';
import {
  cashFormOf,
  EMPTY_CASH,
  EMPTY_TYPE,
  isBlankCash,
  membershipOf,
  typeFormOf,
  type CashForm,
  type CashProblems,
  type TypeForm,
} from './membershipForm';
import { saleOf, type Sale } from './sale';
import type { EnrollmentInput } from '@/services/capture/enrollHousehold';
import { membershipInputOf, type CashInput } from '@/services/capture/inputs';
import type { Photo } from '@/services/database/photos';

const STEPS = ['head', 'dependents', 'type', 'premium', 'review'] as const;
export type Step = (typeof STEPS)[number];

/** Stored as JSON, so a field that release 1.0 did not have is optional. */
export interface Draft {
  householdId: string;
  kebeleId: string;
  step: Step;
  head: DraftMember;
  dependents: DraftMember[];
  /** The dependent whose fields are open. */
  openId: string | null;
  /** The member for whom the camera is open. */
  cameraFor: string | null;
  village: string;
  /** The last household's village, which this draft began with. */
  proposedVillage?: string;
  /** The `ageDoubtKey` of each unlikely age that the officer has said is right. */
  acceptedAges?: string[];
  cardNumber: string;
  position: { lat: number; lng: number } | null;
  membership: TypeForm;
  cash: CashForm;
  /** The queued enrollment that this replaces, and what that one still holds. */
  corrects: { itemId: string; photoUris: string[] } | null;
}

export function newDraft(kebeleId: string, newId: () => string, village = ''): Draft {
  return {
    householdId: newId(),
    kebeleId,
    step: 'head',
    head: { ...emptyMemberForm({ relationship: 'head' }), id: newId() },
    dependents: [],
    openId: null,
    cameraFor: null,
    village,
    proposedVillage: village,
    cardNumber: '',
    position: null,
    membership: { ...EMPTY_TYPE, type: 'paying' },
    cash: EMPTY_CASH,
    corrects: null,
  };
}

export function correctionDraft(action: Action<'enroll'>, photos: Photo[], day: IsoDate): Draft {
  const { kebeleId, village, cardNumber, lat, lng } = action.payload;
  const sold = membershipInputOf(action);
  const members = action.payload.members.map((member) => ({
    ...memberFormOf(
      tidyDetails(member),
      day,
      photos.find((photo) => photo.memberId === member.id)?.uri,
    ),
    id: member.id,
  }));
  const blank = newDraft(kebeleId, () => action.recordId);
  return {
    ...blank,
    step: 'review',
    head: members.find((member) => member.relationship === 'head') ?? blank.head,
    dependents: members.filter((member) => member.relationship !== 'head'),
    village,
    cardNumber: cardNumber ?? '',
    position: typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : null,
    membership: typeFormOf(sold, members),
    cash: sold.type === 'paying' ? cashFormOf(sold) : EMPTY_CASH,
    corrects: { itemId: action.id, photoUris: members.flatMap((member) => member.photoUri ?? []) },
  };
}

export function membersOf(draft: Draft): DraftMember[] {
  return [draft.head, ...draft.dependents];
}

export function photosOf(draft: Draft): string[] {
  return membersOf(draft).flatMap((member) => member.photoUri ?? []);
}

export function hasProposedVillage({ village, proposedVillage }: Draft): boolean {
  return village !== '' && village === proposedVillage;
}

export function isBlankDraft(draft: Draft): boolean {
  const village = draft.village !== '' && !hasProposedVillage(draft);
  return (
    membersOf(draft).every(isBlankMember) &&
    isBlankCash(draft.cash) &&
    !(village || draft.cardNumber || draft.position)
  );
}

export function stepsOf(draft: Draft): Step[] {
  return STEPS.filter((step) => step !== 'premium' || draft.membership.type !== 'indigent');
}

/** Without dependents who were started by a stray tap and never filled in. */
export function filledDependents(draft: Draft): DraftMember[] {
  return draft.dependents.filter((member) => !isBlankMember(member));
}

/** The fathers' and grandfathers' names to offer for a dependent. One with no relationship yet came by "Other". */
export function surnamesFor(draft: Draft, { id, relationship }: DraftMember): string[] {
  const others = membersOf(draft).filter((member) => member.id !== id);
  return surnameProposals(relationship ?? 'other', others);
}

/** The unlikely ages that the officer has not yet been asked about. */
export function openAgeDoubts(
  draft: Draft,
  today: IsoDate,
): AgeDoubt<DraftMember & { dateOfBirth: IsoDate }>[] {
  const family = draft.step === 'head' ? [draft.head] : membersOf(draft);
  return ageDoubts(family, today).filter(
    (doubt) => !draft.acceptedAges?.includes(ageDoubtKey(doubt)),
  );
}

export function draftSale(draft: Draft, period: Period, today: IsoDate): Sale {
  const people = [draft.head, ...filledDependents(draft)].map((one) => pricedPersonOf(one, today));
  return saleOf(period, 'new', draft.membership, people);
}

export function homeProblems(
  draft: Draft,
  attempted: boolean,
): FieldProblems<'village' | 'cardNumber'> {
  return fieldProblems({
    village: attempted || draft.village.trim() ? villageProblem(draft.village) : null,
    cardNumber: textProblem(draft.cardNumber),
  });
}

export interface DraftProblem {
  step: Step;
  problem: Problem;
  member?: DraftMember;
}

/** The first problem of each part. Without `attempted`, only what is typed and wrong counts. */
export function draftProblems(
  draft: Draft,
  cash: CashProblems,
  today: IsoDate,
  attempted: boolean,
): DraftProblem[] {
  const ofMember = (member: DraftMember): Problem | undefined =>
    firstProblem(
      attempted ? memberFormProblems(member, today) : shownMemberProblems(member, today, false),
    );
  const parts: { step: Step; problem?: Problem | null; member?: DraftMember }[] = [
    { step: 'head', problem: ofMember(draft.head), member: draft.head },
    { step: 'head', problem: firstProblem(homeProblems(draft, attempted)) },
    ...filledDependents(draft).map((member) => ({
      step: 'dependents' as const,
      problem: ofMember(member),
      member,
    })),
    { step: 'dependents', problem: rosterProblem(membersOf(draft)) },
    {
      step: 'type',
      problem: attempted ? firstProblem(membershipProblems(draft.membership)) : null,
    },
    { step: 'premium', problem: draft.membership.type === 'paying' ? firstProblem(cash) : null },
  ];
  return parts.flatMap(({ problem, ...place }) => (problem ? [{ ...place, problem }] : []));
}

/** Null while a member or the membership has a problem. */
export function enrollmentOf(
  draft: Draft,
  cash: CashInput | null,
  sale: Sale,
  today: IsoDate,
): EnrollmentInput | null {
  const { householdId, kebeleId, village, cardNumber, position } = draft;
  const membership = membershipOf(draft.membership, cash, sale);
  const members = membersOf(draft).flatMap((member) => {
    const details = memberDetailsOf(member, today);
    return details ? [{ ...details, id: member.id, photoUri: member.photoUri }] : [];
  });
  if (!membership || members.length < membersOf(draft).length) return null;
  return {
    householdId,
    kebeleId,
    village,
    members,
    // No other phone knows this family, so the people need naming only when someone is left out.
    membership: sale.leftOutIds.length > 0 ? membership : { ...membership, soldForIds: undefined },
    cardNumber: cardNumber.trim() || null,
    lat: position?.lat ?? null,
    lng: position?.lng ?? null,
  };
}
