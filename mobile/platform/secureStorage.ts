import { Directory, File, Paths } from 'expo-file-system';
import { keyStore } from './keyStore';
import { logError } from './log';
import { KeyStoreError } from './storageErrors';

// On Android a read deletes its value if the Keystore misplaces or misuses its key, even for a
// moment. So each value has a spare, which is left unread until that fault has passed.

const NOTES = 'spares';
const PROBE = 'probe';

const spareOf = (key: string): string => `${key}.spare`;
// Empty files, since what is known about the Keystore must outlast its faults.
const spareKept = (key: string): File => new File(Paths.document, NOTES, `${key}.kept`);
const foundMissing = (key: string): File => new File(Paths.document, NOTES, `${key}.missing`);

function note(file: File): void {
  new Directory(Paths.document, NOTES).create({ idempotent: true });
  file.create({ overwrite: true });
}

function forget(...files: File[]): void {
  for (const file of files) if (file.exists) file.delete();
}

async function keepSpare(key: string, value: string): Promise<void> {
  try {
    await keyStore.set(spareOf(key), value);
    note(spareKept(key));
  } catch (error) {
    // The value itself is in hand, and the next read tries again.
    logError('secret.spare', error);
  }
}

async function restore(key: string): Promise<string | null> {
  if (!foundMissing(key).exists) {
    note(foundMissing(key));
    throw new KeyStoreError('A value has gone from secure storage');
  }
  // Throws while the fault lasts, however soon the officer tries again.
  await keyStore.set(PROBE, PROBE);
  await keyStore.remove(PROBE);

  const spare = await keyStore.get(spareOf(key));
  if (spare === null) forget(spareKept(key));
  else await keyStore.set(key, spare);
  forget(foundMissing(key));
  return spare;
}

/** Keys may hold letters, digits, ".", "-" and "_". Null means that the value is gone for good. */
export const secureStorage = {
  async get(key: string): Promise<string | null> {
    const value = await keyStore.get(key);
    if (value === null) return spareKept(key).exists ? restore(key) : null;
    forget(foundMissing(key));
    if (!spareKept(key).exists) await keepSpare(key, value);
    return value;
  },

  async set(key: string, value: string): Promise<void> {
    forget(spareKept(key), foundMissing(key));
    await keyStore.set(key, value);
    await keepSpare(key, value);
  },

  async remove(key: string): Promise<void> {
    forget(spareKept(key), foundMissing(key));
    await keyStore.remove(spareOf(key));
    await keyStore.remove(key);
  },
};
