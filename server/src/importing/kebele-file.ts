import { schemeNameKey, type KebeleRow } from '../reference';
import type { Layout } from './header';
import { isBlank, readTable, textFault, type Skip } from './table';

type NumberedRow = KebeleRow & { line: number };

export interface KebeleFile {
  /** No two have the same code. */
  rows: NumberedRow[];
  skipped: Skip[];
}

const FIELDS = ['code', 'name', 'woreda', 'zone', 'region'] as const;

const LAYOUT: Layout<keyof KebeleRow> = {
  headings: {
    code: ['code', 'kebele code'],
    name: ['name', 'kebele name', 'kebele'],
    woreda: ['woreda', 'woreda name', 'wereda'],
    zone: ['zone', 'zone name'],
    region: ['region', 'region name'],
  },
  required: FIELDS,
};

function faultOf(row: KebeleRow): string | undefined {
  const missing = FIELDS.filter((field) => isBlank(row[field]));
  if (missing.length > 0) return `no ${missing.join(', ')}`;
  return FIELDS.map((field) => textFault(field, row[field])).find(Boolean);
}

function repeatFault(row: KebeleRow, first?: NumberedRow): string | undefined {
  if (!first) return undefined;
  const same = first.name === row.name && schemeNameKey(first) === schemeNameKey(row);
  return same ? `it repeats line ${first.line}` : `line ${first.line} has the same code`;
}

export async function readKebeleFile(file: string): Promise<KebeleFile> {
  const byCode = new Map<string, NumberedRow>();
  const skipped: Skip[] = [];
  for (const { line, cells, fault } of (await readTable(file, LAYOUT)).rows) {
    const reason = fault ?? faultOf(cells) ?? repeatFault(cells, byCode.get(cells.code));
    if (reason) skipped.push({ line, reason });
    else byCode.set(cells.code, { ...cells, line });
  }
  return { rows: [...byCode.values()], skipped };
}
