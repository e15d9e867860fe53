import { randomUUID } from 'node:crypto';
import { enrollment, itemNow, push } from '../server/src/testing/items';
import { supervise as call } from '../server/src/testing/sync';
import { button, expect, seedHousehold, shown, test } from './support';
import { decide, supervise } from './support/supervisor';
import { LOOKS, Tour } from './support/tour';

async function hold(server, count) {
  const items = Array.from({ length: count }, (_, index) =>
    enrollment(server, {
      capturedAt: 0,
      receiptNumber: `${500 + index}`,
    }),
  );
  await push(server, await server.token('officer'), items);
  return items;
}

/** A child who is edited into an old man, and a bank payment that is voided. */
async function seedDoubts(server, [head, child, stranger]) {
  const { memberIds, membershipId } = await seedHousehold(server, {
    receiptNumber: '0101',
    head: { fullName: head },
    dependents: [{ fullName: child }],
  });
  server.clock.advance(60_000);
  const changes = { fullName: { to: stranger }, dateOfBirth: { to: '1950-01-01' } };
  const cash = { membershipId, receiptNumber: '0104', amount: '50', method: 'bank' };
  const payment = itemNow(server, 'pay', randomUUID(), cash);
  const edit = itemNow(server, 'updateMember', memberIds[1], { changes });
  await push(server, await server.token('officer'), [edit, payment]);
  server.clock.advance(60_000);
  await call(server, 'POST', `/payments/${payment.recordId}/void`, { reason: 'No bank slip' });
}

test('120 held items are accepted in three taps', async ({ page, server }) => {
  await hold(server, 120);
  await supervise(page, 'Held work');
  await expect(page.getByTestId('unaccepted').first()).toContainText(
    /Kebele.*Membership typePaying.*Receipt 500250 ETB/,
  );
  await page.getByRole('checkbox', { name: 'Choose all (120)' }).click();
  await decide(page.locator('body'), 'Accept 120');
  await expect(shown(page, 'No held work')).toBeVisible();
  expect(await server.db.selectFrom('payments').select('id').execute()).toHaveLength(120);
});

test('rejected work is reopened, and waits for its phone', async ({ page, server }) => {
  const [first] = await hold(server, 2);
  await supervise(page, 'Held work');
  const [body, cards] = [page.locator('body'), page.getByTestId('unaccepted')];
  const chooseAll = page.getByRole('checkbox', { name: 'Choose all (2)' });
  await chooseAll.click();
  await decide(body, 'Reject 2', 'Not in the book');
  await page.getByRole('radio', { name: 'Rejected' }).click();
  await expect(cards).toContainText(['Reason: Not in the book', 'Reason: Not in the book']);
  await chooseAll.click();
  await decide(body, 'Reopen 2');
  await expect(shown(page, 'No rejected work')).toBeVisible();

  await push(server, await server.token('officer'), [first]);
  await page.getByRole('radio', { name: 'Waiting' }).click();
  await chooseAll.click();
  await decide(body, 'Accept 2');
  await expect(page.getByText('1 of 2 did not go through')).toBeVisible();
  await decide(cards, 'Accept without the phone');
  await expect(shown(page, 'No held work')).toBeVisible();
});

test('a check leads to its history, and is marked as seen', async ({ page, server }) => {
  await seedDoubts(server, ['Kebede Alemu', 'Dawit Kebede', 'Tolosa Gemechu']);
  await supervise(page, 'Worth a look');
  const checks = page.getByTestId('check');
  await expect(checks).toHaveCount(4);
  const edit = checks.filter({ hasText: 'Full name: from Dawit Kebede to Tolosa Gemechu' });
  await edit.getByRole('button', { name: /H-000001/ }).click();
  await expect(page.getByTestId('history')).toContainText([
    /receipt 0104 was voidedReason: No bank slip/,
    /from Dawit Kebede to Tolosa Gemechu.*Paid 50 ETB at the bank/,
    /Enrolled as H-000001.*Paid 250 ETB on receipt 0101/,
  ]);
  await button(page, 'Back').click();

  await edit.getByRole('button', { name: 'Mark as seen' }).click();
  await expect(checks).toHaveCount(3);
  await decide(page.locator('body'), 'Mark these 3 as seen');
  await expect(checks).toHaveCount(0);
  await page.getByRole('radio', { name: 'Seen', exact: true }).click();
  await button(page, 'All').click();
  await page.getByRole('radio', { name: 'Receipts skipped (1)' }).click();
  await expect(checks).toHaveText([/0102 – 0103.*Seen by \w/]);
});

for (const { language, palette } of LOOKS) {
  test(`oversight is accessible and fits, in ${language} on ${palette}`, async ({
    page,
    server,
  }) => {
    test.slow();
    const tour = new Tour(page, language, palette, 'supervisor');
    const { t, names } = tour;
    await seedDoubts(server, [names.due[0], names.due[1], names.owing]);
    await hold(server, 2);
    await tour.launch();
    await tour.signIn();
    await tour.tab('supervisor');
    await tour.press('supervise.checks.title');
    await expect(page.getByTestId('check')).toHaveCount(4);
    await tour.see('checks');
    await tour.back();
    await tour.press('supervise.held.title');
    await page
      .getByRole('checkbox', { name: t('supervise.held.choose'), exact: true })
      .first()
      .click();
    await tour.see('held-chosen');
    await tour.back();
    await tour.openHousehold(names.due[0]);
    await tour.press('household.supervise');
    await tour.press('history.title');
    await expect(page.getByTestId('history')).toHaveCount(3);
    await tour.see('history');
  });
}
