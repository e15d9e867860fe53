/** A browser cannot tell, so it is never asked for one. */
export async function hasScreenLock(): Promise<boolean> {
  return true;
}

export const lockSettings = { system: 'android' };
