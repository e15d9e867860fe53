import { contextAt } from '../actions/apply';
import type { ActionContext } from '../actions/context';
import { claimedTermsOf } from '../actions/subjects';
import { isWindowOpen, type Period } from '../period';
import { accept, refuse, type Outcome, type Problem } from '../problems';
import { addisDay, DAY_MS, startOfAddisDay } from '../values/dates';
import type { HouseholdAction } from '../wire/items';

/** Work that arrives later than this after its window or assignment ended is held for the supervisor. */
export const GRACE_MS = 14 * DAY_MS;
const MAX_CAPTURE_LEAD_MS = DAY_MS;
const MAX_CAPTURE_AGE_MS = 400 * DAY_MS;

export interface PeriodVersion extends Period {
  /** The scheme's revision that made this version. */
  revision: number;
  savedAt: number;
}

export interface Assignment {
  kebeleId: string;
  ended: { at: number; revision: number } | null;
}

/** The moment at which one sign-in was told of the scheme's state as of a revision. */
export interface Delivery {
  subject: 'periods' | 'kebeles';
  revision: number;
  at: number;
}

export interface Circumstances {
  userId: string;
  /** When this work first reached the server, in this item or in one that it corrects. */
  arrivedAt: number;
  /** The scheme's kebeles. */
  kebeleIds: readonly string[];
  /** The user's assignments, ended ones included. */
  assignments: readonly Assignment[];
  /** Every version of the scheme's periods, oldest first. */
  periodVersions: readonly PeriodVersion[];
  deliveries: readonly Delivery[];
  /** A supervisor accepted it, or the server did before a restore: it is not judged by its time again. */
  vouched?: 'supervisor' | 'acknowledgement';
}

function revisionKnown(
  subject: Delivery['subject'],
  time: number,
  { deliveries }: Circumstances,
): number {
  const known = deliveries.filter((one) => one.subject === subject && one.at <= time);
  return known.reduce((highest, one) => Math.max(highest, one.revision), 0);
}

function assignmentProblem(kebeleId: string, time: number, facts: Circumstances): Problem | null {
  // A restore may have lost the kebele itself, and the work then waits for it to be added again.
  if (facts.vouched === 'acknowledgement')
    return facts.kebeleIds.includes(kebeleId) ? null : 'not_found';
  const held = facts.assignments.filter((assignment) => assignment.kebeleId === kebeleId);
  const ends = held.flatMap((assignment) => assignment.ended ?? []);
  if (held.length === 0) return 'kebele_not_assigned';
  if (ends.length < held.length || facts.vouched) return null;
  const last = ends.reduce((a, b) => (a.revision > b.revision ? a : b));
  if (revisionKnown('kebeles', time, facts) >= last.revision) return 'kebele_not_assigned';
  return facts.arrivedAt > last.at + GRACE_MS ? 'held_late' : null;
}

/** The end of the window's last day, or the moment at which the period stopped being open. */
function windowEndedAt(versions: readonly PeriodVersion[], latest: PeriodVersion): number {
  const lastOpen = versions.map((version) => version.status).lastIndexOf('open');
  const closedAt = versions[lastOpen + 1]?.savedAt ?? Infinity;
  return Math.min(startOfAddisDay(latest.windowEnd) + DAY_MS, closedAt);
}

function judgeTerms(
  claim: { periodId: string; periodVersion: number },
  time: number,
  facts: Circumstances,
): Outcome<{ period: Period; late: boolean }> {
  const versions = facts.periodVersions.filter((version) => version.id === claim.periodId);
  const known = revisionKnown('periods', time, facts);
  const held = versions
    .filter((one) => one.version <= claim.periodVersion || one.revision <= known)
    .pop();
  const latest = versions[versions.length - 1];
  if (!held || !latest) return refuse('not_found');
  const endedAt = windowEndedAt(versions, latest);
  if (!facts.vouched) {
    // If a restore lost the version that opened the window, the work waits for it to be opened again.
    const lost = claim.periodVersion > latest.version;
    if (!isWindowOpen(held, addisDay(time))) return refuse(lost ? 'not_found' : 'window_closed');
    if (facts.arrivedAt > endedAt + GRACE_MS) return refuse('held_late');
  }
  // The price is the one the family was told, but everyone in a period has the same coverage.
  const period = { ...held, coverageStart: latest.coverageStart, coverageEnd: latest.coverageEnd };
  return accept({ period, late: facts.arrivedAt >= endedAt });
}

/** Judges work by when it was captured, under the terms and assignment that its phone then held. */
export function admit(
  action: HouseholdAction,
  kebeleId: string,
  facts: Circumstances,
): Outcome<ActionContext> {
  const { arrivedAt, vouched } = facts;
  const claimed = Date.parse(action.payload.capturedAt);
  const plausible =
    claimed <= arrivedAt + MAX_CAPTURE_LEAD_MS && claimed >= arrivedAt - MAX_CAPTURE_AGE_MS;
  const capturedAt = plausible ? claimed : arrivedAt;
  const judgedAt = Math.min(capturedAt, arrivedAt);

  const problem = assignmentProblem(kebeleId, judgedAt, facts);
  if (problem) return refuse(problem);
  if (!vouched && (!plausible || action.payload.timeUncertain)) return refuse('held_clock');

  const context = contextAt(facts.userId, capturedAt);
  const claim = claimedTermsOf(action);
  if (!claim) return accept(context);
  const terms = judgeTerms(claim, judgedAt, facts);
  return terms.ok ? accept({ ...context, ...terms.value }) : terms;
}
