import { DAY_MS, HOUR_MS, type ServerStatus } from '@cbhi/domain';
import type { ReactElement } from 'react';
import { Notice, Text } from '@/components/ui';
import { useWording } from '@/hooks/useWording';

/** A server that was off for a weekend makes its backup as it starts, so this means a failure. */
const OVERDUE_MS = 2 * DAY_MS;

interface Props {
  status: ServerStatus | undefined;
}

export function ServerNotices({ status }: Props): ReactElement | null {
  const { t } = useWording();
  if (!status) return null;
  return (
    <>
      {status.clock !== 'trusted' && <Notice tone="danger" title={t('supervise.server.clock')} />}
      {status.diskFull && <Notice tone="danger" title={t('supervise.server.full')} />}
      <LastBackup status={status} />
    </>
  );
}

function LastBackup({ status }: Props): ReactElement | null {
  const { t } = useWording();
  // An age by a doubted clock would be untrue.
  if (!status?.backup || status.clock !== 'trusted') return null;
  const { at } = status.backup;
  if (!at) return <Notice tone="warning" title={t('supervise.server.noBackup')} />;
  const age = Date.parse(status.serverTime) - Date.parse(at);
  if (age < -HOUR_MS) return null;
  if (age >= OVERDUE_MS) {
    const n = Math.floor(age / DAY_MS);
    return <Notice tone="warning" title={t('supervise.server.backupOld', { n })} />;
  }
  return (
    <Text variant="small" color="muted">
      {age < HOUR_MS
        ? t('supervise.server.backupRecent')
        : t('supervise.server.backupHours', { n: Math.floor(age / HOUR_MS) })}
    </Text>
  );
}
