import { LIMITS, tidyText } from '@cbhi/domain';
import { schemeNameKey, type KebeleRow } from '../reference';
import { readGrid } from './grids';

export interface KebeleFile {
  rows: (KebeleRow & { line: number })[];
  skipped: { line: number; reason: string }[];
}

const FIELDS = ['code', 'name', 'woreda', 'zone', 'region'] as const;
type Field = (typeof FIELDS)[number];

/** Without case, spaces or punctuation. */
const HEADINGS: Record<Field, string[]> = {
  code: ['code', 'kebelecode'],
  name: ['name', 'kebelename', 'kebele'],
  woreda: ['woreda', 'woredaname', 'wereda'],
  zone: ['zone', 'zonename'],
  region: ['region', 'regionname'],
};

/** What a spreadsheet leaves of a long number, and of a lookup that failed. */
const ROUNDED_NUMBER = /^\d([.,]\d+)?E\+\d+$/i;
const FORMULA_ERROR = /^#(N\/A|[A-Z/0]+[!?]|ERROR.*)$/;

function cleanCell(cell = ''): string {
  return tidyText(cell.replace(/\p{Cf}/gu, '').normalize('NFC')) ?? '';
}

/** The columns under the field's best heading. */
function columnsOf(row: string[], field: Field): number[] {
  const headings = row.map((cell) => cell.toLowerCase().replace(/[^\p{L}\d]/gu, ''));
  const best = HEADINGS[field].find((heading) => headings.includes(heading));
  return headings.flatMap((heading, column) => (heading === best ? [column] : []));
}

function isHeader(row: string[]): boolean {
  return FIELDS.every((field) => columnsOf(row, field).length > 0);
}

function readerFor(header: string[]): (cells: string[]) => KebeleRow {
  const columns = FIELDS.map((field) => {
    const [column = 0, second] = columnsOf(header, field);
    if (second) throw new Error(`Two columns are headed "${field}". Rename one of them.`);
    return [field, column] as const;
  });
  return (cells) =>
    Object.fromEntries(
      columns.map(([field, column]) => [field, cleanCell(cells[column])]),
    ) as KebeleRow;
}

function faultOf(row: KebeleRow): string | undefined {
  const missing = FIELDS.filter((field) => !row[field] || FORMULA_ERROR.test(row[field]));
  if (missing.length > 0) return `no ${missing.join(', ')}`;
  const long = FIELDS.find((field) => row[field].length > LIMITS.shortText);
  if (long) return `the ${long} has more than ${LIMITS.shortText} characters`;
  const unprintable = FIELDS.find((field) => /\p{Cc}/u.test(row[field]));
  if (unprintable) return `the ${unprintable} has a control character`;
  if (ROUNDED_NUMBER.test(row.code)) {
    return `the code was rounded to ${row.code}; format that column as text`;
  }
  return undefined;
}

function repeatFault(row: KebeleRow, first?: KebeleFile['rows'][number]): string | undefined {
  if (!first) return undefined;
  const same = first.name === row.name && schemeNameKey(first) === schemeNameKey(row);
  return same ? `it repeats line ${first.line}` : `line ${first.line} has the same code`;
}

export async function readKebeleFile(file: string): Promise<KebeleFile> {
  const grid = (await readGrid(file, isHeader)) ?? [];
  const headerAt = grid.findIndex(isHeader);
  const header = grid[headerAt];
  if (!header) {
    throw new Error(
      `${file} must be a .csv (UTF-8) or .xlsx file with the headings ${FIELDS.join(', ')}.`,
    );
  }
  const readRow = readerFor(header);
  const headings = readRow(header);

  const byCode = new Map<string, KebeleFile['rows'][number]>();
  const skipped: KebeleFile['skipped'] = [];
  for (const [index, cells] of grid.entries()) {
    if (index <= headerAt || !cells.some(cleanCell)) continue;
    const row = { ...readRow(cells), line: index + 1 };
    // Lists pasted together, or laid out for printing, repeat their header.
    if (FIELDS.every((field) => row[field] === headings[field])) continue;
    const reason = cells.slice(header.length).some(cleanCell)
      ? 'it has more cells than the header; put quotes around a name with a comma'
      : (faultOf(row) ?? repeatFault(row, byCode.get(row.code)));
    if (reason) skipped.push({ line: row.line, reason });
    else byCode.set(row.code, row);
  }
  return { rows: [...byCode.values()], skipped };
}
