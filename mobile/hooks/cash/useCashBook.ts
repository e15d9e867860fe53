import type { UseQueryResult } from '@tanstack/react-query';
import { useDeviceQuery } from '@/hooks/useDevice';
import { readCashBook, type CashBook } from '@/services/queries/cashBook';

export const FIRST_ENTRIES = 60;

/** Home takes its figure from the same read as the book and the hand-over, which then open at once. */
export function useCashBook(limit = FIRST_ENTRIES): UseQueryResult<CashBook> {
  return useDeviceQuery(readCashBook, [limit]);
}
