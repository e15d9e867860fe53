import { createHash } from 'node:crypto';
import {
  appendFileSync,
  closeSync,
  createReadStream,
  existsSync,
  openSync,
  readSync,
  statSync,
} from 'node:fs';
import { pipeline } from 'node:stream/promises';

// A backup is a SQLite file followed by its SHA-256, which SQLite ignores. Release 1.0 added none.
const DIGEST_BYTES = 32;
const SMALLEST_PAGE = 512;
// From SQLite's file format.
const MAGIC = 'SQLite format 3\0';
const WRITE_VERSION_AT = 18;
const ROLLBACK_JOURNAL = 1;

function readBytes(file: string, position: number, length: number): Buffer {
  const bytes = Buffer.alloc(length);
  const descriptor = openSync(file, 'r');
  try {
    readSync(descriptor, bytes, 0, length, position);
    return bytes;
  } finally {
    closeSync(descriptor);
  }
}

async function digestOf(file: string, length: number): Promise<Buffer> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(file, { end: length - 1 }), hash);
  return hash.read();
}

export async function addChecksum(file: string): Promise<void> {
  appendFileSync(file, await digestOf(file, statSync(file).size));
}

/** Throws if the file has changed since it got its checksum. Returns whether it has one. */
export async function verifyChecksum(file: string): Promise<boolean> {
  const { size } = statSync(file);
  // A SQLite file alone is whole pages.
  if (size % SMALLEST_PAGE !== DIGEST_BYTES) return false;
  const length = size - DIGEST_BYTES;
  if (length <= 0 || !readBytes(file, length, DIGEST_BYTES).equals(await digestOf(file, length))) {
    throw new Error('its checksum does not match, so it was damaged or changed after it was made');
  }
  return true;
}

/**
 * A database in use is always in WAL mode, and a backup, also from release 1.0, never is.
 * Call it before this process opens the file: closing any descriptor drops SQLite's locks on it.
 */
export function isBackup(file: string): boolean {
  if (!existsSync(file)) return false;
  const header = readBytes(file, 0, WRITE_VERSION_AT + 1);
  return String(header).startsWith(MAGIC) && header[WRITE_VERSION_AT] === ROLLBACK_JOURNAL;
}
