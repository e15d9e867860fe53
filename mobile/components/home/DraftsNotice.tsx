import { findById } from '@cbhi/domain';
import { router, type Href } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ListRow, Notice, Sheet } from '@/components/ui';
import type { WaitingDraft } from '@/forms/waitingDrafts';
import { useWorkspace } from '@/hooks/useDevice';
import { useWaitingDrafts } from '@/hooks/useDrafts';
import { useWording } from '@/hooks/useWording';
import { LapsedDraftNotice } from './LapsedDraftNotice';

const MOST_NAMED = 3;

function routeOf({ name, kind, householdId: id, memberId, corrects }: WaitingDraft): Href {
  if (kind === 'enroll')
    return { pathname: '/enroll', params: corrects ? { corrects } : { draft: name } };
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

  function resume(draft: WaitingDraft): void {
    setChoosing(false);
    router.push(routeOf(draft));
  }

  if (drafts.length === 1) {
    return (
      <Notice
        icon="create-outline"
        title={t(latest.kind === 'enroll' ? 'home.draft' : 'drafts.member')}
        message={joined(latest.fullName, placeOf(latest))}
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
            subtitle={joined(
              t(`actionKind.${draft.kind}`),
              placeOf(draft),
              draft.receiptNumber && t('drafts.receipt', { receipt: draft.receiptNumber }),
            )}
            onPress={() => resume(draft)}
          />
        ))}
      </Sheet>
    </>
  );
}

export function DraftsNotice(): ReactElement {
  const { openPeriod } = useWorkspace();
  const drafts = useWaitingDrafts();
  const canFinish = ({ kind, corrects, canResume }: WaitingDraft): boolean =>
    canResume && (!!openPeriod || !!corrects || kind !== 'enroll');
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
