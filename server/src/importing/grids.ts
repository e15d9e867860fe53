import { readFile, stat } from 'node:fs/promises';
import { extname } from 'node:path';
import { parse } from 'csv-parse/sync';
import readXlsxFile, { readSheetNames } from 'read-excel-file/node';

/** One way to read a file as rows of cells: a workbook's sheet, or text split at one delimiter. */
export interface Grid {
  name: string;
  /** The rows among which a header is looked for. */
  top: string[][];
  /** Blank rows are included, so that `line` is the row's number in a spreadsheet. */
  forEachRow(visit: (cells: string[], line: number) => void): void;
}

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

function textGrid(bytes: Buffer, delimiter: string): Grid {
  return {
    name: delimiter,
    top: parse(bytes, { ...CSV, delimiter, to: HEADER_WITHIN_ROWS, skip_records_with_error: true }),
    forEachRow(visit) {
      let line = 0;
      // The parser keeps no row for which this returns nothing.
      const take = (cells: string[]): undefined => {
        line++;
        if (cells.some((cell) => cell.includes('\uFFFD'))) {
          throw new Error(`line ${line} is not UTF-8 text. Save it as "CSV UTF-8" or as XLSX`);
        }
        visit(cells, line);
      };
      parse(bytes, { ...CSV, delimiter, on_record: take });
    },
  };
}

async function sheetGrid(bytes: Buffer, sheet: string): Promise<Grid> {
  const rows = (await readXlsxFile(bytes, { sheet })).map((row) =>
    row.map((cell) => String(cell ?? '')),
  );
  return {
    name: sheet,
    top: rows.slice(0, HEADER_WITHIN_ROWS),
    forEachRow: (visit) => rows.forEach((cells, index) => visit(cells, index + 1)),
  };
}

export async function readGrids(file: string): Promise<Grid[]> {
  if ((await stat(file)).size > MAX_FILE_MB * 1e6) {
    throw new Error(`it is larger than ${MAX_FILE_MB} MB. Split it`);
  }
  const bytes = await readFile(file);
  if (extname(file).toLowerCase() !== '.xlsx') {
    return DELIMITERS.map((delimiter) => textGrid(bytes, delimiter));
  }
  const sheets = await readSheetNames(bytes).catch((cause: unknown) => {
    throw new Error('it is not a whole workbook. Save it again as XLSX, with no password', {
      cause,
    });
  });
  return Promise.all(sheets.map((sheet) => sheetGrid(bytes, sheet)));
}
