import type { UnacceptedItem } from '@cbhi/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '@/components/layout';
import { ConfirmButton } from '@/components/supervise/ConfirmButton';
import { Loaded } from '@/components/supervise/Loaded';
import { ReasonButton } from '@/components/supervise/ReasonButton';
import { SupervisePage } from '@/components/supervise/SupervisePage';
import { UnacceptedCard } from '@/components/supervise/UnacceptedCard';
import { NothingHere, Text } from '@/components/ui';
import { useSupervisorQuery } from '@/hooks/useSupervisor';

function HeldCard({ item }: { item: UnacceptedItem }): ReactElement {
  const { t } = useTranslation();
  return (
    <UnacceptedCard item={item}>
      <Column>
        <ConfirmButton
          label={t('supervise.held.accept')}
          question={t('supervise.held.acceptTitle')}
          consequence={t('supervise.held.acceptMessage')}
          done={t('supervise.held.accepted')}
          change={(api) => api.decideHeldItem(item, { action: 'accept' })}
        />
        <ReasonButton
          label={t('supervise.held.reject')}
          consequence={t('supervise.held.rejectMessage')}
          done={t('supervise.held.rejected')}
          change={(api, reason) => api.decideHeldItem(item, { action: 'reject', reason })}
        />
      </Column>
    </UnacceptedCard>
  );
}

export default function HeldWork(): ReactElement {
  const { t } = useTranslation();
  const query = useSupervisorQuery('listHeldItems');
  return (
    <SupervisePage title={t('supervise.held.title')}>
      <Loaded query={query}>
        {({ items, more }) => (
          <>
            {items.length === 0 && (
              <NothingHere
                icon="checkmark-done-outline"
                tone="success"
                title={t('supervise.held.empty')}
                message={t('supervise.held.emptyHint')}
              />
            )}
            {items.map((item) => (
              <HeldCard key={`${item.officerId} ${item.id}`} item={item} />
            ))}
            {more && <Text color="muted">{t('supervise.moreWaiting')}</Text>}
          </>
        )}
      </Loaded>
    </SupervisePage>
  );
}
