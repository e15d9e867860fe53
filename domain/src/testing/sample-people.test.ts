import { expect, test } from 'vitest';
import { nameProblem, offeredChildSurname } from '../names';
import { parsePhone } from '../values/phone';
import { createSamplePeople } from './sample-people';

const TODAY = '2027-01-06';

test('a seed always gives the same family, and another seed another', () => {
  const family = (seed: number) => createSamplePeople(seed, TODAY).household(5);
  expect(family(1)).toEqual(family(1));
  expect(family(1)).not.toEqual(family(2));
});

test("families are valid, and children carry their father's names", () => {
  const people = createSamplePeople(3, TODAY);
  for (let size = 1; size <= 50; size++) {
    const family = people.household(size);
    const head = family[0]!;
    expect(family).toHaveLength(size);
    expect(family.filter(({ relationship }) => relationship === 'head')).toEqual([head]);
    for (const { fullName, dateOfBirth, phone, relationship } of family) {
      expect(nameProblem(fullName)).toBeNull();
      expect(dateOfBirth < TODAY).toBe(true);
      expect(phone && parsePhone(phone)).toBe(phone);
      if (relationship === 'child' && head.sex === 'M') {
        expect(fullName.endsWith(offeredChildSurname(head.fullName))).toBe(true);
      }
    }
  }
});
