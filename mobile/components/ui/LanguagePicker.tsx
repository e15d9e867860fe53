import type { Language } from '@cbhi/domain';
import type { ReactElement } from 'react';
import { chooseLanguage, useSettings } from '@/stores/settings';
import { useWording } from '@/hooks/useWording';
import { ChoiceChips, type Choice } from './ChoiceChips';

// Each under its own name, so that a reader can find theirs whichever language is showing.
const LANGUAGE_CHOICES: Choice<Language>[] = [
  { value: 'am', label: 'አማርኛ' },
  { value: 'om', label: 'Afaan Oromo' },
  { value: 'ti', label: 'ትግርኛ' },
  { value: 'en', label: 'English' },
];

export function LanguagePicker({ labelHidden }: { labelHidden?: boolean }): ReactElement {
  const { t } = useWording();
  const language = useSettings((settings) => settings.language);
  return (
    <ChoiceChips
      grid
      label={t('common.language')}
      labelHidden={labelHidden}
      options={LANGUAGE_CHOICES}
      value={language}
      onChange={chooseLanguage}
    />
  );
}
