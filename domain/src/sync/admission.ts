import { contextAt } from '../actions/apply';
import type { ActionContext } from '../actions/context';
import { claimedTermsOf } from '../actions/subjects';
import type { Household } from '../household/model';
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

/** When one sign-in was sent the scheme's periods or kebeles, as of a revision. */
export interface Delivery {
  subject: 'periods' | 'kebeles';
  revision: number;
  at: number;
}

/** What decides whether an officer was allowed to do a piece of work at the time that they did it. */
export interface AdmissionInput {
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
  /** A supervisor accepted it, or the server did before a restore. Its timing is not questioned again. */
  approvedBy?: 'supervisor' | 'acknowledgement';
}

/** The newest revision that the phone had been sent by `time`. */
function revisionKnown(
  subject: Delivery['subject'],
  time: number,
  { deliveries }: AdmissionInput,
): number {
  const known = deliveries.filter((one) => one.subject === subject && one.at <= time);
  return known.reduce((highest, one) => Math.max(highest, one.revision), 0);
}

function assignmentProblem(kebeleId: string, time: number, input: AdmissionInput): Problem | null {
  // A restore may have lost the kebele itself, and the work then waits for it to be added again.
  if (input.approvedBy === 'acknowledgement')
    return input.kebeleIds.includes(kebeleId) ? null : 'not_found';
  const assignments = input.assignments.filter((one) => one.kebeleId === kebeleId);
  const ends = assignments.flatMap((assignment) => assignment.ended ?? []);
  if (assignments.length === 0) return 'kebele_not_assigned';
  if (ends.length < assignments.length || input.approvedBy) return null;
  // An officer who was moved while offline worked in good faith until the phone was told.
  const last = ends.reduce((a, b) => (a.revision > b.revision ? a : b));
  if (revisionKnown('kebeles', time, input) >= last.revision) return 'kebele_not_assigned';
  return input.arrivedAt > last.at + GRACE_MS ? 'held_late' : null;
}

/** The end of the window's last day, or the moment at which the period stopped being open. */
function windowEndedAt(versions: readonly PeriodVersion[], latest: PeriodVersion): number {
  const lastOpen = versions.map((version) => version.status).lastIndexOf('open');
  const closedAt = versions[lastOpen + 1]?.savedAt ?? Infinity;
  return Math.min(startOfAddisDay(latest.windowEnd) + DAY_MS, closedAt);
}

function judgeTerms(
  claim: { periodId: string; periodVersion: number },
  capturedAt: number,
  input: AdmissionInput,
): Outcome<{ period: Period; late: boolean }> {
  const time = Math.min(capturedAt, input.arrivedAt);
  const versions = input.periodVersions.filter((version) => version.id === claim.periodId);
  // A phone that had been sent a new price cannot go on claiming the old one.
  const known = revisionKnown('periods', time, input);
  const onPhone = versions
    .filter((one) => one.version <= claim.periodVersion || one.revision <= known)
    .pop();
  const latest = versions[versions.length - 1];
  if (!onPhone || !latest) return refuse('not_found');
  const endedAt = windowEndedAt(versions, latest);
  if (!input.approvedBy) {
    // If a restore lost the version that opened the window, the work waits for it to be opened again.
    const lost = claim.periodVersion > latest.version;
    if (!isWindowOpen(onPhone, addisDay(time))) {
      if (lost) return refuse('not_found');
      // By the phone's clock the window had opened, and the server's may be the one that is wrong.
      return refuse(isWindowOpen(onPhone, addisDay(capturedAt)) ? 'held_clock' : 'window_closed');
    }
    if (input.arrivedAt > endedAt + GRACE_MS) return refuse('held_late');
  }
  // The price is the one the family was told, but everyone in a period has the same coverage.
  const { coverageStart, coverageEnd } = latest;
  const period = { ...onPhone, coverageStart, coverageEnd };
  return accept({ period, late: input.arrivedAt >= endedAt });
}

/**
 * When work that has been waiting really arrived. The server's clock may have been wrong when it noted
 * `recordedAt`, and a payment would then be dated in the wrong year.
 */
export function trueArrival(recordedAt: number, capturedAt: number, now: number): number {
  const serverWasBehind = capturedAt > recordedAt + GRACE_MS && capturedAt <= now;
  return serverWasBehind ? capturedAt : Math.min(recordedAt, now);
}

/** When work counts as done: at the time that it claims, unless that is impossible. */
export function captureTime(claimed: number, arrivedAt: number): number {
  const plausible =
    claimed <= arrivedAt + MAX_CAPTURE_LEAD_MS && claimed >= arrivedAt - MAX_CAPTURE_AGE_MS;
  return plausible ? claimed : arrivedAt;
}

/** Judges work by when it was captured, under the terms and assignment that its phone then knew. */
export function admit(
  action: HouseholdAction,
  kebeleId: string,
  input: AdmissionInput,
): Outcome<ActionContext> {
  const { arrivedAt, approvedBy } = input;
  const claimed = Date.parse(action.payload.capturedAt);
  const capturedAt = captureTime(claimed, arrivedAt);
  const plausible = capturedAt === claimed;

  const problem = assignmentProblem(kebeleId, Math.min(capturedAt, arrivedAt), input);
  if (problem) return refuse(problem);
  if (!approvedBy && (!plausible || action.payload.timeUncertain)) return refuse('held_clock');

  const context = contextAt(input.userId, capturedAt);
  const claim = claimedTermsOf(action);
  if (!claim) return accept(context);
  const terms = judgeTerms(claim, capturedAt, input);
  return terms.ok ? accept({ ...context, ...terms.value }) : terms;
}

/**
 * The same for work on a household that exists. If it has left the officer's kebele, work from before
 * that is accepted. Later work may be that of a phone that had not heard, so a supervisor decides.
 */
export function admitOnHousehold(
  action: HouseholdAction,
  household: Household | undefined,
  input: AdmissionInput,
): Outcome<ActionContext> {
  if (!household) return refuse('not_found');
  const wasAssigned = ({ kebeleId }: { kebeleId: string }): boolean =>
    input.assignments.some((one) => one.kebeleId === kebeleId);
  const here =
    wasAssigned(household) || input.approvedBy === 'acknowledgement'
      ? admit(action, household.kebeleId, input)
      : undefined;
  const former = household.formerKebeles.filter(wasAssigned).pop();
  // To a stranger, another kebele's household must look like one that does not exist.
  if (here?.ok || !former) return here ?? refuse('not_found');
  const there = admit(action, former.kebeleId, input);
  const leftAt = Date.parse(former.leftAt);
  const late =
    Date.parse(action.payload.capturedAt) > leftAt || input.arrivedAt > leftAt + GRACE_MS;
  return there.ok && late && !input.approvedBy ? refuse('held_late') : there;
}
