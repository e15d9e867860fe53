import * as z from 'zod';
import { RELATIONSHIPS, SEXES } from '../household/model';
import { reasonProblem } from '../household/validation';
import { LIMITS } from '../limits';
import { formatMoney, parseMoney } from '../values/money';

/** A UUID is the same in either case, and ids are compared as text. */
export const idSchema = z.guid().toLowerCase();
export const dateSchema = z.iso.date('date_invalid');
export const instantSchema = z.iso.datetime({ offset: true });
export const versionSchema = z.int().min(0).max(2_000_000_000);

/** Only a bound on size. What a field may hold is the rules' to say, with a code of its own. */
export const textSchema = z.string().max(2000, 'text_too_long');

export const memberFields = {
  fullName: textSchema,
  sex: z.enum(SEXES),
  dateOfBirth: dateSchema,
  dobEstimated: z.boolean(),
  relationship: z.enum(RELATIONSHIPS),
  phone: textSchema.nullable(),
  disabled: z.boolean(),
};

/** How members are related to a head. */
export const relationshipsSchema = z
  .array(z.object({ memberId: idSchema, relationship: z.enum(RELATIONSHIPS) }))
  .max(LIMITS.householdMembers, 'household_too_large');

/** A decimal string on the wire, whole santim inside. */
export const moneySchema = z.codec(z.string().max(20, 'amount_too_large'), z.int().min(0), {
  decode: (text, context) => {
    const amount = parseMoney(text);
    if (amount.ok) return amount.value;
    context.issues.push({ code: 'custom', message: amount.problem, input: text });
    return z.NEVER;
  },
  encode: formatMoney,
});

/** Like an amount, but a sum may pass the limit on one, and a balance may be below zero. */
export const totalSchema = z.codec(z.string().regex(/^-?\d+\.\d\d$/), z.int(), {
  decode: (text) => Number(text.replace('.', '')),
  encode: formatMoney,
});

export const reasonSchema = textSchema.check((context) => {
  const problem = reasonProblem(context.value);
  if (problem) context.issues.push({ code: 'custom', message: problem, input: context.value });
});
