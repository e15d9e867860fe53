import type { ComponentProps, ReactElement } from 'react';
import { Button } from '@/components/ui';
import { confirm } from '@/stores/dialog';
import { toast } from '@/stores/toast';
import { useProblemText } from '@/hooks/useProblemText';
import { useSupervisorChange } from '@/hooks/useSupervisor';
import { useWording } from '@/hooks/useWording';
import type { SupervisorApi } from '@/services/api/supervisor';

interface ConfirmButtonProps extends Pick<
  ComponentProps<typeof Button>,
  'label' | 'kind' | 'icon' | 'disabled'
> {
  question: string;
  consequence: string;
  /** Announced once the server has made the change. */
  done: string;
  change: (api: SupervisorApi) => Promise<unknown>;
}

/** Makes a change on the server, after saying what it will do. */
export function ConfirmButton(props: ConfirmButtonProps): ReactElement {
  const { question, consequence, done, change, ...button } = props;
  const { t } = useWording();
  const problemText = useProblemText();
  const { mutateAsync, isPending } = useSupervisorChange(change);

  async function ask(): Promise<void> {
    const agreed = await confirm({
      title: question,
      message: consequence,
      confirmLabel: button.label,
      danger: button.kind === 'danger',
    });
    if (!agreed) return;
    // The refreshed list may no longer hold this button, so the outcome is shown outside it.
    await mutateAsync().then(
      () => toast(done),
      (error: Error) =>
        confirm({
          title: t('supervise.notSaved'),
          message: problemText(error),
          confirmLabel: t('common.close'),
          cancelLabel: null,
        }),
    );
  }

  return <Button {...button} busy={isPending} onPress={() => void ask()} />;
}
