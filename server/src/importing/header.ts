import type { Grid } from './grids';

/**
 * The headings that each field may have, best first. Messages use the first. Case, spaces,
 * punctuation and a hint in brackets do not count.
 */
export interface Layout<Field extends string> {
  headings: Record<Field, readonly [string, ...string[]]>;
  required: readonly NoInfer<Field>[];
}

export interface Header<Field extends string> {
  grid: Grid;
  line: number;
  cells: string[];
  columns: Map<Field, number>;
}

export function wordKey(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\d]/gu, '');
}

/** The columns under the best of these headings. */
function columnsUnder(cells: string[], headings: readonly string[]): number[] {
  const keys = cells.map((cell) =>
    wordKey(cell.normalize('NFKC').replace(/(?<=\S)\s*\(.*\)/s, '')),
  );
  const best = headings.map(wordKey).find((heading) => keys.includes(heading));
  return keys.flatMap((key, column) => (key === best ? [column] : []));
}

function columnsOf<Field extends string>(
  cells: string[],
  { headings }: Layout<Field>,
): Map<Field, number> {
  const columns = new Map<Field, number>();
  for (const field of Object.keys(headings) as Field[]) {
    const [column, second] = columnsUnder(cells, headings[field]);
    if (second) throw new Error(`two columns are headed "${headings[field][0]}". Rename one`);
    if (column !== undefined) columns.set(field, column);
  }
  return columns;
}

/** The first row that has every required heading. Failing that, the error says what the nearest lacks. */
export function findHeader<Field extends string>(
  grids: Grid[],
  layout: Layout<Field>,
): Header<Field> {
  const required = layout.required.map((field) => layout.headings[field]);
  const rows = grids.flatMap((grid) =>
    grid.top.map((cells, index) => {
      const missing = required.filter((headings) => columnsUnder(cells, headings).length === 0);
      return { grid, line: index + 1, cells, missing };
    }),
  );
  const [nearest] = rows.sort((a, b) => a.missing.length - b.missing.length);
  const wanted = `the headings ${required.map(([name]) => name).join(', ')}`;
  if (!nearest || nearest.missing.length === required.length) {
    throw new Error(`it must be a .csv (UTF-8) or .xlsx file with ${wanted}`);
  }
  if (nearest.missing.length > 0) {
    const missing = nearest.missing.map(([name]) => `"${name}"`).join(' or ');
    throw new Error(`line ${nearest.line} has no column headed ${missing}. It needs ${wanted}`);
  }
  const lists = new Set(rows.filter((row) => row.missing.length === 0).map((row) => row.grid.name));
  if (lists.size > 1) {
    throw new Error(
      `several sheets hold a list (${[...lists].join(', ')}). Save each as its own file`,
    );
  }
  return { ...nearest, columns: columnsOf(nearest.cells, layout) };
}
