import type { Officer } from '@cbhi/domain';
import { useState, type ReactElement } from 'react';
import { Button, Sheet, Text } from '@/components/ui';
import { useSupervisorChange } from '@/hooks/useSupervisor';
import { useWording } from '@/hooks/useWording';
import { NewPasswordField, newPasswordProblem } from './NewPasswordField';
import { SaveFailure } from './SaveFailure';
import { SignInDetailsCard } from './SignInDetailsCard';

export function ResetPasswordButton({ officer }: { officer: Officer }): ReactElement {
  const { t } = useWording();
  const [open, setOpen] = useState(false);
  const [password, setPassword] = useState('');
  const [attempted, setAttempted] = useState(false);
  const change = useSupervisorChange((api) => api.resetPassword(officer.id, password || undefined));
  const label = t('supervise.officers.resetPassword');

  function start(): void {
    if (!change.isPending) change.reset();
    setPassword('');
    setAttempted(false);
    setOpen(true);
  }

  function submit(): void {
    setAttempted(true);
    if (newPasswordProblem(password)) return;
    // The sheet may have been closed during the wait, and only it shows the new password.
    change.mutate(undefined, { onSettled: () => setOpen(true) });
  }

  return (
    <>
      <Button kind="second" icon="key-outline" label={label} onPress={start} />
      <Sheet visible={open} title={label} onClose={() => setOpen(false)}>
        {change.data ? (
          <SignInDetailsCard name={officer.displayName} details={change.data} />
        ) : (
          <>
            <Text>{t('supervise.officers.resetMessage')}</Text>
            <NewPasswordField value={password} onChange={setPassword} attempted={attempted} />
            <SaveFailure error={change.error} />
            <Button label={label} busy={change.isPending} onPress={submit} />
          </>
        )}
      </Sheet>
    </>
  );
}
