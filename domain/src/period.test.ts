import { expect, test } from 'vitest';
import { isWindowOpen, periodProblems } from './period';
import { aPeriod } from './testing/factories';

test('a window is open from its first day to its last, while its period is open', () => {
  const days = ['2025-05-31', '2025-06-01', '2025-06-30', '2025-07-01'];
  expect(days.map((day) => isWindowOpen(aPeriod(), day))).toEqual([false, true, true, false]);
  expect(isWindowOpen(aPeriod({ status: 'closed' }), '2025-06-10')).toBe(false);
  expect(isWindowOpen(aPeriod({ status: 'draft' }), '2025-06-10')).toBe(false);
});

test('windows may follow each other but not share a day', () => {
  const from = (windowStart: string) => aPeriod({ windowStart, windowEnd: '2025-07-31' });
  expect(periodProblems(from('2025-07-01'), [aPeriod()])).toEqual({});
  expect(periodProblems(from('2025-06-30'), [aPeriod()])).toEqual({
    windowStart: 'windows_overlap',
  });
});

test.each([
  [{ windowEnd: '2025-05-31' }, { windowEnd: 'window_order' }],
  [{ coverageEnd: '2025-06-29' }, { coverageEnd: 'coverage_order' }],
  [{ includedMembers: 0 }, { includedMembers: 'count_invalid' }],
  [{ includedMembers: 2.5 }, { includedMembers: 'count_invalid' }],
])('a period with %o is refused', (change, problems) => {
  expect(periodProblems(aPeriod(change), [])).toEqual(problems);
});
