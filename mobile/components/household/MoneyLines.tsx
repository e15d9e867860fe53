import { findById, type Household, type Membership } from '@cbhi/domain';
import { Fragment, type ReactElement } from 'react';
import { Divider, ListRow, StatusChip, Text } from '@/components/ui';
import { useWording } from '@/hooks/useWording';

/** A membership's payments, and then its refunds. */
export function MoneyLines({
  household,
  membership,
}: {
  household: Household;
  membership: Membership;
}): ReactElement {
  const { t, format } = useWording();
  return (
    <>
      {membership.payments.map(
        ({ id, receiptNumber, receivedAt, amount, method, memberId, voidReason }) => {
          const name = findById(household.members, memberId)?.fullName;
          const notes = [
            format.dateTime(receivedAt),
            method === 'bank' && t('membership.methods.bank'),
            name && t('pay.forNamed', { name }),
          ];
          return (
            <Fragment key={id}>
              <Divider />
              <ListRow
                title={t('household.receipt', { number: receiptNumber })}
                subtitle={notes.filter(Boolean).join(' · ')}
                trailing={
                  <Text color={voidReason === null ? 'text' : 'muted'}>{format.money(amount)}</Text>
                }
              >
                {voidReason !== null && (
                  <StatusChip tone="danger" label={t('household.voided', { reason: voidReason })} />
                )}
              </ListRow>
            </Fragment>
          );
        },
      )}
      {membership.refunds.map(({ id, amount, refundedAt }) => (
        <Fragment key={id}>
          <Divider />
          <ListRow
            title={t('actionKind.refund')}
            subtitle={format.dateTime(refundedAt)}
            trailing={<Text>{`−${format.money(amount)}`}</Text>}
          />
        </Fragment>
      ))}
    </>
  );
}
