import { HOLD_REASONS } from '@cbhi/domain';
import type { Database } from '../db';

/**
 * A backup's held items may since have been accepted, corrected or discarded, and only their phones
 * know. So each waits, its cash still listed, until its phone sends it again and it is judged anew.
 * A closed account's phone cannot sign in to do that, so its items stay with the supervisor.
 */
export async function reopenHeldItems(trx: Database): Promise<void> {
  await trx
    .updateTable('syncItems')
    .set({ error: 'blocked' })
    .where('error', 'in', HOLD_REASONS)
    .where('userId', 'in', trx.selectFrom('users').select('id').where('deactivatedAt', 'is', null))
    .execute();
}
