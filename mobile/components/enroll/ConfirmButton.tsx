import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFamilyDuplicates } from '@/components/member';
import { useCashWording } from '@/components/membership';
import { Button, Notice } from '@/components/ui';
import { useSave } from '@/hooks/useDevice';
import { useProblemText } from '@/hooks/useProblemText';
import { haptics } from '@/platform/haptics';
import type { EnrollmentInput } from '@/services/capture/enrollHousehold';
import { enrollmentOf, membersOf } from './draft';
import type { Wizard } from './useWizard';

// A quicker save is over before a spinner could be seen, and drawing one would only delay it.
const SPINNER_AFTER_MS = 150;

/** Holds the save's state itself, so that the review is not redrawn while the officer waits. */
export function ConfirmButton({ wizard }: { wizard: Wizard }): ReactElement {
  const { t } = useTranslation();
  const problemText = useProblemText();
  const { confirmLabel } = useCashWording();
  const { draft, due, today, cash, blocked, submit, hasEnded } = wizard;
  const { checking } = useFamilyDuplicates(draft.kebeleId, membersOf(draft));
  const [slow, setSlow] = useState(false);
  const { mutate, isPending, error } = useSave(async (_device, input: EnrollmentInput) => {
    const spinner = setTimeout(() => setSlow(true), SPINNER_AFTER_MS);
    await submit(input).finally(() => clearTimeout(spinner));
    haptics.success();
  });

  function confirm(): void {
    const input = enrollmentOf(draft, due, today);
    if (input && !hasEnded()) mutate(input, { onError: haptics.error });
  }

  return (
    <>
      {error && <Notice tone="danger" title={t('enroll.notSaved')} message={problemText(error)} />}
      <Button
        label={confirmLabel(draft.membership.type === 'paying' ? cash.amount : null)}
        disabled={blocked || checking}
        busy={slow && isPending}
        onPress={confirm}
      />
    </>
  );
}
