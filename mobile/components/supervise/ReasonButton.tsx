import { reasonProblem } from '@cbhi/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Button, Sheet, Text, TextField } from '@/components/ui';
import { toast } from '@/stores/toast';
import { useProblemText } from '@/hooks/useProblemText';
import { useSupervisorChange } from '@/hooks/useSupervisor';
import { useWording } from '@/hooks/useWording';
import type { SupervisorApi } from '@/services/api/supervisor';
import { SaveFailure } from './SaveFailure';

interface ReasonButtonProps {
  label: string;
  consequence: string;
  /** Announced once the server has made the change. */
  done: string;
  change: (api: SupervisorApi, reason: string) => Promise<unknown>;
  /** `second` for a change that can be made again. */
  kind?: 'danger' | 'second';
  /** Other fields of the change. */
  children?: ReactNode;
  /** False while one of those fields shows a problem. */
  ready?: boolean;
  needsReason?: boolean;
}

/** Makes a change that needs a reason. What was typed survives closing the sheet. */
export function ReasonButton({
  label,
  consequence,
  done,
  change,
  kind = 'danger',
  children,
  ready = true,
  needsReason = true,
}: ReasonButtonProps): ReactElement {
  const { t } = useWording();
  const problemText = useProblemText();
  const [open, setOpen] = useState(false);
  const [reason, setReason] = useState('');
  const [tried, setTried] = useState(false);
  const { mutateAsync, isPending, isSuccess, error } = useSupervisorChange(change);
  const problem = needsReason ? reasonProblem(reason) : null;

  function submit(): void {
    setTried(true);
    if (problem || !ready || isPending) return;
    mutateAsync(needsReason ? reason : '').then(
      () => {
        setOpen(false);
        toast(done);
      },
      // The sheet shows the failure, and may have been closed during the wait.
      () => setOpen(true),
    );
  }

  return (
    <>
      <Button
        kind={kind}
        label={label}
        disabled={isSuccess && kind === 'danger'}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={label} onClose={() => setOpen(false)}>
        <Text>{consequence}</Text>
        {children}
        {needsReason && (
          <TextField
            autoFocus={!children}
            label={t('supervise.reason')}
            value={reason}
            onChangeText={setReason}
            onSubmitEditing={submit}
            error={tried ? problemText(problem) : undefined}
          />
        )}
        <SaveFailure error={error} />
        <Button
          kind={kind === 'danger' ? kind : 'main'}
          label={label}
          busy={isPending}
          onPress={submit}
        />
      </Sheet>
    </>
  );
}
