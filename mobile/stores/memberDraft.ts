import { memberDraftName } from '@/forms/draftNames';
import { isUnchanged, type MemberDraft } from '@/forms/memberDraft';
import { loadDraft } from '@/services/database/drafts';
import type { Device } from '@/services/device';
import { openDraftStore, type DraftStore } from './draftStore';

/** Resumes the draft of this form, or starts from `fresh`. */
export async function openMemberDraft(
  device: Device,
  fresh: MemberDraft,
): Promise<DraftStore<MemberDraft>> {
  const name = memberDraftName(fresh);
  return openDraftStore(device, name, (await loadDraft<MemberDraft>(device, name)) ?? fresh, {
    isBlank: (draft) => isUnchanged(draft, fresh),
    membersOf: ({ member }) => [member],
    withMember: (_draft, member) => ({ member }),
    savedPhotos: fresh.member.photoUri ? [fresh.member.photoUri] : [],
  });
}
