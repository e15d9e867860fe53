import { addisDayOf, type OfficerCash } from '@cbhi/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { inHandLabel } from '@/components/cash/cashText';
import { Column } from '@/components/layout';
import { Loaded } from '@/components/supervise/Loaded';
import { SupervisePage } from '@/components/supervise/SupervisePage';
import { ListRow, NothingHere, StatusChip } from '@/components/ui';
import { useSupervisorQuery } from '@/hooks/useSupervisor';
import { useWording } from '@/hooks/useWording';

function OfficerCashRow({ cash }: { cash: OfficerCash }): ReactElement {
  const wording = useWording();
  const { t, format } = wording;
  const { officerId, officerName, active, inHand, inHandSince, lastSyncAt, unconfirmed } = cash;
  const facts = [
    inHandSince && t('supervise.cash.since', { date: format.date(addisDayOf(inHandSince)) }),
    lastSyncAt
      ? t('supervise.cash.lastSync', { time: format.dateTime(lastSyncAt) })
      : t('supervise.officers.neverSynced'),
  ];
  return (
    <ListRow
      card
      testID="officer-cash"
      title={`${officerName}\n${inHandLabel(inHand, wording)}: ${format.money(Math.abs(inHand))}`}
      subtitle={facts.filter(Boolean).join('\n')}
      onPress={() => router.push(`/supervise/cash/${officerId}`)}
    >
      {unconfirmed > 0 && (
        <StatusChip
          tone="warning"
          label={t('supervise.cash.toConfirm', { amount: format.money(unconfirmed) })}
        />
      )}
      {!active && <StatusChip tone="danger" label={t('supervise.officers.deactivated')} />}
    </ListRow>
  );
}

export default function OfficersCash(): ReactElement {
  const { t } = useWording();
  const query = useSupervisorQuery('listOfficersCash');
  return (
    <SupervisePage title={t('supervise.cash.title')}>
      <Loaded query={query}>
        {(officers) =>
          officers.length === 0 ? (
            <NothingHere icon="people-outline" title={t('supervise.officers.empty')} />
          ) : (
            <Column>
              {officers.map((cash) => (
                <OfficerCashRow key={cash.officerId} cash={cash} />
              ))}
            </Column>
          )
        }
      </Loaded>
    </SupervisePage>
  );
}
