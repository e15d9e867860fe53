import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SyncChip } from '@/components/household/StateChips';
import { Column, Row } from '@/components/layout';
import { ListRow, Text } from '@/components/ui';
import { useReadAhead } from '@/hooks/useDevice';
import { useProblemText } from '@/hooks/useProblemText';
import { useWording } from '@/hooks/useWording';
import type { QueueEntry } from '@/services/database/queue';
import { viewEntry } from '@/services/queries/queue';

export function QueueRow({ entry }: { entry: QueueEntry }): ReactElement {
  const { t } = useWording();
  const reason = useProblemText()(entry.error);
  const readAhead = useReadAhead(viewEntry);
  return (
    <ListRow
      card
      testID="queue-row"
      title={entry.headName}
      subtitle={`${t(`actionKind.${entry.kind}`)} · ${entry.householdNumber}`}
      onPressIn={() => readAhead(entry.id)}
      onPress={() => router.push(`/sync-item/${entry.id}`)}
    >
      <Column gap="xs" style={styles.fill}>
        <Row>
          <SyncChip state={entry.state} />
        </Row>
        {!!reason && (
          <Text variant="small" color={entry.state === 'failed' ? 'danger' : 'warning'}>
            {reason}
          </Text>
        )}
      </Column>
    </ListRow>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
