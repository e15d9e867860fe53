import { HOUR_MS, type ClockState } from '@cbhi/domain';

/** Above the 3 and 6 hours by which a wrong time zone or the Ethiopian way of telling time misleads. */
export const TOLERANCE_MS = 12 * HOUR_MS;
/** Room for a time service's corrections, and for servers that share a database. */
const STEP_BACK_MS = HOUR_MS;
/** A clock that has run evenly since a phone agreed with it counts as this many phones. */
const WEIGHT_OF_EVEN_RUNNING = 2;

export interface ClockEvidence {
  now: number;
  /** The latest time that both the server and some phone have reached. */
  reachedAt: number;
  /** What time it is now, by each phone heard since the server's clock was last set. */
  phoneTimes: number[];
  /** What the clock has done since a phone last agreed with it. Unknown after a start. */
  sinceAgreement: 'ran_evenly' | 'jumped' | 'unknown';
}

export interface ClockVerdict {
  state: ClockState;
  /** For the operator. */
  reason?: string;
}

export function agree(one: number, other: number): boolean {
  return Math.abs(one - other) <= TOLERANCE_MS;
}

/** A gap since the last record is no evidence: the server may have been off. */
export function judgeClock({
  now,
  reachedAt,
  phoneTimes,
  sinceAgreement,
}: ClockEvidence): ClockVerdict {
  const agreeing = phoneTimes.filter((time) => agree(time, now)).length;
  // A phone that is behind the records is itself wrong.
  const others = phoneTimes.filter((time) => !agree(time, now) && time >= reachedAt - TOLERANCE_MS);
  // Wrong phones are wrong in different ways, so only those that agree with each other add up.
  const against = Math.max(0, ...others.map((a) => others.filter((b) => agree(a, b)).length));
  const support = agreeing + (sinceAgreement === 'ran_evenly' ? WEIGHT_OF_EVEN_RUNNING : 0);

  if (against >= 2 && against > support) {
    return { state: 'doubted', reason: 'It disagrees with the phones.' };
  }
  // The records may be what is wrong. But one phone could have lost its time just as the server did.
  if (now < reachedAt - STEP_BACK_MS && agreeing < (agree(now, reachedAt) ? 1 : 2)) {
    return { state: 'doubted', reason: "It is behind the server's own records." };
  }
  if (support > 0) return { state: 'trusted' };
  if (sinceAgreement === 'jumped') {
    return { state: 'doubted', reason: 'It jumped while the server was running.' };
  }
  return others.some((time) => time < now)
    ? { state: 'disputed', reason: 'One phone says that less time has passed.' }
    : { state: 'trusted' };
}
