import {
  findDuplicates,
  type Household,
  type IsoDate,
  type Member,
  type Person,
} from '@cbhi/domain';
import { readHouseholds } from '../database/households';
import { lookUp, lookupKeys, readPeers } from '../database/indexes';
import type { Device } from '../device';

export interface PossibleDuplicate<P extends Person> {
  person: P;
  match: Member;
  household: Household;
}

/** Known members of the kebele who may be these people. A person never matches the record with their id. */
export function findPossibleDuplicates<P extends Person & { id: string }>(
  device: Device,
  kebeleId: string,
  people: P[],
  today: IsoDate,
): Promise<PossibleDuplicate<P>[]> {
  return device.db.read(async (sql) => {
    const found: PossibleDuplicate<P>[] = [];
    for (const person of people) {
      const candidates = await readPeers(sql, kebeleId, person, today);
      for (const { match: candidate } of findDuplicates(person, candidates, today)) {
        const [household] = await readHouseholds(sql, [candidate.householdId]);
        const match = household?.members[candidate.place];
        if (household && match && match.id !== person.id) found.push({ person, match, household });
      }
    }
    return found;
  });
}

/** The households on this phone that hold a receipt number or an indigent reference in a period. */
export function findHolders(
  device: Device,
  kind: 'receipt' | 'indigent',
  periodId: string,
  reference: string,
): Promise<Household[]> {
  return device.db.read(async (sql) =>
    readHouseholds(sql, await lookUp(sql, lookupKeys[kind](periodId, reference))),
  );
}

/** The other households on this phone that hold a card number. */
export function findCardHolders(
  device: Device,
  cardNumber: string,
  ownId: string,
): Promise<Household[]> {
  return device.db.read(async (sql) => {
    const holders = await readHouseholds(sql, await lookUp(sql, lookupKeys.card(cardNumber)));
    return holders.filter(({ id, mergedInto }) => id !== ownId && !mergedInto);
  });
}
