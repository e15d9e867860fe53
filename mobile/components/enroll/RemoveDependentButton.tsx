import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui';
import { isBlankMember, type DraftMember } from '@/forms/memberForm';
import { useWording } from '@/hooks/useWording';
import { confirm } from '@/stores/dialog';

interface RemoveDependentButtonProps {
  member: DraftMember;
  onRemove: (id: string) => void;
}

/** Asks first, unless nothing has been typed. */
export function RemoveDependentButton({
  member,
  onRemove,
}: RemoveDependentButtonProps): ReactElement {
  const { t } = useWording();
  const { id } = member;
  const name = member.fullName.trim() || t('enroll.newDependent');
  const blank = isBlankMember(member);

  async function remove(): Promise<void> {
    const title = t('enroll.removeTitle', { name });
    if (blank || (await confirm({ title, confirmLabel: t('common.remove'), danger: true })))
      onRemove(id);
  }

  return (
    <IconButton
      danger
      icon="trash-outline"
      label={t('enroll.removeNamed', { name })}
      onPress={() => void remove()}
    />
  );
}
