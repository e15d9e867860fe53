import { sumOf } from '@cbhi/domain';
import type { ReactElement } from 'react';
import { Column, Hero } from '@/components/layout';
import { Button, Notice, Pill, Text } from '@/components/ui';
import { useWorkspace } from '@/hooks/useDevice';
import { useOnline } from '@/hooks/useOnline';
import { useProblemText } from '@/hooks/useProblemText';
import { useQueueCounts } from '@/hooks/useQueueCounts';
import { useWording } from '@/hooks/useWording';
import { requestSync, useSync } from '@/stores/sync';
import { OutdatedNotice } from './OutdatedNotice';

/** Where the phone stands with the server, and the way to try now. */
export function SyncSummary(): ReactElement {
  const { t, format } = useWording();
  const problemText = useProblemText();
  const online = useOnline();
  const { lastSyncAt, pulls } = useWorkspace();
  const { phase, problem } = useSync();
  const counts = useQueueCounts();
  const remaining = sumOf(Object.values(pulls), (pull) => pull.remaining);

  function title(): string {
    if (!counts) return t('tabs.sync');
    return counts.unsynced > 0 ? t('sync.waiting', { n: counts.unsynced }) : t('sync.allSent');
  }

  return (
    <Column gap="md">
      <Hero
        eyebrow={t('tabs.sync')}
        title={title()}
        subtitle={
          lastSyncAt ? t('sync.last', { time: format.dateTime(lastSyncAt) }) : t('sync.never')
        }
      >
        {remaining > 0 && (
          <Pill icon="cloud-download-outline" label={t('sync.remaining', { n: remaining })} />
        )}
        {!!counts?.photosWaiting && (
          <Pill
            icon="camera-outline"
            label={t('sync.photosWaiting', { n: counts.photosWaiting })}
          />
        )}
      </Hero>
      <Button
        label={t('sync.now')}
        icon="sync-outline"
        busy={phase !== null}
        onPress={() => void requestSync('manual')}
      />
      {phase && (
        <Text aria-live="polite" color="muted" center>
          {t(`sync.phase.${phase}`)}
        </Text>
      )}
      <OutdatedNotice />
      {!online && (
        <Notice
          icon="cloud-offline-outline"
          title={t('sync.offline')}
          message={t('sync.offlineHelp')}
        />
      )}
      {online && !phase && problem && (
        <Notice tone="warning" title={t('sync.stopped')} message={problemText(problem)} />
      )}
      {!!counts?.photosMissing && (
        <Notice
          tone="warning"
          icon="camera-outline"
          title={t('sync.photosMissing', { n: counts.photosMissing })}
          message={t('sync.photosMissingHelp')}
        />
      )}
    </Column>
  );
}
