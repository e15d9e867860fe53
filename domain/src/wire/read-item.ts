import type * as z from 'zod';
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
  // Zod's documented way to walk a schema.
  const def = (schema as z.core.$ZodTypes)._zod.def;
  switch (def.type) {
    case 'object':
      return (
        typeof value === 'object' &&
        !Array.isArray(value) &&
        hasUnknownField(def, value as Record<string, unknown>)
      );
    case 'optional':
    case 'nullable':
    case 'default':
      return hasUnknownPart(def.innerType, value);
    case 'array':
      return Array.isArray(value) && value.some((inner) => hasUnknownPart(def.element, inner));
    case 'union':
      return def.options.every((option) => hasUnknownPart(option, value));
    case 'enum':
      return typeof value === 'string' && !Object.values(def.entries).includes(value);
    case 'literal':
      return typeof value === 'string' && !def.values.includes(value);
    default:
      return false;
  }
}

function hasUnknownField(def: z.core.$ZodObjectDef, fields: Record<string, unknown>): boolean {
  // An edit's list of changes is strict: an edit of a derived field would be lost.
  const isStrict = def.catchall !== undefined;
  return Object.keys(fields).some((name) =>
    Object.hasOwn(def.shape, name)
      ? hasUnknownPart(def.shape[name] as z.core.$ZodType, fields[name])
      : fields[name] !== undefined && (isStrict || !DERIVED_FIELDS.has(name)),
  );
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
  return accept({ kind: type.kind, ...parsed.data } as Action);
}
