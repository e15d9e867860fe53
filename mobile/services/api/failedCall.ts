import type { AxiosError } from 'axios';

export type FailureCause = 'timeout' | 'certificate_date' | 'certificate_untrusted';

// React Native reports all of these as one network error, and passes on only the system's words.
// The first match counts. Words such as "SSL" alone would also match a signal that broke off.
const CAUSES: [FailureCause, RegExp][] = [
  // OkHttp's limit on a whole call.
  ['timeout', /^timeout$/],
  [
    'certificate_date',
    /chain validation failed|unacceptable certificate|timestamp check failed|certificate.*(expired|not (yet )?valid)/i,
  ],
  ['certificate_untrusted', /trust anchor|^hostname \S+ not verified|certificate/i],
];

/** Why a call got no reply, where the phone says so. A browser never does. */
export function causeOfFailure({ code, request }: AxiosError): FailureCause | null {
  // Reading the text of a call that asked for bytes throws.
  if (code !== 'ERR_NETWORK' || request?.responseType) return null;
  const words: string = request?.responseText ?? '';
  return CAUSES.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
}
