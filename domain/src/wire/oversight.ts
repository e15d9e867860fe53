import * as z from 'zod';
import { CASH_FATES } from '../cash';
import { LIMITS } from '../limits';
import { CHECK_KINDS, EDITED_FIELDS, EVENT_KINDS } from '../oversight';
import { replyOf } from './api';
import { idSchema, instantSchema, moneySchema } from './fields';

/** The first page is 0. */
export const pageQuerySchema = z.object({
  page: z.coerce.number().int().min(0).max(10_000).default(0),
});

/** Null for an import. */
const authorSchema = z.string().nullable();

const namedHouseholdSchema = z.object({
  id: idSchema,
  number: z.string(),
  headName: z.string().optional(),
});

const historyLineSchema = z.object({
  kind: z.enum(EVENT_KINDS),
  at: instantSchema,
  by: authorSchema,
  subject: z.string(),
  field: z.enum(EDITED_FIELDS).optional(),
  from: z.string().nullish(),
  to: z.string().nullish(),
  reason: z.string().nullish(),
});
export type HistoryLine = z.output<typeof historyLineSchema>;
/** Newest first. */
export const historyReplySchema = replyOf({
  household: namedHouseholdSchema,
  events: z.array(historyLineSchema),
  more: z.boolean(),
});
export type HistoryPage = Omit<z.output<typeof historyReplySchema>, 'serverTime'>;

export const checksQuerySchema = pageQuerySchema.extend({
  state: z.enum(['open', 'seen']).default('open'),
  kind: z.enum(CHECK_KINDS).optional(),
});
export type ChecksQuery = z.output<typeof checksQuerySchema>;

const checkIdSchema = z.string().regex(/^[\w-]{22}$/);

const listedCheckSchema = z.object({
  id: checkIdSchema,
  kind: z.enum(CHECK_KINDS),
  at: instantSchema,
  by: authorSchema,
  households: z.array(namedHouseholdSchema),
  person: z.string().optional(),
  changes: z
    .array(z.object({ field: z.enum(EDITED_FIELDS), from: z.string(), to: z.string() }))
    .optional(),
  daysAfterWindow: z.int().optional(),
  reference: z.string().optional(),
  amount: moneySchema.optional(),
  fate: z.enum(CASH_FATES).optional(),
  reason: z.string().optional(),
  seen: z.object({ by: authorSchema, at: instantSchema }).optional(),
});
export type ListedCheck = z.output<typeof listedCheckSchema>;

/** Newest first. `counts` are for the whole list in the state that was asked for. */
export const checksReplySchema = replyOf({
  checks: z.array(listedCheckSchema),
  counts: z.partialRecord(z.enum(CHECK_KINDS), z.int()),
  more: z.boolean(),
});
export type ChecksPage = Omit<z.output<typeof checksReplySchema>, 'serverTime'>;

export const seenChecksSchema = z.object({
  ids: z.array(checkIdSchema).min(1).max(LIMITS.batchItems),
});
