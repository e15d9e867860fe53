import { hash, verify } from '@node-rs/argon2';
import { newSecret } from './secrets';

const PASSWORD_LENGTH = { min: 8, max: 200 } as const;

/** OWASP's settings for Argon2id, which is the library's default algorithm. */
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** Keyboards compose the same letters in different ways. */
function normalized(password: string): string {
  return password.normalize('NFKC');
}

export async function hashPassword(password: string): Promise<string> {
  const { min, max } = PASSWORD_LENGTH;
  if (password.length < min || password.length > max) {
    throw new Error(`A password must have ${min} to ${max} characters.`);
  }
  return hash(normalized(password), COST);
}

/** With no stored hash it does the same work and says no, so the time taken reveals no username. */
export async function verifyPassword(
  stored: string | undefined,
  password: string,
): Promise<boolean> {
  if (stored) return verify(stored, normalized(password));
  await hash(newSecret(), COST);
  return false;
}
