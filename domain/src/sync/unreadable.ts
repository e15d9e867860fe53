import { ITEM_TYPES, type Action } from '../wire/items';

/** For showing an item that cannot be applied: what is left of it when unknown fields are ignored. */
export function knownPartOf(item: unknown): Action | undefined {
  const { table, op } = Object(item) as { table?: unknown; op?: unknown };
  const type = ITEM_TYPES.find((one) => one.table === table && one.op === op);
  const known = type?.wire.safeParse(item).data;
  return type && known && ({ ...known, kind: type.kind } as Action);
}
