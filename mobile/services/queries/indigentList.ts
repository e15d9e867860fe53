import { nameSimilarity, referenceKey, searchPrefixes, searchTerms } from '@cbhi/domain';
import type { IndigentEntry } from '@cbhi/domain';
import { IN_LIST } from '../database/connection';
import { lookupKeys } from '../database/indexes';
import { readIndigentEntries } from '../database/indigentLists';
import type { Device } from '../device';

export interface ListedFamily extends IndigentEntry {
  /** A household on this phone has a membership under its reference. */
  enrolled: boolean;
}

/** The kebele's part of the period's indigent list, or null when the period has none. */
export function readIndigentList(
  device: Device,
  periodId: string,
  kebeleId: string,
): Promise<ListedFamily[] | null> {
  return device.db.read(async (sql) => {
    const all = await readIndigentEntries(sql, periodId);
    if (!all) return null;
    const entries = all.filter((entry) => entry.kebeleId === kebeleId);
    const keyOf = (entry: IndigentEntry): string => lookupKeys.indigent(periodId, entry.reference);
    const rows = await sql.all<{ key: string }>(
      `SELECT key FROM lookups WHERE key ${IN_LIST}`,
      JSON.stringify(entries.map(keyOf)),
    );
    const used = new Set(rows.map(({ key }) => key));
    return entries.map((entry) => ({ ...entry, enrolled: used.has(keyOf(entry)) }));
  });
}

/** Those named like `headName` come first, then those not yet enrolled, each in the list's order. */
export function orderFamilies(families: readonly ListedFamily[], headName = ''): ListedFamily[] {
  const ranked = families.map((family, place) => ({
    family,
    place,
    likeness: headName ? nameSimilarity(headName, family.headName) : 0,
  }));
  ranked.sort(
    (a, b) =>
      b.likeness - a.likeness ||
      Number(a.family.enrolled) - Number(b.family.enrolled) ||
      a.place - b.place,
  );
  return ranked.map(({ family }) => family);
}

/** By part of the reference, or by the head's name or the village in either script. */
export function searchFamilies(families: readonly ListedFamily[], typed: string): ListedFamily[] {
  const key = referenceKey(typed);
  const words = /\d/.test(typed) ? [] : searchPrefixes(typed);
  return families.filter(({ reference, headName, village }) => {
    if (referenceKey(reference).includes(key) || referenceKey(village).includes(key)) return true;
    const terms = searchTerms(`${headName} ${village}`);
    const begins = (prefix: string): boolean => terms.some((term) => term.startsWith(prefix));
    return words.length > 0 && words.every((prefixes) => prefixes.some(begins));
  });
}
