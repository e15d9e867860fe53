import type { Database } from '../db';
import { findCardHolders } from '../households';

/** Whether a household outside these kebeles holds the card. It says no more, so any officer may ask. */
export async function isCardHeldElsewhere(
  db: Database,
  schemeId: string,
  cardNumber: string,
  kebeleIds: readonly string[],
): Promise<boolean> {
  const holders = await findCardHolders(db, schemeId, [cardNumber]);
  const elsewhere = holders.filter(({ kebeleId }) => !kebeleIds.includes(kebeleId));
  const household = await db
    .selectFrom('households')
    .select('id')
    .where('schemeId', '=', schemeId)
    .where(
      'id',
      'in',
      elsewhere.map(({ householdId }) => householdId),
    )
    .where('mergedInto', 'is', null)
    .executeTakeFirst();
  return household !== undefined;
}
