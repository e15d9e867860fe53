import { randomUUID } from 'node:crypto';
import {
  headOf,
  isActive,
  type Covered,
  type Member,
  type Relationship,
  type UncoveredReason,
} from '@cbhi/domain';
import type { Answer } from './look-up';

export interface Resource {
  resourceType: string;
  id?: string;
  [element: string]: unknown;
}

const HOUSEHOLD_NUMBER = 'urn:cbhi:household-number';
const CARD_NUMBER = 'urn:cbhi:card-number';

const SUBSCRIBER_RELATIONSHIPS: Record<Relationship, string> = {
  head: 'self',
  spouse: 'spouse',
  child: 'child',
  parent: 'parent',
  other: 'other',
};

const REASONS: Record<UncoveredReason, string> = {
  left: 'has left the household',
  unpaid: "the household's premium is not fully paid",
  extra_unpaid: "this person's extra premium is not paid",
  not_enrolled: 'is on no membership',
  expired: 'the membership has ended',
  cancelled: 'the membership was cancelled',
};

function identifiersOf({ household: { householdNumber, cardNumber } }: Answer): object[] {
  return [
    { system: HOUSEHOLD_NUMBER, value: householdNumber },
    ...(cardNumber ? [{ system: CARD_NUMBER, value: cardNumber }] : []),
  ];
}

/** Enough to tell who is at the desk, and no phone number. */
export function patientOf(member: Member, answer: Answer): Resource {
  const { kebele, household } = answer;
  const [own, ...fathers] = member.fullName.split(' ');
  return {
    resourceType: 'Patient',
    id: member.id,
    identifier: identifiersOf(answer),
    active: isActive(member),
    // There are no family names: a person's own is followed by their father's and grandfather's.
    name: [{ text: member.fullName, given: [own], family: fathers.join(' ') || undefined }],
    gender: member.sex === 'F' ? 'female' : 'male',
    birthDate: member.dobEstimated ? member.dateOfBirth.slice(0, 4) : member.dateOfBirth,
    address: [
      {
        line: [household.village],
        city: kebele.name,
        district: kebele.woreda,
        state: kebele.region,
        country: 'ET',
      },
    ],
  };
}

/** It does not say whether the family pays or is indigent. */
export function coverageOf(member: Member, cover: Covered, answer: Answer): Resource {
  const { household, kebele } = answer;
  const head = headOf(household);
  return {
    resourceType: 'Coverage',
    id: `${member.id}.${cover.from}`,
    identifier: identifiersOf(answer),
    status: 'active',
    type: {
      coding: [{ system: 'http://terminology.hl7.org/CodeSystem/v3-ActCode', code: 'PUBLICPOL' }],
      text: 'Community-based health insurance',
    },
    subscriber: head && { reference: `Patient/${head.id}` },
    subscriberId: household.householdNumber,
    beneficiary: { reference: `Patient/${member.id}`, display: member.fullName },
    relationship: {
      coding: [
        {
          system: 'http://terminology.hl7.org/CodeSystem/subscriber-relationship',
          code: SUBSCRIBER_RELATIONSHIPS[member.relationship],
        },
      ],
    },
    period: { start: cover.from, end: cover.until },
    payor: [{ display: `${kebele.woreda} woreda community-based health insurance scheme` }],
  };
}

/** Says why each person who has no Coverage in the reply has none. */
export function notCoveredOutcome({ people, day }: Answer): Resource | undefined {
  const issue = people.flatMap(({ member, cover }) => {
    if (cover.state === 'covered') return [];
    const why =
      cover.state === 'uncovered' ? REASONS[cover.reason] : `cover begins on ${cover.from}`;
    return {
      severity: 'information',
      code: 'informational',
      diagnostics: `Patient/${member.id} (${member.fullName}) is not covered on ${day}: ${why}.`,
    };
  });
  return issue.length > 0 ? { resourceType: 'OperationOutcome', issue } : undefined;
}

export function searchBundle(
  base: string,
  found: Partial<Record<'match' | 'include' | 'outcome', Resource[]>>,
): Resource {
  const entry = Object.entries(found).flatMap(([mode, resources]) =>
    resources.map((resource) => ({
      fullUrl: resource.id
        ? `${base}/${resource.resourceType}/${resource.id}`
        : `urn:uuid:${randomUUID()}`,
      resource,
      search: { mode },
    })),
  );
  return {
    resourceType: 'Bundle',
    type: 'searchset',
    total: found.match?.length ?? 0,
    entry: entry.length > 0 ? entry : undefined,
  };
}
