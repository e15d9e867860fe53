import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/layout';
import { Card, Text } from '@/components/ui';
import { useDeviceQuery, useWorkspace } from '@/hooks/useDevice';
import { useWording } from '@/hooks/useWording';
import { countDay } from '@/services/queries/queue';

const COUNTS = ['new', 'renewed', 'updated'] as const;

export function TodayCounts({ kebeleId }: { kebeleId: string }): ReactElement {
  const { t, format } = useWording();
  const { today } = useWorkspace();
  const counts = useDeviceQuery(countDay, [kebeleId, today]).data;
  return (
    <Card tight>
      <Text variant="label" color="muted" center level={2}>
        {`${t('home.today')} · ${format.date(today)}`}
      </Text>
      <Row>
        {COUNTS.map((name) => (
          <View key={name} accessible testID={`today-${name}`} style={styles.count}>
            <Text variant="figure">{counts?.[name] ?? '–'}</Text>
            <Text variant="small" color="muted" center>
              {t(`home.${name}`)}
            </Text>
          </View>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ count: { flexGrow: 1, minWidth: '28%', alignItems: 'center' } });
