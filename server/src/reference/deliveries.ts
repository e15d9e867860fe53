import { toInstant, type Delivery } from '@cbhi/domain';
import type { Database } from '../db';

export async function loadDeliveries(db: Database, sessionId: string): Promise<Delivery[]> {
  const rows = await db
    .selectFrom('deliveries')
    .select(['subject', 'revision', 'deliveredAt'])
    .where('sessionId', '=', sessionId)
    .orderBy('revision')
    .orderBy('subject')
    .execute();
  return rows.map(({ deliveredAt, ...row }) => ({ ...row, at: Date.parse(deliveredAt) }));
}

/**
 * Only the first delivery of a revision is kept. Read `revision` before the data that goes out, so that
 * a phone is never taken to know more than it was sent.
 */
export async function recordDelivery(
  db: Database,
  sessionId: string,
  subjects: readonly Delivery['subject'][],
  revision: number,
  at: number,
): Promise<void> {
  for (const subject of subjects) {
    // Selected from the session, which may have been revoked since the request began.
    await db
      .insertInto('deliveries')
      .columns(['sessionId', 'subject', 'revision', 'deliveredAt'])
      .expression((eb) =>
        eb
          .selectFrom('sessions')
          .select([
            'id',
            eb.val(subject).as('subject'),
            eb.lit(revision).as('revision'),
            eb.val(toInstant(at)).as('deliveredAt'),
          ])
          .where('id', '=', sessionId),
      )
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}
