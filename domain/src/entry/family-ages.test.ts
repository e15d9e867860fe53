import { expect, test } from 'vitest';
import { ageDoubtKey, ageDoubts } from './family-ages';

const TODAY = '2027-01-10';
const family = (...people) =>
  people.map(([relationship, year], place) => ({
    id: `${relationship}${place}`,
    relationship,
    dateOfBirth: year && `${year}-06-01`,
  }));
const doubted = (...people) =>
  ageDoubts(family(...people), TODAY).map(({ kind, person, parent }) =>
    [kind, person.id, parent?.id].filter(Boolean).join(' '),
  );

test('an ordinary family, a young stepmother and an old aunt raise no question', () => {
  expect(
    doubted(['head', 1970], ['spouse', 1995], ['child', 1998], ['other', 1940], ['parent', 1950]),
  ).toEqual([]);
});

test('a child older than the head, or too little younger, is asked about', () => {
  expect(doubted(['head', 1990], ['child', 1980], ['child', 2001], ['child', 2002])).toEqual([
    'young_parent child1 head0',
    'young_parent child2 head0',
  ]);
});

test('a child is doubted against the spouses only when older than all of them', () => {
  expect(doubted(['head', 1960], ['spouse', 2000], ['child', 1990])).toEqual([
    'young_parent child2 spouse1',
  ]);
  expect(doubted(['head', 1960], ['spouse', 2000], ['spouse', 1965], ['child', 1990])).toEqual([]);
});

test('a parent younger than the head is asked about', () => {
  expect(doubted(['head', 1980], ['parent', 1985])).toEqual(['young_parent head0 parent1']);
});

test('an infant head is asked about, and a head of 15 is not', () => {
  expect(doubted(['head', 2026])).toEqual(['young_head head0']);
  expect(doubted(['head', 2011])).toEqual([]);
});

test('people with no birth yet are passed over', () => {
  expect(doubted(['head', null], ['child', 1950])).toEqual([]);
  expect(doubted(['head', 1980], ['child', null])).toEqual([]);
});

test('an answer holds until a birth changes', () => {
  const keyOf = (year) => ageDoubtKey(ageDoubts(family(['head', 1990], ['child', year]), TODAY)[0]);
  expect(keyOf(1980)).toBe(keyOf(1980));
  expect(keyOf(1980)).not.toBe(keyOf(1981));
});
