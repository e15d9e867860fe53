import { useTranslation } from 'react-i18next';
import { createFormat, type Format } from '@/i18n/format';
import { useCalendar } from '@/stores/settings';

export function useFormat(): Format {
  const { t } = useTranslation();
  return createFormat(t, useCalendar());
}
