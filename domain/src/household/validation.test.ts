import { expect, test } from 'vitest';
import { aFamily, aMember, TODAY } from '../testing/factories';
import {
  birthProblem,
  memberProblems,
  membershipProblems,
  reasonProblem,
  receiptProblem,
  rosterProblem,
  villageProblem,
} from './validation';

test.each([
  [TODAY, 'child', null],
  ['2025-06-11', 'child', 'birth_in_future'],
  ['1904-06-11', 'parent', null],
  ['1904-06-10', 'parent', 'age_too_high'],
  ['2010-06-10', 'spouse', null],
  ['2010-06-11', 'spouse', 'spouse_too_young'],
] as const)('born on %s, a %s has the problem %s', (born, relationship, problem) => {
  expect(birthProblem(born, relationship, TODAY)).toBe(problem);
});

test('an empty form names every field but the phone', () => {
  const empty = { fullName: null, sex: null, dateOfBirth: null, relationship: null, phone: ' ' };
  expect(memberProblems(empty, TODAY)).toEqual({
    fullName: 'name_length',
    sex: 'sex_required',
    dateOfBirth: 'birth_required',
    relationship: 'relationship_required',
  });
});

test('a phone number, once given, must be a mobile one', () => {
  expect(memberProblems(aMember({ phone: '0111234567' }), TODAY)).toEqual({
    phone: 'phone_invalid',
  });
});

test('a household has exactly one head and at most 50 members', () => {
  expect(rosterProblem(aFamily(50))).toBeNull();
  expect(rosterProblem(aFamily(51))).toBe('household_too_large');
  expect(rosterProblem([aMember(), aMember()])).toBe('one_head');
  expect(rosterProblem([aMember({ relationship: 'child' })])).toBe('one_head');
});

test('an indigent membership needs a reference that can be seen', () => {
  const problemsOf = (indigentRef: string) =>
    membershipProblems({ type: 'indigent', indigentRef, indigentNote: null });
  expect(problemsOf(' \u200b')).toEqual({ indigentRef: 'indigent_ref_required' });
  expect(problemsOf('L-17')).toEqual({});
});

test('cash needs a receipt, and no cash needs none', () => {
  expect(receiptProblem(' ', 1)).toBe('receipt_required');
  expect(receiptProblem('', 0)).toBeNull();
});

test('text must be present, short enough and storable', () => {
  expect(villageProblem('ጎጥ 3')).toBeNull();
  expect(villageProblem(' ')).toBe('village_required');
  expect(villageProblem('a'.repeat(81))).toBe('text_too_long');
  expect(villageProblem('Gote\u0000')).toBe('text_invalid');
  expect(villageProblem('Gote\ud800')).toBe('text_invalid');
  expect(reasonProblem('\n')).toBe('reason_required');
});
