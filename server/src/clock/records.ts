import { toInstant } from '@cbhi/domain';
import { readInstallation, type Database } from '../db';

/** The latest time that both the server and some phone have reached, or 0. */
export async function readReachedAt(db: Database): Promise<number> {
  const { reachedAt } = await readInstallation(db);
  return reachedAt ? Date.parse(reachedAt) : 0;
}

export async function saveReachedAt(db: Database, time: number): Promise<void> {
  await db
    .updateTable('installation')
    .set({ reachedAt: toInstant(time) })
    .execute();
}
