/** A browser keeps the app's page alive behind the sign-in popup, so there is nothing to remember. */
export function rememberDuring<Result>(
  _attempt: unknown,
  prompt: () => Promise<Result>,
): Promise<Result> {
  return prompt();
}

export async function takeInterruptedSignIn(): Promise<null> {
  return null;
}
