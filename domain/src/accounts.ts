import { textProblem } from './household/validation';
import { fieldProblems, type FieldProblems, type Problem } from './problems';

export const PASSWORD_LENGTH = { min: 8, max: 200 } as const;
const USERNAME = /^[a-z0-9][a-z0-9._@-]{1,63}$/;

/** Phone keyboards add capitals and trailing spaces. */
export function usernameKey(typed: string): string {
  return typed.trim().toLowerCase();
}

export function usernameProblem(typed: string): Problem | null {
  return USERNAME.test(usernameKey(typed)) ? null : 'username_invalid';
}

export function passwordProblem({ length }: string): Problem | null {
  return length < PASSWORD_LENGTH.min || length > PASSWORD_LENGTH.max ? 'password_length' : null;
}

export function accountProblems(account: {
  username: string;
  displayName: string;
}): FieldProblems<'username' | 'displayName'> {
  const { username, displayName } = account;
  return fieldProblems({
    displayName: displayName.trim() ? textProblem(displayName) : 'display_name_required',
    username: usernameProblem(username),
  });
}
