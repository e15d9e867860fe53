import * as z from 'zod';
import { replyOf } from './api';
import { idSchema, memberFields, moneySchema } from './fields';
import { coverSchema } from './record';

const { fullName, sex, dateOfBirth, dobEstimated } = memberFields;
const relativeSchema = z.object({ id: idSchema, fullName, sex, dateOfBirth, dobEstimated });
export type FlaggedRelative = z.output<typeof relativeSchema>;

const flaggedMemberSchema = z.object({
  id: idSchema,
  ...memberFields,
  cover: coverSchema,
  householdId: idSchema,
  householdNumber: z.string(),
  cardNumber: z.string().nullable(),
  kebeleId: idSchema,
  village: z.string(),
  /** The other active members, which is what tells namesakes apart. */
  family: z.array(relativeSchema),
  /** Their names alone. */
  relatives: z.array(z.string()),
});
export type FlaggedMember = z.output<typeof flaggedMemberSchema>;

/** The strongest first. */
export const FLAG_REASONS = ['people', 'card', 'phone'] as const;
export type FlagReason = (typeof FLAG_REASONS)[number];

/** All that is alike between two households. Its two members are the heads, unless others are alike. */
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
/** The strongest and oldest open flags; `more` says that others wait behind them. */
export const flagsReplySchema = replyOf({ flags: z.array(duplicateFlagSchema), more: z.boolean() });

const samePeopleSchema = z.array(z.object({ keepId: idSchema, dropId: idSchema })).max(100);

export const mergeDecisionSchema = z.object({
  /** The record that stays. By default the earlier one, `matchMemberId`. */
  keepMemberId: idSchema.optional(),
  joinHouseholds: z.boolean().optional(),
  samePeople: samePeopleSchema.optional(),
  headId: idSchema.optional(),
  /** Where the household of the record that stays is moved to. */
  kebeleId: idSchema.optional(),
});
export type MergeDecision = z.output<typeof mergeDecisionSchema>;

export const flagResolutionSchema = mergeDecisionSchema.extend({
  action: z.enum(['merge', 'keep']),
});
export type FlagResolution = z.output<typeof flagResolutionSchema>;

const mergePreviewSchema = z.object({
  joinHouseholds: z.boolean(),
  samePeople: samePeopleSchema,
  /** Empty where every head stays. */
  headChoices: z.array(z.object({ id: idSchema, fullName })),
  headId: idSchema.nullable(),
  /** Why it cannot be merged as it stands. It then has no `people`. */
  problem: z.string().nullable(),
  people: z.array(
    z.object({
      id: idSchema,
      fullName,
      householdNumber: z.string(),
      /** One for each record that they had. */
      before: z.array(coverSchema),
      after: coverSchema,
    }),
  ),
  outstanding: moneySchema,
  owedBack: moneySchema,
});
export type MergePreview = z.output<typeof mergePreviewSchema>;
export const mergePreviewReplySchema = replyOf({ preview: mergePreviewSchema });

export const cardReplySchema = replyOf({ heldElsewhere: z.boolean() });
