import { SYNC_FORMAT } from '@cbhi/domain';
import { eraseWork } from '../../services/account/eraseWork';
import { updateDeviceState } from '../../services/database/deviceState';
import { rebuildEveryHousehold } from '../../services/database/households';
import { listQueue } from '../../services/queries/queue';
import type { Officer, World } from './world';

/**
 * Signs out and in again. The officer reads the list that the sign-out question is made from, and goes
 * ahead unless it names work that the server has seen and may or may not accept.
 */
export async function signOut({ server }: World, officer: Officer): Promise<string | undefined> {
  const { phone, deeds } = officer;
  const named = (await listQueue(phone)).filter(({ state, ack }) => state !== 'synced' && !ack);
  const unknownToServer = named.every(
    ({ status, kind, item }) => status === 'unsent' && kind !== 'discard' && !item.replaces,
  );
  if (!unknownToServer) return undefined;
  await eraseWork(phone);
  named.forEach(({ id }) => deeds.delete(id));
  deeds.forEach((deed) => (deed.photosErased = true));
  await phone.api.signOut(phone.token).catch(() => undefined);
  await phone.signIn(await server.session(officer.username));
  return named.length > 0 ? 'sign out, erasing work' : 'sign out';
}

/** What an update with a new sync format does to the phone's database. */
export async function updateApp({ phone }: Officer): Promise<string> {
  await phone.db.write(async (sql) => {
    await updateDeviceState(sql, { format: SYNC_FORMAT - 1 });
    await rebuildEveryHousehold(sql);
  });
  return 'update the app';
}
