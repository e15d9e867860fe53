import type { ReactElement } from 'react';
import { EntryProblem } from '@/components/sync/EntryProblem';
import { Notice, Text } from '@/components/ui';
import { useDeviceQuery } from '@/hooks/useDevice';
import { useWording } from '@/hooks/useWording';
import type { QueueEntry } from '@/services/database/queue';
import { viewHousehold } from '@/services/queries/household';
import type { Draft } from '@/forms/enrollmentDraft';

interface CorrectionNoticesProps {
  entry: QueueEntry;
  draft: Draft;
}

export function CorrectionNotices({ entry, draft }: CorrectionNoticesProps): ReactElement {
  const { t } = useWording();
  const { data: view } = useDeviceQuery(viewHousehold, [draft.householdId]);
  // A correction shows the enrollment alone, so a later payment or dependent would seem lost.
  const later = view?.unsynced.filter(({ kind }) => kind !== 'enroll') ?? [];
  return (
    <>
      {entry.state === 'failed' && <EntryProblem entry={entry} />}
      {later.length > 0 && (
        <Notice
          testID="later-work"
          tone="warning"
          title={t('enroll.laterWork')}
          message={t('enroll.laterWorkHelp')}
        >
          <Text variant="label">
            {later.map(({ kind }) => t(`actionKind.${kind}`)).join(' · ')}
          </Text>
        </Notice>
      )}
    </>
  );
}
