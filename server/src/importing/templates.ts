import { writeFile } from 'node:fs/promises';
import { extname } from 'node:path';
import { stringify } from 'csv-stringify/sync';
import writeXlsxFile from 'write-excel-file/node';

/** The import ignores the hints in brackets. */
export const TEMPLATES = {
  households: [
    'Household ID (on every row)',
    'Full Name',
    'Sex (M/F)',
    'Date of Birth (year-month-day or year)',
    'Relationship (head/spouse/child/parent/other)',
    'Kebele',
    'Village',
    'Membership Type (paying/indigent/lapsed)',
    'Phone',
    'Disabled (yes/no)',
  ],
  indigent: ['Reference', "Head's Name", 'Kebele', 'Village'],
};

/** Rows that are set to text beforehand, or a spreadsheet would rewrite ids, phones and dates. */
const TEXT_ROWS = 5000;
const COLUMN_WIDTH = 26;

function workbookOf(headings: string[]): Promise<Buffer> {
  const blankRow = headings.map(() => ({ type: String, format: '@' }));
  return writeXlsxFile(
    [
      headings.map((value) => ({ value, fontWeight: 'bold' as const, wrap: true })),
      ...Array.from({ length: TEXT_ROWS }, () => blankRow),
    ],
    { columns: headings.map(() => ({ width: COLUMN_WIDTH })), stickyRowsCount: 1 },
  ).toBuffer();
}

/** Never over an existing file, which may be a template that someone has filled in. */
export async function writeTemplate(kind: keyof typeof TEMPLATES, file: string): Promise<void> {
  const extension = extname(file).toLowerCase();
  if (extension !== '.xlsx' && extension !== '.csv') {
    throw new Error("The template's name must end in .xlsx or .csv.");
  }
  const headings = TEMPLATES[kind];
  const content =
    extension === '.csv' ? stringify([headings], { bom: true }) : await workbookOf(headings);
  await writeFile(file, content, { flag: 'wx' }).catch((cause: NodeJS.ErrnoException) => {
    throw cause.code === 'EEXIST' ? new Error(`${file} already exists.`, { cause }) : cause;
  });
}
