import { usesNewTerms, type ItemResult, type Language, type Reference } from '@cbhi/domain';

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

export function withoutNewTerms(reference: Reference): Reference {
  return { ...reference, periods: reference.periods.filter((period) => !usesNewTerms(period)) };
}

/** The officer's name heads Home, and is the only text from the server that 1.0 shows there. */
export function withUpdateNotice(reference: Reference): Reference {
  const { user } = reference;
  const displayName = `${user.displayName} ⚠ ${UPDATE_NOTICE[user.language]}`;
  return { ...reference, user: { ...user, displayName } };
}

/** 1.0 would take these for refusals and never resend the item. `blocked` keeps it pending. */
export function asKnownResult(result: ItemResult): ItemResult {
  const waitsOnServer = result.error === 'server_clock' || result.error === 'server_error';
  return waitsOnServer ? { ...result, error: 'blocked' } : result;
}
