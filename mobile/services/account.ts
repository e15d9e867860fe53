import { clockAtContact, type TokenReply } from '@cbhi/domain';
import { updateDeviceState } from './database/deviceState';
import type { Device } from './device';

/** Caches what a sign-in told the phone. Work already on it is untouched. */
export function recordSignIn(device: Device, reply: TokenReply): Promise<void> {
  return device.db.write((sql) =>
    updateDeviceState(sql, {
      profile: reply.user,
      clock: clockAtContact(Date.parse(reply.serverTime), device.phoneTime()),
      numbering: { deviceNumber: reply.deviceNumber, issued: 0 },
    }),
  );
}

/** False of a new database. iOS keeps the token when the app is removed, so one can meet the other. */
export async function hasRecordedSignIn(device: Device): Promise<boolean> {
  const rows = await device.db.read((sql) => sql.all("SELECT 1 FROM facts WHERE name = 'profile'"));
  return rows.length > 0;
}

const ERASED_AT_SIGN_OUT = ['households', 'listings', 'lookups', 'notices', 'drafts', 'photos'];

const PHOTO_FILES = `SELECT uri FROM photos UNION
  SELECT node.atom FROM drafts, json_tree(drafts.value) AS node
  WHERE node.key = 'photoUri' AND node.type = 'text'`;

/** Every photo that a member or a draft still has. */
export async function listPhotoFiles(device: Device): Promise<string[]> {
  const photos = await device.db.read((sql) => sql.all<{ uri: string }>(PHOTO_FILES));
  return photos.map(({ uri }) => uri);
}

/**
 * Erases households and unsynced work. Acknowledged items stay, encrypted, because after a restore
 * they may be the only copy. Returns whether any are left. Its one transaction is in line as soon
 * as it is called, so the database can be closed right behind it.
 */
export async function eraseWork(device: Device): Promise<boolean> {
  const { photos, kept } = await device.db.writeQuietly(async (sql) => {
    const photos = await sql.all<{ uri: string }>(PHOTO_FILES);
    for (const table of ERASED_AT_SIGN_OUT) await sql.run(`DELETE FROM ${table}`);
    await sql.run("DELETE FROM queue WHERE state <> 'synced'");
    await sql.run('UPDATE queue SET settled = 1');
    await updateDeviceState(sql, { pulls: {}, revision: 0, lastSyncAt: null });
    return { photos, kept: await sql.all('SELECT 1 FROM queue LIMIT 1') };
  });
  await Promise.allSettled(photos.map(({ uri }) => device.files.remove(uri)));
  return kept.length > 0;
}
