import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';
import { useProblemText } from '@/hooks/useProblemText';
import { useWording } from '@/hooks/useWording';
import type { QueueEntry } from '@/services/database/queue';

/** Why a record has not gone through. */
export function EntryProblem({ entry }: { entry: QueueEntry }): ReactElement | null {
  const { t } = useWording();
  const reason = useProblemText()(entry.error);
  if (!reason) return null;
  const needsOfficer = entry.state === 'failed' && entry.status !== 'held';
  return (
    <Notice
      tone={needsOfficer ? 'danger' : 'warning'}
      title={reason}
      message={entry.note ? t('syncItem.note', { note: entry.note }) : undefined}
    />
  );
}
