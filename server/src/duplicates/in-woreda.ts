import {
  activeMembers,
  findDuplicates,
  headOf,
  isOneFamily,
  keysToFind,
  pairPeople,
  parentsOf,
  sharedKeysOf,
  sharedKindOf,
  type Household,
  type IsoDate,
  type Person,
  type SharedKind,
} from '@cbhi/domain';
import { matchKeyRows, type Database } from '../db';
import { findKeyHolders, loadHouseholds, type KeyHolder } from '../households';
import { alikePeople, MAX_FINDINGS_EACH, MAX_HOLDERS, type Finding } from './finding';

/** Below any two alike people, so that these flags wait behind theirs. */
const SHARED_SCORES: Record<SharedKind, number> = { card: 0.5, phone: 0.2 };
/** Namesakes of a parent whose whole families are compared. Only nonsense has more. */
const MAX_NAMESAKES = 20;

interface Search {
  household: Household;
  sharedKeys: string[];
  parents: { person: Person; keys: string[] }[];
}

/** Another household that is worth comparing, and the card or phones that it shares. */
interface Lead {
  household: Household;
  otherId: string;
  sharedKeys: string[];
}

function searchOf(household: Household, today: IsoDate): Search {
  const parents = parentsOf(household).map((person) => ({
    person,
    keys: keysToFind(person, today),
  }));
  return { household, sharedKeys: sharedKeysOf(household), parents };
}

function leadsOf(search: Search, holders: Map<string, KeyHolder[]>, today: IsoDate): Lead[] {
  const { household } = search;
  const shared = new Map<string, string[]>();
  for (const { person, keys } of search.parents) {
    const candidates: (Person & { householdId: string })[] = [];
    for (const holder of keys.flatMap((key) => holders.get(key) ?? [])) {
      const { householdId, kebeleId, fullName, dateOfBirth } = holder;
      if (kebeleId === household.kebeleId || !fullName || !dateOfBirth) continue;
      const dobEstimated = holder.dobEstimated === 1;
      candidates.push({ householdId, fullName, sex: person.sex, dateOfBirth, dobEstimated });
    }
    for (const { match } of findDuplicates(person, candidates, today).slice(0, MAX_NAMESAKES))
      shared.set(match.householdId, []);
  }
  for (const key of search.sharedKeys) {
    const kind = sharedKindOf(key);
    const others = holders.get(key) ?? [];
    if (others.length >= MAX_HOLDERS[kind]) continue;
    for (const { householdId, kebeleId } of others) {
      // Neighbours lend each other a phone.
      if (kind === 'phone' && kebeleId === household.kebeleId) continue;
      shared.set(householdId, [...(shared.get(householdId) ?? []), key]);
    }
  }
  return [...shared].map(([otherId, sharedKeys]) => ({ household, otherId, sharedKeys }));
}

function compare(lead: Lead, found: Household, today: IsoDate): Finding[] {
  const { sharedKeys } = lead;
  const [household, other] =
    found.createdAt > lead.household.createdAt ? [found, lead.household] : [lead.household, found];
  const [head, otherHead] = [headOf(household), headOf(other)];
  if (!head || !otherHead) return [];
  const { kebeleId } = household;
  const [family, otherFamily] = [activeMembers(household), activeMembers(other)];
  const pairs = pairPeople(family, otherFamily, today);
  const arePairsTrusted =
    sharedKeys.length > 0 || isOneFamily(pairs, [family.length, otherFamily.length]);
  return [
    ...(arePairsTrusted ? pairs : []).map(({ person, match, score }) =>
      alikePeople(kebeleId, person.id, match.id, score),
    ),
    ...sharedKeys.map((sharedKey) => ({
      kebeleId,
      memberId: head.id,
      matchMemberId: otherHead.id,
      pairKey: [sharedKey, ...[household.id, other.id].sort()].join(' '),
      score: SHARED_SCORES[sharedKindOf(sharedKey)],
      sharedKey,
    })),
  ];
}

/**
 * The same family or phone in another kebele, and the same card anywhere. Every changed household
 * is checked, so a pair that was stored unflagged comes up when either of them renews.
 */
export async function findInWoreda(
  trx: Database,
  schemeId: string,
  changed: readonly Household[],
  today: IsoDate,
): Promise<Finding[]> {
  const households = new Map(changed.map((household) => [household.id, household]));
  const searches = changed.map((household) => searchOf(household, today));
  const wanted = searches.flatMap(({ sharedKeys, parents }) =>
    sharedKeys.concat(...parents.map(({ keys }) => keys)),
  );
  const holders = new Map<string, KeyHolder[]>(wanted.map((key) => [key, []]));
  for (const holder of await findKeyHolders(trx, schemeId, [...holders.keys()])) {
    // The stored keys of the changed households are out of date. Each adds its own in turn.
    if (!households.has(holder.householdId)) holders.get(holder.key)?.push(holder);
  }
  const leads = searches.map((search) => {
    const found = leadsOf(search, holders, today);
    for (const holder of matchKeyRows(schemeId, search.household))
      holders.get(holder.key)?.push(holder);
    return found;
  });

  const unloaded = leads.flat().flatMap(({ otherId }) => (households.has(otherId) ? [] : otherId));
  if (unloaded.length > 0) {
    for (const other of await loadHouseholds(trx, schemeId, unloaded))
      households.set(other.id, other);
  }
  return leads.flatMap((ofHousehold) =>
    ofHousehold
      .map((lead) => compare(lead, households.get(lead.otherId) as Household, today))
      .filter((findings) => findings.length > 0)
      .slice(0, MAX_FINDINGS_EACH)
      .flat(),
  );
}
