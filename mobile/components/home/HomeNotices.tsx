import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { OutdatedNotice } from '@/components/sync/OutdatedNotice';
import { Notice } from '@/components/ui';
import { useKebele, useWorkspace } from '@/hooks/useDevice';
import { useQueueCounts } from '@/hooks/useQueueCounts';
import { useWording } from '@/hooks/useWording';
import { DraftsNotice } from './DraftsNotice';

/** What the officer should know before the next family, so it stands above the tiles. */
export function HomeNotices(): ReactElement {
  const { t } = useWording();
  const { clock, deactivated, pulls } = useWorkspace();
  const kebele = useKebele();
  const failed = useQueueCounts()?.failed ?? 0;
  const openSync = { label: t('home.openSync'), onPress: () => router.navigate('/sync') };
  return (
    <>
      {deactivated && (
        <Notice
          tone="danger"
          icon="lock-closed-outline"
          title={t('home.deactivated')}
          message={t('home.deactivatedHelp')}
        />
      )}
      <OutdatedNotice />
      {clock.warning && (
        <Notice
          tone="warning"
          icon="time-outline"
          title={t('home.clock')}
          message={t(clock.uncertain ? 'home.clockUncertain' : 'home.clockHelp')}
        />
      )}
      {failed > 0 && (
        <Notice tone="danger" title={t('home.failed', { n: failed })} action={openSync} />
      )}
      {kebele && !deactivated && !pulls[kebele.id]?.complete && (
        <Notice
          icon="cloud-download-outline"
          title={t('home.incomplete')}
          message={t('home.incompleteHelp')}
          action={openSync}
        />
      )}
      {kebele && <DraftsNotice />}
    </>
  );
}
