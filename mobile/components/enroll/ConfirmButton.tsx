import { useState, type ReactElement } from 'react';
import { useFamilyDuplicates } from '@/hooks/member/useDuplicates';
import { Button, Notice } from '@/components/ui';
import { useProblemText } from '@/hooks/useProblemText';
import { haptics } from '@/platform/haptics';
import { logError } from '@/platform/log';
import { requestSync } from '@/stores/sync';
import { enrollmentOf, membersOf } from '@/forms/enrollmentDraft';
import type { Wizard } from '@/hooks/enroll/useWizard';
import { useWording } from '@/hooks/useWording';

// A quicker save is over before a spinner could be seen, and drawing one would only delay it.
const SPINNER_AFTER_MS = 150;

/** Holds the save's state itself, so that the review is not redrawn while the officer waits. */
export function ConfirmButton({ wizard }: { wizard: Wizard }): ReactElement {
  const { t } = useWording();
  const problemText = useProblemText();
  const { draft, today, cash, sale, blocked, submit, hasEnded } = wizard;
  const { checking } = useFamilyDuplicates(draft.kebeleId, membersOf(draft));
  const received = draft.membership.type === 'paying' && cash.paidText;
  const [slow, setSlow] = useState(false);
  const [error, setError] = useState<Error | null>(null);

  // Not a mutation, whose pending state would be drawn before the save could begin.
  function confirm(): void {
    const input = sale && enrollmentOf(draft, cash.input, sale, today);
    if (!input || hasEnded()) return;
    const spinner = setTimeout(() => setSlow(true), SPINNER_AFTER_MS);
    void submit(input)
      .then(
        () => {
          haptics.success();
          void requestSync('saved');
        },
        (failure: Error) => {
          logError('enroll', failure);
          haptics.error();
          setError(failure);
          setSlow(false);
        },
      )
      .finally(() => clearTimeout(spinner));
  }

  return (
    <>
      {error && <Notice tone="danger" title={t('enroll.notSaved')} message={problemText(error)} />}
      <Button
        label={
          received
            ? t(cash.form.method === 'bank' ? 'pay.confirm' : 'membership.confirmCash', {
                amount: received,
              })
            : t('membership.confirm')
        }
        disabled={blocked || checking}
        busy={slow}
        onPress={confirm}
      />
    </>
  );
}
