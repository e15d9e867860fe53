import { randomUUID } from 'node:crypto';
import { paidEnrollmentItem } from '@cbhi/domain/testing';
import { button, expect, test } from './support';
import { supervise } from './support/supervisor';

test('the supervisor sees the cash of work from the year 9999, and of work from a newer app', async ({
  page,
  server,
}) => {
  const paid = (receiptNumber: string, capturedAt: number) =>
    paidEnrollmentItem({
      newId: randomUUID,
      kebeleId: server.kebeleIds[0],
      period: server.period,
      capturedAt,
      receiptNumber,
    });
  const items = [
    paid('R-1', Date.parse('9999-12-31T23:00:00Z')),
    { ...paid('R-2', server.clock.now()), table: 'visits' },
  ];
  await server.call('POST', '/sync', { token: await server.token('officer'), body: { items } });

  await supervise(page, 'Held work');
  const cards = page.getByTestId('unaccepted');
  await expect(cards).toHaveText([/Almaz Tesfaye.*Receipt R-1250 ETB/]);
  await button(page, 'Back').click();
  await button(page, /Report/).click();
  await expect(cards).toHaveText([/Receipt R-1250 ETB/, /too old.*Receipt R-2250 ETB/]);
});
