import type { SharedFile } from './shareFile';

// The browser reads the file after the click has returned.
const KEEP_ADDRESS_MS = 60_000;

/** A download belongs to the user, and the app keeps no copy. */
export function eraseSharedFiles(): void {}

/** A browser downloads the file. */
export async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_ADDRESS_MS);
}
