import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { clientOf } from '@/testing/field';

const SILENCE_MS = 120_000;

beforeEach(() => void vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'] }));
afterEach(() => void vi.useRealTimers());

/** A call whose reply the test writes, piece by piece. */
async function openCall() {
  let answer;
  const asked = new Promise((resolve) => (answer = resolve));
  const api = await clientOf((_request, response) => answer(response), SILENCE_MS);
  const outcome = api.signOut('token').then(
    () => 'done',
    (error) => error,
  );
  const response = await asked;
  response.writeHead(200, { 'content-type': 'application/json' });

  async function send(piece) {
    const timers = vi.spyOn(globalThis, 'setTimeout');
    response.write(piece);
    while (!timers.mock.calls.some(([, delay]) => delay === SILENCE_MS))
      await new Promise(setImmediate);
    timers.mockRestore();
  }
  return { response, send, outcome };
}

test('a reply that keeps coming is never cut off, however slowly it comes', async () => {
  const { response, send, outcome } = await openCall();
  for (const piece of ['{"serverTime":', '"2025-06-01', 'T08:00:00.000Z"']) {
    await send(piece);
    vi.advanceTimersByTime(SILENCE_MS - 1);
  }
  response.end('}');
  expect(await outcome).toBe('done');
});

test('a reply that stops halfway counts as a timeout', async () => {
  const { send, outcome } = await openCall();
  await send('{"serverTime":');
  vi.advanceTimersByTime(SILENCE_MS);
  expect(await outcome).toMatchObject({ problem: 'offline', details: { status: 408 } });
});
