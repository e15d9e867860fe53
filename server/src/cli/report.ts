import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { enrolledOf, findById, peopleOf, reportScopeSchema, type ReportScope } from '@cbhi/domain';
import type { Command } from 'commander';
import type { Database } from '../db';
import { reportWorkbook } from '../exporting';
import { loadPeriods } from '../reference';
import { readReport } from '../reports';
import { kebeleByCode } from './places';
import { print, typedPath, withDatabase, type Shell } from './shell';

async function writeReport(
  shell: Shell,
  db: Database,
  { code, scope, file }: { code: string; scope: ReportScope; file: string },
): Promise<void> {
  if (!/\.xlsx$/i.test(file)) throw new Error("The file's name must end in .xlsx.");
  if (existsSync(file)) throw new Error(`${file} already exists. Choose a new name.`);
  const { schemeId } = await kebeleByCode(db, code);
  const periods = await loadPeriods(db, { schemeId, role: 'supervisor' });
  if (scope.period && !findById(periods, scope.period))
    throw new Error(`That woreda has no period "${scope.period}". See "cbhi periods".`);
  const now = Date.now();
  const report = await readReport(db, schemeId, scope, now);
  await writeFile(file, await reportWorkbook(report, now), { flag: 'wx', mode: 0o600 });
  const { woreda, from, to, total, changedMonths } = report;
  print(
    shell,
    `${woreda}, ${from} to ${to}: ${enrolledOf(total)} households, ${peopleOf(total)} people.`,
    ...changedMonths.map(({ month }) => `Late work has changed Ethiopian month ${month}.`),
    `Wrote ${file}`,
  );
}

export function addReportCommand(program: Command, shell: Shell): void {
  program
    .command('report')
    .description('write the report for a period, a month or a range of days as XLSX')
    .argument('<file>', 'a new .xlsx file')
    .requiredOption('--woreda <code>', 'the code of any kebele of the woreda')
    .option('--period <id>', 'an id from "cbhi periods"')
    .option('--month <month>', 'an Ethiopian month, such as 2019-05 for Tir 2019')
    .option('--from <date>', 'the first day, Gregorian, such as 2027-01-09')
    .option('--to <date>', 'the last day')
    .action((path: string, options: { woreda: string }, command: Command) => {
      const scope = reportScopeSchema.safeParse(options);
      const [wrong] = scope.error?.issues[0]?.path ?? [];
      if (!scope.success) {
        const problem = wrong ? `--${String(wrong)} is not valid` : scope.error.issues[0]?.message;
        return command.error(`error: ${problem}.`);
      }
      const order = { code: options.woreda, scope: scope.data, file: typedPath(shell, path) };
      return withDatabase(shell, (db) => writeReport(shell, db, order));
    });
}
