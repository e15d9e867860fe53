import type { HistoryLine } from '@cbhi/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Column } from '@/components/layout';
import { Loaded } from '@/components/supervise/Loaded';
import { Pager } from '@/components/supervise/Pager';
import { SupervisePage } from '@/components/supervise/SupervisePage';
import { Button, Card, Text } from '@/components/ui';
import { useSupervisorQuery } from '@/hooks/useSupervisor';
import { useWording } from '@/hooks/useWording';
import { eventText, whoAndWhen } from '@/i18n/historyText';

/** What one person did at one moment reads forwards, though the list runs backwards. */
function byOccasion(events: HistoryLine[]): HistoryLine[][] {
  const occasions = new Map<string, HistoryLine[]>();
  for (const event of events) {
    const key = `${event.at} ${event.by}`;
    occasions.set(key, [event, ...(occasions.get(key) ?? [])]);
  }
  return [...occasions.values()];
}

export default function History(): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const { id } = useLocalSearchParams<{ id: string }>();
  const [page, setPage] = useState(0);
  const query = useSupervisorQuery('readHistory', id, page);
  const household = query.data?.household;
  return (
    <SupervisePage
      title={t('history.title')}
      subtitle={household && [household.number, household.headName].join(' · ')}
    >
      <Loaded query={query}>
        {({ household: { id: keptId, number }, events, more }) => (
          <>
            {byOccasion(events).map((occasion, index) => (
              <Card key={index} testID="history">
                <Column gap="xs">
                  <Text variant="strong">{whoAndWhen(wording, occasion[0]!)}</Text>
                  {occasion.map((event, line) => (
                    <Column key={line} gap="xxs">
                      <Text>{eventText(wording, event)}</Text>
                      {!!event.reason && event.reason !== occasion[line + 1]?.reason && (
                        <Text color="muted">{t('history.reason', { reason: event.reason })}</Text>
                      )}
                    </Column>
                  ))}
                </Column>
              </Card>
            ))}
            <Pager page={page} more={more} onChange={setPage} />
            <Button
              kind="second"
              label={t('member.openHousehold', { number })}
              onPress={() => router.push(`/household/${keptId}`)}
            />
          </>
        )}
      </Loaded>
    </SupervisePage>
  );
}
