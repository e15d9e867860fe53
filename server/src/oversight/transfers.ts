import {
  contextAt,
  createHousehold,
  permanentNumber,
  RefusedError,
  transferMembers,
  valueOrThrow,
  type ActionContext,
  type Household,
  type Transfer,
} from '@cbhi/domain';
import { inScheme, repeatableIds, takeSerials, type Database } from '../db';
import { flagDuplicates } from '../duplicates/flagging';
import { loadOwners, logChanges, saveHouseholds } from '../households';
import type { Caller } from '../users';
import { requireOwner } from './changes';

async function splitOff(
  trx: Database,
  caller: Caller,
  id: string,
  from: Household,
  transfer: Transfer,
  context: ActionContext,
): Promise<Household> {
  const { kebeleId = from.kebeleId, village = from.village } = transfer;
  if (!caller.kebeleIds.includes(kebeleId)) throw new RefusedError('not_found');
  const number = permanentNumber(await takeSerials(trx, 'household', 1, Date.parse(context.at)));
  // It never had a temporary number, so its permanent one stands for both.
  const input = { id, kebeleId, village, temporaryNumber: number, members: [] };
  return { ...valueOrThrow(createHousehold(input, context)), splitFrom: from.id };
}

async function copyPhoto(
  trx: Database,
  schemeId: string,
  memberId: string,
  newId: string,
): Promise<void> {
  const photo = await trx
    .selectFrom('photos')
    .selectAll()
    .where('schemeId', '=', schemeId)
    .where('memberId', '=', memberId)
    .executeTakeFirst();
  if (photo)
    await trx
      .insertInto('photos')
      .values({ ...photo, memberId: newId })
      .execute();
}

/** Takes people to another household, or with none named, to a new one. Returns the one that they join. */
export function transferPeople(
  db: Database,
  caller: Caller,
  fromId: string,
  transfer: Transfer,
  now: number,
): Promise<Household> {
  const { schemeId } = caller;
  const context = contextAt(caller.userId, now);
  return inScheme(db, schemeId, async (trx, scheme) => {
    const loaded = await loadOwners(trx, schemeId, [fromId, transfer.toHouseholdId ?? fromId]);
    const from = requireOwner(loaded, fromId);
    // Repeated after a restore, it must make the same records, since phones resend work that names
    // them. A member's record leaves its household only once, so no id comes twice.
    const idOf = await repeatableIds(trx);
    const head = transfer.members.find(({ relationship }) => relationship === 'head');
    const splitId = idOf('split household', schemeId, head?.memberId ?? from.id);
    const to = transfer.toHouseholdId
      ? requireOwner(loaded, transfer.toHouseholdId)
      : await splitOff(trx, caller, splitId, from, transfer, context);
    const movers = transfer.members.map((mover) => ({
      ...mover,
      newId: idOf('moved member', schemeId, mover.memberId),
    }));
    const { households, changes } = valueOrThrow(
      transferMembers(from, to, movers, transfer, context),
    );
    await flagDuplicates(trx, schemeId, loaded, households, now);
    await saveHouseholds(trx, scheme, loaded, households, now);
    await logChanges(trx, caller, changes, now);
    for (const { memberId, newId } of movers) await copyPhoto(trx, schemeId, memberId, newId);
    return to;
  });
}
