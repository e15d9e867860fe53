import { accept, refuse, type Outcome } from '@cbhi/domain';

const SECURE = /^https:\/\/[a-z0-9.-]+(:\d{1,5})?$/;
const LOOPBACK = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d{1,5})?$/;

/** A server's origin as typed, tidied. Anything but TLS is refused, except to the phone itself. */
export function parseServerAddress(typed: string): Outcome<string> {
  const bare = typed
    .trim()
    .toLowerCase()
    .replace(/(\/app)?\/*$/, '');
  const origin = bare.includes('://') ? bare : `https://${bare}`;
  return SECURE.test(origin) || LOOPBACK.test(origin) ? accept(origin) : refuse('insecure_address');
}
