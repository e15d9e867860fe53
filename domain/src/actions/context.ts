import type { Period } from '../period';
import type { Instant, IsoDate } from '../values/dates';

/** What an action needs to know besides its household. */
export interface ActionContext {
  userId: string;
  at: Instant;
  /** The day of `at` in Addis Ababa. */
  day: IsoDate;
  /** The terms of an enrollment or renewal. */
  period?: Period;
  late?: boolean;
}
