import { ageInMonths, ageInYears, type IsoDate } from '@cbhi/domain';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from './useDevice';

const INFANT_YEARS = 2;

/** "34 yr", "about 34 yr", or months for an infant. */
export function useAgeText(): (person: { dateOfBirth: IsoDate; dobEstimated: boolean }) => string {
  const { t } = useTranslation();
  const { today } = useWorkspace();
  return ({ dateOfBirth, dobEstimated }) => {
    const years = ageInYears(dateOfBirth, today);
    const age =
      years < INFANT_YEARS
        ? t('age.months', { n: ageInMonths(dateOfBirth, today) })
        : t('age.years', { n: years });
    return dobEstimated ? t('age.estimated', { age }) : age;
  };
}
