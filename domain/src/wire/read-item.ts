import * as z from 'zod';
import { accept, isProblem, refuse, type Outcome, type Problem } from '../problems';
import { ITEM_TYPES, type Action } from './items';

/** The server works these out itself, so ignoring what a client claims for them loses nothing. */
const DERIVED_FIELDS = new Set([
  ...['state', 'error', 'attempts'],
  ...['householdNumber', 'createdBy', 'createdAt', 'updatedAt'],
  ...['status', 'premiumDue', 'premiumPaid', 'coverageStart', 'coverageEnd'],
  ...['enrolledBy', 'enrolledAt', 'collectedBy'],
]);

/** Whether `value` has, at any depth, a field or a choice that `schema` does not name. */
function hasUnknownPart(schema: z.core.$ZodType, value: unknown): boolean {
  if (value === undefined || value === null) return false;
  if (schema instanceof z.ZodObject) {
    if (typeof value !== 'object' || Array.isArray(value)) return false;
    const { shape, catchall } = schema.def;
    return Object.entries(value).some(([field, inner]) =>
      Object.hasOwn(shape, field)
        ? hasUnknownPart(shape[field], inner)
        : inner !== undefined && (catchall !== undefined || !DERIVED_FIELDS.has(field)),
    );
  }
  if (
    schema instanceof z.ZodOptional ||
    schema instanceof z.ZodNullable ||
    schema instanceof z.ZodDefault
  )
    return hasUnknownPart(schema.unwrap(), value);
  if (schema instanceof z.ZodArray)
    return Array.isArray(value) && value.some((inner) => hasUnknownPart(schema.element, inner));
  if (schema instanceof z.ZodUnion)
    return schema.options.every((option) => hasUnknownPart(option, value));
  if (schema instanceof z.ZodEnum || schema instanceof z.ZodLiteral)
    return typeof value === 'string' && !schema.safeParse(value).success;
  return false;
}

/** The first of our own codes among a schema's complaints. */
export function problemOf(issues: readonly { message?: string }[], otherwise: Problem): Problem {
  return issues.map((issue) => issue.message).find(isProblem) ?? otherwise;
}

/**
 * An item with a type, field or choice that this version does not know is `unsupported`. Reading the
 * rest of it would answer "synced" for work that was partly thrown away.
 */
export function readItem(item: unknown): Outcome<Action> {
  const { table, op } = Object(item) as { table?: unknown; op?: unknown };
  if (typeof table !== 'string' || typeof op !== 'string') return refuse('invalid_item');
  const type = ITEM_TYPES.find((one) => one.table === table && one.op === op);
  if (!type || hasUnknownPart(type.wire, item)) return refuse('unsupported');
  const parsed = type.wire.safeParse(item);
  if (!parsed.success) return refuse(problemOf(parsed.error.issues, 'invalid_item'));
  return accept({ ...parsed.data, kind: type.kind } as Action);
}
