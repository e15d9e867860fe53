import type { Officer } from '@cbhi/domain';
import type { ReactElement } from 'react';
import { Column } from '@/components/layout';
import { StatusChip, Text } from '@/components/ui';
import { useLastSyncText } from '@/hooks/supervise/useLastSyncText';
import { useWording } from '@/hooks/useWording';
import { ConfirmButton } from './ConfirmButton';
import { ResetPasswordButton } from './ResetPasswordButton';

export function OfficerAccount({ officer }: { officer: Officer }): ReactElement {
  const { t } = useWording();
  const { id, displayName: name } = officer;
  return (
    <Column>
      {!officer.active && <StatusChip tone="danger" label={t('supervise.officers.deactivated')} />}
      <Text color="muted">{useLastSyncText(officer)}</Text>
      <ResetPasswordButton officer={officer} />
      {officer.active ? (
        <ConfirmButton
          kind="danger"
          label={t('supervise.officers.deactivate')}
          question={t('supervise.officers.deactivateTitle', { name })}
          consequence={t('supervise.officers.deactivateMessage')}
          done={t('supervise.officers.deactivated')}
          change={(api) => api.deactivateOfficer(id)}
        />
      ) : (
        <ConfirmButton
          kind="second"
          label={t('supervise.officers.reactivate')}
          question={t('supervise.officers.reactivateTitle', { name })}
          consequence={t('supervise.officers.reactivateMessage')}
          done={t('supervise.officers.reactivated')}
          change={(api) => api.reactivateOfficer(id)}
        />
      )}
    </Column>
  );
}
