import { readCashCursor } from '../cash';
import { inTransaction, readInstallation, type Database, type InstallationTable } from '../db';
import { verifyCashCursor } from '../sync';
import { beginEpoch } from './epoch';

/**
 * Whether a phone has seen writes that this database lacks. Then an older copy was put in its place
 * without `cbhi restore`, such as a copied file or a disk snapshot, and it would issue numbers twice.
 */
export async function isOlderCopy(
  db: Database,
  installation: InstallationTable,
  schemeId: string,
  cashCursor = '',
): Promise<boolean> {
  const seen = readCashCursor(verifyCashCursor(installation, schemeId, cashCursor));
  if (!seen) return false;
  const { sequence } = await db
    .selectFrom('schemes')
    .select('sequence')
    .where('id', '=', schemeId)
    .executeTakeFirstOrThrow();
  return seen.sequence > sequence;
}

/** Treats the database as restored. Returns the new epoch, of which requests at one moment make one. */
export function leaveEpoch(db: Database, epoch: string, now: number): Promise<string> {
  return inTransaction(db, async (trx) => {
    // The write changes nothing, but locks the row.
    const isFirst = await trx
      .updateTable('installation')
      .set({ epoch })
      .where('epoch', '=', epoch)
      .returning('epoch')
      .executeTakeFirst();
    return isFirst ? beginEpoch(trx, now) : (await readInstallation(trx)).epoch;
  });
}
