import { formatMoney, type Band, type Period } from '@cbhi/domain';
import type { Command } from 'commander';
import type { Database } from '../db';
import { exportPeriod } from '../exporting';
import { loadPeriods } from '../reference';
import { kebeleByCode, periodById, woredaName } from './places';
import { print, printTable, typedPath, withDatabase, type Shell } from './shell';

function tariffOf(period: Period): string {
  const amountsOf = (terms: Band): string =>
    `${formatMoney(terms.premiumPerHousehold)} + ${formatMoney(terms.premiumPerExtraMember)}`;
  const extra =
    period.extraRule === 'core_family'
      ? 'outside the core family'
      : `past ${period.includedMembers}`;
  return [
    `${formatMoney(period.premiumPerExtraMember)} for each person ${extra}`,
    ...(period.registrationFee > 0 ? [`fee ${formatMoney(period.registrationFee)}`] : []),
    ...period.bands.map((band) => `${band.name} ${amountsOf(band)}`),
  ].join('; ');
}

function periodRow(period: Period, woreda: string): string[] {
  return [
    period.id,
    period.status,
    `${period.windowStart} to ${period.windowEnd}`,
    `${period.coverageStart} to ${period.coverageEnd}`,
    formatMoney(period.premiumPerHousehold),
    woreda,
    tariffOf(period),
  ];
}

async function listPeriods(shell: Shell, db: Database, code?: string): Promise<void> {
  const only = code ? (await kebeleByCode(db, code)).schemeId : undefined;
  const schemes = await db
    .selectFrom('schemes')
    .selectAll()
    .where('id', 'in', only ? [only] : db.selectFrom('periodVersions').select('schemeId'))
    .orderBy('nameKey')
    .execute();
  const rows: string[][] = [];
  for (const scheme of schemes) {
    const periods = await loadPeriods(db, { schemeId: scheme.id, role: 'supervisor' });
    rows.push(...periods.map((period) => periodRow(period, woredaName(scheme))));
  }
  if (rows.length === 0) return print(shell, 'No periods yet. A supervisor opens one in the app.');
  printTable(
    shell,
    ['PERIOD', 'STATUS', 'WINDOW', 'COVERAGE', 'PREMIUM', 'WOREDA', 'TARIFF'],
    rows,
  );
}

async function exportTo(
  shell: Shell,
  db: Database,
  periodId: string,
  folder: string,
): Promise<void> {
  const period = await periodById(db, periodId);
  for (const { file, rows } of await exportPeriod(db, period, folder, Date.now())) {
    print(shell, `Wrote ${rows} rows to ${file}`);
  }
}

export function addPeriodCommands(program: Command, shell: Shell): void {
  program
    .command('periods')
    .description('list enrollment periods and their ids')
    .option('--kebele <code>', "only those of this kebele's woreda")
    .action(({ kebele }: { kebele?: string }) =>
      withDatabase(shell, (db) => listPeriods(shell, db, kebele)),
    );

  program
    .command('export')
    .description("write a period's members, memberships, payments and refunds as CSV")
    .argument('<period>', 'an id from "cbhi periods"')
    .argument('<folder>', 'where the files go')
    .action((periodId: string, folder: string) =>
      withDatabase(shell, (db) => exportTo(shell, db, periodId, typedPath(shell, folder))),
    );
}
