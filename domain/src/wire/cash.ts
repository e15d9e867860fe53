import * as z from 'zod';
import { CASH_FATES, CASH_KINDS, CASH_STATES } from '../cash/entry';
import { PAYMENT_METHODS } from '../household/model';
import { idSchema, instantSchema, moneySchema } from './fields';

export const cashEntrySchema = z.object({
  id: idSchema,
  kind: z.enum(CASH_KINDS),
  state: z.enum(CASH_STATES),
  method: z.enum(PAYMENT_METHODS).optional(),
  amount: moneySchema,
  at: instantSchema,
  reference: z.string().optional(),
  householdId: idSchema.optional(),
  householdNumber: z.string().optional(),
  headName: z.string().optional(),
  itemId: idSchema.optional(),
  fate: z.enum(CASH_FATES).optional(),
  changes: z
    .array(
      z.object({
        what: z.enum(['amount', 'receiptNumber', 'voided', 'confirmed']),
        from: z.string().optional(),
        to: z.string().optional(),
        by: z.string(),
        at: instantSchema,
        reason: z.string().optional(),
      }),
    )
    .optional(),
});

/** What has changed in the caller's cash book since the cursor that the request named. */
export const cashPageSchema = z.object({
  cursor: z.string(),
  /** The cursor was empty or from before a restore, so the book is sent from its start. */
  fromStart: z.boolean().optional(),
  more: z.boolean().optional(),
  accepted: z.array(cashEntrySchema).optional(),
  /** When present, all of the entries whose work is not accepted. They are few. */
  unaccepted: z.array(cashEntrySchema).optional(),
});
export type CashPage = z.output<typeof cashPageSchema>;
