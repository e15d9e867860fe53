import { mayBeAccepted, type UnacceptedItem } from '@cbhi/domain';
import { memo, type ReactElement } from 'react';
import { Column } from '@/components/layout';
import { useWording } from '@/hooks/useWording';
import { ConfirmButton } from './ConfirmButton';
import { ReasonButton } from './ReasonButton';
import { Tick } from './Tick';
import { UnacceptedCard } from './UnacceptedCard';

function Decisions({ item }: { item: UnacceptedItem }): ReactElement {
  const { t } = useWording();
  if (item.error === 'rejected') {
    return (
      <ConfirmButton
        kind="second"
        label={t('supervise.held.reopen')}
        question={t('supervise.held.reopenTitle')}
        consequence={t('supervise.held.reopenMessage')}
        done={t('supervise.held.reopened')}
        change={(api) => api.decideHeldItem(item, { action: 'reopen' })}
      />
    );
  }
  const withoutPhone = item.error === 'held_reopened';
  const label = withoutPhone ? 'withoutPhone' : 'accept';
  return (
    <>
      {mayBeAccepted(item) && (
        <ConfirmButton
          kind={withoutPhone ? 'second' : 'main'}
          label={t(`supervise.held.${label}`)}
          question={t('supervise.held.acceptTitle')}
          consequence={t(`supervise.held.${label}Message`)}
          done={t('supervise.held.accepted')}
          change={(api) => api.decideHeldItem(item, { action: 'accept', withoutPhone })}
        />
      )}
      <ReasonButton
        label={t('supervise.held.reject')}
        consequence={t('supervise.held.rejectMessage')}
        done={t('supervise.held.rejected')}
        change={(api, reason) => api.decideHeldItem(item, { action: 'reject', reason })}
      />
    </>
  );
}

interface HeldCardProps {
  item: UnacceptedItem;
  chosen: boolean;
  onToggle: (item: UnacceptedItem) => void;
}

/** Ticking one card must not draw two hundred again. */
export const HeldCard = memo(function HeldCard(props: HeldCardProps): ReactElement {
  const { item, chosen, onToggle } = props;
  const { t } = useWording();
  return (
    <UnacceptedCard item={item}>
      <Column>
        <Tick label={t('supervise.held.choose')} checked={chosen} onPress={() => onToggle(item)} />
        {!chosen && <Decisions key={item.error} item={item} />}
      </Column>
    </UnacceptedCard>
  );
});
