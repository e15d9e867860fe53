import { headOf } from '@cbhi/domain';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';
import { Column } from '@/components/layout';
import { TextField } from '@/components/ui';
import { useProblemText } from '@/hooks/useProblemText';
import { Balance } from './Balance';
import { amountText, type CashForm } from '@/forms/membershipForm';
import type { CashCheck } from '@/hooks/membership/useCashCheck';

interface CashFieldsProps {
  form: CashForm;
  check: CashCheck;
  onChange: (change: Partial<CashForm>) => void;
  autoFocus?: boolean;
}

export function CashFields({ form, check, onChange, autoFocus }: CashFieldsProps): ReactElement {
  const { t } = useTranslation();
  const problemText = useProblemText();
  const amountInput = useRef<TextInput>(null);
  const { due, offer, amount, shown, holder } = check;
  const usedBy =
    holder &&
    t('membership.receiptHolder', {
      name: headOf(holder)?.fullName,
      number: holder.householdNumber,
    });
  return (
    <Column gap="md">
      <TextField
        label={t('membership.receipt')}
        error={[problemText(shown.receiptNumber), usedBy].filter(Boolean).join('\n')}
        value={form.receiptNumber}
        autoFocus={autoFocus}
        autoCapitalize="characters"
        returnKeyType="next"
        onChangeText={(receiptNumber) => onChange({ receiptNumber, offer })}
        onSubmitEditing={() => amountInput.current?.focus()}
      />
      <TextField
        ref={amountInput}
        label={t('membership.amount')}
        error={problemText(shown.amount)}
        value={amountText(form, offer)}
        inputMode="decimal"
        returnKeyType="done"
        selectTextOnFocus
        onChangeText={(typed) => onChange({ amount: typed })}
        onSubmitEditing={Keyboard.dismiss}
      />
      {amount !== null && <Balance due={due} amount={amount} />}
    </Column>
  );
}
