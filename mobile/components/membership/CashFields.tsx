import { useRef, type ReactElement } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { Column } from '@/components/layout';
import { TextField } from '@/components/ui';
import { amountText, withReceipt } from '@/forms/membershipForm';
import type { CashCheck } from '@/hooks/membership/useCashCheck';
import { useProblemText } from '@/hooks/useProblemText';
import { useWording } from '@/hooks/useWording';
import { Balance } from './Balance';
import { MethodField } from './MethodField';

interface CashFieldsProps {
  cash: CashCheck;
  autoFocus?: boolean;
}

export function CashFields({ cash, autoFocus }: CashFieldsProps): ReactElement {
  const { t } = useWording();
  const problemText = useProblemText();
  const amountInput = useRef<TextInput>(null);
  const { form, setForm, due, amount, proposed, shown, usedBy } = cash;
  return (
    <Column gap="md">
      <TextField
        label={t('membership.receipt')}
        error={[problemText(shown.receiptNumber), usedBy].filter(Boolean).join('\n')}
        hint={proposed ? t('membership.nextReceipt', { receipt: proposed }) : undefined}
        placeholder={proposed ?? undefined}
        value={form.receiptNumber}
        autoFocus={autoFocus}
        autoCapitalize="characters"
        returnKeyType="next"
        onChangeText={(typed) => setForm(withReceipt(form, typed, due))}
        onSubmitEditing={() => amountInput.current?.focus()}
      />
      <TextField
        ref={amountInput}
        label={t('membership.amount')}
        error={problemText(shown.amount)}
        value={amountText(form, due)}
        inputMode="decimal"
        returnKeyType="done"
        selectTextOnFocus
        onChangeText={(typed) => setForm({ ...form, amount: typed })}
        onSubmitEditing={Keyboard.dismiss}
      />
      {amount !== null && <Balance due={due} amount={amount} />}
      <MethodField method={form.method} onChange={(method) => setForm({ ...form, method })} />
    </Column>
  );
}
