import { createHash } from 'node:crypto';
import type { CashPage } from '@cbhi/domain';
import { readSnapshot, type Database } from '../db';
import { loadAccepted } from './accepted';
import { loadUnacceptedCash } from './unaccepted';

interface Position {
  sequence: number;
  /** Of the unaccepted entries that the phone has. They have no sequence, as they can also vanish. */
  digest: string;
}

/** `sequence.digest`. Any other cursor starts over. */
export function readCashCursor(cursor: string): Position | undefined {
  const [, sequence, digest] = /^(\d{1,10})\.([\w-]+)$/.exec(cursor) ?? [];
  return digest === undefined ? undefined : { sequence: Number(sequence), digest };
}

/** What has changed in a user's book since the cursor, or nothing when the cursor is current. */
export function readCashPage(
  db: Database,
  { schemeId, userId }: { schemeId: string; userId: string },
  cursor: string,
  receiptsPerPage: number,
): Promise<CashPage | undefined> {
  return readSnapshot(db, async (trx) => {
    const known = readCashCursor(cursor);
    const { sequence: latest } = await trx
      .selectFrom('schemes')
      .select('sequence')
      .where('id', '=', schemeId)
      .executeTakeFirstOrThrow();
    if (known?.sequence === latest) return undefined;

    const since = known?.sequence ?? -1;
    // A page ends with a whole commit.
    const lastOnPage = await trx
      .selectFrom('payments')
      .select('sequence')
      .where('schemeId', '=', schemeId)
      .where('receivedBy', '=', userId)
      .where('sequence', '>', since)
      .orderBy('sequence')
      .limit(1)
      .offset(receiptsPerPage)
      .executeTakeFirst();
    const until = lastOnPage?.sequence ?? latest;
    const accepted = await loadAccepted(trx, { schemeId, userId, changed: [since, until] });
    const unaccepted = await loadUnacceptedCash(trx, schemeId, userId);
    const digest = createHash('sha256').update(JSON.stringify(unaccepted)).digest('base64url');
    const shortDigest = digest.slice(0, 11);
    return {
      cursor: [until, shortDigest].join('.'),
      fromStart: !known || undefined,
      more: until < latest || undefined,
      accepted: accepted.length > 0 ? accepted : undefined,
      unaccepted: shortDigest === known?.digest ? undefined : unaccepted,
    };
  });
}
