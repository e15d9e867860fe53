import {
  addisDay,
  addisDayOf,
  addisTime,
  enrolledOf,
  peopleOf,
  percentOf,
  toCalendar,
  type CashTotals,
  type IsoDate,
  type Report,
  type ReportFigures,
  type ReportTargets,
} from '@cbhi/domain';
import writeXlsxFile, { type Cell, type Row } from 'write-excel-file/node';

type Columns<Line> = Record<string, (line: Line) => Cell>;

/** A text cell is never run as a formula, and with this format it stays text when it is edited. */
const text = (value: string): Cell => ({ value, type: String, format: '@' });
const heading = (value: string): Cell => ({ value, fontWeight: 'bold', wrap: true });
const birr = (santim: number): Cell => ({ value: santim / 100, type: Number, format: '#,##0.00' });

const FIGURES: Columns<ReportFigures> = {
  'Households enrolled': enrolledOf,
  'New, paying': (line) => line.newPaying,
  'New, indigent': (line) => line.newIndigent,
  'Renewed, paying': (line) => line.renewedPaying,
  'Renewed, indigent': (line) => line.renewedIndigent,
  'Headed by a man': (line) => line.maleHeads,
  'Headed by a woman': (line) => line.femaleHeads,
  'Arrived after the window': (line) => line.late,
  'People covered': peopleOf,
  'Core, male': (line) => line.coreMale,
  'Core, female': (line) => line.coreFemale,
  'Extra, male': (line) => line.extraMale,
  'Extra, female': (line) => line.extraFemale,
  'Paid in cash': (line) => birr(line.cash),
  'Paid at the bank': (line) => birr(line.bank),
  Refunded: (line) => birr(line.refunded),
  Voided: (line) => birr(line.voided),
  Contributions: (line) => birr(line.contributions),
  'Extra-member charges': (line) => birr(line.extraCharges),
  'Registration fees': (line) => birr(line.fees),
  'Subsidy to claim': (line) => birr(line.subsidy),
  'Enrolled to date': (line) => line.enrolledToDate,
  'Renewed to date': (line) => line.renewedToDate,
  'Part-paid to date': (line) => line.partPaid,
  'Outstanding to date': (line) => birr(line.outstanding),
  'Owed back to date': (line) => birr(line.owedBack),
};

const TARGETS: Columns<ReportFigures & ReportTargets> = {
  'Eligible households': (line) => line.eligible,
  'Enrolled, % of eligible': (line) => percentOf(line.enrolledToDate, line.eligible),
  "Last year's households": (line) => line.lastYear,
  "Renewed, % of last year's": (line) => percentOf(line.renewedToDate, line.lastYear),
};

const CASH_BOOK: Columns<{ cashBook: CashTotals }> = {
  'Cash book: received': ({ cashBook }) => birr(cashBook.received),
  'Cash book: refunded': ({ cashBook }) => birr(cashBook.refunded),
  'Cash book: handed over': ({ cashBook }) => birr(cashBook.handedOver),
  'Cash book: in hand at the end': ({ cashBook }) => birr(cashBook.inHand),
};

function inBothCalendars(day: IsoDate): string {
  const { year, month, day: date } = toCalendar(day, 'ethiopian');
  return `${day} (${date}/${month}/${year} E.C.)`;
}

function woredaRows(report: Report, now: number): Row[] {
  const { woreda, from, to, period, total, changedMonths } = report;
  const window = period && [period.windowStart, period.windowEnd].map(inBothCalendars).join(' to ');
  const facts: [string, string][] = [
    ['Woreda', woreda],
    ['From', inBothCalendars(from)],
    ['To', inBothCalendars(to)],
    ['Period, by its window', window ?? 'None'],
    ['Made', `${inBothCalendars(addisDay(now))} ${addisTime(now)}`],
    ...changedMonths.map(({ month, changedAt }): [string, string] => [
      `Late work changed month ${month} E.C.`,
      `Last on ${inBothCalendars(addisDayOf(changedAt))}`,
    ]),
  ];
  const figures = Object.entries({ ...FIGURES, ...TARGETS, ...CASH_BOOK });
  return [
    ...facts.map(([name, value]) => [heading(name), text(value)]),
    [],
    ...figures.map(([name, cellOf]) => [heading(name), cellOf(total)]),
  ];
}

function table<Line extends { name: string; code: string }>(
  sheet: string,
  [nameTitle, codeTitle]: [string, string],
  columns: Columns<NoInfer<Line>>,
  lines: Line[],
) {
  const cells = Object.values(columns);
  return {
    sheet,
    data: [
      [nameTitle, codeTitle, ...Object.keys(columns)].map(heading),
      ...lines.map((line) => [text(line.name), text(line.code), ...cells.map((of) => of(line))]),
    ],
    columns: [{ width: 24 }, { width: 18 }, ...cells.map(() => ({ width: 15 }))],
    stickyRowsCount: 1,
    stickyColumnsCount: 1,
  };
}

/** A sheet for the woreda, one by kebele and one by officer. */
export function reportWorkbook(report: Report, now: number): Promise<Buffer> {
  const total = { ...report.total, name: 'Total', code: '' };
  return writeXlsxFile([
    { sheet: 'Woreda', data: woredaRows(report, now), columns: [{ width: 40 }, { width: 60 }] },
    table('Kebeles', ['Kebele', 'Code'], { ...FIGURES, ...TARGETS }, [...report.kebeles, total]),
    table('Officers', ['Officer', 'Username'], { ...FIGURES, ...CASH_BOOK }, [
      ...report.officers,
      total,
    ]),
  ]).toBuffer();
}
