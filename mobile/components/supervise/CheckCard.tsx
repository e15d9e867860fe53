import type { ListedCheck } from '@cbhi/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Column } from '@/components/layout';
import { Button, Card, ListRow, Text } from '@/components/ui';
import { useSupervisorChange } from '@/hooks/useSupervisor';
import { useWording } from '@/hooks/useWording';
import type { Wording } from '@/i18n/format';
import { changeText, whoAndWhen } from '@/i18n/historyText';
import { SaveFailure } from './SaveFailure';

function factsOf(wording: Wording, check: ListedCheck): string[] {
  const { t, format } = wording;
  const { kind, person, changes = [], amount, reference, daysAfterWindow, fate, reason } = check;
  const hasCash = amount !== undefined;
  const isDiscard = kind === 'discarded_cash' || kind === 'discarded_accepted';
  return [
    person,
    ...changes.map((change) => changeText(wording, change)),
    hasCash && format.money(amount),
    reference && (hasCash ? t('history.receipt', { subject: reference }) : reference),
    daysAfterWindow && t('supervise.checks.daysLate', { n: daysAfterWindow }),
    isDiscard && hasCash && t(fate ? `cash.fate.${fate}` : 'supervise.checks.noFate'),
    kind === 'discarded_accepted' && t('supervise.checks.stillCounts'),
    reason && t('history.reason', { reason }),
  ].filter((fact): fact is string => !!fact);
}

export function CheckCard({ check }: { check: ListedCheck }): ReactElement {
  const wording = useWording();
  const { t, format } = wording;
  const mark = useSupervisorChange((api) => api.markChecksSeen([check.id]));
  const { seen } = check;
  return (
    <Card testID="check">
      <Column gap="xxs">
        <Text variant="strong">{t(`supervise.checks.kind.${check.kind}`)}</Text>
        {factsOf(wording, check).map((fact) => (
          <Text key={fact}>{fact}</Text>
        ))}
        <Text variant="small" color="muted">
          {whoAndWhen(wording, check)}
        </Text>
        {check.households.map(({ id, number, headName }) => (
          <ListRow
            key={id}
            icon="time-outline"
            title={headName ? `${number} · ${headName}` : number}
            subtitle={t('history.title')}
            onPress={() => router.push({ pathname: '/supervise/history', params: { id } })}
          />
        ))}
      </Column>
      <SaveFailure error={mark.error} />
      {seen ? (
        <Text color="muted">
          {t('supervise.checks.seenBy', { name: seen.by ?? '', when: format.dateTime(seen.at) })}
        </Text>
      ) : (
        <Button
          kind="second"
          icon="checkmark"
          label={t('supervise.checks.mark')}
          busy={mark.isPending}
          onPress={() => mark.mutate()}
        />
      )}
    </Card>
  );
}
