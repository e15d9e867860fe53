import { spokenAge, type IsoDate } from '@cbhi/domain';
import { useWorkspace } from './useDevice';
import { useWording } from './useWording';

/** "34 yr", "about 34 yr", or months for an infant. */
export function useAgeText(): (person: { dateOfBirth: IsoDate; dobEstimated: boolean }) => string {
  const { t } = useWording();
  const { today } = useWorkspace();
  return ({ dateOfBirth, dobEstimated }) => {
    const { count, unit } = spokenAge(dateOfBirth, today);
    const age = t(`age.${unit}`, { n: count });
    return dobEstimated ? t('age.estimated', { age }) : age;
  };
}
