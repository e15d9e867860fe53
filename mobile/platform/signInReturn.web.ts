import { maybeCompleteAuthSession } from 'expo-web-browser';

/** In the sign-in popup, hands the code to the window that opened it and returns true. */
export function completeAuthorization(): boolean {
  return maybeCompleteAuthSession().type === 'success';
}

export function signInRedirectUri(): string {
  return `${window.location.origin}/app/signed-in`;
}
