import { readFile, stat } from 'node:fs/promises';
import { extname } from 'node:path';
import { parse } from 'csv-parse/sync';
import readXlsxFile, { readSheetNames } from 'read-excel-file/node';

/** Rows of cells, blank rows included, so that a row's place is its number in a spreadsheet. */
export type Grid = string[][];
export type HeaderTest = (row: string[]) => boolean;

const MAX_FILE_MB = 50;
/** Room for titles and notes above the header. */
const HEADER_WITHIN_ROWS = 50;
/** A spreadsheet picks one of these by the computer's language. */
const DELIMITERS = [',', ';', '\t', '|'];
const CSV = {
  bom: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
};

function readCsv(bytes: Buffer, isHeader: HeaderTest): Grid | undefined {
  const delimiter = DELIMITERS.find((delimiter) => {
    const top = { ...CSV, delimiter, to: HEADER_WITHIN_ROWS, skip_records_with_error: true };
    return parse(bytes, top).some(isHeader);
  });
  if (!delimiter) return undefined;
  const grid = parse(bytes, { ...CSV, delimiter });
  const garbled = grid.findIndex((row) => row.some((cell) => cell.includes('\uFFFD')));
  if (garbled >= 0) {
    throw new Error(`line ${garbled + 1} is not UTF-8 text. Save it as "CSV UTF-8" or as XLSX`);
  }
  return grid;
}

async function readWorkbook(bytes: Buffer, isHeader: HeaderTest): Promise<Grid | undefined> {
  const tables = new Map<string, Grid>();
  for (const sheet of await readSheetNames(bytes)) {
    const rows = await readXlsxFile(bytes, { sheet });
    const grid = rows.map((row) => row.map((cell) => String(cell ?? '')));
    if (grid.slice(0, HEADER_WITHIN_ROWS).some(isHeader)) tables.set(sheet, grid);
  }
  if (tables.size > 1) {
    const names = [...tables.keys()].join(', ');
    throw new Error(`several sheets hold a list (${names}). Save each as its own file`);
  }
  return [...tables.values()][0];
}

/** The file's one table that has such a header, if any. */
export async function readGrid(file: string, isHeader: HeaderTest): Promise<Grid | undefined> {
  try {
    if ((await stat(file)).size > MAX_FILE_MB * 1e6) {
      throw new Error(`it is larger than ${MAX_FILE_MB} MB. Split it`);
    }
    const read = extname(file).toLowerCase() === '.xlsx' ? readWorkbook : readCsv;
    return await read(await readFile(file), isHeader);
  } catch (cause) {
    const { code, message } = cause as NodeJS.ErrnoException;
    const reason = code === 'ENOENT' ? 'there is no such file' : message;
    throw new Error(`Cannot read ${file}: ${reason}.`, { cause });
  }
}
