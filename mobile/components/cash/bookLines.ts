import { addisDayOf, sumCash } from '@cbhi/domain';
import type { CashEntry, IsoDate, ReceiptGap, Santim } from '@cbhi/domain';

export type BookLine = { key: string } & (
  | { type: 'day'; day: IsoDate; received: Santim | null }
  | { type: 'entry'; entry: CashEntry }
  | { type: 'gap'; gap: ReceiptGap }
);

/** Entries, newest first, under a heading for each day. With `more`, the last day may be cut short and has no sum. */
export function bookLines(
  entries: CashEntry[],
  more: boolean,
  gaps: ReceiptGap[] = [],
): BookLine[] {
  const days = new Map<IsoDate, CashEntry[]>();
  for (const entry of entries) {
    const day = addisDayOf(entry.at);
    if (!days.has(day)) days.set(day, []);
    days.get(day)?.push(entry);
  }
  const unshown = new Map(gaps.map((gap) => [gap.before, gap]));
  const linesOf = (entry: CashEntry): BookLine[] => {
    const line: BookLine = { key: entry.id, type: 'entry', entry };
    const gap = entry.kind === 'receipt' && unshown.get(entry.reference ?? '');
    if (!gap) return [line];
    unshown.delete(gap.before);
    return [line, { key: `gap ${gap.before}`, type: 'gap', gap }];
  };
  return [...days].flatMap(([day, ofDay], index) => {
    const received = more && index === days.size - 1 ? null : sumCash(ofDay).received;
    return [{ key: day, type: 'day', day, received }, ...ofDay.flatMap(linesOf)];
  });
}
