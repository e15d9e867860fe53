import type { Format } from '@/i18n/format';
import { useWording } from './useWording';

export function useFormat(): Format {
  return useWording().format;
}
