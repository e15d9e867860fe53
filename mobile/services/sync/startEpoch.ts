import type { Sql } from '../database/connection';
import { updateDeviceState } from '../database/deviceState';
import { markEveryHouseholdStale } from '../database/households';
import { sendPhotosAgain } from '../database/photos';
import { askAllAgain } from '../database/queue';

/** The server was restored from a backup: everything goes again, and every household is pulled again. */
export async function startEpoch(sql: Sql, epoch: string): Promise<void> {
  await askAllAgain(sql);
  await sendPhotosAgain(sql);
  await markEveryHouseholdStale(sql);
  await updateDeviceState(sql, { epoch, revision: 0, pulls: {} });
}
