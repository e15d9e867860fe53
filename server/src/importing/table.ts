import { LIMITS, tidyText } from '@cbhi/domain';
import { readGrids } from './grids';
import { findHeader, type Header, type Layout } from './header';

export interface TableRow<Field extends string> {
  /** Its number in a spreadsheet. */
  line: number;
  /** Blank where the file has no such column. */
  cells: Record<Field, string>;
  /** Why no cell of the row can be trusted. */
  fault?: string;
}

/** A row that was left out, and why, in words for the operator. */
export interface Skip {
  line: number;
  reason: string;
}

/** What a spreadsheet leaves of a long number, and of a lookup that failed. */
const ROUNDED_NUMBER = /^\d([.,]\d+)?E\+\d+$/i;
const FORMULA_ERROR = /^#(N\/A|[A-Z/0]+[!?]|ERROR.*)$/;
/** A line break in a cell, among as many delimiters as a whole row has. */
const SWALLOWED_ROW = /^(?=[^\r\n]*[\r\n])([^,;\t|]*[,;\t|]){4}/;

function cleanCell(cell = ''): string {
  return cell && (tidyText(cell.replace(/\p{Cf}/gu, '').normalize('NFC')) ?? '');
}

export function isBlank(cell: string): boolean {
  return cell === '' || FORMULA_ERROR.test(cell);
}

/** Why a cell cannot be stored as a name or an id. */
export function textFault(name: string, cell: string): string | undefined {
  if (cell.length > LIMITS.shortText) {
    return `the ${name} has more than ${LIMITS.shortText} characters`;
  }
  if (/\p{Cc}/u.test(cell)) return `the ${name} has a control character`;
  if (ROUNDED_NUMBER.test(cell)) {
    return `the ${name} was rounded to ${cell}; format that column as text`;
  }
  return undefined;
}

function rowsUnder<Field extends string>(
  header: Header<Field>,
  fields: Field[],
): TableRow<Field>[] {
  const cellsOf = (raw: string[], line: number): Record<Field, string> => {
    const cells = {} as Record<Field, string>;
    for (const field of fields) {
      const cell = raw[header.columns.get(field) ?? raw.length] ?? '';
      if (SWALLOWED_ROW.test(cell)) {
        throw new Error(`a quote on line ${line} is not closed, and takes in the lines after it`);
      }
      cells[field] = cleanCell(cell);
    }
    return cells;
  };
  const headings = cellsOf(header.cells, header.line);
  const rows: TableRow<Field>[] = [];
  header.grid.forEachRow((raw, line) => {
    if (line <= header.line || !raw.some(cleanCell)) return;
    const cells = cellsOf(raw, line);
    // Lists pasted together, or laid out for printing, repeat their header.
    if (fields.every((field) => cells[field] === headings[field])) return;
    const fault = raw.slice(header.cells.length).some(cleanCell)
      ? 'it has more cells than the header; put quotes around a name with a comma'
      : undefined;
    rows.push({ line, cells, fault });
  });
  return rows;
}

/** The rows of the one list in a CSV or XLSX file, and which of the layout's columns it has. */
export async function readTable<Field extends string>(
  file: string,
  layout: Layout<Field>,
): Promise<{ rows: TableRow<Field>[]; present: Set<Field> }> {
  try {
    const header = findHeader(await readGrids(file), layout);
    return {
      rows: rowsUnder(header, Object.keys(layout.headings) as Field[]),
      present: new Set(header.columns.keys()),
    };
  } catch (cause) {
    const { code, message } = cause as NodeJS.ErrnoException;
    const reason = code === 'ENOENT' ? 'there is no such file' : message;
    throw new Error(`Cannot read ${file}: ${reason}.`, { cause });
  }
}
