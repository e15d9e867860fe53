import type { ListedFamily } from '@/services/queries/indigentList';
import { useWording } from '@/hooks/useWording';

/** How many families on the indigent list are still to be enrolled. */
export function useWaitingText(families: ListedFamily[]): string {
  const { t } = useWording();
  if (families.length === 0) return t('indigentList.empty');
  const n = families.filter((family) => !family.enrolled).length;
  return t('indigentList.waiting', { n, all: families.length });
}
