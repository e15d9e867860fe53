import { addisDayOf, sumCash, type CashTotals, type IsoDate, type Santim } from '@cbhi/domain';
import { readCashBook, WHOLE_BOOK } from '../services/queries/cashBook';
import type { Phone } from './phone';

/** The sum under one day's heading in the phone's cash book. */
export async function receivedOn(phone: Phone, day: IsoDate): Promise<Santim> {
  const { entries } = await readCashBook(phone, WHOLE_BOOK);
  return sumCash(entries.filter(({ at }) => addisDayOf(at) === day)).received;
}

export async function readCashTotals(phone: Phone): Promise<CashTotals> {
  const { received, refunded, handedOver, inHand } = await readCashBook(phone, 0);
  return { received, refunded, handedOver, inHand };
}
