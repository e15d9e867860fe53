import { findById } from '@cbhi/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, Divider, ValueRow } from '@/components/ui';
import type { Sale } from '@/forms/sale';
import { useWording } from '@/hooks/useWording';
import { LeftOutPeople } from './LeftOutPeople';
import { PriceLines } from './PriceLines';

interface PremiumCardProps {
  sale: Sale;
  onLeaveOut: (leftOutIds: string[]) => void;
}

/** A paying household's premium, with the choice to leave out an extra person whom it cannot pay for. */
export function PremiumCard({ sale, onLeaveOut }: PremiumCardProps): ReactElement {
  const { t, format } = useWording();
  const { price, people, optionalIds, leftOutIds } = sale;

  function toggle(id: string): ReactElement {
    const isOut = leftOutIds.includes(id);
    const action = isOut ? 'include' : 'leaveOut';
    return (
      <Button
        kind="link"
        label={t(`membership.${action}`)}
        spokenLabel={t(`membership.${action}Named`, { name: findById(people, id)?.fullName })}
        onPress={() =>
          onLeaveOut(isOut ? leftOutIds.filter((one) => one !== id) : [...leftOutIds, id])
        }
        style={styles.toggle}
      />
    );
  }

  return (
    <Card tight>
      <PriceLines sale={sale} underExtra={(id) => optionalIds.includes(id) && toggle(id)} />
      <Divider />
      <ValueRow
        large
        testID="premium-due"
        label={t('membership.premiumDue')}
        value={format.money(price.total)}
      />
      <LeftOutPeople sale={sale} under={toggle} />
    </Card>
  );
}

const styles = StyleSheet.create({ toggle: { alignSelf: 'flex-start', paddingHorizontal: 0 } });
