import { findById } from '@cbhi/domain';
import type { ReactElement } from 'react';
import { Hero } from '@/components/layout';
import type { Step } from '@/forms/enrollmentDraft';
import { useWorkspace } from '@/hooks/useDevice';
import { useWording } from '@/hooks/useWording';

/** Plain values and not the draft, so that typing does not redraw it. */
interface WizardHeroProps {
  step: Step;
  /** Counted from 1. */
  place: number;
  steps: number;
  kebeleId: string;
  correcting: boolean;
}

export function WizardHero({
  step,
  place,
  steps,
  kebeleId,
  correcting,
}: WizardHeroProps): ReactElement {
  const { t } = useWording();
  const kebele = findById(useWorkspace().kebeles, kebeleId);
  const progress = { step: place, steps };
  return (
    <Hero
      slim
      eyebrow={[t(correcting ? 'enroll.correcting' : 'enroll.title'), kebele?.name]
        .filter(Boolean)
        .join(' · ')}
      title={t(`enroll.steps.${step}`)}
      subtitle={t('enroll.stepOf', progress)}
      progress={progress}
    />
  );
}
