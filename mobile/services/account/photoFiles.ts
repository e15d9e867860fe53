import type { Sql } from '../database/connection';

/** Every photo that a member or a draft still has. */
export async function listPhotoFiles(sql: Sql): Promise<string[]> {
  const photos = await sql.all<{ uri: string }>(
    `SELECT uri FROM photos UNION
     SELECT node.atom FROM drafts, json_tree(drafts.value) AS node
     WHERE node.key = 'photoUri' AND node.type = 'text'`,
  );
  return photos.map(({ uri }) => uri);
}
