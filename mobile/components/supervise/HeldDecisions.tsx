import type { HeldDecision, HeldQuery } from '@cbhi/domain';
import type { ReactElement } from 'react';
import { Column } from '@/components/layout';
import { useWording } from '@/hooks/useWording';
import type { SupervisorApi } from '@/services/api/supervisor';
import { ConfirmButton } from './ConfirmButton';
import { ReasonButton } from './ReasonButton';

interface HeldDecisionsProps {
  state: HeldQuery['state'];
  count: number;
  decide: (api: SupervisorApi, decision: HeldDecision) => Promise<void>;
}

/** The buttons that decide all the chosen items. */
export function HeldDecisions({ state, count: n, decide }: HeldDecisionsProps): ReactElement {
  const { t } = useWording();
  const action = state === 'held' ? 'accept' : 'reopen';
  return (
    <Column>
      <ConfirmButton
        label={t(`supervise.held.${action}Many`, { n })}
        question={t(`supervise.held.${action}Title`)}
        consequence={t(`supervise.held.${action}Message`)}
        done={t('common.done')}
        change={(api) => decide(api, { action })}
      />
      {state === 'held' && (
        <ReasonButton
          label={t('supervise.held.rejectMany', { n })}
          consequence={t('supervise.held.rejectMessage')}
          done={t('common.done')}
          change={(api, reason) => decide(api, { action: 'reject', reason })}
        />
      )}
    </Column>
  );
}
