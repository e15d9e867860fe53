import { activeMembers, ageDoubtKey, ageDoubts, replaceById, type Household } from '@cbhi/domain';
import type { MemberDraft } from '@/forms/memberDraft';
import { useDraftSubmit, type DraftSubmitOptions } from '@/hooks/household/useDraftSubmit';
import type { Submission } from '@/hooks/household/useSubmit';
import { useWorkspace } from '@/hooks/useDevice';
import type { CaptureOptions } from '@/services/capture/capture';
import type { Device } from '@/services/device';
import type { DraftState } from '@/stores/draftStore';
import { useAgeQuestion } from './useAgeQuestion';

interface MemberSubmission<Input> extends Submission<Input> {
  /** Asks about the unlikely ages that this form brings into the family. */
  acceptAges: () => Promise<boolean>;
}

/** Saves a member's form, and ends its draft with the save or when the officer discards it. */
export function useMemberSubmit<Input>(
  save: (device: Device, input: Input, options: CaptureOptions) => Promise<unknown>,
  state: DraftState<MemberDraft>,
  { household, ...options }: { household: Household } & DraftSubmitOptions,
): MemberSubmission<Input> {
  const { today } = useWorkspace();
  const askAges = useAgeQuestion();
  const { draft } = state;
  const submission = useDraftSubmit(save, state, options);

  function acceptAges(): Promise<boolean> {
    const before = activeMembers(household);
    const after = draft.shown
      ? replaceById<(typeof before)[0] | MemberDraft['member']>(before, draft.member)
      : [...before, draft.member];
    const known = ageDoubts(before, today).map(ageDoubtKey);
    return askAges(ageDoubts(after, today).filter((doubt) => !known.includes(ageDoubtKey(doubt))));
  }
  return { ...submission, acceptAges };
}
