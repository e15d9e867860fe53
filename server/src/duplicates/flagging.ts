import { randomUUID } from 'node:crypto';
import { addisDay, toInstant, type Household } from '@cbhi/domain';
import { insertRows, type Database } from '../db';
import { findInKebeles } from './in-kebele';
import { findInWoreda } from './in-woreda';

/**
 * Flags what in these households may be on record already. Call it before saving them. It takes a
 * few queries for each kebele, however many households there are.
 */
export async function flagDuplicates(
  trx: Database,
  schemeId: string,
  loaded: readonly Household[],
  changed: readonly Household[],
  now: number,
): Promise<void> {
  if (changed.length === 0) return;
  const today = addisDay(now);
  const findings = [
    ...(await findInKebeles(trx, schemeId, loaded, changed, today)),
    ...(await findInWoreda(trx, schemeId, changed, today)),
  ];
  const opened = { schemeId, status: 'open', createdAt: toInstant(now), resolvedBy: null } as const;
  await insertRows(
    trx,
    'duplicateFlags',
    findings.map((finding) => ({ ...finding, ...opened, id: randomUUID() })),
    { skipExisting: true },
  );
}
