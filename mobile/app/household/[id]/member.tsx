import { editedValues, editsBetween, type Member, type MemberDetails } from '@cbhi/domain';
import { useRef, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { FormPage } from '@/components/household/FormPage';
import { MemberLoader } from '@/components/household/MemberLoader';
import { DuplicateNotices, MemberFields, type MemberFieldsHandle } from '@/components/member';
import { MemberDraftLoader } from '@/components/member/MemberDraftLoader';
import { Card, Notice } from '@/components/ui';
import { editDraft, savedPhotoOf, type MemberDraft } from '@/forms/memberDraft';
import { memberDetailsOf } from '@/forms/memberForm';
import { useFamilyDuplicates } from '@/hooks/member/useDuplicates';
import { useMemberSubmit } from '@/hooks/member/useMemberSubmit';
import { useTariffs } from '@/hooks/member/useTariffs';
import { useWorkspace } from '@/hooks/useDevice';
import { useWording } from '@/hooks/useWording';
import { updateMember } from '@/services/capture/updateMember';
import type { Subject } from '@/services/queries/subject';
import { confirm } from '@/stores/dialog';
import type { DraftStore } from '@/stores/draftStore';

type Edited = Subject & { member: Member };

function UpdateForm({
  subject,
  store,
}: {
  subject: Edited;
  store: DraftStore<MemberDraft>;
}): ReactElement {
  const { t } = useWording();
  const { today } = useWorkspace();
  const { household, corrected } = subject;
  const state = useStore(store);
  const form = state.draft.member;
  const shown = state.draft.shown ?? subject.member;
  const photo = savedPhotoOf(subject, form.id);
  const tariffs = useTariffs(household);
  const [attempted, setAttempted] = useState(false);
  const fields = useRef<MemberFieldsHandle>(null);
  const { submit, acceptAges, busy, error } = useMemberSubmit(updateMember, state, {
    household,
    doneMessage: t('household.saved'),
  });

  const identityChanged = (['fullName', 'sex', 'dateOfBirth'] as const).some(
    (name) => form[name] !== shown[name],
  );
  const duplicates = useFamilyDuplicates(household.kebeleId, identityChanged ? [form] : []);

  // The warning is below the name, where the keyboard may hide it.
  const isMeant = async (name: string): Promise<boolean> =>
    duplicates.found.length === 0 ||
    confirm({
      title: t('member.duplicateTitle', { name }),
      message: t('member.duplicateMessage'),
      confirmLabel: t('common.save'),
    });

  const save = async (): Promise<void> => {
    setAttempted(true);
    const typed = memberDetailsOf(form, today);
    if (!typed) return void fields.current?.focusProblem();
    if (!(await acceptAges()) || !(await isMeant(typed.fullName))) return;
    const details = editedValues<MemberDetails>(editsBetween<MemberDetails>(shown, typed));
    const photoUri = form.photoUri === (photo?.uri ?? null) ? undefined : form.photoUri;
    submit({ householdId: household.id, memberId: form.id, details, photoUri });
  };

  return (
    <FormPage
      title={t('household.updateMember')}
      household={household}
      corrected={corrected}
      error={error}
      action={{
        label: t('common.save'),
        busy,
        disabled: duplicates.checking,
        onPress: () => void save(),
      }}
    >
      {state.unsaved && <Notice tone="warning" title={t('enroll.draftNotSaved')} />}
      <Card>
        <MemberFields
          ref={fields}
          form={form}
          kebeleId={household.kebeleId}
          onChange={(change) => state.updateMember(form.id, change)}
          noteCamera={state.noteCamera}
          today={today}
          tariffs={tariffs}
          attempted={attempted}
          photoSent={photo?.state === 'sent'}
        >
          <DuplicateNotices found={duplicates.found} />
        </MemberFields>
      </Card>
    </FormPage>
  );
}

function UpdateDraft(subject: Edited): ReactElement {
  const { today } = useWorkspace();
  return (
    <MemberDraftLoader fresh={() => editDraft(subject, subject.member, today)}>
      {(store) => <UpdateForm subject={subject} store={store} />}
    </MemberDraftLoader>
  );
}

export default function UpdateMemberScreen(): ReactElement {
  return <MemberLoader form={UpdateDraft} />;
}
