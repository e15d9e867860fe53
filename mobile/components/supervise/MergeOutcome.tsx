import type { MergePreview } from '@cbhi/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Column } from '@/components/layout';
import { Divider, Notice, Subheading, Text, ValueRow } from '@/components/ui';
import { useCoverText } from '@/hooks/supervise/useCoverText';
import { useProblemText } from '@/hooks/useProblemText';
import { useWording } from '@/hooks/useWording';

/** Each person's cover before and after a merge, and the money that it leaves open. */
export function MergeOutcome({ preview }: { preview: MergePreview }): ReactElement {
  const { t, format } = useWording();
  const coverText = useCoverText();
  const problemText = useProblemText();
  const { problem, people, outstanding, owedBack } = preview;
  if (problem) return <Notice tone="warning" title={problemText(problem) ?? problem} />;

  return (
    <Column testID="merge-outcome">
      <Divider />
      <Subheading title={t('supervise.duplicates.coverTitle')} />
      {people.map(({ id, fullName, householdNumber, before, after }) => (
        <View key={id}>
          <Text variant="strong">{`${fullName} · ${householdNumber}`}</Text>
          <Text variant="small" color="muted">
            {t('supervise.duplicates.before', {
              cover: [...new Set(before.map(coverText))].join(' / '),
            })}
          </Text>
          <Text variant="small">
            {t('supervise.duplicates.after', { cover: coverText(after) })}
          </Text>
        </View>
      ))}
      {outstanding > 0 && (
        <ValueRow label={t('membership.outstanding')} value={format.money(outstanding)} />
      )}
      {owedBack > 0 && <ValueRow label={t('household.owedBack')} value={format.money(owedBack)} />}
    </Column>
  );
}
