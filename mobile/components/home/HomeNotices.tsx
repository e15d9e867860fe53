import { findById } from '@cbhi/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { useKebele, useWorkspace } from '@/hooks/useDevice';
import { useWaitingDraft } from '@/hooks/useWaitingDraft';
import { useQueueCounts } from '@/hooks/useQueueCounts';

/** What the officer should know before the next family, so it stands above the tiles. */
export function HomeNotices(): ReactElement {
  const { t } = useTranslation();
  const { clock, deactivated, kebeles, pulls, openPeriod } = useWorkspace();
  const kebele = useKebele();
  const draft = useWaitingDraft();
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
      {draft && kebele && openPeriod && (
        <Notice
          icon="create-outline"
          title={t('home.draft')}
          message={[draft.head.fullName.trim(), findById(kebeles, draft.kebeleId)?.name]
            .filter(Boolean)
            .join(' · ')}
          action={{ label: t('home.resume'), onPress: () => router.push('/enroll') }}
        />
      )}
    </>
  );
}
