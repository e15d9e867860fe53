import { headOf, type Household } from '@cbhi/domain';
import type { ReactElement, ReactNode } from 'react';
import { Hero, Page, TopRow } from '@/components/layout';
import { useRevealProblem } from '@/hooks/useField';
import { EntryProblem } from '@/components/sync/EntryProblem';
import { Button, Notice } from '@/components/ui';
import type { ButtonProps } from '@/components/ui/Button';
import { useProblemText } from '@/hooks/useProblemText';
import { useWording } from '@/hooks/useWording';
import type { Subject } from '@/services/queries/subject';

interface FormPageProps {
  title: string;
  eyebrow?: string;
  household: Household;
  action?: ButtonProps;
  corrected?: Subject['corrected'];
  /** Why the last save failed. */
  error?: Error | null;
  children: ReactNode;
}

/** A field that stops the save may be out of sight, and the button would seem dead. */
function SubmitButton({ onPress, ...button }: ButtonProps): ReactElement {
  const revealProblem = useRevealProblem();
  return (
    <Button
      {...button}
      onPress={() => {
        onPress();
        revealProblem();
      }}
    />
  );
}

/** A form's page, with its button, and any failure to save, pinned above the keyboard. */
export function FormShell({
  action,
  error,
  children,
}: Pick<FormPageProps, 'action' | 'error' | 'children'>): ReactElement {
  const { t } = useWording();
  const problemText = useProblemText();
  const footer = action && (
    <>
      {error && (
        <Notice tone="danger" title={t('household.notSaved')} message={problemText(error)} />
      )}
      <SubmitButton {...action} />
    </>
  );
  return (
    <Page top={<TopRow back />} footer={footer}>
      {children}
    </Page>
  );
}

export function FormPage({
  title,
  eyebrow,
  household,
  corrected,
  children,
  ...shell
}: FormPageProps): ReactElement {
  return (
    <FormShell {...shell}>
      <Hero
        slim
        title={title}
        eyebrow={eyebrow}
        subtitle={`${household.householdNumber} · ${headOf(household)?.fullName}`}
      />
      {corrected?.entry.state === 'failed' && <EntryProblem entry={corrected.entry} />}
      {children}
    </FormShell>
  );
}
