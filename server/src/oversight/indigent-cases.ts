import { indigentEntryFinder, referenceKey } from '@cbhi/domain';
import { readSnapshot, type Database } from '../db';
import { loadIndigentEntries, type PeriodKey } from '../reference';

export interface ReferenceUse {
  reference: string;
  membershipId: string;
  householdId: string;
  householdNumber: string;
  kebeleId: string;
  enrolledBy: string;
  enrolledAt: string;
}

export interface IndigentCase {
  kind: 'off_list' | 'used_twice';
  /** The same until the case changes, as when a third household uses the reference. */
  key: string;
  /** Oldest first. An off-list case has one. */
  uses: ReferenceUse[];
}

function loadUses(db: Database, { schemeId, id }: PeriodKey): Promise<ReferenceUse[]> {
  return db
    .selectFrom('memberships')
    .innerJoin('households', (join) =>
      join
        .onRef('households.schemeId', '=', 'memberships.schemeId')
        .onRef('households.id', '=', 'memberships.householdId'),
    )
    .select(['indigentRef as reference', 'memberships.id as membershipId', 'householdId'])
    .select(['householdNumber', 'kebeleId', 'enrolledBy', 'enrolledAt'])
    .where('memberships.schemeId', '=', schemeId)
    .where('periodId', '=', id)
    .where('type', '=', 'indigent')
    .where('indigentRef', 'is not', null)
    .where('cancelReason', 'is', null)
    .$narrowType<{ reference: string }>()
    .orderBy('enrolledAt')
    .orderBy('memberships.id')
    .execute();
}

function caseOf(kind: IndigentCase['kind'], uses: ReferenceUse[]): IndigentCase {
  return { kind, key: [kind, ...uses.map((use) => use.membershipId)].join(' '), uses };
}

/** A period's indigent references that are off its list, if it has one, or that several households use. */
export function listIndigentCases(db: Database, period: PeriodKey): Promise<IndigentCase[]> {
  return readSnapshot(db, async (trx) => {
    const entries = await loadIndigentEntries(trx, period);
    const entryFor = indigentEntryFinder(entries);
    const cases: IndigentCase[] = [];
    const byReference = new Map<string, ReferenceUse[]>();
    for (const use of await loadUses(trx, period)) {
      const key = referenceKey(use.reference);
      byReference.set(key, [...(byReference.get(key) ?? []), use]);
      if (entries.length > 0 && !entryFor(use.kebeleId, use.reference)) {
        cases.push(caseOf('off_list', [use]));
      }
    }
    const shared = [...byReference.values()].filter((uses) => uses.length > 1);
    return [...cases, ...shared.map((uses) => caseOf('used_twice', uses))];
  });
}
