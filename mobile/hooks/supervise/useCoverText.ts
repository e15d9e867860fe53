import type { FlaggedMember } from '@cbhi/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { coverText } from '@/i18n/coverText';

/** Words a person's cover as the server sent it, for use inside a sentence. */
export function useCoverText(): (cover: FlaggedMember['cover']) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return (cover) => coverText(cover, { t, format }).label.replace('\n', ' ');
}
