import * as z from 'zod';
import { periodSchema, periodSettingsSchema, replyOf } from './api';
import {
  idSchema,
  instantSchema,
  memberFields,
  reasonSchema,
  totalSchema,
  versionSchema,
} from './fields';

/** `version`, when given, must be the current one, so that two supervisors cannot overwrite each other. */
export const periodUpdateSchema = periodSettingsSchema.extend({
  id: idSchema,
  version: versionSchema.optional(),
});
export const periodReplySchema = replyOf({ period: periodSchema });

const flaggedMemberSchema = z.object({
  id: idSchema,
  ...memberFields,
  householdId: idSchema,
  householdNumber: z.string(),
  village: z.string(),
  /** The other active members, which is what tells namesakes apart. */
  relatives: z.array(z.string()),
});
export type FlaggedMember = z.output<typeof flaggedMemberSchema>;

/** The strongest first. */
export const FLAG_REASONS = ['people', 'card', 'phone'] as const;
export type FlagReason = (typeof FLAG_REASONS)[number];

const duplicateFlagSchema = z.object({
  id: idSchema,
  memberId: idSchema,
  matchMemberId: idSchema,
  score: z.number(),
  status: z.enum(['open', 'merged', 'kept']),
  reasons: z.array(z.enum(FLAG_REASONS)),
  kebeleId: idSchema,
  member: flaggedMemberSchema,
  matchMember: flaggedMemberSchema,
});
export type DuplicateFlag = z.output<typeof duplicateFlagSchema>;
/** The oldest open flags; `more` says that others wait behind them. */
export const flagsReplySchema = replyOf({ flags: z.array(duplicateFlagSchema), more: z.boolean() });

export const flagResolutionSchema = z.object({
  action: z.enum(['merge', 'keep']),
  /** The record that a merge keeps. By default the earlier one, `matchMemberId`. */
  keepMemberId: idSchema.optional(),
});
export type FlagResolution = z.output<typeof flagResolutionSchema>;

export const cardReplySchema = replyOf({ heldElsewhere: z.boolean() });

export const reasonBodySchema = z.object({ reason: reasonSchema });

const unacceptedItemSchema = z.object({
  id: idSchema,
  officerId: idSchema,
  officerName: z.string(),
  /** The action's kind, or null for an item too malformed to read. */
  kind: z.string().nullable(),
  /** Whom it is about: a name or a household number. */
  subject: z.string().nullable(),
  error: z.string(),
  capturedAt: instantSchema.nullable(),
  receivedAt: instantSchema,
  receiptNumber: z.string().nullable(),
  amount: totalSchema,
  /** The officer has given it up on the phone. */
  discarded: z.boolean(),
});
export type UnacceptedItem = z.output<typeof unacceptedItemSchema>;
export const heldItemsReplySchema = replyOf({
  items: z.array(unacceptedItemSchema),
  more: z.boolean(),
});

export const heldDecisionSchema = z.discriminatedUnion('action', [
  z.object({ action: z.literal('accept') }),
  z.object({ action: z.literal('reject'), reason: reasonSchema }),
]);
export type HeldDecision = z.output<typeof heldDecisionSchema>;

const totalsRowSchema = z.object({
  kebeleId: idSchema,
  kebeleName: z.string(),
  officerId: idSchema,
  officerName: z.string(),
  new: z.int(),
  renewed: z.int(),
  indigent: z.int(),
  late: z.int(),
  cash: totalSchema,
  outstanding: totalSchema,
  voided: totalSchema,
  owedBack: totalSchema,
});
export type TotalsRow = z.output<typeof totalsRowSchema>;
export const totalsReplySchema = replyOf({
  rows: z.array(totalsRowSchema),
  /** Refused, held or rejected items whose cash is on no membership. */
  unacceptedCash: z.array(unacceptedItemSchema),
});
export type Totals = Omit<z.output<typeof totalsReplySchema>, 'serverTime'>;
