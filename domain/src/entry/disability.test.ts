import { expect, test } from 'vitest';
import { disabilityMatters } from './disability';

test.each([
  ['child', '2009-02-01', 'core_family', true],
  ['child', '2009-02-02', 'core_family', false],
  ['child', '2000-01-01', 'headcount', false],
  ['parent', '1950-01-01', 'core_family', false],
  ['child', null, 'core_family', false],
])('for a %s born %s under %s: %s', (relationship, dateOfBirth, extraRule, matters) => {
  const tariff = { extraRule, coverageStart: '2027-02-01' };
  expect(disabilityMatters({ relationship, dateOfBirth }, [tariff])).toBe(matters);
});
