import type { DuplicateFlag, FlaggedMember, MergeDecision, MergePreview } from '@cbhi/domain';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useSignedIn } from '@/hooks/useDevice';

export interface Merge {
  kept: FlaggedMember;
  dropped: FlaggedMember;
  /** While `isPlaceholderData`, it is that of the choices before the last. */
  preview: UseQueryResult<MergePreview>;
  /** Just what the preview shows, once there is one for these choices. */
  decision: MergeDecision | undefined;
  /** Where the family will live. Undefined unless households of two kebeles join. */
  kebeleId: string | undefined;
  keep(memberId: string): void;
  choose(choices: Pick<MergeDecision, 'joinHouseholds' | 'samePeople' | 'headId'>): void;
  setHomeId(kebeleId: string): void;
}

/** The earlier record, unless the person would be left in the household that does not cover them. */
function proposedRecord({ matchMember: earlier, member: later }: DuplicateFlag): FlaggedMember {
  const isHeadTwice = earlier.relationship === 'head' && later.relationship === 'head';
  const onlyLaterCovers = later.cover.state !== 'uncovered' && earlier.cover.state === 'uncovered';
  return onlyLaterCovers && !isHeadTwice ? later : earlier;
}

/** A supervisor's choices for one flag, and the server's preview of them. */
export function useMerge(flag: DuplicateFlag): Merge {
  const api = useSignedIn('supervisor');
  const [choices, setChoices] = useState<MergeDecision>({ keepMemberId: proposedRecord(flag).id });
  // A family that enrolls again in another kebele has usually moved there.
  const [homeId, setHomeId] = useState(flag.member.kebeleId);
  const preview = useQuery({
    queryKey: ['mergePreview', flag, choices],
    queryFn: () => api.previewMerge(flag.id, choices),
    placeholderData: keepPreviousData,
  });

  const { keepMemberId } = choices;
  const [kept, dropped] =
    keepMemberId === flag.memberId
      ? [flag.member, flag.matchMember]
      : [flag.matchMember, flag.member];
  const shown = preview.data;
  const kebeleId = shown?.joinHouseholds && kept.kebeleId !== dropped.kebeleId ? homeId : undefined;
  const decision =
    shown && !preview.isPlaceholderData && !shown.problem
      ? {
          keepMemberId,
          joinHouseholds: shown.joinHouseholds,
          samePeople: shown.samePeople,
          headId: shown.headId ?? undefined,
          kebeleId,
        }
      : undefined;

  return {
    kept,
    dropped,
    preview,
    decision,
    kebeleId,
    // The other choices name records by their side, so they start afresh.
    keep: (memberId) => setChoices({ keepMemberId: memberId }),
    // Another choice of people can take away the one who was named as head.
    choose: (changed) =>
      setChoices({
        ...choices,
        joinHouseholds: shown?.joinHouseholds,
        headId: undefined,
        ...changed,
      }),
    setHomeId,
  };
}
