import { cardKey, RefusedError, type Household } from '@cbhi/domain';
import type { Database } from '../db';
import { loadOwners } from './load';
import { findCardHolders } from './match-keys';

async function idsByNumber(db: Database, schemeId: string, typed: string): Promise<string[]> {
  const spellings = [typed, typed.toUpperCase()];
  const column = spellings[1]?.startsWith('T-') ? 'temporaryNumber' : 'householdNumber';
  const numbered = await db
    .selectFrom('households')
    .select('id')
    .where('schemeId', '=', schemeId)
    // Given a list, SQLite would search the whole scheme in place of the number's index.
    .where((eb) => eb.or(spellings.map((spelling) => eb(column, '=', spelling))))
    // A temporary number is opaque, so both spellings may be in use.
    .orderBy((eb) => eb(column, '=', typed), 'desc')
    .executeTakeFirst();
  if (numbered) return [numbered.id];
  const holders = cardKey(typed) ? await findCardHolders(db, schemeId, [typed]) : [];
  return holders.map((holder) => holder.householdId);
}

/**
 * The one household in these kebeles with this permanent number, temporary number or card number,
 * in that order. The numbers of a household that was merged away lead to the one that was kept.
 */
export async function requireHouseholdByNumber(
  db: Database,
  { schemeId, kebeleIds }: { schemeId: string; kebeleIds: readonly string[] },
  number: string,
): Promise<Household> {
  const owners = await loadOwners(db, schemeId, await idsByNumber(db, schemeId, number.trim()));
  const [household, another] = owners.filter(
    ({ mergedInto, kebeleId }) => !mergedInto && kebeleIds.includes(kebeleId),
  );
  if (!household) throw new RefusedError('not_found');
  // Either answer could be another family's cover.
  if (another) throw new RefusedError('card_shared');
  return household;
}
