import { quotePremium, type PremiumTerms } from '@cbhi/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, ValueRow } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';

/** A paying household's premium, line by line, so that it can be explained to the family. */
export function PremiumCard({
  terms,
  memberCount,
}: {
  terms: PremiumTerms;
  memberCount: number;
}): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { household, extraMembers, extra, total } = quotePremium(terms, 'paying', memberCount);
  return (
    <Card tight>
      <ValueRow
        label={t('membership.householdPremium', { n: terms.includedMembers })}
        value={money(household)}
      />
      {extraMembers > 0 && (
        <ValueRow
          label={t('membership.extraPremium', {
            n: extraMembers,
            amount: money(terms.premiumPerExtraMember),
          })}
          value={money(extra)}
        />
      )}
      <Divider />
      <ValueRow
        large
        testID="premium-due"
        label={t('membership.premiumDue')}
        value={money(total)}
      />
    </Card>
  );
}
