import { useRef, type ReactElement, type RefObject } from 'react';
import { useStore } from 'zustand';
import { Page, TopRow } from '@/components/layout';
import { useRevealProblem } from '@/hooks/useField';
import { useFamilyDuplicates } from '@/hooks/member/useDuplicates';
import { type MemberFieldsHandle } from '@/components/member';
import { CashFields, PremiumCard, TypeFields } from '@/components/membership';
import { Button, NothingHere, IconButton, Notice } from '@/components/ui';
import { ConfirmButton } from './ConfirmButton';
import { CorrectionNotices } from './CorrectionNotices';
import { DependentsStep } from './DependentsStep';
import { membersOf, stepsOf } from '@/forms/enrollmentDraft';
import type { OpenedDraft } from '@/stores/enrollmentDraft';
import { HeadStep } from './HeadStep';
import { ReviewStep } from './ReviewStep';
import { WizardHero } from './WizardHero';
import { useWizard, type Wizard } from '@/hooks/enroll/useWizard';
import { useWording } from '@/hooks/useWording';

/** Checks each person as they are typed and holds the answers for the review, without redrawing the form. */
function EarlyDuplicateChecks({ opened }: { opened: OpenedDraft }): null {
  const draft = useStore(opened.store, (state) => state.draft);
  useFamilyDuplicates(draft.kebeleId, membersOf(draft));
  return null;
}

function NextButton({
  wizard,
  fields,
}: {
  wizard: Wizard;
  fields: RefObject<MemberFieldsHandle | null>;
}): ReactElement {
  const { t } = useWording();
  const revealProblem = useRevealProblem();
  const { next: goOn } = wizard;
  async function next(): Promise<void> {
    if (!(await goOn()) && !fields.current?.focusProblem()) revealProblem();
  }
  return (
    <Button
      label={wizard.cash.withReceipt(t('common.next'))}
      disabled={wizard.blocked}
      onPress={() => void next()}
    />
  );
}

function CurrentStep({ opened }: { opened: OpenedDraft }): ReactElement {
  const { t } = useWording();
  const wizard = useWizard(opened);
  const fields = useRef<MemberFieldsHandle>(null);
  const { draft, period, sale, cash, update, back, leave } = wizard;
  const { step } = draft;
  const steps = stepsOf(draft);

  const top = (
    <TopRow back={back}>
      <IconButton icon="close" label={t('common.close')} onPress={() => void leave()} />
    </TopRow>
  );
  if (!period || !sale) {
    return (
      <Page top={top}>
        <NothingHere
          icon="lock-closed-outline"
          title={t('enroll.cannotEnroll')}
          message={t('problems.window_closed')}
        />
        {!draft.corrects && !wizard.blank && (
          <Notice tone="warning" title={t('enroll.notEnrolled')} message={t('enroll.draftKept')} />
        )}
      </Page>
    );
  }

  const footer =
    step === 'review' ? (
      <ConfirmButton wizard={wizard} />
    ) : (
      <NextButton wizard={wizard} fields={fields} />
    );

  return (
    // The key starts each step at its top.
    <Page key={step} top={top} footer={footer}>
      <WizardHero
        step={step}
        place={steps.indexOf(step) + 1}
        steps={steps.length}
        kebeleId={draft.kebeleId}
        correcting={!!draft.corrects}
      />
      {step === 'review' && opened.corrected && (
        <CorrectionNotices entry={opened.corrected} draft={draft} />
      )}
      {wizard.unsaved && <Notice tone="warning" title={t('enroll.draftNotSaved')} />}
      {step === 'head' && <HeadStep ref={fields} wizard={wizard} />}
      {step === 'dependents' && <DependentsStep fields={fields} wizard={wizard} />}
      {step === 'type' && (
        <TypeFields
          form={draft.membership}
          attempted={wizard.attempted}
          period={period}
          household={{
            id: draft.householdId,
            kebeleId: draft.kebeleId,
            headName: draft.head.fullName,
          }}
          dropCash={cash.drop}
          onChange={(change) => {
            if (change.type) wizard.setAttempted(false);
            void update({ membership: { ...draft.membership, ...change } });
          }}
        />
      )}
      {step === 'premium' && (
        <>
          <PremiumCard
            sale={sale}
            onLeaveOut={(leftOutIds) =>
              void update({ membership: { ...draft.membership, leftOutIds } })
            }
          />
          <CashFields cash={cash} autoFocus={draft.cash.receiptNumber === ''} />
        </>
      )}
      {step === 'review' && <ReviewStep wizard={wizard} period={period} />}
    </Page>
  );
}

export function WizardPage({ opened }: { opened: OpenedDraft }): ReactElement {
  return (
    <>
      <CurrentStep opened={opened} />
      <EarlyDuplicateChecks opened={opened} />
    </>
  );
}
