import {
  mayBeAccepted,
  type HeldDecision,
  type HeldQuery,
  type UnacceptedItem,
} from '@cbhi/domain';
import type { ReactElement } from 'react';
import { Column } from '@/components/layout';
import { useWording } from '@/hooks/useWording';
import type { SupervisorApi } from '@/services/api/supervisor';
import { ConfirmButton } from './ConfirmButton';
import { ReasonButton } from './ReasonButton';

interface HeldDecisionsProps {
  state: HeldQuery['state'];
  chosen: UnacceptedItem[];
  decide: (api: SupervisorApi, decision: HeldDecision) => Promise<void>;
}

/** The buttons that decide all the chosen items. */
export function HeldDecisions({ state, chosen, decide }: HeldDecisionsProps): ReactElement {
  const { t } = useWording();
  const action = state === 'held' ? 'accept' : 'reopen';
  const n = (action === 'accept' ? chosen.filter(mayBeAccepted) : chosen).length;
  return (
    <Column>
      {n > 0 && (
        <ConfirmButton
          label={t(`supervise.held.${action}Many`, { n })}
          question={t(`supervise.held.${action}Title`)}
          consequence={t(`supervise.held.${action}Message`)}
          done={t('common.done')}
          change={(api) => decide(api, { action })}
        />
      )}
      {state === 'held' && (
        <ReasonButton
          label={t('supervise.held.rejectMany', { n: chosen.length })}
          consequence={t('supervise.held.rejectMessage')}
          done={t('common.done')}
          change={(api, reason) => decide(api, { action: 'reject', reason })}
        />
      )}
    </Column>
  );
}
