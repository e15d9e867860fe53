import type { Officer } from '@cbhi/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Column } from '@/components/layout';
import { Loaded } from '@/components/supervise/Loaded';
import { SupervisePage } from '@/components/supervise/SupervisePage';
import { Button, NothingHere, ListRow, StatusChip } from '@/components/ui';
import { useLastSyncText } from '@/hooks/supervise/useLastSyncText';
import { useWorkspace } from '@/hooks/useDevice';
import { useSupervisorQuery } from '@/hooks/useSupervisor';
import { useWording } from '@/hooks/useWording';

function OfficerRow({ officer }: { officer: Officer }): ReactElement {
  const { t } = useWording();
  const { id, active, kebeleIds } = officer;
  const kebeles = useWorkspace().kebeles.filter((kebele) => kebeleIds.includes(kebele.id));
  const open = (): void => router.push({ pathname: '/supervise/officer/[id]', params: { id } });
  return (
    <ListRow
      card
      icon="person-outline"
      title={officer.displayName}
      subtitle={`${officer.username}\n${useLastSyncText(officer)}`}
      onPress={open}
    >
      {!active && <StatusChip tone="danger" label={t('supervise.officers.deactivated')} />}
      {active && kebeleIds.length === 0 && (
        <StatusChip tone="warning" label={t('supervise.officers.noKebele')} />
      )}
      {active && kebeles.map((kebele) => <StatusChip key={kebele.id} label={kebele.name} />)}
    </ListRow>
  );
}

export default function Officers(): ReactElement {
  const { t } = useWording();
  const query = useSupervisorQuery('listOfficers');
  return (
    <SupervisePage
      title={t('supervise.officers.title')}
      footer={
        <Button
          icon="add"
          label={t('supervise.officers.add')}
          onPress={() => router.push('/supervise/new-officer')}
        />
      }
    >
      <Loaded query={query}>
        {(officers) =>
          officers.length === 0 ? (
            <NothingHere
              icon="people-outline"
              title={t('supervise.officers.empty')}
              message={t('supervise.officers.emptyHint')}
            />
          ) : (
            <Column>
              {officers.map((officer) => (
                <OfficerRow key={officer.id} officer={officer} />
              ))}
            </Column>
          )
        }
      </Loaded>
    </SupervisePage>
  );
}
