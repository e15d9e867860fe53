import * as z from 'zod';
import { AMOUNTS, CASH_BOOK, COUNTS } from '../report/figures';
import { replyOf } from './api';
import { dateSchema, idSchema, instantSchema, totalSchema } from './fields';

export const MOST_ELIGIBLE = 1_000_000;
export const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const monthSchema = z.string().regex(/^(19|2[0-8])\d\d-(0[1-9]|1[0-3])$/, 'Give it as 2019-05');
const daySchema = dateSchema.refine((day) => day >= '1900' && day < '2900', 'date_invalid');

/** A period, an Ethiopian month, or the first and last day of a range. */
export const reportScopeSchema = z
  .object({ period: idSchema, month: monthSchema, from: daySchema, to: daySchema })
  .partial()
  .refine(
    ({ period, month, from, to }) =>
      [period, month, from].filter(Boolean).length === 1 && !from === !to,
    'Give a period, or a month, or from and to',
  )
  .refine(({ from = '', to = '' }) => from <= to, 'The last day is before the first');
export type ReportScope = z.output<typeof reportScopeSchema>;

function each<Name extends string, Schema>(names: readonly Name[], schema: Schema) {
  return Object.fromEntries(names.map((name) => [name, schema])) as Record<Name, Schema>;
}

const figuresSchema = z.object({
  ...each(COUNTS, z.int()),
  ...each(AMOUNTS, totalSchema),
  enrolledToDate: z.int(),
  renewedToDate: z.int(),
});
export type ReportFigures = z.output<typeof figuresSchema>;

const targetsSchema = z.object({ eligible: z.int().nullable(), lastYear: z.int() });
export type ReportTargets = z.output<typeof targetsSchema>;

const cashBookSchema = z.object(each(CASH_BOOK, totalSchema));
const named = { id: idSchema, code: z.string(), name: z.string() };

export const reportReplySchema = replyOf({
  woreda: z.string(),
  from: dateSchema,
  to: dateSchema,
  /** The period of the figures that run to date. Null before the first one. */
  period: z.object({ id: idSchema, windowStart: dateSchema, windowEnd: dateSchema }).nullable(),
  total: figuresSchema.extend({ ...targetsSchema.shape, cashBook: cashBookSchema }),
  kebeles: z.array(figuresSchema.extend({ ...named, ...targetsSchema.shape })),
  /** An officer's `code` is their username. */
  officers: z.array(figuresSchema.extend({ ...named, cashBook: cashBookSchema })),
  /** Ethiopian months that work has changed since they ended, and when it last did. */
  changedMonths: z.array(z.object({ month: monthSchema, changedAt: instantSchema })),
});
export type Report = Omit<z.output<typeof reportReplySchema>, 'serverTime'>;

export const eligibleSchema = z.object({
  kebeles: z
    .array(z.object({ id: idSchema, eligible: z.int().min(0).max(MOST_ELIGIBLE).nullable() }))
    .max(2000),
});
export type Eligible = z.output<typeof eligibleSchema>['kebeles'];
