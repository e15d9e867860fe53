import type { IsoDate } from '@cbhi/domain';
import { useWording } from '@/hooks/useWording';

export function useDateRange(): (from: IsoDate, to: IsoDate) => string {
  const { t, format } = useWording();
  return (from, to) => t('supervise.range', { from: format.date(from), to: format.date(to) });
}
