import type { MembershipStatus } from '@cbhi/domain';
import type { ComponentProps, ReactElement } from 'react';
import { StatusChip } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { useWording } from '@/hooks/useWording';
import type { CoverText } from '@/i18n/coverText';
import type { Setback, SyncState } from '@/services/database/queue';

type Look = Pick<ComponentProps<typeof StatusChip>, 'tone' | 'icon'>;

const STATUS_LOOKS: Record<MembershipStatus, Look> = {
  active: { tone: 'success', icon: 'shield-checkmark-outline' },
  pending_payment: { tone: 'warning', icon: 'cash-outline' },
  expired: { tone: 'neutral', icon: 'hourglass-outline' },
  cancelled: { tone: 'danger', icon: 'close-circle-outline' },
};

const SYNC_LOOKS: Record<SyncState, Look> = {
  synced: { tone: 'success', icon: 'cloud-done-outline' },
  pending: { tone: 'warning', icon: 'cloud-upload-outline' },
  failed: { tone: 'danger', icon: 'alert-circle-outline' },
};

const SETBACK_LOOKS: Record<Setback, Look> = {
  held: { tone: 'warning', icon: 'time-outline' },
  refused: { tone: 'danger', icon: 'alert-circle-outline' },
  rejected: { tone: 'danger', icon: 'close-circle-outline' },
};

export function SetbackChip({ state }: { state: Setback }): ReactElement {
  const { t } = useWording();
  return <StatusChip label={t(`setback.${state}`)} {...SETBACK_LOOKS[state]} />;
}

export function MembershipChip({ status }: { status: MembershipStatus }): ReactElement {
  const { t } = useWording();
  return <StatusChip label={t(`status.${status}`)} {...STATUS_LOOKS[status]} />;
}

const COVER_ICONS: Record<Tone, Look['icon']> = {
  success: 'shield-checkmark-outline',
  warning: 'cash-outline',
  info: 'calendar-outline',
  neutral: 'hourglass-outline',
  danger: 'close-circle-outline',
};

export function CoverChip({ cover: { label, tone } }: { cover: CoverText }): ReactElement {
  return <StatusChip testID="cover" label={label} tone={tone} icon={COVER_ICONS[tone]} />;
}

export function SyncChip({ state }: { state: SyncState }): ReactElement {
  const { t } = useWording();
  return <StatusChip label={t(`syncState.${state}`)} {...SYNC_LOOKS[state]} />;
}

/** Beside a membership or a receipt, "Pending" would read as money owed. */
export function HouseholdSyncChip({ state }: { state: SyncState }): ReactElement {
  const { t } = useWording();
  if (state !== 'pending') return <SyncChip state={state} />;
  return <StatusChip label={t('household.unsynced')} {...SYNC_LOOKS.pending} />;
}
