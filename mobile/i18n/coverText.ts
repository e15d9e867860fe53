import {
  coverOf,
  householdCoverOf,
  type Cover,
  type Covered,
  type IsoDate,
  type Uncovered,
  type UncoveredReason,
} from '@cbhi/domain';
import type { Tone } from '@/constants/theme';
import { countedOf, type PhoneHousehold } from '@/services/database/householdView';
import type { Wording } from './format';

export interface CoverText {
  label: string;
  tone: Tone;
}

export interface PersonCover extends CoverText {
  cover: Cover;
}

const TONES: Record<UncoveredReason, Tone> = {
  unpaid: 'warning',
  extra_unpaid: 'warning',
  cancelled: 'danger',
  expired: 'neutral',
  not_enrolled: 'neutral',
  left: 'neutral',
};

export function coverText(
  cover: Omit<Covered, 'membershipId'> | Uncovered,
  { t, format }: Wording,
): CoverText {
  if (cover.state === 'covered')
    return { label: t('cover.until', { date: format.date(cover.until) }), tone: 'success' };
  if (cover.state !== 'uncovered')
    return { label: t('cover.from', { date: format.date(cover.from) }), tone: 'info' };
  const { reason, due, endedOn } = cover;
  const tone = TONES[reason];
  if (due) return { label: t('cover.toPay', { amount: format.money(due) }), tone };
  if (endedOn) return { label: t('cover.ended', { date: format.date(endedOn) }), tone };
  return { label: t(reason === 'cancelled' ? 'cover.cancelled' : 'cover.none'), tone };
}

/**
 * By member id. Where work that the server has not accepted would have covered someone or changed
 * what they owe, it says so, and names no amount that may have been taken already.
 */
export function personCovers(
  household: PhoneHousehold,
  today: IsoDate,
  wording: Wording,
): Map<string, PersonCover> {
  const counted = coverOf(countedOf(household), today);
  const hoped = household.setback ? coverOf(household, today) : counted;
  return new Map(
    household.members.map(({ id }): [string, PersonCover] => {
      const cover = counted.get(id) ?? { state: 'uncovered', reason: 'not_enrolled' };
      const wish = hoped.get(id);
      const setback =
        cover.state === 'uncovered' &&
        (wish?.state !== 'uncovered' || wish.due !== cover.due) &&
        household.setback;
      if (!setback) return [id, { cover, ...coverText(cover, wording) }];
      const label = wording.t('cover.because', { reason: wording.t(`setback.${setback.state}`) });
      return [id, { cover: { state: 'uncovered', reason: 'not_enrolled' }, label, tone: 'danger' }];
    }),
  );
}

export interface HouseholdCoverText extends CoverText {
  /** When the cover ends or ended. */
  dates?: string;
  /** What the running memberships still need. */
  owing?: string;
}

/** For a header or a list row. */
export function householdCoverText(
  household: PhoneHousehold,
  today: IsoDate,
  wording: Wording,
): HouseholdCoverText {
  const { t, format } = wording;
  const { best, count, members, outstanding } = householdCoverOf(countedOf(household), today);
  if (!best) return { label: t('cover.closed'), tone: 'neutral' };
  // Cash on work that is held or refused has been taken, and must not be asked for again.
  const toCollect = household.setback
    ? householdCoverOf(household, today).outstanding
    : outstanding;
  const owing = toCollect > 0 ? t('find.owes', { amount: format.money(toCollect) }) : undefined;
  if (best.state === 'uncovered') {
    const { reason, endedOn } = best;
    const status = reason === 'expired' || reason === 'cancelled' ? reason : 'pending_payment';
    const label = reason === 'not_enrolled' ? t('cover.none') : t(`status.${status}`);
    return {
      label,
      tone: TONES[reason],
      dates: endedOn && t('find.ended', { date: format.date(endedOn) }),
      owing,
    };
  }
  const dates = t('find.until', { date: format.date(best.until) });
  const some = count < members && t('cover.some', { n: count, total: members });
  if (best.state === 'covered')
    return {
      label: some ? `${t('status.active')} · ${some}` : t('status.active'),
      tone: some ? 'warning' : 'success',
      dates,
      owing,
    };
  return { ...coverText(best, wording), dates: some ? `${some} · ${dates}` : dates, owing };
}
