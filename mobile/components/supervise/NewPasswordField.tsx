import { passwordProblem, type Problem } from '@cbhi/domain';
import type { ReactElement } from 'react';
import { TextField } from '@/components/ui';
import { useProblemText } from '@/hooks/useProblemText';
import { useWording } from '@/hooks/useWording';

interface NewPasswordFieldProps {
  value: string;
  onChange: (value: string) => void;
  attempted: boolean;
}

/** An empty one is made by the server. */
export function newPasswordProblem(typed: string): Problem | null {
  return typed ? passwordProblem(typed) : null;
}

/** In plain view, since the supervisor has to pass it on. */
export function NewPasswordField({
  value,
  onChange,
  attempted,
}: NewPasswordFieldProps): ReactElement {
  const { t } = useWording();
  const problemText = useProblemText();
  return (
    <TextField
      label={t('supervise.officers.password')}
      hint={t('supervise.officers.passwordHint')}
      error={attempted ? problemText(newPasswordProblem(value)) : undefined}
      value={value}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      // A keyboard's trailing space would be part of the password, and could not be seen.
      onChangeText={(typed) => onChange(typed.replace(/\s/g, ''))}
    />
  );
}
