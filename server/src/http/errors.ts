import { problemOf, RefusedError, type Problem } from '@cbhi/domain';
import type { FastifyError } from 'fastify';
import { isDiskFull } from '../db';

/** Any other refusal is a 400. */
const STATUSES: Partial<Record<Problem, number>> = {
  unauthorized: 401,
  invalid_grant: 401,
  forbidden: 403,
  not_found: 404,
  already_decided: 409,
  already_enrolled: 409,
  card_shared: 409,
  held_discarded: 409,
  held_reopened: 409,
  id_in_use: 409,
  period_in_use: 409,
  receipt_used: 409,
  stale_version: 409,
  username_taken: 409,
  windows_overlap: 409,
  too_large: 413,
  rate_limited: 429,
  server_error: 500,
  server_clock: 503,
  server_full: 503,
};

/** For people who call the API by hand. The app translates the code instead. */
const MESSAGES: Partial<Record<Problem, string>> = {
  unauthorized: 'Sign in to continue.',
  invalid_grant: 'This sign-in has expired or was already used. Sign in again.',
  forbidden: 'This account is not allowed to do that.',
  not_found: 'Nothing was found here.',
  card_shared: 'Several households have this card number. Use the household number.',
  invalid_request: 'The request could not be read.',
  stale_version: 'Someone else has changed this. Load it again, then save.',
  period_in_use: 'A period that has memberships cannot return to draft.',
  windows_overlap: "The window overlaps another period's.",
  window_order: 'The window ends before it starts.',
  coverage_order: 'Coverage must end after it starts, and not before the window ends.',
  too_large: 'The request is too large. Send less at a time.',
  rate_limited: 'Too many requests. Wait, then try again.',
  server_error: 'The server failed. Try again later.',
  server_clock: "The server's clock looks wrong. Check its date and time, then try again.",
  server_full: "The server's disk is full. Free some space, then try again.",
};

export interface Failure {
  status: number;
  body: { error: Problem; message: string };
}

export function failureOf(problem: Problem, status = STATUSES[problem] ?? 400): Failure {
  const message = MESSAGES[problem] ?? `The request was refused: ${problem.replaceAll('_', ' ')}.`;
  return { status, body: { error: problem, message } };
}

/** Nothing of an unexpected error reaches the client, since it may quote SQL or its values. */
export function explain(error: FastifyError): Failure {
  if (error instanceof RefusedError) return failureOf(error.problem);
  if (isDiskFull(error)) return failureOf('server_full');
  if (error.validation) {
    const { status, body } = failureOf(problemOf(error.validation, 'invalid_request'));
    const [issue] = error.validation;
    const place = `${error.validationContext}${issue?.instancePath}`;
    return { status, body: { ...body, message: `${place}: ${issue?.message}`.slice(0, 300) } };
  }
  const status = error.statusCode ?? 500;
  if (status === 413) return failureOf('too_large');
  if (status === 404) return failureOf('not_found');
  return status >= 400 && status < 500
    ? failureOf('invalid_request', status)
    : failureOf('server_error');
}
