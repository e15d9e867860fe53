import type { Language, Role } from '@cbhi/domain';
import type { InScheme } from './common';

export interface UsersTable extends InScheme {
  /** Lower case. Unique. */
  username: string;
  passwordHash: string;
  /** Told to this user alone, at sign-in. */
  storeId: string;
  displayName: string;
  role: Role;
  language: Language;
  deactivatedAt: string | null;
}

export interface SessionsTable {
  id: string;
  userId: string;
  tokenHash: string;
  expiresAt: string;
}

export interface AuthorizationCodesTable {
  codeHash: string;
  userId: string;
  codeChallenge: string;
  redirectUri: string;
  expiresAt: string;
}

/** In the database so that every server process counts the same guesses. */
export interface SignInAttemptsTable {
  keyHash: string;
  attempts: number;
  expiresAt: string;
}

export interface ClinicKeysTable extends InScheme {
  name: string;
  keyHash: string;
  createdAt: string;
  revokedAt: string | null;
}

export interface ClinicLookupsTable {
  schemeId: string;
  keyId: string;
  householdId: string | null;
  /** The day that was asked about. */
  day: string;
  at: string;
}
