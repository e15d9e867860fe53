import * as z from 'zod';
import { isActive } from '../household/members';
import { accountOf, membershipStatus } from '../household/membership';
import {
  MEMBERSHIP_KINDS,
  MEMBERSHIP_STATUSES,
  MEMBERSHIP_TYPES,
  REMOVAL_REASONS,
  type Household,
} from '../household/model';
import type { IsoDate } from '../values/dates';
import { replyOf } from './api';
import {
  dateSchema,
  idSchema,
  instantSchema,
  memberFields,
  moneySchema,
  versionSchema,
} from './fields';

const memberRecordSchema = z.object({
  id: idSchema,
  householdId: idSchema,
  ...memberFields,
  photoUri: z.string().nullable(),
  active: z.boolean(),
  removedReason: z.enum(REMOVAL_REASONS).nullable(),
  mergedInto: idSchema.nullable(),
  version: versionSchema,
});

const paymentRecordSchema = z.object({
  id: idSchema,
  receiptNumber: z.string(),
  amount: moneySchema,
  receivedBy: idSchema,
  receivedAt: instantSchema,
  voidReason: z.string().nullable(),
});

const membershipRecordSchema = z.object({
  id: idSchema,
  householdId: idSchema,
  periodId: idSchema,
  type: z.enum(MEMBERSHIP_TYPES),
  kind: z.enum(MEMBERSHIP_KINDS),
  status: z.enum(MEMBERSHIP_STATUSES),
  indigentRef: z.string().nullable(),
  indigentNote: z.string().nullable(),
  premiumDue: moneySchema,
  premiumPaid: moneySchema,
  outstanding: moneySchema,
  owedBack: moneySchema,
  receiptNumber: z.string().nullable(),
  uncoveredMemberIds: z.array(idSchema),
  coverageStart: dateSchema,
  coverageEnd: dateSchema,
  enrolledBy: idSchema,
  enrolledAt: instantSchema,
  late: z.boolean(),
  cancelReason: z.string().nullable(),
  payments: z.array(paymentRecordSchema),
  version: versionSchema,
});

const householdRecordSchema = z.object({
  id: idSchema,
  householdNumber: z.string(),
  temporaryNumber: z.string(),
  cardNumber: z.string().nullable(),
  kebeleId: idSchema,
  village: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  createdBy: idSchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
  version: versionSchema,
  members: z.array(memberRecordSchema),
  memberships: z.array(membershipRecordSchema),
});
export type HouseholdRecord = z.output<typeof householdRecordSchema>;
export const householdReplySchema = replyOf({ household: householdRecordSchema });

/** A household for other systems to read, with all that is derived worked out. */
export function householdRecord(
  household: Household,
  today: IsoDate,
  photoUriOf: (memberId: string) => string | null,
): HouseholdRecord {
  const parent = { householdId: household.id, version: household.version };
  return {
    ...household,
    members: household.members.map((member) => ({
      ...member,
      ...parent,
      active: isActive(member),
      photoUri: photoUriOf(member.id),
    })),
    memberships: household.memberships.map((membership) => ({
      ...membership,
      ...parent,
      ...accountOf(membership),
      status: membershipStatus(membership, today),
    })),
  };
}
