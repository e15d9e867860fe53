import { LIMITS } from '../limits';
import { captureTime } from '../sync/admission';
import { toInstant } from '../values/dates';
import { formatMoney, parseMoney } from '../values/money';
import { idSchema } from '../wire/fields';
import { discardedCashSchema, type SyncItem } from '../wire/items';
import type { CashEntry, CashFate, CashKind, CashState } from './entry';

type Fields = Record<string, unknown>;

const KIND_BY_TABLE = new Map<unknown, CashKind>([
  ['refunds', 'refund'],
  ['handovers', 'handover'],
]);

function textOf(value: unknown): string | undefined {
  return (typeof value === 'string' && value.trim().slice(0, LIMITS.shortText)) || undefined;
}

/** The part of a payload that has an amount, however deep. */
function moneyIn(value: unknown): Fields | undefined {
  if (typeof value !== 'object' || value === null) return undefined;
  return 'amount' in value ? value : Object.values(value).map(moneyIn).find(Boolean);
}

function enrolledHeadIn({ members }: Fields): unknown {
  if (!Array.isArray(members)) return undefined;
  return members.find((member) => member?.relationship === 'head')?.fullName;
}

/**
 * The cash on an item, however little else of it can be read: an officer may be holding that money.
 * A discard gives the cash that it gave up. `arrivedAt` dates an item whose own time is impossible.
 */
export function cashEntryOf(item: unknown, state: CashState, arrivedAt?: number): CashEntry | null {
  const { id, table, recordId, payload: sent } = Object(item) as Fields;
  const payload = Object(sent) as Fields;
  const dated = (claimed: unknown): string => {
    const time = Date.parse(String(claimed));
    return toInstant(arrivedAt === undefined ? time : captureTime(time, arrivedAt));
  };
  const idOf = (value: unknown): string | undefined => idSchema.safeParse(value).data;

  if (table === 'syncItems') {
    const cash = discardedCashSchema.safeParse(payload.cash).data;
    if (!cash) return null;
    return { ...cash, at: dated(cash.at), state: 'discarded', itemId: idOf(recordId) };
  }
  const money = moneyIn(payload);
  const written = money?.amount;
  const amount = parseMoney(['string', 'number'].includes(typeof written) ? String(written) : '');
  const cashId = idOf(money === payload ? recordId : money?.id) ?? idOf(id);
  if (!money || !amount.ok || !cashId) return null;
  const reference = textOf(money.receiptNumber ?? money.reference);
  if (amount.value === 0 && !reference) return null;
  return {
    id: cashId,
    kind: KIND_BY_TABLE.get(table) ?? 'receipt',
    state,
    method: money.method === 'bank' ? 'bank' : undefined,
    amount: amount.value,
    at: dated(payload.capturedAt),
    reference,
    householdNumber: textOf(payload.temporaryNumber),
    headName: textOf(enrolledHeadIn(payload)),
    itemId: idOf(id),
  };
}

/** What a discard tells the server, which may never have seen the work that it gives up. */
export function discardedCashOf(
  entry: CashEntry,
  fate: CashFate | undefined,
): NonNullable<SyncItem<'discard'>['payload']['cash']> {
  const { id, kind, method, amount, at, reference, householdNumber, headName } = entry;
  const named = { reference, householdNumber, headName };
  return { id, kind, method, amount: formatMoney(amount), at, ...named, fate };
}

/**
 * One entry for each sum of money, among items that are not accepted, given oldest first. An item that
 * is not discarded wins over a discard, and a discard that says where the cash went over one that does not.
 */
export function oneEntryEach<Entry extends CashEntry>(entries: readonly Entry[]): Entry[] {
  const weightOf = ({ state, fate }: CashEntry): number =>
    state !== 'discarded' ? 2 : fate ? 1 : 0;
  const byId = new Map<string, Entry>();
  for (const entry of entries) {
    const other = byId.get(entry.id);
    if (!other || weightOf(entry) >= weightOf(other)) byId.set(entry.id, entry);
  }
  return [...byId.values()];
}
