import type { Change, Household, HouseholdUpdate } from '../household/model';
import { accept, type Outcome } from '../problems';

function asText(value: unknown): string | null {
  return value === null || value === undefined ? null : String(value);
}

/** A change record for each of these fields that differs. */
export function changesBetween<T extends { id: string }>(
  entity: Change['entity'],
  before: T,
  after: T,
  fields: readonly (keyof T & string)[],
): Change[] {
  return fields
    .filter((field) => before[field] !== after[field])
    .map((field) => ({
      entity,
      entityId: before.id,
      field,
      oldValue: asText(before[field]),
      newValue: asText(after[field]),
    }));
}

/** For actions that only add records, and so log no change. */
export function unlogged(outcome: Outcome<Household>): Outcome<HouseholdUpdate> {
  return outcome.ok ? accept({ household: outcome.value, changes: [] }) : outcome;
}

export type Edits<T> = { [Field in keyof T]?: { from?: unknown; to?: T[Field] } };

/** The new values of `{field: {from, to}}`. Edits win in order of arrival, so `from` decides nothing. */
export function editedValues<T>(edits: Edits<T>): Partial<T> {
  const made = Object.entries<{ to?: unknown } | undefined>(edits).filter(([, edit]) => edit);
  return Object.fromEntries(made.map(([field, edit]) => [field, edit?.to ?? null])) as Partial<T>;
}

/** `{field: {from, to}}` for each field of `after` that differs from `before`. */
export function editsBetween<T extends object>(
  before: T,
  after: Partial<T>,
): { [Field in keyof T]?: { from: T[Field]; to: T[Field] } } {
  const fields = (Object.keys(after) as (keyof T)[]).filter(
    (field) => before[field] !== after[field],
  );
  return Object.fromEntries(
    fields.map((field) => [field, { from: before[field], to: after[field] }]),
  ) as ReturnType<typeof editsBetween<T>>;
}

export function tidyText(text: string | null | undefined): string | null {
  return text?.trim().replace(/\s+/g, ' ') || null;
}
