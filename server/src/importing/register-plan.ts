import { cardKey, createIdSource } from '@cbhi/domain';
import { repeatableIds, type Database } from '../db';
import { countUnknownPlaces, type Locate, type Location, type UnknownPlace } from './places';
import { type ListedHousehold } from './register-file';

export interface PlannedHousehold extends Location {
  listed: ListedHousehold;
  id: string;
  /** Gives the ids of its members and its membership. */
  newId: () => string;
}

/** What an import would do with each household of a file. */
export interface RegisterPlan {
  toAdd: PlannedHousehold[];
  alreadyImported: number;
  leftOut: ListedHousehold[];
  unknownPlaces: UnknownPlace[];
}

export async function planRegister(
  db: Database,
  schemeId: string,
  households: readonly ListedHousehold[],
  locate: Locate,
): Promise<RegisterPlan> {
  const idOf = await repeatableIds(db);
  const stored = await db
    .selectFrom('households')
    .select(['id', 'cardNumber', 'householdNumber'])
    .where('schemeId', '=', schemeId)
    .execute();
  const storedIds = new Set(stored.map(({ id }) => id));
  const cardHolders = new Map(stored.map((row) => [cardKey(row.cardNumber ?? ''), row]));

  const plan: RegisterPlan = { toAdd: [], alreadyImported: 0, leftOut: [], unknownPlaces: [] };
  const unplaced: { place: string; id: string }[] = [];
  for (const listed of households) {
    // The id follows from the old one, so a second run knows it even after its card number is edited.
    const newId = createIdSource(() => idOf('imported household', schemeId, listed.idKey));
    const id = newId();
    if (storedIds.has(id)) {
      plan.alreadyImported++;
      continue;
    }
    const { place, cardNumber, line, idKey } = listed;
    const location = locate(place, cardNumber);
    if (place && !location) unplaced.push({ place, id: cardNumber });
    const holder = idKey && cardHolders.get(idKey);
    const reason = holder && `${holder.householdNumber} already has this card number`;
    const faults = reason ? [{ line, reason }, ...listed.faults] : listed.faults;
    if (faults.length > 0) plan.leftOut.push({ ...listed, faults });
    else if (location) {
      const village = listed.village || location.village;
      plan.toAdd.push({ listed, id, newId, kebele: location.kebele, village });
    }
  }
  return { ...plan, unknownPlaces: countUnknownPlaces(unplaced) };
}
