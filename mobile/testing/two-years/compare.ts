import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { accountOf, coverOf, enrolledOf, headOf, sumOf } from '@cbhi/domain';
import type { CashTotals, Household, IsoDate, ReportScope } from '@cbhi/domain';
import { parse } from 'csv-parse/sync';
import { readSheet } from 'read-excel-file/node';
import { expect } from 'vitest';
import { countedOf } from '../../services/database/householdView';
import { readCashTotals } from '../cash';
import { find } from '../field';
import type { Office } from './office';
import { ownName, type Officer } from './officer';
import type { Figures, Page } from './sheet';

const COUNT_HEADINGS = {
  newPaying: 'New, paying',
  newIndigent: 'New, indigent',
  renewedPaying: 'Renewed, paying',
  renewedIndigent: 'Renewed, indigent',
  partPaid: 'Part-paid to date',
  late: 'Arrived after the window',
  lastYear: "Last year's households",
  maleHeads: 'Headed by a man',
  femaleHeads: 'Headed by a woman',
  coreMale: 'Core, male',
  coreFemale: 'Core, female',
  extraMale: 'Extra, male',
  extraFemale: 'Extra, female',
};
const BIRR_HEADINGS = {
  cash: 'Paid in cash',
  bank: 'Paid at the bank',
  refunded: 'Refunded',
  voided: 'Voided',
  contributions: 'Contributions',
  extraCharges: 'Extra-member charges',
  fees: 'Registration fees',
  subsidy: 'Subsidy to claim',
  outstanding: 'Outstanding to date',
  owedBack: 'Owed back to date',
};

type Row = Record<string, string>;
interface Bundle {
  entry?: { resource: { resourceType: string; name?: { text: string }[] } }[];
}

const listed = (names: string): string[] => names.split(' ').filter(Boolean).sort();
const withoutZeros = (pairs: [string, unknown][]): object =>
  Object.fromEntries(pairs.filter(([, value]) => value !== 0));
const inBirr = (book: CashTotals | undefined): number[] | undefined =>
  book && [book.received, book.refunded, book.handedOver, book.inHand].map((one) => one / 100);

async function comparePhone({ username, phone }: Officer, page: Page, today: IsoDate) {
  const households = (await find(phone)).map(countedOf);
  for (const [day, names] of Object.entries(page.covered)) {
    const covered = households.flatMap((household) => {
      const covers = coverOf(household, day, today);
      return household.members.filter(({ id }) => covers.get(id)?.state === 'covered');
    });
    const found = covered.map(({ fullName }) => ownName(fullName)).sort();
    expect.soft(found, `${today}: ${username}'s phone, for ${day}`).toEqual(listed(names));
  }
  for (const figure of ['outstanding', 'owedBack'] as const) {
    const byHead = households.map((household): [string, number] => [
      ownName(headOf(household)?.fullName),
      sumOf(household.memberships, (one) => accountOf(household, one)[figure]) / 100,
    ]);
    expect.soft(withoutZeros(byHead), `${today}: ${username}'s ${figure}`).toEqual(page[figure]);
  }
  const book = inBirr(await readCashTotals(phone));
  expect.soft(book, `${today}: ${username}'s cash book`).toEqual(page.cash[username]);
}

async function compareClinic(office: Office, households: Household[], page: Page) {
  for (const [day, names] of Object.entries(page.covered)) {
    const found: string[] = [];
    for (const { householdNumber } of households) {
      const path = `/fhir/Coverage?identifier=${householdNumber}&date=${day}&_include=Coverage:beneficiary`;
      const { body } = await office.server.call<string>('GET', path, { token: office.clinicKey });
      for (const { resource } of (JSON.parse(body) as Bundle).entry ?? [])
        if (resource.resourceType === 'Patient') found.push(ownName(resource.name?.[0]?.text));
    }
    // For a past day, someone who has changed households since is found under both numbers.
    const people = day < office.today ? [...new Set(found)] : found;
    expect.soft(people.sort(), `${office.today}: FHIR, for ${day}`).toEqual(listed(names));
  }
}

