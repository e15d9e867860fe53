import {
  accountOf,
  clearedByNext,
  findById,
  membershipStatus,
  MERGED_REASON,
  type Membership,
} from '@cbhi/domain';
import type { ReactElement } from 'react';
import { RefundButton } from '@/components/cash/RefundButton';
import { Column, Row } from '@/components/layout';
import { Button, Card, Text, ValueRow } from '@/components/ui';
import { useWorkspace } from '@/hooks/useDevice';
import { useWording } from '@/hooks/useWording';
import { priceRows } from '@/i18n/priceText';
import { countedOf, type PhoneHousehold } from '@/services/database/householdView';
import { MoneyLines } from './MoneyLines';
import { MembershipChip, SetbackChip } from './StateChips';

interface MembershipCardProps {
  household: PhoneHousehold;
  membership: Membership;
  onPay?: () => void;
}

export function MembershipCard({
  household,
  membership,
  onPay,
}: MembershipCardProps): ReactElement {
  const wording = useWording();
  const { t, format } = wording;
  const { today } = useWorkspace();
  const { type, kind, cancelReason, indigentRef, indigentNote, band, imported } = membership;
  const { price, premiumPaid, outstanding, owedBack } = accountOf(household, membership);
  const cleared = outstanding && clearedByNext(household, membership);
  const counted = countedOf(household);
  const accepted = findById(counted.memberships, membership.id);
  const rows = priceRows(price, membership, household.members, wording);
  const facts = [
    t(`membershipType.${type}`),
    t(imported ? 'household.imported' : `household.kind.${kind}`),
    band,
  ];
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
          {accepted ? (
            <MembershipChip status={membershipStatus(counted, accepted, today)} />
          ) : (
            household.setback && <SetbackChip state={household.setback.state} />
          )}
          <Text variant="small" color="muted">
            {facts.filter(Boolean).join(' · ')}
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
        {rows.length > 1 &&
          rows.map(({ label, value, memberId }) => (
            <ValueRow key={memberId ?? label} label={label} value={value} color="muted" />
          ))}
        {!imported && <ValueRow label={t('household.premium')} value={format.money(price.total)} />}
        {((type === 'paying' && !imported) || premiumPaid > 0) && (
          <ValueRow label={t('household.paid')} value={format.money(premiumPaid)} />
        )}
        {outstanding > 0 && (
          <ValueRow
            label={t('household.outstanding')}
            value={format.money(outstanding)}
            color="warning"
          />
        )}
        {cleared > 0 && (
          <ValueRow label={t('household.clearedByNext')} value={format.money(cleared)} />
        )}
        {owedBack > 0 && (
          <ValueRow
            label={t('household.owedBack')}
            value={format.money(owedBack)}
            color="warning"
          />
        )}
        <MoneyLines household={household} membership={membership} />
      </Column>
      {onPay && (
        <Button
          kind="second"
          icon="cash-outline"
          label={t('household.recordPayment')}
          onPress={onPay}
        />
      )}
      <RefundButton household={household} membershipId={membership.id} />
    </Card>
  );
}
