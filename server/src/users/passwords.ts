import { randomInt } from 'node:crypto';
import { passwordProblem } from '@cbhi/domain';
import { hash, verify } from '@node-rs/argon2';
import { AccountRefusal } from './refusals';
import { newSecret } from './secrets';

/** Nothing that is misread from paper, or that needs a second page of a phone's keyboard. */
const ALPHABET = 'abcdefghjkmnpqrstuvwxyz';
const GENERATED_LENGTH = 14;

/** OWASP's settings for Argon2id, which is the library's default algorithm. */
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** Keyboards compose the same letters in different ways. */
function normalized(password: string): string {
  return password.normalize('NFKC');
}

export function generatePassword(): string {
  const letter = (): string => ALPHABET.charAt(randomInt(ALPHABET.length));
  return Array.from({ length: GENERATED_LENGTH }, letter).join('');
}

export async function hashPassword(password: string): Promise<string> {
  const problem = passwordProblem(password);
  if (problem) throw new AccountRefusal(problem);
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
