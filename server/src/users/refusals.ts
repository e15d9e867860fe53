import { PASSWORD_LENGTH, RefusedError, type Problem } from '@cbhi/domain';

const WORDING: Partial<Record<Problem, string>> = {
  display_name_required: 'A display name is needed.',
  text_too_long: 'The display name is too long.',
  text_invalid: 'The display name has a control character.',
  username_invalid: 'A username has 2 to 64 Latin letters, digits or . _ @ - and no spaces.',
  username_taken: 'That username is taken.',
  password_length: `A password must have ${PASSWORD_LENGTH.min} to ${PASSWORD_LENGTH.max} characters.`,
};

/** The app translates its code, and the `cbhi` command prints its message. */
export class AccountRefusal extends RefusedError {
  constructor(problem: Problem) {
    super(problem);
    this.message = WORDING[problem] ?? problem;
  }
}
