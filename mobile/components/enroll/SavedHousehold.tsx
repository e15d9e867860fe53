import { accountOf, activeMembers, currentMembership, headOf } from '@cbhi/domain';
import type { ReactElement } from 'react';
import { CoverChip, HouseholdSyncChip } from '@/components/household/StateChips';
import { FurtherDown, Hero } from '@/components/layout';
import { Balance } from '@/components/membership';
import { Card, Text, ValueRow } from '@/components/ui';
import { useHouseholdCover } from '@/hooks/household/useHouseholdCover';
import { useWorkspace } from '@/hooks/useDevice';
import { useWording } from '@/hooks/useWording';
import type { HouseholdView } from '@/services/queries/household';

export function SavedHousehold({
  household,
  syncState,
}: Pick<HouseholdView, 'household' | 'syncState'>): ReactElement {
  const { t, format } = useWording();
  const { today } = useWorkspace();
  const membership = currentMembership(household, today);
  const cover = useHouseholdCover(household);
  const account = membership && accountOf(household, membership);
  return (
    <>
      <Hero
        eyebrow={t('enroll.saved')}
        title={headOf(household)?.fullName ?? ''}
        subtitle={`${household.village} · ${t('enroll.memberCount', { n: activeMembers(household).length })}`}
      >
        <CoverChip cover={cover} />
        <HouseholdSyncChip state={syncState} />
      </Hero>
      <Card tight>
        <Text center color="muted">
          {t('slip.number')}
        </Text>
        <Text center variant="figure" testID="household-number">
          {household.householdNumber}
        </Text>
        {household.householdNumber === household.temporaryNumber && (
          <Text center variant="small" color="muted">
            {t('enroll.temporaryNote')}
          </Text>
        )}
      </Card>
      {membership && account && (
        <Card tight>
          <ValueRow
            testID="coverage"
            label={t('membership.coverage')}
            value={t('membership.dateRange', {
              from: format.date(membership.coverageStart),
              to: format.date(membership.coverageEnd),
            })}
          />
          <FurtherDown>
            <ValueRow
              testID="premium-due"
              label={t('membership.premiumDue')}
              value={format.money(account.premiumDue)}
            />
            {!!account.receiptNumber && (
              <>
                <ValueRow
                  label={t('membership.received')}
                  value={format.money(account.premiumPaid)}
                />
                <ValueRow label={t('membership.receipt')} value={account.receiptNumber} />
              </>
            )}
            <Balance due={account.premiumDue} amount={account.premiumPaid} />
          </FurtherDown>
        </Card>
      )}
    </>
  );
}
