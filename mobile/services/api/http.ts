import { ApiError, errorReplySchema, isProblem, MINUTE_MS, type Problem } from '@cbhi/domain';
import { create, isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { ZodType } from 'zod';
import { parseServerAddress } from './address';

// Long enough for a full page or batch on a GPRS link.
const TIMEOUT_MS = 2 * MINUTE_MS;
const LONGEST_WAIT_MS = 10 * MINUTE_MS;

const PROBLEM_BY_STATUS: Record<number, Problem> = {
  401: 'unauthorized',
  408: 'rate_limited',
  413: 'too_large',
  429: 'rate_limited',
};

export type Request = AxiosRequestConfig & { token?: string };
/** Makes one call and reads its reply by schema. It rejects only with an `ApiError`. */
export type Http = <Reply>(reply: ZodType<Reply>, request: Request) => Promise<Reply>;

function errorFrom({ status, data, headers }: AxiosResponse): ApiError {
  const body = errorReplySchema.safeParse(data).data;
  const refusal = isProblem(body?.error) ? body.error : 'invalid_request';
  return new ApiError(PROBLEM_BY_STATUS[status] ?? (status >= 500 ? 'server_error' : refusal), {
    status,
    serverMessage: body?.message,
    retryAfterMs: Math.min(Number(headers['retry-after']) * 1000 || 0, LONGEST_WAIT_MS),
  });
}

export function createHttp(
  serverUrl: string,
  isOnline: () => Promise<boolean>,
  timeout = TIMEOUT_MS,
): Http {
  const address = parseServerAddress(serverUrl);
  const instance = create({ timeout, transitional: { clarifyTimeoutError: true } });

  return async (reply, { token, headers, ...config }) => {
    if (!address.ok) throw new ApiError(address.problem);
    const authorization = token ? { Authorization: `Bearer ${token}` } : {};
    const started = Date.now();
    let data: unknown;
    try {
      ({ data } = await instance.request({
        ...config,
        baseURL: address.value,
        headers: { ...headers, ...authorization },
      }));
    } catch (error) {
      if (!isAxiosError(error)) throw error;
      if (error.response && error.response.status >= 400) throw errorFrom(error.response);
      // Android reports its own time limit as an ordinary network error.
      const timedOut = error.code === 'ETIMEDOUT' || Date.now() - started >= timeout;
      throw new ApiError(timedOut || !(await isOnline()) ? 'offline' : 'network_error');
    }
    // A carrier's or captive portal's page comes with status 200 too.
    const parsed = reply.safeParse(data);
    if (!parsed.success) throw new ApiError('bad_reply');
    return parsed.data;
  };
}
