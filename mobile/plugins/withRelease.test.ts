import { expect, test } from 'vitest';
import { buildNumberOf } from './withRelease';

test("a later version has a higher build number, within Android's limit", () => {
  const numbers = ['2.0.0', '2.0.999', '2.1.0', '2.10.0', '10.0.0', '999.999.999'].map(
    buildNumberOf,
  );
  expect(numbers).toEqual([2000000, 2000999, 2001000, 2010000, 10000000, 999999999]);
});

test.each(['2.0', '2.0.1000', '2.0.0-beta', ''])('"%s" has no place in that order', (version) => {
  expect(() => buildNumberOf(version)).toThrow('three numbers');
});
