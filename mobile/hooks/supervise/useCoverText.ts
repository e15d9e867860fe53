import type { FlaggedMember } from '@cbhi/domain';
import { coverText } from '@/i18n/coverText';
import { useWording } from '@/hooks/useWording';

/** Words a person's cover as the server sent it, for use inside a sentence. */
export function useCoverText(): (cover: FlaggedMember['cover']) => string {
  const wording = useWording();
  return (cover) => coverText(cover, wording).label.replace('\n', ' ');
}
