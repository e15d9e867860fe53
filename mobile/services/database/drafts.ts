import type { Device } from '../device';
import type { Sql } from './connection';

/** Keeps a half-filled form through a kill. Each draft has a name of its own. */
export async function saveDraft(device: Device, name: string, draft: object): Promise<void> {
  // It runs at every key and is one statement, so it opens no transaction.
  await device.db.read((sql) =>
    sql.run('INSERT OR REPLACE INTO drafts VALUES (?, ?)', name, JSON.stringify(draft)),
  );
}

export async function loadDraft<Draft>(device: Device, name: string): Promise<Draft | null> {
  const [row] = await device.db.read((sql) =>
    sql.all<{ value: string }>('SELECT value FROM drafts WHERE name = ?', name),
  );
  return row ? JSON.parse(row.value) : null;
}

/** The one written last comes first. */
export async function loadDrafts(device: Device): Promise<{ name: string; value: unknown }[]> {
  const rows = await device.db.read((sql) =>
    sql.all<{ name: string; value: string }>('SELECT name, value FROM drafts ORDER BY rowid DESC'),
  );
  return rows.map(({ name, value }) => ({ name, value: JSON.parse(value) }));
}

export async function deleteDraft(sql: Sql, name: string): Promise<void> {
  await sql.run('DELETE FROM drafts WHERE name = ?', name);
}

export function discardDraft(device: Device, name: string): Promise<void> {
  return device.db.write((sql) => deleteDraft(sql, name));
}
