import {
  DAY_MS,
  inHandSince,
  startOfAddisDay,
  sumCash,
  toInstant,
  type CashAmount,
  type CashTotals,
  type Instant,
  type IsoDate,
  type OfficerCash,
} from '@cbhi/domain';
import { sql } from 'kysely';
import { readSnapshot, type Database } from '../db';
import { listUsers } from '../users';
import { loadUnacceptedCash } from './unaccepted';

type OfficerAmount = CashAmount & { officerId: string; at: Instant };

export interface CashFilter {
  userId?: string;
  /** The first and the last day, in Addis Ababa. `inHand` is then the change over those days. */
  from?: IsoDate;
  to?: IsoDate;
}

// Spelt as in the index `payments_by_day`, which then gives the groups with no sorting.
const PAYMENT_DAY = sql`substr(received_at, 1, 10)`;

function instantsOf({ from, to }: CashFilter): { start?: Instant; end?: Instant } {
  return {
    start: from && toInstant(startOfAddisDay(from)),
    end: to && toInstant(startOfAddisDay(to) + DAY_MS),
  };
}

/** A woreda's receipts are too many to read one by one, so the database adds up those alike in a day. */
async function loadPaymentAmounts(
  db: Database,
  schemeId: string,
  filter: CashFilter,
): Promise<OfficerAmount[]> {
  let payments = db
    .selectFrom('payments')
    .select(['receivedBy as officerId', 'method', 'voidReason'])
    .select((eb) => eb.fn.min<string>('receivedAt').as('at'))
    .select(sql<number>`cast(sum(amount) as bigint)`.as('amount'))
    .where('schemeId', '=', schemeId)
    .groupBy(['receivedBy', 'method', 'voidReason', PAYMENT_DAY]);
  const { start, end } = instantsOf(filter);
  if (filter.userId) payments = payments.where('receivedBy', '=', filter.userId);
  if (start) payments = payments.where('receivedAt', '>=', start);
  if (end) payments = payments.where('receivedAt', '<', end);
  return (await payments.execute()).map(({ officerId, method, voidReason, at, amount }) => {
    const state = voidReason === null ? 'recorded' : 'voided';
    return { officerId, kind: 'receipt', state, method, at, amount };
  });
}

/** All that a book holds besides accepted payments: refunds, hand-overs and cash on other work. */
export async function loadOtherAmounts(
  db: Database,
  schemeId: string,
  filter: CashFilter,
): Promise<OfficerAmount[]> {
  const { userId } = filter;
  let refunds = db
    .selectFrom('refunds')
    .select(['refundedBy as officerId', 'amount', 'refundedAt as at'])
    .where('schemeId', '=', schemeId);
  let handovers = db
    .selectFrom('handovers')
    .select(['handedBy as officerId', 'amount', 'counted', 'handedAt as at'])
    .where('schemeId', '=', schemeId);
  if (userId) {
    refunds = refunds.where('refundedBy', '=', userId);
    handovers = handovers.where('handedBy', '=', userId);
  }

  const amounts: OfficerAmount[] = await loadUnacceptedCash(db, schemeId, userId);
  for (const row of await refunds.execute())
    amounts.push({ kind: 'refund', state: 'recorded', ...row });
  for (const { officerId, at, amount, counted } of await handovers.execute()) {
    const state = counted === null ? 'recorded' : 'confirmed';
    amounts.push({ officerId, kind: 'handover', state, at, amount: counted ?? amount });
  }
  const { start, end } = instantsOf(filter);
  return amounts.filter(({ at }) => (!start || at >= start) && (!end || at < end));
}

async function loadAmounts(
  db: Database,
  schemeId: string,
  filter: CashFilter,
): Promise<OfficerAmount[]> {
  const payments = await loadPaymentAmounts(db, schemeId, filter);
  return payments.concat(await loadOtherAmounts(db, schemeId, filter));
}

export function readCashTotals(
  db: Database,
  schemeId: string,
  userId: string,
): Promise<CashTotals> {
  return readSnapshot(db, async (trx) => sumCash(await loadAmounts(trx, schemeId, { userId })));
}

/** Every officer, and any supervisor who has handled cash, by name. */
export function listOfficersCash(
  db: Database,
  schemeId: string,
  days: Pick<CashFilter, 'from' | 'to'> = {},
): Promise<OfficerCash[]> {
  return readSnapshot(db, async (trx) => {
    const users = await listUsers(trx, schemeId);
    const books = new Map(users.map(({ id }): [string, OfficerAmount[]] => [id, []]));
    for (const amount of await loadAmounts(trx, schemeId, days))
      books.get(amount.officerId)?.push(amount);
    return users
      .flatMap(({ id, displayName, role, active, lastSyncAt }) => {
        const book = books.get(id) ?? [];
        if (role !== 'officer' && book.length === 0) return [];
        const unconfirmed = book.filter(
          ({ kind, state }) => kind === 'handover' && state === 'recorded',
        );
        return {
          officerId: id,
          officerName: displayName,
          active,
          ...sumCash(book),
          inHandSince: inHandSince(book),
          lastSyncAt,
          unconfirmed: sumCash(unconfirmed).handedOver,
        };
      })
      .sort((a, b) => a.officerName.localeCompare(b.officerName));
  });
}
