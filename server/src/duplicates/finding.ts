import type { SharedKind } from '@cbhi/domain';

/** One reason to think that two records are one. */
export interface Finding {
  kebeleId: string;
  memberId: string;
  /** The earlier record. */
  matchMemberId: string;
  /** Names what is alike, the same whichever came first, so that it is flagged once. */
  pairKey: string;
  score: number;
  /** The card or phone that two households share. Null where two people are alike. */
  sharedKey: string | null;
}

export const MAX_FINDINGS_EACH = 5;

/**
 * A number that more households hold says nothing about any two of them: it is a shop's phone, or
 * each kebele counts its cards from 1.
 */
export const MAX_HOLDERS: Record<SharedKind, number> = { card: 4, phone: 2 };

export function alikePeople(
  kebeleId: string,
  memberId: string,
  matchMemberId: string,
  score: number,
): Finding {
  const pairKey = [memberId, matchMemberId].sort().join(' ');
  return { kebeleId, memberId, matchMemberId, pairKey, score, sharedKey: null };
}
