import { existsSync } from 'node:fs';
import { appendFile, mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { addisDay, householdRecord, type Period } from '@cbhi/domain';
import { stringify, type Options } from 'csv-stringify/sync';
import { readSnapshot, type Database } from '../db';
import { householdsInPeriod } from '../households';
import { loadHistories } from '../oversight/history';
import { listUsers } from '../users';
import { SHEETS, type Entry } from './sheets';

const CSV: Options = {
  record_delimiter: 'windows',
  escape_formulas: true,
  quoted_match: /[;\t\r\n]/,
  cast: { boolean: String },
};

type PeriodKey = Pick<Period, 'id' | 'schemeId'>;

export interface ExportedFile {
  file: string;
  rows: number;
}

async function* entryPages(db: Database, period: PeriodKey, now: number): AsyncGenerator<Entry[]> {
  const { schemeId } = period;
  const today = addisDay(now);
  const usernames = new Map(
    (await listUsers(db, schemeId)).map((user) => [user.id, user.username]),
  );
  const places = await db
    .selectFrom('kebeles')
    .selectAll()
    .where('schemeId', '=', schemeId)
    .execute();
  const kebeles = new Map(places.map((kebele) => [kebele.id, kebele]));

  for await (const page of householdsInPeriod(db, period)) {
    const historyOf = await loadHistories(db, schemeId, page);
    yield page.map((household) => {
      const memberships = household.memberships.filter(({ periodId }) => periodId === period.id);
      return {
        household: householdRecord(household, today, () => null, memberships),
        history: historyOf(household),
        kebele: kebeles.get(household.kebeleId),
        usernames,
      };
    });
  }
}

/** Writes a CSV file for each sheet, a page at a time, all from one moment of the database. */
export async function exportPeriod(
  db: Database,
  period: PeriodKey,
  folder: string,
  now: number,
): Promise<ExportedFile[]> {
  const outputs = SHEETS.map((sheet) => {
    const file = join(folder, `${sheet.name}.csv`);
    if (existsSync(file)) throw new Error(`${file} already exists. Choose a new folder.`);
    return { sheet, file, partial: `${file}.${process.pid}.partial`, rows: 0 };
  });
  await mkdir(folder, { recursive: true, mode: 0o700 });
  try {
    for (const { sheet, partial } of outputs) {
      // Without the byte order mark, Excel garbles Ge'ez.
      await writeFile(partial, stringify([sheet.header], { ...CSV, bom: true }), { mode: 0o600 });
    }
    await readSnapshot(db, async (trx) => {
      for await (const entries of entryPages(trx, period, now)) {
        for (const output of outputs) {
          const rows = entries.flatMap(output.sheet.rows);
          await appendFile(output.partial, stringify(rows, CSV));
          output.rows += rows.length;
        }
      }
    });
    for (const { partial, file } of outputs) await rename(partial, file);
  } finally {
    for (const { partial } of outputs) await rm(partial, { force: true });
  }
  return outputs.map(({ file, rows }) => ({ file, rows }));
}