async function compareReport(office: Office, scope: ReportScope, figures: Figures) {
  const option = scope.period ? `--period ${scope.period}` : `--month ${scope.month}`;
  const file = `${randomUUID()}.xlsx`;
  await office.cbhi(`report ${file} --woreda K1 ${option}`);
  const cells = Object.fromEntries(await readSheet(join(office.folder, file)));
  const total: Record<string, unknown> = (await office.supervisor.readReport(scope)).total;

  const headings = Object.entries({ ...COUNT_HEADINGS, ...BIRR_HEADINGS });
  const json = withoutZeros(
    headings.map(([name]) => [name, Number(total[name]) / (name in BIRR_HEADINGS ? 100 : 1)]),
  );
  const workbook = withoutZeros(headings.map(([name, heading]) => [name, cells[heading]]));
  const expected = withoutZeros(Object.entries(figures));
  expect.soft(json, `${office.today}: report ${option}`).toEqual(expected);
  expect.soft(workbook, `${office.today}: workbook ${option}`).toEqual(json);
}

/** Returns the period's `members.csv`. */
async function compareExport(office: Office, periodId: string, figures: Figures): Promise<Row[]> {
  const folder = randomUUID();
  await office.cbhi(`export ${periodId} ${folder}`);
  const rowsOf = (name: string): Row[] =>
    parse(readFileSync(join(office.folder, folder, `${name}.csv`)), { bom: true, columns: true });
  const sum = (rows: Row[], column: string): number => sumOf(rows, (row) => Number(row[column]));
  const [payments, memberships] = [rowsOf('payments'), rowsOf('memberships')];
  const paid = (voided: string, method: string): Row[] =>
    payments.filter((row) => row.voided === voided && row.method === method);
  const exported = {
    cash: sum(paid('false', 'cash'), 'amount'),
    bank: sum(paid('false', 'bank'), 'amount'),
    voided: sum(paid('true', 'cash'), 'amount'),
    refunded: sum(rowsOf('refunds'), 'amount'),
    outstanding: sum(memberships, 'outstanding'),
    owedBack: sum(memberships, 'owed_back'),
  };
  for (const [name, birr] of Object.entries(exported))
    expect.soft(birr, `${office.today}: exported ${name}`).toBe(figures[name] ?? 0);
  return rowsOf('members');
}

async function compareOffice(office: Office, page: Page) {
  const { supervisor, today } = office;
  const periods = (await supervisor.listPeriods()).toReversed();
  const members = new Map<unknown, Row>();
  for (const [index, { id }] of periods.entries()) {
    const figures = page.years[index] as Figures;
    await compareReport(office, { period: id }, figures);
    for (const row of await compareExport(office, id, figures)) members.set(row.member_id, row);
  }
  for (const [month, figures] of Object.entries(page.months))
    await compareReport(office, { month }, figures);

  for (const [day, names] of Object.entries(page.covered).filter(([day]) => day >= today)) {
    const found = [...members.values()]
      .filter(
        ({ covered_from = '', covered_until = '' }) => covered_from <= day && day <= covered_until,
      )
      .map(({ full_name }) => ownName(full_name));
    expect.soft(found.sort(), `${today}: export, for ${day}`).toEqual(listed(names));
  }

  const { kebeles } = await supervisor.readReport({ period: periods.at(-1)?.id });
  expect.soft(kebeles.map(enrolledOf), `${today}: by kebele`).toEqual(page.byKebele);

  const { officers } = await supervisor.readReport({ from: '2027-01-01', to: today });
  const books = await supervisor.listOfficersCash();
  for (const [username, cash] of Object.entries(page.cash)) {
    const line = officers.find(({ code }) => code === username);
    const book = books.find(({ officerId }) => officerId === line?.id);
    expect.soft(inBirr(line?.cashBook), `${today}: ${username} in the report`).toEqual(cash);
    expect.soft(inBirr(book), `${today}: ${username} in the supervisor's list`).toEqual(cash);
  }
}

/** After a sync, phones, the report, its workbook, the export and a clinic all say what the page says. */
export async function expectAgreement(
  office: Office,
  officers: [Officer, ...Officer[]],
  page: Page,
): Promise<void> {
  for (const officer of [...officers, ...officers]) await officer.sync();
  for (const officer of officers) await comparePhone(officer, page, office.today);
  await compareClinic(office, await find(officers[0].phone), page);
  await compareOffice(office, page);
}
