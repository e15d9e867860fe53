import { expect, test } from 'vitest';
import { anEnrollment, aPeriod, NOW } from '../testing/factories';
import { DAY_MS, HOUR_MS, startOfAddisDay, toInstant } from '../values/dates';
import { admit, GRACE_MS, trueArrival, type AdmissionInput } from './admission';

const WINDOW_END = startOfAddisDay('2025-07-01');
const opened = { ...aPeriod(), revision: 1, savedAt: NOW - 9 * DAY_MS };
const revised = { ...opened, version: 2, revision: 2, savedAt: NOW - HOUR_MS };
const told = (subject: 'periods' | 'kebeles') => [{ subject, revision: 2, at: NOW - 1 }];

function judge(input: Partial<AdmissionInput>, capturedAt = NOW, timeUncertain = false) {
  const action = anEnrollment({ capturedAt: toInstant(capturedAt), timeUncertain });
  const outcome = admit(action, 'kebele', {
    userId: 'officer',
    arrivedAt: capturedAt,
    kebeleIds: ['kebele'],
    assignments: [{ kebeleId: 'kebele', ended: null }],
    periodVersions: [opened],
    deliveries: [],
    ...input,
  });
  return outcome.ok ? outcome.value : outcome.problem;
}

test('the window closes at midnight in Addis Ababa', () => {
  expect(judge({}, WINDOW_END - 1)).toMatchObject({ late: false });
  expect(judge({}, WINDOW_END + HOUR_MS)).toBe('window_closed');
});

test('work that arrives after the window is late for 14 days, and then held', () => {
  expect(judge({ arrivedAt: WINDOW_END + GRACE_MS })).toMatchObject({ late: true });
  const arrivedAt = WINDOW_END + GRACE_MS + 1;
  expect(judge({ arrivedAt })).toBe('held_late');
  expect(judge({ arrivedAt, approvedBy: 'supervisor' })).toMatchObject({ late: true });
});

test('a period closed early refuses only what was captured after the phone was told', () => {
  const periodVersions = [opened, { ...revised, status: 'closed' as const }];
  expect(judge({ periodVersions })).toMatchObject({ late: true });
  expect(judge({ periodVersions, deliveries: told('periods') })).toBe('window_closed');
});

test('a family pays the price that the phone knew, but gets the latest coverage', () => {
  const coverageEnd = '2026-06-30';
  const periodVersions = [opened, { ...revised, premiumPerHousehold: 300_00, coverageEnd }];
  expect(judge({ periodVersions })).toMatchObject({
    period: { premiumPerHousehold: 250_00, coverageEnd },
  });
  expect(judge({ periodVersions, deliveries: told('periods') })).toMatchObject({
    period: { premiumPerHousehold: 300_00 },
  });
});

test('a moved officer’s work counts until their phone is told of the move', () => {
  const assignments = [{ kebeleId: 'kebele', ended: { at: NOW - HOUR_MS, revision: 2 } }];
  expect(judge({ assignments })).toMatchObject({ userId: 'officer' });
  expect(judge({ assignments, deliveries: told('kebeles') })).toBe('kebele_not_assigned');
  expect(judge({ assignments, arrivedAt: NOW + GRACE_MS })).toBe('held_late');
  expect(judge({ assignments: [], approvedBy: 'supervisor' })).toBe('kebele_not_assigned');
});

test('work with an impossible or doubted time is held, and dated on arrival once accepted', () => {
  expect(judge({}, NOW, true)).toBe('held_clock');
  expect(judge({ arrivedAt: NOW }, 0)).toBe('held_clock');
  expect(judge({ arrivedAt: NOW }, NOW + 2 * DAY_MS)).toBe('held_clock');
  expect(judge({ arrivedAt: NOW, approvedBy: 'supervisor' }, 0)).toMatchObject({
    at: toInstant(NOW),
  });
});

test('when only the phone’s clock says that the window has opened, a supervisor decides', () => {
  const opensAt = startOfAddisDay(opened.windowStart);
  expect(judge({ arrivedAt: opensAt - HOUR_MS }, opensAt + HOUR_MS)).toBe('held_clock');
  expect(judge({}, opensAt - HOUR_MS)).toBe('window_closed');
});

test('an arrival that was noted under a wrong server clock is put right, and no other', () => {
  const later = NOW + 5 * DAY_MS;
  expect(trueArrival(NOW + 730 * DAY_MS, NOW, later)).toBe(later);
  expect(trueArrival(NOW - 730 * DAY_MS, NOW, later)).toBe(NOW);
  expect(trueArrival(NOW, NOW + 3 * DAY_MS, later)).toBe(NOW);
  expect(trueArrival(NOW, NOW + 60 * DAY_MS, later)).toBe(NOW);
});
