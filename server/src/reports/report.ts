import {
  addisDay,
  enrolledOf,
  renewedOf,
  sumFigures,
  sumOf,
  type CashTotals,
  type Figures,
  type Report,
  type ReportFigures,
  type ReportScope,
} from '@cbhi/domain';
import type { Database } from '../db';
import { finishRecounts, type TallySum } from '../households';
import { loadPeriods, selectKebeles } from '../reference';
import { listUsers } from '../users';
import { loadCashBooks } from './cash-books';
import { loadChangedMonths } from './changed-months';
import { loadEligible } from './eligible';
import { spanOf } from './scope';
import { loadSums, type Sums } from './sums';

const NO_CASH: CashTotals = { received: 0, refunded: 0, handedOver: 0, inHand: 0 };

function figuresOf(sums: Sums, belongs: (sum: TallySum) => boolean): ReportFigures & Figures {
  const toDate = sumFigures(sums.toDate.filter(belongs));
  const { partPaid, outstanding, owedBack } = toDate;
  return {
    ...sumFigures(sums.within.filter(belongs)),
    partPaid,
    outstanding,
    owedBack,
    enrolledToDate: enrolledOf(toDate),
    renewedToDate: renewedOf(toDate),
  };
}

function sumCashBooks(books: CashTotals[]): CashTotals {
  const total = (name: keyof CashTotals): number => sumOf(books, (book) => book[name]);
  return {
    received: total('received'),
    refunded: total('refunded'),
    handedOver: total('handedOver'),
    inHand: total('inHand'),
  };
}

const byName = (a: { name: string }, b: { name: string }): number =>
  a.name.localeCompare(b.name, 'en');

export async function readReport(
  db: Database,
  schemeId: string,
  scope: ReportScope,
  now: number,
): Promise<Report> {
  const periods = await loadPeriods(db, { schemeId, role: 'supervisor' });
  const span = spanOf(scope, periods, addisDay(now));
  const { from, to, period } = span;
  await finishRecounts(db, schemeId);
  const sums = await loadSums(db, span, periods);
  const cashBooks = await loadCashBooks(db, schemeId, span, periods);

  const soFar = period ? periods.slice(periods.indexOf(period)) : [];
  const eligible = await loadEligible(db, schemeId, soFar);
  const places = await selectKebeles(db).where('schemeId', '=', schemeId).execute();
  const kebeles = places.map(({ id, code, name }) => {
    const belongs = (sum: TallySum): boolean => sum.kebeleId === id;
    const before = sumFigures(sums.lastYear.filter(belongs));
    const targets = {
      eligible: eligible.get(id) ?? null,
      lastYear: enrolledOf(before) + before.imported,
    };
    return { id, code, name, ...figuresOf(sums, belongs), ...targets };
  });

  const busyIds = new Set([...sums.within, ...sums.toDate].map(({ officerId }) => officerId));
  const officers = (await listUsers(db, schemeId)).flatMap((user) => {
    const { id, username: code, displayName: name, role, active } = user;
    const cashBook = cashBooks.get(id) ?? NO_CASH;
    const busy = busyIds.has(id) || Object.values(cashBook).some(Boolean);
    if (!busy && !(active && role === 'officer')) return [];
    return { id, code, name, ...figuresOf(sums, (sum) => sum.officerId === id), cashBook };
  });

  const allEntered = kebeles.every((kebele) => kebele.eligible !== null);
  return {
    woreda: places[0]?.woreda ?? '',
    from,
    to,
    period: period ?? null,
    total: {
      ...figuresOf(sums, () => true),
      eligible: allEntered ? sumOf(kebeles, (kebele) => kebele.eligible ?? 0) : null,
      lastYear: sumOf(kebeles, (kebele) => kebele.lastYear),
      cashBook: sumCashBooks([...cashBooks.values()]),
    },
    kebeles: kebeles.sort(byName),
    officers: officers.sort(byName),
    changedMonths: await loadChangedMonths(db, schemeId, span),
  };
}
