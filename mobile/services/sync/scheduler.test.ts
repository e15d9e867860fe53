import { ApiError, DAY_MS, MINUTE_MS } from '@cbhi/domain';
import { afterEach, expect, test, vi } from 'vitest';
import { enroll, startField, verdicts } from '@/testing/field';
import { SyncScheduler } from './scheduler';

afterEach(() => vi.useRealTimers());

/** A phone with one pending item, whose every request fails until `mend` is called. */
async function failingWith(error) {
  const { phone } = await startField();
  await enroll(phone);
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'], now: 0 });
  const real = phone.api;
  const seconds = [];
  const sync = async () => {
    seconds.push(Date.now() / 1000);
    throw error;
  };
  phone.api = { ...real, sync };
  const mend = () => {
    vi.useRealTimers();
    phone.api = real;
  };
  const scheduler = new SyncScheduler(
    (options) => phone.sync(options),
    () => 0.5,
  );
  await scheduler.request('saved');
  return { phone, scheduler, seconds, mend };
}

test.each(['manual', 'reconnected', 'foreground'])(
  'five attempts back off and end with the reason, and a %s sync starts again',
  async (trigger) => {
    const { phone, scheduler, seconds, mend } = await failingWith(new ApiError('server_error'));
    await vi.advanceTimersByTimeAsync(10 * MINUTE_MS);
    expect(seconds).toEqual([0, 2, 6, 14, 30]);
    expect(await phone.queue()).toMatchObject([{ state: 'failed', error: 'server_error' }]);

    await scheduler.request(trigger);
    expect(await phone.queue()).toMatchObject([{ state: 'pending', attempts: 1 }]);
    await vi.advanceTimersByTimeAsync(10 * MINUTE_MS);
    expect(seconds).toHaveLength(10);
    mend();
    await scheduler.request(trigger);
    expect(await verdicts(phone)).toEqual(['synced']);
  },
);

test.each(['server_error', 'invalid_request'])(
  'after %s the tries start again by themselves in 15 minutes',
  async (problem) => {
    const { scheduler, seconds } = await failingWith(new ApiError(problem));
    await vi.advanceTimersByTimeAsync(MINUTE_MS);
    const made = seconds.length;
    await vi.advanceTimersByTimeAsync(15 * MINUTE_MS);
    scheduler.stop();
    expect(seconds).toHaveLength(2 * made);
    expect(seconds[made] - seconds[made - 1]).toBe(900);
  },
);

test('timeouts are retried without end, five minutes apart at most, until it is stopped', async () => {
  const { phone, scheduler, seconds } = await failingWith(new ApiError('offline'));
  await vi.advanceTimersByTimeAsync(3_600_000);
  expect(seconds.at(-1) - seconds.at(-2)).toBe(300);
  expect(await phone.queue()).toMatchObject([{ state: 'pending', attempts: 0 }]);
  const made = seconds.length;
  scheduler.stop();
  await vi.advanceTimersByTimeAsync(DAY_MS);
  expect(seconds).toHaveLength(made);
});

test('when the server asks for a wait, a save does not cut it short', async () => {
  const busy = new ApiError('rate_limited', { retryAfterMs: 60_000 });
  const { scheduler, seconds } = await failingWith(busy);
  await scheduler.request('saved');
  await vi.advanceTimersByTimeAsync(70_000);
  expect(seconds).toEqual([0, 62]);
});
