import { addisDay, DAY_MS, HOUR_MS, toInstant } from '@cbhi/domain';
import { expect, test } from 'vitest';
import { enroll, find, startField, verdicts } from './field';

test.each([20 * HOUR_MS, -20 * HOUR_MS, 730 * DAY_MS, -730 * DAY_MS])(
  'a server clock wrong by %d ms costs no enrollment, on a window of one day',
  async (error) => {
    const { server, phone, supervisor } = await startField();
    const today = addisDay(server.clock.now());
    const window = { ...server.period, windowStart: today, windowEnd: today };
    await (await supervisor()).savePeriod(window, server.period);
    await phone.sync();

    server.clock.setError(error);
    await enroll(phone);
    await phone.sync();
    // The phone has heard the wrong time by now, and must not date its next family by it.
    await enroll(phone);
    await phone.sync();
    expect(await verdicts(phone)).not.toContain('synced');
    expect(await server.db.selectFrom('households').select('id').execute()).toEqual([]);

    server.clock.setError(0);
    expect(await phone.sync()).toMatchObject({ problem: null });
    expect(await verdicts(phone)).toEqual(['synced', 'synced']);
    const paidToday = { late: false, payments: [{ receivedAt: toInstant(server.clock.now()) }] };
    const households = await find(phone);
    expect(households).toMatchObject(Array(2).fill({ memberships: [paidToday] }));
    expect(households.map((one) => one.householdNumber).sort()).toEqual(['H-000001', 'H-000002']);
  },
);
