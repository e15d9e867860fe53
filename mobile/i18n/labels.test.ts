import { PROBLEMS } from '@cbhi/domain';
import { expect, test } from 'vitest';
import am from '../locales/am.json';
import en from '../locales/en.json';
import om from '../locales/om.json';
import ti from '../locales/ti.json';

const flatten = (labels, prefix = '') =>
  Object.entries(labels).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const placeholdersByKey = (labels) =>
  Object.fromEntries(
    flatten(labels).map(([key, text]) => [key, [...new Set(text.match(/{{.*?}}/g))].sort()]),
  );

test.each(Object.entries({ am, om, ti }))(
  '%s has every label, with the same placeholders as English',
  (_language, labels) => {
    expect(placeholdersByKey(labels)).toEqual(placeholdersByKey(en));
  },
);

test.each(Object.entries({ am, om, ti }))(
  '%s leaves no sentence empty or in English',
  (_language, labels) => {
    const english = new Map(flatten(en));
    const hasWords = (text) => /[a-z]{3}/.test(text.replace(/{{.*?}}/g, ''));
    expect(
      flatten(labels).filter(
        ([key, text]) => !text.trim() || (hasWords(text) && text === english.get(key)),
      ),
    ).toEqual([]);
  },
);

test('every problem code has a message', () => {
  expect(Object.keys(en.problems)).toEqual(expect.arrayContaining([...PROBLEMS]));
});
