import { captureTerms, quotePremium, type IsoDate, type Period, type Santim } from '@cbhi/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useCashCheck, type CashCheck } from '@/hooks/membership/useCashCheck';
import { useCashWording } from '@/hooks/membership/useCashWording';
import { confirm } from '@/stores/dialog';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useWorkspace } from '@/hooks/useDevice';
import { haptics } from '@/platform/haptics';
import {
  draftProblems,
  filledDependents,
  isBlankDraft,
  stepsOf,
  type DraftProblem,
  type Step,
} from '@/forms/enrollmentDraft';
import type { DraftState, OpenedDraft } from '@/stores/enrollmentDraft';
import { useWizardExit } from './useWizardExit';

export interface Wizard extends Omit<DraftState, 'discard' | 'saved'> {
  today: IsoDate;
  /** Undefined when the window has closed, which may happen halfway through a draft. */
  period: Period | undefined;
  due: Santim;
  cash: CashCheck;
  /** The officer has tried to go on from this step. */
  attempted: boolean;
  setAttempted: (attempted: boolean) => void;
  problems: DraftProblem[];
  /** An error is on screen, so the main button waits. */
  blocked: boolean;
  goTo: (step: Step, options?: { openId?: string; attempted?: boolean }) => void;
  /** False when a problem on this step keeps it open. */
  next: () => Promise<boolean>;
  back: () => void;
  leave: () => Promise<void>;
}

export function useWizard({ store, corrected }: OpenedDraft): Wizard {
  const { t } = useTranslation();
  const showFailure = useFailureToast();
  const { draft, unsaved, update, updateMember, discard, submit, hasEnded } = useStore(store);
  const workspace = useWorkspace();
  const { acceptAmount } = useCashWording();
  const [attempted, setAttempted] = useState(false);
  const [opening] = useState(draft);
  const exit = useWizardExit(() => back());

  const { day: today, period } = captureTerms(workspace.periods, workspace.today, corrected);
  const memberCount = draft.dependents.length + 1;
  const due = period
    ? quotePremium(period, draft.membership.type ?? 'paying', memberCount).total
    : 0;
  const cash = useCashCheck(draft.cash, {
    due,
    memberCount,
    attempted,
    periodId: period?.id ?? '',
    // The household is its own receipt's holder in a correction.
    own: { householdId: draft.householdId, receiptNumber: draft.cash.receiptNumber },
  });
  const problems = draftProblems(draft, cash.problems, today, true);
  const shown = attempted ? problems : draftProblems(draft, cash.shown, today, false);
  const steps = stepsOf(draft);
  const place = steps.indexOf(draft.step);
  const isHere = ({ step }: DraftProblem): boolean => step === draft.step;

  const goTo: Wizard['goTo'] = (step, options = {}) => {
    setAttempted(options.attempted ?? false);
    void update({ step, openId: options.openId ?? null, dependents: filledDependents(draft) });
  };

  async function next(): Promise<boolean> {
    const following = steps[place + 1];
    if (!following) return true;
    const problem = problems.find(isHere);
    if (problem) {
      haptics.error();
      setAttempted(true);
      if (draft.step === 'dependents' && problem.member) void update({ openId: problem.member.id });
      return false;
    }
    if (draft.step !== 'premium' || (await acceptAmount(cash.amount ?? 0, due))) goTo(following);
    return true;
  }

  async function leave(): Promise<void> {
    if (hasEnded()) return;
    const nothingToLose = isBlankDraft(draft) || (!!corrected && draft === opening);
    // Nothing can be confirmed now, and discarding must not be the only way out.
    if (!period && !nothingToLose) return exit();
    const agreed =
      nothingToLose ||
      (await confirm({
        title: t('enroll.discardTitle'),
        message: t('enroll.discardMessage'),
        confirmLabel: t('enroll.discard'),
        cancelLabel: t('enroll.keepEditing'),
        danger: true,
      }));
    if (!agreed) return;
    await discard().catch(showFailure);
    exit();
  }

  function back(): void {
    const previous = steps[place - 1];
    if (previous && period) goTo(previous);
    else void leave();
  }

  return {
    draft,
    unsaved,
    update,
    updateMember,
    submit,
    hasEnded,
    today,
    period,
    due,
    cash,
    attempted,
    setAttempted,
    problems,
    blocked: draft.step === 'review' ? problems.length > 0 : shown.some(isHere),
    goTo,
    next,
    back,
    leave,
  };
}
