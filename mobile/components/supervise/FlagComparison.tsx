import { findById, type FlaggedMember } from '@cbhi/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '@/components/layout';
import { Divider, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useAgeText } from '@/hooks/useAgeText';
import { useCoverText } from '@/hooks/supervise/useCoverText';
import { useWorkspace } from '@/hooks/useDevice';
import { useWording } from '@/hooks/useWording';

const NOTHING = '–';

interface FlagComparisonProps {
  earlier: FlaggedMember;
  later: FlaggedMember;
}

/** The two records side by side, fact by fact, so that each fact lines up with its counterpart. */
export function FlagComparison({ earlier, later }: FlagComparisonProps): ReactElement {
  const { t, format } = useWording();
  const ageText = useAgeText();
  const coverText = useCoverText();
  const { kebeles } = useWorkspace();
  const sides = [
    { title: t('supervise.duplicates.earlier'), person: earlier },
    { title: t('supervise.duplicates.later'), person: later },
  ];
  const fact = (label: string, valueOf: (person: FlaggedMember) => string | null): ReactElement => (
    <View>
      <Text variant="small" color="muted">
        {label}
      </Text>
      <View style={styles.pair}>
        {sides.map(({ person }) => (
          <Text key={person.id} style={styles.side}>
            {valueOf(person) || NOTHING}
          </Text>
        ))}
      </View>
    </View>
  );

  return (
    <Column>
      <View style={styles.pair}>
        {sides.map(({ title, person }) => (
          <View key={person.id} style={styles.side}>
            <Text variant="small" color="link">
              {title}
            </Text>
            <Text variant="strong">{person.fullName}</Text>
            <Text>{`${t(`sex.${person.sex}`)} · ${t(`relationship.${person.relationship}`)}`}</Text>
            <Text variant="small" color="muted">
              {coverText(person.cover)}
            </Text>
          </View>
        ))}
      </View>
      <Divider />
      {fact(
        t('supervise.duplicates.born'),
        (one) => `${format.date(one.dateOfBirth)}\n${ageText(one)}`,
      )}
      {fact(t('supervise.duplicates.household'), (one) =>
        [one.householdNumber, findById(kebeles, one.kebeleId)?.name, one.village].join('\n'),
      )}
      {!!(earlier.cardNumber ?? later.cardNumber) &&
        fact(t('household.cardNumber'), (one) => one.cardNumber)}
      {fact(t('supervise.duplicates.phone'), (one) => one.phone)}
      {fact(t('supervise.duplicates.relatives'), (one) => one.relatives.join(',\n'))}
    </Column>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.md },
  side: { flex: 1 },
});
