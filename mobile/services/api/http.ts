import {
  ApiError,
  COMPACT_JSON_TYPE,
  errorReplySchema,
  expandJson,
  isProblem,
  LONGEST_CALL_MS,
  MINUTE_MS,
  PHONE_TIME_HEADER,
  versionHeaders,
  type Problem,
} from '@cbhi/domain';
import axios, { isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { ZodType } from 'zod';
import { version } from '../../package.json';
import { parseServerAddress } from './address';
import { causeOfFailure } from './failedCall';
import { watchForSilence } from './silence';

// For the request to go up and the reply to begin, and then between the reply's pieces.
const SILENCE_MS = 2 * MINUTE_MS;
const LONGEST_WAIT_MS = 10 * MINUTE_MS;

/** The status of a call that ran out of time, whichever end gave up. */
export const TIMED_OUT = 408;

const PROBLEM_BY_STATUS: Record<number, Problem> = {
  [TIMED_OUT]: 'rate_limited',
  413: 'too_large',
  429: 'rate_limited',
};

export type Request = AxiosRequestConfig & { token?: string };
/** Makes one call and reads its reply by schema. It rejects only with an `ApiError`. */
export type Http = <Reply>(reply: ZodType<Reply>, request: Request) => Promise<Reply>;

function problemOf(status: number, code: string | undefined): Problem {
  const known = PROBLEM_BY_STATUS[status];
  if (known) return known;
  if (status >= 500)
    return code === 'server_clock' || code === 'server_full' ? code : 'server_error';
  // Our server gives a code with every refusal. A bare 404 or 401 is a proxy's, and says nothing of the work.
  if (code === undefined) return 'bad_reply';
  if (status === 401) return 'unauthorized';
  return isProblem(code) ? code : 'invalid_request';
}

function errorFrom({ status, data, headers }: AxiosResponse): ApiError {
  const body = errorReplySchema.safeParse(data).data;
  return new ApiError(problemOf(status, body?.error), {
    status,
    serverMessage: body?.message,
    retryAfterMs: Math.min(Number(headers['retry-after']) * 1000 || 0, LONGEST_WAIT_MS),
  });
}

function readReply<Reply>(schema: ZodType<Reply>, { data, headers }: AxiosResponse): Reply {
  const isCompact = String(headers['content-type']).startsWith(COMPACT_JSON_TYPE);
  try {
    return schema.parse(isCompact ? expandJson(data) : data);
  } catch {
    // A carrier's or captive portal's page comes with status 200 too.
    throw new ApiError('bad_reply');
  }
}

export interface HttpOptions {
  /** The phone's clock, which goes with every call so that the server can check its own. */
  phoneTime?: () => number;
  silenceMs?: number;
}

export function createHttp(
  serverUrl: string,
  isOnline: () => Promise<boolean>,
  { phoneTime, silenceMs = SILENCE_MS }: HttpOptions = {},
): Http {
  const address = parseServerAddress(serverUrl);

  return async (reply, { token, headers, ...config }) => {
    if (!address.ok) throw new ApiError(address.problem);
    const authorization = token ? { Authorization: `Bearer ${token}` } : {};
    const silence = watchForSilence(silenceMs);
    let response: AxiosResponse;
    try {
      // No instance is made beforehand, so that a start without a connection never loads axios.
      response = await axios.request({
        // Android's own limit covers the whole call, so it is only a backstop: timers stop in the background.
        timeout: LONGEST_CALL_MS,
        transitional: { clarifyTimeoutError: true },
        ...config,
        baseURL: address.value,
        headers: {
          // The default Accept is longer, and an idle sync is to stay under 1 KB.
          Accept: '*/*',
          ...versionHeaders(version),
          ...headers,
          ...authorization,
          [PHONE_TIME_HEADER]: phoneTime?.(),
        },
        signal: silence.signal,
        onDownloadProgress: silence.restart,
      });
    } catch (error) {
      if (!isAxiosError(error)) throw error;
      if (error.response && error.response.status >= 400) throw errorFrom(error.response);
      const cause = causeOfFailure(error);
      if (silence.signal.aborted || error.code === 'ETIMEDOUT' || cause === 'timeout')
        throw new ApiError('offline', { status: TIMED_OUT });
      throw new ApiError(cause ?? ((await isOnline()) ? 'network_error' : 'offline'));
    } finally {
      silence.stop();
    }
    return readReply(reply, response);
  };
}
