import { parseMoney, sumOf, type Santim } from '../values/money';
import { ITEM_TYPES, type Action } from '../wire/items';

/** For showing an item that cannot be applied: what is left of it when unknown fields are ignored. */
export function knownPartOf(item: unknown): Action | undefined {
  const { table, op } = Object(item) as { table?: unknown; op?: unknown };
  const type = ITEM_TYPES.find((one) => one.table === table && one.op === op);
  const known = type?.wire.safeParse(item).data;
  return type && known && ({ ...known, kind: type.kind } as Action);
}

function amountsIn(value: unknown): { amount: Santim; receiptNumber: unknown }[] {
  if (typeof value !== 'object' || value === null) return [];
  const { amount, receiptNumber } = value as Record<string, unknown>;
  const money = parseMoney(typeof amount === 'string' ? amount : '');
  const inner = Object.values(value).flatMap(amountsIn);
  return money.ok ? [{ amount: money.value, receiptNumber }, ...inner] : inner;
}

/** Every `amount` in an item, however little else of it can be read: an officer may have that cash. */
export function cashClaimedIn(item: unknown): { amount: Santim; receiptNumber: string | null } {
  const found = amountsIn(item);
  const receipts = found.map((one) => one.receiptNumber);
  return {
    amount: sumOf(found, (one) => one.amount),
    receiptNumber: receipts.find((receipt) => typeof receipt === 'string') ?? null,
  };
}
