import * as z from 'zod';

/** The media type of a body that `compactJson` wrote. */
export const COMPACT_JSON_TYPE = 'application/x.cbhi+json';

/** A shorter shared start is chance, and cutting it off would hide a name from gzip. */
const FEWEST_SHARED = 4;
/** What one digit in base 36 can count. */
const MOST_SHARED = 35;
const LAST_ASCII = 127;

const compactSchema = z.object({
  /** The value, with each of its texts emptied. */
  outline: z.unknown(),
  /** A column for each field name, in the order in which the names first hold a text. */
  texts: z.array(z.array(z.string())),
});
export type CompactJson = z.output<typeof compactSchema>;

interface Column {
  texts: string[];
  /** How many have been written or read, and the last of those in full. */
  count: number;
  previous: string;
}

/** Copies a JSON value, and passes each text through `change` with its field's column. */
function mapTexts(
  whole: unknown,
  newColumn: (index: number) => string[],
  change: (text: string, column: Column) => string,
): unknown {
  const columns = new Map<string, Column>();
  function columnOf(field: string): Column {
    let column = columns.get(field);
    if (!column) {
      column = { texts: newColumn(columns.size), count: 0, previous: '' };
      columns.set(field, column);
    }
    return column;
  }
  function copyList(list: unknown[], field: string): unknown[] {
    let column: Column | undefined;
    return list.map((inner) =>
      typeof inner === 'string' ? change(inner, (column ??= columnOf(field))) : copy(inner, field),
    );
  }
  function copy(value: unknown, field: string): unknown {
    if (typeof value === 'string') return change(value, columnOf(field));
    if (typeof value !== 'object' || value === null) return value;
    if (Array.isArray(value)) return copyList(value, field);
    const fields: Record<string, unknown> = { ...value };
    for (const name of Object.keys(fields)) fields[name] = copy(fields[name], name);
    return fields;
  }
  return copy(whole, '');
}

/** Of ASCII only, so that no letter is cut in two. */
function sharedLength(text: string, previous: string): number {
  const most = Math.min(text.length, MOST_SHARED);
  let length = 0;
  while (length < most) {
    const code = text.charCodeAt(length);
    if (code > LAST_ASCII || code !== previous.charCodeAt(length)) break;
    length++;
  }
  return length < FEWEST_SHARED ? 0 : length;
}

/**
 * The same JSON in a form that gzips to about half the size. Texts are gathered by their field's name,
 * and each starts with a digit that says how much of it is as in the one before: after `H-000123`,
 * `H-000124` is `74`. It knows no schema, so it carries the items and replies of any version.
 */
export function compactJson(value: unknown): CompactJson {
  const texts: string[][] = [];
  const outline = mapTexts(
    value,
    (index) => (texts[index] = []),
    (text, column) => {
      const shared = sharedLength(text, column.previous);
      column.texts.push(shared.toString(36) + text.slice(shared));
      column.previous = text;
      return '';
    },
  );
  return { outline, texts };
}

/** Throws on anything that `compactJson` cannot have written. */
export function expandJson(compact: unknown): unknown {
  const { outline, texts } = compactSchema.parse(compact);
  return mapTexts(
    outline,
    (index) => texts[index] ?? [],
    (_empty, column) => {
      const written = column.texts[column.count++] ?? '';
      const shared = parseInt(written.charAt(0), 36);
      if (!(shared <= column.previous.length)) throw new Error('A text is missing or cut short');
      return (column.previous = column.previous.slice(0, shared) + written.slice(1));
    },
  );
}
