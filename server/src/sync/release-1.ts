import {
  RefusedError,
  usesNewTerms,
  type ItemResult,
  type Language,
  type Reference,
} from '@cbhi/domain';

/*
 * How to answer a phone that still runs release 1.0. It may have been offline since before the server
 * was upgraded, with a week's work and cash on it, and it cannot be changed.
 */

const UPDATE_NOTICE: Record<Language, string> = {
  en: 'Update the app. This version sends your work but gets no changes.',
  am: 'መተግበሪያውን ያዘምኑ። ይህ ስሪት ሥራዎን ይልካል፤ ለውጦችን ግን አይቀበልም።',
  om: 'Appii haaromsaa. Gosti kun hojii keessan ni erga, jijjiirama garuu hin fudhatu.',
  ti: 'ነቲ መተግበሪ የሐድስዎ። እዚ ስሪት ስራሖም ይልእኽ፤ ለውጢ ግን ኣይቕበልን።',
};

export function withoutNewTerms({ indigentLists: _unread, ...reference }: Reference): Reference {
  return { ...reference, periods: reference.periods.filter((period) => !usesNewTerms(period)) };
}

/** The officer's name heads Home, and is the only text from the server that 1.0 shows there. */
export function withUpdateNotice(reference: Reference): Reference {
  const { user } = reference;
  const displayName = `${user.displayName} ⚠ ${UPDATE_NOTICE[user.language]}`;
  return { ...reference, user: { ...user, displayName } };
}

/**
 * 1.0 would take `server_error` for a refusal and never resend the item, so it gets `blocked`. It also
 * believes any reply's time: two years ahead, it would delete its copies of accepted work. So while the
 * server doubts its clock, the items are kept but the request fails.
 */
export function resultsForRelease1(results: ItemResult[], clockDoubted: boolean): ItemResult[] {
  if (clockDoubted) throw new RefusedError('server_clock');
  return results.map((one) => (one.error === 'server_error' ? { ...one, error: 'blocked' } : one));
}
