import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import type { Sale } from '@/forms/sale';
import { useFormat } from '@/hooks/useFormat';

interface LeftOutPeopleProps {
  sale: Sale;
  under?: (memberId: string) => ReactNode;
}

/** Says who will not be covered, and what would cover them. */
export function LeftOutPeople({ sale, under }: LeftOutPeopleProps): ReactElement[] {
  const { t } = useTranslation();
  const amount = useFormat().money(sale.terms.premiumPerExtraMember);
  return sale.people
    .filter(({ id }) => sale.leftOutIds.includes(id))
    .map(({ id, fullName }) => (
      <View key={id}>
        <Text color="warning">{t('membership.leftOut', { name: fullName.trim(), amount })}</Text>
        {under?.(id)}
      </View>
    ));
}
