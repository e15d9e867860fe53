import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CashEntryActions } from '@/components/cash/CashEntryActions';
import { CashNotes, hasNotes } from '@/components/cash/CashNotes';
import { entryName, householdName } from '@/components/cash/cashText';
import { Hero, LoadingPage, Page, TopRow } from '@/components/layout';
import { Card, ErrorState, NothingHere, ValueRow } from '@/components/ui';
import { useDeviceQuery } from '@/hooks/useDevice';
import { useWording } from '@/hooks/useWording';
import { viewCashEntry } from '@/services/queries/cashBook';

export default function CashEntryScreen(): ReactElement {
  const wording = useWording();
  const { t, format } = wording;
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: view, isPending, error, refetch } = useDeviceQuery(viewCashEntry, [id]);
  if (isPending) return <LoadingPage />;
  return (
    <Page top={<TopRow back />}>
      {error && <ErrorState error={error} onRetry={() => void refetch()} />}
      {view === null && <NothingHere icon="cash-outline" title={t('cash.entryGone')} />}
      {view && (
        <>
          <Hero
            testID="cash-entry"
            eyebrow={entryName(view.entry, wording)}
            title={format.money(view.entry.amount)}
            subtitle={householdName(view.entry)}
          />
          <Card>
            <ValueRow label={t('syncItem.saved')} value={format.dateTime(view.entry.at)} />
            {hasNotes(view.entry) && <CashNotes entry={view.entry} />}
          </Card>
          <CashEntryActions view={view} />
        </>
      )}
    </Page>
  );
}
