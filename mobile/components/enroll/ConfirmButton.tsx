import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCashWording } from '@/components/membership';
import { Button, Notice } from '@/components/ui';
import { useSave } from '@/hooks/useDevice';
import { useProblemText } from '@/hooks/useProblemText';
import { haptics } from '@/platform/haptics';
import type { EnrollmentInput } from '@/services/capture/enrollHousehold';
import { enrollmentOf } from './draft';
import type { Wizard } from './useWizard';

// A quicker save is over before a spinner could be seen, and drawing one would only delay it.
const SPINNER_AFTER_MS = 150;

/** Holds the save's state itself, so that the review is not redrawn while the officer waits. */
export function ConfirmButton({ wizard }: { wizard: Wizard }): ReactElement {
  const { t } = useTranslation();
  const problemText = useProblemText();
  const { confirmLabel } = useCashWording();
  const { draft, due, today, cash, blocked, submit } = wizard;
  const [slow, setSlow] = useState(false);
  const save = useSave(async (_device, input: EnrollmentInput) => {
    const spinner = setTimeout(() => setSlow(true), SPINNER_AFTER_MS);
    await submit(input).finally(() => clearTimeout(spinner));
    haptics.success();
  });

  function confirm(): void {
    const input = enrollmentOf(draft, due, today);
    if (input && !save.isPending) save.mutate(input, { onError: haptics.error });
  }

  return (
    <>
      {save.error && (
        <Notice tone="danger" title={t('enroll.notSaved')} message={problemText(save.error)} />
      )}
      <Button
        label={confirmLabel(draft.membership.type === 'paying' ? cash.amount : null)}
        disabled={blocked}
        busy={slow && save.isPending}
        onPress={confirm}
      />
    </>
  );
}
