import { readFile, stat } from 'node:fs/promises';
import { extname } from 'node:path';
import { parse } from 'csv-parse/sync';
import type { Sheet } from 'read-excel-file/node';
import { readWorkbook } from './workbook';

/** One way to read a file as rows of cells: a workbook's sheet, or text split at one delimiter. */
export interface Grid {
  name: string;
  /** The rows among which a header is looked for. */
  top: string[][];
  /** Blank rows are included, so that `line` is the row's number in a spreadsheet. */
  forEachRow(visit: (cells: string[], line: number) => void): void;
}

const MAX_FILE_MB = 100;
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

/** A date cell gives the digits that were typed into it, whichever calendar they were meant in. */
function textOf(cell: unknown): string {
  return cell instanceof Date ? (cell.toJSON()?.slice(0, 10) ?? '#VALUE!') : String(cell ?? '');
}

function sheetGrid({ sheet, data }: Sheet): Grid {
  return {
    name: sheet,
    top: data.slice(0, HEADER_WITHIN_ROWS).map((row) => row.map(textOf)),
    forEachRow: (visit) => data.forEach((row, index) => visit(row.map(textOf), index + 1)),
  };
}

export async function readGrids(file: string): Promise<Grid[]> {
  if ((await stat(file)).size > MAX_FILE_MB * 1e6) {
    throw new Error(`it is larger than ${MAX_FILE_MB} MB. Split it`);
  }
  if (extname(file).toLowerCase() === '.xlsx') return (await readWorkbook(file)).map(sheetGrid);
  const bytes = await readFile(file);
  return DELIMITERS.map((delimiter) => textGrid(bytes, delimiter));
}
