import type { ReactElement } from 'react';
import { CashFields } from '@/components/membership';
import { Card, ChoiceChips, Text, ValueRow } from '@/components/ui';
import type { ExtraPremium } from '@/hooks/household/useExtraPremium';
import { useWording } from '@/hooks/useWording';

export function ExtraPremiumCard({
  charge,
  otherCharges,
  pays,
  setPays,
  cash,
  anyoneCosts,
  fullName,
}: ExtraPremium & { fullName: string }): ReactElement | null {
  const { t, format } = useWording();
  if (!charge) return null;
  const owedBefore = charge.due - charge.amount;
  return (
    <Card>
      {!anyoneCosts && (
        <ValueRow
          testID="extra-charge"
          label={t('membership.extraPerson', { name: fullName.trim() })}
          value={format.money(charge.amount)}
        />
      )}
      <ChoiceChips
        label={t('addMember.when')}
        options={[
          { value: 'now', label: t('addMember.payNow') },
          { value: 'later', label: t('addMember.payLater') },
        ]}
        value={pays}
        onChange={(when) => void setPays(when)}
      />
      {owedBefore > 0 && (
        <ValueRow label={t('addMember.owedBefore')} value={format.money(owedBefore)} />
      )}
      {pays === 'now' && <CashFields cash={cash} />}
      {otherCharges.map(({ membership, amount }) => (
        <Text key={membership.id} variant="small" color="warning">
          {t('addMember.alsoOwed', {
            amount: format.money(amount),
            date: format.date(membership.coverageEnd),
          })}
        </Text>
      ))}
    </Card>
  );
}
