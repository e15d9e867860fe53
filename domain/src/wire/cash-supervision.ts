import * as z from 'zod';
import { replyOf } from './api';
import { cashEntrySchema } from './cash';
import {
  idSchema,
  instantSchema,
  moneySchema,
  reasonSchema,
  textSchema,
  totalSchema,
} from './fields';

const totals = {
  received: totalSchema,
  refunded: totalSchema,
  handedOver: totalSchema,
  inHand: totalSchema,
};
export const cashReplySchema = replyOf(totals);

export const cashBookReplySchema = replyOf({
  officerName: z.string(),
  ...totals,
  /** The newest first. */
  entries: z.array(cashEntrySchema),
  more: z.boolean(),
  /** Hand-overs that wait for a supervisor, however old. */
  unconfirmed: z.array(cashEntrySchema),
});
export type OfficerBook = Omit<z.output<typeof cashBookReplySchema>, 'serverTime'>;

const officerCashSchema = z.object({
  officerId: idSchema,
  officerName: z.string(),
  active: z.boolean(),
  ...totals,
  /** When the oldest cash in hand was taken. */
  inHandSince: instantSchema.nullable(),
  lastSyncAt: instantSchema.nullable(),
  /** The part of `handedOver` that no supervisor has confirmed. */
  unconfirmed: totalSchema,
});
export type OfficerCash = z.output<typeof officerCashSchema>;
export const officersCashReplySchema = replyOf({ officers: z.array(officerCashSchema) });

/** `counted` is the amount really counted. Where it differs from the book's, a reason is needed. */
export const handoverCountSchema = z.object({
  counted: moneySchema.optional(),
  reason: reasonSchema.optional(),
});
export type HandoverCount = z.output<typeof handoverCountSchema>;

export const paymentCorrectionSchema = z
  .object({
    amount: moneySchema.optional(),
    receiptNumber: textSchema.optional(),
    reason: reasonSchema,
  })
  .refine(
    ({ amount, receiptNumber }) => amount !== undefined || receiptNumber !== undefined,
    'Give an amount or a receiptNumber',
  );
