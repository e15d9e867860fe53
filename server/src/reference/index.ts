import type { Reference } from '@cbhi/domain';
import type { Database } from '../db';
import { profileOf, type Caller } from '../users/sessions';
import { loadKebeles } from './kebeles';
import { loadPeriods } from './periods';

export * from './assignments';
export * from './deliveries';
export * from './kebeles';
export * from './periods';

/** All that a phone caches, as of `caller.revision` or later. */
export async function loadReference(db: Database, caller: Caller): Promise<Reference> {
  return {
    user: profileOf(caller),
    kebeles: await loadKebeles(db, caller),
    periods: await loadPeriods(db, caller),
  };
}
