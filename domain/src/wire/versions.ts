/** Raised whenever an app that reads the previous number would misread a page or a period's terms. */
export const SYNC_FORMAT = 2;

/** Release 1.0 names no format. Nor does an outside client. */
export const UNNAMED_FORMAT = 1;

export const APP_VERSION_HEADER = 'app-version';
export const SYNC_FORMAT_HEADER = 'sync-format';

/** What the app sends with every request. */
export function versionHeaders(appVersion: string): Record<string, string> {
  return { [APP_VERSION_HEADER]: appVersion, [SYNC_FORMAT_HEADER]: String(SYNC_FORMAT) };
}
