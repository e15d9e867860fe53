import { idSchema, readItem, refuse, type Action, type Outcome, type SyncItem } from '@cbhi/domain';

// Several times an enrollment of the largest household allowed.
const MAX_ITEM_LENGTH = 100_000;
const MAX_ITEM_DEPTH = 8;
const UUID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/i;

/** One element of a request's `items`, which may be anything. */
export interface Incoming {
  /** Echoed in the result, whatever it is. */
  sentId: string;
  /** What the result is stored under. Empty when the item has no proper id, and so cannot be stored. */
  id: string;
  /** Its place in the request. */
  position: number;
  /** It may not fit this type, unless `action` is ok. */
  item: SyncItem;
  /** The item as JSON, or null when it is too large to keep. */
  body: string | null;
  action: Outcome<Action>;
}

function nestsDeeperThan(value: unknown, depth: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return depth === 0 || Object.values(value).some((inner) => nestsDeeperThan(inner, depth - 1));
}

/** Never throws, whatever was sent. */
export function readIncoming(sent: unknown, position: number): Incoming {
  const item = Object(sent) as SyncItem;
  const json = nestsDeeperThan(item, MAX_ITEM_DEPTH) ? null : JSON.stringify(item);
  const body = json !== null && json.length <= MAX_ITEM_LENGTH ? json : null;
  return {
    sentId: typeof item.id === 'string' ? item.id : '',
    id: idSchema.safeParse(item.id).data ?? '',
    position,
    item,
    body,
    action: body === null ? refuse('invalid_item') : readItem(item),
  };
}

/** The ids of other items that this one names. They are read even from an item that is unsupported. */
export function linksOf({ item, action }: Incoming): { replaces?: string; after?: string } {
  return action.ok ? action.value : { replaces: idSchema.safeParse(item.replaces).data };
}

function normalized(value: unknown): unknown {
  if (typeof value === 'string') return UUID.test(value) ? value.toLowerCase() : value;
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) return value.map(normalized);
  const fields = value as Record<string, unknown>;
  const names = Object.keys(fields)
    .filter((name) => fields[name] !== undefined)
    .sort();
  return { names, values: names.map((name) => normalized(fields[name])) };
}

/**
 * What an item says, in a form that does not depend on the order of its fields or the case of its UUIDs.
 * It leaves out `after`, `ack` and `resend`, which change between honest copies.
 */
export function contentOf({ id, table, op, recordId, payload }: SyncItem): unknown {
  return normalized([id, table, op, recordId, payload]);
}
