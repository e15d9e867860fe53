import type { Grid } from './grids';

export const FIELDS = ['code', 'name', 'woreda', 'zone', 'region'] as const;
type Field = (typeof FIELDS)[number];

/** Without case, spaces or punctuation. */
const HEADINGS: Record<Field, string[]> = {
  code: ['code', 'kebelecode'],
  name: ['name', 'kebelename', 'kebele'],
  woreda: ['woreda', 'woredaname', 'wereda'],
  zone: ['zone', 'zonename'],
  region: ['region', 'regionname'],
};

export interface Header {
  grid: Grid;
  line: number;
  cells: string[];
}

/** The columns under the field's best heading. */
function columnsOf(cells: string[], field: Field): number[] {
  const headings = cells.map((cell) => cell.toLowerCase().replace(/[^\p{L}\d]/gu, ''));
  const best = HEADINGS[field].find((heading) => headings.includes(heading));
  return headings.flatMap((heading, column) => (heading === best ? [column] : []));
}

export function columnOf({ cells }: Header, field: Field): number {
  const [column = 0, second] = columnsOf(cells, field);
  if (second) throw new Error(`two columns are headed "${field}". Rename one of them`);
  return column;
}

/** The first row that has every heading. Failing that, the error says what the nearest row lacks. */
export function findHeader(grids: Grid[]): Header {
  const rows = grids.flatMap((grid) =>
    grid.top.map((cells, index) => {
      const missing = FIELDS.filter((field) => columnsOf(cells, field).length === 0);
      return { grid, line: index + 1, cells, missing };
    }),
  );
  const [nearest] = rows.sort((a, b) => a.missing.length - b.missing.length);
  const wanted = `the headings ${FIELDS.join(', ')}`;
  if (!nearest || nearest.missing.length === FIELDS.length) {
    throw new Error(`it must be a .csv (UTF-8) or .xlsx file with ${wanted}`);
  }
  if (nearest.missing.length > 0) {
    const missing = nearest.missing.map((field) => `"${field}"`).join(' or ');
    throw new Error(`line ${nearest.line} has no column headed ${missing}. It needs ${wanted}`);
  }
  const lists = new Set(rows.filter((row) => row.missing.length === 0).map((row) => row.grid.name));
  if (lists.size > 1) {
    throw new Error(
      `several sheets hold a list (${[...lists].join(', ')}). Save each as its own file`,
    );
  }
  return nearest;
}
