import type { InstallationTable } from '../db';
import { sign, verify } from './signatures';

/*
 * A cash cursor also proves how far the database had come, and one from further on than the database
 * is now starts a new epoch. That signs everyone out, so a client must not be able to make one up.
 */

export type CursorKey = Pick<InstallationTable, 'secret' | 'epoch'>;

export function signCashCursor(
  { secret, epoch }: CursorKey,
  schemeId: string,
  cursor: string,
): string {
  return sign(secret, cursor, ['cash', schemeId, epoch]);
}

/** The empty cursor, which starts over, unless this server gave it out in this epoch. */
export function verifyCashCursor(
  { secret, epoch }: CursorKey,
  schemeId: string,
  signed: string,
): string {
  return verify(secret, signed, ['cash', schemeId, epoch]) ?? '';
}
