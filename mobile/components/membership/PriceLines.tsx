import { wordsOf } from '@cbhi/domain';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text, ValueRow } from '@/components/ui';
import type { Sale } from '@/forms/sale';
import { useWording } from '@/hooks/useWording';
import { priceRows } from '@/i18n/priceText';

interface PriceLinesProps {
  sale: Sale;
  /** Drawn under an extra person's line. */
  underExtra?: (memberId: string) => ReactNode;
}

/** Who costs what, so that the price can be explained to the family. */
export function PriceLines({ sale, underExtra }: PriceLinesProps): ReactElement {
  const wording = useWording();
  const { price, terms, people, leftOutIds } = sale;
  const [household, ...others] = priceRows(price, terms, people, wording);
  const included = people.filter(
    ({ id }) => !leftOutIds.includes(id) && !others.some(({ memberId }) => memberId === id),
  );
  return (
    <View testID="price-lines">
      {household && (
        <ValueRow
          {...household}
          label={[household.label, terms.band].filter(Boolean).join(' · ')}
        />
      )}
      <Text variant="small" color="muted">
        {included.map(({ fullName }) => wordsOf(fullName)[0]).join(', ')}
      </Text>
      {others.map(({ memberId, ...row }) => (
        <View key={memberId ?? row.label}>
          <ValueRow {...row} />
          {memberId && underExtra?.(memberId)}
        </View>
      ))}
    </View>
  );
}
