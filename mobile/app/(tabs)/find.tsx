import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HouseholdFinder } from '@/components/find/HouseholdFinder';
import { Hero, Page } from '@/components/layout';
import { useKebele } from '@/hooks/useDevice';
import { useKeyboardOpen } from '@/hooks/useKeyboardOpen';

export default function FindScreen(): ReactElement {
  const { t } = useTranslation();
  const kebele = useKebele();
  const keyboardOpen = useKeyboardOpen();
  return (
    <Page scroll={false} testID="find">
      {!keyboardOpen && <Hero slim eyebrow={kebele?.name} title={t('find.title')} />}
      <HouseholdFinder />
    </Page>
  );
}
