import { createHash, randomBytes } from 'node:crypto';

export function newSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** A random secret cannot be guessed, so a fast hash is enough to keep it out of the database. */
export function digest(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}
