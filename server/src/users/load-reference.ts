import type { Reference } from '@cbhi/domain';
import type { Database } from '../db';
import { loadIndigentLists, loadKebeles, loadPeriods } from '../reference';
import { profileOf, type Caller } from './sessions';

/** All that a phone caches, as of `caller.revision` or later. */
export async function loadReference(db: Database, caller: Caller): Promise<Reference> {
  const periods = await loadPeriods(db, caller);
  return {
    user: profileOf(caller),
    kebeles: await loadKebeles(db, caller),
    periods,
    indigentLists: await loadIndigentLists(db, periods, caller.kebeleIds),
  };
}
