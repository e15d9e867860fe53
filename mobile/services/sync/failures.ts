import type { Problem } from '@cbhi/domain';

/**
 * What a request that brought no answer means for the work in it.
 * - `wait`: nothing can get through for now. No try is used, and the phone keeps trying.
 * - `retry`: this one went wrong. It uses one of the five tries.
 * - `stop`: the server refused the whole request and would do so again. It uses all five.
 */
export type Failure = 'wait' | 'retry' | 'stop';

const FAILURES: Partial<Record<Problem, Failure>> = {
  offline: 'wait',
  rate_limited: 'wait',
  unauthorized: 'wait',
  certificate_untrusted: 'wait',
  certificate_date: 'wait',
  server_clock: 'wait',
  server_full: 'wait',
  server_error: 'retry',
  network_error: 'retry',
  bad_reply: 'retry',
};

export function failureOf(problem: Problem): Failure {
  return FAILURES[problem] ?? 'stop';
}
