import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parse } from 'csv-parse/sync';
import { nameSimilarity } from '../domain/src/names';

interface Pair {
  name_a: string;
  name_b: string;
  same: string;
  kind?: string;
}

const COLUMNS = ['name_a', 'name_b', 'same'];

function checkHeader(header: string[]): string[] {
  const columns = header.map((column) => column.toLowerCase());
  const missing = COLUMNS.filter((column) => !columns.includes(column));
  if (missing.length > 0)
    throw new Error(`The first row lacks these columns: ${missing.join(', ')}.`);
  return columns;
}

function readPairs(path: string): Pair[] {
  const pairs = parse<Pair>(readFileSync(path), {
    bom: true,
    columns: checkHeader,
    delimiter: [',', ';', '\t'],
    record_delimiter: ['\r\n', '\n', '\r'],
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    trim: true,
    on_record: (pair: Pair, { lines }) => {
      if (!pair.name_a || !pair.name_b) throw new Error(`Line ${lines} lacks a name.`);
      if (!/^[01]$/.test(pair.same)) throw new Error(`Line ${lines}: "same" must be 1 or 0.`);
      return pair;
    },
  });
  if (pairs.length === 0) throw new Error('The file holds no pairs.');
  return pairs;
}

/** Null when there is nothing to measure. */
function flaggedShare(pairs: Pair[]): number | null {
  const flagged = pairs.filter((pair) => nameSimilarity(pair.name_a, pair.name_b) > 0);
  return pairs.length === 0 ? null : flagged.length / pairs.length;
}

function report(pairs: Pair[]): void {
  for (const kind of new Set(pairs.flatMap((pair) => pair.kind || []))) {
    const ofKind = pairs.filter((pair) => pair.kind === kind);
    console.log(
      `${kind}: ${((flaggedShare(ofKind) ?? 0) * 100).toFixed(1)}% of ${ofKind.length} flagged`,
    );
  }
  const recall = flaggedShare(pairs.filter((pair) => pair.same === '1'));
  const falseFlagRate = flaggedShare(pairs.filter((pair) => pair.same === '0'));
  console.log(JSON.stringify({ recall, falseFlagRate }));
}

const [file, ...extra] = process.argv.slice(2);
if (file === undefined || extra.length > 0) {
  console.error(
    'Usage: npm run -s eval:names -- FILE\nFILE is a CSV with the columns name_a, name_b and same (1 or 0).',
  );
  process.exitCode = 2;
} else {
  try {
    // npm runs scripts from the package's folder, and keeps the caller's in INIT_CWD.
    report(readPairs(resolve(process.env.INIT_CWD ?? '.', file)));
  } catch (error) {
    console.error(
      `Cannot evaluate ${file}: ${error instanceof Error ? error.message : String(error)}`,
    );
    process.exitCode = 1;
  }
}
