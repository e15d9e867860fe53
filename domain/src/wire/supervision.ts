import * as z from 'zod';
import { MEMBERSHIP_TYPES, PAYMENT_METHODS } from '../household/model';
import { periodSchema, periodSettingsSchema, replyOf } from './api';
import { idSchema, instantSchema, reasonSchema, totalSchema, versionSchema } from './fields';

/** `version`, when given, must be the current one, so that two supervisors cannot overwrite each other. */
export const periodUpdateSchema = periodSettingsSchema.extend({
  id: idSchema,
  version: versionSchema.optional(),
});
export const periodReplySchema = replyOf({ period: periodSchema });

export const reasonBodySchema = z.object({ reason: reasonSchema });

const unacceptedItemSchema = z.object({
  id: idSchema,
  officerId: idSchema,
  officerName: z.string(),
  /** The action's kind, or null for an item too malformed to read. */
  kind: z.string().nullable(),
  /** Whom it is about: a name or a household number. */
  subject: z.string().nullable(),
  kebeleName: z.string().nullable(),
  type: z.enum(MEMBERSHIP_TYPES).nullable(),
  error: z.string(),
  /** The supervisor's reason for a rejection. */
  note: z.string().nullable(),
  capturedAt: instantSchema.nullable(),
  receivedAt: instantSchema,
  receiptNumber: z.string().nullable(),
  amount: totalSchema,
  method: z.enum(PAYMENT_METHODS),
  /** The officer has given it up on the phone. */
  discarded: z.boolean(),
});
export type UnacceptedItem = z.output<typeof unacceptedItemSchema>;
export const heldItemsReplySchema = replyOf({
  items: z.array(unacceptedItemSchema),
  more: z.boolean(),
});

export const heldDecisionSchema = z.discriminatedUnion('action', [
  // Reopened work is accepted only after its phone has synced, unless `withoutPhone` says otherwise.
  z.object({ action: z.literal('accept'), withoutPhone: z.boolean().optional() }),
  z.object({ action: z.literal('reopen') }),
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
