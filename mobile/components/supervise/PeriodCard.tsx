import { isWindowOpen, type IsoDate, type Period, type PeriodStatus } from '@cbhi/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Column, Row } from '@/components/layout';
import { Button, Card, StatusChip, Text, ValueRow } from '@/components/ui';
import { useWorkspace } from '@/hooks/useDevice';
import { ConfirmButton } from './ConfirmButton';
import { useDateRange } from '@/hooks/supervise/useDateRange';
import { useWording } from '@/hooks/useWording';

const TONES = {
  open: 'success',
  upcoming: 'info',
  draft: 'warning',
  ended: 'neutral',
  closed: 'neutral',
} as const;

/** An open period admits nobody outside its window, so it is not shown as open then. */
function stateOf(period: Period, today: IsoDate): PeriodStatus | 'upcoming' | 'ended' {
  if (period.status !== 'open' || isWindowOpen(period, today)) return period.status;
  return today < period.windowStart ? 'upcoming' : 'ended';
}

export function PeriodCard({ period }: { period: Period }): ReactElement {
  const { t, format } = useWording();
  const range = useDateRange();
  const { today } = useWorkspace();
  const state = stateOf(period, today);
  const window = range(period.windowStart, period.windowEnd);
  const action = period.status === 'open' ? 'close' : 'open';
  // Opening a window that has passed would do nothing: its last day must be moved first.
  const canSwitch = action === 'close' || today <= period.windowEnd;

  return (
    <Card testID="period">
      <Column gap="xs">
        <Row>
          <StatusChip label={t(`supervise.periods.state.${state}`)} tone={TONES[state]} />
        </Row>
        <Text color="muted">{t('supervise.periods.window')}</Text>
        <Text variant="heading" level={2}>
          {window}
        </Text>
        <ValueRow
          label={t('supervise.periods.coverage')}
          value={range(period.coverageStart, period.coverageEnd)}
        />
        <ValueRow
          label={t('supervise.periods.perHousehold')}
          value={format.money(period.premiumPerHousehold)}
        />
        {period.extraRule === 'headcount' ? (
          <ValueRow
            label={t('supervise.periods.includedMembers')}
            value={String(period.includedMembers)}
          />
        ) : (
          <ValueRow
            label={t('supervise.tariff.extraRule')}
            value={t('supervise.tariff.rules.core_family')}
          />
        )}
        <ValueRow
          label={t('supervise.periods.perExtraMember')}
          value={format.money(period.premiumPerExtraMember)}
        />
        {period.registrationFee > 0 && (
          <ValueRow
            label={t('membership.registrationFee')}
            value={format.money(period.registrationFee)}
          />
        )}
        {period.bands.map((band) => (
          <ValueRow
            key={band.name}
            label={band.name}
            value={`${format.money(band.premiumPerHousehold)} + ${format.money(band.premiumPerExtraMember)}`}
          />
        ))}
      </Column>
      <Column>
        {canSwitch && (
          <ConfirmButton
            kind={action === 'open' ? 'main' : 'second'}
            label={t(`supervise.periods.${action}`)}
            question={t(`supervise.periods.${action}Title`)}
            consequence={t(`supervise.periods.${action}Message`, { window })}
            done={t('supervise.periods.saved')}
            change={(api) =>
              api.savePeriod({ ...period, status: action === 'open' ? 'open' : 'closed' }, period)
            }
          />
        )}
        <Button
          kind="second"
          icon="create-outline"
          label={t('common.edit')}
          onPress={() => router.push({ pathname: '/supervise/period', params: { id: period.id } })}
        />
      </Column>
    </Card>
  );
}
