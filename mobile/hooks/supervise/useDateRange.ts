import type { IsoDate } from '@cbhi/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';

export function useDateRange(): (from: IsoDate, to: IsoDate) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return (from, to) => t('supervise.range', { from: format.date(from), to: format.date(to) });
}
