import fc from 'fast-check';
import { expect, test } from 'vitest';
import { compactJson, expandJson } from './compact-json';

const travelled = (value) => expandJson(JSON.parse(JSON.stringify(compactJson(value))));

test('gathers texts by field, and leaves out what each shares with the one before', () => {
  const rows = [
    { number: 'H-000123', name: 'Abebe', paid: 5 },
    { number: 'H-000124', name: 'Abera', paid: null },
  ];
  expect(compactJson(rows)).toEqual({
    outline: [
      { number: '', name: '', paid: 5 },
      { number: '', name: '', paid: null },
    ],
    texts: [
      ['0H-000123', '74'],
      ['0Abebe', '0Abera'],
    ],
  });
});

// Release 1.0 signed an item as it was spelt, so the order of fields counts too.
test('any JSON comes back letter for letter', () => {
  const alike = fc
    .tuple(fc.constantFrom('', 'abcd', 'abcd😀', 'x'.repeat(50)), fc.string({ unit: 'grapheme' }))
    .map((parts) => parts.join(''));
  const rows = fc.array(fc.dictionary(fc.constantFrom('a', 'b', '1', '__proto__'), alike));
  fc.assert(
    fc.property(fc.oneof(fc.jsonValue(), rows), (value) => {
      expect(JSON.stringify(travelled(value))).toBe(JSON.stringify(value));
    }),
    { seed: 1, numRuns: 300 },
  );
});

test.each([
  ['plain JSON', { items: [] }],
  ['a missing column', { outline: { id: '' }, texts: [] }],
  ['a missing text', { outline: ['', ''], texts: [['0a']] }],
  ['more shared than there was', { outline: ['', ''], texts: [['0a', '4b']] }],
  ['no digit', { outline: [''], texts: [['-a']] }],
])('refuses %s', (_what, body) => expect(() => expandJson(body)).toThrow());
