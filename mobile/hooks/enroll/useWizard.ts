import { ageDoubtKey, captureTerms, type IsoDate, type Period, type Santim } from '@cbhi/domain';
import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useStore } from 'zustand';
import {
  draftProblems,
  draftSale,
  filledDependents,
  openAgeDoubts,
  stepsOf,
  type Draft,
  type DraftProblem,
  type Step,
} from '@/forms/enrollmentDraft';
import type { Sale } from '@/forms/sale';
import { useAgeQuestion } from '@/hooks/member/useAgeQuestion';
import { useCashCheck, type CashCheck } from '@/hooks/membership/useCashCheck';
import { useWorkspace } from '@/hooks/useDevice';
import { haptics } from '@/platform/haptics';
import { actionOf } from '@/services/database/queue';
import type { DraftState } from '@/stores/draftStore';
import type { OpenedDraft } from '@/stores/enrollmentDraft';
import { stopLocationSearch } from '@/stores/locationSearch';
import { useLeaveWizard } from './useLeaveWizard';
import { useWizardExit } from './useWizardExit';

export interface Wizard extends DraftState<Draft>, Pick<OpenedDraft, 'submit'> {
  today: IsoDate;
  /** Undefined when the window has closed, which may happen halfway through a draft. */
  period: Period | undefined;
  /** Undefined with the period. */
  sale: Sale | undefined;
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

export function useWizard({ store, corrected, uncorrected, submit }: OpenedDraft): Wizard {
  const state = useStore(store);
  const { draft, update } = state;
  const workspace = useWorkspace();
  const askAges = useAgeQuestion();
  const [attempted, setAttempted] = useState(false);
  useEffect(() => () => stopLocationSearch(draft.householdId), [draft.householdId]);
  const [leaving, setLeaving] = useState(false);

  const { day: today, period } = captureTerms(workspace.periods, workspace.today, corrected);
  const sale = period && draftSale(draft, period, today);
  const due = sale && draft.membership.type !== 'indigent' ? sale.price.total : 0;
  const cash = useCashCheck(draft.cash, (form) => void update({ cash: form }), {
    due,
    attempted,
    periodId: period?.id ?? '',
    householdId: draft.householdId,
    corrected: corrected && actionOf(corrected),
    draftName: state.name,
    proposes: draft.step === 'premium',
  });
  const leave = useLeaveWizard(state, {
    cash,
    windowOpen: !!period,
    uncorrected,
    exit: () => setLeaving(true),
  });
  const problems = draftProblems(draft, cash.problems, today, true);
  const shown = attempted ? problems : draftProblems(draft, cash.shown, today, false);
  const steps = stepsOf(draft);
  const place = steps.indexOf(draft.step);
  const isHere = ({ step }: DraftProblem): boolean => step === draft.step;

  // These stay the same functions from key to key, so that the buttons which call them are not redrawn.
  const goTo = useLatestCallback<Wizard['goTo']>((step, options = {}) => {
    setAttempted(options.attempted ?? false);
    void update({ step, openId: options.openId ?? null, dependents: filledDependents(draft) });
  });

  async function passesQuestions(): Promise<boolean> {
    if (draft.step === 'premium') return (await cash.accept()) !== null;
    const doubts = openAgeDoubts(draft, today);
    if (doubts.length === 0) return true;
    if (!(await askAges(doubts))) return false;
    void update({ acceptedAges: [...(draft.acceptedAges ?? []), ...doubts.map(ageDoubtKey)] });
    return true;
  }

  const next = useLatestCallback(async (): Promise<boolean> => {
    const following = steps[place + 1];
    if (!following) return true;
    const problem = problems.find(isHere);
    if (problem) {
      haptics.error();
      setAttempted(true);
      if (draft.step === 'dependents' && problem.member) void update({ openId: problem.member.id });
      return false;
    }
    if (await passesQuestions()) goTo(following);
    return true;
  });

  const back = useLatestCallback((): void => {
    const previous = steps[place - 1];
    if (previous && period) goTo(previous);
    else void leave();
  });
  useWizardExit(leaving, back);

  return {
    ...state,
    submit,
    today,
    period,
    sale,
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
