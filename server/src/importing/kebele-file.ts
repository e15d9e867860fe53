import { LIMITS, tidyText } from '@cbhi/domain';
import { schemeNameKey, type KebeleRow } from '../reference';
import { readGrids } from './grids';
import { columnOf, FIELDS, findHeader, type Header } from './header';

type NumberedRow = KebeleRow & { line: number };

export interface KebeleFile {
  /** No two have the same code. */
  rows: NumberedRow[];
  skipped: { line: number; reason: string }[];
}

/** What a spreadsheet leaves of a long number, and of a lookup that failed. */
const ROUNDED_NUMBER = /^\d([.,]\d+)?E\+\d+$/i;
const FORMULA_ERROR = /^#(N\/A|[A-Z/0]+[!?]|ERROR.*)$/;
/** A line break in a cell, among as many delimiters as a whole row has. */
const SWALLOWED_ROW = /^(?=[^\r\n]*[\r\n])([^,;\t|]*[,;\t|]){4}/;

function cleanCell(cell = ''): string {
  return tidyText(cell.replace(/\p{Cf}/gu, '').normalize('NFC')) ?? '';
}

function readerFor(header: Header): (cells: string[], line: number) => NumberedRow {
  const columns = FIELDS.map((field) => columnOf(header, field));
  return (cells, line) => {
    if (columns.some((column) => SWALLOWED_ROW.test(cells[column] ?? ''))) {
      throw new Error(`a quote on line ${line} is not closed, and takes in the lines after it`);
    }
    const [code = '', name = '', woreda = '', zone = '', region = ''] = columns.map((column) =>
      cleanCell(cells[column]),
    );
    return { code, name, woreda, zone, region, line };
  };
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

function repeatFault(row: KebeleRow, first?: NumberedRow): string | undefined {
  if (!first) return undefined;
  const same = first.name === row.name && schemeNameKey(first) === schemeNameKey(row);
  return same ? `it repeats line ${first.line}` : `line ${first.line} has the same code`;
}

function readRowsUnder(header: Header): KebeleFile {
  const readRow = readerFor(header);
  const headings = readRow(header.cells, header.line);
  const byCode = new Map<string, NumberedRow>();
  const skipped: KebeleFile['skipped'] = [];
  header.grid.forEachRow((cells, line) => {
    if (line <= header.line || !cells.some(cleanCell)) return;
    const row = readRow(cells, line);
    // Lists pasted together, or laid out for printing, repeat their header.
    if (FIELDS.every((field) => row[field] === headings[field])) return;
    const reason = cells.slice(header.cells.length).some(cleanCell)
      ? 'it has more cells than the header; put quotes around a name with a comma'
      : (faultOf(row) ?? repeatFault(row, byCode.get(row.code)));
    if (reason) skipped.push({ line, reason });
    else byCode.set(row.code, row);
  });
  return { rows: [...byCode.values()], skipped };
}

export async function readKebeleFile(file: string): Promise<KebeleFile> {
  try {
    return readRowsUnder(findHeader(await readGrids(file)));
  } catch (cause) {
    const { code, message } = cause as NodeJS.ErrnoException;
    const reason = code === 'ENOENT' ? 'there is no such file' : message;
    throw new Error(`Cannot read ${file}: ${reason}.`, { cause });
  }
}
