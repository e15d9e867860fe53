import { toInstant, type KeptCover, type Period } from '@cbhi/domain';
import { insertRows, type Database, type SchemesTable } from '../db';

export function membershipsIn(trx: Database, { schemeId, id }: Period) {
  return trx.selectFrom('memberships').where('schemeId', '=', schemeId).where('periodId', '=', id);
}

/** Cover that people took to other households ends with its period too. Returns those households. */
async function moveKeptCover(trx: Database, before: Period, period: Period): Promise<string[]> {
  const { schemeId, coverageStart, coverageEnd } = period;
  const memberships = await membershipsIn(trx, period).select('id').execute();
  const inPeriod = new Set(memberships.map(({ id }) => id));
  const members = await trx
    .selectFrom('members')
    .select(['id', 'householdId', 'keptCover'])
    .where('schemeId', '=', schemeId)
    .where('keptCover', '<>', '[]')
    .execute();
  const move = (span: KeptCover): KeptCover => ({
    ...span,
    from:
      span.from === before.coverageStart || span.from < coverageStart ? coverageStart : span.from,
    until: span.until === before.coverageEnd || span.until > coverageEnd ? coverageEnd : span.until,
  });
  const householdIds: string[] = [];
  for (const { id, householdId, keptCover } of members) {
    const spans: KeptCover[] = JSON.parse(keptCover);
    const moved = JSON.stringify(
      spans.map((span) => (inPeriod.has(span.membershipId) ? move(span) : span)),
    );
    if (moved === keptCover) continue;
    await trx
      .updateTable('members')
      .set({ keptCover: moved })
      .where('schemeId', '=', schemeId)
      .where('id', '=', id)
      .execute();
    householdIds.push(householdId);
  }
  return householdIds;
}

/** Who is core depends on the first day of cover, so the report's tallies may no longer hold. */
async function askForRecounts(trx: Database, schemeId: string, now: number): Promise<void> {
  const kebeles = await trx
    .selectFrom('kebeles')
    .select(['schemeId', 'id as kebeleId'])
    .where('schemeId', '=', schemeId)
    .execute();
  const recounts = kebeles.map((kebele) => ({ ...kebele, changedAt: toInstant(now) }));
  await insertRows(trx, 'recounts', recounts, { skipExisting: true });
}

/** Everyone in a period has its coverage, and phones learn of the change by their next pull. */
export async function moveCoverage(
  trx: Database,
  scheme: SchemesTable,
  before: Period,
  period: Period,
  now: number,
): Promise<void> {
  await askForRecounts(trx, scheme.id, now);
  await trx
    .updateTable('memberships')
    .set({ coverageStart: period.coverageStart, coverageEnd: period.coverageEnd })
    .where('schemeId', '=', scheme.id)
    .where('periodId', '=', period.id)
    .execute();
  const otherIds = await moveKeptCover(trx, before, period);
  await trx
    .updateTable('households')
    .set((eb) => ({ sequence: scheme.sequence, version: eb('version', '+', 1) }))
    .where('schemeId', '=', scheme.id)
    .where((eb) =>
      eb.or([
        eb('id', 'in', membershipsIn(trx, period).select('householdId')),
        eb('id', 'in', otherIds),
      ]),
    )
    .execute();
}
