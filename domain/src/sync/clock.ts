import { DAY_MS, MINUTE_MS } from '../values/dates';

const OFFLINE_SESSION_MS = 7 * DAY_MS;
const DRIFT_WARNING_MS = DAY_MS;
// Phones nudge their own clocks by this much when they find a network.
const NUDGE_MS = 5 * MINUTE_MS;
const IMPLAUSIBLE_LEAP_MS = 400 * DAY_MS;
// Both clocks can be wrong together, as when they follow the same mobile network.
const LONGEST_AGREED_MS = 30 * DAY_MS;

/** What a phone remembers about time. Moments are on the server's scale. */
export interface ClockMemory {
  /** Server time minus phone time at the last contact. */
  offset: number;
  lastContact: number;
  /** The latest that it has been since then, by the phone's clock. */
  latestSeen: number;
  /** Kept from when the phone's clock is first in doubt, since `now` then stops or runs again. */
  doubt?: Doubt;
}

interface Doubt {
  /** The least time that has passed since the last contact. */
  passed: number;
  /** What the phone's clock said at the last look, if it was in doubt then. */
  phoneTime?: number;
}

export interface ClockReading {
  now: number;
  /** The phone's clock cannot be trusted, so `now` is a guess. */
  uncertain: boolean;
  /** Uncertain, or more than a day from the server's. */
  warning: boolean;
  /** More than seven days have passed since the last contact. */
  sessionExpired: boolean;
}

export function clockAtContact(serverTime: number, phoneTime: number): ClockMemory {
  return { offset: serverTime - phoneTime, lastContact: serverTime, latestSeen: serverTime };
}

/** For a contact with a server that doubts its own clock. The session goes on by the phone's time. */
export function clockAtUntimedContact(memory: ClockMemory, phoneTime: number): ClockMemory {
  const { now } = readClock(memory, phoneTime);
  const { offset, latestSeen } = clockAfterSeeing(memory, now);
  return { offset, latestSeen, lastContact: now };
}

export function clockAfterSeeing(memory: ClockMemory, now: number): ClockMemory {
  return { ...memory, latestSeen: Math.max(memory.latestSeen, now) };
}

/** A clock that is wrong still ticks, and so tells how long it has been between two looks at it. */
function timePassed({ lastContact, doubt }: ClockMemory, now: number, phoneTime: number): number {
  const step = phoneTime - (doubt?.phoneTime ?? phoneTime);
  // A longer step may be the clock being set. Locking an honest officer out is worse than one more session.
  const ticked = step > 0 && step <= OFFLINE_SESSION_MS ? step : 0;
  return Math.max(now - lastContact, (doubt?.passed ?? 0) + ticked);
}

/** What to remember after a look at the phone's clock, or the same object if there is nothing new. */
export function clockAfterLooking(memory: ClockMemory, phoneTime: number): ClockMemory {
  const { now, uncertain } = readClock(memory, phoneTime);
  const { doubt, latestSeen } = memory;
  if (uncertain) {
    if (Math.abs(phoneTime - (doubt?.phoneTime ?? Infinity)) <= MINUTE_MS) return memory;
    const passed = timePassed(memory, now, phoneTime);
    return { ...clockAfterSeeing(memory, now), doubt: { passed, phoneTime } };
  }
  if (doubt?.phoneTime !== undefined)
    return { ...clockAfterSeeing(memory, now), doubt: { passed: doubt.passed } };
  return now > latestSeen + MINUTE_MS ? clockAfterSeeing(memory, now) : memory;
}

/** How much time both the server's clock and the phone's saw pass between two contacts. */
export function timeAgreedBetween(earlier: ClockMemory, later: ClockMemory): number {
  const onServer = later.lastContact - earlier.lastContact;
  const onPhone = onServer - (later.offset - earlier.offset);
  return Math.max(0, Math.min(onServer, onPhone, LONGEST_AGREED_MS));
}

/**
 * The time as well as the phone can tell it.
 *
 * A clock that ran ahead and was corrected looks just like one that was set back to reopen a window.
 * Both are followed, so that nobody is locked out, but as uncertain: the supervisor then decides on
 * the work. A clock that is behind the last contact, or far ahead, is wrong for certain and is ignored.
 */
export function readClock(memory: ClockMemory, phoneTime: number): ClockReading {
  const { offset, lastContact, latestSeen } = memory;
  const drifted = Math.abs(offset) > DRIFT_WARNING_MS;
  // An officer who was warned of drift may since have set the clock right, which voids the offset.
  const candidates = drifted ? [phoneTime + offset, phoneTime] : [phoneTime + offset];
  const possible = candidates.filter(
    (time) => time >= lastContact - NUDGE_MS && time <= latestSeen + IMPLAUSIBLE_LEAP_MS,
  );
  const onward = possible.filter((time) => time >= latestSeen - NUDGE_MS);
  // Setting a very slow clock right looks just like a long absence. Believing the absence would lock
  // the officer out in the field, so work goes on, and the supervisor judges it.
  const ambiguous = onward.length > 1 && offset >= OFFLINE_SESSION_MS;
  const time = ambiguous ? phoneTime : (onward[0] ?? possible[0] ?? latestSeen);
  const now = Math.max(time, onward.length > 0 ? latestSeen : lastContact);
  const uncertain = onward.length === 0 || ambiguous;
  const passed = uncertain ? timePassed(memory, now, phoneTime) : now - lastContact;
  return {
    now,
    uncertain,
    warning: uncertain || Math.abs(time - phoneTime) > DRIFT_WARNING_MS,
    sessionExpired: passed >= OFFLINE_SESSION_MS,
  };
}
