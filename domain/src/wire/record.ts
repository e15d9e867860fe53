import * as z from 'zod';
import { accountOf, membershipStatus } from '../household/account';
import { coverOf, UNCOVERED_REASONS, type Cover } from '../household/cover';
import { coveredSince } from '../household/kept-cover';
import { isActive, isClosed } from '../household/members';
import {
  EXTRA_RULES,
  PAYMENT_METHODS,
  MEMBERSHIP_KINDS,
  MEMBERSHIP_STATUSES,
  MEMBERSHIP_TYPES,
  REMOVAL_REASONS,
  type Household,
  type Member,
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

export const coverSchema = z.union([
  z.object({ state: z.enum(['covered', 'upcoming']), from: dateSchema, until: dateSchema }),
  z.object({
    state: z.literal('uncovered'),
    reason: z.enum(UNCOVERED_REASONS),
    due: moneySchema.optional(),
  }),
]);

const memberRecordSchema = z.object({
  id: idSchema,
  householdId: idSchema,
  ...memberFields,
  photoUri: z.string().nullable(),
  active: z.boolean(),
  /** For today. `cover` gives the dates, or the reason. */
  covered: z.boolean(),
  cover: coverSchema,
  removedOn: dateSchema.nullable(),
  removedReason: z.enum(REMOVAL_REASONS).nullable(),
  mergedInto: idSchema.nullable(),
  version: versionSchema,
});

const paymentRecordSchema = z.object({
  id: idSchema,
  receiptNumber: z.string(),
  amount: moneySchema,
  method: z.enum(PAYMENT_METHODS),
  memberId: idSchema.nullable(),
  receivedBy: idSchema,
  receivedAt: instantSchema,
  voidReason: z.string().nullable(),
});

const refundRecordSchema = z.object({
  id: idSchema,
  amount: moneySchema,
  refundedBy: idSchema,
  refundedAt: instantSchema,
});

const priceLineSchema = z.object({
  kind: z.enum(['household', 'extra', 'registration']),
  memberIds: z.array(idSchema),
  amount: moneySchema,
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
  imported: z.boolean(),
  band: z.string().nullable(),
  extraRule: z.enum(EXTRA_RULES),
  registrationFee: moneySchema,
  priceLines: z.array(priceLineSchema),
  premiumDue: moneySchema,
  refunded: moneySchema,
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
  refunds: z.array(refundRecordSchema),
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
  /** Nobody is left in it. */
  closed: z.boolean(),
  members: z.array(memberRecordSchema),
  memberships: z.array(membershipRecordSchema),
});
export type HouseholdRecord = z.output<typeof householdRecordSchema>;
export const householdReplySchema = replyOf({ household: householdRecordSchema });

/** A household for other systems to read, with all that is derived worked out, and all or some of its memberships. */
export function householdRecord(
  household: Household,
  today: IsoDate,
  photoUriOf: (memberId: string) => string | null,
  memberships = household.memberships,
): HouseholdRecord {
  const parent = { householdId: household.id, version: household.version };
  const covers = coverOf(household, today);
  const datedCover = (member: Member): Cover => {
    const cover = covers.get(member.id) as Cover;
    return cover.state === 'uncovered'
      ? cover
      : { ...cover, from: coveredSince(household, member, cover) };
  };
  return {
    ...household,
    closed: isClosed(household),
    members: household.members.map((member) => ({
      active: isActive(member),
      covered: covers.get(member.id)?.state === 'covered',
      cover: datedCover(member),
      photoUri: photoUriOf(member.id),
      ...member,
      ...parent,
    })),
    memberships: memberships.map((membership) => {
      const { price, ...account } = accountOf(household, membership);
      return {
        priceLines: price.lines,
        status: membershipStatus(household, membership, today),
        ...membership,
        ...parent,
        ...account,
      };
    }),
  };
}
