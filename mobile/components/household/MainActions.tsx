import {
  accountOf,
  currentMembership,
  membershipStatus,
  isRunning,
  liveMembership,
  type Household,
} from '@cbhi/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/layout';
import { ActionTile, Button } from '@/components/ui';
import { useWorkspace } from '@/hooks/useDevice';
import { useFormat } from '@/hooks/useFormat';

export function openPayment(id: string, membershipId: string): void {
  router.push({ pathname: '/household/[id]/pay', params: { id, membershipId } });
}

/** Leads with what the family came for: renewing, or else paying what is left. */
export function MainActions({ household }: { household: Household }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { openPeriod, today } = useWorkspace();
  const { id } = household;
  const renewable = openPeriod && !liveMembership(household, openPeriod.id);
  const current = currentMembership(household, today);
  const running = current && isRunning(current, today);
  const outstanding = current ? accountOf(household, current).outstanding : 0;
  const renew = (): void => router.push({ pathname: '/household/[id]/renew', params: { id } });

  return (
    <>
      {running &&
        (outstanding > 0 || membershipStatus(household, current, today) === 'pending_payment') && (
          <Row>
            <ActionTile
              main={!renewable}
              icon="cash-outline"
              tone="warning"
              title={t('household.recordPayment')}
              caption={t('household.toCollect', { amount: format.money(outstanding) })}
              onPress={() => openPayment(id, current.id)}
            />
          </Row>
        )}
      {openPeriod && !renewable ? (
        <Button kind="second" icon="refresh" label={t('household.renew')} onPress={renew} />
      ) : (
        <ActionTile
          main
          icon="refresh"
          title={t('household.renew')}
          caption={
            openPeriod
              ? t('household.renewFor', { date: format.date(openPeriod.coverageEnd) })
              : t('household.windowClosed')
          }
          disabled={!openPeriod}
          onPress={renew}
        />
      )}
    </>
  );
}
