import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import type { Sale } from '@/forms/sale';
import { useWording } from '@/hooks/useWording';

interface LeftOutPeopleProps {
  sale: Sale;
  under?: (memberId: string) => ReactNode;
}

/** Says who will not be covered, and what would cover them. */
export function LeftOutPeople({ sale, under }: LeftOutPeopleProps): ReactElement[] {
  const { t, format } = useWording();
  const amount = format.money(sale.terms.premiumPerExtraMember);
  return sale.people
    .filter(({ id }) => sale.leftOutIds.includes(id))
    .map(({ id, fullName }) => (
      <View key={id}>
        <Text color="warning">{t('membership.leftOut', { name: fullName.trim(), amount })}</Text>
        {under?.(id)}
      </View>
    ));
}
