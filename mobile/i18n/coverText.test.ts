import { addisDay } from '@cbhi/domain';
import { createInstance } from 'i18next';
import { expect, test } from 'vitest';
import { cardHtml } from '@/components/card/cardHtml';
import { slipHtml } from '@/components/slip/slipHtml';
import en from '@/locales/en.json';
import { recordPayment } from '@/services/capture/recordPayment';
import { recordRefund } from '@/services/capture/recordRefund';
import { enroll, find, startField, verdicts } from '@/testing/field';
import { memberInput, payingInput } from '@/testing/phone';
import { householdCoverText, personCovers } from './coverText';
import { createWording } from './format';

const t = await createInstance().init({ lng: 'en', resources: { en: { translation: en } } });

/** What the header, the head's row, the slip and the card say of a household. */
async function wordsFor({ server, phone }, { id }) {
  const household = (await find(phone)).find((one) => one.id === id);
  const today = addisDay(server.clock.now());
  const context = { ...createWording(t, 'en', 'gregorian'), today };
  return {
    header: householdCoverText(household, today, context),
    head: personCovers(household, today, context).get(household.members[0].id).label,
    slip: slipHtml(household, { ...context, kebeleName: 'Kebele' }),
    card: cardHtml(household, { ...context, photos: new Map(), ageText: () => '' }),
    lastDay: context.format.date(server.period.coverageEnd),
  };
}

/** A colleague has used receipt 77. */
async function startWithUsedReceipt() {
  const field = await startField();
  const other = await field.colleague();
  const members = [memberInput({ fullName: 'Tigist Worku Desta', sex: 'F' })];
  await enroll(other, { members, membership: payingInput({ receiptNumber: '77' }) });
  return { ...field, other };
}

test('an unsent enrollment is cover, and once refused it has no dates anywhere', async () => {
  const field = await startWithUsedReceipt();
  const household = await enroll(field.phone, { membership: payingInput({ receiptNumber: '77' }) });
  const unsent = await wordsFor(field, household);
  for (const text of [unsent.header.dates, unsent.head, unsent.slip, unsent.card])
    expect(text).toContain(unsent.lastDay);

  await field.other.sync();
  await field.phone.sync();
  const { header, head, slip, card, lastDay } = await wordsFor(field, household);
  expect(header).toMatchObject({ label: 'Not covered', owing: undefined });
  expect(head).toBe('Not covered · Needs correction');
  expect(slip + card).not.toContain(lastDay);
});

test('a part payment that was refused is not asked for again', async () => {
  const field = await startWithUsedReceipt();
  const household = await enroll(field.phone, { membership: payingInput({ amount: 10_000 }) });
  const paid = { householdId: household.id, membershipId: household.memberships[0].id };
  await recordPayment(field.phone, { ...paid, receiptNumber: '77', amount: 10_000 });
  await field.other.sync();
  await field.phone.sync();
  expect(await verdicts(field.phone)).toEqual(['synced', 'receipt_used']);
  const { header, head } = await wordsFor(field, household);
  expect([header.owing, head]).toEqual([
    expect.stringMatching(/\b50\b/),
    'Not covered · Needs correction',
  ]);
});

test('the slip shows a refund beside the money received', async () => {
  const field = await startField();
  const household = await enroll(field.phone, { membership: payingInput({ amount: 28_700 }) });
  const paid = { householdId: household.id, membershipId: household.memberships[0].id };
  await recordRefund(field.phone, { ...paid, amount: 3_700 });
  expect((await wordsFor(field, household)).slip).toMatch(/287.*Refund\D*37/s);
});
