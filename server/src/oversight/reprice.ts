import { findBand, findById, refuse, repriceMembership, type Repricing } from '@cbhi/domain';
import type { Database } from '../db';
import { loadPeriodVersions } from '../reference';
import type { Caller } from '../users';
import { changeHousehold } from './changes';

/** A band's amounts are those at the sale, or today's for a band that was added since. */
export function reprice(
  db: Database,
  caller: Caller,
  membershipId: string,
  repricing: Repricing,
  now: number,
): Promise<void> {
  return changeHousehold(db, caller, membershipId, now, async (household, context, trx) => {
    const membership = findById(household.memberships, membershipId);
    if (!membership) return refuse('not_found');
    const versions = (await loadPeriodVersions(trx, caller.schemeId)).filter(
      ({ id }) => id === membership.periodId,
    );
    const atSale =
      versions.find(({ version }) => version === membership.periodVersion) ??
      // Release 1.0 did not store the version.
      versions.findLast(({ savedAt }) => savedAt <= Date.parse(membership.enrolledAt));
    const { band } = repricing;
    const period = atSale && (!band || findBand(atSale, band)) ? atSale : versions.at(-1);
    return period
      ? repriceMembership(household, membershipId, repricing, period, context)
      : refuse('not_found');
  });
}
