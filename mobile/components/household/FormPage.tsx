import { headOf, type Household, type Problem } from '@cbhi/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Hero, Page, TopRow } from '@/components/layout';
import { Button, Notice } from '@/components/ui';
import type { ButtonProps } from '@/components/ui/Button';
import { useProblemText } from '@/hooks/useProblemText';

interface FormPageProps {
  title: string;
  eyebrow?: string;
  household: Household;
  action?: ButtonProps;
  /** Why the last save failed, or a problem whose field may be out of sight. */
  error?: Error | Problem | null;
  children: ReactNode;
}

export function FormPage({
  title,
  eyebrow,
  household,
  action,
  error,
  children,
}: FormPageProps): ReactElement {
  const { t } = useTranslation();
  const problemText = useProblemText();
  const footer = action && (
    <>
      {error && (
        <Notice tone="danger" title={t('household.notSaved')} message={problemText(error)} />
      )}
      <Button {...action} />
    </>
  );
  return (
    <Page top={<TopRow back />} footer={footer}>
      <Hero
        slim
        title={title}
        eyebrow={eyebrow}
        subtitle={`${household.householdNumber} · ${headOf(household)?.fullName}`}
      />
      {children}
    </Page>
  );
}
