import type { Problem } from '@cbhi/domain';
import type { ReactElement } from 'react';
import { TextField, type TextFieldProps } from '@/components/ui';
import { useProblemText } from '@/hooks/useProblemText';

type AmountFieldProps = Omit<TextFieldProps, 'error'> & { problem?: Problem | null | false };

export function AmountField({ problem, ...field }: AmountFieldProps): ReactElement {
  const error = useProblemText()(problem || null);
  return <TextField inputMode="decimal" selectTextOnFocus error={error} {...field} />;
}
