import { idSchema, readItem, refuse, type Action, type Outcome, type SyncItem } from '@cbhi/domain';

// Several times an enrollment of the largest household allowed.
const MAX_ITEM_LENGTH = 100_000;
const MAX_ITEM_DEPTH = 8;

export interface Incoming {
  /** Echoed in the result, whatever it is. */
  sentId: string;
  /** What the result is stored under. */
  id: string;
  /** Without a proper id there is nothing to store the result under. */
  storable: boolean;
  /** Only as trustworthy as `action` says. */
  item: SyncItem;
  body: string | null;
  action: Outcome<Action>;
}

function nestsDeeperThan(value: unknown, depth: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return depth === 0 || Object.values(value).some((inner) => nestsDeeperThan(inner, depth - 1));
}

/** Never throws, whatever was sent. */
export function readIncoming(sent: unknown): Incoming {
  const item = Object(sent) as SyncItem;
  const json = nestsDeeperThan(item, MAX_ITEM_DEPTH) ? null : JSON.stringify(item);
  const body = json !== null && json.length <= MAX_ITEM_LENGTH ? json : null;
  const id = idSchema.safeParse(item.id);
  return {
    sentId: typeof item.id === 'string' ? item.id : '',
    id: id.data ?? '',
    storable: id.success,
    item,
    body,
    action: body === null ? refuse('invalid_item') : readItem(item),
  };
}
