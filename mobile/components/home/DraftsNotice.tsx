import { findById } from '@cbhi/domain';
import { router, type Href } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ListRow, Notice, Sheet } from '@/components/ui';
import { UNFINISHED_LABELS, type WaitingDraft } from '@/forms/waitingDrafts';
import { useWorkspace } from '@/hooks/useDevice';
import { useWaitingDrafts } from '@/hooks/useDrafts';
import { useWording } from '@/hooks/useWording';
import { LapsedDraftNotice } from './LapsedDraftNotice';

const MOST_NAMED = 3;

function routeOf(draft: WaitingDraft): Href {
  const { name, kind, householdId: id, memberId, membershipId, corrects } = draft;
  if (kind === 'enroll')
    return { pathname: '/enroll', params: corrects ? { corrects } : { draft: name } };
  if (kind === 'renew' || kind === 'pay')
    return {
      pathname: `/household/[id]/${kind}`,
      params: { id, membershipId, corrects, draft: name },
    };
  return kind === 'addMember'
    ? { pathname: '/household/[id]/add-member', params: { id, corrects } }
    : { pathname: '/household/[id]/member', params: { id, memberId, corrects } };
}

const joined = (...parts: (string | undefined)[]): string => parts.filter(Boolean).join(' · ');

/** One notice however many drafts wait, so that Home's tiles stay in reach. */
function ResumeNotice({ drafts }: { drafts: WaitingDraft[] }): ReactElement | null {
  const { t } = useWording();
  const { kebeles } = useWorkspace();
  const [choosing, setChoosing] = useState(false);
  const [latest] = drafts;
  if (!latest) return null;

  const nameOf = (draft: WaitingDraft): string => draft.fullName || t('drafts.noName');
  const placeOf = (draft: WaitingDraft): string | undefined =>
    findById(kebeles, draft.kebeleId)?.name;
  const receiptOf = ({ receiptNumber: receipt }: WaitingDraft): string =>
    receipt && t('drafts.receipt', { receipt });

  function resume(draft: WaitingDraft): void {
    setChoosing(false);
    router.push(routeOf(draft));
  }

  if (drafts.length === 1) {
    return (
      <Notice
        icon="create-outline"
        title={t(UNFINISHED_LABELS[latest.kind])}
        message={`${joined(latest.fullName, placeOf(latest))}\n${receiptOf(latest)}`.trim()}
        action={{ label: t('home.resume'), onPress: () => resume(latest) }}
      />
    );
  }
  return (
    <>
      <Notice
        icon="create-outline"
        title={t('drafts.several', { n: drafts.length })}
        message={joined(...drafts.slice(0, MOST_NAMED).map(nameOf))}
        action={{ label: t('home.resume'), onPress: () => setChoosing(true) }}
      />
      <Sheet visible={choosing} title={t('drafts.choose')} onClose={() => setChoosing(false)}>
        {drafts.map((draft) => (
          <ListRow
            key={draft.name}
            card
            title={nameOf(draft)}
            subtitle={joined(t(`actionKind.${draft.kind}`), placeOf(draft), receiptOf(draft))}
            onPress={() => resume(draft)}
          />
        ))}
      </Sheet>
    </>
  );
}

/** The drafts of every household, or of one. */
export function DraftsNotice({ householdId }: { householdId?: string }): ReactElement {
  const { openPeriod } = useWorkspace();
  const drafts = useWaitingDrafts().filter(
    (draft) => !householdId || draft.householdId === householdId,
  );
  const canFinish = ({ kind, corrects, periodId, canResume }: WaitingDraft): boolean => {
    const needsWindow = !corrects && (kind === 'enroll' || kind === 'renew');
    // A renewal's receipt was written for its own period, and no other.
    const isOpen = !!openPeriod && (!periodId || periodId === openPeriod.id);
    return canResume && (isOpen || !needsWindow);
  };
  return (
    <>
      {drafts
        .filter((draft) => !canFinish(draft) && draft.receiptNumber)
        .map((draft) => (
          <LapsedDraftNotice key={draft.name} draft={draft} />
        ))}
      <ResumeNotice drafts={drafts.filter(canFinish)} />
    </>
  );
}
