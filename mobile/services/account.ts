import { clockAtContact, type TokenReply } from '@cbhi/domain';
import { writeFacts } from './database/facts';
import { removePhotos } from './database/photos';
import type { Device } from './device';

/** Caches what a sign-in told the phone. Work already on it is untouched. */
export function recordSignIn(device: Device, reply: TokenReply): Promise<void> {
  return device.db.write((sql) =>
    writeFacts(sql, {
      profile: reply.user,
      clock: clockAtContact(Date.parse(reply.serverTime), device.deviceTime()),
      numbering: { deviceNumber: reply.deviceNumber, issued: 0 },
    }),
  );
}

const ERASED_AT_SIGN_OUT = ['households', 'listings', 'people', 'lookups', 'notices', 'drafts'];

/**
 * Erases households and unsynced work. Acknowledged items stay, encrypted, because after a restore
 * they may be the only copy. Returns whether any are left.
 */
export async function eraseWork(device: Device): Promise<boolean> {
  const kept = await device.db.writeQuietly(async (sql) => {
    for (const table of ERASED_AT_SIGN_OUT) await sql.run(`DELETE FROM ${table}`);
    await sql.run("DELETE FROM queue WHERE state <> 'synced'");
    await sql.run('UPDATE queue SET settled = 1');
    await writeFacts(sql, { pulls: {}, revision: 0, lastSyncAt: null });
    return sql.all('SELECT 1 FROM queue LIMIT 1');
  });
  await removePhotos(device, 'TRUE');
  return kept.length > 0;
}
