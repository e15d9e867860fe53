import {
  accountOf,
  isBetterPaidOnNext,
  isClosed,
  isRunning,
  liveMembership,
  membershipHistory,
  membershipStatus,
  peopleToPrice,
  type Household,
} from '@cbhi/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Row } from '@/components/layout';
import { ActionTile, Button } from '@/components/ui';
import { useWorkspace } from '@/hooks/useDevice';
import { useWording } from '@/hooks/useWording';

export function openPayment(id: string, membershipId: string): void {
  router.push({ pathname: '/household/[id]/pay', params: { id, membershipId } });
}

/** Leads with what the family came for: renewing, or else paying what is left. */
export function MainActions({ household }: { household: Household }): ReactElement {
  const { t, format } = useWording();
  const { openPeriod, today } = useWorkspace();
  const { id } = household;
  if (isClosed(household)) {
    const addHead = (): void =>
      router.push({ pathname: '/household/[id]/add-member', params: { id } });
    return (
      <ActionTile
        main
        icon="person-add-outline"
        title={t('household.reopen')}
        caption={t('household.reopenHint')}
        onPress={addHead}
      />
    );
  }

  const renewable =
    openPeriod &&
    !liveMembership(household, openPeriod.id) &&
    peopleToPrice(household, openPeriod).length > 0;
  const running = membershipHistory(household).filter((one) => isRunning(one, today));
  const renew = (): void => router.push({ pathname: '/household/[id]/renew', params: { id } });
  return (
    <>
      {running.map((membership) => {
        const { outstanding } = accountOf(household, membership);
        if (
          outstanding === 0 &&
          membershipStatus(household, membership, today) !== 'pending_payment'
        )
          return null;
        if (isBetterPaidOnNext(household, membership)) return null;
        const toCollect = t('household.toCollect', { amount: format.money(outstanding) });
        const year = t('household.renewFor', { date: format.date(membership.coverageEnd) });
        return (
          <Row key={membership.id}>
            <ActionTile
              main={!renewable}
              icon="cash-outline"
              tone="warning"
              title={t('household.recordPayment')}
              caption={running.length > 1 ? `${toCollect} · ${year}` : toCollect}
              onPress={() => openPayment(id, membership.id)}
            />
          </Row>
        );
      })}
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
