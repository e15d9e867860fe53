import { expect, test } from 'vitest';
import {
  completeName,
  countNames,
  nameCompletions,
  sexOfName,
  surnameProposals,
} from './name-proposals';

const KNOWN = countNames([
  { fullName: 'Almaz Alemu Abebe', sex: 'F' },
  { fullName: 'Abebe Alemu Kebede', sex: 'M' },
  { fullName: 'Aster Abebe Alemu', sex: 'F' },
  { fullName: 'Almaz Assefa Alemu', sex: 'F' },
  { fullName: 'አልማዝ ተስፋዬ ወልዴ', sex: 'F' },
]);
const completions = (fullName, sex = null) => nameCompletions({ fullName, sex }, KNOWN);
const person = (relationship, sex, fullName) => ({ relationship, sex, fullName });

test('the commonest names come first, whatever the case typed', () => {
  expect(completions('a')).toEqual(['Alemu', 'Abebe', 'Almaz']);
  expect(completions('ተ')).toEqual(['ተስፋዬ']);
});

test('an own name suits the sex, and a father’s name is a man’s', () => {
  expect(completions('A', 'F')).toEqual(['Almaz', 'Aster']);
  expect(completions('Almaz As', 'F')).toEqual(['Assefa']);
});

test('nothing is proposed before a word is begun, or for an unknown one', () => {
  for (const typed of ['', 'Almaz ', 'አልማዝ፡', 'Z']) expect(completions(typed)).toEqual([]);
});

test('a name tells the sex only when several people bear it, all of one sex', () => {
  expect(sexOfName('Alemu', KNOWN)).toBe('M');
  expect(sexOfName('Almaz', KNOWN)).toBeNull();
  expect(sexOfName('Desta', [{ name: 'Desta', M: 40, F: 1 }])).toBeNull();
  expect(sexOfName('Hana', [{ name: 'Hana', M: 0, F: 3 }])).toBe('F');
});

test('a completed word leaves room for the next, until the name is whole', () => {
  expect(completeName('al', 'Almaz')).toBe('Almaz ');
  expect(completeName('Almaz Assefa al', 'Alemu')).toBe('Almaz Assefa Alemu');
});

test('a child takes the father’s first two names, be he head or spouse', () => {
  const [man, woman] = ['Abebe Kebede Alemu', 'Tigist Worku Desta'];
  expect(surnameProposals('child', [person('head', 'M', man)])).toEqual(['Abebe Kebede']);
  expect(
    surnameProposals('child', [person('head', 'F', woman), person('spouse', 'M', man)]),
  ).toEqual(['Abebe Kebede']);
  expect(surnameProposals('spouse', [person('head', 'M', man)])).toEqual([]);
});

test('a widow’s second child, and a second stepchild, take the names of the first', () => {
  const widow = person('head', 'F', 'Tigist Worku Desta');
  const child = person('child', 'F', 'Hana Molla Belay');
  expect(surnameProposals('child', [widow])).toEqual([]);
  expect(surnameProposals('child', [widow, child])).toEqual(['Molla Belay']);
  expect(surnameProposals('child', [person('head', 'M', 'Abebe Kebede Alemu'), child])).toEqual([
    'Abebe Kebede',
    'Molla Belay',
  ]);
});

test('another relative may be the first son’s child, or the head’s brother or sister', () => {
  const family = [
    person('head', 'M', 'Abebe Kebede Alemu'),
    person('child', 'M', 'Dawit Abebe Kebede'),
    person('child', 'M', 'Yonas Abebe Kebede'),
  ];
  expect(surnameProposals('other', family)).toEqual(['Dawit Abebe', 'Kebede Alemu']);
});
