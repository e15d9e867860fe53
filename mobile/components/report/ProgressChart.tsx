import type { Report } from '@cbhi/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Button, Card, Subheading, Text, ValueRow } from '@/components/ui';
import { useTheme } from '@/hooks/useTheme';
import { useWording } from '@/hooks/useWording';
import { shareText } from '@/i18n/reportText';

const BAR = { height: 10, rx: 5 };

interface ProgressChartProps {
  periodId: string;
  kebeles: Report['kebeles'];
}

/** A bar for each kebele's enrolled households, over a track as long as its eligible ones. */
export function ProgressChart({ periodId, kebeles }: ProgressChartProps): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const { colors } = useTheme();
  const longest = Math.max(1, ...kebeles.flatMap((one) => [one.enrolledToDate, one.eligible ?? 0]));
  const widthOf = (households: number): string => `${((100 * households) / longest).toFixed(2)}%`;
  return (
    <Card testID="progress">
      <Subheading title={t('report.progress')} />
      <View>
        {kebeles.map(({ id, name, enrolledToDate, eligible }) => (
          <View key={id}>
            <ValueRow label={name} value={shareText(wording, enrolledToDate, eligible)} />
            <Svg aria-hidden width="100%" height={BAR.height}>
              <Rect {...BAR} width={widthOf(eligible ?? 0)} fill={colors.controlBorder} />
              <Rect {...BAR} width={widthOf(enrolledToDate)} fill={colors.link} />
            </Svg>
          </View>
        ))}
      </View>
      {kebeles.some(({ eligible }) => eligible === null) && (
        <Text variant="small" color="muted">
          {t('report.eligibleMissing')}
        </Text>
      )}
      <Button
        kind="second"
        icon="create-outline"
        label={t('report.eligible')}
        onPress={() => router.push({ pathname: '/supervise/eligible', params: { periodId } })}
      />
    </Card>
  );
}
