import * as z from 'zod';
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
