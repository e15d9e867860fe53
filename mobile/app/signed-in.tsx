import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

/** Drawn only when no sign-in is waiting for this address, as after a reload. */
export default function SignedIn(): ReactElement {
  return <Redirect href="/" />;
}
