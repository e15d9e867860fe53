import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface SharedFile {
  /** With its ending, from which iOS takes the type. */
  name: string;
  mimeType: string;
  content: string | Uint8Array<ArrayBuffer>;
}

const FOLDER = 'shared';

/** A shared report names people, so it must not outlast the sign-in. */
export function eraseSharedFiles(): void {
  const folder = new Directory(Paths.cache, FOLDER);
  if (folder.exists) for (const file of folder.list()) file.delete();
}

/** Opens the share sheet. The file stays until the next one, since the other app may read it late. */
export async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  eraseSharedFiles();
  const file = new File(Paths.cache, FOLDER, name);
  file.create({ intermediates: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
