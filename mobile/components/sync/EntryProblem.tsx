import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { useProblemText } from '@/hooks/useProblemText';
import type { QueueEntry } from '@/services/database/queue';

/** Why a record has not gone through. */
export function EntryProblem({ entry }: { entry: QueueEntry }): ReactElement | null {
  const { t } = useTranslation();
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
