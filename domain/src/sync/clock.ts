import { DAY_MS, MINUTE_MS } from '../values/dates';

const OFFLINE_SESSION_MS = 7 * DAY_MS;
const DRIFT_WARNING_MS = DAY_MS;
// Phones nudge their own clocks by this much when they find a network.
const NUDGE_MS = 5 * MINUTE_MS;
const IMPLAUSIBLE_LEAP_MS = 400 * DAY_MS;

/** What a phone remembers about time. Moments are on the server's scale. */
export interface ClockMemory {
  /** Server time minus phone time at the last contact. */
  offset: number;
  lastContact: number;
  latestSeen: number;
}

export interface ClockReading {
  now: number;
  /** The phone's clock cannot be trusted, so `now` is only the earliest that the time can be. */
  uncertain: boolean;
  /** Uncertain, or more than a day from the server's. */
  warning: boolean;
  /** More than seven days have passed since the last contact. */
  sessionExpired: boolean;
}

export function clockAtContact(serverTime: number, phoneTime: number): ClockMemory {
  return { offset: serverTime - phoneTime, lastContact: serverTime, latestSeen: serverTime };
}

/** Time never runs backwards here, so winding the clock back reopens neither a window nor a session. */
export function readClock(
  { offset, lastContact, latestSeen }: ClockMemory,
  phoneTime: number,
): ClockReading {
  const drifted = Math.abs(offset) > DRIFT_WARNING_MS;
  // An officer who was warned of drift may since have set the clock right, which voids the offset.
  const candidates = drifted ? [phoneTime + offset, phoneTime] : [phoneTime + offset];
  const plausible = candidates.filter(
    (candidate) =>
      candidate >= latestSeen - NUDGE_MS && candidate <= latestSeen + IMPLAUSIBLE_LEAP_MS,
  );
  // Setting a very slow clock right looks just like a long absence. Believing the absence would lock
  // the officer out in the field, so work goes on, and the supervisor judges it.
  const ambiguous = plausible.length > 1 && offset >= OFFLINE_SESSION_MS;
  const time = ambiguous ? phoneTime : plausible[0];
  const now = Math.max(time ?? latestSeen, latestSeen);
  const uncertain = time === undefined || ambiguous;
  return {
    now,
    uncertain,
    warning: uncertain || Math.abs(time - phoneTime) > DRIFT_WARNING_MS,
    sessionExpired: now - lastContact >= OFFLINE_SESSION_MS,
  };
}
