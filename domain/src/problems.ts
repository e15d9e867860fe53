export const HOLD_REASONS = [
  'held_late',
  'held_clock',
  'held_deactivated',
  'held_restored',
  'held_reopened',
  'held_discarded',
] as const;

/** Every reason for which input or work can be refused. The codes are stable; the app translates them. */
export const PROBLEMS = [
  // A person's details
  'name_length',
  'name_letters',
  'name_abbreviated',
  'sex_required',
  'relationship_required',
  'birth_required',
  'date_invalid',
  'birth_in_future',
  'age_too_high',
  'spouse_too_young',
  'phone_invalid',
  // A household
  'village_required',
  'text_too_long',
  'text_invalid',
  'one_head',
  'new_head_required',
  'household_too_large',
  'member_removed',
  'member_elsewhere',
  'same_household',
  'temporary_number_taken',
  'card_shared',
  // Membership and money
  'type_required',
  'indigent_ref_required',
  'indigent_pays_nothing',
  'receipt_required',
  'receipt_needs_digit',
  'receipt_used',
  'reference_required',
  'refund_too_large',
  'band_unknown',
  'left_out',
  'amount_required',
  'amount_invalid',
  'amount_ambiguous',
  'amount_decimals',
  'amount_too_large',
  'too_many_payments',
  'already_enrolled',
  'no_earlier_membership',
  'window_closed',
  // Supervision
  'reason_required',
  'window_order',
  'coverage_order',
  'windows_overlap',
  'count_invalid',
  'band_names',
  'period_in_use',
  'stale_version',
  'already_decided',
  // An account
  'display_name_required',
  'username_invalid',
  'username_taken',
  'password_length',
  // Sync
  'invalid_item',
  'unsupported',
  'item_changed',
  'server_clock',
  'id_in_use',
  'not_found',
  'kebele_not_assigned',
  'blocked',
  ...HOLD_REASONS,
  'rejected',
  // A whole request
  'invalid_request',
  'invalid_grant',
  'unauthorized',
  'forbidden',
  'too_large',
  'rate_limited',
  'server_error',
  'server_full',
  'network_error',
  'bad_reply',
  'offline',
  'insecure_address',
  'no_browser',
  'certificate_untrusted',
  'certificate_date',
] as const;

export type Problem = (typeof PROBLEMS)[number];
export type FieldProblems<Field extends string> = Partial<Record<Field, Problem>>;

export type Refusal = { ok: false; problem: Problem };
export type Outcome<T> = { ok: true; value: T } | Refusal;

export function accept<T>(value: T): Outcome<T> {
  return { ok: true, value };
}

export function refuse(problem: Problem): Refusal {
  return { ok: false, problem };
}

export function isProblem(code: unknown): code is Problem {
  return PROBLEMS.includes(code as Problem);
}

/** By its prefix, so that a phone also waits on a reason that a newer server has added. */
export function isHoldReason(code: string | null | undefined): code is `held_${string}` {
  return code?.startsWith('held_') ?? false;
}

/** Drops the fields that have no problem, so that an empty result means valid. */
export function fieldProblems<Field extends string>(
  checks: Record<Field, Problem | null | undefined>,
): FieldProblems<Field> {
  return Object.fromEntries(
    Object.entries(checks).filter(([, found]) => found),
  ) as FieldProblems<Field>;
}

export function firstProblem(problems: FieldProblems<string>): Problem | undefined {
  return Object.values(problems)[0];
}

/** A refusal that ends a use case. Screens and routes turn it into a message or a reply. */
export class RefusedError extends Error {
  constructor(readonly problem: Problem) {
    super(problem);
    this.name = 'RefusedError';
  }
}

export function valueOrThrow<T>(outcome: Outcome<T>): T {
  if (!outcome.ok) throw new RefusedError(outcome.problem);
  return outcome.value;
}
