/** Whether this window exists only to end a sign-in. A phone has one window, so never. */
export function completeAuthorization(): boolean {
  return false;
}

export function signInRedirectUri(): string {
  return 'cbhi://signed-in';
}
