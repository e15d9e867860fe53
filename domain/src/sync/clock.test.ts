import fc from 'fast-check';
import { expect, test } from 'vitest';
import { NOW } from '../testing/factories';
import { DAY_MS, HOUR_MS } from '../values/dates';
import {
  clockAfterLooking,
  clockAtContact,
  clockAtUntimedContact,
  readClock,
  timeAgreedBetween,
} from './clock';

const exact = clockAtContact(NOW, NOW);

test.each([
  [DAY_MS, false],
  [DAY_MS + 1, true],
  [-2 * DAY_MS, true],
])('a phone %i ms off tells the server’s time, with warning %s', (drift, warning) => {
  const reading = readClock(clockAtContact(NOW, NOW + drift), NOW + drift + HOUR_MS);
  expect(reading).toMatchObject({ now: NOW + HOUR_MS, uncertain: false, warning });
});

test.each(['1970-01-01', '2035-01-01'])('a clock that jumps to %s is not believed', (day) => {
  expect(readClock(exact, Date.parse(day))).toEqual({
    now: NOW,
    uncertain: true,
    warning: true,
    sessionExpired: false,
  });
});

test.each([-2000 * DAY_MS, 30 * DAY_MS])(
  'setting right a clock that was %i ms off ends the warning',
  (drift) => {
    expect(readClock(clockAtContact(NOW, NOW + drift), NOW + HOUR_MS)).toEqual({
      now: NOW + HOUR_MS,
      uncertain: false,
      warning: false,
      sessionExpired: false,
    });
  },
);

test('setting right a clock that was a month slow locks nobody out, but leaves the time in doubt', () => {
  const reading = readClock(clockAtContact(NOW, NOW - 30 * DAY_MS), NOW + HOUR_MS);
  expect(reading).toMatchObject({ now: NOW + HOUR_MS, uncertain: true, sessionExpired: false });
});

test('a session lasts seven days offline, and a clock from before the last contact does not revive it', () => {
  const end = NOW + 7 * DAY_MS;
  expect(readClock(exact, end - 1).sessionExpired).toBe(false);
  expect(readClock(exact, end).sessionExpired).toBe(true);
  expect(readClock({ ...exact, latestSeen: end }, NOW - HOUR_MS).sessionExpired).toBe(true);
});

test.each([3, 8, 365])('a clock that was %i days ahead is followed back, as uncertain', (days) => {
  const memory = { ...exact, latestSeen: NOW + days * DAY_MS };
  expect(readClock(memory, NOW + HOUR_MS)).toEqual({
    now: NOW + HOUR_MS,
    uncertain: true,
    warning: true,
    sessionExpired: false,
  });
});

/** The app is opened once a day, with the clock on these days. Gives how many opened before it expired. */
function daysOfUse(days) {
  let memory = exact;
  return days.findIndex((day) => {
    memory = clockAfterLooking(memory, NOW + day * DAY_MS);
    return readClock(memory, NOW + day * DAY_MS).sessionExpired;
  });
}

const daysFrom = (first, count) => Array.from({ length: count }, (_, day) => first + day);

test.each([-20_000, -30, 3000])(
  'the session runs out on a clock that jumped by %i days',
  (jump) => {
    // Three days are seen before the jump. The night of the jump is not, and four more make seven.
    expect(daysOfUse([1, 2, 3, ...daysFrom(jump, 20)])).toBe(7);
  },
);

test('setting the clock back again and again ends the session all the same', () => {
  // The first six days may have been a fast clock. Day 1 is then believed, and 4 + 2 more tick by.
  const five = daysFrom(1, 5);
  expect(daysOfUse([...daysFrom(1, 6), ...five, ...five, ...five])).toBe(6 + 5 + 2);
});

test('setting a wrong clock right uses up none of the session', () => {
  expect(daysOfUse([1, -30, -29, ...daysFrom(4, 9)])).toBe(6);
});

test('mending the year but not the hour uses up none of the session, then or at a later doubt', () => {
  expect(daysOfUse([1, 1 - 365, 0.75, 2, 1.5, ...daysFrom(3, 9)])).toBe(9);
});

test('any contact starts the count again', () => {
  const lost = Date.parse('1970-01-01');
  const memory = [0, 4, 8].reduce((one, day) => clockAfterLooking(one, lost + day * DAY_MS), exact);
  const now = lost + 8 * DAY_MS;
  expect(readClock(memory, now).sessionExpired).toBe(true);
  expect(readClock(clockAtUntimedContact(memory, now), now).sessionExpired).toBe(false);
});

test('a time before the latest one seen is always uncertain', () => {
  const hours = fc.integer({ min: -500, max: 500 }).map((n) => n * HOUR_MS);
  fc.assert(
    fc.property(hours, hours, hours, (drift, seen, later) => {
      const latestSeen = NOW + Math.abs(seen);
      const reading = readClock({ ...clockAtContact(NOW, NOW + drift), latestSeen }, NOW + later);
      expect(reading.uncertain || reading.now >= latestSeen).toBe(true);
    }),
    { seed: 1 },
  );
});

test.each([
  ['both clocks', 2, 2, 2],
  ['the server alone', 730, 2, 2],
  ['the phone alone', 2, 730, 2],
  ['a server that was set back', -730, 2, 0],
  ['both, past belief', 730, 730, 30],
])('days that passed on %s', (_who, onServer, onPhone, days) => {
  const later = clockAtContact(NOW + onServer * DAY_MS, NOW + onPhone * DAY_MS);
  expect(timeAgreedBetween(exact, later)).toBe(days * DAY_MS);
});

test('contact with a server that doubts its clock renews the session and teaches no offset', () => {
  const memory = clockAtUntimedContact(exact, NOW + 6 * DAY_MS);
  const later = NOW + 12 * DAY_MS;
  expect(readClock(memory, later)).toMatchObject({ now: later, sessionExpired: false });
});

test('time never runs back past the last contact, whatever the phone says', () => {
  const time = fc.integer({ min: -500, max: 500 }).map((days) => NOW + days * DAY_MS);
  fc.assert(
    fc.property(time, time, (atContact, later) => {
      expect(readClock(clockAtContact(NOW, atContact), later).now).toBeGreaterThanOrEqual(NOW);
    }),
    { seed: 1 },
  );
});
