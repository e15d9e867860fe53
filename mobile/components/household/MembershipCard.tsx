import {
  accountOf,
  type Household,
  membershipStatus,
  MERGED_REASON,
  type Membership,
  type Payment,
} from '@cbhi/domain';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '@/components/layout';
import { Button, Card, Divider, ListRow, StatusChip, Text, ValueRow } from '@/components/ui';
import { useWorkspace } from '@/hooks/useDevice';
import { useFormat } from '@/hooks/useFormat';
import { MembershipChip } from './StateChips';

function PaymentLine({ payment }: { payment: Payment }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { receiptNumber, receivedAt, amount, voidReason } = payment;
  return (
    <ListRow
      title={t('household.receipt', { number: receiptNumber })}
      subtitle={format.dateTime(receivedAt)}
      trailing={<Text color={voidReason === null ? 'text' : 'muted'}>{format.money(amount)}</Text>}
    >
      {voidReason !== null && (
        <StatusChip tone="danger" label={t('household.voided', { reason: voidReason })} />
      )}
    </ListRow>
  );
}

interface MembershipCardProps {
  household: Household;
  membership: Membership;
  onPay?: () => void;
}

export function MembershipCard({
  household,
  membership,
  onPay,
}: MembershipCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useWorkspace();
  const { type, kind, cancelReason, indigentRef, indigentNote, payments } = membership;
  const { price, premiumPaid, outstanding, owedBack } = accountOf(household, membership);
  return (
    <Card testID="membership">
      <Column gap="xs">
        <Text variant="strong">
          {t('household.coverage', {
            from: format.date(membership.coverageStart),
            to: format.date(membership.coverageEnd),
          })}
        </Text>
        <Row>
          <MembershipChip status={membershipStatus(household, membership, today)} />
          <Text variant="small" color="muted">
            {`${t(`membershipType.${type}`)} · ${t(`household.kind.${kind}`)}`}
          </Text>
        </Row>
        {cancelReason !== null && (
          <Text variant="small" color="danger">
            {t('household.cancelled', {
              reason: cancelReason === MERGED_REASON ? t('household.merged') : cancelReason,
            })}
          </Text>
        )}
      </Column>
      <Column gap="xxs">
        {indigentRef !== null && (
          <ValueRow label={t('household.indigentRef')} value={indigentRef} />
        )}
        {indigentNote !== null && (
          <Text variant="small" color="muted">
            {indigentNote}
          </Text>
        )}
        <ValueRow label={t('household.premium')} value={format.money(price.total)} />
        {type === 'paying' && (
          <ValueRow label={t('household.paid')} value={format.money(premiumPaid)} />
        )}
        {outstanding > 0 && (
          <ValueRow
            label={t('household.outstanding')}
            value={format.money(outstanding)}
            color="warning"
          />
        )}
        {owedBack > 0 && (
          <ValueRow
            label={t('household.owedBack')}
            value={format.money(owedBack)}
            color="warning"
          />
        )}
        {payments.map((payment) => (
          <Fragment key={payment.id}>
            <Divider />
            <PaymentLine payment={payment} />
          </Fragment>
        ))}
      </Column>
      {onPay && (
        <Button
          kind="second"
          icon="cash-outline"
          label={t('household.recordPayment')}
          onPress={onPay}
        />
      )}
    </Card>
  );
}
