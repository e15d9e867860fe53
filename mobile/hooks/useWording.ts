import { useTranslation } from 'react-i18next';
import type { Wording } from '@/i18n/format';
import { useFormat } from './useFormat';

export function useWording(): Wording {
  return { t: useTranslation().t, format: useFormat() };
}
