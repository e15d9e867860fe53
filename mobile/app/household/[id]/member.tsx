import { editedValues, editsBetween, type Member, type MemberDetails } from '@cbhi/domain';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormPage } from '@/components/household/FormPage';
import type { Subject } from '@/services/queries/subject';
import { MemberLoader } from '@/components/household/MemberLoader';
import { DuplicateNotices, MemberFields, type MemberFieldsHandle } from '@/components/member';
import { memberDetailsOf, memberFormOf } from '@/forms/memberForm';
import { useFamilyDuplicates } from '@/hooks/member/useDuplicates';
import { Card } from '@/components/ui';
import { confirm } from '@/stores/dialog';
import { useSubmit } from '@/hooks/household/useSubmit';
import { useWorkspace } from '@/hooks/useDevice';
import { updateMember } from '@/services/capture/updateMember';

function UpdateForm({
  household,
  photos,
  corrected,
  member,
}: Subject & { member: Member }): ReactElement {
  const { t } = useTranslation();
  const { today } = useWorkspace();
  const photo = photos.find((one) => one.memberId === member.id && one.state !== 'missing');
  // Changes are measured from the member as first shown, so that a sync meanwhile is not undone.
  const [shown] = useState(member);
  const [initial] = useState(() => {
    const action = corrected?.action;
    const earlier =
      action?.kind === 'updateMember' ? editedValues<MemberDetails>(action.payload.changes) : {};
    return memberFormOf({ ...member, ...earlier }, today, photo?.uri);
  });
  const [form, setForm] = useState(initial);
  const [attempted, setAttempted] = useState(false);
  const fields = useRef<MemberFieldsHandle>(null);
  const { submit, busy, error } = useSubmit(updateMember, {
    dirty: Object.keys(editsBetween(initial, form)).length > 0,
    doneMessage: t('household.saved'),
  });

  const identityChanged = (['fullName', 'sex', 'dateOfBirth'] as const).some(
    (name) => form[name] !== shown[name],
  );
  const duplicates = useFamilyDuplicates(
    household.kebeleId,
    identityChanged ? [{ ...form, id: member.id }] : [],
  );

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
    if (!(await isMeant(typed.fullName))) return;
    const details = editedValues<MemberDetails>(editsBetween<MemberDetails>(shown, typed));
    const photoUri = form.photoUri === initial.photoUri ? undefined : form.photoUri;
    submit({ householdId: household.id, memberId: member.id, details, photoUri });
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
      <Card>
        <MemberFields
          ref={fields}
          form={form}
          onChange={(change) => setForm((typed) => ({ ...typed, ...change }))}
          today={today}
          attempted={attempted}
          photoSent={photo?.state === 'sent'}
        >
          <DuplicateNotices found={duplicates.found} />
        </MemberFields>
      </Card>
    </FormPage>
  );
}

export default function UpdateMemberScreen(): ReactElement {
  return <MemberLoader form={UpdateForm} />;
}
