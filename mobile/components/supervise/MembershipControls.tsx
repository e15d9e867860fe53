import {
  accountOf,
  isLive,
  membershipStatus,
  type Household,
  MERGED_REASON,
  type Membership,
  type Payment,
} from '@cbhi/domain';
import type { ReactElement } from 'react';
import { MembershipChip } from '@/components/household/StateChips';
import { Column, Row } from '@/components/layout';
import { Card, Divider, StatusChip, Text, ValueRow } from '@/components/ui';
import { useWorkspace } from '@/hooks/useDevice';
import { CancelMembershipButton } from './CancelMembershipButton';
import { CorrectPaymentButton } from './CorrectPaymentButton';
import { ReasonButton } from './ReasonButton';
import { RepriceButton } from './RepriceButton';
import { useDateRange } from '@/hooks/supervise/useDateRange';
import { useWording } from '@/hooks/useWording';

function PaymentControls({ payment }: { payment: Payment }): ReactElement {
  const { t, format } = useWording();
  const named = { number: payment.receiptNumber, amount: format.money(payment.amount) };
  return (
    <Column gap="xs" testID="payment">
      <Divider />
      <ValueRow label={t('supervise.held.receipt', named)} value={named.amount} />
      <Text variant="small" color="muted">
        {format.dateTime(payment.receivedAt)}
      </Text>
      {payment.voidReason === null && (
        <CorrectPaymentButton
          key={`${payment.amount} ${payment.receiptNumber}`}
          payment={payment}
        />
      )}
      {payment.voidReason === null ? (
        <ReasonButton
          label={t('supervise.household.void')}
          consequence={t('supervise.household.voidMessage', named)}
          done={t('supervise.household.voided')}
          change={(api, reason) => api.voidPayment(payment.id, reason)}
        />
      ) : (
        <Text color="danger">
          {t('supervise.household.voidedFor', { reason: payment.voidReason })}
        </Text>
      )}
    </Column>
  );
}

export function MembershipControls({
  household,
  membership,
}: {
  household: Household;
  membership: Membership;
}): ReactElement {
  const { t, format } = useWording();
  const range = useDateRange();
  const { today } = useWorkspace();
  const { premiumPaid, outstanding, owedBack } = accountOf(household, membership);
  return (
    <Card testID="membership">
      <Column gap="xs">
        <Row>
          <MembershipChip status={membershipStatus(household, membership, today)} />
          <StatusChip label={t(`membershipType.${membership.type}`)} />
          {membership.band !== null && <StatusChip label={membership.band} />}
        </Row>
        <Text variant="heading" level={2}>
          {range(membership.coverageStart, membership.coverageEnd)}
        </Text>
        <ValueRow label={t('supervise.household.paid')} value={format.money(premiumPaid)} />
        {outstanding > 0 && (
          <ValueRow label={t('supervise.totals.outstanding')} value={format.money(outstanding)} />
        )}
        {owedBack > 0 && (
          <ValueRow label={t('supervise.totals.owedBack')} value={format.money(owedBack)} />
        )}
      </Column>
      {isLive(membership) ? (
        <>
          {!membership.imported && <RepriceButton membership={membership} />}
          <CancelMembershipButton membershipId={membership.id} paid={premiumPaid} />
        </>
      ) : (
        <Text color="danger">
          {membership.cancelReason === MERGED_REASON
            ? t('supervise.household.mergedAway')
            : t('supervise.household.cancelledFor', { reason: membership.cancelReason })}
        </Text>
      )}
      {membership.payments.map((payment) => (
        <PaymentControls key={payment.id} payment={payment} />
      ))}
    </Card>
  );
}
