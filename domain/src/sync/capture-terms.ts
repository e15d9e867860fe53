import { findById } from '../household/members';
import { openPeriod, type Period } from '../period';
import type { IsoDate } from '../values/dates';

/** The unsent or refused item that a correction replaces. */
export interface CorrectedItem {
  day: IsoDate;
  period: Period | null;
  error: string | null;
}

export interface CaptureTerms {
  /** It is a correction that counts as made when the first item was. */
  keepsTime: boolean;
  day: IsoDate;
  /** For a new membership. Undefined when no window is open on that day. */
  period: Period | undefined;
}

/**
 * The day and period that work falls under. A correction keeps those of the item that it corrects, so
 * a mistyped receipt can be mended after the window has closed, at the price the family was told. It
 * takes today's only if the first day was the very thing refused, or a restore has lost the period.
 */
export function captureTerms(
  periods: Period[],
  today: IsoDate,
  corrected?: CorrectedItem,
): CaptureTerms {
  const periodLost = !!corrected?.period && !findById(periods, corrected.period.id);
  const kept = periodLost || corrected?.error === 'window_closed' ? undefined : corrected;
  const day = kept?.day ?? today;
  return { keepsTime: !!kept, day, period: kept?.period ?? openPeriod(periods, day) };
}
