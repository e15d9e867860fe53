import * as spies from '@vitest/spy';

// What a test file gets for `vitest` on Hermes. Importing anything else fails the bundle.

export { expect } from './expect';
export const vi = { fn: spies.fn, spyOn: spies.spyOn };

declare function print(line: string): void;

type Body = (...args: never[]) => unknown;
type Declare = (name: string, ...rest: unknown[]) => void;
interface Group {
  name: string;
  before: Body[];
  after: Body[];
}

export interface Tally {
  passed: number;
  failures: string[];
}

const tests: { name: string; groups: Group[]; body: Body }[] = [];
let groups: Group[] = [{ name: '', before: [], after: [] }];

// A time limit or options may come on either side of the body.
const bodyIn = (rest: unknown[]): Body => rest.find((part) => typeof part === 'function') as Body;

function withTables(declare: Declare): Declare {
  const table =
    (argumentsOf: (row: unknown, rows: unknown[]) => unknown[]) =>
    (rows: unknown[]): Declare =>
    (name, ...rest) =>
      rows.forEach((row, index) =>
        declare(`${name} (row ${index + 1})`, () =>
          bodyIn(rest)(...(argumentsOf(row, rows) as never[])),
        ),
      );
  return Object.assign(declare, {
    each: table((row, rows) => (rows.every(Array.isArray) ? (row as unknown[]) : [row])),
    for: table((row) => [row]),
  });
}

export const test = withTables((name, ...rest) => tests.push({ name, groups, body: bodyIn(rest) }));
export const it = test;

export const describe = withTables((name, ...rest) => {
  const [outer, count] = [groups, tests.length];
  groups = [...outer, { name, before: [], after: [] }];
  bodyIn(rest)();
  groups = outer;
  if (tests.length === count) throw new Error(`There is no test in ${name}`);
});

export const beforeEach = (body: Body): void => void groups.at(-1)!.before.push(body);
export const afterEach = (body: Body): void => void groups.at(-1)!.after.push(body);

/** Prints the tally as its last line, since Hermes exits with 0 after a rejected promise. */
export async function runTests(): Promise<void> {
  const tally: Tally = { passed: 0, failures: [] };
  for (const { name, groups, body } of tests) {
    const after = groups.flatMap((group) => group.after).reverse();
    try {
      for (const step of [...groups.flatMap((group) => group.before), body, ...after]) await step();
      tally.passed++;
    } catch (error) {
      const title = [...groups.slice(1).map((group) => group.name), name].join(' > ');
      const { cause } = Object(error);
      tally.failures.push(`${title}\n  ${error}${cause ? `\n  ${cause}` : ''}`);
    }
  }
  print(JSON.stringify(tally));
}
