import { PAYMENT_METHODS, type PaymentMethod } from '@cbhi/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, ChoiceChips } from '@/components/ui';
import { useWording } from '@/hooks/useWording';

interface MethodFieldProps {
  /** Undefined until the officer opens the choice. That means cash. */
  method: PaymentMethod | undefined;
  onChange: (method: PaymentMethod) => void;
}

/** Nearly every family pays cash, so the choice is only a link until it is used. */
export function MethodField({ method, onChange }: MethodFieldProps): ReactElement {
  const { t } = useWording();
  return method ? (
    <ChoiceChips
      label={t('membership.method')}
      options={PAYMENT_METHODS.map((value) => ({ value, label: t(`membership.methods.${value}`) }))}
      value={method}
      hint={method === 'bank' ? t('membership.bankHint') : undefined}
      onChange={onChange}
    />
  ) : (
    <Button
      kind="link"
      label={t('membership.paidAtBank')}
      onPress={() => onChange('bank')}
      style={styles.link}
    />
  );
}

const styles = StyleSheet.create({ link: { alignSelf: 'flex-start', paddingHorizontal: 0 } });
