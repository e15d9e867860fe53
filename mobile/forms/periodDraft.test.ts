import { expect, test } from 'vitest';
import { nextDraft, readDraft } from './periodDraft';

const lastYear = {
  windowStart: '2024-12-01',
  windowEnd: '2025-01-31',
  coverageStart: '2025-01-01',
  coverageEnd: '2025-12-31',
  premiumPerHousehold: 1250_50,
  premiumPerExtraMember: 50_00,
  includedMembers: 6,
  extraRule: 'headcount',
  bands: [],
  registrationFee: 0,
  status: 'closed',
} as const;

test('a first period starts today, covers one year and leaves the premium to be typed', () => {
  const draft = nextDraft(undefined, '2025-03-10');
  expect(draft).toMatchObject({ windowEnd: '2025-05-09', coverageEnd: '2026-03-09' });
  expect(readDraft(draft, 'draft', [])).toEqual({
    settings: null,
    problems: { premiumPerHousehold: 'amount_required' },
  });
});

test('a later period keeps the prices and continues the coverage without a gap', () => {
  expect(readDraft(nextDraft(lastYear, '2025-11-20'), 'draft', [lastYear]).settings).toEqual({
    ...lastYear,
    windowStart: '2025-12-01',
    windowEnd: '2026-01-31',
    coverageStart: '2026-01-01',
    coverageEnd: '2026-12-31',
    status: 'draft',
  });
});

test('a window that overlaps another period cannot be saved', () => {
  const draft = { ...nextDraft(lastYear, '2025-11-20'), windowStart: '2025-01-31' };
  expect(readDraft(draft, 'draft', [lastYear])).toEqual({
    settings: null,
    problems: { windowStart: 'windows_overlap' },
  });
});
